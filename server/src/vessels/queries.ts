import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database.js';
import type { DB, Vessels } from '../db/tables.js';
import { createNotFoundError } from '../http/problems.js';

export type VesselRow = Selectable<Vessels>;

/** The subquery that scopes a child table: `where('vessel_id', 'in', selectVesselIds(...))`. */
export function selectVesselIds(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'vessels', { id: string }> {
  return db.selectFrom('vessels').select('id').where('company_id', '=', companyId);
}

function selectVessels(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'vessels', VesselRow> {
  return db.selectFrom('vessels').selectAll().where('company_id', '=', companyId);
}

export function listVessels(db: Database, companyId: string): Promise<VesselRow[]> {
  return selectVessels(db, companyId).orderBy('name').orderBy('created_at').execute();
}

/** Throws 404 unless the vessel belongs to `companyId`. */
export function getVessel(db: Database, companyId: string, vesselId: string): Promise<VesselRow> {
  return selectVessels(db, companyId)
    .where('id', '=', vesselId)
    .executeTakeFirstOrThrow(() => createNotFoundError('vessel', vesselId));
}

/**
 * Like `getVessel`, and serialises `transaction` with the vessel's ingestion. Read dependent state
 * in later statements: the locking statement's snapshot predates the wait for the lock.
 */
export function lockVessel(
  transaction: Database,
  companyId: string,
  vesselId: string,
): Promise<VesselRow> {
  return selectVessels(transaction, companyId)
    .where('id', '=', vesselId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('vessel', vesselId));
}

/** `lockVessel` for jobs, which act for no company. Returns undefined for a deleted vessel. */
export function lockVesselIfExists(
  transaction: Database,
  vesselId: string,
): Promise<VesselRow | undefined> {
  return transaction
    .selectFrom('vessels')
    .selectAll()
    .where('id', '=', vesselId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

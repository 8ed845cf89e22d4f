import type { Selectable, Updateable } from 'kysely';
import { assertNoActiveSession } from '../bunkering/queries.js';
import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import type { Tanks } from '../db/tables.js';
import { createNotFoundError } from '../http/problems.js';
import { lockVessel, selectVesselIds } from '../vessels/queries.js';
import type { NewTank } from './schemas.js';

export type TankRow = Selectable<Tanks>;

/** Omits removed tanks. */
export function listTanks(db: Database, vesselIds: string[]): Promise<TankRow[]> {
  return db
    .selectFrom('tanks')
    .selectAll()
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('removed_at', 'is', null)
    .orderBy('created_at')
    .execute();
}

export function createTank(
  db: Database,
  companyId: string,
  vesselId: string,
  input: NewTank,
): Promise<TankRow> {
  return db.transaction().execute(async (transaction) => {
    await lockVessel(transaction, companyId, vesselId);
    const tank = await transaction
      .insertInto('tanks')
      .values({ ...input, vessel_id: vesselId })
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('sensors')
      .values({ vessel_id: vesselId, kind: 'tank_level', ref_id: tank.id })
      .execute();
    return tank;
  });
}

export function updateTank(
  db: Database,
  companyId: string,
  tankId: string,
  changes: Updateable<Tanks>,
): Promise<TankRow> {
  // Setting `id` keeps the statement valid when `changes` is empty.
  return db
    .updateTable('tanks')
    .set({ ...changes, id: tankId })
    .where('id', '=', tankId)
    .where('vessel_id', 'in', selectVesselIds(db, companyId))
    .where('removed_at', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('tank', tankId));
}

/** Keeps the tank's history. Throws 409 while the tank has an active bunker session. */
export function removeTank(
  db: Database,
  companyId: string,
  tankId: string,
  now: Date,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const tank = await transaction
      .selectFrom('tanks')
      .select('vessel_id')
      .where('id', '=', tankId)
      .where('vessel_id', 'in', selectVesselIds(transaction, companyId))
      .executeTakeFirstOrThrow(() => createNotFoundError('tank', tankId));
    await lockVessel(transaction, companyId, tank.vessel_id);
    await assertNoActiveSession(transaction, tankId);
    await updateTank(transaction, companyId, tankId, { removed_at: now });
  });
}

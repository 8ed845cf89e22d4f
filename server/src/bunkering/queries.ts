import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../db/database.js';
import type { BunkerSessions } from '../db/tables.js';
import { createNotFoundError, ProblemError } from '../http/problems.js';
import { lockVessel } from '../vessels/queries.js';

export type BunkerSessionRow = Selectable<BunkerSessions>;

/** Throws 404 unless the session's vessel belongs to `companyId`. */
export function getSessionRow(
  db: Database,
  companyId: string,
  sessionId: string,
): Promise<BunkerSessionRow & { vessel_name: string; vessel_imo: string | null }> {
  return db
    .selectFrom('bunker_sessions')
    .innerJoin('vessels', 'vessels.id', 'bunker_sessions.vessel_id')
    .selectAll('bunker_sessions')
    .select(['vessels.name as vessel_name', 'vessels.imo as vessel_imo'])
    .where('bunker_sessions.id', '=', sessionId)
    .where('vessels.company_id', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('bunker session', sessionId));
}

/** Locks the session's vessel and returns the session as it is once the lock is held. */
export async function lockSession(
  transaction: Database,
  companyId: string,
  sessionId: string,
): Promise<BunkerSessionRow> {
  const { vessel_id: vesselId } = await getSessionRow(transaction, companyId, sessionId);
  await lockVessel(transaction, companyId, vesselId);
  return getSessionRow(transaction, companyId, sessionId);
}

export function updateSessionRow(
  transaction: Database,
  sessionId: string,
  changes: Updateable<BunkerSessions>,
): Promise<BunkerSessionRow> {
  return transaction
    .updateTable('bunker_sessions')
    .set(changes)
    .where('id', '=', sessionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Makes ingestion check readings up to `time` for revisions. Requires the vessel's lock. */
export async function recordBunkerAction(
  transaction: Database,
  vesselId: string,
  time: Date,
): Promise<void> {
  await transaction
    .updateTable('vessels')
    .set({ last_bunker_action_at: sql`greatest(last_bunker_action_at, ${time})` })
    .where('id', '=', vesselId)
    .execute();
}

/** Throws 409 when the tank is bunkering. Requires the vessel's lock. */
export async function assertNoActiveSession(transaction: Database, tankId: string): Promise<void> {
  const activeSession = await transaction
    .selectFrom('bunker_session_tanks')
    .select('session_id')
    .where('tank_id', '=', tankId)
    .where('end_level_ts', 'is', null)
    .executeTakeFirst();
  if (activeSession) throw createActiveSessionError(tankId);
}

export function createActiveSessionError(tankId: string): ProblemError {
  const detail = `Tank ${tankId} has an active bunker session`;
  return new ProblemError(409, 'tank_has_active_session', detail);
}

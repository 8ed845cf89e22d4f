import type { Updateable } from 'kysely';
import { getDisplayName } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import type { BunkerSessions } from '../db/tables.js';
import { ProblemError } from '../http/problems.js';
import type { OperatorContext } from './creation.js';
import { recalculateQuantity } from './declaration.js';
import { getBunkerSession } from './detail.js';
import { syncMismatchAlert } from './mismatchAlert.js';
import {
  lockSession,
  recordBunkerAction,
  updateSessionRow,
  type BunkerSessionRow,
} from './queries.js';
import type { DeliveryNoteChanges } from './requestSchemas.js';
import type { BunkerSession } from './schemas.js';
import { listSessionTanks, saveLevel } from './sessionTanks.js';

/** Completes the session at the tanks' current levels, after applying `corrections` to its note. */
export async function endBunkerSession(
  { db, now, session: { user, company } }: OperatorContext,
  sessionId: string,
  corrections: DeliveryNoteChanges,
): Promise<BunkerSession> {
  await db.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, company.id, sessionId);
    const completedSession = await closeSession(transaction, session, {
      ...corrections,
      ...recalculateQuantity(session, corrections),
      status: 'completed',
      ended_at: now,
      ended_by: user.id,
      ended_by_name: getDisplayName(user),
    });
    await recordBunkerAction(transaction, session.vessel_id, now);
    await syncMismatchAlert(transaction, completedSession, now);
  });
  return getBunkerSession(db, company.id, sessionId, now);
}

/**
 * Stores the current levels as the end levels, which frees the tanks for another session. Throws
 * 409 unless `session` is active. Requires the vessel's lock.
 */
export async function closeSession(
  transaction: Database,
  session: BunkerSessionRow,
  changes: Updateable<BunkerSessions> & { status: 'completed' | 'cancelled'; ended_at: Date },
): Promise<BunkerSessionRow> {
  if (session.status !== 'active') {
    const detail = `Bunker session ${session.id} is already ${session.status}`;
    throw new ProblemError(409, 'session_not_active', detail);
  }
  for (const tank of await listSessionTanks(transaction, session.id)) {
    await saveLevel(transaction, tank, 'end', tank.lastLevel);
  }
  return updateSessionRow(transaction, session.id, changes);
}

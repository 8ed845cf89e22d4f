import { markRangeUnchecked } from '../accounting/losses/uncheckedBuckets.js';
import { toTimeRange } from '../accounting/ranges.js';
import { deleteAlert } from '../alerts/store.js';
import { getDisplayName } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { closeSession } from './completion.js';
import type { OperatorContext } from './creation.js';
import { getBunkerSession } from './detail.js';
import { lockSession, updateSessionRow, type BunkerSessionRow } from './queries.js';
import type { BunkerSession } from './schemas.js';

/** An automatic cancellation has no user. */
type Cancellation = { ended_at: Date; ended_by?: string; ended_by_name?: string };

/** Cancels an active session, or a past bunkering that was entered with wrong times or tanks. */
export async function cancelBunkerSession(
  { db, now, session: { user, company } }: OperatorContext,
  sessionId: string,
): Promise<BunkerSession> {
  await db.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, company.id, sessionId);
    await saveCancellation(transaction, session, {
      ended_at: session.ended_at ?? now,
      ended_by: user.id,
      ended_by_name: getDisplayName(user),
    });
  });
  return getBunkerSession(db, company.id, sessionId, now);
}

/**
 * Also deletes the mismatch alert, because a cancelled session has no shortfall, and queues the
 * session's time for loss detection, which had skipped it. Requires the vessel's lock.
 */
export async function saveCancellation(
  transaction: Database,
  session: BunkerSessionRow,
  cancellation: Cancellation,
): Promise<void> {
  const changes = { ...cancellation, status: 'cancelled' as const };
  const isPastBunkering = session.recorded_at !== null && session.status === 'completed';
  if (isPastBunkering) await updateSessionRow(transaction, session.id, changes);
  else await closeSession(transaction, session, changes);

  await deleteAlert(transaction, 'bunker_mismatch', session.id);
  await markRangeUnchecked(transaction, session.vessel_id, toTimeRange({ ...session, ...changes }));
}

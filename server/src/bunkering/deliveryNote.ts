import type { Database } from '../db/database.js';
import type { OperatorContext } from './creation.js';
import { recalculateQuantity } from './declaration.js';
import { getBunkerSession } from './detail.js';
import { syncMismatchAlert } from './mismatchAlert.js';
import { getSessionRow, lockSession, updateSessionRow } from './queries.js';
import type { DeliveryNoteChanges } from './requestSchemas.js';
import type { BunkerSession, BunkerSessionSummary } from './schemas.js';
import { listSessionTanks } from './sessionTanks.js';
import { summarizeSession } from './summaries.js';

/** A new declared volume on a completed session changes its result, so it counts as a revision. */
export async function updateDeliveryNote(
  { db, now, session: { company } }: OperatorContext,
  sessionId: string,
  changes: DeliveryNoteChanges,
): Promise<BunkerSession> {
  await db.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, company.id, sessionId);
    const quantity = recalculateQuantity(session, changes);
    const isRevision =
      session.status === 'completed' && quantity.declared_m3 !== session.declared_m3;

    const updatedSession = await updateSessionRow(transaction, sessionId, {
      ...changes,
      ...quantity,
      revised_at: isRevision ? now : session.revised_at,
    });
    await syncMismatchAlert(transaction, updatedSession, now);
  });
  return getBunkerSession(db, company.id, sessionId, now);
}

/** Returns the session's result as it would be after `changes`, without storing anything. */
export async function previewDeliveryNote(
  db: Database,
  companyId: string,
  sessionId: string,
  changes: DeliveryNoteChanges,
): Promise<BunkerSessionSummary> {
  const session = await getSessionRow(db, companyId, sessionId);
  return summarizeSession({
    ...session,
    ...changes,
    ...recalculateQuantity(session, changes),
    tanks: await listSessionTanks(db, sessionId),
  });
}

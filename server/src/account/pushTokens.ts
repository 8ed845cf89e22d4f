import { sql } from 'kysely';
import type { Session } from '../auth/sessions.js';
import type { Database } from '../db/database.js';

/** Takes `pushToken` from any other session, so that a phone gets only its current user's alerts. */
export function registerPushToken(
  db: Database,
  session: Session,
  pushToken: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    // A new token has no row to lock, and concurrent registrations would violate its uniqueness.
    await sql`SELECT pg_advisory_xact_lock(hashtext(${pushToken}))`.execute(transaction);
    await transaction
      .updateTable('sessions')
      .set({ push_token: null })
      .where('push_token', '=', pushToken)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({ push_token: pushToken })
      .where('token_hash', '=', session.tokenHash)
      .execute();
  });
}

export async function deletePushToken(db: Database, session: Session): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ push_token: null })
    .where('token_hash', '=', session.tokenHash)
    .execute();
}

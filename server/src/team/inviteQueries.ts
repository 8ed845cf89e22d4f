import type { Selectable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Invites } from '../db/tables.js';
import { createNotFoundError } from '../http/problems.js';
import { MS_PER_DAY } from '../utils/time.js';
import type { Invite } from './schemas.js';

/** An expired invite stays listed for this long, so that an owner can resend it. */
const EXPIRED_INVITE_RETENTION_MS = 30 * MS_PER_DAY;

export function isInviteExpired(invite: { expires_at: Date }, now: Date): boolean {
  return invite.expires_at <= now;
}

export async function listPendingInvites(
  db: Database,
  companyId: string,
  now: Date,
): Promise<Invite[]> {
  const invites = await db
    .selectFrom('invites')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('status', '=', 'pending')
    .orderBy('sent_at', 'desc')
    .orderBy('email')
    .execute();
  return invites.map((invite) => ({ ...invite, is_expired: isInviteExpired(invite, now) }));
}

/** Throws 404 unless the invite belongs to `companyId`. */
export function getInvite(
  db: Database,
  companyId: string,
  inviteId: string,
): Promise<Selectable<Invites>> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', inviteId)
    .where('company_id', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('invite', inviteId));
}

/** A former owner knows the codes of the invites that they sent and could rejoin with one. */
export async function revokeInvitesSentBy(
  transaction: Database,
  companyId: string,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('company_id', '=', companyId)
    .where('sent_by', '=', userId)
    .where('status', '=', 'pending')
    .execute();
}

export async function deleteExpiredInvites(db: Database, now: Date): Promise<void> {
  const retentionCutoff = new Date(now.getTime() - EXPIRED_INVITE_RETENTION_MS);
  await db.deleteFrom('invites').where('expires_at', '<=', retentionCutoff).execute();
}

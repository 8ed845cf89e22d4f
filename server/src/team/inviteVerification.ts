import { sql } from 'kysely';
import { runWithSignInLimit, type ClientContext } from '../auth/signInLimit.js';
import type { Database } from '../db/database.js';
import { createFieldError, type ProblemError } from '../http/problems.js';
import { hashSecret } from '../utils/secrets.js';
import { isInviteExpired } from './inviteQueries.js';
import type { Invite, InvitePreview } from './schemas.js';

/** A wrong code names no email, so all wrong codes from a client address share one count. */
const UNKNOWN_EMAIL = '';

export type InviteDetails = InvitePreview &
  Pick<Invite, 'id' | 'status' | 'expires_at'> & { company_id: string };

/** Returns the invite of `code` without consuming it. Throws 422 unless it can be accepted. */
export async function verifyInviteCode(
  context: ClientContext,
  code: string,
): Promise<InviteDetails> {
  const invite = await runWithSignInLimit(context, UNKNOWN_EMAIL, () =>
    getInviteByCode(context.db, code),
  );
  assertUsableInvite(invite, context.now);
  return invite;
}

/** Marks the invite accepted. Call under the company lock, which makes the check final. */
export async function consumeInviteCode(
  transaction: Database,
  code: string,
  now: Date,
): Promise<void> {
  const invite = await getInviteByCode(transaction, code);
  assertUsableInvite(invite, now);
  await transaction
    .updateTable('invites')
    .set({ status: 'accepted' })
    .where('id', '=', invite.id)
    .execute();
}

function getInviteByCode(db: Database, code: string): Promise<InviteDetails> {
  return db
    .selectFrom('invite_codes')
    .innerJoin('invites', 'invites.id', 'invite_codes.invite_id')
    .innerJoin('companies', 'companies.id', 'invites.company_id')
    .leftJoin('users', 'users.email', 'invites.email')
    .selectAll('invites')
    .select([
      'companies.name as company_name',
      sql<boolean>`users.id IS NOT NULL`.as('has_account'),
    ])
    .where('code_hash', '=', hashSecret(code))
    .executeTakeFirstOrThrow(() =>
      createCodeError('invalid_invite_code', 'The code is unknown or was replaced by a newer one'),
    );
}

function assertUsableInvite(invite: InviteDetails, now: Date): void {
  if (invite.status !== 'pending') {
    throw createCodeError(`invite_${invite.status}`, `The invite has status ${invite.status}`);
  }
  if (isInviteExpired(invite, now)) {
    const message = `The invite expired at ${invite.expires_at.toISOString()}`;
    throw createCodeError('invite_expired', message);
  }
}

function createCodeError(problemCode: string, message: string): ProblemError {
  return createFieldError(problemCode, 'invite_code', message);
}

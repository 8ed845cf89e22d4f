import { getDisplayName, type MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import type { Context } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { enqueueJob } from '../jobs/job.js';
import { MS_PER_DAY } from '../utils/time.js';
import { addInviteCode, buildInviteUrl } from './inviteCodes.js';
import { sendInviteEmailJob } from './inviteEmailJob.js';
import { getInvite } from './inviteQueries.js';
import { runOwnerTransaction } from './locks.js';
import { findMemberByEmail } from './memberQueries.js';
import type { IssuedInvite, NewInvite } from './schemas.js';

const INVITE_LIFETIME_MS = 7 * MS_PER_DAY;

type OwnerContext = Context & { session: MemberSession };

export async function createInvite(context: OwnerContext, input: NewInvite): Promise<IssuedInvite> {
  const { db, rateLimiters, session } = context;
  await consumeRateLimit(rateLimiters.inviteEmails, session.company.id);

  return runOwnerTransaction(db, session, async (transaction) => {
    if (await findMemberByEmail(transaction, session.company.id, input.email)) {
      throw new ProblemError(409, 'already_member', `${input.email} is a member of the company`);
    }
    return issueInvite(transaction, context, input);
  });
}

export async function resendInvite(context: OwnerContext, inviteId: string): Promise<IssuedInvite> {
  const { db, rateLimiters, session } = context;
  await consumeRateLimit(rateLimiters.inviteEmails, session.company.id);

  return runOwnerTransaction(db, session, async (transaction) => {
    const invite = await getInvite(transaction, session.company.id, inviteId);
    if (invite.status !== 'pending') throw createInviteStatusError(inviteId, invite.status);
    return issueInvite(transaction, context, invite);
  });
}

export function revokeInvite({ db, session }: OwnerContext, inviteId: string): Promise<void> {
  return runOwnerTransaction(db, session, async (transaction) => {
    const invite = await getInvite(transaction, session.company.id, inviteId);
    if (invite.status === 'accepted') throw createInviteStatusError(inviteId, invite.status);
    await transaction
      .updateTable('invites')
      .set({ status: 'revoked' })
      .where('id', '=', inviteId)
      .execute();
  });
}

/** Creates the pending invite for `email`, or renews it and invalidates its earlier codes. */
async function issueInvite(
  transaction: Database,
  { config, session, now }: OwnerContext,
  { email, role }: NewInvite,
): Promise<IssuedInvite> {
  const renewedValues = {
    role,
    sent_by: session.user.id,
    sent_by_name: getDisplayName(session.user),
    sent_at: now,
    expires_at: new Date(now.getTime() + INVITE_LIFETIME_MS),
  };
  const invite = await transaction
    .insertInto('invites')
    .values({ company_id: session.company.id, email, ...renewedValues })
    .onConflict((conflict) =>
      conflict
        .columns(['company_id', 'email'])
        .where('status', '=', 'pending')
        .doUpdateSet(renewedValues),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  await transaction.deleteFrom('invite_codes').where('invite_id', '=', invite.id).execute();
  const code = await addInviteCode(transaction, invite.id);
  await enqueueJob(transaction, sendInviteEmailJob, { inviteId: invite.id });
  return {
    ...invite,
    is_expired: false,
    invite_code: code,
    invite_url: buildInviteUrl(config.PUBLIC_URL, code),
  };
}

function createInviteStatusError(inviteId: string, status: 'accepted' | 'revoked'): ProblemError {
  return new ProblemError(409, `invite_${status}`, `Invite ${inviteId} has status ${status}`);
}

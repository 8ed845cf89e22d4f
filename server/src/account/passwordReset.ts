import { randomUUID } from 'node:crypto';
import { verifyPassword } from '../auth/passwords.js';
import type { SessionToken } from '../auth/schemas.js';
import { createSession, deleteUserSessions } from '../auth/sessions.js';
import { runWithSignInLimit, type ClientContext } from '../auth/signInLimit.js';
import { createFieldError, ProblemError } from '../http/problems.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { enqueueJob } from '../jobs/job.js';
import { hashSecret } from '../utils/secrets.js';
import { storePassword } from './passwordChange.js';
import { getResetExpiry, sendResetEmailJob } from './resetEmailJob.js';
import type { ResetPasswordInput } from './schemas.js';

/** Per code, from all client addresses together. */
const MAX_RESET_ATTEMPT_COUNT = 5;

/**
 * Replaces any earlier reset. Runs the same statements for an unknown `email`, so that neither the
 * response, its timing nor the rate limit reveals which accounts exist.
 */
export async function requestPasswordReset(context: ClientContext, email: string): Promise<void> {
  const { db, emailSender, rateLimiters, clientAddress, now } = context;
  if (!emailSender) {
    throw new ProblemError(409, 'email_unavailable', 'SMTP_URL is unset; no code can be sent');
  }
  await consumeRateLimit(rateLimiters.resetRequests, clientAddress);
  await consumeRateLimit(rateLimiters.resetEmails, hashSecret(email));

  const reset = { id: randomUUID(), expires_at: getResetExpiry(now) };
  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('password_resets')
      .columns(['id', 'expires_at', 'user_id'])
      .expression((builder) =>
        builder
          .selectFrom('users')
          .select([
            builder.val(reset.id).as('id'),
            builder.val(reset.expires_at).as('expires_at'),
            'users.id as user_id',
          ])
          .where('email', '=', email),
      )
      .onConflict((conflict) =>
        conflict.column('user_id').doUpdateSet({ ...reset, code_hash: null, attempt_count: 0 }),
      )
      .execute();
    await enqueueJob(transaction, sendResetEmailJob, { resetId: reset.id });
  });
}

/** Consumes the code, ends all of the user's sessions and starts a new one. */
export async function resetPassword(
  context: ClientContext,
  input: ResetPasswordInput,
): Promise<SessionToken> {
  const reset = await runWithSignInLimit(context, input.email, () =>
    verifyResetCode(context, input),
  );

  return context.db.transaction().execute(async (transaction) => {
    // The update takes the user's row lock, which precedes every other lock.
    await storePassword(transaction, reset.user_id, input.new_password);
    await transaction
      .deleteFrom('password_resets')
      .where('id', '=', reset.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => createResetCodeError());
    await deleteUserSessions(transaction, reset.user_id);
    return createSession(transaction, reset.user_id, context.now);
  });
}

/** Counts the attempt before the comparison, so concurrent guesses cannot exceed the maximum. */
async function verifyResetCode(
  { db, now }: ClientContext,
  input: ResetPasswordInput,
): Promise<{ id: string; user_id: string }> {
  const reset = await db
    .updateTable('password_resets')
    .set((builder) => ({ attempt_count: builder('attempt_count', '+', 1) }))
    .where('user_id', '=', db.selectFrom('users').select('id').where('email', '=', input.email))
    .where('attempt_count', '<', MAX_RESET_ATTEMPT_COUNT)
    .where('expires_at', '>', now)
    .returning(['id', 'user_id', 'code_hash'])
    .executeTakeFirst();
  const isCodeCorrect = await verifyPassword(reset?.code_hash ?? undefined, input.reset_code);
  if (!reset || !isCodeCorrect) throw createResetCodeError();
  return reset;
}

/** One error for every cause, because a specific one would reveal that the account exists. */
function createResetCodeError(): ProblemError {
  const message = `The code is wrong, used, expired or over ${MAX_RESET_ATTEMPT_COUNT} attempts`;
  return createFieldError('invalid_reset_code', 'reset_code', message);
}

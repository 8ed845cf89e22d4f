import type { Database } from '../db/database.js';
import { createFieldError, ProblemError } from '../http/problems.js';
import { verifyPassword } from './passwords.js';
import { runWithSignInLimit, type ClientContext } from './signInLimit.js';

type PasswordCheck = { email: string; password: string; createError?: () => ProblemError };

/**
 * Verifies `password` under the sign-in limit, then runs `action` in a transaction that holds the
 * user's row lock. A password that was replaced between the two steps is wrong, so a sign-in in
 * flight cannot survive a password reset.
 */
export async function runWithVerifiedPassword<Result>(
  context: ClientContext,
  { email, password, createError = createCredentialsError }: PasswordCheck,
  action: (transaction: Database, userId: string) => Promise<Result>,
): Promise<Result> {
  const verifiedUser = await runWithSignInLimit(context, email, async () => {
    const user = await context.db
      .selectFrom('users')
      .select(['id', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const isPasswordCorrect = await verifyPassword(user?.password_hash, password);
    if (!user || !isPasswordCorrect) throw createError();
    return user;
  });

  return context.db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', verifiedUser.id)
      .where('password_hash', '=', verifiedUser.password_hash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createError());
    return action(transaction, verifiedUser.id);
  });
}

function createCredentialsError(): ProblemError {
  return new ProblemError(401, 'invalid_credentials', 'Wrong email or password');
}

/** For a signed-in user, whose app would treat a 401 as the end of the session. */
export function createWrongPasswordError(path: string): ProblemError {
  return createFieldError('wrong_password', path, 'The password is wrong');
}

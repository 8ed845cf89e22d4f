import type { Database } from '../db/database.js';
import { ProblemError } from '../http/problems.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { runWithVerifiedPassword } from './passwordCheck.js';
import { hashPassword } from './passwords.js';
import type { Company, SessionToken, SignInInput, SignUpInput } from './schemas.js';
import { createSession } from './sessions.js';
import type { ClientContext } from './signInLimit.js';

export async function signUp(context: ClientContext, input: SignUpInput): Promise<SessionToken> {
  await consumeRateLimit(context.rateLimiters.signUps, context.clientAddress);
  const passwordHash = await hashPassword(input.password);
  const user = { email: input.email, name: input.name, password_hash: passwordHash };
  const company = { name: input.company_name, time_zone: input.time_zone };

  return context.db.transaction().execute(async (transaction) => {
    const userId = await insertUser(transaction, user);
    await insertCompanyWithOwner(transaction, company, userId);
    return createSession(transaction, userId, context.now);
  });
}

/** Returns the new user's id. Throws 409 when `email` is taken. */
export async function insertUser(
  transaction: Database,
  values: { email: string; name: string | undefined; password_hash: string },
): Promise<string> {
  const user = await transaction
    .insertInto('users')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    throw new ProblemError(409, 'email_taken', `An account with email ${values.email} exists`);
  }
  return user.id;
}

export async function insertCompanyWithOwner(
  transaction: Database,
  values: Omit<Company, 'id'>,
  ownerId: string,
): Promise<Company> {
  const company = await transaction
    .insertInto('companies')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('members')
    .values({ user_id: ownerId, company_id: company.id, role: 'owner' })
    .execute();
  return company;
}

export function signIn(context: ClientContext, input: SignInInput): Promise<SessionToken> {
  return runWithVerifiedPassword(context, input, (transaction, userId) =>
    createSession(transaction, userId, context.now),
  );
}

import type { Database } from '../db/database.js';
import { ProblemError } from '../http/problems.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { Company, SessionToken, SignInInput, SignUpInput } from './schemas.js';
import { createSession } from './sessions.js';
import { runWithSignInLimit, type ClientContext } from './signInLimit.js';

export async function signUp(context: ClientContext, input: SignUpInput): Promise<SessionToken> {
  await consumeRateLimit(context.rateLimiters.signUps, context.clientAddress);
  const passwordHash = await hashPassword(input.password);

  return context.db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email: input.email, name: input.name, password_hash: passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      throw new ProblemError(409, 'email_taken', `An account with email ${input.email} exists`);
    }

    const company = { name: input.company_name, time_zone: input.time_zone };
    await insertCompanyWithOwner(transaction, company, user.id);
    return createSession(transaction, user.id, context.now);
  });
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
  return runWithSignInLimit(context, input.email, async () => {
    const user = await context.db
      .selectFrom('users')
      .select(['id', 'password_hash'])
      .where('email', '=', input.email)
      .executeTakeFirst();
    const isPasswordCorrect = await verifyPassword(user?.password_hash, input.password);
    if (!user || !isPasswordCorrect) {
      throw new ProblemError(401, 'invalid_credentials', 'Wrong email or password');
    }
    return createSession(context.db, user.id, context.now);
  });
}

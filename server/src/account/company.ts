import type { Company } from '../auth/schemas.js';
import { insertCompanyWithOwner } from '../auth/service.js';
import type { ClientContext } from '../auth/signInLimit.js';
import type { Database } from '../db/database.js';
import { createNotFoundError, ProblemError } from '../http/problems.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { findCompanyId } from '../team/memberQueries.js';
import type { NewCompany } from './schemas.js';

/** Counts as a sign-up, because each company has its own quota of invite emails. */
export async function createCompany(
  { db, rateLimiters, clientAddress }: ClientContext,
  userId: string,
  input: NewCompany,
): Promise<Company> {
  await consumeRateLimit(rateLimiters.signUps, clientAddress);

  return db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    if (await findCompanyId(transaction, userId)) {
      throw new ProblemError(409, 'already_in_company', 'The user belongs to a company');
    }
    return insertCompanyWithOwner(transaction, input, userId);
  });
}

export function updateCompany(
  db: Database,
  companyId: string,
  changes: Partial<NewCompany>,
): Promise<Company> {
  return db
    .updateTable('companies')
    .set((builder) => ({
      name: changes.name ?? builder.ref('name'),
      time_zone: changes.time_zone ?? builder.ref('time_zone'),
    }))
    .where('id', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('company', companyId));
}

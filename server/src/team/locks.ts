// Every change to a company's members or invites holds the company's row lock.
// Lock order: user, companies, vessels.
import type { MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { ProblemError } from '../http/problems.js';

/** Locks in id order, so that two transactions on the same companies cannot deadlock. */
export async function lockCompanies(transaction: Database, companyIds: string[]): Promise<void> {
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', 'in', companyIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Runs `action` under the company lock. Throws 403 if the user lost the owner role meanwhile. */
export function runOwnerTransaction<Result>(
  db: Database,
  { user, company }: MemberSession,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockCompanies(transaction, [company.id]);
    await transaction
      .selectFrom('members')
      .select('user_id')
      .where('user_id', '=', user.id)
      .where('company_id', '=', company.id)
      .where('role', '=', 'owner')
      .executeTakeFirstOrThrow(
        () => new ProblemError(403, 'forbidden', 'The user lost role owner during the request'),
      );
    return action(transaction);
  });
}

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database.js';
import type { DB } from '../db/tables.js';
import { createNotFoundError } from '../http/problems.js';
import type { Member } from './schemas.js';

function selectMembers(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'members' | 'users', Member> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(['user_id', 'email', 'name', 'role'])
    .where('company_id', '=', companyId);
}

/** Ordered by role, owners first, and then by display name. */
export function listMembers(db: Database, companyId: string): Promise<Member[]> {
  return selectMembers(db, companyId)
    .orderBy('role')
    .orderBy(sql`lower(coalesce(name, email))`)
    .orderBy('email')
    .execute();
}

export function listOtherMembers(
  db: Database,
  companyId: string,
  userId: string,
): Promise<Member[]> {
  return selectMembers(db, companyId).where('user_id', '<>', userId).execute();
}

/** Throws 404 unless the user belongs to `companyId`. */
export function getMember(db: Database, companyId: string, userId: string): Promise<Member> {
  return selectMembers(db, companyId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('member', userId));
}

export function findMemberByEmail(
  db: Database,
  companyId: string,
  email: string,
): Promise<Member | undefined> {
  return selectMembers(db, companyId).where('email', '=', email).executeTakeFirst();
}

export async function findCompanyId(db: Database, userId: string): Promise<string | undefined> {
  const member = await db
    .selectFrom('members')
    .select('company_id')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return member?.company_id;
}

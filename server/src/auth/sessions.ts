import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/database.js';
import { generateSecret, hashSecret } from '../utils/secrets.js';
import { MS_PER_DAY, MS_PER_MINUTE } from '../utils/time.js';
import type { Company, Role, SessionToken } from './schemas.js';

const SESSION_IDLE_TIMEOUT_MS = 30 * MS_PER_DAY;

/** The app polls every few seconds; `last_used_at` is written at most this often. */
const LAST_USED_RESOLUTION_MS = MS_PER_MINUTE;

export type Session = {
  tokenHash: string;
  user: { id: string; email: string; name: string | null };
  /** `role` and `company` are null for a user who was removed from their company. */
  role: Role | null;
  company: Company | null;
};

export type MemberSession = Session & { role: Role; company: Company };

export async function createSession(
  db: Database,
  userId: string,
  now: Date,
): Promise<SessionToken> {
  const token = generateSecret('dts');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: userId, last_used_at: now })
    .execute();
  return { token };
}

/** Returns the session and extends its life, or null when `token` is unknown or expired. */
export async function resumeSession(
  db: Database,
  token: string,
  now: Date,
): Promise<Session | null> {
  const tokenHash = hashSecret(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('members', 'members.user_id', 'users.id')
    .select(['users.id', 'users.email', 'users.name', 'members.role', 'sessions.last_used_at'])
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('companies')
          .select(['companies.id', 'companies.name', 'companies.time_zone'])
          .whereRef('companies.id', '=', 'members.company_id'),
      ).as('company'),
    )
    .where('token_hash', '=', tokenHash)
    .where('last_used_at', '>', getIdleCutoff(now))
    .executeTakeFirst();
  if (!row) return null;

  const { role, company, last_used_at: lastUsedAt, ...user } = row;
  if (now.getTime() - lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: now })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { tokenHash, user, role, company };
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function deleteUserSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
}

export async function deleteOtherSessions(db: Database, session: Session): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', session.user.id)
    .where('token_hash', '<>', session.tokenHash)
    .execute();
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('sessions').where('last_used_at', '<=', getIdleCutoff(now)).execute();
}

/** A session last used at or before the returned time is expired. */
function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

/** The name that history stores beside a user id, so that it outlives the account. */
export function getDisplayName(user: Session['user']): string {
  return user.name ?? user.email;
}

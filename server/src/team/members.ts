import type { Role } from '../auth/schemas.js';
import { deleteUserSessions, type MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { ProblemError } from '../http/problems.js';
import { revokeInvitesSentBy } from './inviteQueries.js';
import { runOwnerTransaction } from './locks.js';
import { getMember, listOtherMembers } from './memberQueries.js';
import type { Member } from './schemas.js';

export function changeMemberRole(
  db: Database,
  session: MemberSession,
  userId: string,
  role: Role,
): Promise<Member> {
  return runOwnerTransaction(db, session, async (transaction) => {
    const member = await getMember(transaction, session.company.id, userId);
    if (role !== 'owner') await releaseOwnership(transaction, session.company.id, userId);
    await transaction.updateTable('members').set({ role }).where('user_id', '=', userId).execute();
    return { ...member, role };
  });
}

/** Ends the member's sessions. Their account remains, without a company. */
export function removeMember(db: Database, session: MemberSession, userId: string): Promise<void> {
  return runOwnerTransaction(db, session, async (transaction) => {
    await getMember(transaction, session.company.id, userId);
    await releaseOwnership(transaction, session.company.id, userId);
    await transaction.deleteFrom('members').where('user_id', '=', userId).execute();
    await deleteUserSessions(transaction, userId);
  });
}

/**
 * Call under the company lock before `userId` is demoted or leaves. Throws 409 unless another
 * owner remains, and revokes the user's pending invites. Has no effect for other roles.
 */
export async function releaseOwnership(
  transaction: Database,
  companyId: string,
  userId: string,
): Promise<void> {
  const otherMembers = await listOtherMembers(transaction, companyId, userId);
  if (!otherMembers.some(({ role }) => role === 'owner')) {
    throw new ProblemError(409, 'last_owner', `User ${userId} is the company's only owner`);
  }
  await revokeInvitesSentBy(transaction, companyId, userId);
}

import { z } from 'zod';
import { runWithVerifiedPassword } from '../auth/passwordCheck.js';
import { hashPassword } from '../auth/passwords.js';
import { newPasswordSchema, type SessionToken } from '../auth/schemas.js';
import { insertUser } from '../auth/service.js';
import { createSession } from '../auth/sessions.js';
import type { ClientContext } from '../auth/signInLimit.js';
import type { Database } from '../db/database.js';
import { createValidationError, ProblemError } from '../http/problems.js';
import { listVessels } from '../vessels/queries.js';
import { consumeInviteCode, verifyInviteCode, type InviteDetails } from './inviteVerification.js';
import { lockCompanies } from './locks.js';
import { findCompanyId, listOtherMembers } from './memberQueries.js';
import type { AcceptInviteInput } from './schemas.js';

const newAccountSchema = z.object({ password: newPasswordSchema });

export async function acceptInvite(
  context: ClientContext,
  input: AcceptInviteInput,
): Promise<SessionToken> {
  const invite = await verifyInviteCode(context, input.invite_code);
  return invite.has_account
    ? acceptWithExistingAccount(context, invite, input)
    : acceptWithNewAccount(context, invite, input);
}

async function acceptWithNewAccount(
  { db, now }: ClientContext,
  invite: InviteDetails,
  input: AcceptInviteInput,
): Promise<SessionToken> {
  const { error } = newAccountSchema.safeParse(input);
  if (error) throw createValidationError(error);
  const passwordHash = await hashPassword(input.password);
  const user = { email: invite.email, name: input.name, password_hash: passwordHash };

  return db.transaction().execute(async (transaction) => {
    await lockCompanies(transaction, [invite.company_id]);
    await consumeInviteCode(transaction, input.invite_code, now);
    const userId = await insertUser(transaction, user);
    await insertMember(transaction, invite, userId);
    return createSession(transaction, userId, now);
  });
}

function acceptWithExistingAccount(
  context: ClientContext,
  invite: InviteDetails,
  input: AcceptInviteInput,
): Promise<SessionToken> {
  const credentials = { email: invite.email, password: input.password };

  return runWithVerifiedPassword(context, credentials, async (transaction, userId) => {
    const ownCompanyId = await findCompanyId(transaction, userId);
    const companyIds = ownCompanyId ? [invite.company_id, ownCompanyId] : [invite.company_id];
    await lockCompanies(transaction, companyIds);
    await consumeInviteCode(transaction, input.invite_code, context.now);
    if (ownCompanyId) await deleteUnusedCompany(transaction, ownCompanyId, userId);
    await insertMember(transaction, invite, userId);
    return createSession(transaction, userId, context.now);
  });
}

/** Deletes the company of someone who signed up by mistake. Throws 409 for a company in use. */
async function deleteUnusedCompany(
  transaction: Database,
  companyId: string,
  userId: string,
): Promise<void> {
  const otherMembers = await listOtherMembers(transaction, companyId, userId);
  const vessels = await listVessels(transaction, companyId);
  if (otherMembers.length > 0 || vessels.length > 0) {
    const detail = 'The user belongs to a company that has vessels or other members';
    throw new ProblemError(409, 'already_in_company', detail);
  }
  await transaction.deleteFrom('companies').where('id', '=', companyId).execute();
}

async function insertMember(
  transaction: Database,
  invite: InviteDetails,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto('members')
    .values({ user_id: userId, company_id: invite.company_id, role: invite.role })
    .execute();
}

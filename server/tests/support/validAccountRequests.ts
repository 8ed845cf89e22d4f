import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/auth/passwords.js';
import { createUniqueEmail, PASSWORD } from './accounts.js';
import { createUser } from './populatedCompany.js';
import { clock, db } from './server.js';
import { createInvite, NEW_PASSWORD } from './team.js';

const RESET_CODE = '12345678';
const resetCodeHash = await hashPassword(RESET_CODE);

const COMPANY = { name: 'Java Sea Lines', time_zone: 'Asia/Jakarta' };

async function buildPasswordReset() {
  const { user_id, email } = await createUser();
  const reset = { user_id, code_hash: resetCodeHash, expires_at: clock.getMinutesAgo(-30) };
  await db
    .insertInto('password_resets')
    .values({ id: randomUUID(), ...reset })
    .execute();
  return { body: { email, reset_code: RESET_CODE, new_password: NEW_PASSWORD } };
}

async function createMemberParams(company) {
  return { user_id: (await createUser(company, 'viewer')).user_id };
}

async function createInviteCode({ owner }) {
  return (await createInvite(owner)).invite_code;
}

export const accountRequests = {
  getHealth: () => ({}),
  signUp: () => ({ body: { email: createUniqueEmail(), password: PASSWORD } }),
  signIn: ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } }),
  signOut: () => ({}),
  requestPasswordReset: async () => ({ body: { email: (await createUser()).email } }),
  resetPassword: buildPasswordReset,

  getAccount: () => ({}),
  updateAccount: () => ({ body: { name: 'Fleet manager' } }),
  deleteAccount: () => ({ body: { password: PASSWORD } }),
  changePassword: () => ({ body: { current_password: PASSWORD, new_password: NEW_PASSWORD } }),
  registerPushToken: () => ({ body: { push_token: randomUUID() } }),
  deletePushToken: () => ({}),

  createCompany: () => ({ body: COMPANY }),
  updateCompany: () => ({ body: COMPANY }),
  listTimeZones: () => ({}),

  getTeam: () => ({}),
  changeMemberRole: async (company) => ({
    params: await createMemberParams(company),
    body: { role: 'member' },
  }),
  removeMember: async (company) => ({ params: await createMemberParams(company) }),
  createInvite: () => ({ body: { email: createUniqueEmail(), role: 'member' } }),
  resendInvite: async ({ owner }) => ({ params: { id: (await createInvite(owner)).id } }),
  revokeInvite: async ({ owner }) => ({ params: { id: (await createInvite(owner)).id } }),
  getInvitePage: async (company) => ({ query: { code: await createInviteCode(company) } }),
  previewInvite: async (company) => ({ body: { invite_code: await createInviteCode(company) } }),
  acceptInvite: async (company) => ({
    body: { invite_code: await createInviteCode(company), password: PASSWORD },
  }),
};

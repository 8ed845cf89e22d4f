import { expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  acceptInvite,
  changePassword,
  createInvite,
  deleteAccount,
  previewInvite,
  repeatRequest,
  resetPassword,
  signIn,
  UNKNOWN_INVITE_CODE,
} from '../support/team.js';

async function createInvitedUser() {
  const user = await createOwner();
  const invite = await createInvite(await createOwner(), { email: user.email });
  return { ...user, inviteCode: invite.invite_code };
}

it.each([
  ['accepting an invite', (user) => acceptInvite(user.inviteCode, { password: 'wrong' })],
  ['changing the password', (user) => changePassword(user, { current_password: 'wrong' })],
  ['resetting the password', (user) => resetPassword(user.email, '00000000')],
  ['deleting the account', (user) => deleteAccount(user, { password: 'wrong' })],
])('counts failures in %s against sign-in', async (_description, sendWrongCredential) => {
  const user = await createInvitedUser();

  await repeatRequest(10, () => sendWrongCredential(user));

  expect((await signIn(user.email)).status).toBe(429);
});

it.each([
  ['previewing an invite', (user) => previewInvite(user.inviteCode)],
  ['accepting an invite', (user) => acceptInvite(user.inviteCode)],
  ['signing in', (user) => signIn(user.email)],
])('keeps the failure count after success in %s', async (_description, sendRightCredential) => {
  const user = await createInvitedUser();
  await repeatRequest(9, () => signIn(user.email, 'wrong'));

  await sendRightCredential(user).expect(200);

  expect(await repeatRequest(2, () => signIn(user.email, 'wrong'))).toEqual([401, 429]);
});

it('counts wrong invite codes across preview and acceptance', async () => {
  await repeatRequest(10, () => previewInvite(UNKNOWN_INVITE_CODE));

  expect((await acceptInvite(UNKNOWN_INVITE_CODE)).status).toBe(429);
});

it('keeps the count of wrong invite codes after a right one', async () => {
  const { inviteCode } = await createInvitedUser();
  await repeatRequest(9, () => previewInvite(UNKNOWN_INVITE_CODE));

  await previewInvite(inviteCode).expect(200);

  expect(await repeatRequest(2, () => previewInvite(UNKNOWN_INVITE_CODE))).toEqual([422, 429]);
});

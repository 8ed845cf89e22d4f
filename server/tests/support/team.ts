import { beforeEach } from 'vitest';
import { createColleague, createOwner, createUniqueEmail, PASSWORD } from './accounts.js';
import { createClient, db } from './server.js';

export const NEW_PASSWORD = 'another long password';
export const UNKNOWN_INVITE_CODE = '0000-0000-0000-0000';

// Every test sends from one address, so its failed attempts would count against the next test.
beforeEach(async () => {
  await db.deleteFrom('rate_limits').execute();
});

export function postInvite(owner, fields = {}) {
  const body = { email: createUniqueEmail(), role: 'member', ...fields };
  return owner.client.post('/team/invites').send(body);
}

export async function createInvite(owner, fields = {}) {
  return (await postInvite(owner, fields).expect(201)).body;
}

export function previewInvite(code) {
  return createClient().post('/auth/preview-invite').send({ invite_code: code });
}

export function acceptInvite(code, fields = {}) {
  const body = { invite_code: code, password: PASSWORD, ...fields };
  return createClient().post('/auth/accept-invite').send(body);
}

export async function getTeam(owner) {
  return (await owner.client.get('/team').expect(200)).body;
}

export function changeRole(owner, member, role) {
  return owner.client.patch(`/team/members/${member.user_id}`).send({ role });
}

export function removeMember(owner, member) {
  return owner.client.delete(`/team/members/${member.user_id}`);
}

export function signIn(email, password = PASSWORD) {
  return createClient().post('/auth/signin').send({ email, password });
}

export async function getAccount(token) {
  return (await createClient(token).get('/me').expect(200)).body;
}

/** Returns a removed member who has signed in again. */
export async function createUserWithoutCompany() {
  const owner = await createOwner();
  const member = await createColleague(owner, 'member');
  await removeMember(owner, member).expect(204);
  const { token } = (await signIn(member.email).expect(200)).body;
  return { ...(await getAccount(token)), token, client: createClient(token) };
}

export function changePassword(user, fields = {}) {
  const body = { current_password: PASSWORD, new_password: NEW_PASSWORD, ...fields };
  return user.client.post('/me/password').send(body);
}

export function requestPasswordReset(email) {
  return createClient().post('/auth/forgot-password').send({ email });
}

export function resetPassword(email, code, newPassword = NEW_PASSWORD) {
  const body = { email, reset_code: code, new_password: newPassword };
  return createClient().post('/auth/reset-password').send(body);
}

export function deleteAccount(user, fields = {}) {
  return user.client.post('/me/delete').send({ password: PASSWORD, ...fields });
}

/** Sends `requests` concurrently and returns their statuses in ascending order. */
export async function collectStatuses(requests) {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

export function repeatRequest(count, createRequest) {
  return collectStatuses(Array.from({ length: count }, () => createRequest()));
}

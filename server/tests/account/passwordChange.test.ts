import { expect, it } from 'vitest';
import { createOwner, PASSWORD } from '../support/accounts.js';
import { receiveResetCode } from '../support/emails.js';
import { createClient } from '../support/server.js';
import {
  changePassword,
  NEW_PASSWORD,
  requestPasswordReset,
  resetPassword,
  signIn,
  repeatRequest,
} from '../support/team.js';

it('replaces the password', async () => {
  const user = await createOwner();

  await changePassword(user).expect(204);

  expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  expect((await signIn(user.email, PASSWORD)).status).toBe(401);
});

it('ends every session except the current one', async () => {
  const user = await createOwner();
  const otherClient = createClient((await signIn(user.email)).body.token);

  await changePassword(user);

  expect((await otherClient.get('/me')).status).toBe(401);
  expect((await user.client.get('/me')).status).toBe(200);
});

it('answers a wrong current password with 422', async () => {
  const response = await changePassword(await createOwner(), { current_password: 'wrong' });

  expect(response.body).toMatchObject({
    status: 422,
    code: 'wrong_password',
    errors: [{ path: 'current_password' }],
  });
});

it('refuses a new password under 8 characters', async () => {
  const response = await changePassword(await createOwner(), { new_password: '1234567' });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'new_password' }] });
});

it('refuses a password that a concurrent request replaced', async () => {
  const user = await createOwner();

  expect(await repeatRequest(2, () => changePassword(user))).toEqual([204, 422]);
});

it('cancels a pending password reset', async () => {
  const user = await createOwner();
  await requestPasswordReset(user.email);
  const code = await receiveResetCode(user.email);

  await changePassword(user);

  expect((await resetPassword(user.email, code)).body.code).toBe('invalid_reset_code');
});

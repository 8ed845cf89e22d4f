import { expect, it } from 'vitest';
import { createOwner, createUniqueEmail, PASSWORD } from '../support/accounts.js';
import { receiveResetCode } from '../support/emails.js';
import { clock } from '../support/server.js';
import {
  getAccount,
  NEW_PASSWORD,
  repeatRequest,
  requestPasswordReset,
  resetPassword,
  signIn,
} from '../support/team.js';

const WRONG_CODE = '00000000';

async function createUserWithResetCode() {
  const user = await createOwner();
  await requestPasswordReset(user.email).expect(204);
  return { ...user, code: await receiveResetCode(user.email) };
}

it('replaces the password', async () => {
  const { email, code } = await createUserWithResetCode();

  await resetPassword(email, code).expect(200);

  expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  expect((await signIn(email, PASSWORD)).status).toBe(401);
});

it('starts a session', async () => {
  const { email, code } = await createUserWithResetCode();

  const response = await resetPassword(email, code);

  expect((await getAccount(response.body.token)).email).toBe(email);
});

it('ends the earlier sessions', async () => {
  const { email, code, client } = await createUserWithResetCode();

  await resetPassword(email, code);

  expect((await client.get('/me')).status).toBe(401);
});

it('accepts a code with spaces and a dash', async () => {
  const { email, code } = await createUserWithResetCode();

  const response = await resetPassword(email, ` ${code.slice(0, 4)} - ${code.slice(4)}\n`);

  expect(response.status).toBe(200);
});

it('accepts a code once under concurrent requests', async () => {
  const { email, code } = await createUserWithResetCode();

  expect(await repeatRequest(3, () => resetPassword(email, code))).toEqual([200, 422, 422]);
});

it.each([
  [29, 200],
  [30, 422],
])('answers a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
  const { email, code } = await createUserWithResetCode();

  clock.advanceMinutes(ageMinutes);

  expect((await resetPassword(email, code)).status).toBe(expectedStatus);
});

it.each([
  [4, 200],
  [5, 422],
])('answers the right code after %i wrong ones with %i', async (attemptCount, expectedStatus) => {
  const { email, code } = await createUserWithResetCode();

  await repeatRequest(attemptCount, () => resetPassword(email, WRONG_CODE));

  expect((await resetPassword(email, code)).status).toBe(expectedStatus);
});

it('accepts a new code after the attempts of the previous one ran out', async () => {
  const { email } = await createUserWithResetCode();
  await repeatRequest(5, () => resetPassword(email, WRONG_CODE));

  await requestPasswordReset(email);

  expect((await resetPassword(email, await receiveResetCode(email))).status).toBe(200);
});

it('refuses a code after a newer request', async () => {
  const { email, code } = await createUserWithResetCode();

  await requestPasswordReset(email);

  expect((await resetPassword(email, code)).status).toBe(422);
});

it("refuses another account's code", async () => {
  const [user, otherUser] = [await createUserWithResetCode(), await createUserWithResetCode()];

  expect((await resetPassword(user.email, otherUser.code)).status).toBe(422);
});

it('answers a wrong code and an unknown email alike', async () => {
  const { email } = await createUserWithResetCode();

  const wrongCode = await resetPassword(email, WRONG_CODE).expect(422);
  const unknownEmail = await resetPassword(createUniqueEmail(), WRONG_CODE);

  expect(unknownEmail.body).toEqual(wrongCode.body);
});

it('keeps the code when the new password is too short', async () => {
  const { email, code } = await createUserWithResetCode();

  await resetPassword(email, code, '1234567').expect(422);

  expect((await resetPassword(email, code)).status).toBe(200);
});

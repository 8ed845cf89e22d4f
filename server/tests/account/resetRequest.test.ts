import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { createRateLimiters, DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.js';
import { createOwner, createUniqueEmail } from '../support/accounts.js';
import {
  dumpDatabase,
  receiveEmails,
  receiveResetCode,
  runQueuedJobsWithSmtpDown,
} from '../support/emails.js';
import { clock, db, dependencies } from '../support/server.js';
import { repeatRequest, requestPasswordReset, resetPassword } from '../support/team.js';

function requestResetWith(dependencyOverrides) {
  return supertest(createApp({ ...dependencies, ...dependencyOverrides }))
    .post('/auth/forgot-password')
    .send({ email: createUniqueEmail() });
}

it('emails the code in the text and HTML parts', async () => {
  const { email } = await createOwner();

  await requestPasswordReset(` ${email.toUpperCase()} `).expect(204);

  const code = await receiveResetCode(email);
  expect(await receiveEmails(email)).toMatchObject([
    { subject: 'Reset your Daytank password', html: expect.stringContaining(code) },
  ]);
});

it('sends nothing to an address without an account', async () => {
  const email = createUniqueEmail();

  await requestPasswordReset(email).expect(204);

  expect(await receiveEmails(email)).toEqual([]);
});

it.each([
  ['with an account', async () => (await createOwner()).email],
  ['without an account', createUniqueEmail],
])('accepts 5 requests an hour for an email %s', async (_description, createEmail) => {
  const email = await createEmail();

  const statuses = await repeatRequest(6, () => requestPasswordReset(email));

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

it('limits the requests from a client address across emails', async () => {
  const limits = { ...DEFAULT_RATE_LIMITS, resetRequests: { points: 1, duration: 3600 } };
  const rateLimiters = createRateLimiters(db, limits);

  expect(await repeatRequest(2, () => requestResetWith({ rateLimiters }))).toEqual([204, 429]);
});

it('reports a server without an SMTP relay', async () => {
  const response = await requestResetWith({ emailSender: null });

  expect(response.body).toMatchObject({ status: 409, code: 'email_unavailable' });
});

it('gives the code of a retried email its full 30 minutes', async () => {
  const { email } = await createOwner();
  await requestPasswordReset(email);
  await runQueuedJobsWithSmtpDown();
  clock.advanceMinutes(20);
  const code = await receiveResetCode(email);

  clock.advanceMinutes(29);

  expect((await resetPassword(email, code)).status).toBe(200);
});

it('does not retry the email of a replaced request', async () => {
  const { email } = await createOwner();
  await requestPasswordReset(email);
  await runQueuedJobsWithSmtpDown();

  await requestPasswordReset(email);

  expect(await receiveEmails(email)).toHaveLength(1);
});

it('does not send the email of an expired request', async () => {
  const { email } = await createOwner();
  await requestPasswordReset(email);

  clock.advanceMinutes(30);

  expect(await receiveEmails(email)).toEqual([]);
});

it('does not store the code', async () => {
  const { email } = await createOwner();
  await requestPasswordReset(email);

  const code = await receiveResetCode(email);

  expect(await dumpDatabase()).not.toContain(code);
});

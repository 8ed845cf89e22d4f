import { describe, expect, it } from 'vitest';
import { createOwner, createUniqueEmail, PASSWORD } from '../support/accounts.js';
import { clock, createClient, db } from '../support/server.js';
import { signIn } from '../support/team.js';

const signUp = (fields) =>
  createClient()
    .post('/auth/signup')
    .send({ email: createUniqueEmail(), password: PASSWORD, ...fields });

describe('sign-up', () => {
  it('makes the user the owner of a new company', async () => {
    const owner = await createOwner({ company_name: 'Selat Marine', time_zone: 'Asia/Jakarta' });

    expect(owner).toMatchObject({
      role: 'owner',
      company: { name: 'Selat Marine', time_zone: 'Asia/Jakarta' },
    });
  });

  it('refuses an email that differs only in case', async () => {
    const { email } = await createOwner();

    expect((await signUp({ email: email.toUpperCase() })).body).toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  it.each([
    ['password', '1234567'],
    ['email', 'company.example'],
    ['time_zone', 'Asia/Atlantis'],
    ['time_zone', '+07:10'],
  ])('rejects %s "%s"', async (field, value) => {
    expect((await signUp({ [field]: value })).body).toMatchObject({
      status: 422,
      errors: [{ path: field }],
    });
  });

  it('hashes the password with Argon2id', async () => {
    const { user_id: userId } = await createOwner();

    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirst();

    expect(user.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  it('ignores the case and surrounding spaces of the email', async () => {
    const { email } = await createOwner();

    expect((await signIn(` ${email.toUpperCase()} `, PASSWORD)).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await createOwner();

    const wrongPassword = await signIn(email, 'wrong').expect(401);
    const unknownEmail = await signIn(createUniqueEmail(), PASSWORD);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('checks only 10 of 15 concurrent wrong passwords', async () => {
    const { email } = await createOwner();

    const responses = await Promise.all(Array.from({ length: 15 }, () => signIn(email, 'wrong')));

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('refuses the right password with Retry-After once the limit is reached', async () => {
    const { email } = await createOwner();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'wrong')));

    const response = await signIn(email, PASSWORD).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
  });
});

describe('session', () => {
  const MINUTES_PER_DAY = 24 * 60;

  it('ends at sign-out', async () => {
    const { client } = await createOwner();

    await client.post('/auth/signout').expect(204);

    expect((await client.get('/me')).body).toMatchObject({ status: 401, code: 'invalid_session' });
  });

  it('expires after 30 days without use', async () => {
    const { client } = await createOwner();

    clock.advanceMinutes(30 * MINUTES_PER_DAY);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const { client } = await createOwner();
    clock.advanceMinutes(29 * MINUTES_PER_DAY);
    await client.get('/me');

    clock.advanceMinutes(29 * MINUTES_PER_DAY);

    expect((await client.get('/me')).status).toBe(200);
  });
});

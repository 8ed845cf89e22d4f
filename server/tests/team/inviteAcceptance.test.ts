import { describe, expect, it } from 'vitest';
import { createColleague, createOwner, createUniqueEmail } from '../support/accounts.js';
import { clock, db } from '../support/server.js';
import {
  acceptInvite,
  collectStatuses,
  createInvite,
  getAccount,
  previewInvite,
  removeMember,
  repeatRequest,
  signIn,
  UNKNOWN_INVITE_CODE,
} from '../support/team.js';
import { createVessel } from '../support/vessels.js';

async function inviteToSelatMarine(email = createUniqueEmail()) {
  const owner = await createOwner({ name: 'Fleet manager', company_name: 'Selat Marine' });
  return createInvite(owner, { email, role: 'viewer' });
}

describe('preview', () => {
  it('describes the invite', async () => {
    const invite = await inviteToSelatMarine();

    expect((await previewInvite(invite.invite_code)).body).toEqual({
      company_name: 'Selat Marine',
      email: invite.email,
      role: 'viewer',
      sent_by_name: 'Fleet manager',
      has_account: false,
    });
  });

  it('reports an existing account', async () => {
    const invite = await inviteToSelatMarine((await createOwner()).email);

    expect((await previewInvite(invite.invite_code)).body.has_account).toBe(true);
  });

  it('does not consume the code', async () => {
    const invite = await inviteToSelatMarine();

    await previewInvite(invite.invite_code).expect(200);

    expect((await acceptInvite(invite.invite_code)).status).toBe(200);
  });
});

describe('code', () => {
  it('is refused when unknown', async () => {
    expect((await acceptInvite(UNKNOWN_INVITE_CODE)).body).toMatchObject({
      status: 422,
      code: 'invalid_invite_code',
      errors: [{ path: 'invite_code' }],
    });
  });

  it('expires after 7 days', async () => {
    const invite = await inviteToSelatMarine();

    clock.setTime('2025-03-09T12:00:00Z');

    expect((await acceptInvite(invite.invite_code)).body.code).toBe('invite_expired');
  });

  it('works once under concurrent requests', async () => {
    const invite = await inviteToSelatMarine();

    expect(await repeatRequest(3, () => acceptInvite(invite.invite_code))).toEqual([200, 422, 422]);
  });
});

describe('without an account', () => {
  it("creates one in the invite's company and role", async () => {
    const invite = await inviteToSelatMarine();

    const response = await acceptInvite(invite.invite_code, { name: 'Auditor' });

    expect(await getAccount(response.body.token)).toMatchObject({
      email: invite.email,
      name: 'Auditor',
      role: 'viewer',
      company: { name: 'Selat Marine' },
    });
  });

  it('sets the password', async () => {
    const invite = await inviteToSelatMarine();

    await acceptInvite(invite.invite_code, { password: 'chosen password' });

    expect((await signIn(invite.email, 'chosen password')).status).toBe(200);
  });

  it('refuses a password under 8 characters', async () => {
    const invite = await inviteToSelatMarine();

    const response = await acceptInvite(invite.invite_code, { password: '1234567' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'password' }] });
  });
});

describe('with an account', () => {
  it('refuses a wrong password', async () => {
    const invite = await inviteToSelatMarine((await createOwner()).email);

    const response = await acceptInvite(invite.invite_code, { password: 'wrong password' });

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('lets a removed member rejoin', async () => {
    const owner = await createOwner();
    const firstInvite = await createInvite(owner, { role: 'member' });
    const member = await getAccount((await acceptInvite(firstInvite.invite_code)).body.token);
    await removeMember(owner, member).expect(204);
    const secondInvite = await createInvite(owner, { email: member.email, role: 'viewer' });

    const response = await acceptInvite(secondInvite.invite_code);

    expect(await getAccount(response.body.token)).toMatchObject({
      user_id: member.user_id,
      role: 'viewer',
      company: owner.company,
    });
  });

  it('moves someone who signed up by mistake', async () => {
    const invite = await inviteToSelatMarine((await createOwner()).email);

    const response = await acceptInvite(invite.invite_code);

    expect(await getAccount(response.body.token)).toMatchObject({
      role: 'viewer',
      company: { name: 'Selat Marine' },
    });
  });

  it('deletes the company that was created by mistake', async () => {
    const user = await createOwner();

    await acceptInvite((await inviteToSelatMarine(user.email)).invite_code).expect(200);

    const companyQuery = db.selectFrom('companies').select('id').where('id', '=', user.company.id);
    expect(await companyQuery.execute()).toEqual([]);
  });

  it.each([
    ['a vessel', (owner) => createVessel({ owner })],
    ['another member', (owner) => createColleague(owner, 'viewer')],
  ])('refuses a user whose company has %s', async (_description, populateCompany) => {
    const user = await createOwner();
    await populateCompany(user);

    const response = await acceptInvite((await inviteToSelatMarine(user.email)).invite_code);

    expect(response.body).toMatchObject({ status: 409, code: 'already_in_company' });
  });

  it('keeps the invite pending after a refusal', async () => {
    const { owner } = await createVessel();
    const invite = await inviteToSelatMarine(owner.email);

    await acceptInvite(invite.invite_code).expect(409);

    expect((await previewInvite(invite.invite_code)).status).toBe(200);
  });

  it('joins one company when two invites are accepted concurrently', async () => {
    const { email } = await createOwner();
    const invites = [await inviteToSelatMarine(email), await inviteToSelatMarine(email)];

    const requests = invites.map((invite) => acceptInvite(invite.invite_code));

    expect(await collectStatuses(requests)).toEqual([200, 409]);
  });

  it("moves one of two owners who accept each other's invite concurrently", async () => {
    const [first, second] = [await createOwner(), await createOwner()];
    const invites = [
      await createInvite(first, { email: second.email }),
      await createInvite(second, { email: first.email }),
    ];

    const requests = invites.map((invite) => acceptInvite(invite.invite_code));

    expect(await collectStatuses(requests)).toEqual([200, 422]);
  });
});

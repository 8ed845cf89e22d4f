import { describe, expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { receiveInviteCode } from '../support/emails.js';
import { clock } from '../support/server.js';
import {
  acceptInvite,
  changeRole,
  collectStatuses,
  createInvite,
  deleteAccount,
  getTeam,
  postInvite,
  previewInvite,
  removeMember,
  repeatRequest,
} from '../support/team.js';

const resendInvite = (owner, invite) => owner.client.post(`/team/invites/${invite.id}/resend`);
const revokeInvite = (owner, invite) => owner.client.delete(`/team/invites/${invite.id}`);

describe('creating an invite', () => {
  it('lists it for 7 days, without its code', async () => {
    const owner = await createOwner({ name: 'Fleet manager' });

    const invite = await createInvite(owner, {
      email: ' Auditor@Company.example ',
      role: 'viewer',
    });

    expect((await getTeam(owner)).invites).toEqual([
      {
        id: invite.id,
        email: 'auditor@company.example',
        role: 'viewer',
        status: 'pending',
        sent_by_name: 'Fleet manager',
        sent_at: '2025-03-02T12:00:00.000Z',
        expires_at: '2025-03-09T12:00:00.000Z',
        is_expired: false,
      },
    ]);
  });

  it('lists it as expired after 7 days', async () => {
    const owner = await createOwner();
    await createInvite(owner);

    clock.setTime('2025-03-09T12:00:00Z');

    expect((await getTeam(owner)).invites).toMatchObject([{ is_expired: true }]);
  });

  it('refuses the email of a member', async () => {
    const owner = await createOwner();

    const response = await postInvite(owner, { email: owner.email.toUpperCase() });

    expect(response.body).toMatchObject({ status: 409, code: 'already_member' });
  });

  it('replaces the pending invite for the same email', async () => {
    const owner = await createOwner();
    const { email } = await createInvite(owner, { role: 'owner' });

    await createInvite(owner, { email, role: 'viewer' });

    expect((await getTeam(owner)).invites).toMatchObject([{ email, role: 'viewer' }]);
  });

  it("keeps another company's invite for the same email", async () => {
    const invite = await createInvite(await createOwner());

    await createInvite(await createOwner(), { email: invite.email });

    expect((await previewInvite(invite.invite_code)).status).toBe(200);
  });

  it('shares a limit of 50 emails an hour with resending', async () => {
    const owner = await createOwner();
    await repeatRequest(49, () => postInvite(owner));
    const fiftiethInvite = await createInvite(owner);

    expect((await resendInvite(owner, fiftiethInvite)).status).toBe(429);
  });
});

describe('resending an invite', () => {
  it('makes an expired invite acceptable with the new code', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);
    clock.setTime('2025-03-12T12:00:00Z');

    const response = await resendInvite(owner, invite).expect(200);

    expect((await acceptInvite(response.body.invite_code)).status).toBe(200);
  });

  it('invalidates the earlier shared and emailed codes', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);
    const earlierCodes = [invite.invite_code, await receiveInviteCode(invite.email)];

    await resendInvite(owner, invite).expect(200);

    expect(await collectStatuses(earlierCodes.map(previewInvite))).toEqual([422, 422]);
  });

  it('refuses a revoked invite', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);
    await revokeInvite(owner, invite);

    const response = await resendInvite(owner, invite);

    expect(response.body).toMatchObject({ status: 409, code: 'invite_revoked' });
  });
});

describe('revoking an invite', () => {
  it('removes it from the team', async () => {
    const owner = await createOwner();

    await revokeInvite(owner, await createInvite(owner)).expect(204);

    expect((await getTeam(owner)).invites).toEqual([]);
  });

  it('invalidates its code', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);

    await revokeInvite(owner, invite);

    expect((await acceptInvite(invite.invite_code)).body.code).toBe('invite_revoked');
  });

  it('reports that it was already accepted', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);
    await acceptInvite(invite.invite_code);

    const response = await revokeInvite(owner, invite);

    expect(response.body).toMatchObject({ status: 409, code: 'invite_accepted' });
  });

  it('never succeeds together with a concurrent acceptance', async () => {
    const owner = await createOwner();
    const invite = await createInvite(owner);

    const responses = await Promise.all([
      acceptInvite(invite.invite_code),
      revokeInvite(owner, invite),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });

  it.each([
    ['is demoted', (owner, sender) => changeRole(owner, sender, 'viewer')],
    ['is removed', (owner, sender) => removeMember(owner, sender)],
    ['deletes their account', (_owner, sender) => deleteAccount(sender)],
  ])('happens when its sender %s', async (_description, endOwnership) => {
    const owner = await createOwner();
    const sender = await createColleague(owner, 'owner');
    const unaffectedInvite = await createInvite(owner);
    await createInvite(sender, { role: 'owner' });

    await endOwnership(owner, sender);

    expect((await getTeam(owner)).invites).toMatchObject([{ id: unaffectedInvite.id }]);
  });
});

it.each([
  ['resending', resendInvite],
  ['revoking', revokeInvite],
])("answers %s another company's invite with 404", async (_description, sendRequest) => {
  const invite = await createInvite(await createOwner());

  expect((await sendRequest(await createOwner(), invite)).status).toBe(404);
});

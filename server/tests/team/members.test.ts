import { describe, expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { db } from '../support/server.js';
import {
  changeRole,
  createUserWithoutCompany,
  deleteAccount,
  getAccount,
  getTeam,
  removeMember,
} from '../support/team.js';
import { createVessel } from '../support/vessels.js';

const demoteMember = (owner, member) => changeRole(owner, member, 'viewer');

it("lists the company's members by role and then by name", async () => {
  const owner = await createOwner({ name: 'Fleet manager' });
  await createColleague(owner, 'viewer', { name: 'Auditor' });
  await createColleague(owner, 'member', { name: 'Superintendent' });
  await createColleague(owner, 'member', { name: 'dispatcher' });
  await createOwner({ name: 'Owner of another company' });

  expect((await getTeam(owner)).members).toMatchObject([
    { name: 'Fleet manager', role: 'owner', user_id: owner.user_id, email: owner.email },
    { name: 'dispatcher', role: 'member' },
    { name: 'Superintendent', role: 'member' },
    { name: 'Auditor', role: 'viewer' },
  ]);
});

describe('changing a role', () => {
  it("applies to the member's next request", async () => {
    const owner = await createOwner();
    const colleague = await createColleague(owner, 'owner');

    await demoteMember(owner, colleague).expect(200);

    expect((await colleague.client.get('/team')).status).toBe(403);
  });

  it('lets an owner step down after promoting a colleague', async () => {
    const owner = await createOwner();
    await changeRole(owner, await createColleague(owner, 'viewer'), 'owner').expect(200);

    await changeRole(owner, owner, 'member');

    expect((await getAccount(owner.token)).role).toBe('member');
  });
});

describe('removing a member', () => {
  it('refuses their next request', async () => {
    const owner = await createOwner();
    const member = await createColleague(owner, 'member');

    await removeMember(owner, member).expect(204);

    expect((await member.client.get('/vessels')).body).toMatchObject({
      status: 401,
      code: 'invalid_session',
    });
  });

  it('leaves them an account without a company', async () => {
    expect(await createUserWithoutCompany()).toMatchObject({ role: null, company: null });
  });
});

describe.each([
  ['demoting', demoteMember],
  ['removing', removeMember],
])('%s', (_description, sendRequest) => {
  it('the last owner is refused', async () => {
    const owner = await createOwner();
    await createColleague(owner, 'member');

    expect((await sendRequest(owner, owner)).body).toMatchObject({
      status: 409,
      code: 'last_owner',
    });
  });

  it("another company's member is 404", async () => {
    const member = await createColleague(await createOwner(), 'member');

    expect((await sendRequest(await createOwner(), member)).status).toBe(404);
  });
});

it.each([
  ['demote each other', (owner, otherOwner) => demoteMember(owner, otherOwner)],
  ['remove each other', (owner, otherOwner) => removeMember(owner, otherOwner)],
  ['demote themselves', (owner) => demoteMember(owner, owner)],
  ['remove themselves', (owner) => removeMember(owner, owner)],
  ['delete their accounts', (owner) => deleteAccount(owner)],
])('keeps one of two owners who concurrently %s', async (_description, sendRequest) => {
  const first = await createOwner();
  const second = await createColleague(first, 'owner');

  await Promise.all([sendRequest(first, second), sendRequest(second, first)]);

  const owners = await db
    .selectFrom('members')
    .select('user_id')
    .where('company_id', '=', first.company.id)
    .where('role', '=', 'owner')
    .execute();
  expect(owners).toHaveLength(1);
});

it.each([
  ['was removed', (owner, member) => removeMember(owner, member)],
  ['deleted their account', (_owner, member) => deleteAccount(member)],
])('keeps in history the name of a member who %s', async (_description, endMembership) => {
  const { owner, path } = await createVessel();
  const member = await createColleague(owner, 'member', { name: 'Chief engineer' });
  await member.client.post(`${path}/notes`).send({ text: 'Replace the fuel filter' }).expect(201);

  await endMembership(owner, member).expect(204);

  const notes = await owner.client.get(`${path}/notes`);
  expect(notes.body.items).toMatchObject([{ created_by_name: 'Chief engineer' }]);
});

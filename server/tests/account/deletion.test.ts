import { describe, expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { dumpDatabase } from '../support/emails.js';
import { waitForBlockedQueries } from '../support/faults.js';
import { buildLevel, postRecord } from '../support/gateway.js';
import { db, runQueuedJobs } from '../support/server.js';
import { createInvite, createUserWithoutCompany, deleteAccount, signIn } from '../support/team.js';
import { createVessel } from '../support/vessels.js';

it('answers a wrong password with 422', async () => {
  const response = await deleteAccount(await createOwner(), { password: 'wrong' });

  expect(response.body).toMatchObject({ status: 422, code: 'wrong_password' });
});

it('invalidates the session and the password', async () => {
  const user = await createUserWithoutCompany();

  await deleteAccount(user).expect(204);

  expect((await user.client.get('/me')).status).toBe(401);
  expect((await signIn(user.email)).status).toBe(401);
});

describe('with colleagues', () => {
  it.each(['viewer', 'owner'])('keeps the fleet for role %s', async (role) => {
    const { owner } = await createVessel();
    const colleague = await createColleague(owner, role);

    await deleteAccount(colleague, { delete_company: true }).expect(204);

    expect((await owner.client.get('/vessels')).body.items).toHaveLength(1);
  });

  it('refuses the last owner', async () => {
    const owner = await createOwner();
    await createColleague(owner, 'viewer');

    const response = await deleteAccount(owner, { delete_company: true });

    expect(response.body).toMatchObject({ status: 409, code: 'last_owner' });
  });
});

describe('as the sole member', () => {
  it('requires confirmation that the company is deleted', async () => {
    const response = await deleteAccount(await createOwner());

    expect(response.body).toMatchObject({ status: 409, code: 'company_deletion_unconfirmed' });
  });

  it('leaves no row of the user, company, vessel or invite', async () => {
    const owner = await createOwner({ company_name: 'Selat Marine' });
    const vessel = await createVessel({ owner });
    const invite = await createInvite(owner);

    await deleteAccount(owner, { delete_company: true }).expect(204);

    const content = await dumpDatabase();
    const identifiers = [owner.user_id, owner.email, 'Selat Marine', vessel.id, invite.email];
    expect(identifiers.filter((identifier) => content.includes(identifier))).toEqual([]);
  });

  it("purges the company's readings and no others", async () => {
    const [vessel, otherVessel] = [await createVessel(), await createVessel()];
    await postRecord(vessel, [buildLevel(vessel.tank, 150)]).expect(202);
    await postRecord(otherVessel, [buildLevel(otherVessel.tank, 200)]).expect(202);

    await deleteAccount(vessel.owner, { delete_company: true }).expect(204);
    await runQueuedJobs();

    expect(await db.selectFrom('readings').select('value').execute()).toEqual([{ value: 200 }]);
  });

  it('locks vessels in id order, like the rollup refresh', async () => {
    const owner = await createOwner();
    const vessels = [await createVessel({ owner }), await createVessel({ owner })];
    const [lowerId, higherId] = vessels.map(({ id }) => id).sort();
    await owner.client.patch(`/vessels/${higherId}`).send({ name: 'Albatross' }).expect(200);

    const refresh = await db.startTransaction().execute();
    const lockableVessels = refresh.selectFrom('vessels').select('id').forKeyShare().skipLocked();
    await lockableVessels.where('id', '=', lowerId).execute();
    const deletion = Promise.resolve(deleteAccount(owner, { delete_company: true }).expect(204));
    await waitForBlockedQueries(1);
    const lockedRows = await lockableVessels.where('id', '=', higherId).execute();
    await refresh.commit().execute();
    await deletion;

    expect(lockedRows).toEqual([{ id: higherId }]);
  });
});

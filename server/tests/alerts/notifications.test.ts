import { beforeEach, expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { postFlows, postLevels } from '../support/alerts.js';
import {
  clearSentMessages,
  dispatchAlert,
  getPushToken,
  listEmailedAddresses,
  listPushedTokens,
  registerPushToken,
} from '../support/notifications.js';
import { db, pushSender, runQueuedJobs, smtpSink } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

beforeEach(clearSentMessages);

it('pushes the title and message of a new alert', async () => {
  const vessel = await createVessel();
  await registerPushToken(vessel.owner);

  await postLevels(vessel, [54]);
  await runQueuedJobs();

  expect(pushSender.messages).toEqual([
    {
      token: getPushToken(vessel.owner),
      title: 'Low fuel: Sea Tern',
      body: '54 m³ on board (18%), below the 20% limit.',
    },
  ]);
});

it("pushes to a viewer and not to another company's user", async () => {
  const vessel = await createVessel();
  const viewer = await createColleague(vessel.owner, 'viewer');
  await registerPushToken(viewer);
  await registerPushToken(await createOwner());

  await postLevels(vessel, [55]);
  await runQueuedJobs();

  expect(listPushedTokens()).toEqual([getPushToken(viewer)]);
});

it('emails owners and operators by default', async () => {
  const vessel = await createVessel();
  const operator = await createColleague(vessel.owner, 'member');
  await createColleague(vessel.owner, 'viewer');

  await postLevels(vessel, [55]);
  await runQueuedJobs();

  expect(listEmailedAddresses()).toEqual([vessel.owner.email, operator.email].sort());
});

it("follows each member's own email setting", async () => {
  const vessel = await createVessel();
  const viewer = await createColleague(vessel.owner, 'viewer');
  const updateMember = (user, changes) =>
    db.updateTable('members').set(changes).where('user_id', '=', user.user_id).execute();
  await updateMember(vessel.owner, { alert_emails_enabled: false });
  await updateMember(viewer, { alert_emails_enabled: true });

  await postLevels(vessel, [55]);
  await runQueuedJobs();

  expect(listEmailedAddresses()).toEqual([viewer.email]);
});

it("states the time in the company's time zone", async () => {
  const vessel = await createVessel({ owner: await createOwner({ time_zone: 'Asia/Jakarta' }) });

  await postLevels(vessel, [55]);
  await runQueuedJobs();

  expect(smtpSink.emails[0].text).toContain('2 Mar 2025, 19:01 (Asia/Jakarta)');
});

it('keeps markup in a vessel name as text', async () => {
  const vessel = await createVessel({ name: '<b>Tern</b>' });

  await postLevels(vessel, [55]);
  await runQueuedJobs();

  expect(smtpSink.emails[0].html).toContain('Low fuel: &lt;b&gt;Tern&lt;/b&gt;');
});

it('notifies nobody of a merged episode', async () => {
  const vessel = await createVessel();

  await postFlows(vessel, [450, 450, 450, 100, 450, 450, 450]);
  await runQueuedJobs();

  expect(smtpSink.emails).toHaveLength(1);
});

it('sends once when the dispatch job runs twice', async () => {
  await dispatchAlert(await createVessel());

  await runQueuedJobs();

  expect(smtpSink.emails).toHaveLength(1);
});

it('pushes nothing to a session that ended after the dispatch', async () => {
  const vessel = await createVessel();
  await registerPushToken(vessel.owner);
  await dispatchAlert(vessel);

  await vessel.client.post('/auth/signout').expect(204);
  await runQueuedJobs();

  expect(listPushedTokens()).toEqual([]);
});

it('sends nothing to a member who was removed after the dispatch', async () => {
  const vessel = await createVessel();
  const operator = await createColleague(vessel.owner, 'member');
  await registerPushToken(operator);
  await dispatchAlert(vessel);

  await db.deleteFrom('members').where('user_id', '=', operator.user_id).execute();
  await runQueuedJobs();

  expect(listPushedTokens()).toEqual([]);
  expect(listEmailedAddresses()).toEqual([vessel.owner.email]);
});

it('sends nothing for a vessel that was deleted after the dispatch', async () => {
  const vessel = await createVessel();
  await dispatchAlert(vessel);

  await vessel.client.delete(vessel.path).expect(204);
  await runQueuedJobs();

  expect(smtpSink.emails).toEqual([]);
});

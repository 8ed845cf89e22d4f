import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { dispatchAlertJob, sendAlertPushJob } from '../../src/alerts/notifications.js';
import { createContext } from '../../src/dependencies.js';
import { createColleague, createOwner } from '../support/accounts.js';
import { listAlerts, postFlows, postLevels } from '../support/alerts.js';
import { buildLevel, postNextRecord } from '../support/gateway.js';
import { db, dependencies, pushSender, runQueuedJobs, smtpSink } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const getPushToken = (user) => `push-${user.user_id}`;
const listPushedTokens = () => pushSender.messages.map(({ token }) => token).sort();
const listEmailedAddresses = () => smtpSink.emails.map(({ to }) => to).sort();

function registerPushToken(user) {
  return db
    .updateTable('sessions')
    .set({ push_token: getPushToken(user) })
    .where('user_id', '=', user.user_id)
    .execute();
}

/** Raises `low_fuel` and queues the jobs of its recipients without running them. */
async function dispatchAlert(vessel) {
  await postLevels(vessel, [55]);
  const [{ id: alertId }] = await listAlerts(vessel);
  await dispatchAlertJob.run(createContext(dependencies), { alertId });
  return alertId;
}

async function retryFailedJobs() {
  await dependencies.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  await runQueuedJobs();
}

/** Makes the next push hang. Resolves when it has started, with a function that completes it. */
function blockNextPush() {
  return new Promise((onStart) => {
    vi.spyOn(pushSender, 'send').mockImplementationOnce(() => new Promise(onStart));
  });
}

beforeEach(() => {
  pushSender.messages.length = 0;
  smtpSink.emails.length = 0;
});

afterEach(async () => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  await retryFailedJobs();
});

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

it.each(['pushSender', 'emailSender'])(
  'retries only the message that %s failed',
  async (sender) => {
    const vessel = await createVessel();
    const users = [vessel.owner, await createColleague(vessel.owner, 'member')];
    await Promise.all(users.map(registerPushToken));
    vi.spyOn(dependencies[sender], 'send').mockRejectedValueOnce(new Error('Connection refused'));
    await postLevels(vessel, [55]);
    await runQueuedJobs();
    expect(pushSender.messages.length + smtpSink.emails.length).toBe(3);

    await retryFailedJobs();

    expect(listPushedTokens()).toEqual(users.map(getPushToken).sort());
    expect(listEmailedAddresses()).toEqual(users.map(({ email }) => email).sort());
  },
);

it('keeps the alert and accepts records while the sender hangs', async () => {
  const vessel = await createVessel();
  await registerPushToken(vessel.owner);
  const pushStarted = blockNextPush();
  await postLevels(vessel, [55]);
  const jobsFinished = runQueuedJobs();
  const completePush = await pushStarted;

  const response = await postNextRecord(vessel, [buildLevel(vessel.tank, 54)]);

  expect(response.body.stored_count).toBe(1);
  expect(await listAlerts(vessel)).toHaveLength(1);
  completePush();
  await jobsFinished;
});

it('fails a job whose sender hangs for 20 seconds', async () => {
  const vessel = await createVessel();
  await registerPushToken(vessel.owner);
  const payload = { alertId: await dispatchAlert(vessel), pushToken: getPushToken(vessel.owner) };
  const pushStarted = blockNextPush();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const jobResult = sendAlertPushJob.run(createContext(dependencies), payload);
  await pushStarted;

  vi.advanceTimersByTime(20_000);

  await expect(jobResult).rejects.toThrow('The sender did not respond within 20000 ms');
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

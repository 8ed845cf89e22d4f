import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { sendAlertPushJob } from '../../src/alerts/notifications.js';
import { createContext } from '../../src/dependencies.js';
import { createColleague } from '../support/accounts.js';
import { listAlerts, postLevels } from '../support/alerts.js';
import { buildLevel, postNextRecord } from '../support/gateway.js';
import {
  clearSentMessages,
  dispatchAlert,
  getPushToken,
  listEmailedAddresses,
  listPushedTokens,
  registerPushToken,
} from '../support/notifications.js';
import { dependencies, pushSender, runQueuedJobs, smtpSink } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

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

beforeEach(clearSentMessages);

afterEach(async () => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  await retryFailedJobs();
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

import { range } from 'd3-array';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { refreshRollupsJob } from '../../src/consumption/jobs.js';
import { enqueueJob } from '../../src/jobs/job.js';
import { maintainQueueJob, startWorker } from '../../src/jobs/worker.js';
import { listAlerts, postLevels } from '../support/alerts.js';
import { listStoredJobs, waitUntil } from '../support/faults.js';
import { clock, db, dependencies, runScheduledJob } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

/** Starts a worker. Calls of `mockFunction` stay pending until the test ends. */
async function startWorkerWithPendingCalls(mockFunction, overrides) {
  let resolveCalls;
  mockFunction.mockReturnValue(new Promise((resolve) => (resolveCalls = resolve)));
  const worker = await startWorker({ ...dependencies, ...overrides });
  // While the worker's listener exists, Vitest reports no unhandled rejection in later test files.
  const rejectionListener = process.listeners('unhandledRejection').at(-1);
  onTestFinished(async () => {
    resolveCalls();
    await worker.stop();
    process.off('unhandledRejection', rejectionListener);
    mockFunction.mockRestore();
  });
}

async function detectOutage(vessel) {
  clock.advanceMinutes(61);
  await enqueueJob(db, { name: 'raise_offline_alerts' }, {});
  await waitUntil(async () => !(await listStoredJobs()).includes('raise_offline_alerts'));
  return listAlerts(vessel, 'offline');
}

it.each(['emailSender', 'pushSender'])(
  'runs a scheduled job while %s hangs',
  async (senderName) => {
    const vessel = await createVessel();
    await vessel.client.put('/me/push-token').send({ push_token: senderName }).expect(204);
    const levelsWith20Alerts = range(20).flatMap(() => [55, 150]);
    await postLevels(vessel, levelsWith20Alerts);
    const send = vi.fn();
    const senders = { emailSender: null, pushSender: null, [senderName]: { send } };
    await startWorkerWithPendingCalls(send, senders);
    await waitUntil(() => send.mock.calls.length >= 6);

    expect(await detectOutage(vessel)).toHaveLength(1);
  },
);

it('runs a scheduled job while another has outlasted 20 of its intervals', async () => {
  const vessel = await createVessel();
  await postLevels(vessel, [150]);
  await Promise.all(range(20).map(() => enqueueJob(db, refreshRollupsJob, {})));

  await startWorkerWithPendingCalls(vi.spyOn(refreshRollupsJob, 'run'));

  expect(await detectOutage(vessel)).toHaveLength(1);
});

describe('a job that used its last attempt', () => {
  async function addFailedJob(name, age) {
    await dependencies.pool.query(
      `SELECT graphile_worker.permanently_fail_jobs(ARRAY[id])
      FROM graphile_worker.add_job($1, run_at => now() - $2::interval)`,
      [name, age],
    );
  }

  it('is kept after 6 days', async () => {
    await addFailedJob('recent_failure', '6 days');

    await runScheduledJob(maintainQueueJob);

    expect(await listStoredJobs()).toContain('recent_failure');
  });

  it('is deleted after 7 days', async () => {
    await addFailedJob('old_failure', '7 days');

    await runScheduledJob(maintainQueueJob);

    expect(await listStoredJobs()).not.toContain('old_failure');
  });
});

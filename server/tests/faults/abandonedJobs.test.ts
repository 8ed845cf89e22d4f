import { once } from 'node:events';
import { createServer } from 'node:net';
import { beforeAll, describe, expect, it } from 'vitest';
import { maintainQueueJob } from '../../src/jobs/worker.js';
import { listAlerts } from '../support/alerts.js';
import { listLockedJobs, runWithVesselLock, waitForLockedJob } from '../support/faults.js';
import { buildLevel, postRecord } from '../support/gateway.js';
import { clock, dependencies, runScheduledJob, smtpSink } from '../support/server.js';
import {
  advanceUntilJobCompletes,
  startServerProcess,
  waitForCompletedJob,
} from '../support/serverProcess.js';
import { createInvite } from '../support/team.js';
import { createVessel } from '../support/vessels.js';

function setLockAge(jobName, interval) {
  return dependencies.pool.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = now() - $2::interval
    WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1)`,
    [jobName, interval],
  );
}

describe('SIGKILL during a queued and a scheduled job', () => {
  let vessel;
  let restartedServer;

  beforeAll(async () => {
    vessel = await createVessel();
    await postRecord(vessel, [buildLevel(vessel.tank, 150)], clock.getMinutesAgo(90)).expect(202);
    const unresponsiveRelay = createServer().listen(0, '127.0.0.1');
    await once(unresponsiveRelay, 'listening');
    const server = await startServerProcess({
      SMTP_URL: `smtp://127.0.0.1:${unresponsiveRelay.address().port}`,
    });

    await runWithVesselLock(vessel, async () => {
      await Promise.all([
        once(unresponsiveRelay, 'connection'),
        createInvite(vessel.owner, { email: 'invited@company.example' }),
        server.advanceOneMinute(),
        waitForLockedJob('raise_offline_alerts'),
      ]);
      await server.sendSignal('SIGKILL');
    });
    unresponsiveRelay.close();

    restartedServer = await startServerProcess();
    // This only reaches the minute in which the first process was killed.
    await restartedServer.advanceOneMinute();
  });

  it('runs the scheduled job again in the next minute', async () => {
    await restartedServer.advanceOneMinute();
    await waitForCompletedJob(restartedServer, 'raise_offline_alerts');

    expect(await listAlerts(vessel, 'offline')).toHaveLength(1);
  });

  it('keeps the queued job locked after 4 minutes', async () => {
    await setLockAge('send_invite_email', '4 minutes');

    await runScheduledJob(maintainQueueJob);

    expect(await listLockedJobs()).toContain('send_invite_email');
  });

  it('runs the queued job again after 5 minutes', async () => {
    await setLockAge('send_invite_email', '5 minutes');

    await advanceUntilJobCompletes(restartedServer, 'send_invite_email');

    expect(smtpSink.emails.map(({ to }) => to)).toContain('invited@company.example');
  });
});

import { beforeAll, describe, expect, it } from 'vitest';
import { listAlerts } from '../support/alerts.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  runWithVesselLock,
  startRequest,
  waitForBlockedQueries,
  waitForLockedJob,
} from '../support/faults.js';
import { buildLevel, buildRecord, postRecord } from '../support/gateway.js';
import { clock, databaseUrl, runWithDatabaseDown, smtpSink } from '../support/server.js';
import {
  advanceUntilJobCompletes,
  startServerProcess,
  waitForCompletedJob,
} from '../support/serverProcess.js';
import { createInvite } from '../support/team.js';
import { createVessel } from '../support/vessels.js';

describe('database connections closed during a request and a job, then restored', () => {
  let server;
  let vessel;
  let record;
  let interruptedResponse;
  let outageResponse;

  beforeAll(async () => {
    vessel = await createVessel();
    const readings = [buildLevel(vessel.tank, 150)];
    await postRecord(vessel, readings, clock.getMinutesAgo(90)).expect(202);
    record = buildRecord(vessel, readings, clock.getMinutesAgo(89));
    const proxy = await startDatabaseProxy(databaseUrl);
    server = await startServerProcess({ DATABASE_URL: proxy.url });

    await runWithVesselLock(vessel, async () => {
      const responsePromise = startRequest(server.postRecord(vessel, record));
      await waitForBlockedQueries(1);
      await server.advanceOneMinute();
      await waitForLockedJob('raise_offline_alerts');
      proxy.closeConnections();
      interruptedResponse = await responsePromise;
    });
    await server.advanceOneMinute();
    outageResponse = await server.postRecord(vessel, record);
    proxy.forwardNewConnections();
    return proxy.close;
  });

  it('answers the interrupted request with 503', () => {
    expect(interruptedResponse.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  it('answers a request during the outage with 503 and Retry-After', () => {
    expect(outageResponse).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
  });

  it('stores the retried record once, without a restart', async () => {
    const response = await server.postRecord(vessel, record).expect(202);

    expect(response.body).toMatchObject({ stored_count: 1, duplicate_count: 0 });
  });

  it('resumes queued jobs', async () => {
    await createInvite(vessel.owner, { email: 'invited@company.example' });
    await waitForCompletedJob(server, 'send_invite_email');

    expect(smtpSink.emails.map(({ to }) => to)).toContain('invited@company.example');
  });

  it('resumes scheduled jobs', async () => {
    await advanceUntilJobCompletes(server, 'raise_offline_alerts');

    expect(await listAlerts(vessel, 'offline')).toHaveLength(1);
  });

  it('exits with code 0 on SIGTERM during a further outage', async () => {
    expect(await runWithDatabaseDown(() => server.sendSignal('SIGTERM'))).toBe(0);
  });
});

import { beforeAll, describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { runWithVesselLock, startRequest, waitForBlockedQueries } from '../support/faults.js';
import { buildLevel, buildRecord } from '../support/gateway.js';
import { databaseUrl, smtpSink } from '../support/server.js';
import { startServerProcess, waitForCompletedJob } from '../support/serverProcess.js';
import { createInvite, repeatRequest } from '../support/team.js';
import { createVessel } from '../support/vessels.js';

describe('a database that stops responding without closing its connections', () => {
  let server;
  let vessel;
  let record;
  let interruptedResponse;
  let healthStatuses;

  beforeAll(async () => {
    vessel = await createVessel();
    record = buildRecord(vessel, [buildLevel(vessel.tank, 150)]);
    const proxy = await startDatabaseProxy(databaseUrl);
    server = await startServerProcess({ DATABASE_URL: proxy.url });

    // The interrupted transaction acquires the vessel's lock after the partition has begun.
    let responsePromise;
    await runWithVesselLock(vessel, async () => {
      responsePromise = startRequest(server.postRecord(vessel, record));
      await waitForBlockedQueries(1);
      proxy.stopForwarding();
    });
    healthStatuses = await repeatRequest(20, () => server.client.get('/health'));
    proxy.forwardNewConnections();
    interruptedResponse = await responsePromise;
    return proxy.close;
  });

  it('answers the interrupted request with 503', () => {
    expect(interruptedResponse.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  it('answers more requests than the pool has connections with 503', () => {
    expect(healthStatuses).toEqual(Array(20).fill(503));
  });

  it('stores the retried record although the interrupted transaction locked its vessel', async () => {
    const response = await server.postRecord(vessel, record).expect(202);

    expect(response.body).toMatchObject({ stored_count: 1, duplicate_count: 0 });
  });

  it('resumes jobs on new connections', async () => {
    await createInvite(vessel.owner, { email: 'invited@company.example' });
    await waitForCompletedJob(server, 'send_invite_email');

    expect(smtpSink.emails.map(({ to }) => to)).toEqual(['invited@company.example']);
  });
});

import { once } from 'node:events';
import { connect } from 'node:net';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  listLockedJobs,
  runWithVesselLock,
  startRequest,
  waitForBlockedQueries,
  waitForLockedJob,
  waitUntil,
} from '../support/faults.js';
import { buildLevel, buildRecord, postRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { listCompletedJobs, startServerProcess } from '../support/serverProcess.js';
import { createVessel } from '../support/vessels.js';

describe('SIGTERM with a request in flight, a running job and an unused connection', () => {
  let server;
  let responsePromise;
  let exitCodePromise;
  let newRequestError;

  beforeAll(async () => {
    const vessel = await createVessel();
    const readings = [buildLevel(vessel.tank, 150)];
    await postRecord(vessel, readings, clock.getMinutesAgo(90)).expect(202);
    server = await startServerProcess();
    await once(connect(server.port, '127.0.0.1').resume(), 'connect');

    await runWithVesselLock(vessel, async () => {
      responsePromise = startRequest(server.postRecord(vessel, buildRecord(vessel, readings)));
      await waitForBlockedQueries(1);
      await server.advanceOneMinute();
      await waitForLockedJob('raise_offline_alerts');

      exitCodePromise = server.sendSignal('SIGTERM');
      await waitUntil(() => server.outputLines.some((line) => line.includes('Server stopping')));
      newRequestError = await server.client.get('/health').catch((error) => error);
    });
  });

  it('refuses a new connection', () => {
    expect(newRequestError.message).toContain('ECONNREFUSED');
  });

  it('finishes the request', async () => {
    expect((await responsePromise).status).toBe(202);
  });

  it('finishes the job', async () => {
    await exitCodePromise;

    expect(listCompletedJobs(server)).toContain('raise_offline_alerts');
  });

  it('leaves no job locked', async () => {
    await exitCodePromise;

    expect(await listLockedJobs()).toEqual([]);
  });

  it('exits with code 0', async () => {
    expect(await exitCodePromise).toBe(0);
  });
});

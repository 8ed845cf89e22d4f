import { range } from 'd3-array';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { listAlerts } from '../support/alerts.js';
import {
  runWithVesselLock,
  waitForBlockedQueries,
  waitForEmptyQueue,
  waitUntil,
} from '../support/faults.js';
import { buildLevel, buildRecord } from '../support/gateway.js';
import { clock, smtpSink } from '../support/server.js';
import { listCompletedJobs, startServerProcess } from '../support/serverProcess.js';
import { collectStatuses } from '../support/team.js';
import { createVessel } from '../support/vessels.js';

let servers;

beforeAll(async () => {
  servers = await Promise.all([startServerProcess(), startServerProcess()]);
});

describe('low levels posted to both processes at once', () => {
  let vessel;

  beforeAll(async () => {
    vessel = await createVessel();
    const readings = [buildLevel(vessel.tank, 55)];
    const requests = servers.map((server, index) =>
      server.postRecord(vessel, buildRecord(vessel, readings, clock.getMinutesAgo(index))),
    );

    let statusesPromise;
    await runWithVesselLock(vessel, async () => {
      statusesPromise = collectStatuses(requests);
      await waitForBlockedQueries(2);
    });
    expect(await statusesPromise).toEqual([202, 202]);
  });

  it('raise one alert', async () => {
    expect(await listAlerts(vessel)).toHaveLength(1);
  });

  it('send one notification', async () => {
    await waitForEmptyQueue();

    expect(smtpSink.emails.map(({ to }) => to)).toEqual([vessel.owner.email]);
  });
});

it('allows 10 failed sign-ins across both processes', async () => {
  const credentials = { email: (await createOwner()).email, password: 'wrong password' };

  const statuses = await collectStatuses(
    range(14).map((index) => servers[index % 2].client.post('/auth/signin').send(credentials)),
  );

  expect(statuses).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

it('runs each scheduled job once when the processes reach its minute in turn', async () => {
  const [firstServer, secondServer] = servers;
  await waitForEmptyQueue();
  await firstServer.advanceOneMinute();
  await waitUntil(() => servers.flatMap(listCompletedJobs).includes('raise_offline_alerts'));
  await waitForEmptyQueue();

  await secondServer.advanceOneMinute();
  await waitForEmptyQueue();
  await Promise.all(servers.map((server) => server.sendSignal('SIGTERM')));

  const jobNames = servers.flatMap(listCompletedJobs);
  expect(jobNames).toEqual([...new Set(jobNames)]);
  expect(jobNames).toEqual(
    expect.arrayContaining([
      'cancel_idle_bunker_sessions',
      'delete_expired_credentials',
      'detect_fuel_losses',
      'raise_offline_alerts',
      'refresh_flow_medians',
      'refresh_rollups',
    ]),
  );
});

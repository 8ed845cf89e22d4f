import { expect, it } from 'vitest';
import { raiseOfflineAlerts } from '../../src/alerts/offlineDetection.js';
import { acknowledgeNewestAlert, listAlerts } from '../support/alerts.js';
import { buildLevel, postRecord } from '../support/gateway.js';
import { clock, db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const postReading = (vessel, { minutesAgo }) =>
  postRecord(vessel, [buildLevel(vessel.tank, 150)], clock.getMinutesAgo(minutesAgo)).expect(202);

function runDetectionAfter(minutes) {
  clock.advanceMinutes(minutes);
  return raiseOfflineAlerts(db, clock.getTime());
}

async function createOnlineVessel() {
  const vessel = await createVessel();
  await postReading(vessel, { minutesAgo: 0 });
  return vessel;
}

it.each([
  { minutes: 60, expectedCount: 0 },
  { minutes: 61, expectedCount: 1 },
])('raises $expectedCount after $minutes minutes', async ({ minutes, expectedCount }) => {
  const vessel = await createOnlineVessel();

  await runDetectionAfter(minutes);

  expect(await listAlerts(vessel, 'offline')).toHaveLength(expectedCount);
});

it('raises nothing for a vessel that never reported', async () => {
  const vessel = await createVessel();

  await runDetectionAfter(120);

  expect(await listAlerts(vessel)).toEqual([]);
});

it('dates the alert at a threshold that passed while the server was down', async () => {
  const vessel = await createOnlineVessel();

  await runDetectionAfter(10 * 60);

  expect(await listAlerts(vessel)).toMatchObject([
    { occurred_at: '2025-03-02T13:00:00.000Z', details: { last_seen: '2025-03-02T12:00:00.000Z' } },
  ]);
});

it('raises one alert per outage, also after an acknowledgement', async () => {
  const vessel = await createOnlineVessel();
  await runDetectionAfter(61);

  await acknowledgeNewestAlert(vessel);
  await runDetectionAfter(61);

  expect(await listAlerts(vessel)).toHaveLength(1);
});

it('raises one alert when two detections run concurrently', async () => {
  const vessel = await createOnlineVessel();

  await Promise.all([runDetectionAfter(61), runDetectionAfter(0)]);

  expect(await listAlerts(vessel)).toHaveLength(1);
});

it('raises another alert after the vessel was online again', async () => {
  const vessel = await createOnlineVessel();
  await runDetectionAfter(61);

  await postReading(vessel, { minutesAgo: 0 });
  await runDetectionAfter(61);

  expect(await listAlerts(vessel)).toHaveLength(2);
});

it('raises no second alert for late records from within the outage', async () => {
  const vessel = await createOnlineVessel();
  await runDetectionAfter(61);
  clock.advanceMinutes(240);

  for (const minutesAgo of [400, 120, 40, 20]) await postReading(vessel, { minutesAgo });
  await runDetectionAfter(61);

  expect(await listAlerts(vessel)).toHaveLength(1);
});

it('re-arms for a gateway whose records always arrive 15 minutes late', async () => {
  const vessel = await createOnlineVessel();
  await runDetectionAfter(61);

  await postReading(vessel, { minutesAgo: 15 });
  clock.advanceMinutes(20);
  await postReading(vessel, { minutesAgo: 15 });
  await runDetectionAfter(61);

  expect(await listAlerts(vessel)).toHaveLength(2);
});

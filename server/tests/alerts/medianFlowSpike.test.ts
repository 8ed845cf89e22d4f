import { expect, it } from 'vitest';
import { refreshFlowMedians } from '../../src/alerts/flowMedians.js';
import {
  acknowledgeNewestAlert,
  listAlerts,
  postFlows,
  postFlowsAtSpeed,
} from '../support/alerts.js';
import { buildFlow, buildPosition, postNextRecord, postRecord } from '../support/gateway.js';
import { clock, db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const EPISODE = [150, 150, 150, 100];

/** The engine's median is 100 L/h from 8 to 10 kn. */
async function createVesselWithMedian() {
  const vessel = await createVessel();
  await postFlowsAtSpeed(vessel, 9, Array(30).fill(100));
  await refreshFlowMedians(db, clock.getTime());
  return vessel;
}

const listConditions = async (vessel) =>
  (await listAlerts(vessel, 'flow_spike')).map(({ details }) => details.condition);

it('reports three readings at 1.5 times the median', async () => {
  const vessel = await createVesselWithMedian();

  await postFlowsAtSpeed(vessel, 8.4, [150, 150, 150]);

  expect(await listAlerts(vessel)).toMatchObject([
    { details: { condition: 'median', flow_lph: 150, median_flow_lph: 100, sog_kn: 8.4 } },
  ]);
});

it.each([
  { speedKn: 9, flows: [149, 149, 149], expected: [] },
  { speedKn: 10, flows: [300, 300, 300], expected: [] },
  { speedKn: 9, flows: [450, 450, 450, 450], expected: ['maximum'] },
  { speedKn: 9, flows: [450, 200, 450], expected: ['median'] },
  { speedKn: 9, flows: [200, 200, 200, 450, 450, 450], expected: ['maximum', 'median'] },
])('raises $expected for flows $flows at $speedKn kn', async ({ speedKn, flows, expected }) => {
  const vessel = await createVesselWithMedian();

  await postFlowsAtSpeed(vessel, speedKn, flows);

  expect(await listConditions(vessel)).toEqual(expected);
});

it.each([
  { speedAgeMinutes: 15, expected: ['median'] },
  { speedAgeMinutes: 16, expected: [] },
])(
  'raises $expected with a speed $speedAgeMinutes minutes old',
  async ({ speedAgeMinutes, expected }) => {
    const vessel = await createVesselWithMedian();
    clock.advanceMinutes(speedAgeMinutes - 3);

    await postFlows(vessel, [150, 150, 150]);

    expect(await listConditions(vessel)).toEqual(expected);
  },
);

it('uses an earlier speed when the newest fix has none', async () => {
  const vessel = await createVesselWithMedian();
  await postNextRecord(vessel, [buildPosition()]);

  await postFlows(vessel, [150, 150, 150]);

  expect(await listConditions(vessel)).toEqual(['median']);
});

it('does not apply the current speed to a backlog of flow readings', async () => {
  const vessel = await createVesselWithMedian();
  clock.advanceMinutes(60);
  await postNextRecord(vessel, [buildPosition({ sog_kn: 9 })]);

  for (const minutesAgo of [12, 11, 10]) {
    await postRecord(vessel, [buildFlow(vessel.engine, 300)], clock.getMinutesAgo(minutesAgo));
  }

  expect(await listConditions(vessel)).toEqual([]);
});

it('merges an episode into an acknowledged alert under 24 hours old', async () => {
  const vessel = await createVesselWithMedian();
  await postFlowsAtSpeed(vessel, 9, EPISODE);
  await acknowledgeNewestAlert(vessel);

  clock.advanceMinutes(23 * 60);
  await postFlowsAtSpeed(vessel, 9, EPISODE);

  expect(await listAlerts(vessel)).toMatchObject([{ status: 'acknowledged', occurrence_count: 2 }]);
});

it('splits the episodes of a batch where the acknowledged alert turns 24 hours old', async () => {
  const vessel = await createVesselWithMedian();
  await postFlowsAtSpeed(vessel, 9, EPISODE);
  await acknowledgeNewestAlert(vessel);

  clock.advanceMinutes(24 * 60 - 8);
  await postFlowsAtSpeed(vessel, 9, [...EPISODE, ...EPISODE, ...EPISODE, ...EPISODE]);

  expect(await listAlerts(vessel)).toMatchObject([
    { status: 'open', occurred_at: '2025-03-03T12:33:00.000Z', occurrence_count: 3 },
    { status: 'acknowledged', occurred_at: '2025-03-02T12:33:00.000Z', occurrence_count: 2 },
  ]);
});

import { expect, it } from 'vitest';
import { acknowledgeNewestAlert, listAlerts, postFlows, postNextBatch } from '../support/alerts.js';
import { buildFlow, postRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const EPISODE = [450, 450, 450, 100];

const postFlowAt = (vessel, flow, ts) =>
  postRecord(vessel, [buildFlow(vessel.engine, flow)], ts).expect(202);
const replaceNewestFlow = (vessel, flow) => postFlowAt(vessel, flow, clock.getMinutesAgo(0));
const listOccurrenceCounts = async (vessel) =>
  (await listAlerts(vessel, 'flow_spike')).map((alert) => alert.occurrence_count);

it('reports the third reading in a row above max_flow_lph', async () => {
  const vessel = await createVessel();

  await postFlows(vessel, [410, 420, 430, 440]);

  expect(await listAlerts(vessel)).toMatchObject([
    {
      kind: 'flow_spike',
      ref_id: vessel.engine.id,
      occurred_at: '2025-03-02T12:03:00.000Z',
      details: { condition: 'maximum', engine_name: 'Engine 1', flow_lph: 430, max_flow_lph: 400 },
    },
  ]);
});

it.each([
  { flows: [400, 400, 400], expected: [] },
  { flows: [450, 450, 100, 450, 450], expected: [] },
  { flows: [450, 450, 450, 450, 450, 450], expected: [1] },
  { flows: [...EPISODE, ...EPISODE], expected: [2] },
])('gives occurrence counts $expected for flows $flows', async ({ flows, expected }) => {
  const vessel = await createVessel();

  await postFlows(vessel, flows);

  expect(await listOccurrenceCounts(vessel)).toEqual(expected);
});

it.each([
  { gapMinutes: 15, expectedCount: 1 },
  { gapMinutes: 16, expectedCount: 0 },
])(
  'raises $expectedCount across a gap of $gapMinutes minutes',
  async ({ gapMinutes, expectedCount }) => {
    const vessel = await createVessel();

    for (const minutesAgo of [gapMinutes + 1, gapMinutes, 0]) {
      await postFlowAt(vessel, 450, clock.getMinutesAgo(minutesAgo));
    }

    expect(await listAlerts(vessel)).toHaveLength(expectedCount);
  },
);

it('raises nothing for one record posted three times', async () => {
  const vessel = await createVessel();

  for (const flow of [450, 450, 450]) await postFlowAt(vessel, flow, '2025-03-02T08:00:00Z');

  expect(await listAlerts(vessel)).toEqual([]);
});

it('raises nothing for one record posted three times concurrently', async () => {
  const vessel = await createVessel();

  await Promise.all(
    [450, 450, 450].map((flow) => postFlowAt(vessel, flow, '2025-03-02T08:00:00Z')),
  );

  expect(await listAlerts(vessel)).toEqual([]);
});

it('raises nothing for late readings', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [100]);

  for (const minutesAgo of [3, 2, 1])
    await postFlowAt(vessel, 450, clock.getMinutesAgo(minutesAgo));

  expect(await listAlerts(vessel)).toEqual([]);
});

it('counts a replaced reading once', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [450, 450]);

  await replaceNewestFlow(vessel, 460);

  expect(await listAlerts(vessel)).toEqual([]);
});

it('completes a streak with a replacement', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [450, 450, 100]);

  await replaceNewestFlow(vessel, 450);

  expect(await listOccurrenceCounts(vessel)).toEqual([1]);
});

it('breaks a streak with a replacement', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [450, 450]);

  await replaceNewestFlow(vessel, 100);
  await postFlows(vessel, [450]);

  expect(await listAlerts(vessel)).toEqual([]);
});

it('counts no second episode when the third reading is replaced', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [450, 450, 450]);

  await replaceNewestFlow(vessel, 100);
  await replaceNewestFlow(vessel, 460);

  expect(await listOccurrenceCounts(vessel)).toEqual([1]);
});

it('restarts the count when max_flow_lph is edited', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [450, 450]);

  await vessel.client.patch(`/engines/${vessel.engine.id}`).send({ max_flow_lph: 500 }).expect(200);
  await postFlows(vessel, [550, 550]);

  expect(await listAlerts(vessel)).toEqual([]);
});

it('keeps the time of the first and the latest merged episode', async () => {
  const vessel = await createVessel();

  await postFlows(vessel, [...EPISODE, ...EPISODE]);

  expect(await listAlerts(vessel)).toMatchObject([
    { occurred_at: '2025-03-02T12:03:00.000Z', last_occurred_at: '2025-03-02T12:07:00.000Z' },
  ]);
});

it('raises a new alert for an episode after the acknowledgement', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, EPISODE);

  await acknowledgeNewestAlert(vessel);
  await postFlows(vessel, EPISODE);

  expect((await listAlerts(vessel)).map(({ status }) => status)).toEqual(['open', 'acknowledged']);
});

it('raises nothing more for an acknowledged episode that continues', async () => {
  const vessel = await createVessel();
  await postFlows(vessel, [450, 450, 450]);

  await acknowledgeNewestAlert(vessel);
  await postFlows(vessel, [450, 450, 450]);

  expect(await listOccurrenceCounts(vessel)).toEqual([1]);
});

it('raises a separate alert for each engine', async () => {
  const vessel = await createVessel({ engines: [{}, {}] });
  const readings = vessel.engines.map((engine) => buildFlow(engine, 450));

  await postNextBatch(vessel, [readings, readings, readings]);

  expect(await listOccurrenceCounts(vessel)).toEqual([1, 1]);
});

import { expect, it } from 'vitest';
import { listAlerts, postTemperatures } from '../support/alerts.js';
import { buildTemperature, postRecord } from '../support/gateway.js';
import { createVessel } from '../support/vessels.js';

it('reports the third reading in a row above max_temp_c', async () => {
  const vessel = await createVessel();

  await postTemperatures(vessel, [96, 97, 98, 99]);

  expect(await listAlerts(vessel)).toMatchObject([
    {
      kind: 'engine_temp',
      ref_id: vessel.engine.id,
      details: { engine_name: 'Engine 1', temp_c: 98, max_temp_c: 95 },
    },
  ]);
});

it.each([
  { temperatures: [95, 95, 95], expectedCount: 0 },
  { temperatures: [96, 96, 95, 96, 96], expectedCount: 0 },
  { temperatures: [96, 96, 96, 90.1, 96, 96, 96], expectedCount: 1 },
  { temperatures: [96, 96, 96, 90, 96, 96], expectedCount: 1 },
  { temperatures: [96, 96, 96, 90, 96, 96, 96], expectedCount: 2 },
])('raises $expectedCount for $temperatures °C', async ({ temperatures, expectedCount }) => {
  const vessel = await createVessel();

  await postTemperatures(vessel, temperatures);

  expect(await listAlerts(vessel, 'engine_temp')).toHaveLength(expectedCount);
});

it('counts a replaced reading once', async () => {
  const vessel = await createVessel();
  await postTemperatures(vessel, [96, 96]);

  await postRecord(vessel, [buildTemperature(vessel.engine, 97)]).expect(202);

  expect(await listAlerts(vessel)).toEqual([]);
});

it.each([
  { maxTempC: 97, expectedCount: 1 },
  { maxTempC: 100, expectedCount: 2 },
])(
  're-arms only for a limit above the temperature: $maxTempC °C',
  async ({ maxTempC, expectedCount }) => {
    const vessel = await createVessel();
    await postTemperatures(vessel, [98, 98, 98]);

    await vessel.client
      .patch(`/engines/${vessel.engine.id}`)
      .send({ max_temp_c: maxTempC })
      .expect(200);
    await postTemperatures(vessel, [101, 101, 101]);

    expect(await listAlerts(vessel)).toHaveLength(expectedCount);
  },
);

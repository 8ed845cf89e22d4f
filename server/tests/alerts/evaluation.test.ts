import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listAlerts, postFlowsAtSpeed, postNextBatch } from '../support/alerts.js';
import { countQueries } from '../support/consumption.js';
import { buildFlow, buildHours, buildLevel, buildTemperature } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

async function countBatchQueries(flows) {
  const vessel = await createVessel();
  return countQueries(() => postFlowsAtSpeed(vessel, 9, flows));
}

async function listAlertsAfterReplay(samples, batchSize) {
  clock.setTime('2025-03-02T12:00:00Z');
  const vessel = await createVessel();
  const readingsPerRecord = samples.map(({ level, flow, temperature }, index) => [
    buildLevel(vessel.tank, level),
    buildFlow(vessel.engine, flow),
    buildTemperature(vessel.engine, temperature),
    buildHours(vessel.engine, index * 40),
  ]);
  while (readingsPerRecord.length > 0) {
    await postNextBatch(vessel, readingsPerRecord.splice(0, batchSize));
  }
  return (await listAlerts(vessel))
    .map((alert) => `${alert.occurred_at} ${alert.occurrence_count} ${alert.message}`)
    .sort();
}

it('merges the 250 episodes of a 1,000-record batch into one alert', async () => {
  const vessel = await createVessel();

  await postFlowsAtSpeed(vessel, 9, Array(250).fill([450, 450, 450, 100]).flat());

  expect(await listAlerts(vessel)).toMatchObject([{ occurrence_count: 250 }]);
});

it('uses as many queries for 250 episodes as for one', async () => {
  const episode = [450, 450, 450, 100];
  // Both batches have 1,000 records, because a large body takes one more query to check its key.
  const flowsWithOneEpisode = [...episode, ...Array(996).fill(100)];

  const queryCount = await countBatchQueries(Array(250).fill(episode).flat());

  expect(queryCount).toBe(await countBatchQueries(flowsWithOneEpisode));
});

it('raises the same alerts whatever the batch size', async () => {
  const sample = fc.record({
    level: fc.constantFrom(55, 70, 80),
    flow: fc.constantFrom(450, 460, 470, 100),
    temperature: fc.constantFrom(96, 97, 98, 99, 93, 85),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(sample, { minLength: 20, maxLength: 20 }),
      fc.integer({ min: 1, max: 4 }),
      async (samples, batchSize) => {
        const expected = await listAlertsAfterReplay(samples, samples.length);

        expect(await listAlertsAfterReplay(samples, batchSize)).toEqual(expected);
      },
    ),
    { numRuns: 6 },
  );
});

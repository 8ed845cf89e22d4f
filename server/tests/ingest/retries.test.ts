import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildFlow, buildLevel, listStoredReadings, postRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel, getDashboard } from '../support/vessels.js';

const postLevel = (vessel, level, time) =>
  postRecord(vessel, [buildLevel(vessel.tank, level)], `2025-03-02T${time}Z`);
const listValues = async (vessel) => (await listStoredReadings(vessel)).map(({ value }) => value);

it('counts a repeated reading as a duplicate', async () => {
  const vessel = await createVessel();
  await postLevel(vessel, 150, '08:00:00');

  const response = await postLevel(vessel, 150, '08:00:00');

  expect(response.body).toEqual({ stored_count: 0, duplicate_count: 1, skipped_readings: [] });
});

it('recognises the duplicate of an older reading with fractional seconds', async () => {
  const vessel = await createVessel();
  await postLevel(vessel, 150, '08:00:00.007');
  await postLevel(vessel, 149, '08:10:00');

  const response = await postLevel(vessel, 150, '08:00:00.007');

  expect(response.body.duplicate_count).toBe(1);
});

it('stores one of three concurrent identical posts', async () => {
  const vessel = await createVessel();

  const responses = await Promise.all(
    [1, 2, 3].map(() => postRecord(vessel, [buildFlow(vessel.engine, 450)])),
  );

  expect(responses.map(({ body }) => body.stored_count).sort()).toEqual([0, 0, 1]);
});

it("replaces a sensor's newest reading with a different value", async () => {
  const vessel = await createVessel();
  await postLevel(vessel, 150, '08:00:00');

  await postLevel(vessel, 140, '08:00:00');

  expect(await listValues(vessel)).toEqual([140]);
});

it('skips a different value for an older reading', async () => {
  const vessel = await createVessel();
  await postLevel(vessel, 150, '08:00:00');
  await postLevel(vessel, 149, '08:10:00');

  const response = await postLevel(vessel, 140, '08:00:00');

  expect(response.body.skipped_readings).toEqual([{ reading_index: 0, code: 'value_conflict' }]);
  expect(await listValues(vessel)).toEqual([150, 149]);
});

it('keeps the newest level on the dashboard when late records arrive', async () => {
  const vessel = await createVessel();
  await postLevel(vessel, 149.8, '08:20:00');

  await postLevel(vessel, 150, '08:00:00');
  await postLevel(vessel, 40, '08:10:00');

  expect((await getDashboard(vessel)).fuel_m3).toBe(149.8);
});

it('stores the same history in any arrival order and with any duplicates', async () => {
  const arrivalOrders = fc.shuffledSubarray([1, 1, 2, 3, 3, 4], { minLength: 6 });

  await fc.assert(
    fc.asyncProperty(arrivalOrders, async (agesInMinutes) => {
      const vessel = await createVessel();
      for (const age of agesInMinutes) {
        await postRecord(vessel, [buildLevel(vessel.tank, 100 + age)], clock.getMinutesAgo(age));
      }

      expect(await listValues(vessel)).toEqual([104, 103, 102, 101]);
    }),
    { numRuns: 8 },
  );
});

import { expect, it } from 'vitest';
import {
  buildFlow,
  buildLevel,
  buildPosition,
  listStoredReadings,
  postRecord,
} from '../support/gateway.js';
import { createVessel, getDashboard } from '../support/vessels.js';

it.each([
  ['a null value', ({ engine }) => buildFlow(engine, null), 'null_value'],
  ['a value in quotes', ({ engine }) => buildFlow(engine, '100'), 'invalid_reading'],
  ['an error marker', ({ engine }) => buildFlow(engine, 3.4e38), 'value_out_of_range'],
  ['a null reading', () => null, 'invalid_reading'],
  ['an unknown kind', () => ({ kind: 'shaft_rpm', value: 90 }), 'unknown_kind'],
  ["an engine's id as a tank", ({ engine }) => buildLevel(engine, 100), 'unknown_ref'],
  ['a null position', () => buildPosition({ lat: null, lon: null }), 'no_fix'],
  ['position 0/0', () => buildPosition({ lat: 0, lon: 0 }), 'no_fix'],
  ['latitude 91', () => buildPosition({ lat: 91 }), 'no_fix'],
  ['longitude 181', () => buildPosition({ lon: 181 }), 'no_fix'],
])('skips %s and stores the rest', async (_description, buildReading, code) => {
  const vessel = await createVessel();

  const response = await postRecord(vessel, [buildLevel(vessel.tank, 150), buildReading(vessel)]);

  expect(response.body).toEqual({
    stored_count: 1,
    duplicate_count: 0,
    skipped_readings: [{ reading_index: 1, code }],
  });
});

it("cannot write to another vessel's tank", async () => {
  const vessel = await createVessel();
  const otherVessel = await createVessel({ owner: vessel.owner });

  await postRecord(vessel, [buildPosition(), buildLevel(otherVessel.tank, 150)]).expect(202);

  expect(await listStoredReadings(otherVessel)).toEqual([]);
});

it('skips the level of a removed tank', async () => {
  const vessel = await createVessel();
  await vessel.client.delete(`/tanks/${vessel.tank.id}`).expect(204);

  const response = await postRecord(vessel, [buildLevel(vessel.tank, 150), buildPosition()]);

  expect(response.body.skipped_readings).toEqual([{ reading_index: 0, code: 'unknown_ref' }]);
});

it('rejects a record without a usable reading', async () => {
  const vessel = await createVessel();

  const response = await postRecord(vessel, [buildLevel(vessel.tank, null)]);

  expect(response.body).toMatchObject({ status: 422, code: 'no_usable_readings' });
});

it('stores null for speed 102.3 and course 360', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [buildPosition({ sog_kn: 102.3, cog_deg: 360 })]);

  expect(await listStoredReadings(vessel)).toMatchObject([
    { lat: -6.104, sog_kn: null, cog_deg: null },
  ]);
});

it('ignores unknown fields', async () => {
  const vessel = await createVessel();

  const response = await postRecord(vessel, [buildPosition({ satellites: 9 })]);

  expect(response.body.stored_count).toBe(1);
});

it('stores a negative flow and shows it as 0', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [buildFlow(vessel.engine, -0.1)]);

  expect(await listStoredReadings(vessel)).toMatchObject([{ value: -0.1 }]);
  expect((await getDashboard(vessel)).engines[0].flow_lph).toBe(0);
});

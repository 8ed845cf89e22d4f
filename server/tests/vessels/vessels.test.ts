import { expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { buildLevel, listStoredReadings, postRecord } from '../support/gateway.js';
import { db, runQueuedJobs } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

it.each([
  ['MGO', 860],
  ['VLSFO', 944],
  ['HFO', 983],
  ['LNG', 450],
])('gives %s the default density %i', async (fuelType, expected) => {
  expect((await createVessel({ fuel_type: fuelType })).density_kg_m3).toBe(expected);
});

it.each([
  ['IMO 9074729', '9074729'],
  [' 907 4729 ', '9074729'],
  ['9074720', '9074720'],
  ['', null],
])('stores IMO number "%s" as %s', async (imo, expected) => {
  expect((await createVessel({ imo })).imo).toBe(expected);
});

it.each([
  ['imo', '123'],
  ['name', '  '],
  ['name', 'Sea\u0000Tern'],
  ['fuel_type', 'coal'],
  ['density_kg_m3', 0.86],
])('rejects %s %j', async (field, value) => {
  const { client } = await createOwner();

  const response = await client
    .post('/vessels')
    .send({ name: 'Sea Tern', type: 'Tug', fuel_type: 'MGO', [field]: value });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: field }] });
});

it('keeps the other fields when one changes', async () => {
  const vessel = await createVessel({ imo: '9074729', density_kg_m3: 845 });

  const response = await vessel.client.patch(vessel.path).send({ name: 'Sea Tern II' });

  expect(response.body).toMatchObject({ name: 'Sea Tern II', imo: '9074729', density_kg_m3: 845 });
});

it('takes the default density of a new fuel type', async () => {
  const vessel = await createVessel({ fuel_type: 'MGO' });

  const response = await vessel.client.patch(vessel.path).send({ fuel_type: 'LNG' });

  expect(response.body.density_kg_m3).toBe(450);
});

it("purges only the deleted vessel's readings", async () => {
  const [deletedVessel, keptVessel] = [await createVessel(), await createVessel()];
  await postRecord(deletedVessel, [buildLevel(deletedVessel.tank, 111)]);
  await postRecord(keptVessel, [buildLevel(keptVessel.tank, 222)]);

  await deletedVessel.client.delete(deletedVessel.path).expect(204);
  await runQueuedJobs();

  expect(
    await db.selectFrom('readings').select('value').where('value', 'in', [111, 222]).execute(),
  ).toEqual([{ value: 222 }]);
});

it('keeps the readings of a removed tank', async () => {
  const vessel = await createVessel();
  await postRecord(vessel, [buildLevel(vessel.tank, 150)]);

  await vessel.client.delete(`/tanks/${vessel.tank.id}`).expect(204);

  expect(await listStoredReadings(vessel)).toHaveLength(1);
});

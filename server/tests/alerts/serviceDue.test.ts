import { expect, it } from 'vitest';
import { listAlerts, postHours, postNextBatch } from '../support/alerts.js';
import { buildHours } from '../support/gateway.js';
import { createVessel, getEquipment } from '../support/vessels.js';

/** The service is due from 1,476 running hours. */
const createServicedVessel = () => createVessel({ engines: [{ hours_at_last_service: 1000 }] });

const updateEngine = (vessel, changes) =>
  vessel.client.patch(`/engines/${vessel.engine.id}`).send(changes).expect(200);
const recordService = (vessel, body?) =>
  vessel.client.post(`/engines/${vessel.engine.id}/service-records`).send(body).expect(201);
const listAlertHours = async (vessel) =>
  (await listAlerts(vessel, 'service_due')).map(({ details }) => details.running_hours);

it('reports a service 24 running hours ahead', async () => {
  const vessel = await createServicedVessel();

  await postHours(vessel, [1475.9, 1476]);

  expect(await listAlerts(vessel)).toMatchObject([
    {
      kind: 'service_due',
      ref_id: vessel.engine.id,
      details: { engine_name: 'Engine 1', running_hours: 1476, remaining_h: 24 },
    },
  ]);
});

it('raises one alert per service cycle', async () => {
  const vessel = await createServicedVessel();

  await postHours(vessel, [1476, 1500, 2100]);

  expect(await listAlertHours(vessel)).toEqual([1476]);
});

it.each([0, 1200])('is not re-armed by a faulty reading of %d hours', async (faultyHours) => {
  const vessel = await createServicedVessel();

  await postHours(vessel, [1476, faultyHours, 1477]);

  expect(await listAlertHours(vessel)).toEqual([1476]);
});

it('raises the next alert one interval after a recorded service', async () => {
  const vessel = await createServicedVessel();
  await postHours(vessel, [1480]);

  await recordService(vessel);
  await postHours(vessel, [1481, 1955, 1956]);

  expect(await listAlertHours(vessel)).toEqual([1956, 1480]);
});

it('is re-armed by a past service whose own cycle is already due', async () => {
  const vessel = await createServicedVessel();
  await postHours(vessel, [1990]);

  await recordService(vessel, { running_hours: 1500 });
  await postHours(vessel, [1991]);

  expect(await listAlertHours(vessel)).toEqual([1991, 1990]);
});

it.each([{ hours_at_last_service: 1480 }, { service_interval_h: 980 }])(
  'is re-armed by the edit %o, which postpones the service',
  async (changes) => {
    const vessel = await createServicedVessel();
    await postHours(vessel, [1480]);

    await updateEngine(vessel, changes);
    await postHours(vessel, [1956]);

    expect(await listAlertHours(vessel)).toEqual([1956, 1480]);
  },
);

it('does not repeat after an edit that leaves the service due', async () => {
  const vessel = await createServicedVessel();
  await postHours(vessel, [1490]);

  await updateEngine(vessel, { hours_at_last_service: 1005 });
  await postHours(vessel, [1491]);

  expect(await listAlertHours(vessel)).toEqual([1490]);
});

it('is re-armed when hours_at_last_service is reset for a new hour counter', async () => {
  const vessel = await createServicedVessel();
  await postHours(vessel, [1480]);

  await updateEngine(vessel, { hours_at_last_service: 0 });
  await postHours(vessel, [0, 476]);

  expect(await listAlertHours(vessel)).toEqual([476, 1480]);
});

it('sets an empty hours_at_last_service to the first hours reading', async () => {
  const vessel = await createVessel();

  await postHours(vessel, [12_000, 12_001]);

  expect((await getEquipment(vessel)).engines[0].hours_at_last_service).toBe(12_000);
});

it('counts from the first hours reading within the same batch', async () => {
  const vessel = await createVessel();

  await postNextBatch(
    vessel,
    [12_000, 12_475, 12_476].map((hours) => [buildHours(vessel.engine, hours)]),
  );

  expect(await listAlertHours(vessel)).toEqual([12_476]);
});

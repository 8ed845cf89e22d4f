import { expect, it } from 'vitest';
import {
  buildFlow,
  buildHours,
  buildLevel,
  buildRecord,
  postBatch,
  postNextRecord,
  postRecord,
} from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel, getDashboard } from '../support/vessels.js';

const getFleet = async (vessel) => (await vessel.client.get('/vessels').expect(200)).body;

/** Posts 150 m³ and 250 L/h every 15 minutes for the last `hourCount` hours. */
function postSteadyHistory(vessel, hourCount) {
  const readings = [buildLevel(vessel.tank, 150), buildFlow(vessel.engine, 250)];
  const records = Array.from({ length: hourCount * 4 + 1 }, (_, index) =>
    buildRecord(vessel, readings, clock.getMinutesAgo(index * 15)),
  );
  return postBatch(vessel, records).expect(202);
}

it('gives 25 days of fuel and 15 to the low level for 150 m³ at 6 m³ a day', async () => {
  const vessel = await createVessel();

  await postSteadyHistory(vessel, 26);

  expect(await getDashboard(vessel)).toMatchObject({ endurance_days: 25, days_to_low_level: 15 });
});

it('totals the fuel used since midnight', async () => {
  const vessel = await createVessel();

  await postSteadyHistory(vessel, 26);

  expect((await getFleet(vessel)).totals).toMatchObject({ used_today_m3: 3, used_today_t: 2.58 });
});

it('counts open alerts', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [buildLevel(vessel.tank, 55)]);

  expect((await getFleet(vessel)).items[0].open_alert_count).toBe(1);
});

it('shows a bunkering in progress', async () => {
  const vessel = await createVessel();
  await postRecord(vessel, [buildLevel(vessel.tank, 100)]);
  await vessel.client
    .post(`${vessel.path}/bunker-sessions`)
    .send({ tank_ids: [vessel.tank.id], declared_m3: 80, port: 'Merak' })
    .expect(201);

  await postNextRecord(vessel, [buildLevel(vessel.tank, 130)]);

  expect((await getFleet(vessel)).items[0].active_bunker_sessions).toMatchObject([
    { declared_m3: 80, delivered_m3: 30 },
  ]);
});

it('shows the hours to a due service', async () => {
  const vessel = await createVessel({ engines: [{ hours_at_last_service: 12_000 }] });

  await postRecord(vessel, [buildHours(vessel.engine, 12_482)]);

  expect((await getDashboard(vessel)).engines).toMatchObject([
    { hours_to_service: 18, is_service_due: true },
  ]);
});

it('lists a sensor that stopped while another reports', async () => {
  const vessel = await createVessel();
  await postRecord(vessel, [buildFlow(vessel.engine, 250)], '2025-03-02T11:15:00Z');

  await postRecord(vessel, [buildLevel(vessel.tank, 150)]);

  expect((await getDashboard(vessel)).stale_sensors).toEqual([
    { kind: 'engine_flow', ref_id: vessel.engine.id, ts: '2025-03-02T11:15:00.000Z' },
  ]);
});

import { expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { getMaintenance } from '../support/alerts.js';
import { buildHours, buildRecord, postBatch } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

/** The last service was at 1,000 hours. `dailyHours` holds one reading a day, the last one now. */
async function createVesselWithHours(dailyHours) {
  const vessel = await createVessel({ engines: [{ hours_at_last_service: 1000 }] });
  const records = dailyHours
    .toReversed()
    .map((hours, daysAgo) =>
      buildRecord(
        vessel,
        [buildHours(vessel.engine, hours)],
        clock.getMinutesAgo(daysAgo * 24 * 60),
      ),
    );
  await postBatch(vessel, records).expect(202);
  return vessel;
}

const getEngine = async (vessel) => (await getMaintenance(vessel)).engines[0];
const recordService = (vessel, body = {}, { client } = vessel) =>
  client.post(`/engines/${vessel.engine.id}/service-records`).send(body);

it('has no progress or forecast before the first hours reading', async () => {
  expect(await getEngine(await createVessel())).toMatchObject({
    running_hours: null,
    service_progress: null,
    hours_per_day: null,
    expected_service_at: null,
    service_records: [],
  });
});

it('forecasts the service from the hours per day', async () => {
  const vessel = await createVesselWithHours([1370, 1382, 1390, 1400]);

  expect(await getEngine(vessel)).toMatchObject({
    running_hours: 1400,
    service_progress: { remaining_h: 100, progress_pct: 80, is_due: false },
    hours_per_day: 10,
    expected_service_at: '2025-03-12T12:00:00.000Z',
  });
});

it('takes the hours per day from the last 14 days only', async () => {
  const vessel = await createVesselWithHours([1000, 1024, ...Array(14).fill(1038)]);

  expect((await getEngine(vessel)).hours_per_day).toBe(1);
});

it('keeps who recorded a service, when and at which hours', async () => {
  const vessel = await createVesselWithHours([1482.5]);
  const operator = await createColleague(vessel.owner, 'member', { name: 'Operator' });

  await recordService(vessel, { description: 'Oil and filters' }, operator).expect(201);

  expect((await getEngine(vessel)).service_records).toMatchObject([
    {
      running_hours: 1482.5,
      performed_at: '2025-03-02T12:00:00.000Z',
      description: 'Oil and filters',
      recorded_by: operator.user_id,
      recorded_by_name: 'Operator',
    },
  ]);
});

it('restarts the progress at the hours of a recorded service', async () => {
  const vessel = await createVesselWithHours([1482]);

  await recordService(vessel, { running_hours: 1470 }).expect(201);

  expect(await getEngine(vessel)).toMatchObject({
    hours_at_last_service: 1470,
    service_progress: { elapsed_h: 12, remaining_h: 488 },
  });
});

it('takes the hours of a past service from the counter at that time', async () => {
  const vessel = await createVesselWithHours([1380, 1390, 1400]);

  const response = await recordService(vessel, { performed_at: '2025-03-01T20:00:00+07:00' });

  expect(response.body.running_hours).toBe(1390);
});

it('keeps the current cycle when an earlier service is added to the history', async () => {
  const vessel = await createVesselWithHours([1400]);
  await recordService(vessel).expect(201);

  await recordService(vessel, { running_hours: 900, performed_at: '2025-01-10T00:00:00Z' });

  expect(await getEngine(vessel)).toMatchObject({
    hours_at_last_service: 1400,
    service_records: [{ running_hours: 1400 }, { running_hours: 900 }],
  });
});

it('accepts hours that the engine could have run since its last reading', async () => {
  const vessel = await createVesselWithHours([1400]);
  clock.advanceMinutes(5 * 24 * 60);

  expect((await recordService(vessel, { running_hours: 1510 })).status).toBe(201);
});

it.each([
  { body: { running_hours: 14_000 }, code: 'running_hours_above_counter' },
  { body: { running_hours: -1 }, code: 'invalid_value' },
  { body: { performed_at: '2025-03-03T12:00:00Z' }, code: 'future_timestamp' },
  { body: { performed_at: '2025-01-10T00:00:00Z' }, code: 'running_hours_required' },
])('rejects $body as $code', async ({ body, code }) => {
  const vessel = await createVesselWithHours([1400]);

  expect((await recordService(vessel, body)).body).toMatchObject({ status: 422, code });
});

it('refuses a service for a removed engine', async () => {
  const vessel = await createVesselWithHours([1400]);
  await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

  expect((await recordService(vessel)).status).toBe(404);
});

it('lets a viewer read the schedule but not record a service', async () => {
  const vessel = await createVesselWithHours([1400]);
  const viewer = await createColleague(vessel.owner, 'viewer');

  expect((await viewer.client.get(`${vessel.path}/maintenance`)).status).toBe(200);
  expect((await recordService(vessel, {}, viewer)).status).toBe(403);
});

it('answers 404 to another company', async () => {
  const vessel = await createVesselWithHours([1400]);
  const otherOwner = await createOwner();

  expect((await otherOwner.client.get(`${vessel.path}/maintenance`)).status).toBe(404);
  expect((await recordService(vessel, {}, otherOwner)).status).toBe(404);
});

import { describe, expect, it } from 'vitest';
import {
  buildFlow,
  buildLevel,
  buildRecord,
  listStoredReadings,
  postAsGateway,
  postRecord,
} from '../support/gateway.js';
import { createClient, runWithDatabaseDown } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

describe('device key', () => {
  it('rejects a request without a key', async () => {
    const response = await createClient().post('/ingest').send({});

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_device_key' });
  });

  it('reports an unknown key before an invalid body', async () => {
    const response = await createClient().post('/ingest').set('X-Device-Key', 'dtk_0').send({});

    expect(response.status).toBe(401);
  });

  it('stores nothing from a revoked device', async () => {
    const vessel = await createVessel();
    await vessel.client.post(`/devices/${vessel.device.id}/revoke`).expect(200);

    await postRecord(vessel, [buildLevel(vessel.tank, 150)]).expect(401);

    expect(await listStoredReadings(vessel)).toEqual([]);
  });
});

describe('serial', () => {
  it.each([
    [' gw-0412 ', 202],
    ['GW-9999', 422],
  ])('answers serial "%s" of device GW-0412 with %i', async (serial, expectedStatus) => {
    const vessel = await createVessel();
    const record = { ...buildRecord(vessel, [buildLevel(vessel.tank, 150)]), serial };

    const response = await postAsGateway(vessel, '/ingest', record);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('timestamp, received at 2025-03-02T12:00:00Z', () => {
  it.each([
    ['2025-03-02T12:05:00.001Z', 'future_timestamp'],
    ['2005-07-17T12:00:00Z', 'expired_timestamp'],
    ['2025-03-02T08:15:00', 'invalid_timestamp'],
  ])('rejects %s as %s', async (ts, code) => {
    const vessel = await createVessel();

    const response = await postRecord(vessel, [buildLevel(vessel.tank, 150)], ts);

    expect(response.body).toMatchObject({ status: 422, code, errors: [{ path: 'ts' }] });
  });

  it.each([
    ['2025-03-02T12:05:00Z', '2025-03-02T12:05:00.000Z'],
    ['2025-03-02T15:15:00.123456+07:00', '2025-03-02T08:15:00.123Z'],
  ])('stores %s as %s', async (ts, expected) => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildLevel(vessel.tank, 150)], ts).expect(202);

    expect(await listStoredReadings(vessel)).toMatchObject([{ ts: new Date(expected) }]);
  });
});

describe('level of a 300 m³ tank', () => {
  it.each([0, 315])('accepts %d', async (level) => {
    const vessel = await createVessel();

    const response = await postRecord(vessel, [buildLevel(vessel.tank, level)]);

    expect(response.body).toEqual({ stored_count: 1, duplicate_count: 0, skipped_readings: [] });
  });

  it.each([-0.1, 315.001, 1e308])('rejects the whole record for %d', async (level) => {
    const vessel = await createVessel();

    const response = await postRecord(vessel, [
      buildFlow(vessel.engine, 100),
      buildLevel(vessel.tank, level),
    ]);

    expect(response.body).toMatchObject({
      status: 422,
      code: 'level_out_of_range',
      errors: [{ path: 'readings[1].value' }],
    });
    expect(await listStoredReadings(vessel)).toEqual([]);
  });
});

it('answers 503 while the database is down and stores the retry once', async () => {
  const vessel = await createVessel();
  const readings = [buildLevel(vessel.tank, 150)];
  await runWithDatabaseDown(() => postRecord(vessel, readings).expect(503));

  await postRecord(vessel, readings).expect(202);

  expect(await listStoredReadings(vessel)).toHaveLength(1);
});

import { expect, it } from 'vitest';
import {
  buildFlow,
  buildLevel,
  postAsGateway,
  postNextRecord,
  postRecord,
} from '../support/gateway.js';
import { createVessel, getEquipment } from '../support/vessels.js';

const getDevice = async (vessel) => (await getEquipment(vessel)).devices[0];

it('records the arrival time as last_post', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [buildLevel(vessel.tank, 150)], '2025-03-01T08:00:00Z');

  expect(await getDevice(vessel)).toMatchObject({
    last_post: '2025-03-02T12:00:00.000Z',
    last_error: null,
  });
});

it('names the tank whose level was rejected', async () => {
  const vessel = await createVessel({ tanks: [{ name: '1 Port' }] });

  await postRecord(vessel, [buildLevel(vessel.tank, 320)]);

  expect((await getDevice(vessel)).last_error).toEqual({
    code: 'level_out_of_range',
    equipment_name: '1 Port',
    detail: 'readings[0].value: 320 is outside 0 to 1.05 × capacity_m3 (315)',
    occurred_at: '2025-03-02T12:00:00.000Z',
  });
});

it('names the engine whose sensor sent no value', async () => {
  const vessel = await createVessel({ engines: [{ name: 'Main port' }] });

  await postRecord(vessel, [buildFlow(vessel.engine, null)]);

  expect((await getDevice(vessel)).last_error).toMatchObject({
    code: 'null_value',
    equipment_name: 'Main port',
  });
});

it('records malformed JSON', async () => {
  const vessel = await createVessel();

  await postAsGateway(vessel, '/ingest', '{"serial":').expect(400);

  expect((await getDevice(vessel)).last_error.code).toBe('malformed_json');
});

it('records a fault that quotes a NUL character', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [{ kind: 'a\u0000' }]).expect(422);

  expect((await getDevice(vessel)).last_error.code).toBe('unknown_kind');
});

it('keeps the last error and its time after a clean post', async () => {
  const vessel = await createVessel();
  await postRecord(vessel, [buildLevel(vessel.tank, 320)]);

  await postNextRecord(vessel, [buildLevel(vessel.tank, 150)]);

  expect(await getDevice(vessel)).toMatchObject({
    last_post: '2025-03-02T12:01:00.000Z',
    last_error: { occurred_at: '2025-03-02T12:00:00.000Z' },
  });
});

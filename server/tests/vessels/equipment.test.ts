import { expect, it } from 'vitest';
import { db } from '../support/server.js';
import { createVessel, getEquipment } from '../support/vessels.js';

it('applies the default thresholds', async () => {
  expect(await getEquipment(await createVessel())).toMatchObject({
    tanks: [{ low_pct: 20 }],
    engines: [{ max_temp_c: 95, service_interval_h: 500, hours_at_last_service: null }],
  });
});

it('keeps low_pct when a tank is renamed', async () => {
  const { client, tank } = await createVessel({ tanks: [{ low_pct: 35 }] });

  const response = await client.patch(`/tanks/${tank.id}`).send({ name: 'Service' });

  expect(response.body).toMatchObject({ name: 'Service', low_pct: 35 });
});

it('leaves an engine unchanged after an empty update', async () => {
  const { client, engine } = await createVessel();

  expect((await client.patch(`/engines/${engine.id}`).send({})).body).toEqual(engine);
});

it('omits a removed engine', async () => {
  const vessel = await createVessel();

  await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

  expect((await getEquipment(vessel)).engines).toEqual([]);
});

it('lists a device without its key or key hash', async () => {
  const vessel = await createVessel();

  expect((await getEquipment(vessel)).devices).toEqual([
    { id: vessel.device.id, serial: 'GW-0412', revoked: false, last_post: null, last_error: null },
  ]);
});

it('does not store the device key', async () => {
  const { device } = await createVessel();

  const rows = await db.selectFrom('devices').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(device.device_key);
});

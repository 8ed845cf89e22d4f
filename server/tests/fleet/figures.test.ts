import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  buildFlow,
  buildHours,
  buildLevel,
  buildPosition,
  buildTemperature,
  postRecord,
} from '../support/gateway.js';
import { createVessel, getDashboard } from '../support/vessels.js';

describe('dashboard', () => {
  it('shows the values of a record', async () => {
    const vessel = await createVessel();
    const { tank, engine } = vessel;

    await postRecord(vessel, [
      buildLevel(tank, 150),
      buildFlow(engine, 212),
      buildHours(engine, 12482),
      buildTemperature(engine, 84),
      buildPosition({ sog_kn: 9.4, cog_deg: 271 }),
    ]);

    expect(await getDashboard(vessel)).toMatchObject({
      fuel_m3: 150,
      fuel_pct: 50,
      position: { lat: -6.104, lon: 106.88, sog_kn: 9.4, cog_deg: 271 },
      tanks: [{ id: tank.id, level_m3: 150, level_pct: 50 }],
      engines: [{ id: engine.id, flow_lph: 212, running_hours: 12482, temp_c: 84 }],
    });
  });

  it('gives null, not 0, for a sensor that never reported', async () => {
    expect(await getDashboard(await createVessel())).toMatchObject({
      fuel_m3: null,
      fuel_pct: null,
      position: null,
      tanks: [{ level_m3: null }],
      engines: [{ flow_lph: null }],
    });
  });

  it('leaves a tank that never reported out of the percentage', async () => {
    const vessel = await createVessel({ tanks: [{}, {}] });

    await postRecord(vessel, [buildLevel(vessel.tank, 150)]);

    expect(await getDashboard(vessel)).toMatchObject({ fuel_pct: 50, unreported_tank_count: 1 });
  });

  it('leaves a removed tank out of the stock', async () => {
    const vessel = await createVessel({ tanks: [{}, {}] });
    await postRecord(vessel, [buildLevel(vessel.tanks[0], 150), buildLevel(vessel.tanks[1], 90)]);

    await vessel.client.delete(`/tanks/${vessel.tanks[0].id}`);

    expect(await getDashboard(vessel)).toMatchObject({ fuel_m3: 90, fuel_pct: 30 });
  });

  it('has no active device after the only one is revoked', async () => {
    const vessel = await createVessel();

    await vessel.client.post(`/devices/${vessel.device.id}/revoke`);

    expect((await getDashboard(vessel)).has_active_device).toBe(false);
  });
});

describe('fleet', () => {
  it("omits another company's vessels", async () => {
    await createVessel();
    const { client } = await createOwner();

    expect((await client.get('/vessels')).body.items).toEqual([]);
  });

  it("totals tonnes with each vessel's own density", async () => {
    const supplyVessel = await createVessel({ fuel_type: 'MGO' });
    const tanker = await createVessel({ owner: supplyVessel.owner, fuel_type: 'VLSFO' });
    await postRecord(supplyVessel, [buildLevel(supplyVessel.tank, 100)]);
    await postRecord(tanker, [buildLevel(tanker.tank, 200)]);

    const response = await tanker.client.get('/vessels');

    expect(response.body.totals).toMatchObject({ fuel_m3: 300, fuel_t: 274.8 });
  });
});

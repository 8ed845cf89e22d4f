import { describe, expect, it } from 'vitest';
import { getConsumption, postHistory } from '../support/consumption.js';
import { buildHours, buildLevel, postRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const TWO_HOURS = { from: '2025-03-02T08:00Z', to: '2025-03-02T10:00Z' };

describe('fuel_l', () => {
  it('is 200 for 100 L/h over 2 hours at 10-minute intervals', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, intervalMinutes: 10 });

    expect((await getConsumption(vessel)).fuel_l).toBe(200);
  });

  it('is given for each engine', async () => {
    const vessel = await createVessel({ engines: [{ name: 'Main' }, { name: 'Generator' }] });
    const [main, generator] = vessel.engines;

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, engines: [main] });
    await postHistory(vessel, { ...TWO_HOURS, flowLph: 15, engines: [generator] });

    expect(await getConsumption(vessel)).toMatchObject({
      fuel_l: 230,
      engines: [
        { id: main.id, name: 'Main', fuel_l: 200 },
        { id: generator.id, name: 'Generator', fuel_l: 30 },
      ],
    });
  });

  it('does not follow tank levels', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildLevel(vessel.tank, 150)], '2025-03-02T08:00Z');
    await postRecord(vessel, [buildLevel(vessel.tank, 149)], '2025-03-02T08:10Z');

    expect((await getConsumption(vessel)).fuel_l).toBeNull();
  });

  it('is 0, not null, for an engine that was measured while stopped', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { ...TWO_HOURS, flowLph: -0.1 });

    expect((await getConsumption(vessel)).fuel_l).toBe(0);
  });

  it('keeps the fuel of a removed engine', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100 });

    await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

    expect(await getConsumption(vessel)).toMatchObject({
      fuel_l: 200,
      engines: [{ is_removed: true, fuel_l: 200 }],
    });
  });

  it('includes a reading from a gateway whose clock is ahead', async () => {
    const vessel = await createVessel();
    clock.setTime('2025-03-02T11:58Z');

    await postHistory(vessel, { from: '2025-03-02T11:32Z', to: '2025-03-02T12:02Z', flowLph: 100 });

    expect((await getConsumption(vessel)).fuel_l).toBe(50);
  });
});

describe('fuel_t and co2_t', () => {
  it.each([
    ['MGO', 1.72, 5.514],
    ['VLSFO', 1.888, 5.879],
    ['HFO', 1.966, 6.122],
    ['LNG', 0.9, 2.475],
  ])('for 2,000 L of %s are %d and %d', async (fuelType, fuelTonnes, co2Tonnes) => {
    const vessel = await createVessel({ fuel_type: fuelType });

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 1000 });

    expect(await getConsumption(vessel)).toMatchObject({ fuel_t: fuelTonnes, co2_t: co2Tonnes });
  });
});

describe('running_h', () => {
  it('adds up the engines that ran', async () => {
    const vessel = await createVessel({ engines: [{}, {}, {}] });
    const [port, starboard, standby] = vessel.engines;

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, engines: [port, starboard] });
    await postHistory(vessel, { ...TWO_HOURS, flowLph: 0.5, engines: [standby] });

    expect((await getConsumption(vessel)).running_h).toBe(4);
  });

  it('ignores an hour counter that was reset', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100 });

    await postRecord(vessel, [buildHours(vessel.engine, 12_482)], TWO_HOURS.from);
    await postRecord(vessel, [buildHours(vessel.engine, 1)], TWO_HOURS.to);

    expect((await getConsumption(vessel)).running_h).toBe(2);
  });
});

describe('a vessel that never reported', () => {
  it('has null for every figure', async () => {
    expect(await getConsumption(await createVessel())).toMatchObject({
      fuel_l: null,
      fuel_t: null,
      distance_nm: null,
      l_per_nm: null,
      avg_sog: null,
      running_h: null,
      under_way_h: null,
      co2_t: null,
      coverage_pct: null,
      operating_modes: [],
    });
  });
});

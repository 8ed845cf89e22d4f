import { describe, expect, it } from 'vitest';
import { buildPositionAt, getConsumption, getReport, postHistory } from '../support/consumption.js';
import { postRecord } from '../support/gateway.js';
import { createVessel } from '../support/vessels.js';

const TWO_HOURS = { from: '2025-03-02T08:00Z', to: '2025-03-02T10:00Z' };

async function listUsedModes(vessel) {
  const { operating_modes } = await getConsumption(vessel);
  return operating_modes.filter((mode) => mode.duration_h > 0 || mode.fuel_l > 0);
}

describe('operating modes', () => {
  it.each([
    [0.49, 'stationary'],
    [0.5, 'manoeuvring'],
    [5.99, 'manoeuvring'],
    [6, 'transit'],
    [undefined, 'unknown'],
  ])('assign the fuel used at %s kn to %s', async (speedKn, mode) => {
    const vessel = await createVessel();

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, speedKn });

    expect(await listUsedModes(vessel)).toEqual([{ mode, duration_h: 2, fuel_l: 200 }]);
  });

  it("count the vessel's hours once where engines overlap", async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const [main, generator] = vessel.engines;
    const laterHours = { from: '2025-03-02T09:03Z', to: '2025-03-02T11:03Z' };

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, engines: [main] });
    await postHistory(vessel, { ...laterHours, flowLph: 10, engines: [generator] });

    expect(await listUsedModes(vessel)).toEqual([
      { mode: 'unknown', duration_h: 3.05, fuel_l: 220 },
    ]);
  });

  it('use a speed for segments that start up to 15 minutes after it', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildPositionAt(0, 10)], '2025-03-02T08:00Z');
    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, intervalMinutes: 15 });

    expect(await listUsedModes(vessel)).toEqual([
      { mode: 'transit', duration_h: 0.5, fuel_l: 50 },
      { mode: 'unknown', duration_h: 1.5, fuel_l: 150 },
    ]);
  });

  it('are revised by a speed that arrives late', async () => {
    const vessel = await createVessel();
    const offsetHours = { from: '2025-03-02T08:14Z', to: '2025-03-02T10:14Z' };
    await postHistory(vessel, { ...offsetHours, flowLph: 100, intervalMinutes: 15 });
    await getConsumption(vessel);

    await postRecord(vessel, [buildPositionAt(0, 10)], '2025-03-02T08:14Z');

    expect(await listUsedModes(vessel)).toContainEqual({
      mode: 'transit',
      duration_h: 0.5,
      fuel_l: 50,
    });
  });

  it('add up to fuel_l after rounding', async () => {
    const vessel = await createVessel();
    await postRecord(vessel, [buildPositionAt(0, 0)], '2025-03-02T08:00Z');
    await postRecord(vessel, [buildPositionAt(0, 3)], '2025-03-02T08:10Z');
    await postRecord(vessel, [buildPositionAt(1, 9)], '2025-03-02T08:20Z');
    await postHistory(vessel, { ...TWO_HOURS, to: '2025-03-02T08:30Z', flowLph: 20 });

    const report = await getReport(vessel, 'daily');

    expect(report.summary.fuel_l).toBe(10);
    expect(report.operating_modes.map((mode) => mode.fuel_l)).toEqual([3.334, 3.333, 3.333, 0]);
  });
});

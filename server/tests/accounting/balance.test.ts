import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import {
  createNoise,
  createTug,
  getBalanceOf,
  getDailyBalance,
  getLevelsWithLoss,
  getPumpedM3,
  postTimeline,
  recordBunkering,
  recordTransfer,
  toTimestamp,
} from '../support/accounting.js';
import { db } from '../support/server.js';

describe('stock balance', () => {
  it('is opening + received − consumed − transferred − closing', async () => {
    const vessel = await createTug();
    const getLevels = (hour) => [
      getLevelsWithLoss(hour)[0] + getPumpedM3(hour, 30, 2, 4) - getPumpedM3(hour, 12, 18, 19),
    ];
    await postTimeline(vessel, { getLevels });
    await recordBunkering(vessel, 2, 4);
    await recordTransfer(vessel, 12, 18, 19);

    expect(await getDailyBalance(vessel)).toMatchObject({
      opening_m3: 80,
      received_m3: 30,
      consumed_m3: 2.4,
      transferred_m3: 12,
      closing_m3: 90.6,
      unexplained_m3: 5,
      status: 'loss',
    });
  });

  it('is balanced within 0.5% of capacity plus 3% of consumption', async () => {
    const getLevels = (hour) => [80 - hour / 10 - getPumpedM3(hour, 0.672, 10, 11)];

    expect(await getBalanceOf({ getLevels })).toMatchObject({
      unexplained_m3: 0.672,
      tolerance_m3: 0.672,
      status: 'balanced',
    });
  });

  it('allows 2% of capacity when the period ends under way', async () => {
    const getSpeedKn = (hour) => (hour > 20 ? 9 : 0);

    const balance = await getBalanceOf({ getLevels: getLevelsWithLoss, getSpeedKn });

    expect(balance.tolerance_m3).toBe(2.472);
  });

  it('is balanced on every day of a gauge with 1% noise', async () => {
    const vessel = await createTug();
    const getNoise = createNoise(1.2);
    const getLevels = (hour) => [80 - hour / 10 + getNoise()];
    await postTimeline(vessel, { toHour: 240, intervalMinutes: 10, getLevels });

    const balances = await Promise.all(range(10).map((day) => getDailyBalance(vessel, day)));

    expect(new Set(balances.map(({ status }) => status))).toEqual(new Set(['balanced']));
  });

  it('ignores one wrong reading at a boundary', async () => {
    const getLevels = (hour) => [hour === 24 ? 3 : 80 - hour / 10];

    expect((await getBalanceOf({ toHour: 25, getLevels })).closing_m3).toBeCloseTo(77.6, 1);
  });

  it('interpolates a boundary between two readings', async () => {
    const timeline = { fromHour: -2 / 60, toHour: 25, intervalMinutes: 10 };

    const balance = await getBalanceOf({ ...timeline, getLevels: (hour) => [100 - 3 * hour] });

    expect(balance).toMatchObject({ opening_m3: 100, closing_m3: 28 });
  });

  it('interpolates a boundary between two readings of an hourly gauge', async () => {
    const getLevels = (hour) => [Math.abs(hour % 1) === 0.5 ? 80 - hour / 10 : null];

    const balance = await getBalanceOf({ fromHour: -1, toHour: 25, getLevels });

    expect(balance).toMatchObject({ opening_m3: 80, closing_m3: 77.6, unexplained_m3: 0 });
  });

  it('shows a bunkering that nobody recorded as a surplus', async () => {
    const getLevels = (hour) => [80 - hour / 10 + getPumpedM3(hour, 30, 2, 4)];

    expect(await getBalanceOf({ getLevels })).toMatchObject({
      unexplained_m3: -30,
      status: 'surplus',
    });
  });
});

describe('stock balance without enough data', () => {
  const getLevels = () => [40, 40];

  it.each([
    ['no_tank_levels', null, { getLevels: () => [] }],
    ['no_flow_meter', null, { getLevels, getFlows: () => [] }],
    ['missing_opening_level', null, { getLevels, fromHour: 1 }],
    ['missing_closing_level', null, { getLevels, toHour: 23 }],
    ['missing_closing_level', 'Tank 2', { getLevels: (hour) => [40, hour < 20 ? 40 : null] }],
    ['level_sensor_failure', 'Tank 2', { getLevels: (hour) => [40, hour < 20 ? 40 : 0] }],
  ])('has the reason %s for equipment %s', async (code, equipmentName, timeline) => {
    const vessel = await createTug({ tankCount: 2 });
    await postTimeline(vessel, timeline);

    expect(await getDailyBalance(vessel)).toMatchObject({
      status: 'unknown',
      unexplained_m3: null,
      reason: { code, equipment_name: equipmentName },
    });
  });

  it('has no closing level when a transfer ran between the hourly readings around it', async () => {
    const vessel = await createTug();
    const getHourlyLevels = (hour) => [
      Math.abs(hour % 1) === 0.5 ? 80 - getPumpedM3(hour, 10, 24.3, 24.4) : null,
    ];
    await postTimeline(vessel, { fromHour: -1, toHour: 25, getLevels: getHourlyLevels });
    await recordTransfer(vessel, 10, 24.3, 24.4);

    expect((await getDailyBalance(vessel)).reason.code).toBe('missing_closing_level');
  });

  it('names the engine whose flow covers under 99.5%, although the mean covers more', async () => {
    const vessel = await createTug({ engines: [{}, {}, {}] });
    const getFlows = (hour) => [50, hour === 12 ? null : 50, 0];
    await postTimeline(vessel, { intervalMinutes: 10, getLevels: getLevelsWithLoss, getFlows });

    expect(await getDailyBalance(vessel)).toMatchObject({
      unexplained_m3: null,
      min_coverage_pct: 98.611,
      reason: { code: 'low_flow_coverage', equipment_name: 'Engine 2' },
    });
  });

  it('names an engine that was registered and has never reported flow', async () => {
    const vessel = await createTug({ engines: [{}, {}] });
    await db
      .updateTable('engines')
      .set({ created_at: toTimestamp(0) })
      .where('vessel_id', '=', vessel.id)
      .execute();
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });

    const { reason } = await getDailyBalance(vessel);

    expect(reason).toEqual({ code: 'no_flow_meter', equipment_name: 'Engine 2' });
  });

  it('has no figures for a period in the future', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });

    expect(await getDailyBalance(vessel, 100)).toMatchObject({
      opening_m3: null,
      consumed_m3: null,
      closing_m3: null,
      unexplained_m3: null,
    });
  });
});

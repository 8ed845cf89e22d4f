import { describe, expect, it } from 'vitest';
import {
  createTug,
  detectLosses,
  getLevelsWithLoss,
  getPumpedM3,
  postTimeline,
  recordBunkering,
  recordTransfer,
  setClockHour,
} from '../support/accounting.js';

/** Two tanks of 60 m³. The first starts at 50 m³ and feeds 100 L/h; the second holds 25 m³. */
const getSteadyLevels = (hour) => [50 - hour / 10, 25];

/** Moves 30 m³ from the first tank to the second from hour 10 to 12. */
const getLevelsWithInternalTransfer = (hour) => [
  50 - hour / 10 - getPumpedM3(hour, 30, 10, 12),
  25 + getPumpedM3(hour, 30, 10, 12),
];

async function detectInTimeline(timeline, vesselFields = {}) {
  const vessel = await createTug({ tankCount: 2, ...vesselFields });
  await postTimeline(vessel, timeline);
  return detectLosses(vessel);
}

describe('no fuel_loss alert is raised for', () => {
  it('a transfer between tanks', async () => {
    expect(await detectInTimeline({ getLevels: getLevelsWithInternalTransfer })).toEqual([]);
  });

  it('a transfer between tanks that report five minutes apart', async () => {
    const getLevels = (hour) => {
      const [first, second] = getLevelsWithInternalTransfer(hour);
      const minuteOfBucket = Math.round(hour * 60) % 15;
      return [minuteOfBucket === 5 ? first : null, minuteOfBucket === 0 ? second : null];
    };

    expect(await detectInTimeline({ getLevels })).toEqual([]);
  });

  it('sloshing of 5% with a change of trim under way', async () => {
    const getSpeedKn = (hour) => (hour > 8 && hour < 16 ? 10 : 0);
    const getLevels = (hour) =>
      getSteadyLevels(hour).map((level) =>
        getSpeedKn(hour) > 0 ? level - 0.9 + 3 * Math.sin(hour * 2827) : level,
      );

    expect(await detectInTimeline({ intervalMinutes: 1, getLevels, getSpeedKn })).toEqual([]);
  });

  it('a bunkering whose foam settles', async () => {
    const vessel = await createTug();
    const getLevels = (hour) => [
      20 - hour / 10 + getPumpedM3(hour, 66, 2, 4) - getPumpedM3(hour, 6, 11, 12.25),
    ];
    await postTimeline(vessel, { getLevels });
    await recordBunkering(vessel, 2, 12);

    expect(await detectLosses(vessel)).toEqual([]);
  });

  it('a bunkering that nobody recorded', async () => {
    const getLevels = (hour) => [50 - hour / 10, 25 + getPumpedM3(hour, 30, 10, 12)];

    expect(await detectInTimeline({ getLevels })).toEqual([]);
  });

  it('a recorded transfer whose times are 20 minutes off', async () => {
    const vessel = await createTug();
    await recordTransfer(vessel, 5, 10 + 1 / 3, 11 + 1 / 3);
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });

    expect(await detectLosses(vessel)).toEqual([]);
  });

  it('fuel that was used during a gap in all data', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { toHour: 9, getLevels: getLevelsWithLoss });
    await postTimeline(vessel, { fromHour: 12, getLevels: getLevelsWithLoss });

    expect(await detectLosses(vessel)).toEqual([]);
  });

  it("a gap in one engine's flow", async () => {
    const getFlows = (hour) => [10, hour > 4 && hour < 20 ? null : 90];

    expect(
      await detectInTimeline({ getLevels: getSteadyLevels, getFlows }, { engines: [{}, {}] }),
    ).toEqual([]);
  });

  it("the backfilled hours before a second engine's first flow reading", async () => {
    const getFlows = (hour) => [10, hour < 20 ? null : 90];

    expect(
      await detectInTimeline({ getLevels: getSteadyLevels, getFlows }, { engines: [{}, {}] }),
    ).toEqual([]);
  });

  it("a gap in one tank's levels while it is being filled from the other", async () => {
    const getLevels = (hour) => {
      const [first, second] = getLevelsWithInternalTransfer(hour);
      return [first, hour > 9 && hour < 16 ? null : second];
    };

    expect(await detectInTimeline({ getLevels })).toEqual([]);
  });

  it.each([
    ['no engines', [], []],
    ['no flow meters', [{}], []],
    ['a flow meter on only one of two engines', [{}, {}], [10]],
  ])('a vessel with %s', async (_, engines, flows) => {
    const timeline = { getLevels: getSteadyLevels, getFlows: () => flows };

    expect(await detectInTimeline(timeline, { engines })).toEqual([]);
  });

  it('a flow meter that reads 2% low', async () => {
    const getLevels = (hour) => [55 - 2 * hour, 55 - 2 * hour];

    expect(await detectInTimeline({ getLevels, getFlows: () => [3920] })).toEqual([]);
  });

  it('a tank that is added and then filled from the other', async () => {
    const getLevels = (hour) => {
      const [first, second] = getLevelsWithInternalTransfer(hour);
      return [first, hour < 10 ? null : second];
    };

    expect(await detectInTimeline({ getLevels })).toEqual([]);
  });

  it('a tank that is removed with fuel in it', async () => {
    const vessel = await createTug({ tankCount: 2 });
    await postTimeline(vessel, { getLevels: (hour) => [50 - hour / 10, hour < 12 ? 25 : null] });
    setClockHour(12);
    await vessel.client.delete(`/tanks/${vessel.tanks[1].id}`).expect(204);
    setClockHour(24);

    expect(await detectLosses(vessel)).toEqual([]);
  });

  it.each([
    ['permanently', (hour) => (hour < 10.1 ? 25 : 0)],
    ['from 3% of its tank', (hour) => (hour < 10.1 ? 1.8 : 0)],
    ['in every third reading', (hour) => (hour > 10 && (hour * 4) % 1 === 0 ? 0 : 25)],
  ])('a sensor that drops to zero %s', async (_, getLevel) => {
    const getLevels = (hour) => [50 - hour / 10, getLevel(hour)];

    expect(await detectInTimeline({ getLevels })).toEqual([]);
  });

  it('a transfer into a tank whose sensor dropped to zero days ago', async () => {
    const vessel = await createTug({ tankCount: 2 });
    const getLevels = (hour) => [
      50 - hour / 10 - getPumpedM3(hour, 9, 130, 131),
      hour < 2 ? 25 : 0,
    ];
    await postTimeline(vessel, { toHour: 120, getLevels });
    await detectLosses(vessel);

    await postTimeline(vessel, { fromHour: 120, toHour: 140, getLevels });

    expect(await detectLosses(vessel)).toEqual([]);
  });
});

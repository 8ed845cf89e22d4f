import { describe, expect, it } from 'vitest';
import { calculateEndurance } from '../../src/consumption/endurance.js';
import { loadRecentConsumption } from '../../src/consumption/recentConsumption.js';
import { countQueries, createFleet, getSummary, postHistory } from '../support/consumption.js';
import { clock, db } from '../support/server.js';
import { createOwner } from '../support/accounts.js';
import { createVessel } from '../support/vessels.js';

const TWO_DAYS = { from: '2025-02-28T12:00Z', to: '2025-03-02T12:00Z' };

async function getRecentConsumption(vessel) {
  const timeZone = vessel.owner.company.time_zone;
  const getConsumption = await loadRecentConsumption(db, [vessel.id], timeZone, clock.getTime());
  return getConsumption(vessel);
}

async function getMeanDailyFuelL(vessel) {
  return (await getRecentConsumption(vessel)).mean_daily_fuel_l;
}

describe('calculateEndurance', () => {
  it('divides the stock, and the stock above the low level, by the daily consumption', () => {
    expect(calculateEndurance({ volumeM3: 150, lowLevelM3: 60 }, 2400)).toEqual({
      endurance_days: 62.5,
      days_to_low_level: 37.5,
    });
  });

  it('gives 0 days to a low level that has been passed', () => {
    expect(calculateEndurance({ volumeM3: 48, lowLevelM3: 60 }, 2400).days_to_low_level).toBe(0);
  });

  it.each([
    ['stock', null, 2400],
    ['consumption', { volumeM3: 150, lowLevelM3: 60 }, null],
  ])('is null without a known %s', (_input, stock, meanDailyFuelL) => {
    expect(calculateEndurance(stock, meanDailyFuelL)).toEqual({
      endurance_days: null,
      days_to_low_level: null,
    });
  });
});

describe('mean daily consumption', () => {
  it('includes history that was just posted', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { ...TWO_DAYS, flowLph: 100 });

    expect(await getMeanDailyFuelL(vessel)).toBe(2400);
  });

  it.each([
    ['2025-03-01T12:10Z', null],
    ['2025-03-01T12:00Z', 4800],
  ])("needs 24 of the vessel's hours: from %s it is %s", async (from, expectedFuelL) => {
    const vessel = await createVessel({ engines: [{}, {}] });

    await postHistory(vessel, { ...TWO_DAYS, from, flowLph: 100 });

    expect(await getMeanDailyFuelL(vessel)).toBe(expectedFuelL);
  });

  it('is null when the meters show only noise', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { ...TWO_DAYS, flowLph: 0.1 });

    expect(await getMeanDailyFuelL(vessel)).toBeNull();
  });

  it("is not lowered by a gap in one engine's meter", async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const [main, generator] = vessel.engines;

    await postHistory(vessel, {
      ...TWO_DAYS,
      to: '2025-03-01T00:00Z',
      flowLph: 90,
      engines: [main],
    });
    await postHistory(vessel, { ...TWO_DAYS, flowLph: 10, engines: [generator] });

    expect(await getMeanDailyFuelL(vessel)).toBe(2400);
  });

  it('leaves out flow from before the last 14 days', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { from: '2025-02-16T00:00Z', to: '2025-02-16T11:40Z', flowLph: 300 });
    await postHistory(vessel, { from: '2025-02-16T12:00Z', to: '2025-02-17T12:00Z', flowLph: 100 });

    expect(await getMeanDailyFuelL(vessel)).toBe(2400);
  });

  it('leaves out a removed engine', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    await postHistory(vessel, { ...TWO_DAYS, flowLph: 100 });

    await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

    expect(await getMeanDailyFuelL(vessel)).toBe(2400);
  });
});

describe('fuel used today', () => {
  it("starts at the company's midnight, as the daily report does", async () => {
    const vessel = await createVessel({ owner: await createOwner({ time_zone: 'Asia/Jakarta' }) });

    await postHistory(vessel, { ...TWO_DAYS, flowLph: 100 });

    expect((await getRecentConsumption(vessel)).used_today_l).toBe(1900);
    expect((await getSummary(vessel, 'daily')).fuel_l).toBe(1900);
  });

  it('is null without measured flow', async () => {
    expect((await getRecentConsumption(await createVessel())).used_today_l).toBeNull();
  });
});

describe('loadRecentConsumption', () => {
  it('takes as many queries for 8 vessels with new readings as for 1', async () => {
    const countFleetQueries = async (vesselCount) => {
      const { vessels } = await createFleet(vesselCount, { ...TWO_DAYS, flowLph: 100 });
      const vesselIds = vessels.map((vessel) => vessel.id);
      return countQueries(() => loadRecentConsumption(db, vesselIds, 'UTC', clock.getTime()));
    };

    expect(await countFleetQueries(8)).toBe(await countFleetQueries(1));
  });
});

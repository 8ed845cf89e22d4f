import { describe, expect, it } from 'vitest';
import { createVesselInZone, getReport, getSummary, postHistory } from '../support/consumption.js';
import { buildFlow, postRecord } from '../support/gateway.js';
import { createVessel } from '../support/vessels.js';

describe('report period', () => {
  it.each([
    ['daily', '2024-02-25', '2024-02-25'],
    ['weekly', '2024-02-19', '2024-02-25'],
    ['monthly', '2024-02-01', '2024-02-29'],
    ['yearly', '2024-01-01', '2024-12-31'],
  ])('%s around Sunday 2024-02-25 runs from %s to %s', async (period, start, end) => {
    const summary = await getSummary(await createVessel(), period, '2024-02-25');

    expect(summary).toMatchObject({ period, start, end, is_in_progress: false });
  });

  it("is by default today in the company's time zone", async () => {
    const vessel = await createVesselInZone('Pacific/Auckland');

    const summary = await getSummary(vessel, 'daily');

    expect(summary).toMatchObject({ start: '2025-03-03', is_in_progress: true });
  });

  it.each([
    ['Australia/Canberra', '2024-04-07', 2500],
    ['Australia/Lord_Howe', '2024-04-07', 2450],
    ['America/Santiago', '2024-04-06', 2500],
    ['Asia/Kathmandu', '2024-04-07', 2400],
  ])('has the true length of the day in %s on %s', async (timeZone, date, expectedFuelL) => {
    const vessel = await createVesselInZone(timeZone);

    await postHistory(vessel, { from: '2024-04-06T00:00Z', to: '2024-04-08T00:00Z', flowLph: 100 });

    expect(await getSummary(vessel, 'daily', date)).toMatchObject({
      fuel_l: expectedFuelL,
      coverage_pct: 100,
    });
  });

  it('takes its share of a segment across midnight by interpolation', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildFlow(vessel.engine, 0)], '2025-03-01T23:54Z');
    await postRecord(vessel, [buildFlow(vessel.engine, 200)], '2025-03-02T00:06Z');

    const { trend } = await getReport(vessel, 'daily', '2025-03-02');
    expect(trend.slice(-2)).toMatchObject([{ fuel_l: 5 }, { fuel_l: 15 }]);
  });

  it('has no figures before it starts', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { from: '2025-03-02T08:00Z', to: '2025-03-02T10:00Z', flowLph: 100 });

    expect(await getSummary(vessel, 'daily', '2025-03-03')).toMatchObject({
      is_in_progress: false,
      fuel_l: null,
      coverage_pct: null,
    });
  });
});

describe('trend', () => {
  it.each([
    ['daily', 14, '2025-02-17', '2025-03-02'],
    ['weekly', 8, '2025-01-06', '2025-02-24'],
    ['monthly', 12, '2024-04-01', '2025-03-01'],
    ['yearly', 5, '2021-01-01', '2025-01-01'],
  ])('of a %s report has %d periods, from %s to %s', async (period, length, first, last) => {
    const { trend } = await getReport(await createVessel(), period, '2025-03-02');

    expect([trend.length, trend[0].start, trend.at(-1).start]).toEqual([length, first, last]);
  });
});

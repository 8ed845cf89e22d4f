import { describe, expect, it } from 'vitest';
import { getReport, getSummary, postHistory } from '../support/consumption.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const FIRST_OF_MARCH = { from: '2025-03-01T00:00Z', to: '2025-03-02T00:00Z', flowLph: 100 };
const THIS_MORNING = { from: '2025-03-02T00:00Z', to: '2025-03-02T12:00Z', flowLph: 100 };

async function getDailyCoverage(vessel, date?) {
  return (await getSummary(vessel, 'daily', date)).coverage_pct;
}

function postTwoHours(vessel, date, options) {
  return postHistory(vessel, { from: `${date}T08:00Z`, to: `${date}T10:00Z`, ...options });
}

describe('yearly summary', () => {
  it('has the measured inputs to an emissions return', async () => {
    const vessel = await createVessel();

    await postTwoHours(vessel, '2024-11-20', { flowLph: 250, speedKn: 10 });
    await postTwoHours(vessel, '2024-12-31', { flowLph: 250, speedKn: 10, startNm: 20 });
    await postTwoHours(vessel, '2025-01-01', { flowLph: 250, speedKn: 10, startNm: 40 });

    expect(await getSummary(vessel, 'yearly', '2024-06-01')).toMatchObject({
      fuel_t: 0.86,
      distance_nm: 40,
      under_way_h: 4,
      co2_t: 2.757,
      coverage_pct: 0.046,
    });
  });
});

describe('coverage_pct', () => {
  it('is the mean over the engines', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const [main, generator] = vessel.engines;

    await postHistory(vessel, { ...FIRST_OF_MARCH, engines: [main] });
    await postHistory(vessel, { ...FIRST_OF_MARCH, to: '2025-03-01T12:00Z', engines: [generator] });

    expect(await getDailyCoverage(vessel, '2025-03-01')).toBe(75);
  });

  it('leaves out an engine that first reported after the period', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });

    await postHistory(vessel, { ...FIRST_OF_MARCH, engines: [vessel.engine] });
    await postHistory(vessel, THIS_MORNING);

    expect(await getDailyCoverage(vessel, '2025-03-01')).toBe(100);
  });

  it('counts an engine that has stopped reporting', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });

    await postHistory(vessel, FIRST_OF_MARCH);
    await postHistory(vessel, { ...THIS_MORNING, engines: [vessel.engine] });

    expect(await getDailyCoverage(vessel)).toBe(50);
  });

  it('leaves out an engine that was removed before the period', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    await postHistory(vessel, FIRST_OF_MARCH);
    await vessel.client.delete(`/engines/${vessel.engines[1].id}`).expect(204);

    clock.setTime('2025-03-03T10:00Z');
    await postTwoHours(vessel, '2025-03-03', { flowLph: 100, engines: [vessel.engine] });

    expect(await getDailyCoverage(vessel)).toBe(20);
  });

  it('refers to the elapsed part of a period in progress', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, THIS_MORNING);

    expect(await getDailyCoverage(vessel)).toBe(100);
  });

  it("stays at 100 when a gateway's clock is ahead", async () => {
    const vessel = await createVessel();
    clock.setTime('2025-03-02T11:56Z');

    await postHistory(vessel, THIS_MORNING);

    expect(await getDailyCoverage(vessel)).toBe(100);
  });
});

describe('a past report', () => {
  it('does not change when an engine is removed', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    await postHistory(vessel, { ...FIRST_OF_MARCH, speedKn: 10 });
    const reportBefore = await getReport(vessel, 'daily', '2025-03-01');

    await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

    expect(await getReport(vessel, 'daily', '2025-03-01')).toEqual(reportBefore);
  });
});

describe('comparison', () => {
  it('gives the change against the whole previous period', async () => {
    const vessel = await createVessel();

    await postTwoHours(vessel, '2025-02-27', { flowLph: 100, speedKn: 10 });
    await postTwoHours(vessel, '2025-02-28', { flowLph: 120, speedKn: 8, startNm: 20 });

    expect((await getReport(vessel, 'daily', '2025-02-28')).comparison).toMatchObject({
      basis: 'whole_period',
      change_pct: { fuel_l: 20, distance_nm: -20, l_per_nm: 50, avg_sog: -20, running_h: 0 },
    });
  });

  it('compares a period in progress with as much of the previous one', async () => {
    const vessel = await createVessel();
    clock.setTime('2025-03-02T12:10Z');

    await postHistory(vessel, { ...FIRST_OF_MARCH, to: '2025-03-02T12:10Z' });

    expect((await getReport(vessel, 'daily')).comparison).toMatchObject({
      basis: 'same_elapsed_time',
      change_pct: { fuel_l: 0 },
    });
  });

  it('cuts a month in progress to the length of a shorter previous month', async () => {
    clock.setTime('2025-03-30T12:00Z');
    const vessel = await createVessel();

    await postTwoHours(vessel, '2025-02-01', { flowLph: 100 });
    await postTwoHours(vessel, '2025-03-01', { flowLph: 110 });
    await postTwoHours(vessel, '2025-03-29', { flowLph: 300 });

    expect((await getReport(vessel, 'monthly')).comparison.change_pct.fuel_l).toBe(10);
  });

  it.each([
    ['no data', { speedKn: 0 }],
    ['a figure of 0', { flowLph: 0 }],
  ])('has no change against a period with %s', async (_condition, previousReadings) => {
    const vessel = await createVessel();

    await postTwoHours(vessel, '2025-02-27', previousReadings);
    await postTwoHours(vessel, '2025-02-28', { flowLph: 100 });

    const { comparison } = await getReport(vessel, 'daily', '2025-02-28');
    expect(comparison.change_pct.fuel_l).toBeNull();
  });
});

import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { loadRollingTotals } from '../../src/consumption/rollingTotals.js';
import {
  buildPositionAt,
  getConsumption,
  getSummary,
  postHistory,
  postRecords,
} from '../support/consumption.js';
import { buildPosition, buildRecord, postRecord } from '../support/gateway.js';
import { clock, db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const TWO_HOURS = { from: '2025-03-02T08:00Z', to: '2025-03-02T10:00Z' };
const TEN_METRES_NM = 10 / 1852;

describe('distance_nm', () => {
  it('is 0 for two fixes 10 m apart that alternate for 24 h at 0.2 kn', async () => {
    const vessel = await createVessel();
    const records = range(1440).map((minute) => {
      const position = buildPositionAt((minute % 2) * TEN_METRES_NM, 0.2);
      return buildRecord(vessel, [position], clock.getMinutesAgo(minute));
    });

    await postRecords(vessel, records);

    expect((await getConsumption(vessel)).distance_nm).toBe(0);
  });

  it.each([
    ['the fixes have no speed', 0.01, undefined],
    ['the fixes report 0.5 kn', 0.01, 0.5],
    ['it is over 0.05 nm', 0.06, 0.2],
  ])('counts a short segment when %s', async (_condition, distanceNm, speedKn) => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildPositionAt(0, speedKn)], '2025-03-02T08:00Z');
    await postRecord(vessel, [buildPositionAt(distanceNm, speedKn)], '2025-03-02T08:10Z');

    expect((await getConsumption(vessel)).distance_nm).toBe(distanceNm);
  });

  it('takes the short way across the antimeridian', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildPosition({ lat: -17, lon: 179.99 })], '2025-03-02T08:00Z');
    await postRecord(vessel, [buildPosition({ lat: -17, lon: -179.99 })], '2025-03-02T08:10Z');

    expect((await getConsumption(vessel)).distance_nm).toBeCloseTo(1.15, 2);
  });

  it('skips the segments to and from a fix that implies over 40 kn', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...TWO_HOURS, speedKn: 12 });

    await postRecord(vessel, [buildPositionAt(500, 12)], '2025-03-02T09:05Z');

    expect((await getConsumption(vessel)).distance_nm).toBe(22);
  });

  it('is null on a day without a fix between two fixes at one berth', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildPositionAt(0, 0)], '2025-02-27T18:00Z');
    await postRecord(vessel, [buildPositionAt(0, 0)], '2025-03-01T06:00Z');

    expect((await getSummary(vessel, 'daily', '2025-02-28')).distance_nm).toBeNull();
  });

  it('is available for a rolling period without the chart', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T05:00Z', to: '2025-03-02T08:00Z', speedKn: 10 });

    const totals = await loadRollingTotals(db, vessel, '6h', clock.getTime());

    expect(totals.distance_nm).toBe(20);
  });
});

describe('avg_sog and under_way_h', () => {
  it('leave out the time at a berth', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { from: '2025-03-02T02:00Z', to: '2025-03-02T07:50Z', speedKn: 0 });
    await postHistory(vessel, { ...TWO_HOURS, speedKn: 10 });

    expect(await getConsumption(vessel)).toMatchObject({ avg_sog: 10, under_way_h: 2 });
  });

  it('do not count a night without fixes as under way when the vessel barely moved', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildPositionAt(0, 0.6)], '2025-03-01T20:00Z');
    await postRecord(vessel, [buildPositionAt(0.1, 0.6)], '2025-03-02T06:00Z');

    expect((await getConsumption(vessel)).under_way_h).toBe(0);
  });
});

describe('l_per_nm', () => {
  it('divides the fuel of all engines by the distance', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, speedKn: 10 });

    expect((await getConsumption(vessel)).l_per_nm).toBe(20);
  });

  it("is not improved by an outage of one engine's meter", async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const [port, starboard] = vessel.engines;

    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100, speedKn: 10, engines: [port] });
    await postHistory(vessel, {
      ...TWO_HOURS,
      to: '2025-03-02T08:50Z',
      flowLph: 100,
      engines: [starboard],
    });

    expect((await getConsumption(vessel)).l_per_nm).toBe(20);
  });

  it('is not improved by an outage that starts and ends within buckets', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...TWO_HOURS, speedKn: 10 });

    await postHistory(vessel, { ...TWO_HOURS, to: '2025-03-02T08:50Z', flowLph: 100 });
    await postHistory(vessel, { ...TWO_HOURS, from: '2025-03-02T09:10Z', flowLph: 100 });

    expect((await getConsumption(vessel)).l_per_nm).toBe(10);
  });

  it("is not improved by a whole day without one engine's meter", async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const passage = { flowLph: 100, speedKn: 10 };

    await postHistory(vessel, { ...passage, from: '2025-02-25T08:00Z', to: '2025-02-25T10:00Z' });
    await postHistory(vessel, {
      ...passage,
      from: '2025-02-27T08:00Z',
      to: '2025-02-27T10:00Z',
      startNm: 20,
      engines: [vessel.engine],
    });

    expect((await getConsumption(vessel, '7d')).l_per_nm).toBe(20);
  });

  it('is null under 0.1 nm', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...TWO_HOURS, flowLph: 100 });

    await postRecord(vessel, [buildPositionAt(0)], '2025-03-02T08:00Z');
    await postRecord(vessel, [buildPositionAt(0.09)], '2025-03-02T08:10Z');

    expect((await getConsumption(vessel)).l_per_nm).toBeNull();
  });

  it('is null, not 0, without measured flow', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { ...TWO_HOURS, speedKn: 10 });

    expect((await getConsumption(vessel)).l_per_nm).toBeNull();
  });
});

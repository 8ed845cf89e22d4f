import { describe, expect, it } from 'vitest';
import { getConsumption, postHistory } from '../support/consumption.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

async function getFlowPoints(vessel, period) {
  return (await getConsumption(vessel, period)).engines[0].points;
}

describe('rolling period', () => {
  it.each([
    ['6h', '2025-03-02T06:00:00.000Z'],
    ['24h', '2025-03-01T12:00:00.000Z'],
    ['7d', '2025-02-23T12:00:00.000Z'],
    ['30d', '2025-01-31T12:00:00.000Z'],
  ])('of %s starts at the 15-minute boundary before its nominal start', async (period, start) => {
    const vessel = await createVessel();

    clock.setTime('2025-03-02T12:14Z');

    expect((await getConsumption(vessel, period)).start_at).toBe(start);
  });

  it('has the share of it that was measured as its coverage', async () => {
    const vessel = await createVessel();

    await postHistory(vessel, { from: '2025-03-02T04:00Z', to: '2025-03-02T07:30Z', flowLph: 100 });

    expect((await getConsumption(vessel, '6h')).coverage_pct).toBe(25);
  });

  it('omits an engine that was removed before it', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T11:00Z', to: '2025-03-02T12:00Z', flowLph: 100 });
    await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

    clock.setTime('2025-03-02T19:00Z');

    expect((await getConsumption(vessel, '6h')).engines).toEqual([]);
  });
});

describe('flow points', () => {
  it.each([
    ['6h', 5, 72],
    ['24h', 15, 96],
    ['7d', 60, 168],
    ['30d', 360, 120],
  ])('of %s are %d minutes apart', async (period, intervalMinutes, pointCount) => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T11:00Z', to: '2025-03-02T12:00Z', flowLph: 100 });

    const consumption = await getConsumption(vessel, period);

    expect(consumption.interval_min).toBe(intervalMinutes);
    expect(consumption.engines[0].points).toHaveLength(pointCount);
  });

  it('are null in a gap of 20 minutes', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T06:00Z', to: '2025-03-02T08:50Z', flowLph: 100 });
    await postHistory(vessel, { from: '2025-03-02T09:10Z', to: '2025-03-02T12:00Z', flowLph: 100 });

    const points = await getFlowPoints(vessel, '6h');

    expect(points.filter((point) => point.flow_lph !== 100)).toEqual([
      { ts: '2025-03-02T08:50:00.000Z', flow_lph: null },
      { ts: '2025-03-02T08:55:00.000Z', flow_lph: null },
      { ts: '2025-03-02T09:00:00.000Z', flow_lph: null },
      { ts: '2025-03-02T09:05:00.000Z', flow_lph: null },
    ]);
  });

  it('average only the measured part of an interval', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T08:00Z', to: '2025-03-02T08:20Z', flowLph: 100 });

    const points = await getFlowPoints(vessel, '7d');

    expect(points.filter((point) => point.flow_lph !== null)).toEqual([
      { ts: '2025-03-02T08:00:00.000Z', flow_lph: 100 },
    ]);
  });

  it('do not end in a gap while the next reading is still due', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T11:00Z', to: '2025-03-02T12:00Z', flowLph: 100 });

    clock.advanceMinutes(9);

    expect((await getFlowPoints(vessel, '6h')).at(-1).flow_lph).toBe(100);
  });

  it('end in a gap once the next reading is overdue', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { from: '2025-03-02T11:00Z', to: '2025-03-02T12:00Z', flowLph: 100 });

    clock.advanceMinutes(16);

    expect((await getFlowPoints(vessel, '6h')).at(-1).flow_lph).toBeNull();
  });
});

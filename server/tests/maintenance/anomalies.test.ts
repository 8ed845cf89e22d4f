import { describe, expect, it } from 'vitest';
import {
  listAlerts,
  listAnomalies,
  postFlows,
  postHours,
  postLevels,
  postNextBatch,
  postTemperatures,
} from '../support/alerts.js';
import {
  buildFlow,
  buildHours,
  buildLevel,
  buildPosition,
  postRecord,
} from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const MINUTES_PER_WEEK = 7 * 24 * 60;

it('lists nothing for a healthy vessel without a temperature sensor', async () => {
  const vessel = await createVessel();
  const readingsPerRecord = Array.from({ length: 120 }, (_, minute) => [
    buildLevel(vessel.tank, 150 - minute / 600),
    buildFlow(vessel.engine, 100),
    buildHours(vessel.engine, 1000 + minute / 60),
  ]);

  await postNextBatch(vessel, readingsPerRecord);

  expect(await listAnomalies(vessel)).toEqual([]);
});

describe('several anomalies', () => {
  async function createVesselWithAnomalies() {
    const vessel = await createVessel();
    await postLevels(vessel, [150, 0]);
    await postFlows(vessel, [450, 450, 450]);
    await postHours(vessel, [1000, 0]);
    return vessel;
  }

  it('are listed newest first', async () => {
    const anomalies = await listAnomalies(await createVesselWithAnomalies());

    expect(anomalies.map(({ kind }) => kind)).toEqual([
      'hour_counter_decrease',
      'flow_spike',
      'level_drop_to_zero',
    ]);
  });

  it('expire after 7 days', async () => {
    const vessel = await createVesselWithAnomalies();

    clock.advanceMinutes(MINUTES_PER_WEEK + 1);

    expect(await listAnomalies(vessel)).toEqual([]);
  });

  it('are omitted for removed equipment, whose sensors do not become stale', async () => {
    const vessel = await createVesselWithAnomalies();

    await vessel.client.delete(`/tanks/${vessel.tank.id}`).expect(204);
    await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);
    clock.advanceMinutes(60);
    await postRecord(vessel, [buildPosition()]).expect(202);

    expect(await listAnomalies(vessel)).toEqual([]);
  });
});

describe('engine alerts', () => {
  it('lists an old flow spike alert that has a recent episode', async () => {
    const vessel = await createVessel();
    await postFlows(vessel, [450, 450, 450]);
    clock.advanceMinutes(2 * MINUTES_PER_WEEK);

    await postFlows(vessel, [450, 450, 450]);

    expect(await listAnomalies(vessel)).toMatchObject([
      {
        kind: 'flow_spike',
        occurred_at: '2025-03-16T12:06:00.000Z',
        occurrence_count: 2,
        evidence: { condition: 'maximum', flow_lph: 450, max_flow_lph: 400 },
      },
    ]);
  });

  it('combines the temperature alerts of an engine', async () => {
    const vessel = await createVessel();

    await postTemperatures(vessel, [96, 96, 96, 80, 99, 99, 99]);

    const [latestAlert] = await listAlerts(vessel);
    expect(await listAnomalies(vessel)).toMatchObject([
      {
        kind: 'engine_temp',
        alert_id: latestAlert.id,
        occurrence_count: 2,
        evidence: { temp_c: 99 },
      },
    ]);
  });
});

describe('level_drop_to_zero', () => {
  it('counts the drops and gives the latest as evidence', async () => {
    const vessel = await createVessel();

    await postLevels(vessel, [150, 0, 0, 149, 0]);

    expect(await listAnomalies(vessel)).toMatchObject([
      {
        ref_id: vessel.tank.id,
        occurred_at: '2025-03-02T12:05:00.000Z',
        occurrence_count: 2,
        evidence: { previous_level_m3: 149, previous_ts: '2025-03-02T12:04:00.000Z' },
      },
    ]);
  });

  it('lists nothing for a tank that empties gradually', async () => {
    const vessel = await createVessel();

    await postLevels(vessel, [30, 14.9, 0]);

    expect(await listAnomalies(vessel)).toEqual([]);
  });

  it('lists nothing for a tank that emptied during a gap of over an hour', async () => {
    const vessel = await createVessel();
    await postLevels(vessel, [150]);

    clock.advanceMinutes(60);
    await postLevels(vessel, [0]);

    expect(await listAnomalies(vessel)).toEqual([]);
  });
});

describe('hour_counter_decrease', () => {
  it('compares with the previous reading, however old', async () => {
    const vessel = await createVessel();
    await postHours(vessel, [12_482]);

    clock.advanceMinutes(2 * MINUTES_PER_WEEK);
    await postHours(vessel, [3, 3.1]);

    expect(await listAnomalies(vessel)).toMatchObject([
      {
        ref_id: vessel.engine.id,
        occurrence_count: 1,
        evidence: { running_hours: 3, previous_running_hours: 12_482 },
      },
    ]);
  });

  it.each([
    { hours: 999.91, expectedCount: 0 },
    { hours: 999.9, expectedCount: 1 },
  ])('lists $expectedCount for a step from 1,000 to $hours', async ({ hours, expectedCount }) => {
    const vessel = await createVessel();

    await postHours(vessel, [1000, hours]);

    expect(await listAnomalies(vessel)).toHaveLength(expectedCount);
  });
});

import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { listAnomalies, postLevels } from '../support/alerts.js';
import { postRecords } from '../support/consumption.js';
import { buildFlow, buildLevel, buildRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

/** Posts a record every 10 minutes up to now. `getLevels` returns a level per reporting tank. */
async function createReportingVessel({
  durationMinutes = 360,
  flowLph = 600,
  tanks = [{ capacity_m3: 300 }],
  getLevels = () => [150],
} = {}) {
  const vessel = await createVessel({ tanks, engines: [{ max_flow_lph: 2000 }] });
  const records = range(0, durationMinutes + 1, 10).map((minutesAgo) => {
    const levels = getLevels(minutesAgo).map((level, index) =>
      buildLevel(vessel.tanks[index], level),
    );
    const readings = [...levels, buildFlow(vessel.engine, flowLph)];
    return buildRecord(vessel, readings, clock.getMinutesAgo(minutesAgo));
  });
  await postRecords(vessel, records);
  return vessel;
}

const TWO_TANKS = [{ capacity_m3: 200 }, { capacity_m3: 100 }];

it('lists a total level that is constant for 6 hours, with its evidence', async () => {
  const vessel = await createReportingVessel({ tanks: TWO_TANKS, getLevels: () => [120, 30.5] });

  expect(await listAnomalies(vessel)).toEqual([
    {
      kind: 'unchanged_level',
      occurred_at: '2025-03-02T12:00:00.000Z',
      evidence: {
        level_m3: 150.5,
        consumed_l: 3600,
        started_at: '2025-03-02T06:00:00.000Z',
        duration_h: 6,
      },
    },
  ]);
});

it('counts only the whole buckets after the last change', async () => {
  const vessel = await createReportingVessel({
    durationMinutes: 600,
    getLevels: (minutesAgo) => [minutesAgo > 430 ? 152 : 150],
  });

  expect(await listAnomalies(vessel)).toMatchObject([
    { evidence: { started_at: '2025-03-02T04:50:00.000Z', consumed_l: 4200 } },
  ]);
});

it('treats a variation within 0.1% of capacity as noise', async () => {
  const vessel = await createReportingVessel({
    getLevels: (minutesAgo) => [minutesAgo % 20 === 0 ? 150 : 150.25],
  });

  expect(await listAnomalies(vessel)).toMatchObject([{ kind: 'unchanged_level' }]);
});

it('ends when the level changes', async () => {
  const vessel = await createReportingVessel();

  await postLevels(vessel, [146.4]);

  expect(await listAnomalies(vessel)).toEqual([]);
});

it.each([
  ['a level that is constant for under 6 hours', { durationMinutes: 350 }],
  ['consumption of exactly 1% of capacity', { flowLph: 500 }],
  [
    'one idle tank while another supplies the engine',
    { tanks: TWO_TANKS, getLevels: (minutesAgo) => [120, 30 + minutesAgo / 100] },
  ],
  ['a second tank that has never reported', { tanks: TWO_TANKS, getLevels: () => [120] }],
  ['a vessel without tanks', { tanks: [], getLevels: () => [] }],
])('lists nothing for %s', async (_condition, options) => {
  const vessel = await createReportingVessel(options);

  expect(await listAnomalies(vessel)).toEqual([]);
});

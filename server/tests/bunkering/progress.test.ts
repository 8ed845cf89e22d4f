import { expect, it } from 'vitest';
import { calculateProgress } from '../../src/bunkering/progress.js';
import { MS_PER_MINUTE } from '../../src/utils/time.js';
import { buildTank } from './levelSeries.js';

/** Returns the progress of a delivery of 100 m³ at `minute`. */
function getProgressAt(minute, ...levelsByTank) {
  const tanks = levelsByTank.map((levels) => buildTank(levels));
  return calculateProgress(tanks, 100, new Date(minute * MS_PER_MINUTE));
}

it('projects a steady delivery', () => {
  expect(getProgressAt(4, [50, 51, 52, 53, 54])).toEqual({
    delivered_pct: 4,
    flow_rate_m3_h: 60,
    remaining_minutes: 96,
    expected_fill_pct: 50,
  });
});

it('adds the flow rates of the tanks', () => {
  expect(getProgressAt(2, [50, 51, 52], [10, 10.5, 11]).flow_rate_m3_h).toBe(90);
});

it('takes the flow rate from the last five minutes', () => {
  expect(getProgressAt(7, [50, 60, 70, 71, 72, 73, 74, 75]).flow_rate_m3_h).toBe(60);
});

it('gives a flow rate for readings ten minutes apart', () => {
  expect(getProgressAt(10, { 0: 50, 10: 55 }).flow_rate_m3_h).toBe(30);
});

it.each([
  ['before the second reading', 0, [50]],
  ['across a gap', 16, { 0: 50, 16: 70 }],
  ['from stale readings', 12, [50, 51]],
])('gives no flow rate %s', (_description, minute, levels) => {
  expect(getProgressAt(minute, levels).flow_rate_m3_h).toBeNull();
});

it.each([
  ['constant', [60, 60]],
  ['falling', [60, 59]],
  ['rising by a litre a minute', [60, 60.001]],
])('gives no remaining time while the level is %s', (_description, levels) => {
  expect(getProgressAt(1, levels).remaining_minutes).toBeNull();
});

it('expects the current fill once more than the declared volume has arrived', () => {
  expect(getProgressAt(1, [50, 180])).toMatchObject({
    remaining_minutes: 0,
    expected_fill_pct: 60,
  });
});

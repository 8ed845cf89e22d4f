import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildLevelCurve } from '../../src/bunkering/levelCurve.js';
import { findDropWarnings } from '../../src/bunkering/levelDrops.js';
import { MS_PER_MINUTE } from '../../src/utils/time.js';
import { buildTank } from './levelSeries.js';

function buildCurve(...levelsByTank) {
  const tanks = levelsByTank.map((levels) => buildTank(levels));
  const startLevel = tanks.reduce((total, tank) => total + tank.startLevel.value, 0);
  const curve = buildLevelCurve(
    { timestampMs: 0, value: startLevel },
    tanks.map((tank) => tank.levels),
    findDropWarnings(tanks).warnings,
  );
  return curve.map((point) => ({ ...point, minute: point.ts.getTime() / MS_PER_MINUTE }));
}

it('sums tanks that report at different times', () => {
  expect(buildCurve({ 0: 50, 2: 60, 4: 70 }, { 0: 10, 3: 15, 4: 20 })).toMatchObject([
    { minute: 0, level_m3: 60 },
    { minute: 2, level_m3: 70 },
    { minute: 3, level_m3: 75 },
    { minute: 4, level_m3: 90 },
  ]);
});

it('flags a point that follows over 15 minutes without readings', () => {
  const curve = buildCurve({ 0: 50, 15: 60, 31: 70 });

  expect(curve.map((point) => point.follows_gap)).toEqual([false, false, true]);
});

describe('downsampling', () => {
  const buildRisingLevels = () => Array.from({ length: 2500 }, (_, minute) => minute / 10);

  it('keeps a small drop within a rise', () => {
    const curve = buildCurve(buildRisingLevels().with(1010, 100.6));

    const dropIndex = curve.findIndex((point) => point.is_drop);
    expect(curve.slice(dropIndex - 1, dropIndex + 1)).toMatchObject([
      { minute: 1009, level_m3: 100.9 },
      { minute: 1010, level_m3: 100.6 },
    ]);
  });

  it('keeps both ends of a gap', () => {
    const entries = [...buildRisingLevels().entries()].toSpliced(1011, 19);

    const curve = buildCurve(Object.fromEntries(entries));

    const gapEnds = curve.filter(
      (point, index) => point.follows_gap || curve[index + 1]?.follows_gap,
    );
    expect(gapEnds).toMatchObject([{ minute: 1010 }, { minute: 1030 }]);
  });

  it('gives at most 300 points from the start level to the last level', () => {
    const stepArbitrary = fc.tuple(
      fc.integer({ min: 1, max: 30 }),
      fc.integer({ min: -2, max: 3 }),
    );
    const property = fc.property(fc.array(stepArbitrary, { minLength: 1000 }), (steps) => {
      const levels = { 0: 50 };
      let [minute, level] = [0, 50];
      for (const [intervalMinutes, change] of steps) {
        minute += intervalMinutes;
        level += change;
        levels[minute] = level;
      }

      const curve = buildCurve(levels);

      expect(curve.length).toBeLessThanOrEqual(300);
      expect([curve[0].level_m3, curve.at(-1).level_m3]).toEqual([50, level]);
    });
    fc.assert(property, { numRuns: 20 });
  });
});

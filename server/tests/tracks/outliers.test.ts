import { pairs, range } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { removeOutliers } from '../../src/tracks/outliers.js';
import { isPositionJump } from '../../src/utils/geodesy.js';
import { buildFix, buildVoyage } from './fixes.js';

function displaceFixes(fixes, indexes, lat = 10) {
  return fixes.map((fix, index) => (indexes.includes(index) ? { ...fix, lat } : fix));
}

function listRemovedIndexes(fixes) {
  const keptFixes = new Set(removeOutliers(fixes));
  return range(fixes.length).filter((index) => !keptFixes.has(fixes[index]));
}

it.each([
  ['nothing from a plausible track', []],
  ['a single outlier', [4]],
  ['a run of outliers', [2, 3, 4]],
  ['a run that is longer than the track on either side', [3, 4, 5, 6]],
  ['a wrong first fix', [0]],
  ['a wrong first run', [0, 1, 2]],
  ['a wrong last fix', [9]],
  ['alternating outliers', [1, 3, 5, 7]],
])('removes %s', (_description, indexes) => {
  expect(listRemovedIndexes(displaceFixes(buildVoyage(10), indexes))).toEqual(indexes);
});

it('removes all of a 30-minute run that is 6 nm off', () => {
  const fixes = displaceFixes(buildVoyage(100), range(30, 60), 0.1);

  expect(listRemovedIndexes(fixes)).toEqual(range(30, 60));
});

it('joins the track across 50 scattered outliers', () => {
  const fixes = buildVoyage(70).map((fix, index) =>
    index >= 10 && index < 60 ? { ...fix, lat: index } : fix,
  );

  expect(listRemovedIndexes(fixes)).toEqual(range(10, 60));
});

it('removes a wrong first fix after a gap', () => {
  const fixes = displaceFixes(buildVoyage(700).toSpliced(60, 600), [60], 1);

  expect(listRemovedIndexes(fixes)).toEqual([60]);
});

it('removes a wrong last fix before a gap', () => {
  const fixes = displaceFixes(buildVoyage(661).toSpliced(60, 600), [59], 1);

  expect(listRemovedIndexes(fixes)).toEqual([59]);
});

it('keeps both sides of a lasting 1.2 nm step', () => {
  const fixes = displaceFixes(buildVoyage(100), range(60, 100), 0.02);

  expect(listRemovedIndexes(fixes)).toEqual([60]);
});

it('keeps the newer of two fixes that disagree', () => {
  expect(listRemovedIndexes([buildFix(0, 100), buildFix(1, 110)])).toEqual([0]);
});

it('keeps a crossing of the antimeridian', () => {
  expect(listRemovedIndexes([buildFix(0, 179.99), buildFix(10, -179.99)])).toEqual([]);
});

it('removes exactly the displaced fixes while they are a minority', () => {
  fc.assert(
    fc.property(fc.subarray(range(41), { maxLength: 20 }), (indexes) => {
      expect(listRemovedIndexes(displaceFixes(buildVoyage(41), indexes))).toEqual(indexes);
    }),
  );
});

it('leaves no jump in any track', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50), { minLength: 30 }), (offsets) => {
      const fixes = offsets.map((offset, minute) => buildFix(minute, 100 + offset / 1000));

      const jumps = pairs(removeOutliers(fixes)).filter(([start, end]) =>
        isPositionJump(start, end),
      );

      expect(jumps).toEqual([]);
    }),
  );
});

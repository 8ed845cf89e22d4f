import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { simplifyTrack } from '../../src/tracks/simplification.js';
import { buildFix, buildVoyage } from './fixes.js';

const getMinute = (point) => point.ts.getTime() / 60_000;

it('keeps every fix of a track with 1,000', () => {
  expect(simplifyTrack(buildVoyage(1000))).toHaveLength(1000);
});

it('gives at most 1,000 points for a track that turns at every fix', () => {
  const fixes = range(20_000).map((index) => buildFix(index / 2, 100 + (index % 2) * 0.0001));

  expect(simplifyTrack(fixes).length).toBeLessThanOrEqual(1000);
});

it('keeps the first fix, a corner and the last fix', () => {
  const fixes = range(3000).map((minute) =>
    buildFix(minute, 100 + minute * 0.003, Math.abs(minute - 1234) * 0.003),
  );

  expect(simplifyTrack(fixes).map(getMinute)).toEqual(expect.arrayContaining([0, 1234, 2999]));
});

it('keeps both ends of a gap and flags no other point', () => {
  const points = simplifyTrack(buildVoyage(3000).toSpliced(1101, 60));

  const gapEnds = points.filter(
    (point, index) => point.follows_gap || points[index + 1]?.follows_gap,
  );

  expect(gapEnds.map(getMinute)).toEqual([1100, 1161]);
});

it('does not flag an interval of exactly one hour', () => {
  expect(simplifyTrack([buildFix(0, 100), buildFix(60, 100.1)])[1].follows_gap).toBe(false);
});

it('keeps the same fixes of a track that is moved across the antimeridian', () => {
  const fixes = buildVoyage(3000);
  const movedFixes = fixes.map((fix) => ({ ...fix, lon: ((fix.lon + 256) % 360) - 180 }));

  expect(simplifyTrack(movedFixes).map(getMinute)).toEqual(simplifyTrack(fixes).map(getMinute));
});

import { expect, it } from 'vitest';
import { buildPositionSegments, isSteadySpeed } from '../../src/consumption/distance.js';

it.each([
  [10.5, true],
  [6, false],
])('judges a segment from 10 kn to %d kn as steady: %s', (endSpeedKn, expected) => {
  const segments = buildPositionSegments([
    { timestampMs: 0, lat: 0, lon: 100, sog_kn: 10 },
    { timestampMs: 600_000, lat: 0.026, lon: 100, sog_kn: endSpeedKn },
  ]);

  expect(isSteadySpeed(segments, 9.4)).toBe(expected);
});

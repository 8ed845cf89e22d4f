import fc from 'fast-check';
import { computeBounds } from '@/utils/map/geoBounds';

const toCoordinates = (pairs) => pairs.map(([lat, lon]) => ({ lat, lon }));

it('returns null without coordinates', () => {
  expect(computeBounds([])).toBeNull();
});

it('gives a single position a span of 0.1°', () => {
  expect(computeBounds([{ lat: 0, lon: 0 }])).toEqual({
    south: -0.05,
    north: 0.05,
    west: -0.05,
    east: 0.05,
  });
});

it('spans the prime meridian directly', () => {
  const bounds = computeBounds(
    toCoordinates([
      [50, -4],
      [52, 3],
      [51, 1],
    ]),
  );

  expect(bounds).toEqual({ south: 50, north: 52, west: -4, east: 3 });
});

it('spans the antimeridian from Fiji to Hawaii', () => {
  const bounds = computeBounds(
    toCoordinates([
      [21, -157],
      [0, -179],
      [-18, 178],
    ]),
  );

  expect(bounds).toEqual({ south: -18, north: 21, west: 178, east: 203 });
});

it('limits the latitude to the range of the Mercator projection', () => {
  expect(
    computeBounds(
      toCoordinates([
        [80, 0],
        [90, 10],
      ]),
    ).north,
  ).toBe(85);
});

it('finds the same width wherever a route lies on the globe', () => {
  const offsets = fc.array(fc.integer({ min: 0, max: 170 }));
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), offsets, (start, innerOffsets) => {
      const longitudes = [170, ...innerOffsets, 0].map((offset) => ((start + offset) % 360) - 180);

      const { west, east } = computeBounds(longitudes.map((lon) => ({ lat: 0, lon })));

      expect([west, east - west]).toEqual([start - 180, 170]);
    }),
  );
});

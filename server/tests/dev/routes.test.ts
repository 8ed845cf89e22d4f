import { createRequire } from 'node:module';
import { pairs, range } from 'd3-array';
import { geoContains, geoInterpolate } from 'd3-geo';
import { feature } from 'topojson-client';
import { expect, it } from 'vitest';
import { DEMO_FLEET } from '../../dev/demo/fleet.js';

const POINTS_PER_LEG = 50;

const topology = createRequire(import.meta.url)('world-atlas/land-10m.json');
const isInRegion = ([lon, lat]) => lon > 104 && lon < 112 && lat > -8 && lat < -3;
const land = {
  type: 'MultiPolygon',
  coordinates: feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => geometry.coordinates)
    .filter(([outline]) => outline.some(isInRegion)),
};

function listLegPoints([from, to]) {
  const interpolate = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  return range(POINTS_PER_LEG + 1).map((index) => interpolate(index / POINTS_PER_LEG));
}

it('uses a coastline that has Jakarta on land', () => {
  expect(geoContains(land, [106.83, -6.18])).toBe(true);
});

it.each(DEMO_FLEET)('keeps $settings.name on water', ({ routes }) => {
  const points = routes.flatMap((route) => pairs(route)).flatMap(listLegPoints);

  expect(points.filter((point) => geoContains(land, point))).toEqual([]);
});

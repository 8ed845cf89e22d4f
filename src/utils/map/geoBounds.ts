import { extent, least, pairs } from 'd3-array';

export type Coordinate = { lat: number; lon: number };

/** `east` exceeds `west`, so one of them is beyond ±180 when the bounds cross the antimeridian. */
export type GeoBounds = { south: number; north: number; west: number; east: number };

export const FULL_CIRCLE_DEG = 360;

/** About 6 nm. A single position would otherwise be fitted at the maximum zoom. */
const MIN_SPAN_DEG = 0.1;
const MAX_MERCATOR_LAT = 85;
const SIMILARITY_TOLERANCE_RATIO = 0.02;

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon + Math.round((referenceLon - lon) / FULL_CIRCLE_DEG) * FULL_CIRCLE_DEG;
}

/** Returns the narrowest bounds around `coordinates`, or null when there are none. */
export function computeBounds(coordinates: Coordinate[]): GeoBounds | null {
  const [minLat, maxLat] = extent(coordinates, ({ lat }) =>
    Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)),
  );
  if (minLat === undefined) return null;

  const [south, north] = widenToMinimumSpan([minLat, maxLat]);
  const [west, east] = widenToMinimumSpan(findLongitudeRange(coordinates.map(({ lon }) => lon)));
  return { south, north, west, east };
}

/** True when no edge differs by more than SIMILARITY_TOLERANCE_RATIO of the longer side of `first`. */
export function areBoundsSimilar(first: GeoBounds, second: GeoBounds): boolean {
  const longerSpanDeg = Math.max(first.north - first.south, first.east - first.west);
  return (['south', 'north', 'west', 'east'] as const).every(
    (edge) => Math.abs(first[edge] - second[edge]) <= longerSpanDeg * SIMILARITY_TOLERANCE_RATIO,
  );
}

type DegreeRange = [number, number];

/** The narrowest range is the circle without its widest empty interval. */
function findLongitudeRange(longitudes: number[]): DegreeRange {
  const sorted = [...longitudes].sort((first, second) => first - second);
  const directRange: DegreeRange = [Math.min(...sorted), Math.max(...sorted)];
  const crossingRanges = pairs(sorted, (east, west): DegreeRange => [west, east + FULL_CIRCLE_DEG]);
  return least([directRange, ...crossingRanges], ([west, east]) => east - west) ?? directRange;
}

function widenToMinimumSpan([start, end]: DegreeRange): DegreeRange {
  const marginDeg = Math.max(0, MIN_SPAN_DEG - (end - start)) / 2;
  return [start - marginDeg, end + marginDeg];
}

import simplify from 'simplify-js';
import type { PositionFix } from '../readings/types.js';
import { MS_PER_HOUR } from '../utils/time.js';
import type { TrackPoint } from './schemas.js';

const MAX_POINT_COUNT = 1000;
const MAX_CONTINUOUS_INTERVAL_MS = MS_PER_HOUR;

/** About one metre. */
const INITIAL_TOLERANCE_DEG = 0.00001;
const TOLERANCE_GROWTH_FACTOR = 1.5;
const FULL_CIRCLE_DEG = 360;

/** Douglas-Peucker is quadratic, and recurses once per vertex, on a line that zigzags. */
const MAX_SECTION_VERTEX_COUNT = 250;

/** `x` is the longitude, continued beyond ±180 across the antimeridian; `y` is the latitude. */
type Vertex = { x: number; y: number; fix: PositionFix; followsGap: boolean };

/** Returns at most MAX_POINT_COUNT points, keeping the shape and both ends of every gap. */
export function simplifyTrack(fixes: PositionFix[]): TrackPoint[] {
  let vertices = projectFixes(fixes);
  let toleranceDeg = INITIAL_TOLERANCE_DEG;
  while (vertices.length > MAX_POINT_COUNT && toleranceDeg < FULL_CIRCLE_DEG) {
    vertices = simplifyVertices(vertices, toleranceDeg);
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  }

  return vertices.map(({ fix, followsGap }) => ({
    ts: new Date(fix.timestampMs),
    lat: fix.lat,
    lon: fix.lon,
    sog_kn: fix.sog_kn,
    follows_gap: followsGap,
  }));
}

function projectFixes(fixes: PositionFix[]): Vertex[] {
  const vertices: Vertex[] = [];
  for (const fix of fixes) {
    const previous = vertices.at(-1) ?? { x: fix.lon, fix };
    const wrapCount = Math.round((previous.x - fix.lon) / FULL_CIRCLE_DEG);
    vertices.push({
      x: fix.lon + wrapCount * FULL_CIRCLE_DEG,
      y: fix.lat,
      fix,
      followsGap: fix.timestampMs - previous.fix.timestampMs > MAX_CONTINUOUS_INTERVAL_MS,
    });
  }
  return vertices;
}

function simplifyVertices(vertices: Vertex[], toleranceDeg: number): Vertex[] {
  // simplify-js returns a subset of its input, which its types do not express.
  return splitIntoSections(vertices).flatMap(
    (section) => simplify(section, toleranceDeg) as Vertex[],
  );
}

function splitIntoSections(vertices: Vertex[]): Vertex[][] {
  const sections: Vertex[][] = [];
  for (const vertex of vertices) {
    const section = sections.at(-1);
    if (!section || vertex.followsGap || section.length === MAX_SECTION_VERTEX_COUNT) {
      sections.push([vertex]);
    } else {
      section.push(vertex);
    }
  }
  return sections;
}

import { extent, pairs } from 'd3-array';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import { getDurationMs, intersectRanges, type TimeRange } from '../readings/timeRanges.js';
import type { PositionFix } from '../readings/types.js';
import { calculateDistanceNm, isPositionJump } from '../utils/geodesy.js';
import { MS_PER_HOUR } from '../utils/time.js';
import { MIN_UNDER_WAY_SPEED_KN } from './operatingModes.js';

const MAX_DRIFT_DISTANCE_NM = 0.05;
const MAX_STEADY_SPEED_SPREAD_KN = 2;

/** The time between two consecutive fixes. `speedKn` is 0 for a jump and for GPS drift. */
export type PositionSegment = TimeRange & { speedKn: number; reportedSpeedsKn: (number | null)[] };

type DistanceIntegral = { distance_nm: number | null; moving_ms: number; under_way_ms: number };

/** `fixes` are in timestamp order. */
export function buildPositionSegments(fixes: PositionFix[]): PositionSegment[] {
  return pairs(fixes, (start, end) => {
    const durationH = (end.timestampMs - start.timestampMs) / MS_PER_HOUR;
    return {
      startMs: start.timestampMs,
      endMs: end.timestampMs,
      speedKn: calculateTravelledDistanceNm(start, end) / durationH,
      reportedSpeedsKn: [start.sog_kn, end.sog_kn],
    };
  });
}

/** `distance_nm` is null unless a segment starts in `range` or adds distance to it. */
export function integrateDistance(segments: PositionSegment[], range: TimeRange): DistanceIntegral {
  const integral: DistanceIntegral = { distance_nm: null, moving_ms: 0, under_way_ms: 0 };
  for (const segment of segments) {
    const part = intersectRanges(segment, range);
    const isMoving = segment.speedKn > 0;
    if (!part || (!isMoving && segment.startMs < range.startMs)) continue;

    const durationMs = getDurationMs(part);
    integral.distance_nm ??= 0;
    integral.distance_nm += (segment.speedKn * durationMs) / MS_PER_HOUR;
    if (isMoving) integral.moving_ms += durationMs;
    if (segment.speedKn >= MIN_UNDER_WAY_SPEED_KN) integral.under_way_ms += durationMs;
  }
  return integral;
}

/** True when `segments` have no gap and their speeds, with `meanSpeedKn`, lie close together. */
export function isSteadySpeed(segments: PositionSegment[], meanSpeedKn: number): boolean {
  if (segments.some((segment) => getDurationMs(segment) > MAX_READING_GAP_MS)) return false;

  // Over a few seconds, the receiver's speed is far less noisy than one derived from two fixes.
  const speedsKn = segments.flatMap(({ reportedSpeedsKn, speedKn }) =>
    reportedSpeedsKn.map((reportedKn) => reportedKn ?? speedKn),
  );
  const [minSpeedKn = 0, maxSpeedKn = 0] = extent([meanSpeedKn, ...speedsKn]);
  return maxSpeedKn - minSpeedKn <= MAX_STEADY_SPEED_SPREAD_KN;
}

function calculateTravelledDistanceNm(start: PositionFix, end: PositionFix): number {
  const distanceNm = calculateDistanceNm(start, end);
  const isDrift = distanceNm < MAX_DRIFT_DISTANCE_NM && isStationary(start) && isStationary(end);
  return isDrift || isPositionJump(start, end) ? 0 : distanceNm;
}

function isStationary(fix: PositionFix): boolean {
  return fix.sog_kn !== null && fix.sog_kn < MIN_UNDER_WAY_SPEED_KN;
}

import { greatest } from 'd3-array';
import { BUCKET_MS } from '../../consumption/rollups/rollup.js';
import type { TimeRange } from '../../readings/timeRanges.js';
import { MS_PER_DAY } from '../../utils/time.js';
import { calculateToleranceM3 } from '../tolerance.js';
import type { AdjustedPoint } from './adjustedSeries.js';
import { fitRamp } from './rampFit.js';
import {
  buildWindows,
  getMedianM3,
  REFERENCE_POINT_COUNT,
  sliceUpTo,
  type Window,
} from './windows.js';

/** The longest time between a reference and the points that are compared with it. */
export const MAX_COMPARISON_MS = MS_PER_DAY;

/** The points after a detection that can still add to its amount. */
const FOLLOWING_POINT_COUNT = 12;
/** Replaces FOLLOWING_POINT_COUNT for a fall that has not ended by then. */
const EXTENDED_FOLLOWING_POINT_COUNT = 48;

/** A fall of the adjusted stock by `lossM3`, during which `transferredM3` was also transferred. */
export type Decrease = TimeRange & { lossM3: number; transferredM3: number; toleranceM3: number };

type Fall = TimeRange & { laterPoints: AdjustedPoint[] };

/** Returns the decreases of one series in order. A long leak gives several adjacent ones. */
export function findDecreases(points: AdjustedPoint[]): Decrease[] {
  const windows = buildWindows(points);
  const decreases: Decrease[] = [];
  for (const current of windows) {
    const previousEndMs = decreases.at(-1)?.endMs ?? -Infinity;
    const earliestMs = Math.max(previousEndMs, current.point.timestampMs - MAX_COMPARISON_MS);
    const lastIndex = current.index - current.confirmationCount;
    const references = sliceUpTo(windows, lastIndex, MAX_COMPARISON_MS / BUCKET_MS).filter(
      (reference) => {
        const firstPoint = points[getFirstIndex(reference)];
        return firstPoint && firstPoint.timestampMs >= earliestMs;
      },
    );

    const reference = greatest(references, (window) => calculateExcessM3(window, current));
    if (reference && calculateExcessM3(reference, current) > 0) {
      const decrease = measureDecrease(points, reference, current, previousEndMs);
      if (decrease) decreases.push(decrease);
    }
  }
  return decreases;
}

function getFirstIndex(reference: Window): number {
  return reference.index + 1 - REFERENCE_POINT_COUNT;
}

/** Positive when every recent point is below the reference by more than the tolerance. */
function calculateExcessM3(reference: Window, current: Window): number {
  return reference.medianM3 - current.highestRecentM3 - getToleranceM3(reference, current);
}

function getToleranceM3(reference: Window, current: Window): number {
  const consumedM3 = current.point.consumedM3 - reference.point.consumedM3;
  const transferredM3 = current.point.transferredM3 - reference.point.transferredM3;
  return calculateToleranceM3({
    capacityM3: current.point.capacityM3,
    isUnderWay: reference.isUnderWay || current.isUnderWay,
    standardErrorM3: Math.max(reference.noiseM3, current.noiseM3),
    meteredM3: consumedM3 + transferredM3,
  });
}

/** A fall is followed to its end, because a remainder within the tolerance would go uncounted. */
function locateFall(points: AdjustedPoint[], reference: Window, current: Window): Fall | undefined {
  const fall = fitFall(points, reference, current, FOLLOWING_POINT_COUNT);
  const hasEnded = fall && fall.laterPoints.length >= REFERENCE_POINT_COUNT;
  return hasEnded ? fall : fitFall(points, reference, current, EXTENDED_FOLLOWING_POINT_COUNT);
}

/**
 * Returns the time of the fall, fitted from the reference to beyond the detection, and the points
 * after it. The fit stops before a refill, a departure or an arrival, which all shift the levels.
 */
function fitFall(
  points: AdjustedPoint[],
  reference: Window,
  current: Window,
  followingPointCount: number,
): Fall | undefined {
  const refillM3 = current.highestRecentM3 + getToleranceM3(reference, current);
  const stopIndex = points.findIndex(
    (point, index) =>
      index > current.index &&
      (index > current.index + followingPointCount ||
        point.adjustedStockM3 > refillM3 ||
        point.isUnderWay !== current.point.isUnderWay),
  );
  const firstIndex = getFirstIndex(reference);
  const fittedPoints = points.slice(firstIndex, stopIndex < 0 ? undefined : stopIndex);
  const ramp = fitRamp(
    fittedPoints.map(({ timestampMs }, offset) => ({
      timestampMs,
      value: getMedianFilteredM3(points, firstIndex + offset),
    })),
  );
  return (
    ramp && {
      ...ramp,
      laterPoints: fittedPoints.filter((point) => point.timestampMs >= ramp.endMs),
    }
  );
}

/** Compares the medians on both sides of the fall, using no point before `earliestMs`. */
function measureDecrease(
  points: AdjustedPoint[],
  reference: Window,
  current: Window,
  earliestMs: number,
): Decrease | null {
  const fall = locateFall(points, reference, current);
  if (!fall) return null;

  const { startMs, endMs, laterPoints } = fall;
  const earlierPoints = points
    .filter(({ timestampMs }) => timestampMs >= earliestMs && timestampMs <= startMs)
    .slice(-REFERENCE_POINT_COUNT);
  const lossM3 = getMedianM3(earlierPoints) - getMedianM3(laterPoints);
  const transferredM3 =
    (laterPoints.at(0)?.transferredM3 ?? 0) - (earlierPoints.at(-1)?.transferredM3 ?? 0);
  const toleranceM3 = getToleranceM3(reference, current);
  return lossM3 > toleranceM3 ? { startMs, endMs, lossM3, transferredM3, toleranceM3 } : null;
}

/** The median of a point and its two neighbours removes a spike and leaves a fall unchanged. */
function getMedianFilteredM3(points: AdjustedPoint[], index: number): number {
  const radius = index > 0 && index < points.length - 1 ? 1 : 0;
  return getMedianM3(points.slice(index - radius, index + radius + 1));
}

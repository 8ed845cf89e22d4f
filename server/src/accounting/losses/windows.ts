import { max, mean, median } from 'd3-array';
import { listNoiseResiduals } from '../tolerance.js';
import type { AdjustedPoint } from './adjustedSeries.js';

// A point covers a quarter of an hour.
export const REFERENCE_POINT_COUNT = 4;
const MIN_CONFIRMATION_POINT_COUNT = 3;
/** With fewer readings, the first waves of a rough sea can all read low. */
const MIN_CONFIRMATION_READING_COUNT = 9;
/** Over this many points, a rough sea shows in the noise estimate whatever the reading count. */
const MAX_CONFIRMATION_POINT_COUNT = 6;
/** The short window follows a change of sea state; the long one prevents a chance underestimate. */
const NOISE_POINT_COUNTS = [8, 24];

/** Of normally distributed noise with a standard deviation of 1. */
const MEAN_ABSOLUTE_DEVIATION = 0.7979;

/** A point with statistics of the points up to it. */
export type Window = {
  index: number;
  point: AdjustedPoint;
  medianM3: number;
  /** The number of recent points that must all be below a reference. */
  confirmationCount: number;
  highestRecentM3: number;
  noiseM3: number;
  isUnderWay: boolean;
};

export function buildWindows(points: AdjustedPoint[]): Window[] {
  const valuesM3 = points.map((point) => point.adjustedStockM3);
  const residualsM3 = listNoiseResiduals(valuesM3);
  return points.map((point, index) => {
    // A residual spans three points, so the one that ends at `index` is at `index - 2`.
    const deviationM3 = max(NOISE_POINT_COUNTS, (count) =>
      mean(sliceUpTo(residualsM3, index - 2, count)),
    );
    const recentPoints = sliceUpTo(points, index, REFERENCE_POINT_COUNT);
    const readingsPerPoint = mean(recentPoints, ({ readingCount }) => readingCount) ?? 1;
    const requiredPointCount = Math.ceil(MIN_CONFIRMATION_READING_COUNT / readingsPerPoint);
    const confirmationCount = Math.min(
      Math.max(requiredPointCount, MIN_CONFIRMATION_POINT_COUNT),
      MAX_CONFIRMATION_POINT_COUNT,
    );
    return {
      index,
      point,
      medianM3: getMedianM3(recentPoints),
      confirmationCount,
      highestRecentM3: Math.max(...sliceUpTo(valuesM3, index, confirmationCount)),
      noiseM3: (deviationM3 ?? 0) / MEAN_ABSOLUTE_DEVIATION,
      isUnderWay: recentPoints.some(({ isUnderWay }) => isUnderWay),
    };
  });
}

/** Returns up to `count` items that end at `lastIndex`. */
export function sliceUpTo<Item>(items: Item[], lastIndex: number, count: number): Item[] {
  return items.slice(Math.max(0, lastIndex + 1 - count), Math.max(0, lastIndex + 1));
}

export function getMedianM3(points: AdjustedPoint[]): number {
  return median(points, (point) => point.adjustedStockM3) ?? 0;
}

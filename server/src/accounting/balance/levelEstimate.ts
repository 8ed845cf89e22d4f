import { median } from 'd3-array';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import { getDurationMs, type TimeRange } from '../../readings/timeRanges.js';
import type { Sample } from '../../readings/types.js';
import { MS_PER_MINUTE } from '../../utils/time.js';
import { interpolateValue } from '../interpolation.js';
import { hasOverlap } from '../ranges.js';
import { listNoiseResiduals } from '../tolerance.js';

/** Admits a gauge that reports hourly, with some jitter. */
export const MAX_LEVEL_INTERVAL_MS = 70 * MS_PER_MINUTE;

// Both hold for normally distributed noise with a standard deviation of 1.
const MEDIAN_ABSOLUTE_DEVIATION = 0.6745;
const MEDIAN_STANDARD_ERROR = 1.2533;

export type LevelEstimate = {
  levelM3: number;
  standardErrorM3: number;
  /** The standard deviation of a single reading. */
  noiseM3: number;
};

/**
 * Returns the median of the interpolated level and equally many readings on either side, which
 * removes noise and leaves a rising or falling level exact. `samples` are in timestamp order.
 * Returns null when it cannot interpolate and no sample is within MAX_READING_GAP_MS.
 */
export function estimateLevel(
  samples: Sample[],
  timestampMs: number,
  movements: TimeRange[],
): LevelEstimate | null {
  const nearby = samples.filter(
    (sample) => Math.abs(sample.timestampMs - timestampMs) <= MAX_READING_GAP_MS,
  );
  const usableSamples = canInterpolate(samples, timestampMs, movements) ? samples : nearby;
  const centreM3 = interpolateValue(usableSamples, timestampMs);
  if (centreM3 === null) return null;

  const earlier = nearby.filter((sample) => sample.timestampMs < timestampMs).reverse();
  const later = nearby.filter((sample) => sample.timestampMs > timestampMs);
  const sideCount = Math.min(earlier.length, later.length);
  const neighbours = [...earlier.slice(0, sideCount), ...later.slice(0, sideCount)];
  const levelsM3 = [centreM3, ...neighbours.map((sample) => sample.value)];

  const residuals = listNoiseResiduals(samples.map((sample) => sample.value));
  const noiseM3 = (median(residuals) ?? 0) / MEDIAN_ABSOLUTE_DEVIATION;
  return {
    levelM3: median(levelsM3) ?? centreM3,
    standardErrorM3: noiseM3 * Math.min(1, MEDIAN_STANDARD_ERROR / Math.sqrt(levelsM3.length)),
    noiseM3,
  };
}

/** A level is not linear between two readings if one of `movements` pumped fuel between them. */
function canInterpolate(samples: Sample[], timestampMs: number, movements: TimeRange[]): boolean {
  const previous = samples.findLast((sample) => sample.timestampMs <= timestampMs);
  const next = samples.find((sample) => sample.timestampMs > timestampMs);
  if (!previous || !next) return false;

  const interval = { startMs: previous.timestampMs, endMs: next.timestampMs };
  const hasMovement = movements.some((movement) => hasOverlap(movement, interval));
  return getDurationMs(interval) <= MAX_LEVEL_INTERVAL_MS && !hasMovement;
}

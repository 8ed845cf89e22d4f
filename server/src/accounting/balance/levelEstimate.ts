import { median } from 'd3-array';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import type { Sample } from '../../readings/types.js';
import { interpolateValue } from '../interpolation.js';
import { listNoiseResiduals } from '../tolerance.js';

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
 * Returns null without a sample within MAX_READING_GAP_MS.
 */
export function estimateLevel(samples: Sample[], timestampMs: number): LevelEstimate | null {
  const nearby = samples.filter(
    (sample) => Math.abs(sample.timestampMs - timestampMs) <= MAX_READING_GAP_MS,
  );
  const centreM3 = interpolateValue(nearby, timestampMs);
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

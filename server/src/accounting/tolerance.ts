import { pairs } from 'd3-array';
import { BUCKET_MS } from '../consumption/rollups/rollup.js';

/** A bucket counts as under way from this `under_way_ms`; a swing at anchor is shorter. */
export const MIN_UNDER_WAY_MS = BUCKET_MS / 2;

const MIN_TOLERANCE_M3 = 0.3;
export const GAUGE_ERROR_FRACTION = 0.005;
/** Trim and heel shift the levels of a moving vessel for hours, which no averaging removes. */
const UNDER_WAY_GAUGE_ERROR_FRACTION = 0.02;
const STANDARD_ERROR_COUNT = 4;
export const METER_ERROR_FRACTION = 0.03;

type Comparison = {
  capacityM3: number;
  /** Whether the vessel was under way at either of the compared times. */
  isUnderWay: boolean;
  standardErrorM3: number;
  /** The volume consumed and transferred between the compared times. */
  meteredM3: number;
};

/** Returns the largest difference between measured and expected stock that sensor error explains. */
export function calculateToleranceM3(comparison: Comparison): number {
  const { capacityM3, isUnderWay, standardErrorM3, meteredM3 } = comparison;
  const gaugeErrorM3 = Math.max(
    MIN_TOLERANCE_M3,
    capacityM3 * (isUnderWay ? UNDER_WAY_GAUGE_ERROR_FRACTION : GAUGE_ERROR_FRACTION),
    STANDARD_ERROR_COUNT * standardErrorM3,
  );
  return gaugeErrorM3 + METER_ERROR_FRACTION * meteredM3;
}

/**
 * Returns the absolute second differences of `values`, scaled to the noise of a single value.
 * A steady rise or fall contributes nothing.
 */
export function listNoiseResiduals(values: number[]): number[] {
  const steps = pairs(values, (previous, next) => next - previous);
  return pairs(steps, (previous, next) => Math.abs(next - previous) / Math.sqrt(6));
}

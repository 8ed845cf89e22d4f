import { greatest, mean } from 'd3-array';
import type { TimeRange } from '../../readings/timeRanges.js';
import type { Sample } from '../../readings/types.js';
import { calculateElapsedFraction } from '../ranges.js';

/**
 * Fits, by least squares, a value that is constant, changes linearly and is constant again.
 * Returns the range of the change, which starts and ends on two of the ordered `samples`.
 */
export function fitRamp(samples: Sample[]): TimeRange | undefined {
  const meanValue = mean(samples, (sample) => sample.value) ?? 0;
  const ranges = samples.flatMap((start, index) =>
    samples.slice(index + 1).map((end) => ({ startMs: start.timestampMs, endMs: end.timestampMs })),
  );
  return greatest(ranges, (range) => calculateExplainedSumOfSquares(samples, meanValue, range));
}

/** Of the linear regression of the values on the elapsed fraction of `range`. */
function calculateExplainedSumOfSquares(
  samples: Sample[],
  meanValue: number,
  range: TimeRange,
): number {
  let fractionSum = 0;
  let squaredFractionSum = 0;
  let productSum = 0;
  for (const { timestampMs, value } of samples) {
    const fraction = calculateElapsedFraction(range, timestampMs);
    fractionSum += fraction;
    squaredFractionSum += fraction * fraction;
    productSum += fraction * (value - meanValue);
  }
  return productSum ** 2 / (squaredFractionSum - fractionSum ** 2 / samples.length);
}

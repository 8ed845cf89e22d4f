import type { Sample } from '../readings/types.js';

/**
 * Interpolates linearly between `samples`, which are in timestamp order. Beyond their ends it
 * returns the nearest value, and without samples null.
 */
export function interpolateValue(samples: Sample[], timestampMs: number): number | null {
  const previous = samples.findLast((sample) => sample.timestampMs <= timestampMs);
  const next = samples.find((sample) => sample.timestampMs > timestampMs);
  if (!previous || !next) return (previous ?? next)?.value ?? null;

  const fraction = (timestampMs - previous.timestampMs) / (next.timestampMs - previous.timestampMs);
  return previous.value + (next.value - previous.value) * fraction;
}

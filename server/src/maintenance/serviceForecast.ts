import { pairs, sum } from 'd3-array';
import type { Sample } from '../readings/types.js';
import { roundQuantity } from '../utils/quantities.js';
import { HOURS_PER_DAY, MS_PER_DAY, MS_PER_HOUR } from '../utils/time.js';

export const USAGE_WINDOW_MS = 14 * MS_PER_DAY;

/** A counter of whole hours can step by this much between any two readings. */
const COUNTER_RESOLUTION_H = 1;

const MAX_FORECAST_DAYS = 3650;

/**
 * Returns mean running hours per day from hour counter `samples` in timestamp order, or null when
 * they cover less than a day. An interval in which the counter fell or outran the clock is omitted.
 */
export function calculateHoursPerDay(samples: Sample[]): number | null {
  const intervals = pairs(samples, (start, end) => ({
    runningH: end.value - start.value,
    elapsedH: (end.timestampMs - start.timestampMs) / MS_PER_HOUR,
  })).filter(
    ({ runningH, elapsedH }) => runningH >= 0 && runningH <= elapsedH + COUNTER_RESOLUTION_H,
  );

  const elapsedH = sum(intervals, (interval) => interval.elapsedH);
  if (roundQuantity(elapsedH) < HOURS_PER_DAY) return null;

  const runningFraction = Math.min(1, sum(intervals, (interval) => interval.runningH) / elapsedH);
  return roundQuantity(runningFraction * HOURS_PER_DAY);
}

/** Returns null for an overdue service, or one more than MAX_FORECAST_DAYS away. */
export function forecastServiceTime(
  remainingH: number,
  hoursPerDay: number,
  readingTimestampMs: number,
): Date | null {
  if (remainingH <= 0) return null;

  const remainingDays = remainingH / hoursPerDay;
  if (remainingDays > MAX_FORECAST_DAYS) return null;
  return new Date(readingTimestampMs + remainingDays * MS_PER_DAY);
}

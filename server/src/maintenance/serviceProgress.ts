import type { Engine } from '../equipment/schemas.js';
import { calculatePercentage, roundQuantity } from '../utils/quantities.js';
import type { ServiceProgress } from './schemas.js';

/** A service is due this many running hours before its interval ends. */
const SERVICE_LEAD_TIME_H = 24;

/** Hours entered by a user may exceed the counter by this much, from rounding or an inexact date. */
export const COUNTER_TOLERANCE_H = 24;

/**
 * Returns null when either counter value is unknown, or when `runningHours` is so far below
 * `hours_at_last_service` that the counter must have been reset.
 */
export function calculateServiceProgress(
  engine: Pick<Engine, 'service_interval_h' | 'hours_at_last_service'>,
  runningHours: number | null,
): ServiceProgress | null {
  if (runningHours === null || engine.hours_at_last_service === null) return null;

  const counterDifferenceH = runningHours - engine.hours_at_last_service;
  if (counterDifferenceH < -COUNTER_TOLERANCE_H) return null;

  const elapsedH = Math.max(0, counterDifferenceH);
  const remainingH = roundQuantity(engine.service_interval_h - elapsedH);
  return {
    elapsed_h: roundQuantity(elapsedH),
    remaining_h: remainingH,
    progress_pct: calculatePercentage(elapsedH, engine.service_interval_h),
    next_service_hours: roundQuantity(engine.hours_at_last_service + engine.service_interval_h),
    is_due: remainingH <= SERVICE_LEAD_TIME_H,
  };
}

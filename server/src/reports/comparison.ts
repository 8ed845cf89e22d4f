import { BUCKET_MS } from '../consumption/rollups/rollup.js';
import type { Figures } from '../consumption/schemas.js';
import { floorTimestamp, getDurationMs, type TimeRange } from '../readings/timeRanges.js';
import { calculatePercentage } from '../utils/quantities.js';
import { isInProgress, shiftPeriod, type CalendarPeriod } from './periods.js';
import type { Comparison } from './schemas.js';

type ComparedRanges = { basis: Comparison['basis']; current: TimeRange; previous: TimeRange };

/** A period in progress and the previous one are both cut to the same number of whole buckets. */
export function selectComparedRanges(period: CalendarPeriod, now: Date): ComparedRanges {
  const previous = shiftPeriod(period, -1);
  if (!isInProgress(period, now)) return { basis: 'whole_period', current: period, previous };

  const elapsedMs = floorTimestamp(now.getTime(), BUCKET_MS) - period.startMs;
  const durationMs = Math.min(elapsedMs, getDurationMs(previous));
  return {
    basis: 'same_elapsed_time',
    current: { startMs: period.startMs, endMs: period.startMs + durationMs },
    previous: { startMs: previous.startMs, endMs: previous.startMs + durationMs },
  };
}

export function compareRanges(
  ranges: ComparedRanges,
  getFigures: (range: TimeRange) => Figures,
): Comparison {
  const current = getFigures(ranges.current);
  const previous = getFigures(ranges.previous);
  return {
    basis: ranges.basis,
    previous_coverage_pct: previous.coverage_pct,
    change_pct: {
      fuel_l: calculateChangePct(current.fuel_l, previous.fuel_l),
      fuel_t: calculateChangePct(current.fuel_t, previous.fuel_t),
      distance_nm: calculateChangePct(current.distance_nm, previous.distance_nm),
      l_per_nm: calculateChangePct(current.l_per_nm, previous.l_per_nm),
      avg_sog: calculateChangePct(current.avg_sog, previous.avg_sog),
      running_h: calculateChangePct(current.running_h, previous.running_h),
      under_way_h: calculateChangePct(current.under_way_h, previous.under_way_h),
      co2_t: calculateChangePct(current.co2_t, previous.co2_t),
    },
  };
}

function calculateChangePct(current: number | null, previous: number | null): number | null {
  if (current === null || previous === null || previous === 0) return null;
  return calculatePercentage(current - previous, previous);
}

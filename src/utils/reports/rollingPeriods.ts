import type { Schema } from '@/api/types';
import { MS_PER_DAY, MS_PER_HOUR } from '@/utils/time/instants';

type RollingPeriod = Schema<'ConsumptionPeriod'>;

export const ROLLING_PERIODS: RollingPeriod[] = ['6h', '24h', '7d', '30d'];

const DURATIONS_MS: Record<RollingPeriod, number> = {
  '6h': 6 * MS_PER_HOUR,
  '24h': MS_PER_DAY,
  '7d': 7 * MS_PER_DAY,
  '30d': 30 * MS_PER_DAY,
};

/** Returns the shortest period that contains `timestampMs`, or the longest when none does. */
export function findShortestPeriod(timestampMs: number, nowMs: number): RollingPeriod {
  return ROLLING_PERIODS.find((period) => nowMs - timestampMs <= DURATIONS_MS[period]) ?? '30d';
}

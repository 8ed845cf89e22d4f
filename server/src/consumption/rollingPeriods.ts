import { floorTimestamp, type TimeRange } from '../readings/timeRanges.js';
import { MS_PER_DAY, MS_PER_HOUR } from '../utils/time.js';
import { BUCKET_MS } from './rollups/rollup.js';
import type { RollingPeriod } from './schemas.js';

export const ROLLING_DURATIONS_MS: Record<RollingPeriod, number> = {
  '6h': 6 * MS_PER_HOUR,
  '24h': MS_PER_DAY,
  '7d': 7 * MS_PER_DAY,
  '30d': 30 * MS_PER_DAY,
};

/**
 * Returns the whole buckets that cover the last `durationMs`. The bucket after the current one is
 * included because a gateway's clock may be a few minutes ahead.
 */
export function getRollingRange(durationMs: number, now: Date): TimeRange {
  const currentBucketMs = floorTimestamp(now.getTime(), BUCKET_MS);
  return { startMs: currentBucketMs - durationMs, endMs: currentBucketMs + 2 * BUCKET_MS };
}

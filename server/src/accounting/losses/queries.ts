import { least } from 'd3-array';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.js';
import type { FuelLosses } from '../../db/tables.js';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import { loadPositionSeries } from '../../readings/series.js';
import type { TimeRange } from '../../readings/timeRanges.js';
import type { Coordinate } from '../../readings/types.js';
import { removeOutliers } from '../../tracks/outliers.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import { padRange, toTimeRange } from '../ranges.js';

const MAX_FIX_OFFSET_MS = MS_PER_HOUR;

export type StoredLoss = Selectable<FuelLosses> & TimeRange;

/** Returns the losses that overlap `range`, oldest first. */
export async function listStoredLosses(
  db: Database,
  vesselId: string,
  range: TimeRange,
): Promise<StoredLoss[]> {
  const rows = await db
    .selectFrom('fuel_losses')
    .selectAll()
    .where('vessel_id', '=', vesselId)
    .where('ended_at', '>', new Date(range.startMs))
    .where('started_at', '<', new Date(range.endMs))
    .orderBy('started_at')
    .execute();
  return rows.map((row) => ({ ...row, ...toTimeRange(row) }));
}

/** Returns the fix nearest to `timestampMs`, unless it is over MAX_FIX_OFFSET_MS away. */
export async function findPositionAt(
  db: Database,
  vesselId: string,
  timestampMs: number,
): Promise<Coordinate | null> {
  const range = padRange({ startMs: timestampMs, endMs: timestampMs }, MAX_READING_GAP_MS);
  const [fixes = []] = await loadPositionSeries(db, [{ vesselId, ...range }]);
  const nearest = least(removeOutliers(fixes), (fix) => Math.abs(fix.timestampMs - timestampMs));
  return nearest && Math.abs(nearest.timestampMs - timestampMs) <= MAX_FIX_OFFSET_MS
    ? nearest
    : null;
}

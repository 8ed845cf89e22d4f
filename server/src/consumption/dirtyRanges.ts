import { group, max, min } from 'd3-array';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import { floorTimestamp } from '../readings/timeRanges.js';
import type { Reading } from '../readings/types.js';
import { MS_PER_DAY } from '../utils/time.js';

const insertDirtyRanges = prepareStatement(
  'insert_dirty_ranges',
  `INSERT INTO dirty_ranges (vessel_id, first_ts, last_ts)
  SELECT $1, to_timestamp(first_ms / 1000), to_timestamp(last_ms / 1000)
  FROM unnest($2::float8[], $3::float8[]) AS dirty (first_ms, last_ms)`,
);

/** Records, in the `transaction` that writes them, that the rollups lack `writtenReadings`. */
export async function markRollupsDirty(
  transaction: Database,
  vesselId: string,
  writtenReadings: Reading[],
): Promise<void> {
  const timestampsMs = writtenReadings
    .filter(({ sensor }) => sensor.kind === 'engine_flow' || sensor.kind === 'position')
    .map((reading) => reading.timestampMs);
  if (timestampsMs.length === 0) return;

  // One range per day, so that an old record in a current batch does not mark the months between.
  const days = [...group(timestampsMs, (timeMs) => floorTimestamp(timeMs, MS_PER_DAY)).values()];
  await insertDirtyRanges(transaction, [
    vesselId,
    days.map((day) => min(day)),
    days.map((day) => max(day)),
  ]);
}

import type { Database } from '../../db/database.js';
import { prepareStatement } from '../../db/preparedStatements.js';
import { loadPositionSeries, loadSampleSeries } from '../../readings/series.js';
import { floorTimestamp, type TimeRange, type VesselRange } from '../../readings/timeRanges.js';
import { MS_PER_DAY } from '../../utils/time.js';
import { buildBucketRollups } from './buckets.js';
import {
  claimStaleWindows,
  filterOutdatedVessels,
  hasStaleWindows,
  queueStaleWindows,
  SPEED_INFLUENCE_MS,
} from './staleWindows.js';
import { saveRollups } from './storage.js';
import { sumBucketRollups } from './sums.js';

// The advisory lock serialises a vessel's refreshes and the row lock delays its deletion. Neither
// conflicts with the lock that ingestion takes. The commit need not wait for the disk: a crash that
// loses it also restores the dirty ranges, so the next refresh repeats the work.
const lockRollups = prepareStatement(
  'lock_rollups',
  `SELECT pg_advisory_xact_lock(hashtextextended('rollups:' || id, 0)),
    set_config('synchronous_commit', 'off', true)
  FROM (SELECT id FROM vessels WHERE id = ANY($1) ORDER BY id FOR KEY SHARE) AS vessel`,
);

/**
 * Makes the vessels' rollups in `range` include every reading that was committed before the call.
 * It opens its own transactions, so `db` must not be one.
 */
export async function refreshRollups(
  db: Database,
  vesselIds: string[],
  range: TimeRange,
): Promise<void> {
  const outdatedIds = await filterOutdatedVessels(db, vesselIds, range);
  if (outdatedIds.length === 0) return;

  await db.transaction().execute(async (transaction) => {
    await lockRollups(transaction, [outdatedIds]);
    await queueStaleWindows(transaction, outdatedIds);
    await rebuildNextWindows(transaction, outdatedIds, range);
  });

  // Dirty ranges are queued only once, so that continuous ingestion cannot prolong this loop.
  while (await hasStaleWindows(db, outdatedIds, range)) {
    await db.transaction().execute(async (transaction) => {
      await lockRollups(transaction, [outdatedIds]);
      await rebuildNextWindows(transaction, outdatedIds, range);
    });
  }
}

async function rebuildNextWindows(
  transaction: Database,
  vesselIds: string[],
  range: TimeRange,
): Promise<void> {
  const windows = await claimStaleWindows(transaction, vesselIds, range);
  if (windows.length === 0) return;

  const flowSeries = await loadSampleSeries(transaction, 'engine_flow', windows);
  const fixes = await loadPositionSeries(
    transaction,
    windows.map((window) => ({ ...window, startMs: window.startMs - SPEED_INFLUENCE_MS })),
  );
  const buckets = windows.flatMap((window, index) =>
    buildBucketRollups(window, flowSeries[index] ?? [], fixes[index] ?? []),
  );
  await saveRollups(transaction, 'bucket', buckets);

  const days = await sumBucketRollups(transaction, listDistinctDays(windows));
  await saveRollups(transaction, 'day', days);
}

function listDistinctDays(windows: VesselRange[]): VesselRange[] {
  const days = new Map<string, VesselRange>();
  for (const { vesselId, startMs: windowStartMs } of windows) {
    const startMs = floorTimestamp(windowStartMs, MS_PER_DAY);
    days.set(`${vesselId}@${startMs}`, { vesselId, startMs, endMs: startMs + MS_PER_DAY });
  }
  return [...days.values()];
}

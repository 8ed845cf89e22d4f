import type { Database } from '../../db/database.js';
import { encloseRanges, type TimeRange } from '../../readings/timeRanges.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import { lockVesselIfExists } from '../../vessels/queries.js';
import { loadEquipmentHistory, type EngineHistory } from '../equipmentHistory.js';
import { hasOverlap, padRange } from '../ranges.js';
import { loadFuelRecords } from '../records.js';
import { adjustSeries, padRecord } from './adjustedSeries.js';
import { findDecreases, MAX_COMPARISON_MS, type Decrease } from './decreases.js';
import { groupIntoEpisodes } from './episodes.js';
import { listStoredLosses } from './queries.js';
import { loadStockSeries } from './stockQueries.js';
import { saveEpisode } from './storage.js';
import { listUncheckedBatches, markBatchChecked, type UncheckedBatch } from './uncheckedBuckets.js';

/** The history that a point's result depends on: its references and their noise estimates. */
const CONTEXT_MS = MAX_COMPARISON_MS + 7 * MS_PER_HOUR;

/**
 * Evaluates every unchecked bucket, and raises or revises one fuel_loss alert per episode.
 * A batch that fails does not block the others. `db` must not be a transaction.
 */
export async function detectFuelLosses(db: Database, now: Date): Promise<void> {
  const errors: unknown[] = [];
  for (const batch of await listUncheckedBatches(db)) {
    await checkBatch(db, batch, now).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Takes the vessel's lock only to save, so that the evaluation does not delay ingestion. */
async function checkBatch(db: Database, batch: UncheckedBatch, now: Date): Promise<void> {
  const { vesselId } = batch;
  const affectedRange = padRange(batch, MAX_COMPARISON_MS);
  // An episode that the batch may continue is recalculated from its start.
  const nearbyLosses = await listStoredLosses(
    db,
    vesselId,
    padRange(affectedRange, 2 * MAX_COMPARISON_MS),
  );
  const range = padRange(encloseRanges([affectedRange, ...nearbyLosses]), CONTEXT_MS);
  const decreases = await loadDecreases(db, vesselId, range);

  await db.transaction().execute(async (transaction) => {
    if (!(await lockVesselIfExists(transaction, vesselId))) return;

    const storedLosses = await listStoredLosses(transaction, vesselId, range);
    for (const episode of groupIntoEpisodes(decreases, storedLosses)) {
      const isAffected = episode.decreases.some((decrease) => hasOverlap(decrease, affectedRange));
      if (isAffected) await saveEpisode(transaction, vesselId, episode, now);
    }
    await markBatchChecked(transaction, batch);
  });
}

async function loadDecreases(
  db: Database,
  vesselId: string,
  range: TimeRange,
): Promise<Decrease[]> {
  const { tanks, engines } = await loadEquipmentHistory(db, vesselId);
  const hasUnmeteredEngine = engines.some(
    (engine) => engine.lastReadingMs === null && engine.endMs === Infinity,
  );
  if (hasUnmeteredEngine) return [];

  const equipment = { tanks, engines: engines.map(extendServiceRange) };
  const seriesList = await loadStockSeries(db, vesselId, equipment, range);
  const records = await loadFuelRecords(db, vesselId, padRecord(range));
  return seriesList.flatMap((series) => adjustSeries(series, records)).flatMap(findDecreases);
}

/** An installed engine may also have run during backfilled hours from before its first reading. */
function extendServiceRange(engine: EngineHistory): EngineHistory {
  return engine.endMs === Infinity ? { ...engine, startMs: -Infinity } : engine;
}

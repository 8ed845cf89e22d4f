import { listRecentAlerts } from '../../alerts/service.js';
import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../http/problems.js';
import { encloseRanges, type TimeRange } from '../../readings/timeRanges.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import type { StockBalance } from '../balance/schemas.js';
import { loadEquipmentHistory } from '../equipmentHistory.js';
import { toTimeRange } from '../ranges.js';
import { loadFuelRecords, type FuelRecords } from '../records.js';
import { padRecord } from './adjustedSeries.js';
import { buildLossChart, getChartRange } from './chart.js';
import { explainLoss } from './explanation.js';
import { listStoredLosses, type StoredLoss } from './queries.js';
import type { FuelLoss } from './schemas.js';
import { loadStockSeries } from './stockQueries.js';

/** With older readings, nothing is known about whether a loss continues. */
const MAX_ONGOING_AGE_MS = MS_PER_HOUR;

export async function getFuelLoss(
  db: Database,
  companyId: string,
  lossId: string,
  now: Date,
): Promise<FuelLoss> {
  const [[alert], row] = await Promise.all([
    listRecentAlerts(db, companyId, [lossId], new Date(0)),
    db.selectFrom('fuel_losses').selectAll().where('id', '=', lossId).executeTakeFirst(),
  ]);
  if (alert?.kind !== 'fuel_loss' || !row) throw createNotFoundError('fuel loss', lossId);

  const loss = { ...row, ...toTimeRange(row) };
  const chartRange = getChartRange(loss);
  const [equipment, { records, nearbyLosses }] = await Promise.all([
    loadEquipmentHistory(db, loss.vessel_id),
    loadExplanationInput(db, loss.vessel_id, chartRange),
  ]);
  const seriesList = await loadStockSeries(db, loss.vessel_id, equipment, chartRange);
  const hasLaterPoint = seriesList.flat().some((point) => point.timestampMs > loss.endMs);
  return {
    ...row,
    ...explainLoss(loss, nearbyLosses, records),
    is_ongoing: !hasLaterPoint && now.getTime() - loss.endMs <= MAX_ONGOING_AGE_MS,
    lat: alert.details.lat,
    lon: alert.details.lon,
    chart: buildLossChart(seriesList, records, loss),
    alert,
  };
}

/** Returns the losses that overlap `range` and that no record explains, oldest first. */
export async function listUnexplainedLosses(
  db: Database,
  vesselId: string,
  range: TimeRange,
): Promise<StockBalance['losses']> {
  const losses = await listStoredLosses(db, vesselId, range);
  if (losses.length === 0) return [];

  const { records, nearbyLosses } = await loadExplanationInput(db, vesselId, encloseRanges(losses));
  return losses
    .map((loss) => ({ ...loss, ...explainLoss(loss, nearbyLosses, records) }))
    .filter((loss) => !loss.is_explained);
}

/** Loads the records that can cover a loss in `range`, and every loss that shares their transfers. */
async function loadExplanationInput(
  db: Database,
  vesselId: string,
  range: TimeRange,
): Promise<{ records: FuelRecords; nearbyLosses: StoredLoss[] }> {
  const records = await loadFuelRecords(db, vesselId, padRecord(range));
  const coveredRange = encloseRanges([range, ...records.transfers.map(padRecord)]);
  return { records, nearbyLosses: await listStoredLosses(db, vesselId, coveredRange) };
}

import type { Database } from '../../db/database.js';
import type { TimeRange } from '../../readings/timeRanges.js';
import { loadEquipmentHistory } from '../equipmentHistory.js';
import { listUnexplainedLosses } from '../losses/service.js';
import { padRange } from '../ranges.js';
import { loadFuelRecords } from '../records.js';
import { filterSensorFailures } from '../sensorFailure.js';
import { calculateBalance, createUnknownResult } from './calculation.js';
import { findClosingMs, findReportedRange } from './closingTime.js';
import { MAX_LEVEL_INTERVAL_MS } from './levelEstimate.js';
import { loadMeasurements } from './measurements.js';
import { listBunkeringRanges, listPartialTransfers } from './movements.js';
import type { BalanceReason, StockBalance } from './schemas.js';
import { listTankStocks, type TankStock } from './stock.js';

/** `db` must not be a transaction, because rollups are refreshed. */
export async function getStockBalance(
  db: Database,
  vesselId: string,
  range: TimeRange,
  now: Date,
): Promise<StockBalance> {
  const equipment = await loadEquipmentHistory(db, vesselId);
  const reportedRange = findReportedRange(equipment, range, now);
  const [records, losses] = await Promise.all([
    loadFuelRecords(db, vesselId, padRange(reportedRange, MAX_LEVEL_INTERVAL_MS)),
    listUnexplainedLosses(db, vesselId, reportedRange),
  ]);
  const closingMs = findClosingMs(range, reportedRange, records.deliveries);
  const period = { vesselId, startMs: range.startMs, endMs: closingMs };

  const recordRanges = [
    ...listBunkeringRanges(records.deliveries, period),
    ...listPartialTransfers(records.transfers, period),
  ];
  const measurements = await loadMeasurements(db, period, recordRanges, equipment.tanks, records);
  const input = { ...equipment, ...records, ...measurements, period, reportedRange };
  const stocks = listTankStocks(input);
  const balance = { ...calculateBalance(input, stocks), losses };
  if (balance.status === 'balanced' || balance.status === 'unknown') return balance;

  const failure = await findSensorFailure(db, stocks);
  return failure ? { ...balance, ...createUnknownResult(failure) } : balance;
}

async function findSensorFailure(db: Database, stocks: TankStock[]): Promise<BalanceReason | null> {
  for (const { tank, start, end } of stocks) {
    const zeroTimesMs = [start, end]
      .filter(({ level }) => level?.levelM3 === 0)
      .map(({ timestampMs }) => timestampMs);
    const failures = await filterSensorFailures(db, tank, zeroTimesMs);
    if (failures.length > 0) return { code: 'level_sensor_failure', equipment_name: tank.name };
  }
  return null;
}

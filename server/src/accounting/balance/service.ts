import type { Database } from '../../db/database.js';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import type { TimeRange } from '../../readings/timeRanges.js';
import { loadEquipmentHistory, type EquipmentHistory } from '../equipmentHistory.js';
import { listUnexplainedLosses } from '../losses/service.js';
import { loadFuelRecords } from '../records.js';
import { filterSensorFailures } from '../sensorFailure.js';
import { calculateBalance, createUnknownResult } from './calculation.js';
import { loadMeasurements } from './measurements.js';
import { listBunkeringRanges, listPartialTransfers, padTransfer } from './movements.js';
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
  const period = { vesselId, startMs: range.startMs, endMs: findClosingMs(equipment, range, now) };
  const [records, losses] = await Promise.all([
    loadFuelRecords(db, vesselId, padTransfer(period)),
    listUnexplainedLosses(db, vesselId, period),
  ]);

  const recordRanges = [
    ...listBunkeringRanges(records.deliveries, period),
    ...listPartialTransfers(records.transfers, period),
  ];
  const measurements = await loadMeasurements(db, period, recordRanges, equipment.tanks);
  const input = { ...equipment, ...records, ...measurements, period };
  const stocks = listTankStocks(input);
  const balance = { ...calculateBalance(input, stocks), losses };
  if (balance.status === 'balanced' || balance.status === 'unknown') return balance;

  const failure = await findSensorFailure(db, stocks);
  return failure ? { ...balance, ...createUnknownResult(failure) } : balance;
}

/**
 * A period in progress closes at the latest time that its sensors have all reported. A sensor that
 * is over MAX_READING_GAP_MS behind the newest one counts as missing instead.
 */
function findClosingMs({ tanks, engines }: EquipmentHistory, range: TimeRange, now: Date): number {
  if (range.endMs <= now.getTime()) return range.endMs;

  const lastReadingsMs = [...tanks, ...engines]
    .filter((equipment) => equipment.endMs === Infinity)
    .flatMap((equipment) => equipment.lastReadingMs ?? []);
  const cutoffMs = Math.max(range.startMs, Math.max(...lastReadingsMs) - MAX_READING_GAP_MS);
  const currentReadingsMs = lastReadingsMs.filter((timestampMs) => timestampMs >= cutoffMs);
  return Math.max(range.startMs, Math.min(now.getTime(), ...currentReadingsMs));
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

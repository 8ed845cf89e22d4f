import { group, sum } from 'd3-array';
import type { TimeRange } from '../../readings/timeRanges.js';
import { MS_PER_MINUTE } from '../../utils/time.js';
import { containsTime, padRange } from '../ranges.js';
import type { FuelRecords } from '../records.js';
import type { StockPoint } from './stockSeries.js';

/** Users record times from memory, and levels need time to settle after pumping. */
const RECORD_PADDING_MS = 30 * MS_PER_MINUTE;

export type AdjustedPoint = StockPoint & {
  /** A running total, like `consumedM3`. */
  transferredM3: number;
  /** Stock + consumed + transferred, which is constant while no fuel is lost. */
  adjustedStockM3: number;
};

/** Returns the time in which a bunker session or transfer may have changed the stock. */
export function padRecord(record: TimeRange): TimeRange {
  return padRange(record, RECORD_PADDING_MS);
}

/** Drops the points during `records`, adds transfers back and splits `series` at bunker sessions. */
export function adjustSeries(series: StockPoint[], records: FuelRecords): AdjustedPoint[][] {
  const { deliveries, transfers } = records;
  const excludedRanges = [...deliveries, ...transfers].map(padRecord);
  const points = series
    .filter(({ timestampMs }) => !excludedRanges.some((range) => containsTime(range, timestampMs)))
    .map((point) => {
      const endedTransfers = transfers.filter(({ endMs }) => endMs <= point.timestampMs);
      const transferredM3 = sum(endedTransfers, (transfer) => transfer.volume_m3);
      const adjustedStockM3 = point.stockM3 + point.consumedM3 + transferredM3;
      return { transferredM3, adjustedStockM3, ...point };
    });

  const pointsByLastDelivery = group(points, ({ timestampMs }) =>
    deliveries.findLast(({ endMs }) => endMs <= timestampMs),
  );
  return [...pointsByLastDelivery.values()];
}

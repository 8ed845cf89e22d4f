import { sum } from 'd3-array';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import { intersectRanges, type TimeRange } from '../../readings/timeRanges.js';
import type { EquipmentHistory } from '../equipmentHistory.js';
import { calculateElapsedFraction, hasOverlap, mergeRanges, padRange } from '../ranges.js';
import type { Delivery, FuelRecords, TimedTransfer } from '../records.js';
import { sumConsumedM3, type Measurements } from './measurements.js';

/** Everything from which the balance of `period` follows. */
export type BalanceInput = EquipmentHistory &
  FuelRecords &
  Measurements & {
    period: TimeRange;
    /** The part of `period` for which flow is expected. */
    reportedRange: TimeRange;
  };

/** Returns the disjoint parts of `period` during which at least one bunker session ran. */
export function listBunkeringRanges(deliveries: Delivery[], period: TimeRange): TimeRange[] {
  return mergeRanges(deliveries).flatMap((range) => intersectRanges(range, period) ?? []);
}

/** A level is interpolated between readings, so a transfer also affects the levels just outside it. */
function padTransfer(range: TimeRange): TimeRange {
  return padRange(range, MAX_READING_GAP_MS);
}

/** Returns the time from a transfer's start to each boundary of `period` that it crosses. */
export function listPartialTransfers(transfers: TimeRange[], period: TimeRange): TimeRange[] {
  return transfers
    .map(padTransfer)
    .flatMap(({ startMs, endMs }) =>
      [period.startMs, period.endMs]
        .filter((boundaryMs) => startMs < boundaryMs && boundaryMs < endMs)
        .map((boundaryMs) => ({ startMs, endMs: boundaryMs })),
    );
}

/** Returns null when a bunker session crosses a boundary at which its tank has no level. */
export function calculateReceivedM3(input: BalanceInput): number | null {
  const ranges = listBunkeringRanges(input.deliveries, input.period);
  return sumIfComplete(ranges.map((range) => measureReceiptM3(input, range)));
}

export function calculateTransferredM3(input: BalanceInput): number {
  const { transfers, period } = input;
  return sum(
    transfers,
    (transfer) =>
      measureTransferredByM3(input, transfer, period.endMs) -
      measureTransferredByM3(input, transfer, period.startMs),
  );
}

/** Returns null when one of `values` is null. */
export function sumIfComplete(values: (number | null)[]): number | null {
  return values.includes(null) ? null : sum(values);
}

/**
 * Takes the rise of all tanks, so that it does not matter which of them the engines drew from.
 * The delivered volume is the minimum, so that a loss from another tank stays unexplained.
 */
function measureReceiptM3(input: BalanceInput, range: TimeRange): number | null {
  const deliveredM3 = sumIfComplete(
    input.deliveries.map((delivery) => {
      const part = intersectRanges(delivery, range);
      return part ? measureTankRiseM3(input, delivery.tankId, part) : 0;
    }),
  );
  if (deliveredM3 === null) return null;

  const riseM3 = measureStockRiseM3(input, range) ?? deliveredM3;
  return Math.max(deliveredM3, riseM3 + sumConsumedM3(input.getFlows(range)));
}

/** Pumping is rarely even, so the levels divide a transfer. Without them, time does. */
function measureTransferredByM3(
  input: BalanceInput,
  transfer: TimedTransfer,
  timestampMs: number,
): number {
  const { startMs, endMs } = padTransfer(transfer);
  if (timestampMs <= startMs) return 0;
  if (timestampMs >= endMs) return transfer.volume_m3;

  const part = { startMs, endMs: timestampMs };
  const riseM3 = measureStockRiseM3(input, part);
  if (riseM3 === null) return transfer.volume_m3 * calculateElapsedFraction(transfer, timestampMs);

  const outflowM3 = -riseM3 - sumConsumedM3(input.getFlows(part));
  return Math.min(Math.max(outflowM3, 0), transfer.volume_m3);
}

function measureStockRiseM3(input: BalanceInput, range: TimeRange): number | null {
  const tanks = input.tanks.filter((tank) => hasOverlap(tank, range));
  if (tanks.length === 0) return null;
  return sumIfComplete(tanks.map((tank) => measureTankRiseM3(input, tank.id, range)));
}

/** Prefers a bunker session's own levels, so that the result agrees with its statement. */
function measureTankRiseM3(input: BalanceInput, tankId: string, range: TimeRange): number | null {
  const deliveries = input.deliveries.filter((delivery) => delivery.tankId === tankId);
  const startM3 =
    deliveries.find(({ startMs }) => startMs === range.startMs)?.startLevelM3 ??
    input.getLevel(tankId, range.startMs)?.levelM3;
  const endM3 =
    deliveries.find(({ endMs }) => endMs === range.endMs)?.endLevelM3 ??
    input.getLevel(tankId, range.endMs)?.levelM3;
  return startM3 === undefined || endM3 === undefined ? null : endM3 - startM3;
}

import { cross, sum } from 'd3-array';
import { roundQuantity } from '../../utils/quantities.js';
import { calculateToleranceM3 } from '../tolerance.js';
import { sumConsumedM3 } from './measurements.js';
import {
  calculateReceivedM3,
  calculateTransferredM3,
  listBunkeringRanges,
  type BalanceInput,
} from './movements.js';
import { findLowestCoverage, findMissingData } from './reasons.js';
import type { BalanceReason, StockBalance } from './schemas.js';
import { calculateTankChangeM3, sumBoundaryStockM3, type TankStock } from './stock.js';

type Result = Pick<StockBalance, 'status' | 'reason' | 'unexplained_m3' | 'tolerance_m3'>;

export function calculateBalance(
  input: BalanceInput,
  stocks: TankStock[],
): Omit<StockBalance, 'losses'> {
  const flows = input.getFlows(input.period);
  const hasMeasuredFlow = flows.some((flow) => flow.measured_ms > 0);
  const receivedM3 = calculateReceivedM3(input);
  const lowestCoverage = findLowestCoverage(input);
  const figures = {
    opening_m3: sumBoundaryStockM3(stocks.map((stock) => stock.start)),
    received_m3: receivedM3 === null ? null : roundQuantity(receivedM3),
    consumed_m3: hasMeasuredFlow ? roundQuantity(sumConsumedM3(flows)) : null,
    transferred_m3: roundQuantity(calculateTransferredM3(input)),
    tank_change_m3: calculateTankChangeM3(stocks),
    closing_m3: sumBoundaryStockM3(stocks.map((stock) => stock.end)),
    closing_at: new Date(input.period.endMs),
    min_coverage_pct: lowestCoverage?.coveragePct ?? null,
  };
  const reason = findMissingData(stocks, lowestCoverage);
  if (reason) return { ...figures, ...createUnknownResult(reason) };

  // The rounded figures are summed, so that the published ones add up exactly.
  const inflowM3 = sum([figures.opening_m3, figures.received_m3, figures.tank_change_m3]);
  const meteredM3 = sum([figures.consumed_m3, figures.transferred_m3]);
  const unexplainedM3 = inflowM3 - sum([meteredM3, figures.closing_m3]);
  const toleranceM3 = calculateToleranceM3({
    capacityM3: sum(stocks, ({ tank }) => tank.capacityM3),
    isUnderWay: input.isUnderWay,
    standardErrorM3: calculateStandardErrorM3(input, stocks),
    meteredM3,
  });
  return { ...figures, ...createResult(roundQuantity(unexplainedM3), roundQuantity(toleranceM3)) };
}

export function createUnknownResult(reason: BalanceReason): Result {
  return { status: 'unknown', reason, unexplained_m3: null, tolerance_m3: null };
}

function createResult(unexplainedM3: number, toleranceM3: number): Result {
  const result = { reason: null, unexplained_m3: unexplainedM3, tolerance_m3: toleranceM3 };
  if (Math.abs(unexplainedM3) <= toleranceM3) return { ...result, status: 'balanced' };
  return { ...result, status: unexplainedM3 > 0 ? 'loss' : 'surplus' };
}

/** Combines the errors of all levels in the balance. A bunker session's are single readings. */
function calculateStandardErrorM3(input: BalanceInput, stocks: TankStock[]): number {
  const boundaryErrorsM3 = stocks
    .flatMap(({ start, end }) => [start, end])
    .map(({ level }) => level?.standardErrorM3 ?? 0);
  const bunkeringTimesMs = listBunkeringRanges(input.deliveries, input.period).flatMap(
    ({ startMs, endMs }) => [startMs, endMs],
  );
  const bunkeringErrorsM3 = cross(
    stocks,
    bunkeringTimesMs,
    ({ tank }, timestampMs) => input.getLevel(tank.id, timestampMs)?.noiseM3 ?? 0,
  );
  return Math.sqrt(sum([...boundaryErrorsM3, ...bunkeringErrorsM3], (errorM3) => errorM3 ** 2));
}

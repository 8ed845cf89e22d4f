import { sum } from 'd3-array';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import { roundQuantity } from '../../utils/quantities.js';
import type { TankHistory } from '../equipmentHistory.js';
import { containsTime, hasOverlap } from '../ranges.js';
import type { LevelEstimate } from './levelEstimate.js';
import { sumIfComplete, type BalanceInput } from './movements.js';

type TankEnd = {
  timestampMs: number;
  level: LevelEstimate | null;
  /** False where the tank was added or removed inside the period. */
  isAtBoundary: boolean;
};

/** A tank's level at the start and the end of its time in service within a period. */
export type TankStock = { tank: TankHistory; start: TankEnd; end: TankEnd };

export function listTankStocks({ tanks, period, getLevel }: BalanceInput): TankStock[] {
  const measureEnd = (tank: TankHistory, boundaryMs: number, changeMs: number): TankEnd => {
    const isAtBoundary = isInStock(tank, boundaryMs);
    const timestampMs = isAtBoundary ? boundaryMs : changeMs;
    return { timestampMs, level: getLevel(tank.id, timestampMs), isAtBoundary };
  };
  return tanks
    .filter((tank) => hasOverlap(tank, period) || isInStock(tank, period.endMs))
    .map((tank) => ({
      tank,
      start: measureEnd(tank, period.startMs, Math.min(tank.startMs, period.endMs)),
      end: measureEnd(tank, period.endMs, tank.endMs),
    }));
}

/** A tank's first reading also serves a boundary shortly before it. */
function isInStock({ startMs, endMs }: TankHistory, timestampMs: number): boolean {
  return containsTime({ startMs: startMs - MAX_READING_GAP_MS, endMs }, timestampMs);
}

/** Returns null when no tank was in service at the boundary, or one of them has no level. */
export function sumBoundaryStockM3(ends: TankEnd[]): number | null {
  const levelsM3 = ends.filter((end) => end.isAtBoundary).map((end) => end.level?.levelM3 ?? null);
  const stockM3 = levelsM3.length > 0 ? sumIfComplete(levelsM3) : null;
  return stockM3 === null ? null : roundQuantity(stockM3);
}

export function calculateTankChangeM3(stocks: TankStock[]): number {
  const getChangeM3 = (end: TankEnd): number => (end.isAtBoundary ? 0 : (end.level?.levelM3 ?? 0));
  return roundQuantity(sum(stocks, ({ start, end }) => getChangeM3(start) - getChangeM3(end)));
}

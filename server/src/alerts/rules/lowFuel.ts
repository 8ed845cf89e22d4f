import { calculatePercentage, toWholeLitres } from '../../utils/quantities.js';
import { calculateFuelStock, type TankLevel } from '../../vessels/fuelStock.js';
import { isLatchHeld, type Latch } from './latch.js';
import type { RuleResult } from './types.js';

const REARM_MARGIN_PCT = 5;

export function evaluateLowFuel(
  latch: Latch | undefined,
  tanks: TankLevel[],
): RuleResult<Latch | undefined, 'low_fuel'> {
  const stock = calculateFuelStock(tanks);
  if (!stock) return { state: latch, alert: null };

  const fuelPct = calculatePercentage(stock.volumeM3, stock.capacityM3);
  const lowPct = calculatePercentage(stock.lowLevelM3, stock.capacityM3);
  const current = { limit: lowPct, value: fuelPct };

  const rearmLevelM3 = stock.lowLevelM3 + (stock.capacityM3 * REARM_MARGIN_PCT) / 100;
  const hasRecovered = toWholeLitres(stock.volumeM3) > toWholeLitres(rearmLevelM3);
  if (!hasRecovered && isLatchHeld(latch, current, (pct) => pct < lowPct)) {
    return { state: current, alert: null };
  }
  if (!stock.isLow) return { state: undefined, alert: null };

  const details = { fuel_m3: stock.volumeM3, fuel_pct: fuelPct, low_pct: lowPct };
  return { state: current, alert: { kind: 'low_fuel', details } };
}

import { max, sum } from 'd3-array';
import { LITRES_PER_M3, roundQuantity } from '../utils/quantities.js';
import { HOURS_PER_DAY, MS_PER_DAY } from '../utils/time.js';
import type { FuelStock } from '../vessels/fuelStock.js';
import { calculateMeanFlowLph, type FlowIntegral } from './flowIntegration.js';

const MIN_MEASURED_MS = MS_PER_DAY;

type Endurance = { endurance_days: number | null; days_to_low_level: number | null };

/**
 * Adds up each engine's own mean, so that a gap in one meter does not lower the result. Returns null
 * when no engine has MIN_MEASURED_MS of measured flow, or when none has run.
 */
export function calculateMeanDailyFuelL(engines: FlowIntegral[]): number | null {
  const measuredMs = max(engines, (engine) => engine.measured_ms) ?? 0;
  const hasRun = engines.some((engine) => engine.running_ms > 0);
  if (measuredMs < MIN_MEASURED_MS || !hasRun) return null;

  return roundQuantity(sum(engines, calculateMeanFlowLph) * HOURS_PER_DAY);
}

export function calculateEndurance(
  stock: Pick<FuelStock, 'volumeM3' | 'lowLevelM3'> | null,
  meanDailyFuelL: number | null,
): Endurance {
  if (!stock || !meanDailyFuelL) return { endurance_days: null, days_to_low_level: null };

  const meanDailyFuelM3 = meanDailyFuelL / LITRES_PER_M3;
  const volumeAboveLowLevelM3 = Math.max(0, stock.volumeM3 - stock.lowLevelM3);
  return {
    endurance_days: roundQuantity(stock.volumeM3 / meanDailyFuelM3),
    days_to_low_level: roundQuantity(volumeAboveLowLevelM3 / meanDailyFuelM3),
  };
}

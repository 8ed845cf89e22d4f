import { sum } from 'd3-array';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import type { Sample } from '../readings/types.js';
import { calculatePercentage, roundQuantity } from '../utils/quantities.js';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../utils/time.js';
import { calculateDeliveredM3, isLevelStale, sumLevels, type TankLevels } from './levels.js';
import type { BunkerPreview, BunkerProgress } from './schemas.js';

const FLOW_WINDOW_MS = 5 * MS_PER_MINUTE;
const MIN_FLOW_WINDOW_MS = 10 * MS_PER_SECOND;

/** A longer estimate means that the pump has stopped and the slope is gauge noise. */
const MAX_REMAINING_MS = 48 * MS_PER_HOUR;

type ReceivingTank = { capacity_m3: number; startLevel: Sample };

export function calculateProgress(
  tanks: (ReceivingTank & TankLevels & { levels: Sample[] })[],
  declaredM3: number,
  now: Date,
): BunkerProgress {
  const deliveredM3 = calculateDeliveredM3(tanks);
  const tankRates = tanks.map((tank) => calculateFlowRate(tank.levels, now));
  const flowRateM3H = tankRates.includes(null) ? null : roundQuantity(sum(tankRates));
  return {
    delivered_pct: calculatePercentage(deliveredM3, declaredM3),
    flow_rate_m3_h: flowRateM3H,
    remaining_minutes: estimateRemainingMinutes(declaredM3 - deliveredM3, flowRateM3H),
    expected_fill_pct: calculateFit(tanks, Math.max(declaredM3, deliveredM3)).expected_fill_pct,
  };
}

/** Compares `volumeM3` with the capacity above the tanks' start levels. */
export function calculateFit(
  tanks: ReceivingTank[],
  volumeM3: number,
): NonNullable<BunkerPreview['fit']> {
  const capacityM3 = sum(tanks, (tank) => tank.capacity_m3);
  const startLevelM3 = sumLevels(tanks.map((tank) => tank.startLevel));
  const freeCapacityM3 = Math.max(0, capacityM3 - startLevelM3);
  return {
    free_capacity_m3: roundQuantity(freeCapacityM3),
    excess_m3: roundQuantity(Math.max(0, volumeM3 - freeCapacityM3)),
    expected_fill_pct: calculatePercentage(startLevelM3 + volumeM3, capacityM3),
  };
}

/** Returns m³/h over the newest `levels` that span FLOW_WINDOW_MS without a gap. */
function calculateFlowRate(levels: Sample[], now: Date): number | null {
  const newest = levels.at(-1);
  if (!newest || isLevelStale(newest, now)) return null;

  const recentLevels: Sample[] = [];
  let windowMs = 0;
  for (const level of levels.toReversed()) {
    const ageMs = newest.timestampMs - level.timestampMs;
    if (windowMs >= FLOW_WINDOW_MS || ageMs - windowMs > MAX_READING_GAP_MS) break;
    recentLevels.push(level);
    windowMs = ageMs;
  }
  return windowMs < MIN_FLOW_WINDOW_MS ? null : calculateSlopePerMs(recentLevels) * MS_PER_HOUR;
}

/** Least squares, which gauge noise disturbs less than the difference of two readings. */
function calculateSlopePerMs(samples: Sample[]): number {
  const meanTimeMs = sum(samples, (sample) => sample.timestampMs) / samples.length;
  const meanValue = sum(samples, (sample) => sample.value) / samples.length;
  return (
    sum(samples, (sample) => (sample.timestampMs - meanTimeMs) * (sample.value - meanValue)) /
    sum(samples, (sample) => (sample.timestampMs - meanTimeMs) ** 2)
  );
}

function estimateRemainingMinutes(remainingM3: number, flowRateM3H: number | null): number | null {
  if (remainingM3 <= 0) return 0;
  if (flowRateM3H === null || flowRateM3H <= 0) return null;

  const remainingMs = Math.round((remainingM3 / flowRateM3H) * MS_PER_HOUR);
  return remainingMs > MAX_REMAINING_MS ? null : Math.ceil(remainingMs / MS_PER_MINUTE);
}

import { sum } from 'd3-array';
import { roundQuantity, toWholeLitres } from '../utils/quantities.js';

export type TankLevel = { capacity_m3: number; low_pct: number; level_m3: number | null };

export type FuelStock = {
  volumeM3: number;
  capacityM3: number;
  lowLevelM3: number;
  isLow: boolean;
};

/** Totals the tanks that have reported a level. Returns null when none has. */
export function calculateFuelStock(tanks: TankLevel[]): FuelStock | null {
  const reportedTanks = tanks.filter((tank) => tank.level_m3 !== null);
  if (reportedTanks.length === 0) return null;

  const volumeM3 = sum(reportedTanks, (tank) => tank.level_m3);
  const lowLevelM3 = sum(reportedTanks, (tank) => (tank.capacity_m3 * tank.low_pct) / 100);
  return {
    volumeM3: roundQuantity(volumeM3),
    capacityM3: roundQuantity(sum(reportedTanks, (tank) => tank.capacity_m3)),
    lowLevelM3: roundQuantity(lowLevelM3),
    isLow: toWholeLitres(volumeM3) < toWholeLitres(lowLevelM3),
  };
}

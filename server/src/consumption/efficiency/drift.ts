import { sum } from 'd3-array';
import { calculatePercentage, roundQuantity } from '../../utils/quantities.js';
import type { SpeedBand } from './schemas.js';
import { interpolateLitresPerNm } from './speedBands.js';

/** How recent litres per mile differ from the baseline's at the same speeds. */
export type EfficiencyDrift = {
  /** Positive when the vessel uses more fuel than before. */
  change_pct: number;
  recent_l_per_nm: number;
  baseline_l_per_nm: number;
  /** The steady running that each side rests on. */
  recent_h: number;
  baseline_h: number;
  /** The recent bands that could be compared, slowest first. */
  bands: (SpeedBand & { baseline_l_per_nm: number })[];
};

/** Returns null when the baseline covers none of the recent speeds. */
export function calculateEfficiencyDrift(
  recentBands: SpeedBand[],
  baselineBands: SpeedBand[],
): EfficiencyDrift | null {
  const bands = recentBands.flatMap((band) => {
    const baselineLitresPerNm = interpolateLitresPerNm(baselineBands, band.speed_kn);
    if (baselineLitresPerNm === null) return [];
    return { ...band, baseline_l_per_nm: roundQuantity(baselineLitresPerNm) };
  });
  if (bands.length === 0) return null;

  const distanceNm = sum(bands, (band) => band.distance_nm);
  const fuelL = sum(bands, (band) => band.fuel_l);
  const expectedFuelL = sum(bands, (band) => band.baseline_l_per_nm * band.distance_nm);
  return {
    change_pct: calculatePercentage(fuelL - expectedFuelL, expectedFuelL),
    recent_l_per_nm: roundQuantity(fuelL / distanceNm),
    baseline_l_per_nm: roundQuantity(expectedFuelL / distanceNm),
    recent_h: sum(bands, (band) => band.duration_h),
    baseline_h: sum(baselineBands, (band) => band.duration_h),
    bands,
  };
}

import { sum } from 'd3-array';
import { calculatePercentage, roundQuantity } from '../../utils/quantities.js';
import { calculateCo2Tonnes } from '../figures.js';
import type { VesselFuel } from '../totals.js';
import type { Slowdown, SpeedBand } from './schemas.js';
import { interpolateLitresPerNm } from './speedBands.js';

const SPEED_REDUCTION_KN = 1;

/**
 * Estimates the effect of covering each band's distance one knot slower, for the bands whose slower
 * speed lies within the measured ones. Returns null when there is no such band.
 */
export function estimateSlowdown(bands: SpeedBand[], vessel: VesselFuel): Slowdown | null {
  const estimates = bands.flatMap((band) => {
    const slowerSpeedKn = band.speed_kn - SPEED_REDUCTION_KN;
    const slowerLitresPerNm = interpolateLitresPerNm(bands, slowerSpeedKn);
    if (slowerLitresPerNm === null) return [];
    return {
      band,
      savedFuelL: (band.l_per_nm - slowerLitresPerNm) * band.distance_nm,
      addedH: band.distance_nm / slowerSpeedKn - band.duration_h,
    };
  });
  if (estimates.length === 0) return null;

  const fuelL = sum(estimates, ({ band }) => band.fuel_l);
  const savedFuelL = sum(estimates, (estimate) => estimate.savedFuelL);
  return {
    distance_nm: roundQuantity(sum(estimates, ({ band }) => band.distance_nm)),
    fuel_l: roundQuantity(fuelL),
    saved_fuel_l: roundQuantity(savedFuelL),
    saved_fuel_pct: calculatePercentage(savedFuelL, fuelL),
    saved_co2_t: roundQuantity(calculateCo2Tonnes(savedFuelL, vessel)),
    added_h: roundQuantity(sum(estimates, (estimate) => estimate.addedH)),
  };
}

import { calculatePercentage, LITRES_PER_M3, toWholeLitres } from '../../utils/quantities.js';

const MAX_SHORTFALL_PCT = 0.5;

type BunkerMismatch = { shortfall_m3: number; mismatch_pct: number; is_short_delivery: boolean };

/** Compares the volumes in whole litres. An over-delivery gives negative figures and no alert. */
export function evaluateBunkerMismatch(declaredM3: number, deliveredM3: number): BunkerMismatch {
  const declaredL = toWholeLitres(declaredM3);
  const shortfallL = declaredL - toWholeLitres(deliveredM3);
  return {
    shortfall_m3: shortfallL / LITRES_PER_M3,
    mismatch_pct: calculatePercentage(shortfallL, declaredL),
    is_short_delivery: shortfallL * 100 > declaredL * MAX_SHORTFALL_PCT,
  };
}

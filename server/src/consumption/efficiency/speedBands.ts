import { group, sum } from 'd3-array';
import { roundQuantity } from '../../utils/quantities.js';
import type { SpeedBand } from './schemas.js';

const MIN_BAND_DURATION_H = 2;

/** Below this a vessel is working or holding position, and litres per mile mean nothing. */
const MIN_BAND_SPEED_KN = 3;

/**
 * Auxiliary load makes litres per mile fall and then rise with speed, so a line between bands that
 * are further apart than this can slope the wrong way.
 */
const MAX_INTERPOLATION_SPAN_KN = 4.5;

/** Without interpolation, a speed this close to a band, as a fraction, counts as that band's. */
const SAME_SPEED_TOLERANCE = 0.02;

/** A stretch at a steady speed in which every engine's flow was measured. */
type SteadyRun = { durationH: number; distanceNm: number; fuelL: number };

/** Groups `runs` by speed in whole knots, slowest first, omitting bands under MIN_BAND_DURATION_H. */
export function buildSpeedBands(runs: SteadyRun[]): SpeedBand[] {
  return [...group(runs, (run) => Math.round(run.distanceNm / run.durationH))]
    .filter(([wholeSpeedKn]) => wholeSpeedKn >= MIN_BAND_SPEED_KN)
    .map(([, bandRuns]) => buildSpeedBand(bandRuns))
    .filter((band) => band.duration_h >= MIN_BAND_DURATION_H)
    .sort((a, b) => a.speed_kn - b.speed_kn);
}

function buildSpeedBand(runs: SteadyRun[]): SpeedBand {
  const durationH = sum(runs, (run) => run.durationH);
  const distanceNm = sum(runs, (run) => run.distanceNm);
  const fuelL = sum(runs, (run) => run.fuelL);
  return {
    speed_kn: roundQuantity(distanceNm / durationH),
    duration_h: roundQuantity(durationH),
    distance_nm: roundQuantity(distanceNm),
    fuel_l: roundQuantity(fuelL),
    l_per_nm: roundQuantity(fuelL / distanceNm),
  };
}

/** Interpolates between the bands on either side of `speedKn`. Null for an unmeasured speed. */
export function interpolateLitresPerNm(bands: SpeedBand[], speedKn: number): number | null {
  const slower = bands.findLast((band) => band.speed_kn <= speedKn);
  const faster = bands.find((band) => band.speed_kn > speedKn);
  if (slower && faster && faster.speed_kn - slower.speed_kn <= MAX_INTERPOLATION_SPAN_KN) {
    const fraction = (speedKn - slower.speed_kn) / (faster.speed_kn - slower.speed_kn);
    return slower.l_per_nm + (faster.l_per_nm - slower.l_per_nm) * fraction;
  }

  const sameSpeedBand = [slower, faster].find(
    (band) => band && Math.abs(speedKn / band.speed_kn - 1) <= SAME_SPEED_TOLERANCE,
  );
  return sameSpeedBand?.l_per_nm ?? null;
}

import type { Coordinate, PositionFix } from '../readings/types.js';
import { MS_PER_HOUR } from './time.js';

const EARTH_RADIUS_NM = 3440.065;
const MAX_PLAUSIBLE_SPEED_KN = 40;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceNm(start: Coordinate, end: Coordinate): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lon - start.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** True when travelling between the fixes implies more than MAX_PLAUSIBLE_SPEED_KN. */
export function isPositionJump(start: PositionFix, end: PositionFix): boolean {
  const durationH = Math.abs(end.timestampMs - start.timestampMs) / MS_PER_HOUR;
  return calculateDistanceNm(start, end) > MAX_PLAUSIBLE_SPEED_KN * durationH;
}

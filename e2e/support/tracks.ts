import { buildPosition, getMinutesAgo } from './company';

const FIX_INTERVAL_MINUTES = 10;
const FIX_COUNT = 145;

/** Records for 24 hours along `[lat, lon]` waypoints, with an equal time between waypoints. */
export function buildVoyage(waypoints, { ageMinutes = 0, ...positionFields } = {}) {
  return Array.from({ length: FIX_COUNT }, (_, index) => {
    const progress = (index * (waypoints.length - 1)) / (FIX_COUNT - 1);
    const [start, end] = [waypoints[Math.floor(progress)], waypoints[Math.ceil(progress)]];
    const [lat, lon] = start.map((value, axis) => value + (end[axis] - value) * (progress % 1));
    return {
      ts: getMinutesAgo(ageMinutes + (FIX_COUNT - 1 - index) * FIX_INTERVAL_MINUTES),
      readings: [buildPosition({ lat, lon, ...positionFields })],
    };
  });
}

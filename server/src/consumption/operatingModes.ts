import { bisectRight } from 'd3-array';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import type { PositionFix } from '../readings/types.js';

export const OPERATING_MODES = ['stationary', 'manoeuvring', 'transit', 'unknown'] as const;
export type OperatingMode = (typeof OPERATING_MODES)[number];

export const MIN_UNDER_WAY_SPEED_KN = 0.5;
const MIN_TRANSIT_SPEED_KN = 6;

/**
 * Returns a lookup of the mode at a time, from the latest speed in `fixes` that is at most
 * MAX_READING_GAP_MS old. `fixes` are in timestamp order.
 */
export function createModeLookup(fixes: PositionFix[]): (timestampMs: number) => OperatingMode {
  const fixesWithSpeed = fixes.filter((fix) => fix.sog_kn !== null);
  const timestampsMs = fixesWithSpeed.map((fix) => fix.timestampMs);

  return (timestampMs) => {
    const latestFix = fixesWithSpeed[bisectRight(timestampsMs, timestampMs) - 1];
    const isRecent = latestFix && timestampMs - latestFix.timestampMs <= MAX_READING_GAP_MS;
    return classifySpeed(isRecent ? latestFix.sog_kn : null);
  };
}

function classifySpeed(speedKn: number | null): OperatingMode {
  if (speedKn === null) return 'unknown';
  if (speedKn < MIN_UNDER_WAY_SPEED_KN) return 'stationary';
  return speedKn < MIN_TRANSIT_SPEED_KN ? 'manoeuvring' : 'transit';
}

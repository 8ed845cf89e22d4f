import { floorTimestamp } from '../readings/timeRanges.js';
import type { Reading } from '../readings/types.js';
import { MS_PER_DAY } from '../utils/time.js';

type DirtyRange = { firstMs: number; lastMs: number };

/**
 * Returns the times at which the rollups lack `writtenReadings`, which are in timestamp order. There
 * is one range per day, so that an old record in a current batch does not mark the months between.
 */
export function listDirtyRanges(writtenReadings: Reading[]): DirtyRange[] {
  const ranges: DirtyRange[] = [];
  for (const { sensor, timestampMs } of writtenReadings) {
    if (sensor.kind !== 'engine_flow' && sensor.kind !== 'position') continue;

    const range = ranges.at(-1);
    const isSameDay = range && range.firstMs >= floorTimestamp(timestampMs, MS_PER_DAY);
    if (isSameDay) range.lastMs = timestampMs;
    else ranges.push({ firstMs: timestampMs, lastMs: timestampMs });
  }
  return ranges;
}

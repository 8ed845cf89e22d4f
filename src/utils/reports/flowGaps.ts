import type { Schema } from '@/api/types';
import { findIndexRanges } from '@/utils/charts/indexRanges';
import type { TimeSpan } from '@/utils/time/instants';

/** Returns the spans in which none of `engines` has a flow. A gap that is still open ends at `endAt`. */
export function findFlowGaps(engines: Schema<'EngineConsumption'>[], endAt: string): TimeSpan[] {
  // Every engine has the same timestamps.
  const timestamps = engines[0]?.points.map(({ ts }) => ts) ?? [];
  const getTimestampMs = (index: number): number => Date.parse(timestamps[index] ?? endAt);

  return findIndexRanges(timestamps, (_timestamp, index) =>
    engines.every(({ points }) => points[index]?.flow_lph === null),
  ).map(({ startIndex, endIndex }) => ({
    startMs: getTimestampMs(startIndex),
    endMs: getTimestampMs(endIndex),
  }));
}

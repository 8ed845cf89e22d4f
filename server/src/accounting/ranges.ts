import { sort } from 'd3-array';
import type { TimeRange } from '../readings/timeRanges.js';

export function toTimeRange(row: { started_at: Date; ended_at: Date }): TimeRange {
  return { startMs: row.started_at.getTime(), endMs: row.ended_at.getTime() };
}

export function padRange({ startMs, endMs }: TimeRange, paddingMs: number): TimeRange {
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs };
}

export function containsTime({ startMs, endMs }: TimeRange, timestampMs: number): boolean {
  return startMs <= timestampMs && timestampMs < endMs;
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Returns 0 up to the start of the range and 1 from its end. */
export function calculateElapsedFraction(
  { startMs, endMs }: TimeRange,
  timestampMs: number,
): number {
  return Math.min(Math.max((timestampMs - startMs) / (endMs - startMs), 0), 1);
}

/** Returns the time that `ranges` cover as disjoint ranges, in order. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { startMs, endMs } of sort(ranges, (range) => range.startMs)) {
    const previous = merged.at(-1);
    if (previous && startMs < previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

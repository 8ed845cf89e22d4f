import { hideArrayLength } from '../db/preparedStatements.js';

/** From `startMs` up to, but not including, `endMs`. */
export type TimeRange = { startMs: number; endMs: number };

export type VesselRange = TimeRange & { vesselId: string };

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function floorTimestamp(timestampMs: number, intervalMs: number): number {
  return Math.floor(timestampMs / intervalMs) * intervalMs;
}

/** Returns null when the ranges share no time. */
export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** Returns the shortest range that contains all of `ranges`. */
export function encloseRanges(ranges: TimeRange[]): TimeRange {
  return {
    startMs: Math.min(...ranges.map((range) => range.startMs)),
    endMs: Math.max(...ranges.map((range) => range.endMs)),
  };
}

/** Splits `range` at every multiple of `intervalMs`. */
export function splitRange(range: TimeRange, intervalMs: number): TimeRange[] {
  const parts: TimeRange[] = [];
  let { startMs } = range;
  while (startMs < range.endMs) {
    const endMs = Math.min(floorTimestamp(startMs, intervalMs) + intervalMs, range.endMs);
    parts.push({ startMs, endMs });
    startMs = endMs;
  }
  return parts;
}

/** A FROM item with one row per range, built from the parameters of `toRangeParameters`. */
export const VESSEL_RANGES_SQL = `(
  SELECT range_index, vessel_id, start_ms, end_ms,
    to_timestamp(start_ms / 1000) AS start_at, to_timestamp(end_ms / 1000) AS end_at
  FROM unnest(${hideArrayLength('$1', 'uuid')}, ${hideArrayLength('$2', 'float8')}, ${hideArrayLength('$3', 'float8')})
    WITH ORDINALITY AS parameter (vessel_id, start_ms, end_ms, range_index)
) AS vessel_range`;

export function toRangeParameters(ranges: VesselRange[]): [string[], number[], number[]] {
  return [
    ranges.map((range) => range.vesselId),
    ranges.map((range) => range.startMs),
    ranges.map((range) => range.endMs),
  ];
}

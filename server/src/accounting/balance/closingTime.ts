import { min } from 'd3-array';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import type { TimeRange } from '../../readings/timeRanges.js';
import type { EngineHistory, EquipmentHistory } from '../equipmentHistory.js';
import type { Delivery } from '../records.js';
import { MAX_LEVEL_INTERVAL_MS } from './levelEstimate.js';

/**
 * Cuts a period in progress at the latest time that its sensors have all reported, which a leading
 * gateway clock puts after `now`. An overdue sensor is not waited for and counts as missing.
 */
export function findReportedRange(
  { tanks, engines }: EquipmentHistory,
  { startMs, endMs }: TimeRange,
  now: Date,
): TimeRange {
  if (endMs <= now.getTime()) return { startMs, endMs };

  const levelTimesMs = listLastReadingTimesMs(tanks);
  const flowTimesMs = listLastReadingTimesMs(engines);
  const flowCutoffMs = Math.max(...levelTimesMs, ...flowTimesMs) - MAX_READING_GAP_MS;
  const cutoffMs = Math.max(startMs, now.getTime() - MAX_LEVEL_INTERVAL_MS);
  const currentTimesMs = [
    ...levelTimesMs,
    ...flowTimesMs.filter((timestampMs) => timestampMs >= flowCutoffMs),
  ].filter((timestampMs) => timestampMs >= cutoffMs);

  const reportedUntilMs = min(currentTimesMs) ?? Math.max(startMs, now.getTime());
  return { startMs, endMs: Math.min(reportedUntilMs, endMs) };
}

/** Includes a bunker session that ended just after `reportedRange`, before the next record. */
export function findClosingMs(
  period: TimeRange,
  reportedRange: TimeRange,
  deliveries: Delivery[],
): number {
  const latestClosingMs = Math.min(reportedRange.endMs + MAX_READING_GAP_MS, period.endMs);
  const deliveryEndsMs = deliveries
    .map((delivery) => delivery.endMs)
    .filter((endMs) => endMs <= latestClosingMs);
  return Math.max(reportedRange.endMs, ...deliveryEndsMs);
}

function listLastReadingTimesMs(histories: EngineHistory[]): number[] {
  return histories
    .filter((history) => history.endMs === Infinity)
    .flatMap((history) => history.lastReadingMs ?? []);
}

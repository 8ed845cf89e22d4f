import { MS_PER_MINUTE } from '../utils/time.js';

/** Readings further apart than this have missing data between them; exactly this far still counts. */
export const MAX_READING_GAP_MS = 15 * MS_PER_MINUTE;

/** An engine is running when its flow exceeds this. */
export const RUNNING_FLOW_THRESHOLD_LPH = 0.5;

/** Differential meters report a small negative flow on a stopped engine, which counts as 0. */
export function clampFlow(flowLph: number): number {
  return Math.max(0, flowLph);
}

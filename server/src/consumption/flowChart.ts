import type { Database } from '../db/database.js';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import { loadSampleSeries } from '../readings/series.js';
import { splitRange, type TimeRange, type VesselRange } from '../readings/timeRanges.js';
import { roundQuantity } from '../utils/quantities.js';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../utils/time.js';
import { buildFlowSegments, calculateMeanFlowLph, integrateFlow } from './flowIntegration.js';
import { sumRollups } from './rollups/sums.js';
import { BUCKET_MS, type EngineRollup } from './rollups/rollup.js';
import type { FlowPoint, RollingPeriod } from './schemas.js';

export const CHART_INTERVALS_MS: Record<RollingPeriod, number> = {
  '6h': 5 * MS_PER_MINUTE,
  '24h': BUCKET_MS,
  '7d': MS_PER_HOUR,
  '30d': 6 * MS_PER_HOUR,
};

type FlowInterval = TimeRange & { engines: EngineRollup[] };

/** Returns each engine's flow in every interval of `range` until `now`. Refresh the rollups first. */
export async function loadFlowIntervals(
  db: Database,
  range: VesselRange,
  intervalMs: number,
  now: Date,
): Promise<FlowInterval[]> {
  const parts = splitRange(range, intervalMs)
    .filter((part) => part.startMs < now.getTime())
    .map((part) => ({ ...range, ...part }));
  const intervals: FlowInterval[] =
    intervalMs < BUCKET_MS
      ? await integrateReadings(db, range, parts)
      : await sumRollups(db, parts);

  // The newest empty intervals are not a gap yet, because the next reading may still fill them.
  const overdueBeforeMs = now.getTime() - MAX_READING_GAP_MS;
  const lastIndex = intervals.findLastIndex(
    ({ startMs, engines }) =>
      startMs < overdueBeforeMs || engines.some((engine) => engine.measured_ms > 0),
  );
  return intervals.slice(0, lastIndex + 1);
}

async function integrateReadings(
  db: Database,
  range: VesselRange,
  parts: TimeRange[],
): Promise<FlowInterval[]> {
  const [flowSeries = []] = await loadSampleSeries(db, 'engine_flow', [range]);
  const engines = flowSeries.map(({ refId, samples }) => ({
    id: refId,
    segments: buildFlowSegments(samples),
  }));
  return parts.map((part) => ({
    ...part,
    engines: engines.map(({ id, segments }) => ({
      engine_id: id,
      ...integrateFlow(segments, part),
    })),
  }));
}

export function buildFlowPoints(intervals: FlowInterval[], engineId: string): FlowPoint[] {
  return intervals.map(({ startMs, engines }) => {
    const integral = engines.find((engine) => engine.engine_id === engineId);
    const flowLph = integral ? calculateMeanFlowLph(integral) : null;
    return { ts: new Date(startMs), flow_lph: flowLph === null ? null : roundQuantity(flowLph) };
  });
}

import { max, sum } from 'd3-array';
import type { SampleSeries } from '../../readings/series.js';
import {
  floorTimestamp,
  splitRange,
  type TimeRange,
  type VesselRange,
} from '../../readings/timeRanges.js';
import type { PositionFix } from '../../readings/types.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import {
  buildPositionSegments,
  integrateDistance,
  isSteadySpeed,
  type PositionSegment,
} from '../distance.js';
import { buildFlowSegments, integrateFlow, type FlowSegment } from '../flowIntegration.js';
import { createModeLookup, type OperatingMode } from '../operatingModes.js';
import { BUCKET_MS, type Rollup } from './rollup.js';

type BucketInput = {
  /** The engines that have a reading or a segment in the bucket. */
  engines: { engineId: string; segments: FlowSegment[] }[];
  positionSegments: PositionSegment[];
  getMode: (timestampMs: number) => OperatingMode;
};

type ModeTotals = Record<`${OperatingMode}_${'ms' | 'l'}`, number>;

/** Integrates readings into one rollup for every bucket of `window`. */
export function buildBucketRollups(
  window: VesselRange,
  flowSeries: SampleSeries[],
  fixes: PositionFix[],
): Rollup[] {
  const getMode = createModeLookup(fixes);
  const positionSegments = groupByBucket(buildPositionSegments(fixes), window);
  const engines = flowSeries.map(({ refId, samples }) => ({
    engineId: refId,
    segments: groupByBucket(buildFlowSegments(samples), window),
    reportedBuckets: new Set(
      samples.map((sample) => floorTimestamp(sample.timestampMs, BUCKET_MS)),
    ),
  }));

  return splitRange(window, BUCKET_MS).map(({ startMs, endMs }) =>
    buildBucketRollup(
      { vesselId: window.vesselId, startMs, endMs },
      {
        engines: engines
          .filter(
            ({ segments, reportedBuckets }) =>
              segments.has(startMs) || reportedBuckets.has(startMs),
          )
          .map(({ engineId, segments }) => ({ engineId, segments: segments.get(startMs) ?? [] })),
        positionSegments: positionSegments.get(startMs) ?? [],
        getMode,
      },
    ),
  );
}

/** Maps the start of a bucket of `window` to the segments that overlap that bucket. */
function groupByBucket<Segment extends TimeRange>(
  segments: Segment[],
  window: TimeRange,
): Map<number, Segment[]> {
  const segmentsByBucket = new Map<number, Segment[]>();
  for (const segment of segments) {
    const firstBucketMs = floorTimestamp(Math.max(segment.startMs, window.startMs), BUCKET_MS);
    const endMs = Math.min(segment.endMs, window.endMs);
    for (let bucketMs = firstBucketMs; bucketMs < endMs; bucketMs += BUCKET_MS) {
      const bucketSegments = segmentsByBucket.get(bucketMs);
      if (bucketSegments) bucketSegments.push(segment);
      else segmentsByBucket.set(bucketMs, [segment]);
    }
  }
  return segmentsByBucket;
}

function buildBucketRollup(bucket: VesselRange, input: BucketInput): Rollup {
  const distance = integrateDistance(input.positionSegments, bucket);
  const distanceNm = distance.distance_nm ?? 0;
  const engines = input.engines.map(({ engineId, segments }) => ({
    engine_id: engineId,
    ...integrateFlow(segments, bucket),
  }));

  // An engine has a gap when it was measured for less time than another, or than the vessel moved.
  const longestMeasuredMs = max(engines, (engine) => engine.measured_ms) ?? 0;
  const requiredMs = Math.max(longestMeasuredMs, distance.moving_ms);
  const meteredEngines = engines.filter((engine) => engine.measured_ms === requiredMs);

  const isSteady =
    distance.under_way_ms === BUCKET_MS &&
    isSteadySpeed(input.positionSegments, distanceNm / (BUCKET_MS / MS_PER_HOUR));

  return {
    engines,
    steady_ms: isSteady ? BUCKET_MS : 0,
    metered_engine_count: meteredEngines.length,
    metered_fuel_l: sum(meteredEngines, (engine) => engine.fuel_l),
    metered_distance_nm: meteredEngines.length > 0 ? distanceNm : 0,
    ...bucket,
    ...distance,
    ...sumOperatingModes(bucket, input),
  };
}

/** Adds up every engine's fuel, but counts once the time that several engines measured. */
function sumOperatingModes(bucket: TimeRange, { engines, getMode }: BucketInput): ModeTotals {
  const totals: ModeTotals = {
    stationary_ms: 0,
    stationary_l: 0,
    manoeuvring_ms: 0,
    manoeuvring_l: 0,
    transit_ms: 0,
    transit_l: 0,
    unknown_ms: 0,
    unknown_l: 0,
  };
  const segments = engines.flatMap((engine) => engine.segments);
  let countedUntilMs = bucket.startMs;

  for (const segment of segments.sort((a, b) => a.startMs - b.startMs)) {
    const mode = getMode(segment.startMs);
    totals[`${mode}_l`] += integrateFlow([segment], bucket).fuel_l;

    const endMs = Math.min(segment.endMs, bucket.endMs);
    if (endMs > countedUntilMs) {
      totals[`${mode}_ms`] += endMs - Math.max(segment.startMs, countedUntilMs);
      countedUntilMs = endMs;
    }
  }
  return totals;
}

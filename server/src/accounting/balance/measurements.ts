import { index, sum } from 'd3-array';
import { buildFlowSegments, integrateFlow } from '../../consumption/flowIntegration.js';
import { refreshRollups } from '../../consumption/rollups/refresh.js';
import { BUCKET_MS, type EngineRollup } from '../../consumption/rollups/rollup.js';
import { sumRollups } from '../../consumption/rollups/sums.js';
import type { Database } from '../../db/database.js';
import { hideArrayLength, prepareStatement } from '../../db/preparedStatements.js';
import { loadSampleSeries } from '../../readings/series.js';
import {
  encloseRanges,
  floorTimestamp,
  type TimeRange,
  type VesselRange,
} from '../../readings/timeRanges.js';
import type { Sample } from '../../readings/types.js';
import { LITRES_PER_M3 } from '../../utils/quantities.js';
import type { TankHistory } from '../equipmentHistory.js';
import { containsTime } from '../ranges.js';
import type { FuelRecords } from '../records.js';
import { MIN_UNDER_WAY_MS } from '../tolerance.js';
import { estimateLevel, type LevelEstimate } from './levelEstimate.js';

/** The readings loaded on each side of a time, whatever the reporting interval. */
const SIDE_READING_COUNT = 15;

export type Measurements = {
  getLevel: (tankId: string, timestampMs: number) => LevelEstimate | null;
  /** An engine can have several elements, each for a part of `range`. */
  getFlows: (range: TimeRange) => EngineRollup[];
  /** Whether the vessel was under way at the start or the end of the period. */
  isUnderWay: boolean;
};

/** Loads the flow during `period` and each of `otherRanges`, and the levels at their ends. */
export async function loadMeasurements(
  db: Database,
  period: VesselRange,
  otherRanges: TimeRange[],
  tanks: TankHistory[],
  { deliveries, transfers }: FuelRecords,
): Promise<Measurements> {
  const ranges = [period, ...otherRanges];
  const tankChangeTimesMs = tanks.flatMap(listEnds).filter((time) => containsTime(period, time));

  const levelTimesMs = [...ranges.flatMap(listEnds), ...tankChangeTimesMs];
  await refreshRollups(db, [period.vesselId], encloseRanges(ranges));
  const [getLevel, getFlows, isUnderWay] = await Promise.all([
    loadLevels(db, tanks, levelTimesMs, [...deliveries, ...transfers]),
    loadFlows(db, period.vesselId, ranges),
    isUnderWayAtEitherEnd(db, period),
  ]);
  return { getLevel, getFlows, isUnderWay };
}

export function sumConsumedM3(flows: EngineRollup[]): number {
  return sum(flows, (flow) => flow.fuel_l) / LITRES_PER_M3;
}

function listEnds({ startMs, endMs }: TimeRange): number[] {
  return [startMs, endMs];
}

const selectNearbyLevels = prepareStatement<{ tankId: string; timeMs: number; samples: Sample[] }>(
  'select_nearby_levels',
  `SELECT tank.id AS "tankId", time_ms AS "timeMs", (
    SELECT coalesce(json_agg(sample ORDER BY "timestampMs"), '[]')
    FROM (
      SELECT (date_part('epoch', ts) * 1000)::bigint AS "timestampMs", value
      FROM (
        (SELECT ts, value FROM readings WHERE sensor_id = tank.sensor_id AND ts <= level_at
          ORDER BY ts DESC LIMIT ${SIDE_READING_COUNT + 1})
        UNION ALL
        (SELECT ts, value FROM readings WHERE sensor_id = tank.sensor_id AND ts > level_at
          ORDER BY ts LIMIT ${SIDE_READING_COUNT})
      ) AS reading
    ) AS sample
  ) AS samples
  FROM unnest(${hideArrayLength('$1', 'uuid')}, ${hideArrayLength('$2', 'integer')})
      AS tank (id, sensor_id),
    unnest(${hideArrayLength('$3', 'float8')}) AS time_ms, to_timestamp(time_ms / 1000) AS level_at`,
);

async function loadLevels(
  db: Database,
  tanks: TankHistory[],
  timesMs: number[],
  movements: TimeRange[],
): Promise<Measurements['getLevel']> {
  const rows = await selectNearbyLevels(db, [
    tanks.map((tank) => tank.id),
    tanks.map((tank) => tank.sensorId),
    [...new Set(timesMs)],
  ]);
  const levels = index(
    rows.map((row) => ({ ...row, estimate: estimateLevel(row.samples, row.timeMs, movements) })),
    (row) => row.tankId,
    (row) => row.timeMs,
  );
  return (tankId, timestampMs) => levels.get(tankId)?.get(timestampMs)?.estimate ?? null;
}

/** Sums rollups over the whole buckets of each range, and integrates readings over the rest. */
async function loadFlows(
  db: Database,
  vesselId: string,
  ranges: TimeRange[],
): Promise<Measurements['getFlows']> {
  const parts = ranges.map((range) => splitAtOuterBuckets({ ...range, vesselId }));
  const edges = parts.flatMap((part) => part.edges);
  const [rollups, edgeSeries] = await Promise.all([
    sumRollups(
      db,
      parts.map((part) => part.wholeBuckets),
    ),
    loadSampleSeries(db, 'engine_flow', edges),
  ]);
  const integrateEdge = (edge: VesselRange): EngineRollup[] =>
    (edgeSeries[edges.indexOf(edge)] ?? []).map(({ refId, samples }) => ({
      engine_id: refId,
      ...integrateFlow(buildFlowSegments(samples), edge),
    }));

  return ({ startMs, endMs }) => {
    const rangeIndex = ranges.findIndex(
      (range) => range.startMs === startMs && range.endMs === endMs,
    );
    const [rollup, part] = [rollups[rangeIndex], parts[rangeIndex]];
    if (!rollup || !part) throw new Error(`Range ${startMs}-${endMs} was not loaded`);
    return [...rollup.engines, ...part.edges.flatMap(integrateEdge)];
  };
}

function splitAtOuterBuckets(range: VesselRange): {
  wholeBuckets: VesselRange;
  edges: VesselRange[];
} {
  const startMs = Math.min(Math.ceil(range.startMs / BUCKET_MS) * BUCKET_MS, range.endMs);
  const endMs = Math.max(floorTimestamp(range.endMs, BUCKET_MS), startMs);
  const edges = [
    { ...range, endMs: startMs },
    { ...range, startMs: endMs },
  ];
  return {
    wholeBuckets: { ...range, startMs, endMs },
    edges: edges.filter((edge) => edge.startMs < edge.endMs),
  };
}

async function isUnderWayAtEitherEnd(db: Database, period: VesselRange): Promise<boolean> {
  const lastBucketStartMs = floorTimestamp(period.endMs, BUCKET_MS) - BUCKET_MS;
  const buckets = await db
    .selectFrom('vessel_rollups')
    .select('under_way_ms')
    .where('vessel_id', '=', period.vesselId)
    .where('resolution', '=', 'bucket')
    .where('start_at', 'in', [new Date(period.startMs), new Date(lastBucketStartMs)])
    .execute();
  return buckets.some((bucket) => bucket.under_way_ms >= MIN_UNDER_WAY_MS);
}

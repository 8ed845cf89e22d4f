import type { Database } from '../../db/database.js';
import { prepareStatement } from '../../db/preparedStatements.js';
import type { RollupResolution } from '../../db/tables.js';
import {
  toRangeParameters,
  VESSEL_RANGES_SQL,
  type TimeRange,
  type VesselRange,
} from '../../readings/timeRanges.js';
import { SUMMED_COLUMNS, type EngineRollup, type Rollup } from './rollup.js';

const RANGE_COLUMNS_SQL = 'vessel_id AS "vesselId", start_ms AS "startMs", end_ms AS "endMs"';

// A range is summed from day rows between days_start_at and days_end_at, and from buckets outside.
const WHOLE_DAYS_SQL = `
  least(date_trunc('day', start_at + interval '1 day -1 ms'), end_at) AS days_start_at,
  greatest(date_trunc('day', end_at), days_start_at) AS days_end_at`;
const NO_DAYS_SQL = 'LATERAL (SELECT end_at AS days_start_at, end_at AS days_end_at) AS days';

function buildCoveringRowsSql(tableName: string): string {
  const selectRows = (resolution: RollupResolution, start: string, end: string): string =>
    `SELECT * FROM ${tableName}
    WHERE vessel_id = vessel_range.vessel_id AND resolution = '${resolution}'
      AND start_at >= ${start} AND start_at < ${end}`;

  return `(
    ${selectRows('bucket', 'vessel_range.start_at', 'days_start_at')}
    UNION ALL ${selectRows('day', 'days_start_at', 'days_end_at')}
    UNION ALL ${selectRows('bucket', 'days_end_at', 'vessel_range.end_at')}
  ) AS covering_row`;
}

const ENGINE_SUMS_SQL = `LATERAL (
  SELECT coalesce(json_agg(engine ORDER BY engine_id), '[]') AS engines,
    count(*)::integer AS engine_count
  FROM (
    SELECT engine_id, sum(fuel_l) AS fuel_l,
      sum(measured_ms) AS measured_ms, sum(running_ms) AS running_ms
    FROM ${buildCoveringRowsSql('engine_rollups')}
    GROUP BY engine_id
  ) AS engine
) AS engine_sums`;

const ALL_ENGINES_FILTER_SQL = 'FILTER (WHERE metered_engine_count = engine_count)';

const VESSEL_SUMS_SQL = `LATERAL (
  SELECT sum(distance_nm) AS distance_nm,
    ${SUMMED_COLUMNS.map((column) => `coalesce(sum(${column}), 0) AS ${column}`).join()},
    engine_count AS metered_engine_count,
    coalesce(sum(metered_fuel_l) ${ALL_ENGINES_FILTER_SQL}, 0) AS metered_fuel_l,
    coalesce(sum(metered_distance_nm) ${ALL_ENGINES_FILTER_SQL}, 0) AS metered_distance_nm
  FROM ${buildCoveringRowsSql('vessel_rollups')}
) AS vessel_sums`;

function buildRollupSumsSql(daysSql: string): string {
  return `SELECT ${RANGE_COLUMNS_SQL}, engines, vessel_sums.*
    FROM ${VESSEL_RANGES_SQL}, ${daysSql}, ${ENGINE_SUMS_SQL}, ${VESSEL_SUMS_SQL}
    ORDER BY range_index`;
}

const selectRollupSums = prepareStatement<Rollup>(
  'select_rollup_sums',
  buildRollupSumsSql(WHOLE_DAYS_SQL),
);

/** Sums the stored rollups over each of `ranges`, which must start and end on a bucket boundary. */
export function sumRollups(db: Database, ranges: VesselRange[]): Promise<Rollup[]> {
  return selectRollupSums(db, toRangeParameters(ranges));
}

const selectBucketSums = prepareStatement<Rollup>(
  'select_bucket_sums',
  buildRollupSumsSql(NO_DAYS_SQL),
);

/** Like `sumRollups`, without reading the day rows, which are built from this result. */
export function sumBucketRollups(db: Database, ranges: VesselRange[]): Promise<Rollup[]> {
  return selectBucketSums(db, toRangeParameters(ranges));
}

const selectEngineSums = prepareStatement<{ vessel_id: string; engines: EngineRollup[] }>(
  'select_engine_sums',
  `SELECT vessel_id, engines FROM ${VESSEL_RANGES_SQL}, ${WHOLE_DAYS_SQL}, ${ENGINE_SUMS_SQL}`,
);

/** Returns only the `engines` of `sumRollups`, which is about half its work, by vessel id. */
export async function sumEngineRollups(
  db: Database,
  vesselIds: string[],
  { startMs, endMs }: TimeRange,
): Promise<Map<string, EngineRollup[]>> {
  const ranges = vesselIds.map((vesselId) => ({ vesselId, startMs, endMs }));
  const rows = await selectEngineSums(db, toRangeParameters(ranges));
  return new Map(rows.map((row) => [row.vessel_id, row.engines]));
}

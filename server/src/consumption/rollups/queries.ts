import type { Database } from '../../db/database.js';
import { prepareStatement } from '../../db/preparedStatements.js';
import type { RollupResolution } from '../../db/tables.js';
import {
  toRangeParameters,
  VESSEL_RANGE_COLUMNS_SQL,
  VESSEL_RANGES_SQL,
  type VesselRange,
} from '../../readings/timeRanges.js';
import { SUMMED_COLUMNS, type Rollup } from './rollup.js';

const VESSEL_COLUMNS = [
  ...SUMMED_COLUMNS,
  'distance_nm',
  'metered_engine_count',
  'metered_fuel_l',
  'metered_distance_nm',
];

/** The rows that cover a range: its whole UTC days, and the buckets before and after them. */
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

/** `daysStart` is the SQL for the time from which day rows stand in for their buckets. */
function buildSumsSql(daysStart: string): string {
  return `SELECT ${VESSEL_RANGE_COLUMNS_SQL}, engine_sums.*, vessel_sums.*
  FROM ${VESSEL_RANGES_SQL},
    least(${daysStart}, end_at) AS days_start_at,
    greatest(date_trunc('day', end_at), days_start_at) AS days_end_at,
    LATERAL (
      SELECT coalesce(json_agg(engine), '[]') AS engines, count(*)::integer AS metered_engine_count
      FROM (
        SELECT engine_id, sum(fuel_l) AS fuel_l,
          sum(measured_ms) AS measured_ms, sum(running_ms) AS running_ms
        FROM ${buildCoveringRowsSql('engine_rollups')}
        GROUP BY engine_id
      ) AS engine
    ) AS engine_sums,
    LATERAL (
      SELECT sum(distance_nm) AS distance_nm,
        ${SUMMED_COLUMNS.map((column) => `coalesce(sum(${column}), 0) AS ${column}`).join()},
        coalesce(sum(metered_fuel_l) FILTER (WHERE has_all_engines), 0) AS metered_fuel_l,
        coalesce(sum(metered_distance_nm) FILTER (WHERE has_all_engines), 0) AS metered_distance_nm
      FROM ${buildCoveringRowsSql('vessel_rollups')},
        LATERAL (
          SELECT covering_row.metered_engine_count = engine_sums.metered_engine_count
        ) AS metering (has_all_engines)
    ) AS vessel_sums
  ORDER BY range_index`;
}

const selectRollupSums = prepareStatement<Rollup>(
  'select_rollup_sums',
  buildSumsSql(`date_trunc('day', start_at + interval '1 day -1 ms')`),
);

/** Sums the stored rollups over each of `ranges`, which must start and end on a bucket boundary. */
export function sumRollups(db: Database, ranges: VesselRange[]): Promise<Rollup[]> {
  return selectRollupSums(db, toRangeParameters(ranges));
}

const selectBucketSums = prepareStatement<Rollup>('select_bucket_sums', buildSumsSql('end_at'));

/** Like `sumRollups`, without reading the day rows, which are built from this result. */
export function sumBucketRollups(db: Database, ranges: VesselRange[]): Promise<Rollup[]> {
  return selectBucketSums(db, toRangeParameters(ranges));
}

const upsertRollups = prepareStatement(
  'upsert_rollups',
  `WITH saved_engine AS (
    INSERT INTO engine_rollups SELECT * FROM json_populate_recordset(NULL::engine_rollups, $1)
    ON CONFLICT (vessel_id, resolution, start_at, engine_id) DO UPDATE
    SET fuel_l = excluded.fuel_l, measured_ms = excluded.measured_ms, running_ms = excluded.running_ms
  )
  INSERT INTO vessel_rollups SELECT * FROM json_populate_recordset(NULL::vessel_rollups, $2)
  ON CONFLICT (vessel_id, resolution, start_at) DO UPDATE
  SET ${VESSEL_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`,
);

/** No row needs deleting, because a vessel's readings are never removed. */
export async function saveRollups(
  transaction: Database,
  resolution: RollupResolution,
  rollups: Rollup[],
): Promise<void> {
  const engineRows = [];
  const vesselRows = [];
  for (const { vesselId, startMs, engines, ...sums } of rollups) {
    const key = { vessel_id: vesselId, resolution, start_at: new Date(startMs).toISOString() };
    engineRows.push(...engines.map((engine) => ({ ...key, ...engine })));
    vesselRows.push({ ...key, ...sums });
  }
  await upsertRollups(transaction, [JSON.stringify(engineRows), JSON.stringify(vesselRows)]);
}

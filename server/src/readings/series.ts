import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { SensorKind } from '../db/tables.js';
import { toRangeParameters, VESSEL_RANGES_SQL, type VesselRange } from './timeRanges.js';
import type { PositionFix, Sample } from './types.js';

/** One sensor's samples in timestamp order. `refId` is its tank or engine. */
export type SampleSeries = { refId: string; samples: Sample[] };

/** A JSON array of a sensor's readings in a range, with the nearest one on either side of it. */
function buildSeriesSql(columns: string): string {
  return `(
    SELECT coalesce(json_agg(reading ORDER BY "timestampMs"), '[]')
    FROM (
      SELECT (date_part('epoch', ts) * 1000)::bigint AS "timestampMs", ${columns}
      FROM readings
      WHERE sensor_id = sensors.id
        AND ts >= coalesce(
          (SELECT max(ts) FROM readings WHERE sensor_id = sensors.id AND ts <= start_at), start_at
        )
        AND ts <= coalesce(
          (SELECT min(ts) FROM readings WHERE sensor_id = sensors.id AND ts >= end_at), end_at
        )
    ) AS reading
  )`;
}

const selectSampleSeries = prepareStatement<{ series: SampleSeries[] }>(
  'select_sample_series',
  `SELECT (
    SELECT coalesce(json_agg(
      json_build_object('refId', ref_id, 'samples', ${buildSeriesSql('value')}) ORDER BY sensors.id
    ), '[]')
    FROM sensors WHERE sensors.vessel_id = vessel_range.vessel_id AND kind = $4
  ) AS series
  FROM ${VESSEL_RANGES_SQL}
  ORDER BY range_index`,
);

/**
 * Returns, for each of `ranges`, the series of the vessel's sensors of `kind`, those of removed
 * equipment included. A series also holds the nearest sample before and after the range.
 */
export async function loadSampleSeries(
  db: Database,
  kind: Exclude<SensorKind, 'position'>,
  ranges: VesselRange[],
): Promise<SampleSeries[][]> {
  const rows = await selectSampleSeries(db, [...toRangeParameters(ranges), kind]);
  return rows.map((row) => row.series);
}

const selectPositionSeries = prepareStatement<{ fixes: PositionFix[] | null }>(
  'select_position_series',
  `SELECT (
    SELECT ${buildSeriesSql('lat, lon, sog_kn, cog_deg')}
    FROM sensors WHERE sensors.vessel_id = vessel_range.vessel_id AND kind = 'position'
  ) AS fixes
  FROM ${VESSEL_RANGES_SQL}
  ORDER BY range_index`,
);

/** Returns, for each of `ranges`, its fixes with the nearest one before and after it. */
export async function loadPositionSeries(
  db: Database,
  ranges: VesselRange[],
): Promise<PositionFix[][]> {
  const rows = await selectPositionSeries(db, toRangeParameters(ranges));
  return rows.map((row) => row.fixes ?? []);
}

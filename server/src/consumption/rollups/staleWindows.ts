import type { Database } from '../../db/database.js';
import { hideArrayLength, prepareStatement } from '../../db/preparedStatements.js';
import { MAX_READING_GAP_MS } from '../../readings/flow.js';
import type { TimeRange, VesselRange } from '../../readings/timeRanges.js';
import { BUCKET_MS } from './rollup.js';

/** A speed sets the mode of the flow segments that start up to one gap later and last one more. */
export const SPEED_INFLUENCE_MS = 2 * MAX_READING_GAP_MS;

// One transaction rebuilds at most this much, plus the rest of its last window, which bounds memory.
const MAX_WINDOW_COUNT = 1000;
const MAX_TOTAL_DURATION = `interval '20 days'`;
const MAX_READING_COUNT = 30_000;
const READING_COUNT_PER_VESSEL = 20_000;

/** A window never crosses a multiple of this. */
const SLOT = `interval '6 hours'`;
const BUCKET = `interval '${BUCKET_MS} ms'`;

const insertStaleWindows = prepareStatement(
  'insert_stale_windows',
  `WITH deleted AS (
    DELETE FROM dirty_ranges WHERE vessel_id = ANY(${hideArrayLength('$1', 'uuid')}) RETURNING *
  ), dirty AS (
    SELECT vessel_id, min(first_ts) AS first_ts, max(last_ts) AS last_ts
    FROM deleted GROUP BY vessel_id, date_trunc('day', first_ts)
  ), affected AS (
    SELECT vessel_id,
      date_bin(${BUCKET}, least(first_ts, flow.previous_ts, fix.previous_ts), 'epoch') AS start_at,
      date_bin(${BUCKET}, greatest(last_ts, flow.next_ts, fix.next_ts), 'epoch') + ${BUCKET} AS end_at
    FROM dirty,
      LATERAL (
        SELECT
          min((
            SELECT max(ts) FROM readings WHERE sensor_id = sensors.id
              AND ts < first_ts AND ts >= first_ts - interval '${MAX_READING_GAP_MS} ms'
          )) AS previous_ts,
          max((
            SELECT max(ts) FROM readings WHERE sensor_id = sensors.id
              AND ts > last_ts AND ts <= last_ts + interval '${SPEED_INFLUENCE_MS} ms'
          )) AS next_ts
        FROM sensors WHERE vessel_id = dirty.vessel_id AND kind = 'engine_flow'
      ) AS flow,
      LATERAL (
        SELECT
          min((SELECT max(ts) FROM readings WHERE sensor_id = sensors.id AND ts < first_ts)) AS previous_ts,
          max((SELECT min(ts) FROM readings WHERE sensor_id = sensors.id AND ts > last_ts)) AS next_ts
        FROM sensors WHERE vessel_id = dirty.vessel_id AND kind = 'position'
          -- A range without a fix changes no distance, however long the GPS has been silent.
          AND (SELECT min(ts) FROM readings WHERE sensor_id = sensors.id AND ts >= first_ts) <= last_ts
      ) AS fix
  )
  INSERT INTO stale_windows (vessel_id, slot_start_at, start_at, end_at)
  SELECT vessel_id, slot_start_at,
    greatest(min(start_at), slot_start_at), least(max(end_at), slot_start_at + ${SLOT})
  FROM affected,
    generate_series(date_bin(${SLOT}, start_at, 'epoch'), end_at - ${BUCKET}, ${SLOT}) AS slot_start_at
  GROUP BY vessel_id, slot_start_at
  ON CONFLICT (vessel_id, slot_start_at) DO UPDATE
  SET start_at = least(stale_windows.start_at, excluded.start_at),
    end_at = greatest(stale_windows.end_at, excluded.end_at)`,
);

/** Replaces the vessels' dirty ranges with windows that extend to the neighbouring readings. */
export async function queueStaleWindows(transaction: Database, vesselIds: string[]): Promise<void> {
  await insertStaleWindows(transaction, [vesselIds]);
}

const WINDOWS_IN_RANGE_SQL = `stale_windows WHERE vessel_id = ANY($1)
  AND end_at > to_timestamp($2::float8 / 1000) AND start_at < to_timestamp($3::float8 / 1000)`;

const deleteNextWindows = prepareStatement<VesselRange>(
  'delete_next_stale_windows',
  `WITH claimed AS (
    -- One row per reading, so that the limit ends the list at the window that reaches it.
    SELECT vessel_id, slot_start_at
    FROM (
      SELECT *, sum(end_at - start_at) OVER (ORDER BY vessel_id, slot_start_at) AS total_duration
      FROM ${WINDOWS_IN_RANGE_SQL} ORDER BY vessel_id, slot_start_at LIMIT ${MAX_WINDOW_COUNT}
    ) AS candidate
    LEFT JOIN LATERAL (
      SELECT FROM readings
      WHERE ts >= start_at AND ts < end_at AND sensor_id = ANY(ARRAY(
        SELECT id FROM sensors
        WHERE vessel_id = candidate.vessel_id AND kind IN ('engine_flow', 'position')
      ))
      LIMIT $4
    ) AS reading ON true
    WHERE total_duration <= ${MAX_TOTAL_DURATION}
    ORDER BY vessel_id, slot_start_at
    LIMIT $4
  )
  DELETE FROM stale_windows WHERE (vessel_id, slot_start_at) IN (SELECT DISTINCT * FROM claimed)
  RETURNING vessel_id AS "vesselId",
    date_part('epoch', start_at) * 1000 AS "startMs", date_part('epoch', end_at) * 1000 AS "endMs"`,
);

/** Removes and returns as many of the windows that overlap `range` as one transaction may rebuild. */
export function claimStaleWindows(
  transaction: Database,
  vesselIds: string[],
  range: TimeRange,
): Promise<VesselRange[]> {
  const readingLimit = Math.min(vesselIds.length * READING_COUNT_PER_VESSEL, MAX_READING_COUNT);
  return deleteNextWindows(transaction, [vesselIds, range.startMs, range.endMs, readingLimit]);
}

const selectStaleWindow = prepareStatement(
  'select_stale_window',
  `SELECT FROM ${WINDOWS_IN_RANGE_SQL} LIMIT 1`,
);

export async function hasStaleWindows(
  db: Database,
  vesselIds: string[],
  range: TimeRange,
): Promise<boolean> {
  const rows = await selectStaleWindow(db, [vesselIds, range.startMs, range.endMs]);
  return rows.length > 0;
}

const selectOutdatedVessels = prepareStatement<{ vessel_id: string }>(
  'select_outdated_vessels',
  `SELECT vessel_id FROM dirty_ranges WHERE vessel_id = ANY($1)
  UNION SELECT vessel_id FROM ${WINDOWS_IN_RANGE_SQL}`,
);

/** Returns those of `vesselIds` whose rollups in `range` may lack a stored reading. */
export async function filterOutdatedVessels(
  db: Database,
  vesselIds: string[],
  range: TimeRange,
): Promise<string[]> {
  const rows = await selectOutdatedVessels(db, [vesselIds, range.startMs, range.endMs]);
  return rows.map((row) => row.vessel_id);
}

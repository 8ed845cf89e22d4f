import { group, index } from 'd3-array';
import { sql, type NotNull } from 'kysely';
import { calculateMeasuredFuelL } from '../../consumption/figures.js';
import { BUCKET_MS } from '../../consumption/rollups/rollup.js';
import { loadPeriodTotals, type VesselFuel } from '../../consumption/totals.js';
import type { Database } from '../../db/database.js';
import { toEpochMs } from '../../db/expressions.js';
import { floorTimestamp, type TimeRange } from '../../readings/timeRanges.js';
import type { SensorActivity } from './staleSensor.js';
import type { SampleStep } from './types.js';
import { LEVEL_TOLERANCE_PCT, type ConstantLevel } from './unchangedLevel.js';

/** Returns the sensors that have reported, except those of removed tanks and engines. */
export function listSensorActivity(db: Database, vesselId: string): Promise<SensorActivity[]> {
  return db
    .selectFrom('latest_readings')
    .leftJoin('tanks', 'tanks.id', 'ref_id')
    .leftJoin('engines', 'engines.id', 'ref_id')
    .select(['kind', 'ref_id', 'ts'])
    .select((builder) => builder.fn.coalesce('tanks.name', 'engines.name').as('equipment_name'))
    .where('latest_readings.vessel_id', '=', vesselId)
    .where('ts', 'is not', null)
    .where('tanks.removed_at', 'is', null)
    .where('engines.removed_at', 'is', null)
    .$narrowType<{ kind: NotNull; ts: NotNull }>()
    .execute();
}

/**
 * Returns the steps since `windowStart` in which an hour counter fell or a level fell to 0, by
 * engine or tank id. Preselecting them keeps a week of readings from leaving the database.
 */
export async function loadCandidateSteps(
  db: Database,
  vesselId: string,
  windowStart: Date,
): Promise<Map<string, SampleStep[]>> {
  const { rows } = await sql<SampleStep & { ref_id: string }>`
    SELECT ref_id,
      json_build_object('timestampMs', ${toEpochMs('previous_ts')}, 'value', previous_value) AS previous,
      json_build_object('timestampMs', ${toEpochMs('ts')}, 'value', value) AS current
    FROM sensors
    CROSS JOIN LATERAL (
      SELECT ts, value, lag(ts) OVER series AS previous_ts, lag(value) OVER series AS previous_value
      FROM readings
      WHERE sensor_id = sensors.id AND ts >= coalesce(
        (SELECT max(ts) FROM readings WHERE sensor_id = sensors.id AND ts < ${windowStart}),
        ${windowStart}
      )
      WINDOW series AS (ORDER BY ts)
    ) AS step
    WHERE vessel_id = ${vesselId} AND kind IN ('engine_hours', 'tank_level')
      -- Skips the window function for a tank that never read 0.
      AND (kind = 'engine_hours' OR 0 = (
        SELECT min(value) FROM readings WHERE sensor_id = sensors.id AND ts >= ${windowStart}
      ))
      AND value < previous_value AND (kind = 'engine_hours' OR value = 0)
    ORDER BY ts
  `.execute(db);
  return group(rows, (row) => row.ref_id);
}

/** Returns how long each tank has held its newest level since `windowStart`, by tank id. */
export async function loadConstantLevels(
  db: Database,
  vesselId: string,
  windowStart: Date,
): Promise<Map<string, ConstantLevel>> {
  const { rows } = await sql<ConstantLevel & { ref_id: string }>`
    SELECT ref_id, newest.value AS "levelM3",
      ${toEpochMs('first_unchanged.ts')} AS "startMs", ${toEpochMs('newest.ts')} AS "endMs"
    FROM latest_readings AS newest
    JOIN tanks ON tanks.id = ref_id
    LEFT JOIN LATERAL (
      SELECT ts FROM readings
      WHERE sensor_id = newest.sensor_id AND ts > ${windowStart}
        AND abs(value - newest.value) > capacity_m3 * ${LEVEL_TOLERANCE_PCT} / 100
      ORDER BY ts DESC LIMIT 1
    ) AS last_different ON true
    CROSS JOIN LATERAL (
      SELECT ts FROM readings
      WHERE sensor_id = newest.sensor_id AND ts > coalesce(last_different.ts, ${windowStart})
      ORDER BY ts LIMIT 1
    ) AS first_unchanged
    WHERE newest.vessel_id = ${vesselId}
  `.execute(db);
  return index(rows, (row) => row.ref_id);
}

/** Sums the whole buckets inside `range`, which gives a lower bound. `db` must not be a transaction. */
export async function loadConsumedFuelL(
  db: Database,
  vessel: VesselFuel,
  range: TimeRange,
  now: Date,
): Promise<number> {
  const buckets = {
    startMs: Math.ceil(range.startMs / BUCKET_MS) * BUCKET_MS,
    endMs: floorTimestamp(range.endMs, BUCKET_MS),
  };
  const getTotals = await loadPeriodTotals(db, [vessel.id], [buckets], now);
  return calculateMeasuredFuelL(getTotals(vessel, buckets).engines) ?? 0;
}

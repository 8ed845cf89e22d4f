import { group } from 'd3-array';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database.js';
import { toEpochMs } from '../../db/expressions.js';
import type { SensorActivity } from './staleSensor.js';
import type { SampleStep } from './types.js';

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
      AND value < previous_value AND (kind = 'engine_hours' OR value = 0)
    ORDER BY ts
  `.execute(db);
  return group(rows, (row) => row.ref_id);
}

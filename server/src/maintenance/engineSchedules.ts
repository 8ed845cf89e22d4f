import { group } from 'd3-array';
import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import { toEpochMs } from '../db/expressions.js';
import type { Engine } from '../equipment/schemas.js';
import { loadLatestSamples } from '../readings/queries.js';
import type { Sample } from '../readings/types.js';
import type { EngineMaintenance } from './schemas.js';
import { calculateHoursPerDay, forecastServiceTime, USAGE_WINDOW_MS } from './serviceForecast.js';
import { calculateServiceProgress } from './serviceProgress.js';
import { listServiceRecords } from './serviceRecords.js';

export async function loadEngineSchedules(
  db: Database,
  vesselId: string,
  engines: Engine[],
  now: Date,
): Promise<EngineMaintenance[]> {
  const [getLatestSample, dailySamples, serviceRecords] = await Promise.all([
    loadLatestSamples(db, [vesselId]),
    loadDailyHourSamples(db, vesselId, now),
    listServiceRecords(
      db,
      engines.map(({ id }) => id),
    ),
  ]);

  return engines.map((engine) => {
    const hours = getLatestSample('engine_hours', engine.id);
    const progress = calculateServiceProgress(engine, hours?.value ?? null);
    const usageSamples = hours ? [...(dailySamples.get(engine.id) ?? []), hours] : [];
    const hoursPerDay = calculateHoursPerDay(usageSamples);
    const canForecast = hours && progress && hoursPerDay !== null;
    return {
      ...engine,
      running_hours: hours?.value ?? null,
      running_hours_ts: hours ? new Date(hours.timestampMs) : null,
      service_progress: progress,
      hours_per_day: hoursPerDay,
      expected_service_at: canForecast
        ? forecastServiceTime(progress.remaining_h, hoursPerDay, hours.timestampMs)
        : null,
      service_records: serviceRecords.filter((record) => record.engine_id === engine.id),
    };
  });
}

/** Returns the first hours reading of each day in the usage window, by engine id. */
async function loadDailyHourSamples(
  db: Database,
  vesselId: string,
  now: Date,
): Promise<Map<string, Sample[]>> {
  const windowStart = new Date(now.getTime() - USAGE_WINDOW_MS);
  const { rows } = await sql<Sample & { ref_id: string }>`
    SELECT ref_id, value, ${toEpochMs('ts')} AS "timestampMs"
    FROM sensors
    CROSS JOIN generate_series(${windowStart}::timestamptz, ${now}, '1 day') AS day_start
    CROSS JOIN LATERAL (
      SELECT ts, value FROM readings
      WHERE sensor_id = sensors.id AND ts >= day_start AND ts < day_start + interval '1 day'
      ORDER BY ts LIMIT 1
    ) AS first_reading
    WHERE vessel_id = ${vesselId} AND kind = 'engine_hours'
    ORDER BY ts
  `.execute(db);
  return group(rows, (row) => row.ref_id);
}

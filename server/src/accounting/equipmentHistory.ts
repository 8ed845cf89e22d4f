import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { TimeRange } from '../readings/timeRanges.js';

/** The range is the time in service. It ends at the removal, or at Infinity. */
export type EngineHistory = TimeRange & { id: string; name: string; lastReadingMs: number | null };

export type TankHistory = EngineHistory & { sensorId: number; capacityM3: number };

export type EquipmentHistory = { tanks: TankHistory[]; engines: EngineHistory[] };

const READING_TIMES_SQL = `LATERAL (
  SELECT min(ts) AS first_ts, max(ts) AS last_ts FROM readings WHERE sensor_id = sensors.id
) AS reading_times`;

function buildColumnsSql(serviceStartSql: string): string {
  return `ref_id AS id, name,
    round(date_part('epoch', ${serviceStartSql}) * 1000) AS "startMs",
    round(date_part('epoch', coalesce(removed_at, 'infinity')) * 1000) AS "endMs",
    round(date_part('epoch', last_ts) * 1000) AS "lastReadingMs"`;
}

const selectTanks = prepareStatement<TankHistory>(
  'select_tank_histories',
  `SELECT ${buildColumnsSql('first_ts')}, sensors.id AS "sensorId", capacity_m3 AS "capacityM3"
  FROM tanks JOIN sensors ON ref_id = tanks.id, ${READING_TIMES_SQL}
  WHERE tanks.vessel_id = $1 AND first_ts IS NOT NULL
  ORDER BY created_at`,
);

const selectEngines = prepareStatement<EngineHistory>(
  'select_engine_histories',
  `SELECT ${buildColumnsSql('least(first_ts, created_at)')}
  FROM engines JOIN sensors ON ref_id = engines.id AND kind = 'engine_flow', ${READING_TIMES_SQL}
  WHERE engines.vessel_id = $1
  ORDER BY created_at`,
);

/**
 * A tank is in service from its first level. An engine is in service from its registration at the
 * latest, because it burns fuel whether or not it has a flow meter.
 */
export async function loadEquipmentHistory(
  db: Database,
  vesselId: string,
): Promise<EquipmentHistory> {
  const [tanks, engines] = await Promise.all([
    selectTanks(db, [vesselId]),
    selectEngines(db, [vesselId]),
  ]);
  return { tanks, engines };
}

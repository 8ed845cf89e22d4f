import { group } from 'd3-array';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { Sample } from '../readings/types.js';
import type { TankLevels } from './levels.js';

export type SessionTank = TankLevels & {
  id: string;
  session_id: string;
  sensor_id: number;
  name: string;
  capacity_m3: number;
  is_start_level_revisable: boolean;
};

const selectSessionTanks = prepareStatement<SessionTank>(
  'select_bunker_session_tanks',
  `SELECT tanks.id, session_id, newest.sensor_id, name, capacity_m3, is_start_level_revisable,
    json_build_object(
      'value', start_level_m3,
      'timestampMs', round(date_part('epoch', start_level_ts) * 1000)
    ) AS "startLevel",
    json_build_object(
      'value', coalesce(end_level_m3, newest.value),
      'timestampMs', round(date_part('epoch', coalesce(end_level_ts, newest.ts)) * 1000)
    ) AS "lastLevel"
  FROM bunker_session_tanks
  JOIN tanks ON tanks.id = tank_id
  JOIN latest_readings AS newest ON newest.ref_id = tank_id
  WHERE session_id = ANY($1)
  ORDER BY tanks.created_at`,
);

export function listSessionTanks(db: Database, sessionId: string): Promise<SessionTank[]> {
  return selectSessionTanks(db, [[sessionId]]);
}

/** Adds `tanks` to each of `sessions` in one query. */
export async function attachTanks<Session extends { id: string }>(
  db: Database,
  sessions: Session[],
): Promise<(Session & { tanks: SessionTank[] })[]> {
  const tanks = await selectSessionTanks(db, [sessions.map((session) => session.id)]);
  const tanksBySession = group(tanks, (tank) => tank.session_id);
  return sessions.map((session) => ({ ...session, tanks: tanksBySession.get(session.id) ?? [] }));
}

const selectLevelsBetween = prepareStatement<Sample>(
  'select_levels_between',
  `SELECT round(date_part('epoch', ts) * 1000) AS "timestampMs", value
  FROM readings WHERE sensor_id = $1 AND ts > $2 AND ts < $3 ORDER BY ts`,
);

/** Adds `levels` to each of `tanks`: its readings from the start level to the last level. */
export async function attachLevels(
  db: Database,
  tanks: SessionTank[],
): Promise<(SessionTank & { levels: Sample[] })[]> {
  const tanksWithLevels = [];
  for (const tank of tanks) {
    const { startLevel, lastLevel } = tank;
    const innerLevels = await selectLevelsBetween(db, [
      tank.sensor_id,
      new Date(startLevel.timestampMs),
      new Date(lastLevel.timestampMs),
    ]);
    const hasNewLevel =
      lastLevel.timestampMs !== startLevel.timestampMs || lastLevel.value !== startLevel.value;
    const levels = hasNewLevel ? [startLevel, ...innerLevels, lastLevel] : [startLevel];
    tanksWithLevels.push({ ...tank, levels });
  }
  return tanksWithLevels;
}

export async function saveLevel(
  transaction: Database,
  tank: SessionTank,
  boundary: 'start' | 'end',
  level: Sample,
): Promise<void> {
  await transaction
    .updateTable('bunker_session_tanks')
    .set(`${boundary}_level_m3`, level.value)
    .set(`${boundary}_level_ts`, new Date(level.timestampMs))
    .where('session_id', '=', tank.session_id)
    .where('tank_id', '=', tank.id)
    .execute();
}

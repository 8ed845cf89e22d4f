import type { Insertable } from 'kysely';
import type { MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import type { BunkerSessions } from '../db/tables.js';
import type { Context } from '../dependencies.js';
import { listTanks, type TankRow } from '../equipment/tanks.js';
import { createNotFoundError } from '../http/problems.js';
import type { Sample } from '../readings/types.js';
import { isLevelStale } from './levels.js';
import { createActiveSessionError, recordBunkerAction, type BunkerSessionRow } from './queries.js';

/** The member who changes a bunker session, and the time of the change. */
export type OperatorContext = Pick<Context, 'db' | 'now'> & {
  session: Pick<MemberSession, 'user' | 'company'>;
};

export type MeasuredTank = { id: string; startLevel: Sample; endLevel?: Sample };

/** Returns each of `tankIds` once. Throws 404 for a removed tank or another vessel's. */
export async function getVesselTanks(
  db: Database,
  vesselId: string,
  tankIds: string[],
): Promise<TankRow[]> {
  const tanks = await listTanks(db, [vesselId]);
  const unknownId = tankIds.find((tankId) => !tanks.some((tank) => tank.id === tankId));
  if (unknownId) throw createNotFoundError('tank of this vessel', unknownId);
  return tanks.filter((tank) => tankIds.includes(tank.id));
}

/** Throws 409 when a tank would get a second active session. Requires the vessel's lock. */
export async function insertSession(
  transaction: Database,
  values: Insertable<BunkerSessions>,
  tanks: MeasuredTank[],
): Promise<BunkerSessionRow> {
  const session = await transaction
    .insertInto('bunker_sessions')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();

  for (const { id, startLevel, endLevel } of tanks) {
    await transaction
      .insertInto('bunker_session_tanks')
      .values({
        session_id: session.id,
        tank_id: id,
        start_level_m3: startLevel.value,
        start_level_ts: new Date(startLevel.timestampMs),
        is_start_level_revisable: isLevelStale(startLevel, session.started_at),
        end_level_m3: endLevel?.value,
        end_level_ts: endLevel && new Date(endLevel.timestampMs),
      })
      .onConflict((index) => index.column('tank_id').where('end_level_ts', 'is', null).doNothing())
      .returning('tank_id')
      .executeTakeFirstOrThrow(() => createActiveSessionError(id));
  }
  await recordBunkerAction(transaction, session.vessel_id, session.ended_at ?? session.started_at);
  return session;
}

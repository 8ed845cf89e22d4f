import type { Database } from '../db/database.js';
import type { VesselState } from '../ingest/vesselState.js';
import type { Reading, Sample } from '../readings/types.js';
import { toWholeLitres } from '../utils/quantities.js';
import { applyLateLevels, applyPreviousEndLevel } from './levels.js';
import { syncMismatchAlert } from './mismatchAlert.js';
import { updateSessionRow, type BunkerSessionRow } from './queries.js';
import { attachTanks, listSessionTanks, saveLevel, type SessionTank } from './sessionTanks.js';

type LateLevel = Sample & { sensorId: number };

type Revision = { lateLevels: LateLevel[]; newEndLevelsByTank: Map<string, Sample> };

/**
 * Applies the tank levels among `writtenReadings`, which are in timestamp order, to the sessions
 * that started or ended before they arrived. Requires the vessel's lock.
 */
export async function reviseBunkerSessions(
  transaction: Database,
  vessel: VesselState,
  writtenReadings: Reading[],
  now: Date,
): Promise<void> {
  if (vessel.lastBunkerActionMs === null) return;
  const lateLevels = filterLevelsUpTo(writtenReadings, vessel.lastBunkerActionMs);
  const [oldestLevel] = lateLevels;
  if (!oldestLevel) return;

  const sessions = await listSessionsSince(transaction, vessel.id, oldestLevel.timestampMs);
  await applyRevision(transaction, sessions, { lateLevels, newEndLevelsByTank: new Map() }, now);
}

/** Applies a past bunkering's end levels to the sessions after it. Requires the vessel's lock. */
export async function reviseFollowingSessions(
  transaction: Database,
  pastSession: { id: string; vessel_id: string; ended_at: Date },
  now: Date,
): Promise<void> {
  const { id, vessel_id: vesselId, ended_at: endedAt } = pastSession;
  const tanks = await listSessionTanks(transaction, id);
  const newEndLevelsByTank = new Map(tanks.map((tank) => [tank.id, tank.lastLevel]));

  const sessions = await listSessionsSince(transaction, vesselId, endedAt.getTime());
  const followingSessions = sessions.filter((session) => session.started_at >= endedAt);
  await applyRevision(transaction, followingSessions, { lateLevels: [], newEndLevelsByTank }, now);
}

/** `sessions` are oldest first, so that a new end level is known before the tank's next session. */
async function applyRevision(
  transaction: Database,
  sessions: BunkerSessionRow[],
  revision: Revision,
  now: Date,
): Promise<void> {
  for (const session of await attachTanks(transaction, sessions)) {
    let hasNewResult = false;
    for (const tank of session.tanks) {
      if (await reviseTank(transaction, session, tank, revision)) hasNewResult = true;
    }
    if (!hasNewResult) continue;

    const revisedSession = await updateSessionRow(transaction, session.id, { revised_at: now });
    await syncMismatchAlert(transaction, revisedSession, now);
  }
}

function filterLevelsUpTo(readings: Reading[], maxTimestampMs: number): LateLevel[] {
  return readings.flatMap(({ sensor, timestampMs, value }) =>
    sensor.kind === 'tank_level' && value !== null && timestampMs <= maxTimestampMs
      ? [{ sensorId: sensor.id, timestampMs, value }]
      : [],
  );
}

/** Returns the sessions, except cancelled ones, that started or ended at or after `timestampMs`. */
function listSessionsSince(
  db: Database,
  vesselId: string,
  timestampMs: number,
): Promise<BunkerSessionRow[]> {
  return db
    .selectFrom('bunker_sessions')
    .selectAll()
    .where('vessel_id', '=', vesselId)
    .where('status', '!=', 'cancelled')
    .where((builder) => builder.fn.coalesce('ended_at', 'started_at'), '>=', new Date(timestampMs))
    .orderBy('started_at')
    .orderBy('ended_at')
    .execute();
}

/** Stores the tank's replaced levels. Returns true when one changed by a litre or more. */
async function reviseTank(
  transaction: Database,
  session: BunkerSessionRow,
  tank: SessionTank,
  { lateLevels, newEndLevelsByTank }: Revision,
): Promise<boolean> {
  const tankLevels = lateLevels.filter((level) => level.sensorId === tank.sensor_id);
  const { startLevel, lastLevel } = applyPreviousEndLevel(
    applyLateLevels(tank, session, tankLevels),
    newEndLevelsByTank.get(tank.id),
  );
  if (startLevel !== tank.startLevel) await saveLevel(transaction, tank, 'start', startLevel);
  if (lastLevel !== tank.lastLevel) {
    await saveLevel(transaction, tank, 'end', lastLevel);
    newEndLevelsByTank.set(tank.id, lastLevel);
  }

  return (
    toWholeLitres(startLevel.value) !== toWholeLitres(tank.startLevel.value) ||
    toWholeLitres(lastLevel.value) !== toWholeLitres(tank.lastLevel.value)
  );
}

import type { Database } from '../db/database.js';
import type { VesselState } from '../ingest/vesselState.js';
import type { Reading, Sample } from '../readings/types.js';
import { toWholeLitres } from '../utils/quantities.js';
import { applyLateLevels } from './levels.js';
import { syncMismatchAlert } from './mismatchAlert.js';
import { updateSessionRow, type BunkerSessionRow } from './queries.js';
import { attachTanks, saveLevel, type SessionTank } from './sessionTanks.js';

type LateLevel = Sample & { sensorId: number };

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
  for (const session of await attachTanks(transaction, sessions)) {
    let hasNewResult = false;
    for (const tank of session.tanks) {
      if (await reviseTank(transaction, session, tank, lateLevels)) hasNewResult = true;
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
    .execute();
}

/** Stores the tank's replaced levels. Returns true when one changed by a litre or more. */
async function reviseTank(
  transaction: Database,
  session: BunkerSessionRow,
  tank: SessionTank,
  lateLevels: LateLevel[],
): Promise<boolean> {
  const tankLevels = lateLevels.filter((level) => level.sensorId === tank.sensor_id);
  const { startLevel, lastLevel } = applyLateLevels(tank, session, tankLevels);
  if (startLevel !== tank.startLevel) await saveLevel(transaction, tank, 'start', startLevel);
  if (lastLevel !== tank.lastLevel) await saveLevel(transaction, tank, 'end', lastLevel);

  return (
    toWholeLitres(startLevel.value) !== toWholeLitres(tank.startLevel.value) ||
    toWholeLitres(lastLevel.value) !== toWholeLitres(tank.lastLevel.value)
  );
}

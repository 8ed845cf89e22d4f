import { getDisplayName } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { findLatestSample } from '../equipment/samples.js';
import { createFieldError, ProblemError } from '../http/problems.js';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import type { Sample } from '../readings/types.js';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../utils/time.js';
import { lockVessel } from '../vessels/queries.js';
import {
  getVesselTanks,
  insertSession,
  type MeasuredTank,
  type OperatorContext,
} from './creation.js';
import { createDeclaration } from './declaration.js';
import { getBunkerSession } from './detail.js';
import { syncMismatchAlert } from './mismatchAlert.js';
import type { PastBunkerSession } from './requestSchemas.js';
import { reviseFollowingSessions } from './revision.js';
import type { BunkerSession } from './schemas.js';

const MAX_DURATION_H = 72;

type Period = Pick<PastBunkerSession, 'started_at' | 'ended_at'>;

/** Creates a completed session whose levels are the stored readings at its start and end time. */
export async function recordPastBunkerSession(
  { db, now, session: { user, company } }: OperatorContext,
  vesselId: string,
  { tank_ids: tankIds, ...input }: PastBunkerSession,
): Promise<BunkerSession> {
  assertValidPeriod(input, now);

  const sessionId = await db.transaction().execute(async (transaction) => {
    const vessel = await lockVessel(transaction, company.id, vesselId);
    const values = {
      ...input,
      ...createDeclaration(vessel, input),
      vessel_id: vesselId,
      status: 'completed' as const,
      started_by: user.id,
      started_by_name: getDisplayName(user),
      ended_by: user.id,
      ended_by_name: getDisplayName(user),
      recorded_at: now,
    };
    const measuredTanks: MeasuredTank[] = [];
    for (const tank of await getVesselTanks(transaction, vesselId, tankIds)) {
      measuredTanks.push(await measureTank(transaction, tank.id, input));
      await assertNoOverlap(transaction, tank.id, input);
    }

    const session = await insertSession(transaction, values, measuredTanks);
    await syncMismatchAlert(transaction, session, now);
    await reviseFollowingSessions(transaction, { ...session, ended_at: input.ended_at }, now);
    return session.id;
  });
  return getBunkerSession(db, company.id, sessionId, now);
}

function assertValidPeriod({ started_at, ended_at }: Period, now: Date): void {
  const durationMs = ended_at.getTime() - started_at.getTime();
  if (durationMs <= 0) {
    throw createFieldError('end_before_start', 'ended_at', 'Expected a time after started_at');
  }
  if (durationMs > MAX_DURATION_H * MS_PER_HOUR) {
    const message = `Expected at most ${MAX_DURATION_H} hours after started_at`;
    throw createFieldError('period_too_long', 'ended_at', message);
  }
  if (ended_at > now) {
    const message = `Expected a time up to ${now.toISOString()}`;
    throw createFieldError('future_timestamp', 'ended_at', message);
  }
}

async function measureTank(db: Database, tankId: string, period: Period): Promise<MeasuredTank> {
  const message = `Tank ${tankId} reported no new level in the ${MAX_READING_GAP_MS / MS_PER_MINUTE} minutes up to this time`;

  const startLevel = await findLevelAt(db, tankId, period.started_at);
  if (!startLevel) throw createFieldError('no_level_at_time', 'started_at', message);

  const endLevel = await findLevelAt(db, tankId, period.ended_at);
  if (!endLevel || endLevel.timestampMs === startLevel.timestampMs) {
    throw createFieldError('no_level_at_time', 'ended_at', message);
  }
  return { id: tankId, startLevel, endLevel };
}

/** Returns the last level up to `time`, unless it is over MAX_READING_GAP_MS older. */
async function findLevelAt(db: Database, tankId: string, time: Date): Promise<Sample | undefined> {
  const level = await findLatestSample(db, 'tank_level', tankId, time);
  return level && time.getTime() - level.timestampMs <= MAX_READING_GAP_MS ? level : undefined;
}

async function assertNoOverlap(db: Database, tankId: string, period: Period): Promise<void> {
  const overlappingSession = await db
    .selectFrom('bunker_session_tanks')
    .innerJoin('bunker_sessions', 'bunker_sessions.id', 'session_id')
    .select('id')
    .where('tank_id', '=', tankId)
    .where('status', '!=', 'cancelled')
    .where('started_at', '<', period.ended_at)
    .where((builder) => builder('ended_at', 'is', null).or('ended_at', '>', period.started_at))
    .executeTakeFirst();
  if (overlappingSession) {
    const detail = `The period overlaps bunker session ${overlappingSession.id} on tank ${tankId}`;
    throw new ProblemError(409, 'session_overlap', detail);
  }
}

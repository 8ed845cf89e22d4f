import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database.js';
import type { DB } from '../db/tables.js';
import type { Job, ScheduledJob } from '../jobs/job.js';
import { MS_PER_DAY } from '../utils/time.js';
import { lockVesselIfExists } from '../vessels/queries.js';
import { saveCancellation } from './cancellation.js';
import type { BunkerSessionRow } from './queries.js';

const IDLE_TIMEOUT_MS = MS_PER_DAY;

export const cancelIdleBunkerSessionsJob: ScheduledJob = {
  name: 'cancel_idle_bunker_sessions',
  cronExpression: '* * * * *',
  async run({ db, now }) {
    for (const candidate of await selectIdleSessions(db, now).execute()) {
      await db.transaction().execute(async (transaction) => {
        await lockVesselIfExists(transaction, candidate.vessel_id);
        // A reading or an End may have committed before the lock was acquired.
        const session = await selectIdleSessions(transaction, now)
          .where('id', '=', candidate.id)
          .executeTakeFirst();
        if (!session) return;
        await saveCancellation(transaction, session, { ended_at: now });
      });
    }
  },
};

export const bunkeringJobs: Job[] = [cancelIdleBunkerSessionsJob];

/** Active sessions whose start and whose tanks' newest levels are all IDLE_TIMEOUT_MS old. */
function selectIdleSessions(
  db: Database,
  now: Date,
): SelectQueryBuilder<DB, 'bunker_sessions', BunkerSessionRow> {
  const cutoffTime = new Date(now.getTime() - IDLE_TIMEOUT_MS);
  return db
    .selectFrom('bunker_sessions')
    .selectAll()
    .where('status', '=', 'active')
    .where('started_at', '<=', cutoffTime)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('bunker_session_tanks')
            .innerJoin('latest_readings', 'latest_readings.ref_id', 'tank_id')
            .select('tank_id')
            .whereRef('session_id', '=', 'bunker_sessions.id')
            .where('latest_readings.ts', '>', cutoffTime),
        ),
      ),
    );
}

// These statements compare with now(), because PostgreSQL's clock sets the queue's timestamps.
import { sql } from 'kysely';
import type { Database } from './database.js';

const JOB_LOCK_TIMEOUT = '5 minutes';
const FAILED_JOB_RETENTION = '7 days';

/**
 * Unlocks the jobs of a worker that was killed or could not record their result; graphile-worker
 * itself waits 4 hours. It can only unlock all of a worker's jobs, so all must have timed out.
 */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      GROUP BY locked_by
      HAVING max(locked_at) <= now() - ${JOB_LOCK_TIMEOUT}::interval
    ))
  `.execute(db);
}

/** Deletes the jobs that used their last attempt over FAILED_JOB_RETENTION ago. */
export async function deleteOldFailedJobs(db: Database): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs
      WHERE attempts >= max_attempts AND run_at <= now() - ${FAILED_JOB_RETENTION}::interval
    ))
  `.execute(db);
}

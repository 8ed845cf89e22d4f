import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import type { Context } from '../dependencies.js';

/** Retries back off exponentially; 12 attempts span about a day. */
const MAX_ATTEMPT_COUNT = 12;

/** Runs at least once after `enqueueJob`, so `run` must be idempotent. `Payload` must be JSON. */
export type QueuedJob<Payload> = {
  name: string;
  run: (context: Context, payload: Payload) => Promise<void>;
};

/** Runs once per `cronExpression` match (UTC) across all server processes. */
export type ScheduledJob = {
  name: string;
  cronExpression: string;
  run: (context: Context) => Promise<void>;
};

export type Job = QueuedJob<never> | ScheduledJob;

/** When `db` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: QueuedJob<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT}
    )
  `.execute(db);
}

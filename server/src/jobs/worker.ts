import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItem,
  run,
  type ParsedCronItem,
  type Runner,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { createDatabase } from '../db/database.js';
import { DatabaseUnavailableError } from '../db/errors.js';
import { deleteOldFailedJobs, unlockAbandonedJobs } from '../db/jobQueue.js';
import { closePool, createWorkerPool } from '../db/pool.js';
import { createContext, type Dependencies } from '../dependencies.js';
import { MS_PER_MINUTE } from '../utils/time.js';
import type { ScheduledJob } from './job.js';
import { jobs as registeredJobs } from './registry.js';

const QUEUED_JOB_CONCURRENCY = 6;
const JOB_QUERY_TIMEOUT_MS = 2 * MS_PER_MINUTE;

export const maintainQueueJob: ScheduledJob = {
  name: 'maintain_queue',
  cronExpression: '* * * * *',
  async run({ db }) {
    await unlockAbandonedJobs(db);
    await deleteOldFailedJobs(db);
  },
};

type Worker = { stop: () => Promise<void> };

/**
 * Jobs have their own connection pool, so that they cannot exhaust that of the requests. Scheduled
 * jobs have their own runner, so that slow email or push sends cannot delay them.
 */
export async function startWorker(serverDependencies: Dependencies): Promise<Worker> {
  const { config, logger } = serverDependencies;
  const pool = createWorkerPool(config.DATABASE_URL, logger);
  const db = createDatabase(pool, JOB_QUERY_TIMEOUT_MS);
  const dependencies = { ...serverDependencies, pool, db };

  // graphile-worker does not await the query that records a job's result, so a database outage
  // would end the process. The job stays locked until `maintainQueueJob` unlocks it.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  const queuedJobs = registeredJobs.filter((job) => !('cronExpression' in job));
  const scheduledJobs = [...registeredJobs, maintainQueueJob]
    .filter((job) => 'cronExpression' in job)
    .map(skipOverlappingRuns);
  const runners = await Promise.all([
    startRunner({ ...createWorkerOptions(dependencies, queuedJobs), parsedCronItems: [] }),
    startRunner({
      ...createWorkerOptions(dependencies, scheduledJobs),
      concurrency: scheduledJobs.length,
      parsedCronItems: scheduledJobs.map(toCronItem),
    }),
  ]);

  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await closePool(pool);
    },
  };
}

export function createWorkerOptions(
  dependencies: Dependencies,
  jobs = registeredJobs,
): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    // `enqueueJob` type-checked the payload.
    taskList[job.name] = (payload) => job.run(createContext(dependencies), payload as never);
  }

  const { logger, pool } = dependencies;
  const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return {
    pgPool: pool,
    taskList,
    concurrency: QUEUED_JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => logger[logLevels[level]](message)),
  };
}

/** Rejects if the first poll fails: a runner caches that failure and would never run a job. */
async function startRunner(options: RunnerOptions): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  const firstPoll = new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(new DatabaseUnavailableError(error)));
  });
  const [runner] = await Promise.all([run({ ...options, events }), firstPoll]);
  return runner;
}

function toCronItem(job: ScheduledJob): ParsedCronItem {
  return parseCronItem({
    task: job.name,
    match: job.cronExpression,
    // The next scheduled run replaces a retry, and the job key merges runs that are still waiting.
    options: { maxAttempts: 1, jobKey: job.name },
  });
}

/** Without this, a job that outlasts its interval would come to occupy all of its runner's slots. */
function skipOverlappingRuns(job: ScheduledJob): ScheduledJob {
  let isRunning = false;
  return {
    ...job,
    async run(context) {
      if (isRunning) return;
      isRunning = true;
      try {
        await job.run(context);
      } finally {
        isRunning = false;
      }
    },
  };
}

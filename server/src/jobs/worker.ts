import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { createContext, type Dependencies } from '../dependencies.js';
import { jobs } from './registry.js';

const WORKER_CONCURRENCY = 6;

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const scheduledJobs = jobs.filter((job) => 'cronExpression' in job);
  const cronItems = scheduledJobs.map((job) => ({
    task: job.name,
    match: job.cronExpression,
    // The next scheduled run replaces a retry, and the job key merges runs that are still waiting.
    options: { maxAttempts: 1, jobKey: job.name },
  }));
  return run({ ...createWorkerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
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
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => logger[logLevels[level]](message)),
  };
}

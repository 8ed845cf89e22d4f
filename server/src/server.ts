import { createApp } from './app.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { closePool } from './db/pool.js';
import type { Dependencies } from './dependencies.js';
import { exitWithError } from './exit.js';
import { startListener } from './http/listener.js';
import { startWorker } from './jobs/worker.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export type RunningServer = { port: number; stop: () => Promise<void> };

/** Starts the HTTP listener and the job worker. `stop` lets requests and jobs in flight finish. */
export async function startServer(
  dependencies: Dependencies,
  app = createApp(dependencies),
): Promise<RunningServer> {
  const { config, db, logger, pool } = dependencies;
  await assertDatabaseMigrated(db);
  // The listener comes first, so that a process that cannot listen locks no job.
  const listener = await startListener(app, config.HOST, config.PORT);
  const worker = await startWorker(dependencies);
  logger.info({ host: config.HOST, port: listener.port }, 'Server listening');

  async function stop(): Promise<void> {
    const shutdown = Promise.all([listener.close(), worker.stop()]);
    logger.info('Server stopping');
    await shutdown;
    await closePool(pool);
    logger.info('Server stopped');
  }

  return { port: listener.port, stop };
}

/** Resolves on SIGINT or SIGTERM. The process then has SHUTDOWN_TIMEOUT_MS to exit by itself. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => {
    exitWithError(new Error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`));
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

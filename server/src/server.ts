import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { startWorker } from './jobs/worker.js';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export type RunningServer = { port: number; stop: () => Promise<void> };

/** Starts the HTTP listener and the job worker. `stop` lets requests and jobs in flight finish. */
export async function startServer(
  dependencies: Dependencies,
  app = createApp(dependencies),
): Promise<RunningServer> {
  const { config, logger, pool } = dependencies;
  const worker = await startWorker(dependencies);
  const httpServer = app.listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');

  const { port } = httpServer.address() as AddressInfo;
  logger.info({ host: config.HOST, port }, 'Server listening');

  async function stop(): Promise<void> {
    // `close` leaves open a keep-alive connection that becomes idle after the call.
    const idleConnectionTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    await Promise.all([once(httpServer.close(), 'close'), worker.stop()]);
    clearInterval(idleConnectionTimer);
    await pool.end();
    logger.info('Server stopped');
  }

  return { port, stop };
}

/** Resolves on SIGINT or SIGTERM. The process then has SHUTDOWN_TIMEOUT_MS to exit by itself. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}

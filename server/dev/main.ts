import { parseConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';
import { waitForShutdownSignal } from '../src/server.js';
import { DEVELOPMENT_DATABASE_URL, prepareDatabase } from './databases.js';
import { prepareDemo } from './demo/seed.js';
import { startDevServer } from './devServer.js';
import { runSimulator } from './simulator/live.js';

const environment = { ...process.env, DATABASE_URL: DEVELOPMENT_DATABASE_URL };

async function prepareDemoDatabase(): Promise<void> {
  const config = parseConfig({ LOG_LEVEL: 'warn', ...environment });
  await prepareDatabase(config.DATABASE_URL);

  console.log('Preparing the demo fleet. The first run takes about 30 seconds.');
  const { db, pool } = createDependencies(config);
  await prepareDemo(db, new Date());
  await pool.end();
}

async function serveUntilShutdown(): Promise<void> {
  const server = await startDevServer(environment);
  const apiUrl = `http://127.0.0.1:${server.port}`;
  console.log(`The server and the simulator are running on port ${server.port}.`);

  const shutdown = new AbortController();
  const simulation = runSimulator(server.dependencies.db, apiUrl, shutdown.signal);
  await waitForShutdownSignal();
  shutdown.abort();
  await simulation;
  await server.stop();
}

try {
  await prepareDemoDatabase();
  await serveUntilShutdown();
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(code === 'EADDRINUSE' ? `${message}. Set PORT to a free port.` : message);
  // The pool and the job worker may still be open.
  process.exit(1);
}

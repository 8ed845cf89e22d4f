import { waitForShutdownSignal } from '../src/server.js';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

// The server for Playwright, on an empty database that lasts as long as the process.
const databaseUrl = createTemporaryDatabaseUrl('e2e');
await prepareDatabase(databaseUrl);
try {
  const server = await startDevServer({ ...process.env, DATABASE_URL: databaseUrl });
  await waitForShutdownSignal();
  await server.stop();
} finally {
  await dropDatabase(databaseUrl);
}

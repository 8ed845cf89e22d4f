import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createPool } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's pending migrations, then ours. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  const client = await pool.connect();
  try {
    await migrateJobQueue({ pgPool: pool });
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      logger,
    });
  } finally {
    client.release();
    await pool.end();
  }
}

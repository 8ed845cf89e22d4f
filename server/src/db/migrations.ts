import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import type { Database } from './database.js';
import { acquireClient, createPool } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'migrations';

/** Applies the job queue's pending migrations, then ours. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  const client = await acquireClient(pool);
  try {
    await migrateJobQueue({ pgPool: pool });
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      singleTransaction: true,
      logger,
    });
  } finally {
    client.release();
    await pool.end();
  }
}

/** Throws when a migration is pending. A database that a newer version has migrated passes. */
export async function assertDatabaseMigrated(db: Database): Promise<void> {
  const appliedNames = await listAppliedMigrations(db);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));

  if (pendingNames.length > 0) {
    throw new Error(`Run "npm run migrate" first. Pending migrations: ${pendingNames.join(', ')}`);
  }
}

async function listAppliedMigrations(db: Database): Promise<string[]> {
  const table = await sql`SELECT WHERE to_regclass(${MIGRATIONS_TABLE}) IS NOT NULL`.execute(db);
  if (table.rows.length === 0) return [];

  const query = sql<{ name: string }>`SELECT name FROM ${sql.table(MIGRATIONS_TABLE)}`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

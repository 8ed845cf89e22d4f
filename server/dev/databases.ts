import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { migrateDatabase } from '../src/db/migrations.js';
import { createPool } from '../src/db/pool.js';

/** The development database. Tests and tools create theirs on the same PostgreSQL server. */
export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/daytank_dev';

const silentLogger = pino({ level: 'silent' });

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  await migrateDatabase(databaseUrl, silentLogger);
}

/** Returns the URL of a database that does not exist yet, named `daytank_<purpose>_<random>`. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  return buildDatabaseUrl(`daytank_${purpose}_${randomBytes(6).toString('hex')}`);
}

export async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${quoteDatabaseName(targetUrl)} TEMPLATE ${quoteDatabaseName(sourceUrl)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}

/** Runs `statement` in the server's `postgres` database. */
export async function runAdminQuery(statement: string): Promise<pg.QueryResult> {
  const pool = createPool(buildDatabaseUrl('postgres'), silentLogger);
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(DEVELOPMENT_DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start PostgreSQL, or set ` +
        'DATABASE_URL to postgres://user:password@host:5432/daytank_dev for a user who may create databases.',
    );
  });
  try {
    return await client.query(statement);
  } finally {
    client.release();
    await pool.end();
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

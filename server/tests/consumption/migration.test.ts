import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { runner as runMigrations } from 'node-pg-migrate';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  getDatabaseName,
  runAdminQuery,
} from '../../dev/databases.js';
import { loadRollingTotals } from '../../src/consumption/rollingTotals.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { createPool } from '../../src/db/pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const logger = pino({ level: 'silent' });
const databaseUrl = createTemporaryDatabaseUrl('migration');
const pool = createPool(databaseUrl, logger);
const db = createDatabase(pool);

beforeAll(() =>
  runAdminQuery(`CREATE DATABASE ${getDatabaseName(databaseUrl)} TEMPLATE template0`),
);

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
});

async function applyMigrationsBefore(fileName) {
  const dbClient = await pool.connect();
  await runMigrations({
    dbClient,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    count: readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name < fileName).length,
    logger,
  }).finally(() => dbClient.release());
}

/** Stores a vessel whose engine used 100 L/h from 23:00 to 01:00. */
async function insertVesselWithReadings() {
  const { rows } = await sql`
    WITH company AS (
      INSERT INTO companies (name, time_zone) VALUES ('Selat Marine', 'UTC') RETURNING id
    ), vessel AS (
      INSERT INTO vessels (company_id, name, type, fuel_type, density_kg_m3)
      SELECT id, 'Sea Tern', 'Tug', 'MGO', 860 FROM company RETURNING *
    ), engine AS (
      INSERT INTO engines (vessel_id, name, rated_kw, max_flow_lph)
      SELECT id, 'Main', 1650, 400 FROM vessel RETURNING id, vessel_id
    ), sensor AS (
      INSERT INTO sensors (vessel_id, kind, ref_id)
      SELECT vessel_id, 'engine_flow', id FROM engine RETURNING id
    ), reading AS (
      INSERT INTO readings (sensor_id, ts, value)
      SELECT id, ts, 100
      FROM sensor, generate_series(timestamptz '2025-03-01 23:00Z', '2025-03-02 01:00Z', '10 min') AS ts
    )
    SELECT * FROM vessel
  `.execute(db);
  return rows[0];
}

it('includes readings that were stored before the rollup tables existed', async () => {
  await applyMigrationsBefore('0060_rollups.sql');
  const vessel = await insertVesselWithReadings();

  await migrateDatabase(databaseUrl, logger);

  const totals = await loadRollingTotals(db, vessel, '24h', new Date('2025-03-02T12:00Z'));
  expect(totals.fuel_l).toBe(200);
});

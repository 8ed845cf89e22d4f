import { sql } from 'kysely';
import type { Database } from '../../src/db/database.js';

/** The demo's tables have their own schema and no migration, so production never gets them. */
export async function createDemoTables(db: Database): Promise<void> {
  await sql`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.demo_company (
      id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
      is_seeded boolean NOT NULL DEFAULT false
    );
    CREATE TABLE IF NOT EXISTS dev.simulated_vessels (
      id uuid PRIMARY KEY REFERENCES vessels ON DELETE CASCADE,
      state jsonb NOT NULL
    )
  `.execute(db);
}

import { sql } from 'kysely';
import { expect } from 'vitest';
import { db } from './server.js';

async function countBlockedQueries() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

export async function waitForBlockedQueries(expectedCount) {
  await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(expectedCount);
}

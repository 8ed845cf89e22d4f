import { vi } from 'vitest';
import { dependencies } from './server.js';

const WAIT_TIMEOUT_MS = 40_000;

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: WAIT_TIMEOUT_MS, interval: 20 });
}

/** Sends a supertest request now; by itself it is sent only when it is awaited. */
export function startRequest(request) {
  return request.then((response) => response);
}

/** Runs `action` while a transaction holds the locks of `statement`, then commits. */
export async function runWithLock(statement, action) {
  const client = await dependencies.pool.connect();
  try {
    await client.query(`BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0; ${statement}`);
    await action();
  } finally {
    // `action` may have terminated the connection, which also releases the locks.
    await client.query('COMMIT').catch(() => {});
    client.release(true);
  }
}

export function runWithVesselLock(vessel, action) {
  return runWithLock(`SELECT FROM vessels WHERE id = '${vessel.id}' FOR NO KEY UPDATE`, action);
}

export function waitForBlockedQueries(expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await dependencies.pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount === expectedCount;
  });
}

/** Returns the names of the jobs that are waiting, running or failed. */
export async function listStoredJobs() {
  const { rows } = await dependencies.pool.query(
    'SELECT task_identifier FROM graphile_worker.jobs ORDER BY id',
  );
  return rows.map((row) => row.task_identifier);
}

export function waitForEmptyQueue() {
  return waitUntil(async () => (await listStoredJobs()).length === 0);
}

export async function listLockedJobs() {
  const { rows } = await dependencies.pool.query(
    'SELECT task_identifier FROM graphile_worker.jobs WHERE locked_at IS NOT NULL ORDER BY id',
  );
  return rows.map((row) => row.task_identifier);
}

export function waitForLockedJob(jobName) {
  return waitUntil(async () => (await listLockedJobs()).includes(jobName));
}

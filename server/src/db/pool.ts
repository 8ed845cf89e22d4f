import { userInfo } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { DatabaseUnavailableError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const MAX_CONNECTION_COUNT = 10;
const WAITING_QUERY_CHECK_INTERVAL_MS = 10;

/** Shorter than the app's request timeout, so that the app receives the 503. */
export const QUERY_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  // JIT compilation takes longer than the report queries that trigger it.
  'jit=off',
  // A query keeps waiting for its lock after the client has timed out and disconnected.
  `lock_timeout=${QUERY_TIMEOUT_MS}`,
  // A transaction whose client is unreachable would keep its vessel locked for hours.
  `idle_in_transaction_session_timeout=${QUERY_TIMEOUT_MS}`,
];

export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  // pg reads its default user from $USER, which is unset in many containers.
  pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    ...overrides,
  });

  // Without these listeners a lost connection is an uncaught exception.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** A pool for graphile-worker, which sets no query timeout and never closes a connection. */
export function createWorkerPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = createPool(databaseUrl, logger, { query_timeout: QUERY_TIMEOUT_MS });
  // After a timeout the connection still waits for the response, and later queries wait behind it.
  pool.on('release', (_error, client) => {
    if ('readyForQuery' in client && !client.readyForQuery) void client.end();
  });
  return pool;
}

export async function acquireClient(pool: pg.Pool): Promise<pg.PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    throw new DatabaseUnavailableError(error);
  }
}

/** `pool.end` alone drops a query that waits for a connection, such as a job's completion. */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await setTimeout(WAITING_QUERY_CHECK_INTERVAL_MS);
  await pool.end();
}

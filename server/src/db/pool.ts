import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const MAX_CONNECTION_COUNT = 10;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  // pg reads its default user from $USER, which is unset in many containers.
  pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    // JIT compilation takes longer than the report queries that trigger it.
    options: '-c jit=off -c TimeZone=UTC',
  });

  // Without these listeners a lost connection is an uncaught exception.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

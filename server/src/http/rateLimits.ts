import { CompiledQuery } from 'kysely';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { MS_PER_SECOND } from '../utils/time.js';
import { ProblemError } from './problems.js';

/** `points` is the number of events allowed in `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  deviceRequests: { points: 1200, duration: 60 },
  failedSignIns: { points: 10, duration: 15 * 60 },
  signUps: { points: 20, duration: 3600 },
  inviteEmails: { points: 50, duration: 3600 },
  resetEmails: { points: 5, duration: 3600 },
  resetRequests: { points: 100, duration: 3600 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimiters = Record<keyof RateLimits, RateLimiterAbstract>;

/**
 * Account limits are counted in PostgreSQL, so they hold across processes. The device limit only
 * protects the process from a runaway gateway and is counted in memory.
 */
export function createRateLimiters(db: Database, limits: RateLimits): RateLimiters {
  const storeClient = {
    query: ({ text, values }: { text: string; values: unknown[] }) =>
      db.executeQuery(CompiledQuery.raw(text, values)),
  };
  const createSharedLimiter = (name: keyof RateLimits): RateLimiterAbstract =>
    new RateLimiterPostgres({
      ...limits[name],
      keyPrefix: name,
      storeClient,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });

  return {
    deviceRequests: new RateLimiterMemory(limits.deviceRequests),
    failedSignIns: createSharedLimiter('failedSignIns'),
    signUps: createSharedLimiter('signUps'),
    inviteEmails: createSharedLimiter('inviteEmails'),
    resetEmails: createSharedLimiter('resetEmails'),
    resetRequests: createSharedLimiter('resetRequests'),
  };
}

/** Counts one event for `key` and throws 429 above the limit. Call it outside a transaction. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;

    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / MS_PER_SECOND));
    const detail = `Rate limit exceeded; retry in ${retryAfterSeconds} s`;
    throw new ProblemError(429, 'rate_limited', detail, { retryAfterSeconds });
  }
}

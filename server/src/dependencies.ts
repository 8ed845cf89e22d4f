import type pg from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config.js';
import { createDatabase, type Database } from './db/database.js';
import { createPool } from './db/pool.js';
import {
  createRateLimiters,
  DEFAULT_RATE_LIMITS,
  type RateLimiters,
  type RateLimits,
} from './http/rateLimits.js';
import { createSmtpSender, type EmailSender } from './notifications/emailSender.js';
import type { PushSender } from './notifications/pushSender.js';

/** Everything that routes and jobs need from outside. An entry point builds it once. */
export type Dependencies = {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  rateLimiters: RateLimiters;
  emailSender: EmailSender | null;
  pushSender: PushSender | null;
  getCurrentTime: () => Date;
};

/** The dependencies and the time at which a request or job started. */
export type Context = Dependencies & { now: Date };

export function createDependencies(
  config: Config,
  rateLimits: RateLimits = DEFAULT_RATE_LIMITS,
): Dependencies {
  // A PostgreSQL error's detail quotes the failing row, which can hold a hash or an address.
  const logger = pino({ level: config.LOG_LEVEL, redact: ['err.detail'] });
  const pool = createPool(config.DATABASE_URL, logger);
  const db = createDatabase(pool);
  return {
    config,
    logger,
    pool,
    db,
    rateLimiters: createRateLimiters(db, rateLimits),
    emailSender: config.SMTP_URL ? createSmtpSender(config.SMTP_URL, config.MAIL_FROM) : null,
    pushSender: null,
    getCurrentTime: () => new Date(),
  };
}

export function createContext(dependencies: Dependencies): Context {
  return { ...dependencies, now: dependencies.getCurrentTime() };
}

// Importing this module gives the test file its own database, server, clock and senders.
import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import {
  copyDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
  getDatabaseName,
  runAdminQuery,
} from '../../dev/databases.js';
import { RAISED_RATE_LIMITS } from '../../dev/devServer.js';
import { FakePushSender } from '../../dev/FakePushSender.js';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createContext, createDependencies } from '../../src/dependencies.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';

const START_TIME = '2025-03-02T12:00:00Z';
let currentTimeMs = Date.parse(START_TIME);

/** The server's clock. It reads START_TIME at the start of each test and moves only when told to. */
export const clock = {
  getTime: () => new Date(currentTimeMs),
  setTime: (timestamp) => void (currentTimeMs = new Date(timestamp).getTime()),
  advanceMinutes: (minutes) => void (currentTimeMs += minutes * 60_000),
  getMinutesAgo: (minutes) => new Date(currentTimeMs - minutes * 60_000).toISOString(),
};

export const databaseUrl = createTemporaryDatabaseUrl('test');
await copyDatabase(inject('templateDatabaseUrl'), databaseUrl);

export const smtpSink = await startSmtpSink();
export const pushSender = new FakePushSender();

const config = parseConfig({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpSink.url,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
});
export const dependencies = {
  ...createDependencies(config, RAISED_RATE_LIMITS),
  pushSender,
  getCurrentTime: clock.getTime,
};
export const { db } = dependencies;

const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');

/** Returns a supertest client, anonymous unless it is given a session token. */
export function createClient(token?) {
  const client = supertest.agent(httpServer);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

export function runQueuedJobs() {
  return runOnce(createWorkerOptions(dependencies));
}

export function runScheduledJob(job) {
  return job.run(createContext(dependencies));
}

/** Runs `action` while the test file's database has dropped its connections and refuses new ones. */
export async function runWithDatabaseDown(action) {
  const name = getDatabaseName(databaseUrl);
  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runAdminQuery(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = '${name}' AND usename = current_user`,
  );
  try {
    return await action();
  } finally {
    await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

beforeEach(() => clock.setTime(START_TIME));

afterAll(async () => {
  httpServer.close();
  await Promise.all([smtpSink.close(), dependencies.pool.end()]);
  await dropDatabase(databaseUrl);
});

import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  getDatabaseName,
  runAdminQuery,
} from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { assertDatabaseMigrated } from '../../src/db/migrations.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { runWithLock, waitUntil } from '../support/faults.js';
import { databaseUrl, db, dependencies } from '../support/server.js';
import { spawnEntryPoint } from '../support/serverProcess.js';

/** Returns everything that the process prints before it exits with code 1. */
async function captureFailureOutput(fileName, environment) {
  const entryPoint = spawnEntryPoint(fileName, environment);
  expect(await entryPoint.waitForExit()).toBe(1);
  return entryPoint.outputLines.join('\n');
}

function terminateBlockedQueries() {
  return dependencies.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

describe.concurrent('the server exits with one message', () => {
  it('that names each invalid variable', async () => {
    const output = await captureFailureOutput('main.ts', { DATABASE_URL: '', TRUST_PROXY: 'true' });

    expect(output.split('\n')).toEqual([
      'Invalid environment:',
      '✖ Required',
      '  → at DATABASE_URL',
      '✖ Expected the number of reverse proxies',
      '  → at TRUST_PROXY',
    ]);
  });

  it('when the database is unreachable', async ({ onTestFinished }) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.close);
    proxy.closeConnections();

    const output = await captureFailureOutput('main.ts', { DATABASE_URL: proxy.url });

    expect(output).toMatch(/^The database at DATABASE_URL is unavailable: .+$/);
  });

  it('when the database is not migrated', async ({ onTestFinished }) => {
    const emptyDatabaseUrl = createTemporaryDatabaseUrl('test');
    await runAdminQuery(`CREATE DATABASE ${getDatabaseName(emptyDatabaseUrl)} TEMPLATE template0`);
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));

    const output = await captureFailureOutput('main.ts', { DATABASE_URL: emptyDatabaseUrl });

    expect(output).toMatch(/^Run "npm run migrate" first\. Pending migrations: 0010_accounts, .+$/);
  });

  it('when the port is in use', async ({ onTestFinished }) => {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());

    const output = await captureFailureOutput('main.ts', { PORT: listener.address().port });

    expect(output).toMatch(/^Cannot listen on HOST 127\.0\.0\.1 and PORT \d+: .*already in use.*$/);
  });
});

it('exits when the first job poll fails, instead of serving without jobs', async () => {
  let outputPromise;

  await runWithLock('LOCK graphile_worker.jobs', async () => {
    outputPromise = captureFailureOutput('main.ts');
    await waitUntil(async () => (await terminateBlockedQueries()).rowCount > 0);
  });

  expect(await outputPromise).toContain('The database at DATABASE_URL is unavailable');
});

it('exits a migration with one message when the database does not exist', async () => {
  const environment = { DATABASE_URL: createTemporaryDatabaseUrl('missing') };

  expect(await captureFailureOutput('migrate.ts', environment)).toMatch(
    /^The database at DATABASE_URL is unavailable: .*daytank_missing_.+$/,
  );
});

it('names only the pending migration after an upgrade', async ({ onTestFinished }) => {
  const transaction = await db.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  await transaction.deleteFrom('migrations').where('name', '=', '0070_team').execute();

  await expect(assertDatabaseMigrated(transaction)).rejects.toThrow(/migrations: 0070_team$/);
});

it('uses the default for an empty variable', () => {
  const config = parseConfig({ DATABASE_URL: databaseUrl, HOST: '', PORT: '', SMTP_URL: '' });

  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

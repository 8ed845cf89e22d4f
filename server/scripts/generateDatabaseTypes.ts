import { execFileSync } from 'node:child_process';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../dev/databases.js';
import { userInfo } from 'node:os';

const databaseUrl = createTemporaryDatabaseUrl('codegen');
try {
  await prepareDatabase(databaseUrl);
  execFileSync(
    'kysely-codegen',
    [
      '--dialect=postgres',
      '--include-pattern=public.*',
      '--out-file=src/db/tables.d.ts',
      '--log-level=error',
    ],
    {
      stdio: 'inherit',
      env: { USER: userInfo().username, ...process.env, DATABASE_URL: databaseUrl },
    },
  );
} finally {
  await dropDatabase(databaseUrl);
}

import { readFile } from 'node:fs/promises';
import { parse as parsePath, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { group } from 'd3-array';
import type { SessionToken } from '../../src/auth/schemas.js';
import { DEMO_PASSWORD, DEMO_USERS } from '../demo/logins.js';
import { requestApi, type ApiClient } from '../simulator/apiClient.js';
import { parseRecording } from './recording.js';
import { replayRecording, type ReplayResult } from './replay.js';

const DEFAULT_API_URL = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

const USAGE = `Usage: npm run replay -- <file.csv> [options]

  --shift-to-now     Shift the timestamps so that the recording ends now
  --vessel <name>    The vessel to create or reuse (default: the file's name)
  --url <address>    The server (default: ${DEFAULT_API_URL})
  --email <email>    An owner's email (default: ${DEMO_USERS.owner.email})
  --password <text>  That owner's password (default: the demo password)`;

const OPTIONS = {
  'shift-to-now': { type: 'boolean' },
  vessel: { type: 'string' },
  url: { type: 'string', default: DEFAULT_API_URL },
  email: { type: 'string', default: DEMO_USERS.owner.email },
  password: { type: 'string', default: DEMO_PASSWORD },
  help: { type: 'boolean' },
} as const;

async function runReplayCommand(): Promise<void> {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (options.help) return console.log(USAGE);
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in server/ and keeps the caller's directory in INIT_CWD.
  const recording = parseRecording(await readFile(resolve(process.env.INIT_CWD ?? '', filePath)));
  const vesselName = options.vessel ?? parsePath(filePath).name;
  const client = await signIn(options.url.replace(/\/$/, ''), options.email, options.password);

  const result = await replayRecording(client, recording, {
    vesselName,
    endTime: options['shift-to-now'] ? new Date() : undefined,
    onProgress: createProgressPrinter(recording.rows.length),
  });
  await requestApi(client, 'POST', '/auth/signout');
  printResult(vesselName, result);
}

async function signIn(baseUrl: string, email: string, password: string): Promise<ApiClient> {
  await requestApi({ baseUrl }, 'GET', '/health').catch(() => {
    throw new Error(`No Daytank server answers at ${baseUrl}. Run "npm run dev", or pass --url.`);
  });
  const credentials = { email, password };
  const { token } = await requestApi<SessionToken>(
    { baseUrl },
    'POST',
    '/auth/signin',
    credentials,
  );
  return { baseUrl, headers: { Authorization: `Bearer ${token}` } };
}

/** Prints at most one line per tenth of `totalCount`. */
function createProgressPrinter(totalCount: number): (postedCount: number) => void {
  let printedDecile = 0;
  return (postedCount) => {
    const decile = Math.floor((postedCount / totalCount) * 10);
    if (decile === printedDecile) return;
    printedDecile = decile;
    console.log(`Posted ${formatCount(postedCount)} of ${formatCount(totalCount)} records`);
  };
}

function printResult(vesselName: string, result: ReplayResult): void {
  console.log(
    `${vesselName}: ${formatCount(result.storedCount)} readings stored, ` +
      `${formatCount(result.duplicateCount)} already present`,
  );
  for (const [code, failures] of group(result.failures, (failure) => failure.code)) {
    console.error(
      `Not stored: ${formatCount(failures.length)} × ${code}, first on line ${failures[0]?.lineNumber}`,
    );
    process.exitCode = 1;
  }
}

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

await runReplayCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { waitUntil } from './faults.js';
import { databaseUrl, smtpSink } from './server.js';

const CLOCK_MODULE_URL = new URL('processClock.ts', import.meta.url).href;

const spawnedProcesses = [];

/** Runs `src/<fileName>` with the test file's database and SMTP sink. */
export function spawnEntryPoint(fileName, environment = {}) {
  const child = fork(new URL(`../../src/${fileName}`, import.meta.url), {
    execArgv: ['--no-warnings', '--import', 'tsx', '--import', CLOCK_MODULE_URL],
    silent: true,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: smtpSink.url,
      LOG_LEVEL: 'debug',
      ...environment,
    },
  });
  const outputLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);

  const spawnedProcess = {
    outputLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    assertRunning() {
      if (spawnedProcess.isRunning()) return;
      throw new Error(`${fileName} exited:\n${outputLines.slice(-20).join('\n')}`);
    },
    waitForExit: () => exitCodePromise,
    /** Resolves with the exit code. */
    sendSignal(signal) {
      child.kill(signal);
      return exitCodePromise;
    },
    /** Makes the process queue the scheduled jobs of the next minute, starting with 12:20. */
    async advanceOneMinute() {
      child.send('advance');
      await Promise.race([once(child, 'message'), exitCodePromise]);
      spawnedProcess.assertRunning();
    },
  };
  spawnedProcesses.push(spawnedProcess);
  return spawnedProcess;
}

/** Runs the production entry point and resolves when it listens. */
export async function startServerProcess(environment = {}) {
  const server = spawnEntryPoint('main.ts', environment);
  const findListeningLine = () =>
    server.outputLines.find((line) => line.includes('Server listening'));
  await waitUntil(() => findListeningLine() || !server.isRunning());
  server.assertRunning();

  const { port } = JSON.parse(findListeningLine());
  const client = supertest(`http://127.0.0.1:${port}`);
  const postRecord = (vessel, record) =>
    client.post('/ingest').set('X-Device-Key', vessel.device.device_key).send(record);
  return { ...server, port, client, postRecord };
}

/** Returns the name of each job that `server` has logged as completed, once per run. */
export function listCompletedJobs(server) {
  return server.outputLines.flatMap((line) => line.match(/Completed task \d+ \((\w+),/)?.[1] ?? []);
}

export function waitForCompletedJob(server, jobName) {
  return waitUntil(() => listCompletedJobs(server).includes(jobName));
}

export function advanceUntilJobCompletes(server, jobName) {
  return waitUntil(async () => {
    await server.advanceOneMinute();
    return listCompletedJobs(server).includes(jobName);
  });
}

afterAll(() => Promise.all(spawnedProcesses.map(({ sendSignal }) => sendSignal('SIGKILL'))));

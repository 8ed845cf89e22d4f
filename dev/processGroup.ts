import { spawn, type SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { watchScriptShell } from './watchScriptShell';

const READINESS_POLL_INTERVAL_MS = 250;

type ServerCommand = Pick<SpawnOptions, 'cwd' | 'stdio'> & {
  nodeArguments: string[];
  environment: Record<string, string>;
  readinessUrl: string;
};

export type ProcessGroup = {
  /** Resolves once `readinessUrl` answers. Rejects with an AbortError if the group stops first. */
  startServer: (command: ServerCommand) => Promise<void>;
};

/** Runs Node servers that all stop when one of them exits or this process receives a signal. */
export function createProcessGroup(): ProcessGroup {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => shutdown.abort());
  watchScriptShell(() => shutdown.abort());

  async function startServer({
    nodeArguments,
    environment,
    readinessUrl,
    ...options
  }: ServerCommand): Promise<void> {
    signal.throwIfAborted();
    const env = { ...process.env, ...environment };
    const child = spawn(process.execPath, nodeArguments, { ...options, env });
    child.stdout?.pipe(process.stdout);
    signal.addEventListener('abort', () => child.kill());
    child.on('exit', (exitCode) => {
      if (!signal.aborted) process.exitCode = exitCode ?? 1;
      shutdown.abort();
    });

    while (!(await isResponding(readinessUrl))) {
      await sleep(READINESS_POLL_INTERVAL_MS, undefined, { signal });
    }
  }

  return { startServer };
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}

import { spawnSync } from 'node:child_process';

const POLL_INTERVAL_MS = 500;

/**
 * Calls `onExit` when the shell that runs this npm script has exited. npm forwards SIGTERM only to
 * that shell, and Debian's `sh` exits without forwarding it.
 */
export function watchScriptShell(onExit: () => void): void {
  // This process is a child of tsx, which is a child of the shell.
  const shellPid = Number(spawnSync('ps', ['-o', 'ppid=', '-p', String(process.ppid)]).stdout);
  if (!process.env.npm_lifecycle_event || !shellPid) return;

  setInterval(() => {
    try {
      // Signal 0 only checks that the process exists.
      process.kill(shellPid, 0);
    } catch {
      onExit();
    }
  }, POLL_INTERVAL_MS).unref();
}

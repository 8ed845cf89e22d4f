import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../src/db/database.js';
import { advanceFleet } from './advance.js';
import { postBatch } from './apiClient.js';
import { LIVE_RECORD_INTERVAL_MS } from './simulation.js';

/** Posts the records that are due at `now` to the server at `apiUrl`, as gateways would. */
export function postDueRecords(db: Database, apiUrl: string, now: Date): Promise<void> {
  return advanceFleet(db, now, ({ deviceKey }, records) => postBatch(apiUrl, deviceKey, records));
}

/** Posts until `signal` aborts. The next interval retries the records of a failed one. */
export async function runSimulator(
  db: Database,
  apiUrl: string,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await postDueRecords(db, apiUrl, new Date()).catch((error: Error) => {
      console.error(`The simulator could not post: ${error.message}`);
    });
    const delayMs = LIVE_RECORD_INTERVAL_MS - (Date.now() % LIVE_RECORD_INTERVAL_MS);
    // An abort rejects the timer, and the loop condition handles it.
    await sleep(delayMs, undefined, { signal }).catch(() => undefined);
  }
}

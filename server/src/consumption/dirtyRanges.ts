import type { Database } from '../db/database.js';
import type { Reading } from '../readings/types.js';

export async function markRollupsDirty(
  transaction: Database,
  vesselId: string,
  writtenReadings: Reading[],
): Promise<void> {}

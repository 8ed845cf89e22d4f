import type { Database } from '../db/database.js';
import type { VesselState } from '../ingest/vesselState.js';
import type { Reading } from '../readings/types.js';

export async function reviseBunkerSessions(
  transaction: Database,
  vessel: VesselState,
  writtenReadings: Reading[],
  now: Date,
): Promise<void> {}

import { sql } from 'kysely';
import type { Database } from '../../src/db/database.js';
import type { SimulatedVessel } from './state.js';

export async function listSimulatedVessels(db: Database): Promise<SimulatedVessel[]> {
  const { rows } = await sql<{ state: SimulatedVessel }>`
    SELECT state FROM dev.simulated_vessels
  `.execute(db);
  return rows.map((row) => row.state);
}

/** Stores nothing for a vessel that a user has deleted. */
export async function saveSimulatedVessel(db: Database, vessel: SimulatedVessel): Promise<void> {
  await sql`
    INSERT INTO dev.simulated_vessels
    SELECT id, ${JSON.stringify(vessel)} FROM vessels WHERE id = ${vessel.id} FOR KEY SHARE
    ON CONFLICT (id) DO UPDATE SET state = excluded.state
  `.execute(db);
}

export async function deleteSimulatedVessel(db: Database, vesselId: string): Promise<void> {
  await sql`DELETE FROM dev.simulated_vessels WHERE id = ${vesselId}`.execute(db);
}

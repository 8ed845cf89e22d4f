import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import type { Position } from './schemas.js';

/** Maps each vessel that has a fix to its current position, in one query. */
export async function loadLatestPositions(
  db: Database,
  vesselIds: string[],
): Promise<Map<string, Position>> {
  const rows = await db
    .selectFrom('latest_readings')
    .select(['vessel_id', 'ts', 'lat', 'lon', 'sog_kn', 'cog_deg'])
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('kind', '=', 'position')
    .where('ts', 'is not', null)
    .$castTo<Position & { vessel_id: string }>()
    .execute();
  return new Map(rows.map((row) => [row.vessel_id, row]));
}

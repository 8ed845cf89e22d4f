import { group } from 'd3-array';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { PositionFix } from '../readings/types.js';
import { removeOutliers } from './outliers.js';
import type { Position } from './schemas.js';

const RECENT_FIX_COUNT = 10;

const selectRecentFixes = prepareStatement<PositionFix & { vessel_id: string }>(
  'select_recent_fixes',
  `SELECT sensors.vessel_id, round(date_part('epoch', ts) * 1000) AS "timestampMs",
    lat, lon, sog_kn, cog_deg
  FROM sensors
  CROSS JOIN LATERAL (
    SELECT * FROM readings WHERE sensor_id = sensors.id ORDER BY ts DESC LIMIT ${RECENT_FIX_COUNT}
  ) AS fix
  WHERE sensors.vessel_id = ANY($1) AND sensors.kind = 'position'
  ORDER BY ts`,
);

/** Maps each vessel that has a fix to its newest one that is not an outlier, in one query. */
export async function loadLatestPositions(
  db: Database,
  vesselIds: string[],
): Promise<Map<string, Position>> {
  const recentFixes = await selectRecentFixes(db, [vesselIds]);
  const positions = new Map<string, Position>();
  for (const [vesselId, fixes] of group(recentFixes, (fix) => fix.vessel_id)) {
    const fix = removeOutliers(fixes).at(-1);
    if (fix) positions.set(vesselId, { ...fix, ts: new Date(fix.timestampMs) });
  }
  return positions;
}

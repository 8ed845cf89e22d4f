import { getRollingRange, ROLLING_DURATIONS_MS } from '../consumption/rollingPeriods.js';
import { loadRollingTotals } from '../consumption/rollingTotals.js';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { PositionFix } from '../readings/types.js';
import { getVessel } from '../vessels/queries.js';
import { removeOutliers } from './outliers.js';
import type { Track, TrackPeriod } from './schemas.js';
import { simplifyTrack } from './simplification.js';

/** The period is divided into this many slots, which bounds the rows loaded at any fix rate. */
const SLOT_COUNT = 20_000;

/** Selects the first fix of each slot, and the last fix before an empty slot. */
const selectSampledFixes = prepareStatement<PositionFix>(
  'select_sampled_fixes',
  `WITH fix AS (
    SELECT readings.*, lag(slot) OVER by_time AS previous_slot, slot, lead(slot) OVER by_time AS next_slot
    FROM readings, LATERAL (SELECT floor(date_part('epoch', ts) * 1000 / $4) AS slot) AS slots
    WHERE sensor_id = (SELECT id FROM sensors WHERE vessel_id = $1 AND kind = 'position')
      AND ts >= $2 AND ts < $3
    WINDOW by_time AS (ORDER BY ts)
  )
  SELECT round(date_part('epoch', ts) * 1000) AS "timestampMs", lat, lon, sog_kn, cog_deg
  FROM fix
  WHERE previous_slot IS DISTINCT FROM slot OR next_slot IS NULL OR next_slot > slot + 1
  ORDER BY ts`,
);

export async function getTrack(
  db: Database,
  companyId: string,
  vesselId: string,
  period: TrackPeriod,
  now: Date,
): Promise<Track> {
  const vessel = await getVessel(db, companyId, vesselId);
  const { startMs, endMs } = getRollingRange(ROLLING_DURATIONS_MS[period], now);
  const slotMs = (endMs - startMs) / SLOT_COUNT;
  const [fixes, totals] = await Promise.all([
    selectSampledFixes(db, [vesselId, new Date(startMs), new Date(endMs), slotMs]),
    loadRollingTotals(db, vessel, period, now),
  ]);
  return { points: simplifyTrack(removeOutliers(fixes)), distance_nm: totals.distance_nm };
}

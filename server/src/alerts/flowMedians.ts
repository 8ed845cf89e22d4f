import { sum } from 'd3-array';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import { MAX_READING_GAP_MS, RUNNING_FLOW_THRESHOLD_LPH } from '../readings/flow.js';
import { roundQuantity } from '../utils/quantities.js';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../utils/time.js';
import { SPEED_BAND_WIDTH_KN, type FlowMedians } from './rules/flowSpike.js';

const MEDIAN_WINDOW_MS = 7 * MS_PER_DAY;
const MIN_READING_COUNT = 30;

/** More readings make medians both steadier and costlier, so they are cached for longer. */
const CACHE_DURATION_PER_READING_MS = 2 * MS_PER_SECOND;
const MAX_CACHE_DURATION_MS = 6 * MS_PER_HOUR;

type BandMedian = { speed_band: number; median_lph: number; reading_count: number };

// Starting at the window's first speed skips the per-reading lookups on a vessel without speed.
const selectBandMedians = prepareStatement<BandMedian>(
  'select_band_medians',
  `WITH speeds AS NOT MATERIALIZED (
    SELECT ts, sog_kn FROM readings
    WHERE sensor_id = (SELECT id FROM sensors WHERE vessel_id = $1 AND kind = 'position')
      AND sog_kn IS NOT NULL
  )
  SELECT floor(speed.sog_kn / ${SPEED_BAND_WIDTH_KN}) AS speed_band,
    percentile_cont(0.5) WITHIN GROUP (ORDER BY flow.value) AS median_lph,
    count(*)::integer AS reading_count
  FROM readings AS flow
  CROSS JOIN LATERAL (
    SELECT sog_kn FROM speeds
    WHERE ts BETWEEN flow.ts - interval '${MAX_READING_GAP_MS} ms' AND flow.ts
    ORDER BY ts DESC LIMIT 1
  ) AS speed
  WHERE flow.sensor_id = (SELECT id FROM sensors WHERE ref_id = $2 AND kind = 'engine_flow')
    AND flow.ts BETWEEN (SELECT ts FROM speeds WHERE ts >= $3 ORDER BY ts LIMIT 1) AND $4
    AND flow.value > ${RUNNING_FLOW_THRESHOLD_LPH}
  GROUP BY speed_band
  HAVING count(*) >= ${MIN_READING_COUNT}`,
);

/** Recalculates the medians of every engine that has none, or whose cache has expired at `now`. */
export async function refreshFlowMedians(db: Database, now: Date): Promise<void> {
  const engines = await db
    .selectFrom('engines')
    .select(['id', 'vessel_id', 'flow_medians_refresh_at'])
    .where('removed_at', 'is', null)
    .where((builder) =>
      builder('flow_medians_refresh_at', 'is', null).or('flow_medians_refresh_at', '<=', now),
    )
    .execute();

  const windowStart = new Date(now.getTime() - MEDIAN_WINDOW_MS);
  for (const engine of engines) {
    const bands = await selectBandMedians(db, [engine.vessel_id, engine.id, windowStart, now]);
    const hadMedians = engine.flow_medians_refresh_at !== null;
    if (bands.length > 0 || hadMedians) await saveFlowMedians(db, engine.id, bands, now);
  }
}

async function saveFlowMedians(
  db: Database,
  engineId: string,
  bands: BandMedian[],
  now: Date,
): Promise<void> {
  const medians: FlowMedians = Object.fromEntries(
    bands.map((band) => [band.speed_band, roundQuantity(band.median_lph)]),
  );
  const cacheDurationMs = Math.min(
    sum(bands, (band) => band.reading_count) * CACHE_DURATION_PER_READING_MS,
    MAX_CACHE_DURATION_MS,
  );
  const refreshAt = bands.length > 0 ? new Date(now.getTime() + cacheDurationMs) : null;

  await db
    .updateTable('engines')
    .set({ flow_medians: medians, flow_medians_refresh_at: refreshAt })
    .where('id', '=', engineId)
    .execute();
}

import type { Database } from '../../db/database.js';
import { RUNNING_FLOW_THRESHOLD_LPH } from '../../readings/flow.js';
import type { TimeRange } from '../../readings/timeRanges.js';
import { MS_PER_DAY, MS_PER_HOUR } from '../../utils/time.js';
import { calculateFigures } from '../figures.js';
import { getRollingRange } from '../rollingPeriods.js';
import { loadPeriodTotals, type PeriodTotals, type VesselFuel } from '../totals.js';
import { calculateEfficiencyDrift, type EfficiencyDrift } from './drift.js';
import type { SpeedBand, SpeedProfile } from './schemas.js';
import { estimateSlowdown } from './slowdown.js';
import { buildSpeedBands } from './speedBands.js';

const PROFILE_DURATION_MS = 30 * MS_PER_DAY;
const DRIFT_RECENT_DURATION_MS = 14 * MS_PER_DAY;
const DRIFT_BASELINE_DURATION_MS = 60 * MS_PER_DAY;

export async function getSpeedProfile(
  db: Database,
  vessel: VesselFuel,
  now: Date,
): Promise<SpeedProfile> {
  const range = getRollingRange(PROFILE_DURATION_MS, now);
  const getTotals = await loadPeriodTotals(db, [vessel.id], [range], now);
  const totals = getTotals(vessel, range);
  const bands = await loadSpeedBands(db, totals, range);
  const slowdown = estimateSlowdown(bands, vessel);
  return {
    start_at: new Date(range.startMs),
    end_at: now,
    bands,
    one_knot_slower: slowdown,
    unavailable_reason: slowdown ? null : findUnavailableReason(totals, bands),
  };
}

function findUnavailableReason(
  totals: PeriodTotals,
  bands: SpeedBand[],
): SpeedProfile['unavailable_reason'] {
  const figures = calculateFigures([totals]);
  if (figures.fuel_l === null) return 'no_flow_data';
  if (figures.distance_nm === null) return 'no_position_data';
  return bands.length === 0 ? 'no_steady_running' : 'no_slower_speed';
}

/** Compares the last 14 days with the 60 before. `db` must not be a transaction. */
export async function loadEfficiencyDrift(
  db: Database,
  vessel: VesselFuel,
  now: Date,
): Promise<EfficiencyDrift | null> {
  const recent = getRollingRange(DRIFT_RECENT_DURATION_MS, now);
  const baseline = { startMs: recent.startMs - DRIFT_BASELINE_DURATION_MS, endMs: recent.startMs };

  // Both sides need the same engines, or a newly fitted flow meter would read as drift.
  const wholeRange = { startMs: baseline.startMs, endMs: recent.endMs };
  const getTotals = await loadPeriodTotals(db, [vessel.id], [wholeRange], now);
  const totals = getTotals(vessel, wholeRange);
  const [recentBands, baselineBands] = await Promise.all([
    loadSpeedBands(db, totals, recent),
    loadSpeedBands(db, totals, baseline),
  ]);
  return calculateEfficiencyDrift(recentBands, baselineBands);
}

/** Uses the steady buckets in `range` that have the flow of every engine that reported in `totals`. */
async function loadSpeedBands(
  db: Database,
  totals: PeriodTotals,
  range: TimeRange,
): Promise<SpeedBand[]> {
  const buckets = await db
    .selectFrom('vessel_rollups')
    .select(['steady_ms', 'metered_distance_nm', 'metered_fuel_l'])
    .where('vessel_id', '=', totals.vessel.id)
    .where('resolution', '=', 'bucket')
    .where('start_at', '>=', new Date(range.startMs))
    .where('start_at', '<', new Date(range.endMs))
    .where('steady_ms', '>', 0)
    .where('metered_engine_count', '=', totals.rollup.metered_engine_count)
    .execute();

  const runs = buckets.map((bucket) => ({
    durationH: bucket.steady_ms / MS_PER_HOUR,
    distanceNm: bucket.metered_distance_nm,
    fuelL: bucket.metered_fuel_l,
  }));
  // A vessel under tow or sail says nothing about its engines' efficiency.
  const poweredRuns = runs.filter((run) => run.fuelL / run.durationH > RUNNING_FLOW_THRESHOLD_LPH);
  return buildSpeedBands(poweredRuns);
}

import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import { encloseRanges, floorTimestamp } from '../readings/timeRanges.js';
import { MS_PER_DAY } from '../utils/time.js';
import { getCalendarRange, getLocalDate } from './calendar.js';
import { calculateMeanDailyFuelL } from './endurance.js';
import { calculateMeasuredFuelL } from './figures.js';
import { getRollingRange } from './rollingPeriods.js';
import { refreshRollups } from './rollups/refresh.js';
import { sumEngineRollups } from './rollups/sums.js';

const MEAN_DURATION_MS = 14 * MS_PER_DAY;

type RecentConsumption = { mean_daily_fuel_l: number | null; used_today_l: number | null };

export type RecentConsumptionLookup = (vessel: { id: string }) => RecentConsumption;

/** Takes a constant number of queries for any number of vessels. `db` must not be a transaction. */
export async function loadRecentConsumption(
  db: Database,
  vesselIds: string[],
  timeZone: string,
  now: Date,
): Promise<RecentConsumptionLookup> {
  const today = getCalendarRange(getLocalDate(now, timeZone), 'day', timeZone);
  // Ending at UTC midnight reads today's day row instead of its buckets.
  const meanEndMs = floorTimestamp(now.getTime(), MS_PER_DAY) + MS_PER_DAY;
  const meanRange = { ...getRollingRange(MEAN_DURATION_MS, now), endMs: meanEndMs };

  await refreshRollups(db, vesselIds, encloseRanges([today, meanRange]));
  const [todaySums, meanSums, removedEngineIds] = await Promise.all([
    sumEngineRollups(db, vesselIds, today),
    sumEngineRollups(db, vesselIds, meanRange),
    loadRemovedEngineIds(db, vesselIds),
  ]);

  return (vessel) => {
    const engines = meanSums.get(vessel.id) ?? [];
    const installedEngines = engines.filter((engine) => !removedEngineIds.has(engine.engine_id));
    return {
      mean_daily_fuel_l: calculateMeanDailyFuelL(installedEngines),
      used_today_l: calculateMeasuredFuelL(todaySums.get(vessel.id) ?? []),
    };
  };
}

async function loadRemovedEngineIds(db: Database, vesselIds: string[]): Promise<Set<string>> {
  const engines = await db
    .selectFrom('engines')
    .select('id')
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('removed_at', 'is not', null)
    .execute();
  return new Set(engines.map((engine) => engine.id));
}

import type { Database } from '../db/database.js';
import { MS_PER_DAY } from '../utils/time.js';
import { getCalendarRange, getLocalDate } from './calendar.js';
import { calculateMeanDailyFuelL } from './endurance.js';
import { calculateEngineFigures } from './figures.js';
import { getRollingRange } from './rollingPeriods.js';
import { loadPeriodTotals, type VesselFuel } from './totals.js';

const MEAN_DURATION_MS = 14 * MS_PER_DAY;

type RecentConsumption = { mean_daily_fuel_l: number | null; used_today_l: number | null };

export type RecentConsumptionLookup = (vessel: VesselFuel) => RecentConsumption;

/** Takes a constant number of queries for any number of vessels. `db` must not be a transaction. */
export async function loadRecentConsumption(
  db: Database,
  vesselIds: string[],
  timeZone: string,
  now: Date,
): Promise<RecentConsumptionLookup> {
  const today = getCalendarRange(getLocalDate(now, timeZone), 'day', timeZone);
  const meanRange = getRollingRange(MEAN_DURATION_MS, now);
  const getTotals = await loadPeriodTotals(db, vesselIds, [today, meanRange], now);

  return (vessel) => {
    const { engines } = getTotals(vessel, meanRange);
    const installedEngines = engines.filter((engine) => engine.removed_at === null);
    return {
      mean_daily_fuel_l: calculateMeanDailyFuelL(installedEngines),
      used_today_l: calculateEngineFigures(getTotals(vessel, today).engines).fuel_l,
    };
  };
}

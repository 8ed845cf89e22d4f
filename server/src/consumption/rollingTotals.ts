import type { Database } from '../db/database.js';
import { calculateFigures } from './figures.js';
import { getRollingRange, ROLLING_DURATIONS_MS } from './rollingPeriods.js';
import type { Figures, RollingPeriod } from './schemas.js';
import { loadPeriodTotals, type VesselFuel } from './totals.js';

/** Returns the figures that the consumption route gives. `db` must not be a transaction. */
export async function loadRollingTotals(
  db: Database,
  vessel: VesselFuel,
  period: RollingPeriod,
  now: Date,
): Promise<Figures> {
  const range = getRollingRange(ROLLING_DURATIONS_MS[period], now);
  const getTotals = await loadPeriodTotals(db, [vessel.id], [range], now);
  return calculateFigures([getTotals(vessel, range)]);
}

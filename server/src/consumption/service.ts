import type { Database } from '../db/database.js';
import { MS_PER_MINUTE } from '../utils/time.js';
import { calculateEngineFigures, calculateFigures, listModeTotals } from './figures.js';
import { buildFlowPoints, CHART_INTERVALS_MS, loadFlowIntervals } from './flowChart.js';
import { getRollingRange, ROLLING_DURATIONS_MS } from './rollingPeriods.js';
import type { Consumption, RollingPeriod } from './schemas.js';
import { loadPeriodTotals, type VesselFuel } from './totals.js';

export async function getConsumption(
  db: Database,
  vessel: VesselFuel,
  period: RollingPeriod,
  now: Date,
): Promise<Consumption> {
  const range = { vesselId: vessel.id, ...getRollingRange(ROLLING_DURATIONS_MS[period], now) };
  const getTotals = await loadPeriodTotals(db, [vessel.id], [range], now);
  const totals = getTotals(vessel, range);
  const intervalMs = CHART_INTERVALS_MS[period];
  const intervals = await loadFlowIntervals(db, range, intervalMs, now);

  return {
    period,
    start_at: new Date(range.startMs),
    end_at: now,
    ...calculateFigures([totals]),
    operating_modes: listModeTotals(totals),
    interval_min: intervalMs / MS_PER_MINUTE,
    engines: totals.engines
      .filter((engine) => engine.removed_at === null || engine.expected_ms > 0)
      .map((engine) => ({
        id: engine.id,
        name: engine.name,
        is_removed: engine.removed_at !== null,
        ...calculateEngineFigures([engine]),
        points: buildFlowPoints(intervals, engine.id),
      })),
  };
}

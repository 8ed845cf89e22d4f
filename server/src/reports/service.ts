import type { StockBalance } from '../accounting/balance/schemas.js';
import { getStockBalance } from '../accounting/balance/service.js';
import type { Company } from '../auth/schemas.js';
import { calculateFigures, listModeTotals } from '../consumption/figures.js';
import type { Figures } from '../consumption/schemas.js';
import { loadPeriodTotals } from '../consumption/totals.js';
import type { Database } from '../db/database.js';
import type { TimeRange } from '../readings/timeRanges.js';
import { getVessel, listVessels } from '../vessels/queries.js';
import { compareRanges, selectComparedRanges } from './comparison.js';
import { describePeriod, listTrendPeriods, resolvePeriod, type CalendarPeriod } from './periods.js';
import type { FleetReport, ReportQuery, ReportSummary, VesselReport } from './schemas.js';

export async function getVesselReport(
  db: Database,
  company: Company,
  vesselId: string,
  query: ReportQuery,
  now: Date,
): Promise<VesselReport> {
  const vessel = await getVessel(db, company.id, vesselId);
  const period = resolvePeriod(query, company.time_zone, now);
  const trendPeriods = listTrendPeriods(period);
  const compared = selectComparedRanges(period, now);
  const ranges = [...trendPeriods, compared.current, compared.previous];
  const [getTotals, stockBalance] = await Promise.all([
    loadPeriodTotals(db, [vesselId], ranges, now),
    getStockBalance(db, vesselId, period, now),
  ]);

  const getFigures = (range: TimeRange): Figures => calculateFigures([getTotals(vessel, range)]);
  const buildSummary = (calendarPeriod: CalendarPeriod): ReportSummary => ({
    vessel_id: vesselId,
    ...describePeriod(calendarPeriod, now),
    ...getFigures(calendarPeriod),
  });
  return {
    time_zone: company.time_zone,
    vessel_name: vessel.name,
    summary: buildSummary(period),
    comparison: compareRanges(compared, getFigures),
    trend: trendPeriods.map(buildSummary),
    operating_modes: listModeTotals(getTotals(vessel, period)),
    stock_balance: stockBalance,
  };
}

/** Returns each period of the report's trend with its stock balance, oldest first. */
export async function listTrendBalances(
  db: Database,
  { trend, time_zone }: VesselReport,
  now: Date,
): Promise<(ReportSummary & StockBalance)[]> {
  const rows = [];
  for (const summary of trend) {
    const period = resolvePeriod({ period: summary.period, date: summary.start }, time_zone, now);
    rows.push({ ...summary, ...(await getStockBalance(db, summary.vessel_id, period, now)) });
  }
  return rows;
}

export async function getFleetReport(
  db: Database,
  company: Company,
  query: ReportQuery,
  now: Date,
): Promise<FleetReport> {
  const vessels = await listVessels(db, company.id);
  const vesselIds = vessels.map((vessel) => vessel.id);
  const period = resolvePeriod(query, company.time_zone, now);
  const compared = selectComparedRanges(period, now);
  const ranges = [period, compared.current, compared.previous];
  const getTotals = await loadPeriodTotals(db, vesselIds, ranges, now);

  const getFleetFigures = (range: TimeRange): Figures =>
    calculateFigures(vessels.map((vessel) => getTotals(vessel, range)));
  const dates = describePeriod(period, now);
  return {
    time_zone: company.time_zone,
    totals: { ...dates, ...getFleetFigures(period) },
    comparison: compareRanges(compared, getFleetFigures),
    items: vessels.map((vessel) => ({
      vessel_id: vessel.id,
      name: vessel.name,
      summary: { vessel_id: vessel.id, ...dates, ...calculateFigures([getTotals(vessel, period)]) },
    })),
  };
}

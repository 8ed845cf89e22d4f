import type { Schema } from '@/api/types';
import type { FigureName } from './figures';
import type { PeriodType } from './reportPeriods';

const MIN_TREND_LENGTH = 4;

/** Fuel comes first. A year has the inputs of an emissions return: tonnes and hours under way. */
export function listReportFigures(period: PeriodType): [FigureName, ...FigureName[]] {
  return period === 'yearly'
    ? ['fuel_t', 'distance_nm', 'l_per_nm', 'avg_sog', 'under_way_h', 'co2_t']
    : ['fuel_l', 'distance_nm', 'l_per_nm', 'avg_sog', 'running_h', 'co2_t'];
}

export function hasMeasurements(summary: Schema<'PeriodSummary'>): boolean {
  return summary.fuel_l !== null || summary.distance_nm !== null;
}

/** Returns `preferredName` when reports of `period` have that figure, and their fuel otherwise. */
export function resolveReportFigure(period: PeriodType, preferredName: string): FigureName {
  const names = listReportFigures(period);
  return names.find((name) => name === preferredName) ?? names[0];
}

/** Drops the periods before the first measurement, but keeps at least `MIN_TREND_LENGTH` periods. */
export function trimTrend(trend: Schema<'ReportSummary'>[]): Schema<'ReportSummary'>[] {
  const measuredLength = trend.length - trend.findIndex(hasMeasurements);
  return trend.slice(-Math.max(measuredLength, MIN_TREND_LENGTH));
}

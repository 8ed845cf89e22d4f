import type { Schema } from '@/api/types';
import type { FigureName } from './figures';
import type { PeriodType } from './reportPeriods';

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

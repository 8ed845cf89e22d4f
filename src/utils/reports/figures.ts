import type { Schema } from '@/api/types';
import type { Quantity, QuantityFormatter, Unit } from '@/utils/format/quantityFormat';

export type FigureName = keyof Schema<'PeriodComparison'>['change_pct'];

/** A value under `smallValueLimit` gets one more decimal, so that 0.4 nm does not read as 0. */
type FigureFormat = { unit: Unit; decimals: number; smallValueLimit?: number };

const FIGURE_FORMATS: Record<FigureName, FigureFormat> = {
  fuel_l: { unit: 'l', decimals: 0 },
  fuel_t: { unit: 't', decimals: 1, smallValueLimit: 10 },
  distance_nm: { unit: 'nm', decimals: 0, smallValueLimit: 100 },
  l_per_nm: { unit: 'lpnm', decimals: 1 },
  avg_sog: { unit: 'kn', decimals: 1 },
  running_h: { unit: 'h', decimals: 0, smallValueLimit: 100 },
  under_way_h: { unit: 'h', decimals: 0, smallValueLimit: 100 },
  co2_t: { unit: 't', decimals: 1, smallValueLimit: 10 },
};

export function getFigureUnit(name: FigureName): Unit {
  return FIGURE_FORMATS[name].unit;
}

export function formatFigure(
  name: FigureName,
  value: number | null,
  { formatQuantity }: QuantityFormatter,
): Quantity {
  const { unit, decimals, smallValueLimit = 0 } = FIGURE_FORMATS[name];
  const isSmall = value !== null && value < smallValueLimit;
  return formatQuantity(value, unit, isSmall ? decimals + 1 : decimals);
}

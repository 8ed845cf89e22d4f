import type { TFunction } from 'i18next';

export const STOCK_UNITS = ['m3', 't'] as const;
export type StockUnit = (typeof STOCK_UNITS)[number];

/** `text` joins `value` and `unit` for use in a sentence. */
export type Quantity = { value: string; unit: string; text: string };

export const LITRES_PER_M3 = 1000;
export const MISSING_VALUE = '–';

const DEFAULT_DECIMALS = {
  m3: 1,
  t: 1,
  l: 0,
  lph: 0,
  m3ph: 0,
  tph: 0,
  lpnm: 1,
  kgm3: 0,
  kn: 1,
  nm: 0,
  kw: 0,
  celsius: 0,
  percent: 0,
  degrees: 0,
  min: 0,
  h: 0,
};

export type Unit = keyof typeof DEFAULT_DECIMALS;

/** These symbols follow the number without a space. */
const ATTACHED_UNITS: Unit[] = ['percent', 'degrees'];

export type QuantityFormatter = {
  stockUnit: StockUnit;
  formatNumber: (value: number, decimals?: number) => string;
  /** A missing value gives a dash without a unit. */
  formatQuantity: (value: number | null | undefined, unit: Unit, decimals?: number) => Quantity;
  /** Converts a volume to the number shown under the user's unit setting. */
  convertStock: (volumeM3: number, densityKgM3: number) => number;
  /** Every stock and bunkering figure goes through this, so that all follow the unit setting. */
  formatStock: (volumeM3: number | null, densityKgM3: number, decimals?: number) => Quantity;
  /** A whole percentage that never rounds up to `lowPct` from below it. */
  formatFill: (fillPct: number | null, lowPct: number | null) => string;
  /** Rounds down, because an overstated reserve is the dangerous error. */
  formatRemainingDays: (days: number) => Quantity;
};

export function createQuantityFormatter(
  locale: string,
  stockUnit: StockUnit,
  t: TFunction,
): QuantityFormatter {
  // Constructing an Intl formatter is slow on Hermes.
  const formatsByDecimals: Intl.NumberFormat[] = [];

  function formatNumber(value: number, decimals = 0): string {
    const numberFormat = (formatsByDecimals[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }));
    return numberFormat.format(roundHalfAwayFromZero(value, decimals)).replace('-', '−');
  }

  function formatQuantity(
    amount: number | null | undefined,
    unit: Unit,
    decimals = DEFAULT_DECIMALS[unit],
  ): Quantity {
    if (amount === null || amount === undefined)
      return { value: MISSING_VALUE, unit: '', text: MISSING_VALUE };

    const value = formatNumber(amount, decimals);
    const symbol = t(`common.units.${unit}`);
    const separator = ATTACHED_UNITS.includes(unit) ? '' : '\u00A0';
    return { value, unit: symbol, text: `${value}${separator}${symbol}` };
  }

  function convertStock(volumeM3: number, densityKgM3: number): number {
    return stockUnit === 't' ? (volumeM3 * densityKgM3) / 1000 : volumeM3;
  }

  function formatStock(volumeM3: number | null, densityKgM3: number, decimals?: number): Quantity {
    return formatQuantity(
      volumeM3 === null ? null : convertStock(volumeM3, densityKgM3),
      stockUnit,
      decimals,
    );
  }

  function formatFill(fillPct: number | null, lowPct: number | null): string {
    const isLow = fillPct !== null && lowPct !== null && fillPct < lowPct;
    return formatQuantity(isLow ? Math.floor(fillPct) : fillPct, 'percent').text;
  }

  function formatRemainingDays(days: number): Quantity {
    const count = Math.max(1, Math.floor(days));
    const value = days < 1 ? '<1' : formatNumber(count);
    const unit = t('common.units.days', { count });
    return { value, unit, text: `${value}\u00A0${unit}` };
  }

  return {
    stockUnit,
    formatNumber,
    formatQuantity,
    convertStock,
    formatStock,
    formatFill,
    formatRemainingDays,
  };
}

/** The decimals that show a value as the user entered it, up to 3. */
export function countDecimals(value: number): number {
  return String(roundHalfAwayFromZero(value, 3)).split('.')[1]?.length ?? 0;
}

/** Intl rounds ties differently on iOS and Android, and both phones must show the same figure. */
function roundHalfAwayFromZero(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

import type { QuantityFormatter } from '@/utils/format/quantityFormat';

/** The time since the latest reading is never measured, so a healthy vessel is just under 100%. */
const LOW_COVERAGE_PCT = 97;

export function isPartialCoverage(coveragePct: number | null): boolean {
  return coveragePct !== null && coveragePct < 100;
}

export function isLowCoverage(coveragePct: number | null): boolean {
  return coveragePct !== null && coveragePct < LOW_COVERAGE_PCT;
}

/** Rounds down, so that partial coverage never reads as 100%. */
export function formatCoverage(
  coveragePct: number | null,
  { formatQuantity }: QuantityFormatter,
): string {
  if (coveragePct === null) return formatQuantity(null, 'percent').text;
  if (coveragePct > 0 && coveragePct < 1) return `<${formatQuantity(1, 'percent').text}`;
  if (coveragePct > 99 && coveragePct < 100)
    return formatQuantity(Math.floor(coveragePct * 10) / 10, 'percent', 1).text;
  return formatQuantity(Math.floor(coveragePct), 'percent').text;
}

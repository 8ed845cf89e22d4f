import type { Schema } from '@/api/types';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';
import { MS_PER_MINUTE } from '@/utils/time/instants';
import type { ZonedClock } from '@/utils/time/zonedClock';

/** The server measures flow between readings that are at most this far apart. */
const MAX_READING_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** The time since the latest reading is never measured, so a healthy vessel is just under 100%. */
const LOW_COVERAGE_PCT = 97;

export function isPartialCoverage(coveragePct: number | null): boolean {
  return coveragePct !== null && coveragePct < 100;
}

/** Whether a period in progress lacks more of `elapsedMs` than the next reading can still fill. */
export function hasCoverageGap(coveragePct: number | null, elapsedMs: number): boolean {
  return coveragePct !== null && (elapsedMs * (100 - coveragePct)) / 100 > MAX_READING_INTERVAL_MS;
}

/** Any unmeasured time is a gap once the period has ended; until then, see `hasCoverageGap`. */
export function hasReportGap(summary: Schema<'PeriodSummary'>, clock: ZonedClock): boolean {
  if (!summary.is_in_progress) return isPartialCoverage(summary.coverage_pct);

  const startMs = Date.parse(clock.toTimestamp({ date: summary.start, time: '00:00' }));
  return hasCoverageGap(summary.coverage_pct, Date.now() - startMs);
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

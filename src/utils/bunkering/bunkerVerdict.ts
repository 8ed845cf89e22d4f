import { range } from 'd3-array';
import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';
import { formatResult } from './bunkerQuantities';

const TOLERANCE_PCT = 0.5;

const MIN_PERCENTAGE_DECIMALS = 2;
/** Resolves one litre of the largest declared volume. */
const MAX_PERCENTAGE_DECIMALS = 7;

export type Verdict = 'short' | 'withinTolerance' | 'over' | 'cancelled';

type Session = Schema<'BunkerSessionSummary'>;

/** For an active session, the verdict that it would get if it ended now. */
export function getVerdict(session: Session): Verdict {
  if (session.mismatch_pct === null) return 'cancelled';
  if (session.is_short_delivery) return 'short';
  return session.mismatch_pct < -TOLERANCE_PCT ? 'over' : 'withinTolerance';
}

/** The unsigned percentage, with the decimals that keep it from rounding to the tolerance or to 0. */
export function formatMismatch(
  session: Pick<Session, 'declared_m3' | 'delivered_m3' | 'is_short_delivery'>,
  formatQuantity: QuantityFormatter['formatQuantity'],
): string {
  // `mismatch_pct` has 3 decimals, which turn 5.001 m³ of 1,000 into exactly 0.5.
  const percentage = Math.abs(1 - session.delivered_m3 / session.declared_m3) * 100;
  const lowerBound = session.is_short_delivery ? TOLERANCE_PCT : 0;
  const decimals = range(MIN_PERCENTAGE_DECIMALS, MAX_PERCENTAGE_DECIMALS + 1).find(
    (candidate) => Number(percentage.toFixed(candidate)) > lowerBound,
  );
  return formatQuantity(percentage, 'percent', decimals ?? MIN_PERCENTAGE_DECIMALS).text;
}

export function describeResult(
  session: Session,
  formatter: QuantityFormatter,
  t: TFunction,
): string {
  if (session.shortfall_m3 === null) return t('bunkering.result.cancelled');
  if (session.shortfall_m3 === 0) return t('bunkering.result.exact');

  const figures = {
    amount: formatResult(session, formatter).absoluteDifference.text,
    percentage: formatMismatch(session, formatter.formatQuantity),
    tolerance: formatter.formatQuantity(TOLERANCE_PCT, 'percent', 1).text,
  };
  if (session.shortfall_m3 < 0) return t('bunkering.result.surplus', figures);
  if (session.is_short_delivery) return t('bunkering.result.short', figures);
  return t('bunkering.result.toleratedShortfall', figures);
}

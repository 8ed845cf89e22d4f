import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';
import { MS_PER_MINUTE, toEpochMs, type Instant } from '@/utils/time/instants';
import type { TimeFormatter } from '@/utils/time/timeFormat';
import { formatUtcOffset } from '@/utils/time/timeZones';

const FULL_DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export type StatementContext = {
  session: Schema<'BunkerSession'>;
  /** When the server last confirmed the session's figures. */
  fetchedAtMs: number;
  formatter: QuantityFormatter & TimeFormatter;
  t: TFunction;
};

/** `2 Mar 2025 08:15 UTC+07:00`, which a reader in another place and year cannot mistake. */
export function formatFullInstant(instant: Instant, formatter: TimeFormatter): string {
  const { date, time } = formatter.toWallClock(instant);
  const zone = formatUtcOffset(formatter.getOffsetMs(toEpochMs(instant)) / MS_PER_MINUTE);
  return `${formatter.formatCalendarDate(date, FULL_DATE_OPTIONS)}, ${time} ${zone}`;
}

import type { Schema } from '@/api/types';
import { addDays } from '@/utils/time/instants';
import type { TimeFormatter } from '@/utils/time/timeFormat';

export type PeriodType = Schema<'ReportPeriod'>;

/** `start` and `end` are the first and last day, as `YYYY-MM-DD`. */
export type CalendarPeriod = Pick<Schema<'PeriodSummary'>, 'period' | 'start' | 'end'>;

/** The earliest `date` that the API accepts. */
export const MIN_REPORT_DATE = '2001-01-01';

const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

const AXIS_LABEL_OPTIONS: Record<PeriodType, Intl.DateTimeFormatOptions> = {
  daily: DAY_AND_MONTH,
  weekly: DAY_AND_MONTH,
  monthly: { month: 'short' },
  yearly: { year: 'numeric' },
};

/** Returns the period that contains `date`. It needs no response, so navigation works offline. */
export function getCalendarPeriod(period: PeriodType, date: string): CalendarPeriod {
  switch (period) {
    case 'daily':
      return { period, start: date, end: date };
    case 'weekly': {
      const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
      const start = addDays(date, -daysSinceMonday);
      return { period, start, end: addDays(start, 6) };
    }
    case 'monthly': {
      const start = getMonthStart(date);
      const nextMonthStart = getMonthStart(addDays(start, 31));
      return { period, start, end: addDays(nextMonthStart, -1) };
    }
    case 'yearly': {
      const year = date.slice(0, 4);
      return { period, start: `${year}-01-01`, end: `${year}-12-31` };
    }
  }
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function containsDate({ start, end }: CalendarPeriod, date: string): boolean {
  return start <= date && date <= end;
}

/** `Sun 2 Mar`, `24 Feb – 2 Mar`, `March 2025` or `2025` */
export function formatPeriod(
  { period, start, end }: CalendarPeriod,
  { formatCalendarDate }: TimeFormatter,
): string {
  switch (period) {
    case 'daily':
      return `${formatCalendarDate(start, { weekday: 'short' })} ${formatCalendarDate(start)}`;
    case 'weekly':
      return `${formatCalendarDate(start, DAY_AND_MONTH)} – ${formatCalendarDate(end)}`;
    case 'monthly':
      return formatCalendarDate(start, { month: 'long', year: 'numeric' });
    case 'yearly':
      return formatCalendarDate(start, { year: 'numeric' });
  }
}

export function formatPeriodTick(
  { period, start }: CalendarPeriod,
  { formatCalendarDate }: TimeFormatter,
): string {
  return formatCalendarDate(start, AXIS_LABEL_OPTIONS[period]);
}

import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { TimeRange } from '../readings/timeRanges.js';

dayjs.extend(utc);
dayjs.extend(timezone);
dayjs.extend(isoWeek);

const DATE_FORMAT = 'YYYY-MM-DD';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

// A date in this module is a YYYY-MM-DD string. Arithmetic on it is done in UTC, where no day is
// skipped or repeated.

/** `dayjs(time).tz()` would construct a formatter for every poll. */
const dateFormatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

export function getLocalDate(time: Date, timeZone: string): string {
  dateFormatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const parts = dateFormatsByTimeZone[timeZone].formatToParts(time);
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

export function addToDate(date: string, count: number, unit: CalendarUnit): string {
  return dayjs.utc(date).add(count, unit).format(DATE_FORMAT);
}

/** Returns the first date of the `unit` that contains `date`. A week starts on Monday. */
export function floorDate(date: string, unit: CalendarUnit): string {
  return dayjs
    .utc(date)
    .startOf(unit === 'week' ? 'isoWeek' : unit)
    .format(DATE_FORMAT);
}

/** Returns the time from the start of `startDate` in `timeZone` until one `unit` later. */
export function getCalendarRange(
  startDate: string,
  unit: CalendarUnit,
  timeZone: string,
): TimeRange {
  return {
    startMs: dayjs.tz(startDate, timeZone).valueOf(),
    endMs: dayjs.tz(addToDate(startDate, 1, unit), timeZone).valueOf(),
  };
}

import type { TFunction } from 'i18next';
import {
  addDays,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  toEpochMs,
  type Instant,
} from './instants';
import { createZonedClock, resolveTimeZone, type ZonedClock } from './zonedClock';

/** Instants are shown in the company's time zone, on a 24-hour clock. A date never wraps. */
export type TimeFormatter = ZonedClock & {
  /** The company's time zone, or UTC when the phone does not know it. */
  timeZone: string;
  /** Formats a `YYYY-MM-DD` date: `9 Nov`, with the year unless it is the current one. */
  formatCalendarDate: (date: string, options?: Intl.DateTimeFormatOptions) => string;
  /** `09:41` */
  formatTime: (instant: Instant) => string;
  /** `Today`, `Yesterday` or `9 Nov` */
  formatDay: (instant: Instant) => string;
  /** `Today 08:15` or `9 Nov, 08:15`, as a label or value. */
  formatDayAndTime: (instant: Instant) => string;
  /** `08:15` today and `9 Nov, 08:15` otherwise, for use inside a sentence. */
  formatInstant: (instant: Instant) => string;
  /** `12 s`, `24 min`, `3 h` or `2 days` */
  formatAge: (instant: Instant, nowMs: number) => string;
};

export function createTimeFormatter(
  locale: string,
  companyTimeZone: string,
  t: TFunction,
): TimeFormatter {
  const timeZone = resolveTimeZone(companyTimeZone);
  const clock = createZonedClock(timeZone);
  // Constructing an Intl formatter is slow on Hermes.
  const formatsByOptions: Record<string, Intl.DateTimeFormat> = {};
  const getToday = (): string => clock.toWallClock(Date.now()).date;

  function getDefaultDateOptions(date: string): Intl.DateTimeFormatOptions {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    return { day: 'numeric', month: 'short', year: isCurrentYear ? undefined : 'numeric' };
  }

  function formatCalendarDate(date: string, options = getDefaultDateOptions(date)): string {
    const dateFormat = (formatsByOptions[JSON.stringify(options)] ??= new Intl.DateTimeFormat(
      locale,
      { ...options, timeZone: 'UTC' },
    ));
    return dateFormat.format(Date.parse(date)).replaceAll(' ', '\u00A0');
  }

  function formatTime(instant: Instant): string {
    return clock.toWallClock(instant).time;
  }

  function findRelativeDayName(date: string): string | null {
    const today = getToday();
    if (date === today) return t('common.today');
    return date === addDays(today, -1) ? t('common.yesterday') : null;
  }

  function formatDay(instant: Instant): string {
    const { date } = clock.toWallClock(instant);
    return findRelativeDayName(date) ?? formatCalendarDate(date);
  }

  function formatDayAndTime(instant: Instant): string {
    const { date, time } = clock.toWallClock(instant);
    const dayName = findRelativeDayName(date);
    return dayName === null ? formatInstant(instant) : `${dayName} ${time}`;
  }

  function formatInstant(instant: Instant): string {
    const { date, time } = clock.toWallClock(instant);
    return date === getToday() ? time : `${formatCalendarDate(date)}, ${time}`;
  }

  function formatAge(instant: Instant, nowMs: number): string {
    const ageMs = Math.max(0, nowMs - toEpochMs(instant));
    if (ageMs < MS_PER_MINUTE)
      return t('common.age.seconds', { count: Math.floor(ageMs / MS_PER_SECOND) });
    if (ageMs < MS_PER_HOUR)
      return t('common.age.minutes', { count: Math.floor(ageMs / MS_PER_MINUTE) });
    if (ageMs < 2 * MS_PER_DAY)
      return t('common.age.hours', { count: Math.floor(ageMs / MS_PER_HOUR) });
    return t('common.age.days', { count: Math.floor(ageMs / MS_PER_DAY) });
  }

  return {
    ...clock,
    timeZone,
    formatCalendarDate,
    formatTime,
    formatDay,
    formatDayAndTime,
    formatInstant,
    formatAge,
  };
}

import { range } from 'd3-array';
import {
  addToDate,
  floorDate,
  getCalendarRange,
  getLocalDate,
  type CalendarUnit,
} from '../consumption/calendar.js';
import type { TimeRange } from '../readings/timeRanges.js';
import type { PeriodDates, ReportPeriod, ReportQuery } from './schemas.js';

const PERIOD_TYPES: Record<ReportPeriod, { unit: CalendarUnit; trendLength: number }> = {
  daily: { unit: 'day', trendLength: 14 },
  weekly: { unit: 'week', trendLength: 8 },
  monthly: { unit: 'month', trendLength: 12 },
  yearly: { unit: 'year', trendLength: 5 },
};

/** One day, week, month or year in a time zone. */
export type CalendarPeriod = TimeRange & {
  type: ReportPeriod;
  startDate: string;
  timeZone: string;
};

export function resolvePeriod(query: ReportQuery, timeZone: string, now: Date): CalendarPeriod {
  const date = query.date ?? getLocalDate(now, timeZone);
  return createPeriod(query.period, floorDate(date, PERIOD_TYPES[query.period].unit), timeZone);
}

export function shiftPeriod(
  { type, startDate, timeZone }: CalendarPeriod,
  count: number,
): CalendarPeriod {
  return createPeriod(type, addToDate(startDate, count, PERIOD_TYPES[type].unit), timeZone);
}

function createPeriod(type: ReportPeriod, startDate: string, timeZone: string): CalendarPeriod {
  const timeRange = getCalendarRange(startDate, PERIOD_TYPES[type].unit, timeZone);
  return { type, startDate, timeZone, ...timeRange };
}

/** Oldest first, ending with `period`. */
export function listTrendPeriods(period: CalendarPeriod): CalendarPeriod[] {
  const { trendLength } = PERIOD_TYPES[period.type];
  return range(trendLength)
    .map((periodsBack) => shiftPeriod(period, -periodsBack))
    .reverse();
}

export function isInProgress(period: TimeRange, now: Date): boolean {
  return period.startMs <= now.getTime() && now.getTime() < period.endMs;
}

export function describePeriod(period: CalendarPeriod, now: Date): PeriodDates {
  const nextStartDate = addToDate(period.startDate, 1, PERIOD_TYPES[period.type].unit);
  return {
    period: period.type,
    start: period.startDate,
    end: addToDate(nextStartDate, -1, 'day'),
    is_in_progress: isInProgress(period, now),
  };
}

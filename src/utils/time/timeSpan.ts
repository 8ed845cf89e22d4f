import type { TimeFormatter } from './timeFormat';

type TimestampSpan = { started_at: string; ended_at: string };

/** The times of day have the request's field names, so that the server's errors are shown on them. */
export type TimeSpanInput = Record<'start_date' | 'started_at' | 'end_date' | 'ended_at', string>;

export function toTimestampSpan(
  input: TimeSpanInput,
  toTimestamp: TimeFormatter['toTimestamp'],
): TimestampSpan {
  return {
    started_at: toTimestamp({ date: input.start_date, time: input.started_at }),
    ended_at: toTimestamp({ date: input.end_date, time: input.ended_at }),
  };
}

/** `Today 08:15 – 09:40`, with the end's day too when it differs. */
export function formatTimeSpan(
  { started_at: start, ended_at: end }: TimestampSpan,
  { formatDay, formatDayAndTime, formatTime }: TimeFormatter,
): string {
  const formatEnd = formatDay(start) === formatDay(end) ? formatTime : formatDayAndTime;
  return `${formatDayAndTime(start)} – ${formatEnd(end)}`;
}

import type { TimeFormatter } from './timeFormat';

/** `Today 08:15 – 09:40`, with the end's day too when it differs. */
export function formatTimeSpan(
  { started_at: start, ended_at: end }: { started_at: string; ended_at: string },
  { formatDay, formatDayAndTime, formatTime }: TimeFormatter,
): string {
  const formatEnd = formatDay(start) === formatDay(end) ? formatTime : formatDayAndTime;
  return `${formatDayAndTime(start)} – ${formatEnd(end)}`;
}

import { scaleUtc } from 'd3-scale';
import { MS_PER_DAY, MS_PER_MINUTE } from './time';
import type { TimeFormatter } from './timeFormat';

type TimeTick = { timestampMs: number; label: string };

/** Returns at most `maxTickCount` ticks at round times of the formatter's time zone. */
export function createTimeTicks(
  startMs: number,
  endMs: number,
  maxTickCount: number,
  formatter: TimeFormatter,
): TimeTick[] {
  // Shifted by the zone's offset, a UTC scale rounds to that zone's hours and midnights.
  const wallClockScale = scaleUtc().domain(
    [startMs, endMs].map((epochMs) => epochMs + formatter.getOffsetMs(epochMs)),
  );
  const ticks = wallClockScale
    .ticks(maxTickCount)
    .filter((tick) => tick.getTime() % MS_PER_MINUTE === 0);
  const stride = Math.ceil(ticks.length / maxTickCount);
  const showsDates = endMs - startMs > 2 * MS_PER_DAY;

  return ticks
    .filter((_tick, index) => index % stride === 0)
    .map((tick) => {
      const [date, time] = [tick.toISOString().slice(0, 10), tick.toISOString().slice(11, 16)];
      return {
        timestampMs: Date.parse(formatter.toTimestamp({ date, time })),
        label: showsDates && time === '00:00' ? formatter.formatCalendarDate(date) : time,
      };
    });
}

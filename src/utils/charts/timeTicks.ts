import { sort } from 'd3-array';
import { scaleUtc } from 'd3-scale';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/utils/time/instants';
import type { TimeFormatter } from '@/utils/time/timeFormat';

type TimeTick = { timestampMs: number; label: string };

/** Returns about `tickCount` ticks, and at least one, at round times of the formatter's time zone. */
export function createTimeTicks(
  startMs: number,
  endMs: number,
  tickCount: number,
  formatter: TimeFormatter,
): TimeTick[] {
  // Shifted by the zone's offset, a UTC scale rounds to that zone's hours and midnights.
  const roundTimestampsMs = scaleUtc()
    .domain([startMs, endMs].map((epochMs) => epochMs + formatter.getOffsetMs(epochMs)))
    .ticks(tickCount)
    .filter((tick) => tick.getTime() % MS_PER_MINUTE === 0)
    .map((tick) => {
      const [date, time] = [tick.toISOString().slice(0, 10), tick.toISOString().slice(11, 16)];
      return Date.parse(formatter.toTimestamp({ date, time }));
    });
  // A time that daylight saving skips converts to the same instant as another tick.
  const timestampsMs = roundTimestampsMs.length > 0 ? sort(new Set(roundTimestampsMs)) : [startMs];
  const showsDates = endMs - startMs > 2 * MS_PER_DAY;

  return timestampsMs.map((timestampMs) => {
    const { date, time } = formatter.toWallClock(timestampMs);
    const label =
      showsDates && time === '00:00'
        ? formatter.formatCalendarDate(date, { day: 'numeric', month: 'short' })
        : time;
    return { timestampMs, label };
  });
}

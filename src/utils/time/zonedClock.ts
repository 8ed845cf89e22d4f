import { MS_PER_MINUTE, toEpochMs, type Instant } from './instants';

/** `YYYY-MM-DD` and `HH:mm` on the clocks of a time zone. */
export type WallClock = { date: string; time: string };

export type ZonedClock = {
  getOffsetMs: (epochMs: number) => number;
  toWallClock: (instant: Instant) => WallClock;
  /** Returns an ISO 8601 UTC timestamp. */
  toTimestamp: (wallClock: WallClock) => string;
};

/** Returns UTC when the phone's time zone database, which can be older than the server's, lacks `timeZone`. */
export function resolveTimeZone(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return timeZone;
  } catch {
    return 'UTC';
  }
}

/** Uses only `Intl.DateTimeFormat.format`: `formatToParts` and dayjs zones are unreliable on Hermes. */
export function createZonedClock(timeZone: string): ZonedClock {
  const numericFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  function toWallClock(instant: Instant): WallClock {
    const [day, month, year, hour, minute] = numericFormat.format(toEpochMs(instant)).split(/\D+/);
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
  }

  function getOffsetMs(epochMs: number): number {
    const wholeMinuteMs = Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE;
    return parseAsUtc(toWallClock(epochMs)) - wholeMinuteMs;
  }

  function toTimestamp(wallClock: WallClock): string {
    const wallClockMs = parseAsUtc(wallClock);
    // The first estimate can fall on the other side of a daylight saving change.
    const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
    return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
  }

  return { getOffsetMs, toWallClock, toTimestamp };
}

function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

import { z } from 'zod';
import { MS_PER_MINUTE } from '../utils/time.js';

/** A client's clock may be this far ahead of the server's. */
export const MAX_CLOCK_LEAD_MS = 5 * MS_PER_MINUTE;

const TIMESTAMP_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/i;

const calendarDateSchema = z.iso.date();

/**
 * Parses ISO 8601 with `Z` or an offset (`+07:00`, `+0700`, `+07`), truncated to milliseconds.
 * Returns null for anything else, including a timestamp without an offset.
 */
export function parseTimestampMs(text: string): number | null {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (!match) return null;

  const [, year, month, day, hour, minute, second = '00', fraction = '0'] = match;
  const [offsetHours = '+00', offsetMinutes = '00'] = match.slice(-2);
  const date = `${year}-${month}-${day}`;
  // Date.parse would read 30 February as 2 March.
  if (!calendarDateSchema.safeParse(date).success) return null;

  const time = `${hour}:${minute}:${second}.${fraction.slice(0, 3)}`;
  const timestampMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timestampMs) ? null : timestampMs;
}

/** A request field that accepts the same formats as a record's `ts`. */
export const timestampInputSchema = z
  .string()
  .meta({ format: 'date-time' })
  .transform(parseTimestampMs)
  .pipe(z.number({ error: 'Expected an ISO 8601 date and time with Z or an offset' }))
  .transform((timestampMs) => new Date(timestampMs));

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** An ISO 8601 timestamp or epoch milliseconds. */
export type Instant = string | number;

export type TimeSpan = { startMs: number; endMs: number };

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** `date` and the result are `YYYY-MM-DD`. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

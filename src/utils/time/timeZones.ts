import { getCalendars } from 'expo-localization';
import type { Schema } from '@/api/types';
import { containsSearchWords } from '@/utils/text/textSearch';

type TimeZone = Schema<'TimeZone'>;

/** Matches `+7`, `UTC+07:00`, `GMT -3:30` and `+0530`. */
const OFFSET_PATTERN = /^(?:utc|gmt)?([+−-])(\d{1,2}?)[:.]?([0-5]\d)?$/i;

export function getPhoneTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

/** `America/New_York` gives `America/New York`. */
export function formatTimeZoneName(timeZoneName: string): string {
  return timeZoneName.replaceAll('_', ' ');
}

/** `America/Argentina/Buenos_Aires` gives `Buenos Aires`. */
export function getCityName(timeZoneName: string): string {
  return formatTimeZoneName(timeZoneName).replace(/^.*\//, '');
}

/** `-210` gives `UTC−03:30`. */
export function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${sign}${hours}:${minutes}`;
}

function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) return null;

  const [, sign, hours, minutes = 0] = match;
  return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
}

/** `searchText` is an offset, or words of a zone's IANA name or long name. */
export function filterTimeZones(timeZones: TimeZone[], searchText: string): TimeZone[] {
  const offsetMinutes = parseUtcOffset(searchText);
  if (offsetMinutes !== null) {
    return timeZones.filter((timeZone) => timeZone.utc_offset_minutes === offsetMinutes);
  }
  return timeZones.filter(({ name, long_name: longName }) =>
    containsSearchWords(`${name} ${longName ?? ''}`, searchText),
  );
}

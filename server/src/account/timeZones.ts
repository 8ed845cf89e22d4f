import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { TimeZoneOption } from './schemas.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Intl accepts the current IANA names of these zones but reports the former ones. */
const CURRENT_NAMES_BY_FORMER_NAME: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

function getCurrentName(intlName: string): string {
  return CURRENT_NAMES_BY_FORMER_NAME[intlName] ?? intlName;
}

/** Resolves case and aliases: `asia/calcutta` gives `Asia/Kolkata`. Throws for an unknown zone. */
export function normalizeTimeZone(timeZone: string): string {
  return getCurrentName(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
}

export function isIanaTimeZone(timeZone: string): boolean {
  try {
    // Node 22 also accepts offsets such as +07:10, which need not align with 15-minute rollups.
    return /^[A-Z]/.test(normalizeTimeZone(timeZone));
  } catch {
    return false;
  }
}

/** Constructing a formatter for every zone would block each request for tens of milliseconds. */
const longNameFormats: Record<string, Intl.DateTimeFormat> = {};

/** Returns null for a zone that Intl names only by its offset. */
function findLongName(timeZone: string, now: Date): string | null {
  longNameFormats[timeZone] ??= new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'long' });
  const namePart = longNameFormats[timeZone]
    .formatToParts(now)
    .find(({ type, value }) => type === 'timeZoneName' && !value.startsWith('GMT'));
  return namePart?.value ?? null;
}

/** Returns every zone as it is at `now`, ordered by offset and then by name. */
export function listTimeZones(now: Date): TimeZoneOption[] {
  const names = new Set(['UTC', ...Intl.supportedValuesOf('timeZone').map(getCurrentName)]);
  return [...names]
    .sort()
    .map((name) => ({
      name,
      long_name: findLongName(name, now),
      utc_offset_minutes: dayjs(now).tz(name).utcOffset(),
    }))
    .sort((first, second) => first.utc_offset_minutes - second.utc_offset_minutes);
}

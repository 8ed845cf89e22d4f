import fc from 'fast-check';
import { filterTimeZones, formatUtcOffset, getCityName } from '@/utils/time/timeZones';
import { accountResponses } from '../../dev/api/fixtures/account';

it.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-210, 'UTC−03:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('names %s as %s', (name, expectedCity) => {
  expect(getCityName(name)).toBe(expectedCity);
});

it.each([
  ['jakarta ', ['Asia/Jakarta']],
  ['st johns', ['America/St_Johns']],
  ['India', ['Asia/Kolkata']],
  ['indonesia', ['Asia/Jakarta', 'Asia/Makassar']],
  ['Ürümqi', ['Asia/Urumqi']],
  ['+7', ['Asia/Jakarta']],
  ['GMT -3:30', ['America/St_Johns']],
  ['+530', ['Asia/Kolkata']],
  ['utc+12', ['Pacific/Fiji']],
  ['+1', []],
])('filters by "%s"', (searchText, expectedNames) => {
  const matches = filterTimeZones(accountResponses.listTimeZones.items, searchText);

  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});

it('finds a zone by its displayed offset', () => {
  fc.assert(
    fc.property(fc.integer({ min: -720, max: 840 }), (offsetMinutes) => {
      const timeZones = [{ name: 'Zone', long_name: null, utc_offset_minutes: offsetMinutes }];

      expect(filterTimeZones(timeZones, formatUtcOffset(offsetMinutes))).toEqual(timeZones);
    }),
  );
});

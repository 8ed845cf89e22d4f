import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseTimestampMs } from '../../src/ingest/timestamps.js';

it.each([
  '2025-03-02T08:15:00Z',
  '2025-03-02T08:15Z',
  '2025-03-02t08:15:00z',
  '2025-03-02T15:15:00+07:00',
  '2025-03-02T15:15:00+0700',
  '2025-03-02 15:15:00+07',
  '2025-03-02T04:45:00-03:30',
  '2025-03-02T08:15:00,0004Z',
  '20250302T081500Z',
])('reads %s as 08:15 UTC', (text) => {
  expect(parseTimestampMs(text)).toBe(Date.UTC(2025, 2, 2, 8, 15));
});

it.each([
  '2025-03-02T08:15:00',
  '2025-03-02',
  '2025-02-30T08:15:00Z',
  '2025-03-02T25:00:00Z',
  '02/03/2025 08:15Z',
  '',
])('returns null for "%s"', (text) => {
  expect(parseTimestampMs(text)).toBeNull();
});

it('inverts toISOString', () => {
  const dates = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(dates, (date) => {
      expect(parseTimestampMs(date.toISOString())).toBe(date.getTime());
    }),
  );
});

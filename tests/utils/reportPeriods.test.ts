import fc from 'fast-check';
import { i18n } from '@/i18n';
import { formatPeriod, getCalendarPeriod } from '@/utils/reports/reportPeriods';
import { addDays } from '@/utils/time/instants';
import { createTimeFormatter } from '@/utils/time/timeFormat';
import { normalizeSpaces } from '../support/messageContext';

it.each([
  ['daily', '2024-02-29', '2024-02-29', '2024-02-29'],
  ['weekly', '2025-03-02', '2025-02-24', '2025-03-02'],
  ['weekly', '2024-12-30', '2024-12-30', '2025-01-05'],
  ['monthly', '2024-02-10', '2024-02-01', '2024-02-29'],
  ['monthly', '2024-12-31', '2024-12-01', '2024-12-31'],
  ['yearly', '2024-07-15', '2024-01-01', '2024-12-31'],
])('finds the %s period that contains %s', (period, date, start, end) => {
  expect(getCalendarPeriod(period, date)).toEqual({ period, start, end });
});

it('starts each period on the day after the previous one ends', () => {
  const periodTypes = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');

  fc.assert(
    fc.property(periodTypes, fc.nat(36_000), (period, dayOffset) => {
      const { end } = getCalendarPeriod(period, addDays('2001-01-01', dayOffset));
      const nextDate = addDays(end, 1);

      expect(getCalendarPeriod(period, nextDate).start).toBe(nextDate);
    }),
  );
});

it.each([
  ['daily', 'Fri 1 Mar 2024'],
  ['weekly', '26 Feb – 3 Mar 2024'],
  ['monthly', 'March 2024'],
  ['yearly', '2024'],
])('labels a %s period by its dates, also west of Greenwich', (period, expectedLabel) => {
  const formatter = createTimeFormatter('en-GB', 'Pacific/Honolulu', i18n.getFixedT('en'));

  const label = formatPeriod(getCalendarPeriod(period, '2024-03-01'), formatter);

  expect(normalizeSpaces(label)).toBe(expectedLabel);
});

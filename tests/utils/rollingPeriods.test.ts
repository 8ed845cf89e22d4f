import { findShortestPeriod } from '@/utils/reports/rollingPeriods';

const NOW_MS = Date.parse('2025-03-31T12:00:00Z');

it.each([
  ['2025-03-31T12:02:00Z', '6h'],
  ['2025-03-31T06:00:00Z', '6h'],
  ['2025-03-31T05:59:00Z', '24h'],
  ['2025-03-30T11:59:00Z', '7d'],
  ['2025-03-24T11:59:00Z', '30d'],
  ['2025-01-01T00:00:00Z', '30d'],
])('the shortest period for %s is %s', (timestamp, expectedPeriod) => {
  expect(findShortestPeriod(Date.parse(timestamp), NOW_MS)).toBe(expectedPeriod);
});

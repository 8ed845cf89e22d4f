import { hasReportGap } from '@/utils/reports/coverage';
import { createZonedClock } from '@/utils/time/zonedClock';
import { buildSummary } from '../../dev/api/fixtures/reports';

const clock = createZonedClock('Asia/Jakarta');

afterEach(() => jest.useRealTimers());

it.each([
  [100, false],
  [75, false],
  [74, true],
  [null, false],
])('an hour into the day, coverage %s is a gap: %s', (coveragePct, expected) => {
  jest.useFakeTimers({ now: Date.parse('2025-03-02T01:00:00+07:00') });
  const summary = buildSummary({
    start: '2025-03-02',
    is_in_progress: true,
    coverage_pct: coveragePct,
  });

  expect(hasReportGap(summary, clock)).toBe(expected);
});

it('counts any unmeasured time in an ended period as a gap', () => {
  expect(hasReportGap(buildSummary({ coverage_pct: 99.99 }), clock)).toBe(true);
});

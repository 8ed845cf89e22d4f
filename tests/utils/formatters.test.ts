import fc from 'fast-check';
import { i18n } from '@/i18n';
import { createTimeTicks } from '@/utils/charts/timeTicks';
import { createPositionFormatter } from '@/utils/format/positionFormat';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { createTimeFormatter } from '@/utils/time/timeFormat';

const t = i18n.getFixedT('en');
const quantities = createQuantityFormatter('en-US', 'm3', t);

describe('quantities', () => {
  it.each([
    [1046.25, '1,046.3'],
    [1.15, '1.2'],
    [-0.04, '0.0'],
    [-2.85, '−2.9'],
    [null, '–'],
  ])('shows %s m³ as %s', (volume, expected) => {
    expect(quantities.formatStock(volume, 860).value).toBe(expected);
  });

  it("uses the locale's separators", () => {
    expect(createQuantityFormatter('id', 'm3', t).formatNumber(1046.25, 2)).toBe('1.046,25');
  });

  it('does not round a low fill up to its limit', () => {
    expect(quantities.formatFill(19.6, 20)).toBe('19%');
  });
});

describe('positions', () => {
  const positions = createPositionFormatter(quantities, t);

  it.each([
    [-6.104, '06°06.2′\u00A0S'],
    [5.9999, '06°00.0′\u00A0N'],
  ])('shows latitude %d as %s', (lat, expected) => {
    expect(positions.formatLatitude(lat)).toBe(expected);
  });

  it.each([
    [271, '271° W'],
    [359.7, '000° N'],
    [153, '153° SSE'],
  ])('shows course %d as %s', (course, expected) => {
    expect(positions.formatCourse(course).text).toBe(expected);
  });
});

describe('times', () => {
  const jakarta = createTimeFormatter('en-GB', 'Asia/Jakarta', t);

  it("starts the day at the company's midnight", () => {
    expect(jakarta.toWallClock('2025-03-01T17:00:00Z')).toEqual({
      date: '2025-03-02',
      time: '00:00',
    });
  });

  it('puts no-break spaces inside a date and a comma after it', () => {
    expect(jakarta.formatDayAndTime('2024-01-02T15:00:00Z')).toBe('2\u00A0Jan\u00A02024, 22:00');
  });

  it('converts a wall clock back to an instant that shows the same, in any zone', () => {
    const zones = fc.constantFrom(
      'Australia/Lord_Howe',
      'America/St_Johns',
      'Asia/Kathmandu',
      'Europe/Stockholm',
    );
    const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2026, 0) });

    fc.assert(
      fc.property(zones, instants, (zone, instant) => {
        const { toWallClock, toTimestamp } = createTimeFormatter('en-GB', zone, t);
        expect(toWallClock(toTimestamp(toWallClock(instant)))).toEqual(toWallClock(instant));
      }),
    );
  });

  it("puts chart ticks on round hours of the company's zone", () => {
    const ticks = createTimeTicks(
      Date.parse('2025-03-01T02:41Z'),
      Date.parse('2025-03-02T02:41Z'),
      4,
      jakarta,
    );

    expect(ticks.map(({ label }) => label)).toEqual(['12:00', '18:00', '00:00', '06:00']);
  });
});

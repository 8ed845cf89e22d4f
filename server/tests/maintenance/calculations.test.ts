import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateHoursPerDay,
  forecastServiceTime,
} from '../../src/maintenance/serviceForecast.js';
import { calculateServiceProgress } from '../../src/maintenance/serviceProgress.js';

const buildSamples = (intervalH, counterValues) =>
  counterValues.map((value, index) => ({ timestampMs: index * intervalH * 3_600_000, value }));

describe('calculateServiceProgress', () => {
  const engine = { service_interval_h: 500, hours_at_last_service: 12_000 };

  it('measures from the last service', () => {
    expect(calculateServiceProgress(engine, 12_482)).toEqual({
      elapsed_h: 482,
      remaining_h: 18,
      progress_pct: 96.4,
      next_service_hours: 12_500,
      is_due: true,
    });
  });

  it('gives negative remaining hours when overdue', () => {
    expect(calculateServiceProgress(engine, 12_550)).toMatchObject({
      remaining_h: -50,
      progress_pct: 110,
    });
  });

  it('counts from 0 when the service hours were rounded up', () => {
    expect(calculateServiceProgress(engine, 11_999.6)).toMatchObject({
      elapsed_h: 0,
      remaining_h: 500,
    });
  });

  it('returns null for a reset counter', () => {
    expect(calculateServiceProgress(engine, 3)).toBeNull();
  });

  it('becomes due exactly 24 hours ahead for any counter in tenths of an hour', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), (tenths) => {
        const schedule = { service_interval_h: 500, hours_at_last_service: tenths / 10 };

        expect(calculateServiceProgress(schedule, (tenths + 4759) / 10).is_due).toBe(false);
        expect(calculateServiceProgress(schedule, (tenths + 4760) / 10).is_due).toBe(true);
      }),
    );
  });
});

describe('calculateHoursPerDay', () => {
  it.each([
    { scenario: 'idle days', counterValues: [100, 112, 112, 118], expected: 6 },
    { scenario: 'a stopped engine', counterValues: [100, 100], expected: 0 },
    { scenario: 'a counter reset', counterValues: [9000, 9010, 4, 12], expected: 9 },
    { scenario: 'one faulty reading', counterValues: [9000, 9010, 0, 9030], expected: 10 },
    { scenario: 'one sample', counterValues: [100], expected: null },
  ])('gives $expected for daily samples with $scenario', ({ counterValues, expected }) => {
    expect(calculateHoursPerDay(buildSamples(24, counterValues))).toBe(expected);
  });

  it('returns null for less than a day of samples', () => {
    expect(calculateHoursPerDay(buildSamples(23, [100, 110]))).toBeNull();
  });

  it('stays between 0 and 24 for any counter values', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 48 }), fc.array(fc.nat(60)), (intervalH, values) => {
        const hoursPerDay = calculateHoursPerDay(buildSamples(intervalH, values)) ?? 0;

        expect(hoursPerDay).toBeGreaterThanOrEqual(0);
        expect(hoursPerDay).toBeLessThanOrEqual(24);
      }),
    );
  });
});

describe('forecastServiceTime', () => {
  const readingTimestampMs = Date.parse('2025-03-02T12:00:00Z');

  it('extrapolates from the time of the reading', () => {
    expect(forecastServiceTime(100, 8, readingTimestampMs)).toEqual(
      new Date('2025-03-15T00:00:00Z'),
    );
  });

  it.each([
    { remainingH: -5, hoursPerDay: 8 },
    { remainingH: 100, hoursPerDay: 0 },
    { remainingH: 100_000, hoursPerDay: 0.001 },
  ])('returns null for $remainingH h at $hoursPerDay h a day', ({ remainingH, hoursPerDay }) => {
    expect(forecastServiceTime(remainingH, hoursPerDay, readingTimestampMs)).toBeNull();
  });
});

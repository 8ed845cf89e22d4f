import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildFlowSegments, integrateFlow } from '../../src/consumption/flowIntegration.js';
import { MS_PER_MINUTE } from '../../src/utils/time.js';

/** `flows` holds [minute, L/h] pairs. */
function integrateMinutes(flows, startMinute = 0, endMinute = 600) {
  const samples = flows.map(([minute, value]) => ({ timestampMs: minute * MS_PER_MINUTE, value }));
  const range = { startMs: startMinute * MS_PER_MINUTE, endMs: endMinute * MS_PER_MINUTE };
  return integrateFlow(buildFlowSegments(samples), range);
}

/** Integrates two readings that are `durationMinutes` apart, the first at minute 0. */
function integratePair({ startLph, endLph, durationMinutes }, startMinute?, endMinute?) {
  const flows = [
    [0, startLph],
    [durationMinutes, endLph],
  ];
  return integrateMinutes(flows, startMinute, endMinute);
}

describe('integrateFlow', () => {
  it('uses the mean of two readings', () => {
    expect(integratePair({ startLph: 60, endLph: 180, durationMinutes: 10 }).fuel_l).toBe(20);
  });

  it('counts a gap of exactly 15 minutes', () => {
    expect(integratePair({ startLph: 100, endLph: 100, durationMinutes: 15 }).fuel_l).toBe(25);
  });

  it('treats a longer gap as missing', () => {
    const integral = integratePair({ startLph: 100, endLph: 100, durationMinutes: 15.001 });

    expect(integral).toEqual({ fuel_l: 0, measured_ms: 0, running_ms: 0 });
  });

  it('counts a negative flow as 0', () => {
    expect(integratePair({ startLph: -60, endLph: 120, durationMinutes: 10 }).fuel_l).toBe(10);
  });

  it('interpolates at both ends of a range within a segment', () => {
    const integral = integratePair({ startLph: 0, endLph: 600, durationMinutes: 10 }, 2, 4);

    expect(integral).toEqual({ fuel_l: 6, measured_ms: 120_000, running_ms: 120_000 });
  });

  it('does not extrapolate from a single reading', () => {
    expect(integrateMinutes([[5, 100]]).measured_ms).toBe(0);
  });

  it('gives the same litres wherever the range is split', () => {
    const flowsArbitrary = fc
      .uniqueArray(fc.tuple(fc.nat(120), fc.integer({ min: -1, max: 400 })), {
        selector: ([minute]) => minute,
        minLength: 10,
      })
      .map((flows) => flows.toSorted((a, b) => a[0] - b[0]));

    fc.assert(
      fc.property(flowsArbitrary, fc.nat(120), (flows, splitMinute) => {
        const before = integrateMinutes(flows, 0, splitMinute);
        const after = integrateMinutes(flows, splitMinute);

        expect(before.fuel_l + after.fuel_l).toBeCloseTo(integrateMinutes(flows).fuel_l, 9);
      }),
    );
  });
});

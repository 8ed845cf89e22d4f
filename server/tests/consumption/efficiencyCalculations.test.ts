import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateEfficiencyDrift } from '../../src/consumption/efficiency/drift.js';
import { estimateSlowdown } from '../../src/consumption/efficiency/slowdown.js';
import {
  buildSpeedBands,
  interpolateLitresPerNm,
} from '../../src/consumption/efficiency/speedBands.js';

const MGO_VESSEL = { fuel_type: 'MGO', density_kg_m3: 860 };

function buildBands(...runs) {
  return buildSpeedBands(
    runs.map(({ speedKn, litresPerNm, durationH = 10 }) => ({
      durationH,
      distanceNm: speedKn * durationH,
      fuelL: speedKn * durationH * litresPerNm,
    })),
  );
}

describe('buildSpeedBands', () => {
  it('merges the runs that round to the same knot', () => {
    const bands = buildBands(
      { speedKn: 9.6, litresPerNm: 10, durationH: 1 },
      { speedKn: 10.4, litresPerNm: 15, durationH: 1 },
    );

    expect(bands).toEqual([
      { speed_kn: 10, duration_h: 2, distance_nm: 20, fuel_l: 252, l_per_nm: 12.6 },
    ]);
  });

  it('omits a band with under 2 hours', () => {
    expect(buildBands({ speedKn: 10, litresPerNm: 20, durationH: 1.75 })).toEqual([]);
  });

  it('omits a band under 3 kn', () => {
    expect(buildBands({ speedKn: 2, litresPerNm: 80 })).toEqual([]);
  });
});

describe('interpolateLitresPerNm', () => {
  const bands = buildBands({ speedKn: 12, litresPerNm: 30 }, { speedKn: 8, litresPerNm: 14 });

  it.each([
    [7.8, null],
    [7.9, 14],
    [9, 18],
    [12.2, 30],
    [12.3, null],
  ])('between bands at 8 and 12 kn gives for %d kn: %s', (speedKn, expectedLitresPerNm) => {
    expect(interpolateLitresPerNm(bands, speedKn)).toBe(expectedLitresPerNm);
  });

  it.each([
    [4, 84],
    [9, null],
    [9.9, 65],
  ])('between distant bands at 4 and 10 kn gives for %d kn: %s', (speedKn, expectedLitresPerNm) => {
    const distantBands = buildBands(
      { speedKn: 4, litresPerNm: 84 },
      { speedKn: 10, litresPerNm: 65 },
    );

    expect(interpolateLitresPerNm(distantBands, speedKn)).toBe(expectedLitresPerNm);
  });
});

describe('estimateSlowdown', () => {
  it('covers the distance of all but the slowest band one knot slower', () => {
    const bands = buildBands({ speedKn: 10, litresPerNm: 20 }, { speedKn: 11, litresPerNm: 25 });

    expect(estimateSlowdown(bands, MGO_VESSEL)).toEqual({
      distance_nm: 110,
      fuel_l: 2750,
      saved_fuel_l: 550,
      saved_fuel_pct: 20,
      saved_co2_t: 1.516,
      added_h: 1,
    });
  });

  it('gives a negative saving when the slower speed uses more per mile', () => {
    const bands = buildBands({ speedKn: 4, litresPerNm: 12 }, { speedKn: 5, litresPerNm: 11 });

    expect(estimateSlowdown(bands, MGO_VESSEL).saved_fuel_l).toBe(-50);
  });

  it('is null when the measured speeds are less than a knot apart', () => {
    const bands = buildBands({ speedKn: 10.4, litresPerNm: 22 }, { speedKn: 11, litresPerNm: 25 });

    expect(estimateSlowdown(bands, MGO_VESSEL)).toBeNull();
  });
});

describe('calculateEfficiencyDrift', () => {
  const baseline = buildBands({ speedKn: 8, litresPerNm: 15 }, { speedKn: 12, litresPerNm: 30 });

  it("weights each band's change by its recent distance", () => {
    const recent = buildBands({ speedKn: 8, litresPerNm: 15 }, { speedKn: 12, litresPerNm: 36 });

    expect(calculateEfficiencyDrift(recent, baseline)).toMatchObject({
      change_pct: 15,
      recent_l_per_nm: 27.6,
      baseline_l_per_nm: 24,
    });
  });

  it('is null when the recent speed lies outside the baseline', () => {
    const recent = buildBands({ speedKn: 12.4, litresPerNm: 40 });

    expect(calculateEfficiencyDrift(recent, baseline)).toBeNull();
  });

  it('finds under 1% on an unchanged curve, whatever the recent speeds', () => {
    const buildRun = (speedKn) => ({ speedKn, litresPerNm: 0.2 * speedKn ** 2 });
    const curveBands = buildBands(...[8, 9, 10, 11, 12].map(buildRun));
    const speedsArbitrary = fc.array(fc.double({ min: 8, max: 12, noNaN: true }), { minLength: 1 });

    fc.assert(
      fc.property(speedsArbitrary, (speedsKn) => {
        const drift = calculateEfficiencyDrift(buildBands(...speedsKn.map(buildRun)), curveBands);

        expect(Math.abs(drift.change_pct)).toBeLessThan(1);
      }),
    );
  });
});

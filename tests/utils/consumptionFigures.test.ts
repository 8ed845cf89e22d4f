import { sum } from 'd3-array';
import fc from 'fast-check';
import { i18n } from '@/i18n';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { formatCoverage } from '@/utils/reports/coverage';
import { formatFigure } from '@/utils/reports/figures';
import { findFlowGaps } from '@/utils/reports/flowGaps';
import { roundFuelParts } from '@/utils/reports/fuelRounding';
import { buildFlowPoints } from '../../dev/api/fixtures/consumption';
import { FIXTURE_TIME } from '../../dev/api/fixtures/time';

const formatter = createQuantityFormatter('en-GB', 'm3', i18n.getFixedT('en'));

it.each([
  [100, '100%'],
  [99.999, '99.9%'],
  [92.9, '92%'],
  [0.4, '<1%'],
  [0, '0%'],
  [null, '–'],
])('formats coverage %s as %s', (coveragePct, expectedText) => {
  expect(formatCoverage(coveragePct, formatter)).toBe(expectedText);
});

it.each([
  ['distance_nm', 0.4, '0.4'],
  ['distance_nm', 984.4, '984'],
  ['co2_t', 0.551, '0.55'],
  ['co2_t', 144.227, '144.2'],
  ['fuel_l', 0, '0'],
  ['fuel_l', null, '–'],
])('formats %s %s as %s', (name, value, expectedValue) => {
  expect(formatFigure(name, value, formatter).value).toBe(expectedValue);
});

describe('roundFuelParts', () => {
  function roundLitres(litres, totalFuelL) {
    const parts = litres.map((fuelL) => ({ fuel_l: fuelL }));
    return roundFuelParts(parts, totalFuelL).map((part) => part.fuel_l);
  }

  it('rounds up the part with the largest remainder', () => {
    expect(roundLitres([10.3, 20.4, 30.3], 61)).toEqual([10, 21, 30]);
  });

  it('keeps a missing part missing', () => {
    expect(roundLitres([null, 9.6], 9.6)).toEqual([null, 10]);
  });

  it('gives parts that add up to the rounded total', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(1e9), { maxLength: 6 }), (millilitres) => {
        const litres = millilitres.map((amount) => amount / 1000);
        const totalFuelL = sum(millilitres) / 1000;

        expect(sum(roundLitres(litres, totalFuelL))).toBe(Math.round(totalFuelL));
      }),
    );
  });
});

describe('findFlowGaps', () => {
  /** The points are 15 minutes apart and end at 02:41. */
  function listGapTimes(...flowsByEngine) {
    const engines = flowsByEngine.map((flowsLph) => ({ points: buildFlowPoints(flowsLph) }));
    return findFlowGaps(engines, FIXTURE_TIME).map(({ startMs, endMs }) =>
      [startMs, endMs].map((epochMs) => new Date(epochMs).toISOString().slice(11, 16)),
    );
  }

  it('merges consecutive missing intervals', () => {
    expect(listGapTimes([100, null, null, 100])).toEqual([['01:56', '02:26']]);
  });

  it('extends an open gap to the end of the period', () => {
    expect(listGapTimes([100, null])).toEqual([['02:26', '02:41']]);
  });

  it('finds no gap where another engine measured a flow of 0', () => {
    expect(listGapTimes([100, null], [null, 0])).toEqual([]);
  });
});

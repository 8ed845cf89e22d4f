import { trimTrend } from '@/utils/reports/reportFigures';
import { buildSummary } from '../../dev/api/fixtures/reports';

it.each([
  [
    'drops the periods before the first measurement',
    [null, null, 0, null, 3, 4, 5],
    [0, null, 3, 4, 5],
  ],
  ['keeps four periods', [null, null, null, null, null, 6], [null, null, null, 6]],
])('trimTrend %s', (_description, litres, expectedLitres) => {
  const trend = litres.map((fuelL) => buildSummary({ fuel_l: fuelL, distance_nm: null }));

  expect(trimTrend(trend).map((summary) => summary.fuel_l)).toEqual(expectedLitres);
});

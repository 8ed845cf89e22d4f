import { sortFleetReport } from '@/utils/reports/fleetReportSort';
import { buildFleetReportItem } from '../../dev/api/fixtures/reports';

const ITEMS = [
  buildFleetReportItem('A', { fuel_l: null }),
  buildFleetReportItem('B', { fuel_l: 900 }),
  buildFleetReportItem('C', { fuel_l: 0 }),
  buildFleetReportItem('D', { fuel_l: 1000 }),
];

it.each([
  ['fuel_l', 'descending', ['D', 'B', 'C', 'A']],
  ['fuel_l', 'ascending', ['C', 'B', 'D', 'A']],
  ['name', 'descending', ['D', 'C', 'B', 'A']],
  ['name', 'ascending', ['A', 'B', 'C', 'D']],
])('sorts by %s, %s', (key, direction, expectedNames) => {
  expect(sortFleetReport(ITEMS, { key, direction }).map(({ name }) => name)).toEqual(expectedNames);
});

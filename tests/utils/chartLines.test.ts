import { getLineLabelTop } from '@/components/charts/chartLayout';
import { buildEngineSeries } from '@/components/consumption/engineSeries';
import { buildEngineConsumption } from '../../dev/api/fixtures/consumption';

const ENGINES = [buildEngineConsumption(), buildEngineConsumption({ id: 'engine-2' })];

it.each([
  ['above its line', 60, 44],
  ['below a line at the top of the chart', 10, 12],
])('positions a label %s', (_description, lineY, expectedTop) => {
  expect(getLineLabelTop(lineY)).toBe(expectedTop);
});

it.each([
  ['the first of two engines', ENGINES, [true, false]],
  ['no engine that is shown alone', [ENGINES[1]], [false]],
])('widens the line of %s', (_description, visibleEngines, expected) => {
  expect(buildEngineSeries(ENGINES, visibleEngines).map(({ isWide }) => isWide)).toEqual(expected);
});

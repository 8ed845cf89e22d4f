import { expect, it } from 'vitest';
import { findDropWarnings } from '../../src/bunkering/levelDrops.js';
import { MS_PER_MINUTE } from '../../src/utils/time.js';
import { buildTank } from './levelSeries.js';

function listDropVolumes(levels) {
  return findDropWarnings([buildTank(levels)]).warnings.map((warning) => warning.drop_m3);
}

it('tolerates a drop of exactly 0.2 m³', () => {
  expect(listDropVolumes([50, 80, 79.8, 90])).toEqual([]);
});

it('warns of a drop of 0.201 m³', () => {
  expect(listDropVolumes([50, 80, 79.799, 90])).toEqual([0.201]);
});

it('measures a slow drain from the highest level so far', () => {
  expect(listDropVolumes([80, 79.9, 79.8, 79.7, 79.6, 79.5])).toEqual([0.5]);
});

it('continues an episode until the tank regains its highest level', () => {
  expect(listDropVolumes([80, 79, 79.9, 78, 79])).toEqual([2]);
});

it('gives one warning for each episode, oldest first', () => {
  expect(listDropVolumes([80, 79, 90, 87, 100])).toEqual([1, 3]);
});

it('times a drop from its highest to its lowest level', () => {
  expect(findDropWarnings([buildTank([80, 80, 79, 78, 78])]).warnings).toMatchObject([
    { peak_ts: new Date(MS_PER_MINUTE), ts: new Date(3 * MS_PER_MINUTE) },
  ]);
});

it('warns of a drop in one tank while the total rises', () => {
  const tanks = [buildTank([50, 60], '1 Port'), buildTank([50, 49], '1 Stbd')];

  expect(findDropWarnings(tanks).warnings).toMatchObject([{ tank_name: '1 Stbd', drop_m3: 1 }]);
});

it('groups all episodes when it lists only the largest 20', () => {
  const levels = [...Array(29).fill([80, 79]).flat(), 80, 75];

  const result = findDropWarnings([buildTank(levels)]);

  expect(result.warnings).toHaveLength(20);
  expect(result.warning_summary).toMatchObject({ drop_count: 30, largest_drop: { drop_m3: 5 } });
});

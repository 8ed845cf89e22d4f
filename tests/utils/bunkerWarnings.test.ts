import { i18n } from '@/i18n';
import {
  describeDrops,
  describeTanks,
  listOverflowWarnings,
  listResultWarnings,
} from '@/utils/bunkering/bunkerWarnings';
import { plotLevelCurve } from '@/utils/charts/levelCurve';
import { createQuantityFormatter } from '@/utils/format/quantityFormat';
import { createTimeFormatter } from '@/utils/time/timeFormat';
import {
  buildActiveBunkerSession,
  buildBunkerSession,
  buildBunkerTank,
} from '../../dev/api/fixtures/bunkering';
import { getMinutesAgo } from '../../dev/api/fixtures/time';

const t = i18n.getFixedT('en');
const formatter = {
  ...createQuantityFormatter('en-US', 'm3', t),
  formatInstant: createTimeFormatter('en-GB', 'Asia/Jakarta', t).formatTime,
};

it('counts tanks whose names are too long to list', () => {
  expect(describeTanks(Array(12).fill('Double bottom'), t)).toBe('12 tanks');
});

it('does not warn about a nearly full tank after the end', () => {
  const session = buildBunkerSession({ tanks: [buildBunkerTank({ is_nearly_full: true })] });

  expect(listOverflowWarnings(session, t)).toEqual([]);
});

it('names the tank whose readings have stopped', () => {
  const staleTank = buildBunkerTank({
    name: '1 Stbd',
    is_level_stale: true,
    level_ts: getMinutesAgo(11),
  });
  const session = buildActiveBunkerSession({ tanks: [buildBunkerTank(), staleTank] });

  expect(listResultWarnings(session, formatter, t)).toEqual([
    'No reading from 1 Stbd since 09:30. The real level may be higher.',
  ]);
});

it('does not round flagged sulphur down to its limit', () => {
  const session = buildBunkerSession({ sulphur_pct: 0.5004, is_sulphur_over_limit: true });

  expect(listResultWarnings(session, formatter, t)).toEqual([
    'Sulphur is 0.5004%, above the 0.50% limit.',
  ]);
});

it('groups several drops in one sentence', () => {
  const largest_drop = { tank_name: '1 Port', drop_m3: 2.8, ts: getMinutesAgo(48) };
  const session = buildBunkerSession({ warning_summary: { drop_count: 3, largest_drop } });

  expect(describeDrops(session, formatter, t)).toBe(
    'Level dropped 3 times. The largest drop was 2.8\u00A0m³ in 1 Port at 08:53.',
  );
});

it('breaks the curve at a gap', () => {
  const curve = [
    { ts: getMinutesAgo(30), level_m3: 50, follows_gap: false },
    { ts: getMinutesAgo(10), level_m3: 70, follows_gap: true },
  ];

  const { points } = plotLevelCurve(curve, (levelM3) => levelM3);

  expect(points.map((point) => point.value)).toEqual([50, null, 70]);
});

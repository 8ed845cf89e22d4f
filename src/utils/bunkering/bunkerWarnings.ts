import { max } from 'd3-array';
import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import type { QuantityFormatter } from '@/utils/format/quantityFormat';
import type { TimeFormatter } from '@/utils/time/timeFormat';
import { countEnteredDecimals, createLevelFormatter } from './bunkerQuantities';

const MAX_TANK_LIST_LENGTH = 40;

type Session = Schema<'BunkerSession'>;
type WarningFormatter = QuantityFormatter & Pick<TimeFormatter, 'formatInstant'>;

/** Lists `tankNames`, or counts them when several exceed MAX_TANK_LIST_LENGTH characters. */
export function describeTanks(tankNames: string[], t: TFunction): string {
  const nameList = tankNames.join(', ');
  if (tankNames.length === 1 || nameList.length <= MAX_TANK_LIST_LENGTH) return nameList;
  return t('bunkering.tankCount', { count: tankNames.length });
}

function listTankNames(
  session: Session,
  flag: 'is_nearly_full' | 'is_level_stale' | 'is_start_level_stale',
): string[] {
  return session.tanks.filter((tank) => tank[flag]).map((tank) => tank.name);
}

/** The risks of a spill during an active session. */
export function listOverflowWarnings(session: Session, t: TFunction): string[] {
  if (!session.progress) return [];

  const warnings: string[] = [];
  const nearlyFullNames = listTankNames(session, 'is_nearly_full');
  if (nearlyFullNames.length > 0) {
    const tanks = describeTanks(nearlyFullNames, t);
    warnings.push(t('bunkering.warning.nearlyFull', { tanks, count: nearlyFullNames.length }));
  }
  if (session.progress.expected_fill_pct > 100) warnings.push(t('bunkering.warning.overflow'));
  return warnings;
}

/** Returns null unless a current level, or the end level of a finished session, is stale. */
function describeStaleLevel(
  session: Session,
  { formatInstant }: WarningFormatter,
  t: TFunction,
): string | null {
  const staleTanks = session.tanks.filter((tank) => tank.is_level_stale);
  const newestTimestamp = max(staleTanks, (tank) => tank.level_ts);
  if (newestTimestamp === undefined) return null;

  const tanks = describeTanks(listTankNames(session, 'is_level_stale'), t);
  return session.status === 'active'
    ? t('bunkering.warning.staleLevel', { tanks, time: formatInstant(newestTimestamp) })
    : t('bunkering.warning.staleEnd', { tanks });
}

/** Everything except level drops that qualifies the session's figures. */
export function listResultWarnings(
  session: Session,
  formatter: WarningFormatter,
  t: TFunction,
): string[] {
  if (session.status === 'cancelled') return [];

  const warnings: string[] = [];
  const staleLevelWarning = describeStaleLevel(session, formatter, t);
  if (staleLevelWarning) warnings.push(staleLevelWarning);

  const staleStartNames = listTankNames(session, 'is_start_level_stale');
  if (staleStartNames.length > 0) {
    warnings.push(t('bunkering.warning.staleStart', { tanks: describeTanks(staleStartNames, t) }));
  }
  if (session.is_sulphur_over_limit && session.sulphur_pct !== null) {
    const decimals = Math.max(2, countEnteredDecimals(session.sulphur_pct));
    const sulphur = formatter.formatQuantity(session.sulphur_pct, 'percent', decimals).text;
    warnings.push(t('bunkering.warning.sulphur', { sulphur }));
  }
  if (session.revised_at !== null) {
    const time = formatter.formatInstant(session.revised_at);
    warnings.push(t('bunkering.warning.revised', { time }));
  }
  return warnings;
}

/** Groups all level drops in one sentence. Returns null when there is none. */
export function describeDrops(
  session: Session,
  formatter: WarningFormatter,
  t: TFunction,
): string | null {
  if (!session.warning_summary) return null;

  const { drop_count: count, largest_drop: drop } = session.warning_summary;
  return t(count === 1 ? 'bunkering.drops.single' : 'bunkering.drops.several', {
    count,
    amount: createLevelFormatter(session, formatter)(drop.drop_m3).text,
    tank: drop.tank_name,
    time: formatter.formatInstant(drop.ts),
  });
}

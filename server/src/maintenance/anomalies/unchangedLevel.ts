import { sum } from 'd3-array';
import type { Tank } from '../../equipment/schemas.js';
import { getDurationMs, type TimeRange } from '../../readings/timeRanges.js';
import { roundQuantity, toWholeLitres } from '../../utils/quantities.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import type { Anomaly } from './schemas.js';

/** A level within this share of the tank's capacity is unchanged: a jammed sensor still has noise. */
export const LEVEL_TOLERANCE_PCT = 0.1;

const MIN_DURATION_MS = 6 * MS_PER_HOUR;
const CONSUMPTION_THRESHOLD_PCT = 1;

/** The time up to the newest reading during which a level stayed at `levelM3`. */
export type ConstantLevel = TimeRange & { levelM3: number };

/** Returns null unless the level of every tank was constant during the same MIN_DURATION_MS. */
export function findConstantTotalLevel(
  tanks: Tank[],
  levelsByTankId: Map<string, ConstantLevel>,
): ConstantLevel | null {
  const levels = tanks.flatMap((tank) => levelsByTankId.get(tank.id) ?? []);
  if (tanks.length === 0 || levels.length < tanks.length) return null;

  const total = {
    startMs: Math.max(...levels.map((level) => level.startMs)),
    endMs: Math.min(...levels.map((level) => level.endMs)),
    levelM3: roundQuantity(sum(levels, (level) => level.levelM3)),
  };
  return getDurationMs(total) >= MIN_DURATION_MS ? total : null;
}

/** `consumedL` is the fuel that the engines used during `total`. */
export function detectUnchangedLevel(
  tanks: Tank[],
  total: ConstantLevel,
  consumedL: number,
): Anomaly | null {
  const capacityL = toWholeLitres(sum(tanks, (tank) => tank.capacity_m3));
  if (consumedL <= (capacityL * CONSUMPTION_THRESHOLD_PCT) / 100) return null;
  return {
    kind: 'unchanged_level',
    occurred_at: new Date(total.endMs),
    evidence: {
      level_m3: total.levelM3,
      consumed_l: consumedL,
      started_at: new Date(total.startMs),
      duration_h: roundQuantity(getDurationMs(total) / MS_PER_HOUR),
    },
  };
}

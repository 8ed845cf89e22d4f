import { sum } from 'd3-array';
import type { Sample } from '../readings/types.js';
import { LITRES_PER_M3, roundQuantity, toWholeLitres } from '../utils/quantities.js';
import { MS_PER_SECOND } from '../utils/time.js';
import { STALE_AFTER_MS } from '../vessels/status.js';

/** `lastLevel` is the tank's newest reading while the session is active, afterwards its end level. */
export type TankLevels = { startLevel: Sample; lastLevel: Sample };

/** Rounds each level to a litre first, so that a statement's rows add up to its total. */
export function sumLevels(levels: Sample[]): number {
  return sum(levels, (level) => toWholeLitres(level.value)) / LITRES_PER_M3;
}

export function calculateDeliveredM3(tanks: TankLevels[]): number {
  const startLevelM3 = sumLevels(tanks.map((tank) => tank.startLevel));
  const lastLevelM3 = sumLevels(tanks.map((tank) => tank.lastLevel));
  return roundQuantity(lastLevelM3 - startLevelM3);
}

export function isLevelStale(level: Sample, time: Date): boolean {
  return time.getTime() - level.timestampMs > STALE_AFTER_MS;
}

/** Returns the levels after `lateLevels`, which arrived after the start or end and are in order. */
export function applyLateLevels(
  tank: TankLevels & { is_start_level_revisable: boolean },
  session: { started_at: Date; ended_at: Date | null },
  lateLevels: Sample[],
): TankLevels {
  const { started_at: startedAt, ended_at: endedAt } = session;
  const startCandidate = lateLevels.findLast((level) => isMeasuredBy(level, startedAt));
  const endCandidate = endedAt && lateLevels.findLast((level) => isMeasuredBy(level, endedAt));

  // A new value for the start level's own timestamp is the current level, so it must not move the
  // start. A new value for the end level's timestamp corrects the end.
  const replacesStart =
    tank.is_start_level_revisable &&
    startCandidate &&
    startCandidate.timestampMs > tank.startLevel.timestampMs;
  const replacesEnd = endCandidate && endCandidate.timestampMs >= tank.lastLevel.timestampMs;
  return {
    startLevel: replacesStart ? startCandidate : tank.startLevel,
    lastLevel: replacesEnd ? endCandidate : tank.lastLevel,
  };
}

/** A start level older than the previous session's end level would count the rise between twice. */
export function applyPreviousEndLevel(levels: TankLevels, previousEndLevel?: Sample): TankLevels {
  const replacesStart =
    previousEndLevel && previousEndLevel.timestampMs >= levels.startLevel.timestampMs;
  return replacesStart ? { ...levels, startLevel: previousEndLevel } : levels;
}

/** A whole-second timestamp may be truncated, so it stands for the end of that second. */
function isMeasuredBy({ timestampMs }: Sample, time: Date): boolean {
  const truncationMs = timestampMs % MS_PER_SECOND === 0 ? MS_PER_SECOND : 0;
  return timestampMs + truncationMs <= time.getTime();
}

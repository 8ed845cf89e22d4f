import { MAX_READING_GAP_MS } from '../../readings/flow.js';

const REQUIRED_STREAK_LENGTH = 3;

/** Consecutive readings of one sensor above a limit. */
export type Streak = {
  /** The setting that the readings were compared with. Editing it restarts the count. */
  limit: number;
  length: number;
  /** `length` before the newest reading, which is where a replacement of that reading counts from. */
  precedingLength: number;
  /** True once `length` has reached REQUIRED_STREAK_LENGTH, until a new streak starts. */
  wasConfirmed: boolean;
};

type StreakReading = {
  /** Time since the sensor's previous reading; 0 when this one replaces it. */
  elapsedMs: number;
  limit: number;
  isAboveLimit: boolean;
};

type StreakUpdate = {
  streak: Streak | undefined;
  /** True for at most one reading of a streak. */
  isNewlyConfirmed: boolean;
};

export function advanceStreak(previous: Streak | undefined, reading: StreakReading): StreakUpdate {
  const precedingLength = getPrecedingLength(previous, reading);
  const length = reading.isAboveLimit ? precedingLength + 1 : 0;
  if (length === 0 && precedingLength === 0) return { streak: undefined, isNewlyConfirmed: false };

  const wasAlreadyConfirmed = precedingLength > 0 && previous?.wasConfirmed === true;
  const isNewlyConfirmed = length >= REQUIRED_STREAK_LENGTH && !wasAlreadyConfirmed;
  const wasConfirmed = wasAlreadyConfirmed || isNewlyConfirmed;
  return {
    streak: { limit: reading.limit, length, precedingLength, wasConfirmed },
    isNewlyConfirmed,
  };
}

function getPrecedingLength(streak: Streak | undefined, reading: StreakReading): number {
  if (streak?.limit !== reading.limit || reading.elapsedMs > MAX_READING_GAP_MS) return 0;
  return reading.elapsedMs === 0 ? streak.precedingLength : streak.length;
}

import { encloseRanges, getDurationMs, type TimeRange } from '../../readings/timeRanges.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import { hasOverlap, padRange } from '../ranges.js';
import { MAX_COMPARISON_MS, type Decrease } from './decreases.js';
import type { StoredLoss } from './queries.js';

const MIN_EPISODE_SEPARATION_MS = 2 * MS_PER_HOUR;

/** `storedLoss` is null for an episode that has no alert yet. */
export type Episode = { storedLoss: StoredLoss | null; decreases: Decrease[] };

/** Assigns each of `decreases`, which are in order, to a stored loss or to a new episode. */
export function groupIntoEpisodes(decreases: Decrease[], storedLosses: StoredLoss[]): Episode[] {
  const episodes: Episode[] = storedLosses.map((storedLoss) => ({ storedLoss, decreases: [] }));
  for (const decrease of decreases) {
    const episode =
      episodes.find(({ storedLoss }) => storedLoss && hasOverlap(storedLoss, decrease)) ??
      episodes.findLast((candidate) => isContinuation(getEpisodeRange(candidate), decrease));
    if (episode) episode.decreases.push(decrease);
    else episodes.push({ storedLoss: null, decreases: [decrease] });
  }
  return episodes.filter((episode) => episode.decreases.length > 0);
}

function getEpisodeRange({ storedLoss, decreases }: Episode): TimeRange {
  return encloseRanges(storedLoss ? [storedLoss, ...decreases] : decreases);
}

/** Noise can hide a slow leak for about as long as it took to show, so the allowed gap grows. */
function isContinuation(episode: TimeRange, decrease: TimeRange): boolean {
  const gapMs = Math.max(
    MIN_EPISODE_SEPARATION_MS,
    getDurationMs(episode) + getDurationMs(decrease),
  );
  return hasOverlap(padRange(episode, Math.min(gapMs, MAX_COMPARISON_MS)), decrease);
}

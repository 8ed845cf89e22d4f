import { sort } from 'd3-array';
import type { Sample } from '../readings/types.js';
import { LITRES_PER_M3, toWholeLitres } from '../utils/quantities.js';
import type { BunkerSession, LevelDrop } from './schemas.js';

const MAX_TOLERATED_DROP_L = 200;
const MAX_WARNING_COUNT = 20;

/** `levels` runs from the tank's start level to its last level. */
type TankSeries = { id: string; name: string; levels: Sample[] };

/** Lasts from a highest level so far until the tank regains that level. */
type Episode = { peak: Sample; trough: Sample };

export function findDropWarnings(
  tanks: TankSeries[],
): Pick<BunkerSession, 'warnings' | 'warning_summary'> {
  const drops = sort(tanks.flatMap(findLevelDrops), (drop) => -drop.drop_m3);
  const [largestDrop] = drops;
  return {
    warnings: sort(drops.slice(0, MAX_WARNING_COUNT), (drop) => drop.ts),
    warning_summary: largestDrop ? { drop_count: drops.length, largest_drop: largestDrop } : null,
  };
}

function findLevelDrops(tank: TankSeries): LevelDrop[] {
  return splitIntoEpisodes(tank.levels)
    .filter(({ peak, trough }) => calculateDropL(peak, trough) > MAX_TOLERATED_DROP_L)
    .map(({ peak, trough }) => ({
      tank_id: tank.id,
      tank_name: tank.name,
      drop_m3: calculateDropL(peak, trough) / LITRES_PER_M3,
      peak_ts: new Date(peak.timestampMs),
      ts: new Date(trough.timestampMs),
    }));
}

function splitIntoEpisodes(levels: Sample[]): Episode[] {
  const episodes: Episode[] = [];
  for (const level of levels) {
    const episode = episodes.at(-1);
    if (!episode || calculateDropL(episode.peak, level) <= 0) {
      episodes.push({ peak: level, trough: level });
    } else if (level.value < episode.trough.value) {
      episode.trough = level;
    }
  }
  return episodes;
}

function calculateDropL(earlier: Sample, later: Sample): number {
  return toWholeLitres(earlier.value) - toWholeLitres(later.value);
}

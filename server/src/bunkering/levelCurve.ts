import { greatest, least, pairs, range, sort } from 'd3-array';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import type { Sample } from '../readings/types.js';
import { LITRES_PER_M3, toWholeLitres } from '../utils/quantities.js';
import type { LevelCurvePoint, LevelDrop } from './schemas.js';

// Two points for each bucket, gap and warning, plus the two ends, stay within MAX_POINT_COUNT.
const MAX_POINT_COUNT = 300;
const BUCKET_COUNT = 100;
const MAX_GAP_COUNT = 25;

/** `gapCount` is the number of gaps before the point. */
type TotalLevel = { timestampMs: number; levelL: number; gapCount: number };

/**
 * Sums the tanks' levels over time. `start` is the summed start level at the session's start time,
 * and each of `levelsByTank` runs from a tank's start level to its last level.
 */
export function buildLevelCurve(
  start: Sample,
  levelsByTank: Sample[][],
  warnings: LevelDrop[],
): LevelCurvePoint[] {
  const totals = downsampleTotals(sumOverTime(start, levelsByTank), warnings);
  const dropTimesMs = new Set(warnings.map((warning) => warning.ts.getTime()));
  return totals.map(({ timestampMs, levelL, gapCount }, index) => ({
    ts: new Date(timestampMs),
    level_m3: levelL / LITRES_PER_M3,
    follows_gap: gapCount > (totals[index - 1]?.gapCount ?? 0),
    is_drop: index > 0 && dropTimesMs.has(timestampMs),
  }));
}

/** A tank keeps its level until its next reading. */
function sumOverTime(start: Sample, levelsByTank: Sample[][]): TotalLevel[] {
  const changesByTime = new Map<number, number>();
  for (const [previous, level] of levelsByTank.flatMap((levels) => pairs(levels))) {
    const changeL = toWholeLitres(level.value) - toWholeLitres(previous.value);
    changesByTime.set(level.timestampMs, (changesByTime.get(level.timestampMs) ?? 0) + changeL);
  }
  const changes = sort(changesByTime, ([timestampMs]) => timestampMs);

  // With a lagging gateway clock, the first readings are timed before the start.
  const [firstChangeMs = Infinity] = changes[0] ?? [];
  let total: TotalLevel = {
    timestampMs: Math.min(start.timestampMs, firstChangeMs),
    levelL: toWholeLitres(start.value),
    gapCount: 0,
  };
  const totals = [total];
  for (const [timestampMs, changeL] of changes) {
    const followsGap = timestampMs - total.timestampMs > MAX_READING_GAP_MS;
    const gapCount = followsGap ? total.gapCount + 1 : total.gapCount;
    total = { timestampMs, levelL: total.levelL + changeL, gapCount };
    totals.push(total);
  }
  return totals;
}

function downsampleTotals(totals: TotalLevel[], warnings: LevelDrop[]): TotalLevel[] {
  if (totals.length <= MAX_POINT_COUNT) return totals;

  const keptTotals = new Set([
    totals.at(0),
    totals.at(-1),
    ...findBucketExtremes(totals),
    ...findLongestGaps(totals).flat(),
  ]);
  const warningTimesMs = new Set(
    warnings.flatMap((warning) => [warning.peak_ts.getTime(), warning.ts.getTime()]),
  );
  return totals.filter((total) => keptTotals.has(total) || warningTimesMs.has(total.timestampMs));
}

function findBucketExtremes(totals: TotalLevel[]): (TotalLevel | undefined)[] {
  const bucketSize = Math.ceil(totals.length / BUCKET_COUNT);
  return range(0, totals.length, bucketSize).flatMap((startIndex) => {
    const bucket = totals.slice(startIndex, startIndex + bucketSize);
    return [least(bucket, (total) => total.levelL), greatest(bucket, (total) => total.levelL)];
  });
}

function findLongestGaps(totals: TotalLevel[]): [TotalLevel, TotalLevel][] {
  const gaps = pairs(totals).filter(([before, after]) => after.gapCount > before.gapCount);
  const longestFirst = sort(gaps, ([before, after]) => before.timestampMs - after.timestampMs);
  return longestFirst.slice(0, MAX_GAP_COUNT);
}

import { mean, min, sum } from 'd3-array';
import { BUCKET_MS } from '../../consumption/rollups/rollup.js';
import { getDurationMs, intersectRanges, type TimeRange } from '../../readings/timeRanges.js';
import type { Sample } from '../../readings/types.js';
import type { EngineHistory, TankHistory } from '../equipmentHistory.js';
import { interpolateValue } from '../interpolation.js';
import { containsTime, hasOverlap } from '../ranges.js';

/** `consumedM3` and `measuredMs` are sums over the engines. */
export type FlowBucket = TimeRange & {
  consumedM3: number;
  measuredMs: number;
  isUnderWay: boolean;
};

/** The mean time and level of one tank's readings in one bucket. */
export type MeanLevel = Sample & { readingCount: number };

/** The keys of `meanLevels` are bucket start times. */
export type TankLevels = TankHistory & { meanLevels: Map<number, MeanLevel> };

export type StockPoint = {
  timestampMs: number;
  stockM3: number;
  capacityM3: number;
  /** Of the tank with the fewest. */
  readingCount: number;
  /** A running total, of which only differences within one series have a meaning. */
  consumedM3: number;
  isUnderWay: boolean;
};

/**
 * Returns one point per bucket in which every tank has a level. Points are comparable only within
 * a series: a new one starts after missing flow and after a tank was added or removed.
 */
export function buildStockSeries(
  buckets: FlowBucket[],
  tanks: TankLevels[],
  engines: EngineHistory[],
): StockPoint[][] {
  const tankChangeTimesMs = tanks.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const usableBuckets = buckets.filter(
    (bucket) =>
      isFullyMetered(bucket, engines) &&
      !tankChangeTimesMs.some((timestampMs) => containsTime(bucket, timestampMs)),
  );

  const seriesList: StockPoint[][] = [];
  let consumedBeforeM3 = 0;
  for (const [index, bucket] of usableBuckets.entries()) {
    if (usableBuckets[index - 1]?.endMs !== bucket.startMs) seriesList.push([]);
    const point = measureBucket(bucket, tanks, consumedBeforeM3);
    if (point) seriesList.at(-1)?.push(point);
    consumedBeforeM3 += bucket.consumedM3;
  }
  return seriesList;
}

function isFullyMetered(bucket: FlowBucket, engines: EngineHistory[]): boolean {
  const serviceRanges = engines.flatMap((engine) => intersectRanges(engine, bucket) ?? []);
  return bucket.measuredMs >= Math.max(BUCKET_MS, sum(serviceRanges, getDurationMs));
}

/** Interpolates all tanks to one time, so that fuel moving between them leaves the sum unchanged. */
function measureBucket(
  bucket: FlowBucket,
  allTanks: TankLevels[],
  consumedBeforeM3: number,
): StockPoint | null {
  const { startMs, endMs } = bucket;
  const tanks = allTanks.filter((tank) => hasOverlap(tank, bucket));
  const timestampMs = mean(tanks, (tank) => tank.meanLevels.get(startMs)?.timestampMs);
  if (!timestampMs || tanks.some((tank) => !tank.meanLevels.has(startMs))) return null;

  const listNearbyLevels = ({ meanLevels }: TankLevels): Sample[] =>
    [startMs - BUCKET_MS, startMs, endMs].flatMap((timeMs) => meanLevels.get(timeMs) ?? []);
  return {
    timestampMs: Math.round(timestampMs),
    stockM3: sum(tanks, (tank) => interpolateValue(listNearbyLevels(tank), timestampMs)),
    capacityM3: sum(tanks, (tank) => tank.capacityM3),
    readingCount: min(tanks, (tank) => tank.meanLevels.get(startMs)?.readingCount) ?? 1,
    consumedM3: consumedBeforeM3 + (bucket.consumedM3 * (timestampMs - startMs)) / BUCKET_MS,
    isUnderWay: bucket.isUnderWay,
  };
}

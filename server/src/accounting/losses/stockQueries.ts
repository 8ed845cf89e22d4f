import { refreshRollups } from '../../consumption/rollups/refresh.js';
import { BUCKET_MS } from '../../consumption/rollups/rollup.js';
import type { Database } from '../../db/database.js';
import { prepareStatement } from '../../db/preparedStatements.js';
import { floorTimestamp, type TimeRange } from '../../readings/timeRanges.js';
import { LITRES_PER_M3 } from '../../utils/quantities.js';
import type { EquipmentHistory, TankHistory } from '../equipmentHistory.js';
import { filterSensorFailures } from '../sensorFailure.js';
import { MIN_UNDER_WAY_MS } from '../tolerance.js';
import {
  buildStockSeries,
  type FlowBucket,
  type MeanLevel,
  type StockPoint,
  type TankLevels,
} from './stockSeries.js';

const selectFlowBuckets = prepareStatement<FlowBucket>(
  'select_flow_buckets',
  `SELECT date_part('epoch', start_at) * 1000 AS "startMs",
    date_part('epoch', start_at) * 1000 + ${BUCKET_MS} AS "endMs",
    under_way_ms >= ${MIN_UNDER_WAY_MS} AS "isUnderWay", flow.*
  FROM vessel_rollups AS bucket, LATERAL (
    SELECT coalesce(sum(fuel_l), 0) / ${LITRES_PER_M3} AS "consumedM3",
      coalesce(sum(measured_ms), 0) AS "measuredMs"
    FROM engine_rollups
    WHERE vessel_id = $1 AND resolution = 'bucket' AND start_at = bucket.start_at
  ) AS flow
  WHERE vessel_id = $1 AND resolution = 'bucket' AND start_at >= $2 AND start_at < $3
  ORDER BY start_at`,
);

// A 0 among other levels is a sensor dropout, so a bucket's mean is 0 only when it has nothing else.
const selectMeanLevels = prepareStatement<MeanLevel>(
  'select_mean_levels',
  `SELECT coalesce(avg(epoch_ms) FILTER (WHERE value > 0), avg(epoch_ms)) AS "timestampMs",
    coalesce(avg(value) FILTER (WHERE value > 0), 0) AS value, count(*)::integer AS "readingCount"
  FROM (
    SELECT date_part('epoch', ts) * 1000 AS epoch_ms, value FROM readings
    WHERE sensor_id = $1 AND ts >= $2 AND ts < $3
  ) AS reading
  GROUP BY floor(epoch_ms / ${BUCKET_MS})
  ORDER BY "timestampMs"`,
);

/** Loads `buildStockSeries` for the buckets that end in `range`. `db` must not be a transaction. */
export async function loadStockSeries(
  db: Database,
  vesselId: string,
  { tanks, engines }: EquipmentHistory,
  range: TimeRange,
): Promise<StockPoint[][]> {
  const start = new Date(floorTimestamp(range.startMs, BUCKET_MS));
  const end = new Date(floorTimestamp(range.endMs, BUCKET_MS));
  await refreshRollups(db, [vesselId], range);

  const buckets = await selectFlowBuckets(db, [vesselId, start, end]);
  const tankLevels: TankLevels[] = [];
  for (const tank of tanks) {
    const levels = await selectMeanLevels(db, [tank.sensorId, start, end]);
    tankLevels.push({ ...tank, meanLevels: await indexValidLevels(db, tank, levels) });
  }
  return buildStockSeries(buckets, tankLevels, engines);
}

/** Maps bucket starts to `levels`, without the zeros of a failed sensor. */
async function indexValidLevels(
  db: Database,
  tank: TankHistory,
  levels: MeanLevel[],
): Promise<TankLevels['meanLevels']> {
  const firstZeroTimesMs = levels
    .filter((level, index) => level.value === 0 && levels[index - 1]?.value !== 0)
    .map((level) => level.timestampMs);
  const failureTimesMs = new Set(await filterSensorFailures(db, tank, firstZeroTimesMs));

  const validLevels = new Map<number, MeanLevel>();
  let hasFailed = false;
  for (const level of levels) {
    hasFailed = level.value === 0 && (hasFailed || failureTimesMs.has(level.timestampMs));
    if (!hasFailed) validLevels.set(floorTimestamp(level.timestampMs, BUCKET_MS), level);
  }
  return validLevels;
}

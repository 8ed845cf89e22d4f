import { buildMarkBucketsSql, listAffectedBuckets } from '../accounting/losses/uncheckedBuckets.js';
import type { RuleEvaluation } from '../alerts/evaluation.js';
import { listDirtyRanges } from '../consumption/dirtyRanges.js';
import type { Database } from '../db/database.js';
import { prepareNamedParameterStatement } from '../db/preparedStatements.js';
import type { Reading } from '../readings/types.js';
import { STALE_AFTER_MS } from '../vessels/status.js';
import type { PostingDevice } from './queries.js';
import type { DeviceError } from './schemas.js';

// One statement, because a round trip costs more than any of its parts.
const insertPost = prepareNamedParameterStatement(
  'insert_post',
  `WITH updated_device AS (
    UPDATE devices SET last_post = $now, last_error = coalesce($error, last_error)
    WHERE id = $deviceId
  ), updated_vessel AS (
    UPDATE vessels
    SET last_seen = greatest(last_seen, $lastSeen),
      last_backlog_post = coalesce($backlogPost, last_backlog_post),
      alert_rule_state = coalesce($ruleState, alert_rule_state)
    WHERE id = $vesselId
  ), updated_engines AS (
    UPDATE engines SET hours_at_last_service = initial.running_hours
    FROM unnest($engineIds::uuid[], $serviceHours::float8[]) AS initial (engine_id, running_hours)
    WHERE vessel_id = $vesselId AND id = initial.engine_id AND hours_at_last_service IS NULL
  ), marked_ranges AS (
    INSERT INTO dirty_ranges (vessel_id, first_ts, last_ts)
    SELECT $vesselId, to_timestamp(first_ms / 1000), to_timestamp(last_ms / 1000)
    FROM unnest($dirtyFirstMs::float8[], $dirtyLastMs::float8[]) AS dirty (first_ms, last_ms)
  ), marked_buckets AS (
    ${buildMarkBucketsSql('$vesselId', '$bucketStartsMs')}
  )
  INSERT INTO readings (sensor_id, ts, value, lat, lon, sog_kn, cog_deg)
  SELECT sensor_id, to_timestamp(epoch_ms / 1000), value, lat, lon, sog_kn, cog_deg
  FROM unnest(
    $sensorIds::integer[], $timestampsMs::float8[], $values::float8[],
    $latitudes::float8[], $longitudes::float8[], $speedsKn::float8[], $coursesDeg::float8[]
  ) AS reading (sensor_id, epoch_ms, value, lat, lon, sog_kn, cog_deg)`,
);

type Post = {
  device: PostingDevice;
  readings: Reading[];
  evaluation?: RuleEvaluation;
  error: DeviceError | null;
  now: Date;
};

/**
 * Inserts `readings`, which are in timestamp order, with the device, vessel and rule state, and
 * queues them for the rollups and loss detection.
 */
export async function savePost(
  transaction: Database,
  { device, readings, evaluation, error, now }: Post,
): Promise<void> {
  const newestReading = readings.at(-1);
  const lastSeen = newestReading && new Date(Math.min(newestReading.timestampMs, now.getTime()));
  const isBacklog = lastSeen && now.getTime() - lastSeen.getTime() > STALE_AFTER_MS;
  const initialServiceHours = evaluation?.initialServiceHours ?? new Map<string, number>();
  const dirtyRanges = listDirtyRanges(readings);

  await insertPost(transaction, {
    deviceId: device.id,
    now,
    error,
    vesselId: device.vessel_id,
    lastSeen,
    backlogPost: isBacklog ? now : null,
    ruleState: evaluation?.ruleState,
    engineIds: [...initialServiceHours.keys()],
    serviceHours: [...initialServiceHours.values()],
    dirtyFirstMs: dirtyRanges.map((range) => range.firstMs),
    dirtyLastMs: dirtyRanges.map((range) => range.lastMs),
    bucketStartsMs: listAffectedBuckets(readings),
    sensorIds: readings.map((reading) => reading.sensor.id),
    timestampsMs: readings.map((reading) => reading.timestampMs),
    values: readings.map((reading) => reading.value),
    latitudes: readings.map((reading) => reading.lat),
    longitudes: readings.map((reading) => reading.lon),
    speedsKn: readings.map((reading) => reading.sog_kn),
    coursesDeg: readings.map((reading) => reading.cog_deg),
  });
}

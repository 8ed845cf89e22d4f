import { buildMarkBucketsSql, listAffectedBuckets } from '../accounting/losses/uncheckedBuckets.js';
import type { RuleEvaluation } from '../alerts/evaluation.js';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import { ProblemError } from '../http/problems.js';
import type { Reading } from '../readings/types.js';
import { STALE_AFTER_MS } from '../vessels/status.js';
import type { StoredReading } from './reconciliation.js';
import type { DeviceError } from './schemas.js';

type PostingDevice = { id: string; serial: string; vessel_id: string };

const selectDeviceLockingVessel = prepareStatement<PostingDevice>(
  'select_device_locking_vessel',
  `SELECT devices.id, devices.serial, devices.vessel_id
  FROM devices JOIN vessels ON vessels.id = devices.vessel_id
  WHERE devices.key_hash = $1 AND NOT devices.revoked
  FOR NO KEY UPDATE OF vessels`,
);

/** Resolves the key and locks its vessel. Throws 401 for an unknown or revoked key. */
export async function authenticateDevice(
  transaction: Database,
  deviceKeyHash: string,
): Promise<PostingDevice> {
  const [device] = await selectDeviceLockingVessel(transaction, [deviceKeyHash]);
  if (!device)
    throw new ProblemError(401, 'invalid_device_key', 'X-Device-Key is unknown or revoked');
  return device;
}

const selectReadingsByKey = prepareStatement<StoredReading>(
  'select_readings_by_key',
  `SELECT readings.sensor_id AS "sensorId", epoch_ms AS "timestampMs", value, lat, lon, sog_kn, cog_deg
  FROM unnest($1::integer[], $2::float8[]) AS key (sensor_id, epoch_ms)
  JOIN readings ON readings.sensor_id = key.sensor_id AND readings.ts = to_timestamp(epoch_ms / 1000)`,
);

/** Returns the stored rows that have the sensor and timestamp of one of `readings`. */
export async function findStoredReadings(
  db: Database,
  readings: Reading[],
): Promise<StoredReading[]> {
  if (readings.length === 0) return [];
  return selectReadingsByKey(db, [
    readings.map((reading) => reading.sensor.id),
    readings.map((reading) => reading.timestampMs),
  ]);
}

const insertPost = prepareStatement(
  'insert_post',
  `WITH updated_device AS (
    UPDATE devices SET last_post = $2, last_error = coalesce($3, last_error) WHERE id = $1
  ), updated_vessel AS (
    UPDATE vessels
    SET last_seen = greatest(last_seen, $5), last_backlog_post = coalesce($6, last_backlog_post),
      alert_rule_state = coalesce($14, alert_rule_state)
    WHERE id = $4
  ), updated_engines AS (
    UPDATE engines SET hours_at_last_service = initial.running_hours
    FROM unnest($15::uuid[], $16::float8[]) AS initial (engine_id, running_hours)
    WHERE vessel_id = $4 AND id = initial.engine_id AND hours_at_last_service IS NULL
  ), marked_buckets AS (
    ${buildMarkBucketsSql('$4', '$17')}
  )
  INSERT INTO readings (sensor_id, ts, value, lat, lon, sog_kn, cog_deg)
  SELECT sensor_id, to_timestamp(epoch_ms / 1000), value, lat, lon, sog_kn, cog_deg
  FROM unnest(
    $7::integer[], $8::float8[], $9::float8[], $10::float8[], $11::float8[], $12::float8[], $13::float8[]
  ) AS reading (sensor_id, epoch_ms, value, lat, lon, sog_kn, cog_deg)
  ON CONFLICT (sensor_id, ts) DO UPDATE
  SET value = excluded.value, lat = excluded.lat, lon = excluded.lon,
    sog_kn = excluded.sog_kn, cog_deg = excluded.cog_deg`,
);

type Post = {
  device: PostingDevice;
  readings: Reading[];
  evaluation?: RuleEvaluation;
  error: DeviceError | null;
  now: Date;
};

/**
 * Writes `readings`, which are in timestamp order, with the device, vessel and rule state, and
 * queues them for loss detection.
 */
export async function savePost(
  transaction: Database,
  { device, readings, evaluation, error, now }: Post,
): Promise<void> {
  const newestReading = readings.at(-1);
  const lastSeen = newestReading && new Date(Math.min(newestReading.timestampMs, now.getTime()));
  const isBacklog = lastSeen && now.getTime() - lastSeen.getTime() > STALE_AFTER_MS;
  const initialServiceHours = evaluation?.initialServiceHours ?? new Map<string, number>();

  await insertPost(transaction, [
    device.id,
    now,
    error,
    device.vessel_id,
    lastSeen,
    isBacklog ? now : null,
    readings.map((reading) => reading.sensor.id),
    readings.map((reading) => reading.timestampMs),
    readings.map((reading) => reading.value),
    readings.map((reading) => reading.lat),
    readings.map((reading) => reading.lon),
    readings.map((reading) => reading.sog_kn),
    readings.map((reading) => reading.cog_deg),
    evaluation?.ruleState,
    [...initialServiceHours.keys()],
    [...initialServiceHours.values()],
    listAffectedBuckets(readings),
  ]);
}

import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import { createDeviceKeyError } from '../http/problems.js';
import type { Reading } from '../readings/types.js';
import type { StoredReading } from './reconciliation.js';

export type PostingDevice = { id: string; serial: string; vessel_id: string };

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
  if (!device) throw createDeviceKeyError();
  return device;
}

const READING_KEYS_SQL = 'unnest($1::integer[], $2::float8[]) AS key (sensor_id, epoch_ms)';
const KEY_MATCH_SQL =
  'readings.sensor_id = key.sensor_id AND readings.ts = to_timestamp(epoch_ms / 1000)';

function toKeyParameters(readings: Reading[]): [number[], number[]] {
  return [readings.map(({ sensor }) => sensor.id), readings.map(({ timestampMs }) => timestampMs)];
}

const selectReadingsByKey = prepareStatement<StoredReading>(
  'select_readings_by_key',
  `SELECT readings.sensor_id AS "sensorId", epoch_ms AS "timestampMs", value, lat, lon, sog_kn, cog_deg
  FROM ${READING_KEYS_SQL} JOIN readings ON ${KEY_MATCH_SQL}`,
);

/** Returns the stored rows that have the sensor and timestamp of one of `readings`. */
export async function findStoredReadings(
  db: Database,
  readings: Reading[],
): Promise<StoredReading[]> {
  if (readings.length === 0) return [];
  return selectReadingsByKey(db, toKeyParameters(readings));
}

const deleteReadingsByKey = prepareStatement(
  'delete_readings_by_key',
  `DELETE FROM readings USING ${READING_KEYS_SQL} WHERE ${KEY_MATCH_SQL}`,
);

/** Deleting the few replaced rows first is cheaper than an ON CONFLICT check of every new one. */
export async function deleteStoredReadings(
  transaction: Database,
  readings: Reading[],
): Promise<void> {
  if (readings.length > 0) await deleteReadingsByKey(transaction, toKeyParameters(readings));
}

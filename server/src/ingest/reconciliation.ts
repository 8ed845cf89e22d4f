import type { Measurement, Reading } from '../readings/types.js';
import type { IncomingReading, SkippedReading } from './recordValidation.js';

export type StoredReading = Measurement & { sensorId: number; timestampMs: number };

type Reconciliation = {
  /** The rows to insert or replace, in timestamp order. */
  readingsToWrite: Reading[];
  /** Those that replace their sensor's newest stored reading. */
  replacements: Reading[];
  /** Those that were their sensor's newest on arrival. Only they drive threshold alerts. */
  currentReadings: Reading[];
  storedCount: number;
  duplicateCount: number;
  conflicts: SkippedReading[];
};

/** True when the sensor has a stored reading with a later timestamp. */
export function isLateReading({ sensor, timestampMs }: IncomingReading): boolean {
  return sensor.newest !== null && timestampMs < sensor.newest.timestampMs;
}

/**
 * Decides which readings are new, duplicates, replacements of a sensor's newest reading, or
 * conflicts with history. `storedLateReadings` holds the stored rows that late readings collide with.
 */
export function reconcileReadings(
  incomingReadings: IncomingReading[],
  storedLateReadings: StoredReading[],
): Reconciliation {
  const storedByKey = new Map(
    storedLateReadings.map((stored) => [toReadingKey(stored.sensorId, stored.timestampMs), stored]),
  );
  const writesByKey = new Map<string, IncomingReading>();
  const conflicts: SkippedReading[] = [];
  let duplicateCount = 0;

  for (const reading of incomingReadings.toSorted((a, b) => a.timestampMs - b.timestampMs)) {
    const { sensor, timestampMs } = reading;
    const key = toReadingKey(sensor.id, timestampMs);
    const stored = hasNewestTimestamp(reading) ? sensor.newest : storedByKey.get(key);
    const existing = writesByKey.get(key) ?? stored;

    if (existing && isSameMeasurement(existing, reading)) duplicateCount += 1;
    else if (existing && isLateReading(reading)) conflicts.push(describeConflict(reading));
    else writesByKey.set(key, reading);
  }

  const readingsToWrite = [...writesByKey.values()];
  return {
    readingsToWrite,
    replacements: readingsToWrite.filter(hasNewestTimestamp),
    currentReadings: readingsToWrite.filter((reading) => !isLateReading(reading)),
    storedCount: incomingReadings.length - duplicateCount - conflicts.length,
    duplicateCount,
    conflicts,
  };
}

function hasNewestTimestamp({ sensor, timestampMs }: IncomingReading): boolean {
  return sensor.newest?.timestampMs === timestampMs;
}

function toReadingKey(sensorId: number, timestampMs: number): string {
  return `${sensorId}@${timestampMs}`;
}

function isSameMeasurement(first: Measurement, second: Measurement): boolean {
  return (
    first.value === second.value &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    first.sog_kn === second.sog_kn &&
    first.cog_deg === second.cog_deg
  );
}

function describeConflict(reading: IncomingReading): SkippedReading {
  const { record_index, reading_index, sensor, timestampMs } = reading;
  const detail = `a different value is stored for ${new Date(timestampMs).toISOString()}`;
  return { record_index, reading_index, sensor, code: 'value_conflict', detail };
}

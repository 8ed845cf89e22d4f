import { z } from 'zod';
import type { Reading, Sensor } from '../readings/types.js';
import { roundQuantity, toWholeLitres } from '../utils/quantities.js';
import { MS_PER_DAY } from '../utils/time.js';
import { quoteText, validateReading } from './readingValidation.js';
import { gatewayRecordSchema, type RejectionCode, type SkipCode } from './schemas.js';
import { MAX_CLOCK_LEAD_MS, parseTimestampMs } from './timestamps.js';
import type { SensorState, VesselState } from './vesselState.js';

/** A GPS week rollover sets a clock back 19.6 years. */
const MAX_RECORD_AGE_MS = 10 * 365.25 * MS_PER_DAY;
const MAX_LEVEL_TO_CAPACITY_RATIO = 1.05;

type ReadingLocation = { record_index: number; reading_index: number };

export type IncomingReading = Reading & ReadingLocation & { sensor: SensorState };
export type SkippedReading = ReadingLocation & { code: SkipCode; detail: string; sensor?: Sensor };

type Rejection = { code: RejectionCode; path: string; detail: string; sensor?: Sensor };
export type RejectedRecord = Rejection & { record_index: number };

type ValidatedRecords = {
  readings: IncomingReading[];
  skippedReadings: SkippedReading[];
  rejectedRecords: RejectedRecord[];
};

type ValidationContext = { vessel: VesselState; deviceSerial: string; now: Date };

/** Sorts the records' content into usable readings, skipped readings and rejected records. */
export function validateRecords(records: unknown[], context: ValidationContext): ValidatedRecords {
  const result: ValidatedRecords = { readings: [], skippedReadings: [], rejectedRecords: [] };

  for (const [recordIndex, input] of records.entries()) {
    const record = validateEnvelope(input, context);
    if ('code' in record) {
      result.rejectedRecords.push({ ...record, record_index: recordIndex });
      continue;
    }

    const { readings, skippedReadings } = partitionReadings(record, recordIndex, context.vessel);
    const rejection =
      readings.length === 0
        ? describeUnusableRecord(skippedReadings)
        : findLevelRejection(readings, context.vessel);

    result.skippedReadings.push(...skippedReadings);
    if (rejection) result.rejectedRecords.push({ ...rejection, record_index: recordIndex });
    else result.readings.push(...readings);
  }
  return result;
}

const compiledRecordSchema = z.compile(gatewayRecordSchema);

type Envelope = { timestampMs: number; readings: unknown[] };

function validateEnvelope(
  input: unknown,
  { deviceSerial, now }: ValidationContext,
): Envelope | Rejection {
  const { data: record, error } = compiledRecordSchema.safeParse(input);
  if (error) {
    const [issue] = error.issues;
    const path = z.core.toDotPath(issue?.path ?? []);
    return { code: 'invalid_value', path, detail: issue?.message ?? error.message };
  }

  if (record.serial.trim().toLowerCase() !== deviceSerial.toLowerCase()) {
    const detail = `${quoteText(record.serial)} differs from the key's device ${quoteText(deviceSerial)}`;
    return { code: 'serial_mismatch', path: 'serial', detail };
  }

  const timestampMs = parseTimestampMs(record.ts);
  if (timestampMs === null) {
    const detail = `${quoteText(record.ts)} is not ISO 8601 with Z or a UTC offset, such as 2025-03-02T08:15:00Z`;
    return { code: 'invalid_timestamp', path: 'ts', detail };
  }
  if (timestampMs - now.getTime() > MAX_CLOCK_LEAD_MS) {
    const detail = `${record.ts} is over 5 minutes after the server time ${now.toISOString()}`;
    return { code: 'future_timestamp', path: 'ts', detail };
  }
  if (now.getTime() - timestampMs > MAX_RECORD_AGE_MS) {
    const detail = `${record.ts} is over 10 years old; check for a GPS week rollover`;
    return { code: 'expired_timestamp', path: 'ts', detail };
  }
  return { timestampMs, readings: record.readings };
}

function partitionReadings(
  record: Envelope,
  recordIndex: number,
  vessel: VesselState,
): Omit<ValidatedRecords, 'rejectedRecords'> {
  const readings: IncomingReading[] = [];
  const skippedReadings: SkippedReading[] = [];

  for (const [readingIndex, input] of record.readings.entries()) {
    const validation = validateReading(input, vessel.sensors);
    if (validation.skipCode === null) {
      const { value, lat, lon, sog_kn, cog_deg } = validation.measurement;
      // Without spread syntax, a batch's thousands of readings take less time and memory.
      readings.push({
        sensor: validation.sensor,
        timestampMs: record.timestampMs,
        record_index: recordIndex,
        reading_index: readingIndex,
        value,
        lat,
        lon,
        sog_kn,
        cog_deg,
      });
    } else {
      const { skipCode, detail, sensor } = validation;
      const location = { record_index: recordIndex, reading_index: readingIndex };
      skippedReadings.push({ ...location, code: skipCode, detail, sensor });
    }
  }
  return { readings, skippedReadings };
}

function describeUnusableRecord([firstSkipped]: SkippedReading[]): Rejection {
  const detail = firstSkipped
    ? `No reading is usable; in the first, ${firstSkipped.detail}`
    : 'The record has no readings';
  return { code: 'no_usable_readings', path: 'readings', detail };
}

function findLevelRejection(readings: IncomingReading[], vessel: VesselState): Rejection | null {
  for (const { sensor, value, reading_index: readingIndex } of readings) {
    const tank = vessel.tanks.find(({ id }) => id === sensor.ref_id);
    if (!tank || value === null) continue;

    const maxLevelM3 = roundQuantity(MAX_LEVEL_TO_CAPACITY_RATIO * tank.capacity_m3);
    if (value < 0 || toWholeLitres(value) > toWholeLitres(maxLevelM3)) {
      const path = `readings[${readingIndex}].value`;
      const detail = `${value} is outside 0 to 1.05 × capacity_m3 (${maxLevelM3})`;
      return { code: 'level_out_of_range', path, detail, sensor };
    }
  }
  return null;
}

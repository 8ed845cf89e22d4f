import { evaluateAlertRules } from '../alerts/evaluation.js';
import { raiseOrMergeAlerts } from '../alerts/merging.js';
import { reviseBunkerSessions } from '../bunkering/revision.js';
import type { Context } from '../dependencies.js';
import { createFieldError, type ProblemError } from '../http/problems.js';
import { findDeviceError } from './deviceError.js';
import { savePost } from './postStorage.js';
import { authenticateDevice, deleteStoredReadings, findStoredReadings } from './queries.js';
import { isLateReading, reconcileReadings } from './reconciliation.js';
import { validateRecords, type RejectedRecord, type SkippedReading } from './recordValidation.js';
import { deviceErrorSchema } from './schemas.js';
import { loadVesselState } from './vesselState.js';

type IngestContext = Pick<Context, 'db' | 'now'> & { deviceKeyHash: string };

type IngestResult = {
  stored_count: number;
  duplicate_count: number;
  rejected_records: RejectedRecord[];
  skipped_readings: SkippedReading[];
};

/** Stores and evaluates `records` in one transaction, which has committed when this resolves. */
export function ingestRecords(
  { db, now, deviceKeyHash }: IngestContext,
  records: unknown[],
): Promise<IngestResult> {
  return db.transaction().execute(async (transaction) => {
    const device = await authenticateDevice(transaction, deviceKeyHash);
    const vessel = await loadVesselState(transaction, device.vessel_id);

    const validated = validateRecords(records, { vessel, deviceSerial: device.serial, now });
    const lateReadings = validated.readings.filter(isLateReading);
    const storedLateReadings = await findStoredReadings(transaction, lateReadings);
    const reconciled = reconcileReadings(validated.readings, storedLateReadings);

    const skippedReadings = [...validated.skippedReadings, ...reconciled.conflicts].sort(
      (a, b) => a.record_index - b.record_index || a.reading_index - b.reading_index,
    );
    const error = findDeviceError(vessel, validated.rejectedRecords, skippedReadings, now);
    const evaluation = evaluateAlertRules(vessel, reconciled.currentReadings, now);

    const readings = reconciled.readingsToWrite;
    await deleteStoredReadings(transaction, reconciled.replacements);
    await savePost(transaction, { device, readings, evaluation, error, now });
    await raiseOrMergeAlerts(transaction, evaluation.alerts, now);
    await reviseBunkerSessions(transaction, vessel, readings, now);

    return {
      stored_count: reconciled.storedCount,
      duplicate_count: reconciled.duplicateCount,
      rejected_records: validated.rejectedRecords,
      skipped_readings: skippedReadings,
    };
  });
}

/** Throws 422 for a rejected record, after the device's `last_error` has committed. */
export async function ingestRecord(context: IngestContext, record: unknown): Promise<IngestResult> {
  const result = await ingestRecords(context, [record]);
  const [rejection] = result.rejected_records;
  if (rejection) throw createFieldError(rejection.code, rejection.path, rejection.detail);
  return result;
}

/** Keeps the cause of an unreadable post on its device. An invalid key takes precedence as 401. */
export async function recordInvalidPost(
  { db, now, deviceKeyHash }: IngestContext,
  problem: ProblemError,
): Promise<void> {
  const error = deviceErrorSchema.parse({
    code: problem.code,
    equipment_name: null,
    detail: problem.message,
    occurred_at: now.toISOString(),
  });
  await db.transaction().execute(async (transaction) => {
    const device = await authenticateDevice(transaction, deviceKeyHash);
    await savePost(transaction, { device, readings: [], error, now });
  });
}

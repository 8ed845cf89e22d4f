import type { RejectedRecord, SkippedReading } from './recordValidation.js';
import type { DeviceError } from './schemas.js';
import type { VesselState } from './vesselState.js';

/** Picks the fault of a post that tells an installer most. Returns null for a clean post. */
export function findDeviceError(
  vessel: VesselState,
  rejectedRecords: RejectedRecord[],
  skippedReadings: SkippedReading[],
  now: Date,
): DeviceError | null {
  // A skipped reading names the cause that `no_usable_readings` only summarises.
  const fault =
    rejectedRecords.findLast(({ code }) => code !== 'no_usable_readings') ??
    skippedReadings.at(-1) ??
    rejectedRecords.at(-1);
  if (!fault) return null;

  const path = 'path' in fault ? fault.path : `readings[${fault.reading_index}]`;
  const equipment = [...vessel.tanks, ...vessel.engines].find(
    ({ id }) => id === fault.sensor?.ref_id,
  );
  return {
    code: fault.code,
    equipment_name: equipment?.name ?? null,
    detail: `${path || 'record'}: ${fault.detail}`,
    occurred_at: now.toISOString(),
  };
}

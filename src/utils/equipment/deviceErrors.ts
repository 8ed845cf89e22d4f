import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import { MS_PER_MINUTE, toEpochMs } from '@/utils/time/instants';

/** A gateway may post its sensors in separate records, so one clean post does not clear an error. */
const ERROR_RECOVERY_DURATION_MS = 10 * MS_PER_MINUTE;

export function describeDeviceError(error: Schema<'DeviceError'>, t: TFunction): string {
  return t(`equipment.deviceErrors.${error.code}`, {
    name: error.equipment_name ?? t('equipment.device.gps'),
  });
}

/** Returns the last error unless the device has posted cleanly for ERROR_RECOVERY_DURATION_MS since. */
export function findCurrentError({
  last_error: error,
  last_post: lastPost,
  revoked,
}: Schema<'Device'>): Schema<'DeviceError'> | null {
  if (!error || !lastPost || revoked) return null;
  return toEpochMs(lastPost) - toEpochMs(error.occurred_at) < ERROR_RECOVERY_DURATION_MS
    ? error
    : null;
}

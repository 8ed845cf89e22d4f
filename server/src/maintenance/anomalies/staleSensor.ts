import type { SensorKind } from '../../db/tables.js';
import { MS_PER_MINUTE } from '../../utils/time.js';
import type { Anomaly } from './schemas.js';

const STALE_SENSOR_AFTER_MS = 30 * MS_PER_MINUTE;

/** `ts` is the time of the sensor's newest reading. */
export type SensorActivity = {
  kind: SensorKind;
  ref_id: string | null;
  equipment_name: string | null;
  ts: Date;
};

/**
 * Compares with the vessel's newest reading instead of the clock, so an outage makes no sensor
 * stale. A sensor that never reported is not stale: it may not be installed.
 */
export function isSensorStale(lastReadingTime: Date | null, vesselLastSeen: Date | null): boolean {
  if (!lastReadingTime || !vesselLastSeen) return false;
  return vesselLastSeen.getTime() - lastReadingTime.getTime() >= STALE_SENSOR_AFTER_MS;
}

export function detectStaleSensor(
  sensor: SensorActivity,
  vesselLastSeen: Date | null,
): Anomaly | null {
  if (!vesselLastSeen || !isSensorStale(sensor.ts, vesselLastSeen)) return null;
  return {
    kind: 'stale_sensor',
    ref_id: sensor.ref_id,
    equipment_name: sensor.equipment_name,
    occurred_at: sensor.ts,
    evidence: { sensor_kind: sensor.kind, vessel_last_seen: vesselLastSeen },
  };
}

import { z } from 'zod';
import type { SensorKind } from '../db/tables.js';
import type { Measurement } from '../readings/types.js';
import { gatewayReadingSchema, type GatewayReading, type SkipCode } from './schemas.js';
import type { SensorState } from './vesselState.js';

/** AIS reports these values when speed or course is not available. */
const UNAVAILABLE_SPEED_KN = 102.3;
const UNAVAILABLE_COURSE_DEG = 360;

/** Beyond these bounds a value is an error marker. A level is checked against its tank instead. */
const VALUE_BOUNDS = new Map<string, { min: number; max: number }>([
  ['tank_level', { min: -Infinity, max: Infinity }],
  ['engine_flow', { min: -1_000_000, max: 1_000_000 }],
  ['engine_hours', { min: 0, max: 1_000_000 }],
  ['engine_temp', { min: -273.15, max: 3000 }],
] satisfies [SensorKind, object][]);

const compiledReadingSchema = z.compile(gatewayReadingSchema);

type ReadingValidation =
  | { skipCode: null; sensor: SensorState; measurement: Measurement }
  | { skipCode: SkipCode; sensor?: SensorState; detail: string };

export function validateReading(input: unknown, sensors: SensorState[]): ReadingValidation {
  const { data: reading, error } = compiledReadingSchema.safeParse(input);
  if (error) {
    const detail = error.issues
      .map(({ path, message }) => [...path, message].join(': '))
      .join('; ');
    return { skipCode: 'invalid_reading', detail };
  }

  const kind = reading.kind.trim().toLowerCase();
  const bounds = VALUE_BOUNDS.get(kind);
  if (!bounds && kind !== 'position') {
    return { skipCode: 'unknown_kind', detail: `kind ${quoteText(reading.kind)} is not supported` };
  }

  const refId = bounds ? (reading.ref ?? '').trim().toLowerCase() : null;
  const sensor = sensors.find((candidate) => candidate.kind === kind && candidate.ref_id === refId);
  if (!sensor) {
    const detail = `ref ${quoteText(refId ?? '')} has no ${kind} sensor on this vessel`;
    return { skipCode: 'unknown_ref', detail };
  }
  return bounds ? validateValue(reading, sensor, bounds) : validatePosition(reading, sensor);
}

function validateValue(
  { value = null }: GatewayReading,
  sensor: SensorState,
  { min, max }: { min: number; max: number },
): ReadingValidation {
  if (value === null) return { skipCode: 'null_value', sensor, detail: 'value is null or missing' };
  if (value < min || value > max) {
    const detail = `value ${value} is outside ${min} to ${max}`;
    return { skipCode: 'value_out_of_range', sensor, detail };
  }
  const measurement = {
    value: flushToZero(value),
    lat: null,
    lon: null,
    sog_kn: null,
    cog_deg: null,
  };
  return { skipCode: null, sensor, measurement };
}

function validatePosition(reading: GatewayReading, sensor: SensorState): ReadingValidation {
  const { lat = null, lon = null, sog_kn: speedKn = null, cog_deg: courseDeg = null } = reading;
  const isInRange = lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isInRange || (lat === 0 && lon === 0)) {
    return { skipCode: 'no_fix', sensor, detail: `lat ${lat} and lon ${lon} are not a GPS fix` };
  }

  const measurement = {
    value: null,
    lat,
    lon,
    sog_kn: discardUnavailable(speedKn, UNAVAILABLE_SPEED_KN),
    cog_deg: discardUnavailable(courseDeg, UNAVAILABLE_COURSE_DEG),
  };
  return { skipCode: null, sensor, measurement };
}

function discardUnavailable(value: number | null, unavailableFrom: number): number | null {
  return value !== null && value >= 0 && value < unavailableFrom ? flushToZero(value) : null;
}

/** PostgreSQL raises an underflow error when it divides a value such as 5e-324. */
function flushToZero(value: number): number {
  return Math.abs(value) < Number.EPSILON ? 0 : value;
}

const MAX_QUOTED_LENGTH = 64;

/** Shortens and escapes a gateway's text, so that an error detail can be stored as jsonb. */
export function quoteText(text: string): string {
  return JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
}

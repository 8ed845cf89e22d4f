import type { SensorKind } from '../db/tables.js';

/** A position has `lat` and `lon`; every other kind has `value`. */
export type Measurement = {
  value: number | null;
  lat: number | null;
  lon: number | null;
  sog_kn: number | null;
  cog_deg: number | null;
};

export type Sensor = {
  id: number;
  kind: SensorKind;
  /** The tank or engine; null for the position. */
  ref_id: string | null;
};

export type Reading = Measurement & { sensor: Sensor; timestampMs: number };

/** A tank level in m³, flow in L/h, counter in hours or temperature in °C. */
export type Sample = { timestampMs: number; value: number };

export type Coordinate = { lat: number; lon: number };

export type PositionFix = Coordinate & {
  timestampMs: number;
  sog_kn: number | null;
  cog_deg: number | null;
};

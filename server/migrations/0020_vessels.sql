-- Up Migration

CREATE TYPE fuel_type AS ENUM ('MGO', 'HFO', 'VLSFO', 'LNG');
CREATE TYPE sensor_kind AS ENUM (
  'tank_level', 'engine_flow', 'engine_hours', 'engine_temp', 'position'
);

CREATE TABLE vessels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- No cascade: deleting a vessel must also queue the purge of its readings.
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  imo text,
  type text NOT NULL,
  fuel_type fuel_type NOT NULL,
  density_kg_m3 float8 NOT NULL CHECK (density_kg_m3 > 0),
  -- Newest reading timestamp, capped at its time of receipt.
  last_seen timestamptz,
  -- Arrival time of the last post whose readings were all too old for the online status.
  last_backlog_post timestamptz,
  -- Latest start or end of a bunker session. Ingestion skips the revision check for later readings.
  last_bunker_action_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON vessels (company_id);

CREATE TABLE tanks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  name text NOT NULL,
  capacity_m3 float8 NOT NULL CHECK (capacity_m3 > 0),
  low_pct integer NOT NULL DEFAULT 20,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  removed_at timestamptz
);
CREATE INDEX ON tanks (vessel_id);

CREATE TABLE engines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  name text NOT NULL,
  rated_kw integer NOT NULL,
  max_flow_lph float8 NOT NULL CHECK (max_flow_lph > 0),
  max_temp_c float8 NOT NULL DEFAULT 95,
  service_interval_h integer NOT NULL DEFAULT 500,
  hours_at_last_service float8,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  removed_at timestamptz
);
CREATE INDEX ON engines (vessel_id);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  serial text NOT NULL,
  key_hash text NOT NULL UNIQUE,
  revoked boolean NOT NULL DEFAULT false,
  last_post timestamptz,
  last_error jsonb,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON devices (vessel_id);

-- One row per series of readings. ref_id is the tank or engine, and NULL for the position.
CREATE TABLE sensors (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  kind sensor_kind NOT NULL,
  ref_id uuid,
  UNIQUE (ref_id, kind),
  CHECK ((kind = 'position') = (ref_id IS NULL))
);
CREATE INDEX ON sensors (vessel_id, kind);

-- sensor_id has no foreign key: a cascade over years of rows would block the request that deletes
-- a vessel, so the purge_readings job removes them.
CREATE TABLE readings (
  sensor_id integer NOT NULL,
  ts timestamptz NOT NULL,
  value float8,
  lat float8,
  lon float8,
  sog_kn float8,
  cog_deg float8,
  PRIMARY KEY (sensor_id, ts)
);

-- Every sensor with its newest reading, or NULLs before the first. One index lookup per sensor.
CREATE VIEW latest_readings AS
SELECT sensors.id AS sensor_id, sensors.vessel_id, sensors.kind, sensors.ref_id, newest.*
FROM sensors
LEFT JOIN LATERAL (
  SELECT ts, value, lat, lon, sog_kn, cog_deg
  FROM readings
  WHERE readings.sensor_id = sensors.id
  ORDER BY ts DESC
  LIMIT 1
) AS newest ON true;

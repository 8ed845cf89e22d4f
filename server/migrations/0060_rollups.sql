-- Up Migration

-- A bucket is 15 minutes and a day is a UTC day. A day's row is the sum of its buckets' rows.
CREATE TYPE rollup_resolution AS ENUM ('bucket', 'day');

CREATE TABLE vessel_rollups (
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  resolution rollup_resolution NOT NULL,
  start_at timestamptz NOT NULL,
  -- NULL without position data.
  distance_nm float8,
  -- The time that added distance, the part of it at 0.5 kn or more, and the part at a steady speed.
  moving_ms float8 NOT NULL,
  under_way_ms float8 NOT NULL,
  steady_ms float8 NOT NULL,
  -- The vessel's time and all engines' fuel in each operating mode.
  stationary_ms float8 NOT NULL,
  stationary_l float8 NOT NULL,
  manoeuvring_ms float8 NOT NULL,
  manoeuvring_l float8 NOT NULL,
  transit_ms float8 NOT NULL,
  transit_l float8 NOT NULL,
  unknown_ms float8 NOT NULL,
  unknown_l float8 NOT NULL,
  -- The fuel and distance of the buckets in which metered_engine_count engines had no gap.
  metered_fuel_l float8 NOT NULL,
  metered_distance_nm float8 NOT NULL,
  metered_engine_count integer NOT NULL,
  PRIMARY KEY (vessel_id, resolution, start_at)
);

-- A row exists where the engine has a flow reading or measured flow.
CREATE TABLE engine_rollups (
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  resolution rollup_resolution NOT NULL,
  start_at timestamptz NOT NULL,
  -- No foreign key: an engine's row is deleted only with its vessel.
  engine_id uuid NOT NULL,
  fuel_l float8 NOT NULL,
  measured_ms float8 NOT NULL,
  running_ms float8 NOT NULL,
  PRIMARY KEY (vessel_id, resolution, start_at, engine_id)
);

-- The timestamps of flow and position readings that the rollups do not include yet. Ingestion only
-- inserts and a refresh deletes only the rows that it sees, so neither waits for the other.
CREATE TABLE dirty_ranges (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  first_ts timestamptz NOT NULL,
  last_ts timestamptz NOT NULL
);
CREATE INDEX ON dirty_ranges (vessel_id);

-- The buckets that dirty ranges affect, which wait to be rebuilt. There is one window per
-- vessel and 6-hour slot, so that a long backlog is rebuilt in parts.
CREATE TABLE stale_windows (
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  slot_start_at timestamptz NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  PRIMARY KEY (vessel_id, slot_start_at)
);

INSERT INTO dirty_ranges (vessel_id, first_ts, last_ts)
SELECT vessel_id, first_ts, last_ts
FROM sensors,
  LATERAL (
    SELECT min(ts) AS first_ts, max(ts) AS last_ts FROM readings WHERE sensor_id = sensors.id
  ) AS stored
WHERE kind IN ('engine_flow', 'position') AND first_ts IS NOT NULL;

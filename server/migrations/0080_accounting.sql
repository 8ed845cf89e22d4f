-- Up Migration

CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  volume_m3 float8 NOT NULL CHECK (volume_m3 > 0),
  recipient text NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  recorded_by uuid NOT NULL,
  recorded_by_name text NOT NULL,
  recorded_at timestamptz NOT NULL,
  CHECK (started_at < ended_at)
);
CREATE INDEX ON transfers (vessel_id, started_at, id);

-- One row per episode. Its id is the ref_id of its fuel_loss alert.
CREATE TABLE fuel_losses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  -- The stock decrease beyond consumption. Transfers are subtracted on read, because users can
  -- record and delete them afterwards.
  outflow_m3 float8 NOT NULL,
  tolerance_m3 float8 NOT NULL,
  CHECK (started_at < ended_at)
);
CREATE INDEX ON fuel_losses (vessel_id, ended_at);

-- The 15-minute buckets with level or flow readings that loss detection has not evaluated.
CREATE TABLE unchecked_buckets (
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  -- Every write takes a new value, so detection keeps a row that changed while it ran.
  revision bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (vessel_id, start_at)
);

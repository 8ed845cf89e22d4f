-- Up Migration

CREATE TYPE bunker_session_status AS ENUM ('active', 'completed', 'cancelled');

CREATE TABLE bunker_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  status bunker_session_status NOT NULL,
  port text NOT NULL,
  -- Copied from the vessel, so that a later change of fuel leaves this session's tonnes unchanged.
  fuel_type fuel_type NOT NULL,
  vessel_density_kg_m3 float8 NOT NULL,
  -- Derived from declared_t when that is set.
  declared_m3 float8 NOT NULL CHECK (declared_m3 > 0),
  declared_t float8,
  density_15c_kg_m3 float8,
  fuel_temp_c float8,
  supplier text,
  note_number text,
  sulphur_pct float8,
  sample_seal_number text,
  started_at timestamptz NOT NULL,
  started_by uuid NOT NULL,
  started_by_name text NOT NULL,
  -- Completion or cancellation. ended_by is NULL after an automatic cancellation.
  ended_at timestamptz,
  ended_by uuid,
  ended_by_name text,
  -- Set only for a past bunkering, which a user entered by its start and end time.
  recorded_at timestamptz,
  revised_at timestamptz,
  CHECK ((status = 'active') = (ended_at IS NULL))
);
CREATE INDEX ON bunker_sessions (vessel_id, started_at, id);
CREATE INDEX ON bunker_sessions (vessel_id) WHERE status = 'active';

CREATE TABLE bunker_session_tanks (
  session_id uuid NOT NULL REFERENCES bunker_sessions ON DELETE CASCADE,
  tank_id uuid NOT NULL REFERENCES tanks ON DELETE CASCADE,
  start_level_m3 float8 NOT NULL,
  start_level_ts timestamptz NOT NULL,
  -- Whether the level taken at the start was stale. It stays set after a revision, so that the
  -- result does not depend on the order in which late readings arrive.
  is_start_level_revisable boolean NOT NULL,
  -- NULL while the session is active.
  end_level_m3 float8,
  end_level_ts timestamptz,
  PRIMARY KEY (session_id, tank_id),
  CHECK ((end_level_m3 IS NULL) = (end_level_ts IS NULL))
);
CREATE INDEX ON bunker_session_tanks (tank_id);
CREATE UNIQUE INDEX one_active_bunker_session_per_tank ON bunker_session_tanks (tank_id)
WHERE end_level_ts IS NULL;

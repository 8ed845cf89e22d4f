-- Up Migration

CREATE TABLE service_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  engine_id uuid NOT NULL REFERENCES engines ON DELETE CASCADE,
  running_hours float8 NOT NULL,
  performed_at timestamptz NOT NULL,
  description text,
  recorded_by uuid NOT NULL,
  recorded_by_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON service_records (engine_id, performed_at);

CREATE TABLE maintenance_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  engine_id uuid REFERENCES engines ON DELETE CASCADE,
  text text NOT NULL,
  due_at timestamptz,
  done boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  created_by_name text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON maintenance_notes (vessel_id, created_at, id);
CREATE INDEX ON maintenance_notes (engine_id);

-- Up Migration

CREATE TYPE alert_kind AS ENUM (
  'low_fuel', 'flow_spike', 'bunker_mismatch', 'engine_temp', 'offline', 'service_due', 'fuel_loss'
);
CREATE TYPE alert_status AS ENUM ('open', 'acknowledged');

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vessel_id uuid NOT NULL REFERENCES vessels ON DELETE CASCADE,
  -- Copied from the vessel, so that one index orders the alerts of a whole fleet.
  company_id uuid NOT NULL,
  kind alert_kind NOT NULL,
  -- The engine, bunker session or fuel loss episode. NULL for an alert about the whole vessel.
  ref_id uuid,
  details jsonb NOT NULL,
  message text NOT NULL,
  occurred_at timestamptz NOT NULL,
  last_occurred_at timestamptz NOT NULL,
  occurrence_count integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  notifications_queued boolean NOT NULL DEFAULT false,
  status alert_status NOT NULL DEFAULT 'open',
  ack_by uuid,
  ack_by_name text,
  ack_at timestamptz,
  CHECK ((status = 'open') = (ack_at IS NULL))
);
CREATE INDEX ON alerts (company_id, occurred_at, id);
CREATE INDEX ON alerts (company_id, occurred_at, id) INCLUDE (vessel_id) WHERE status = 'open';
CREATE INDEX ON alerts (vessel_id, occurred_at, id);
CREATE INDEX ON alerts (vessel_id) WHERE status = 'open';
CREATE INDEX ON alerts (ref_id, last_occurred_at);

-- An AlertRuleState. Write it only while holding the vessel's lock.
ALTER TABLE vessels ADD alert_rule_state jsonb NOT NULL DEFAULT '{"engines": {}}';

ALTER TABLE engines
  -- Cached 7-day median flow in L/h by speed band index.
  ADD flow_medians jsonb NOT NULL DEFAULT '{}',
  -- NULL while the engine has no median.
  ADD flow_medians_refresh_at timestamptz;

import type { FlowMedians } from '../alerts/rules/flowSpike.js';
import type { AlertRuleState } from '../alerts/ruleState.js';
import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { Engine, Tank } from '../equipment/schemas.js';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import type { Measurement, Sample, Sensor } from '../readings/types.js';

export type SensorState = Sensor & { newest: (Measurement & { timestampMs: number }) | null };

/** A vessel as it was before the request. Removed tanks and engines are omitted. */
export type VesselState = {
  id: string;
  lastSeenMs: number | null;
  /** No reading after this time can revise a bunker session. */
  lastBunkerActionMs: number | null;
  tanks: Tank[];
  engines: (Engine & { flow_medians: FlowMedians })[];
  sensors: SensorState[];
  /** The latest recent speed in knots, which the newest fix may lack. */
  speed: Sample | null;
  ruleState: AlertRuleState;
};

const selectVesselState = prepareStatement<VesselState>(
  'select_vessel_state',
  `WITH tank AS (
    SELECT id, name, capacity_m3, low_pct FROM tanks WHERE vessel_id = $1 AND removed_at IS NULL
  ), engine AS (
    SELECT id, name, rated_kw, max_flow_lph, max_temp_c, service_interval_h, hours_at_last_service,
      flow_medians
    FROM engines WHERE vessel_id = $1 AND removed_at IS NULL
  ), sensor AS (
    SELECT sensor_id AS id, kind, ref_id,
      CASE WHEN ts IS NOT NULL THEN json_build_object(
        'timestampMs', round(date_part('epoch', ts) * 1000),
        'value', value, 'lat', lat, 'lon', lon, 'sog_kn', sog_kn, 'cog_deg', cog_deg
      ) END AS newest
    FROM latest_readings
    WHERE vessel_id = $1
      AND (ref_id IS NULL OR ref_id IN (SELECT id FROM tank UNION ALL SELECT id FROM engine))
  ), speed AS (
    SELECT round(date_part('epoch', ts) * 1000) AS "timestampMs", sog_kn AS value
    FROM readings
    WHERE sensor_id = (SELECT id FROM sensor WHERE kind = 'position') AND sog_kn IS NOT NULL
      AND ts >= (SELECT last_seen FROM vessels WHERE id = $1) - interval '${MAX_READING_GAP_MS} ms'
    ORDER BY ts DESC LIMIT 1
  )
  SELECT id, round(date_part('epoch', last_bunker_action_at) * 1000) AS "lastBunkerActionMs",
    round(date_part('epoch', last_seen) * 1000) AS "lastSeenMs",
    alert_rule_state AS "ruleState",
    (SELECT to_json(speed) FROM speed) AS speed,
    (SELECT coalesce(json_agg(tank), '[]') FROM tank) AS tanks,
    (SELECT coalesce(json_agg(engine), '[]') FROM engine) AS engines,
    (SELECT json_agg(sensor) FROM sensor) AS sensors
  FROM vessels WHERE id = $1`,
);

/** `transaction` must already hold the vessel's lock. */
export async function loadVesselState(
  transaction: Database,
  vesselId: string,
): Promise<VesselState> {
  const [state] = await selectVesselState(transaction, [vesselId]);
  if (!state)
    throw new Error(`Vessel ${vesselId} does not exist; lock it before loading its state`);
  return state;
}

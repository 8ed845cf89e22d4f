import { group } from 'd3-array';
import type { Tank } from '../equipment/schemas.js';
import type { VesselState } from '../ingest/vesselState.js';
import type { Reading, Sample, Sensor } from '../readings/types.js';
import type { TankLevel } from '../vessels/fuelStock.js';
import { evaluateEngineTemp } from './rules/engineTemp.js';
import { evaluateFlowSpike } from './rules/flowSpike.js';
import { evaluateLowFuel } from './rules/lowFuel.js';
import { applyPostToOutage } from './rules/offline.js';
import { evaluateServiceDue } from './rules/serviceDue.js';
import type { RuleSample } from './rules/types.js';
import type { AlertRuleState } from './ruleState.js';
import type { AlertContent } from './schemas.js';
import type { NewAlert } from './store.js';

export type RuleEvaluation = {
  ruleState: AlertRuleState;
  /** In timestamp order, with one `flow_spike` per episode. */
  alerts: NewAlert[];
  /** The first hours reading of each engine whose `hours_at_last_service` is null, by engine id. */
  initialServiceHours: Map<string, number>;
};

/** The result so far, and the vessel's values at the timestamp under evaluation. */
type Accumulator = RuleEvaluation & {
  vesselId: string;
  tanks: (Tank & TankLevel)[];
  engines: VesselState['engines'];
  speed: Sample | null;
  timestampsBySensorId: Map<number, number | undefined>;
};

/** Runs the rules once per timestamp of `currentReadings`, which are in timestamp order. */
export function evaluateAlertRules(
  vessel: VesselState,
  currentReadings: Reading[],
  now: Date,
): RuleEvaluation {
  const accumulator = createAccumulator(vessel);
  for (const [timestampMs, readings] of group(currentReadings, (reading) => reading.timestampMs)) {
    evaluateTimestamp(accumulator, timestampMs, readings);
  }

  const { ruleState, alerts, initialServiceHours } = accumulator;
  const newestReading = currentReadings.at(-1);
  if (ruleState.offline && newestReading && vessel.lastSeenMs !== null) {
    const post = {
      previousLastSeen: new Date(vessel.lastSeenMs),
      newestReadingTime: new Date(newestReading.timestampMs),
    };
    ruleState.offline = applyPostToOutage(ruleState.offline, post, now);
  }
  return { ruleState, alerts, initialServiceHours };
}

function createAccumulator(vessel: VesselState): Accumulator {
  const getLevel = (tankId: string): number | null =>
    vessel.sensors.find((sensor) => sensor.ref_id === tankId)?.newest?.value ?? null;
  return {
    ruleState: structuredClone(vessel.ruleState),
    alerts: [],
    initialServiceHours: new Map(),
    vesselId: vessel.id,
    tanks: vessel.tanks.map((tank) => ({ ...tank, level_m3: getLevel(tank.id) })),
    engines: vessel.engines.map((engine) => ({ ...engine })),
    speed: vessel.speed,
    timestampsBySensorId: new Map(
      vessel.sensors.map(({ id, newest }) => [id, newest?.timestampMs]),
    ),
  };
}

function evaluateTimestamp(
  accumulator: Accumulator,
  timestampMs: number,
  readings: Reading[],
): void {
  const { vesselId, tanks, ruleState, alerts, timestampsBySensorId } = accumulator;
  const addAlert = (alert: AlertContent, refId: string | null): void => {
    const occurredAt = new Date(timestampMs);
    alerts.push({ ...alert, vessel_id: vesselId, ref_id: refId, occurred_at: occurredAt });
  };

  // All levels are applied first, or a transfer between tanks could look like low fuel.
  for (const { sensor, value, sog_kn: speedKn } of readings) {
    const tank = tanks.find(({ id }) => id === sensor.ref_id);
    if (tank) tank.level_m3 = value;
    if (speedKn !== null) accumulator.speed = { timestampMs, value: speedKn };
  }

  if (readings.some(({ sensor }) => sensor.kind === 'tank_level')) {
    const { state, alert } = evaluateLowFuel(ruleState.lowFuel, tanks);
    ruleState.lowFuel = state;
    if (alert) addAlert(alert, null);
  }

  for (const { sensor, value } of readings) {
    if (value === null) continue;

    const elapsedMs = timestampMs - (timestampsBySensorId.get(sensor.id) ?? -Infinity);
    timestampsBySensorId.set(sensor.id, timestampMs);
    const alert = evaluateEngineSample(accumulator, sensor, { timestampMs, value, elapsedMs });
    if (alert) addAlert(alert, sensor.ref_id);
  }
}

function evaluateEngineSample(
  { engines, ruleState, speed, initialServiceHours }: Accumulator,
  sensor: Sensor,
  sample: RuleSample,
): AlertContent | null {
  const engine = engines.find(({ id }) => id === sensor.ref_id);
  if (!engine) return null;

  const engineState = (ruleState.engines[engine.id] ??= {});
  switch (sensor.kind) {
    case 'engine_flow': {
      const { state, alert } = evaluateFlowSpike(engineState.flowSpike, engine, sample, speed);
      engineState.flowSpike = state;
      return alert;
    }
    case 'engine_temp': {
      const { state, alert } = evaluateEngineTemp(engineState.engineTemp, engine, sample);
      engineState.engineTemp = state;
      return alert;
    }
    case 'engine_hours': {
      if (engine.hours_at_last_service === null) {
        engine.hours_at_last_service = sample.value;
        initialServiceHours.set(engine.id, sample.value);
      }
      const { state, alert } = evaluateServiceDue(engineState.serviceDue, engine, sample.value);
      engineState.serviceDue = state;
      return alert;
    }
    default:
      return null;
  }
}

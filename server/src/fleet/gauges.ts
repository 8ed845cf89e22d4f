import type { SensorKind } from '../db/tables.js';
import type { Engine, Tank } from '../equipment/schemas.js';
import { isSensorStale } from '../maintenance/anomalies/staleSensor.js';
import { calculateServiceProgress } from '../maintenance/serviceProgress.js';
import { clampFlow } from '../readings/flow.js';
import type { LatestSampleLookup } from '../readings/queries.js';
import type { Sample } from '../readings/types.js';
import { calculatePercentage } from '../utils/quantities.js';
import { calculateFuelStock } from '../vessels/fuelStock.js';
import type { Dashboard, EngineGauge, TankGauge } from './schemas.js';

export function buildTankGauge(tank: Tank, getLatestSample: LatestSampleLookup): TankGauge {
  const level = getLatestSample('tank_level', tank.id);
  const tankLevel = { ...tank, level_m3: level?.value ?? null };
  return {
    ...tankLevel,
    level_pct: level ? calculatePercentage(level.value, tank.capacity_m3) : null,
    level_ts: getSampleTime(level),
    is_low: calculateFuelStock([tankLevel])?.isLow ?? false,
  };
}

export function buildEngineGauge(engine: Engine, getLatestSample: LatestSampleLookup): EngineGauge {
  const flow = getLatestSample('engine_flow', engine.id);
  const hours = getLatestSample('engine_hours', engine.id);
  const temperature = getLatestSample('engine_temp', engine.id);
  const serviceProgress = calculateServiceProgress(engine, hours?.value ?? null);
  return {
    ...engine,
    flow_lph: flow ? clampFlow(flow.value) : null,
    flow_ts: getSampleTime(flow),
    running_hours: hours?.value ?? null,
    running_hours_ts: getSampleTime(hours),
    temp_c: temperature?.value ?? null,
    temp_ts: getSampleTime(temperature),
    hours_to_service: serviceProgress?.remaining_h ?? null,
    is_service_due: serviceProgress?.is_due ?? false,
  };
}

export function listStaleSensors(
  dashboard: Omit<Dashboard, 'stale_sensors'>,
): Dashboard['stale_sensors'] {
  function describeIfStale(
    kind: SensorKind,
    refId: string | null,
    ts: Date | null,
  ): Dashboard['stale_sensors'] {
    return ts && isSensorStale(ts, dashboard.last_seen) ? [{ kind, ref_id: refId, ts }] : [];
  }

  return [
    describeIfStale('position', null, dashboard.position?.ts ?? null),
    ...dashboard.tanks.map((tank) => describeIfStale('tank_level', tank.id, tank.level_ts)),
    ...dashboard.engines.flatMap((engine) => [
      describeIfStale('engine_flow', engine.id, engine.flow_ts),
      describeIfStale('engine_hours', engine.id, engine.running_hours_ts),
      describeIfStale('engine_temp', engine.id, engine.temp_ts),
    ]),
  ].flat();
}

function getSampleTime(sample: Sample | undefined): Date | null {
  return sample ? new Date(sample.timestampMs) : null;
}

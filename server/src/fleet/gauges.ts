import type { Engine, Tank } from '../equipment/schemas.js';
import { clampFlow } from '../readings/flow.js';
import type { LatestSampleLookup } from '../readings/queries.js';
import type { Sample } from '../readings/types.js';
import { calculatePercentage } from '../utils/quantities.js';
import { calculateFuelStock } from '../vessels/fuelStock.js';
import type { EngineGauge, TankGauge } from './schemas.js';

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
  return {
    ...engine,
    flow_lph: flow ? clampFlow(flow.value) : null,
    flow_ts: getSampleTime(flow),
    running_hours: hours?.value ?? null,
    running_hours_ts: getSampleTime(hours),
    temp_c: temperature?.value ?? null,
    temp_ts: getSampleTime(temperature),
  };
}

function getSampleTime(sample: Sample | undefined): Date | null {
  return sample ? new Date(sample.timestampMs) : null;
}

import { sum } from 'd3-array';
import type { Coordinate } from '../../src/readings/types.js';
import { toRadians } from '../../src/utils/geodesy.js';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/utils/time.js';
import type { EngineProfile, TankProfile } from './profile.js';
import type { RandomSource } from './random.js';
import type { EngineState, SimulatedVessel } from './state.js';
import type { Phase } from './voyages.js';

const REFERENCE_SPEED_KN = 10;
const FLOW_SPEED_EXPONENT = 4;
const FLOW_NOISE_RATIO = 0.015;
const SEA_STATE_FLOW_RATIO = 0.03;
const SEA_STATE_PERIOD_MS = 3.7 * MS_PER_HOUR;
const SPIKE_TO_MAX_FLOW_RATIO = 1.12;

/** Fouling starts this long before the epoch and grows for FOULING_GROWTH_MS. */
const FOULING_LEAD_MS = 24 * MS_PER_DAY;
const FOULING_GROWTH_MS = 14 * MS_PER_DAY;

const STANDBY_TEMP_C = 45;
const IDLE_TEMP_C = 74;
const FULL_LOAD_TEMP_C = 91;
const OVERHEATED_TEMP_C = 99;
const TEMP_NOISE_C = 0.4;

/** As a ratio of tank capacity. Fuel sloshes under way. */
const STATIONARY_LEVEL_NOISE_RATIO = 0.00005;
const UNDER_WAY_LEVEL_NOISE_RATIO = 0.0005;

const POSITION_NOISE_DEG = 0.00002;
const SPEED_NOISE_KN = 0.1;
const COURSE_NOISE_DEG = 1.5;

/** The conditions at one record's timestamp. */
export type SampleContext = {
  vessel: SimulatedVessel;
  phase: Phase;
  timestampMs: number;
  getRandom: RandomSource;
};

export function sampleFlowLph(context: SampleContext, engine: EngineProfile): number {
  const { vessel, phase, timestampMs } = context;
  const isInPort = ['bunkering', 'moored', 'layover'].includes(phase.activity);
  if (engine.kind === 'main' && isInPort) return 0;

  const speedFactor = (phase.speedKn / REFERENCE_SPEED_KN) ** FLOW_SPEED_EXPONENT;
  const calmFlowLph =
    engine.idleFlowLph + (engine.flowAt10KnLph - engine.idleFlowLph) * speedFactor;
  const seaState = Math.sin((2 * Math.PI * (timestampMs - vessel.epochMs)) / SEA_STATE_PERIOD_MS);
  const foulingFactor = engine.kind === 'main' ? calculateFoulingFactor(context) : 1;
  const flowLph =
    phase.incident === 'flow_spike' && engine === vessel.engines[0]
      ? engine.settings.max_flow_lph * SPIKE_TO_MAX_FLOW_RATIO
      : calmFlowLph * (1 + SEA_STATE_FLOW_RATIO * seaState) * foulingFactor;
  return roundValue(addNoise(context, flowLph, flowLph * FLOW_NOISE_RATIO), 1);
}

function calculateFoulingFactor({ vessel, timestampMs }: SampleContext): number {
  const growth = (timestampMs - vessel.epochMs + FOULING_LEAD_MS) / FOULING_GROWTH_MS;
  return 1 + ((vessel.foulingPct ?? 0) / 100) * Math.min(Math.max(growth, 0), 1);
}

export function sampleTempC(context: SampleContext, engine: EngineState): number {
  const load = engine.flowLph / engine.settings.max_flow_lph;
  const normalTempC =
    load > 0 ? IDLE_TEMP_C + (FULL_LOAD_TEMP_C - IDLE_TEMP_C) * load : STANDBY_TEMP_C;
  const isOverheated =
    context.phase.incident === 'overheating' && engine === context.vessel.engines[0];
  const tempC = isOverheated ? OVERHEATED_TEMP_C : normalTempC;
  return roundValue(addNoise(context, tempC, TEMP_NOISE_C), 1);
}

/** The storage tanks share the fuel in proportion to their capacities. */
export function sampleLevelM3(context: SampleContext, tank: TankProfile): number {
  const { tanks, fuelM3 } = context.vessel;
  const storedM3 = fuelM3 - sum(tanks, (other) => other.constantLevelM3);
  const storageCapacityM3 = sum(tanks.filter(isStorageTank), (other) => other.capacity_m3);
  const levelM3 = tank.constantLevelM3 ?? (storedM3 * tank.capacity_m3) / storageCapacityM3;

  const noiseRatio =
    context.phase.speedKn > 0 ? UNDER_WAY_LEVEL_NOISE_RATIO : STATIONARY_LEVEL_NOISE_RATIO;
  return roundValue(Math.max(addNoise(context, levelM3, tank.capacity_m3 * noiseRatio), 0), 3);
}

export function isStorageTank(tank: TankProfile): boolean {
  return tank.constantLevelM3 === undefined;
}

export function samplePosition(
  context: SampleContext,
): Coordinate & { sog_kn: number; cog_deg: number | null } {
  const { from, to, speedKn, startMs, durationMs } = context.phase;
  const progress = (context.timestampMs - startMs) / durationMs;
  const interpolateDegrees = (start: number, end: number): number =>
    roundValue(addNoise(context, start + (end - start) * progress, POSITION_NOISE_DEG), 5);

  const eastDeg = (to.lon - from.lon) * Math.cos(toRadians(from.lat));
  const courseDeg = (Math.atan2(eastDeg, to.lat - from.lat) * 180) / Math.PI;
  const reportedCourseDeg = Math.round(addNoise(context, courseDeg + 360, COURSE_NOISE_DEG)) % 360;
  return {
    lat: interpolateDegrees(from.lat, to.lat),
    lon: interpolateDegrees(from.lon, to.lon),
    sog_kn: speedKn > 0 ? roundValue(addNoise(context, speedKn, SPEED_NOISE_KN), 1) : 0,
    cog_deg: speedKn > 0 ? reportedCourseDeg : null,
  };
}

function addNoise({ getRandom }: SampleContext, value: number, amplitude: number): number {
  return value + getRandom(-amplitude, amplitude);
}

export function roundValue(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

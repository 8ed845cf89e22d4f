import { sum } from 'd3-array';
import { floorTimestamp } from '../../src/readings/timeRanges.js';
import { LITRES_PER_M3 } from '../../src/utils/quantities.js';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../src/utils/time.js';
import type { GatewayRecord } from './apiClient.js';
import { createRandomSource } from './random.js';
import {
  roundValue,
  sampleFlowLph,
  sampleLevelM3,
  samplePosition,
  sampleTempC,
  type SampleContext,
} from './sensors.js';
import type { SimulatedVessel } from './state.js';
import { PHASE_RESOLUTION_MS, type Phase } from './voyages.js';

export const LIVE_RECORD_INTERVAL_MS = 5 * MS_PER_SECOND;

/** In a `level_drop` incident, fuel flows back to the barge for PHASE_RESOLUTION_MS. */
const BACKFLOW_DELAY_MS = MS_PER_HOUR;
const BACKFLOW_TO_PUMP_RATE_RATIO = 0.4;

/** Returns the records up to `untilMs` or the start of `nextPhase`, and the resulting state. */
export function simulatePhase(
  initialVessel: SimulatedVessel,
  currentPhase: Phase,
  nextPhase: Phase,
  untilMs: number,
): { vessel: SimulatedVessel; records: GatewayRecord[] } {
  const records: GatewayRecord[] = [];
  let vessel = initialVessel;
  let timestampMs = getNextRecordTime(vessel.timestampMs, untilMs);

  while (timestampMs <= Math.min(nextPhase.startMs, untilMs)) {
    const phase = timestampMs < nextPhase.startMs ? currentPhase : nextPhase;
    const getRandom = createRandomSource(vessel.serial, 'record', timestampMs - vessel.epochMs);
    vessel = integrateStep({ vessel, phase, timestampMs, getRandom });
    records.push(buildRecord({ vessel, phase, timestampMs, getRandom }));
    timestampMs = getNextRecordTime(timestampMs, untilMs);
  }
  return { vessel, records };
}

function getNextRecordTime(previousMs: number, untilMs: number): number {
  const intervalMs = getRecordInterval(untilMs - previousMs);
  return floorTimestamp(previousMs, intervalMs) + intervalMs;
}

function getRecordInterval(ageMs: number): number {
  if (ageMs > MS_PER_DAY) return PHASE_RESOLUTION_MS;
  return ageMs > MS_PER_MINUTE ? MS_PER_MINUTE : LIVE_RECORD_INTERVAL_MS;
}

/** Integrates flow by the server's trapezoid rule, so the tanks fall by the metered consumption. */
function integrateStep(context: SampleContext): SimulatedVessel {
  const { vessel, timestampMs } = context;
  const elapsedH = (timestampMs - vessel.timestampMs) / MS_PER_HOUR;
  const engines = vessel.engines.map((engine) => {
    const runningH = engine.runningH + (engine.flowLph > 0 ? elapsedH : 0);
    return { ...engine, runningH, flowLph: sampleFlowLph(context, engine) };
  });

  const meanFlowLph = sum([...vessel.engines, ...engines], (engine) => engine.flowLph) / 2;
  const netRateM3H = getPumpRateM3H(context) - meanFlowLph / LITRES_PER_M3;
  return { ...vessel, timestampMs, engines, fuelM3: vessel.fuelM3 + netRateM3H * elapsedH };
}

function getPumpRateM3H({ vessel, phase }: SampleContext): number {
  const elapsedMs = floorTimestamp(vessel.timestampMs, PHASE_RESOLUTION_MS) - phase.startMs;
  const isBackflow = phase.incident === 'level_drop' && elapsedMs === BACKFLOW_DELAY_MS;
  return vessel.pumpRateM3H * (isBackflow ? -BACKFLOW_TO_PUMP_RATE_RATIO : 1);
}

function buildRecord(context: SampleContext): GatewayRecord {
  const { vessel, timestampMs } = context;
  const tankReadings = vessel.tanks.map((tank) => ({
    kind: 'tank_level',
    ref: tank.id,
    value: sampleLevelM3(context, tank),
  }));
  const engineReadings = vessel.engines.flatMap((engine) => [
    { kind: 'engine_flow', ref: engine.id, value: engine.flowLph },
    { kind: 'engine_hours', ref: engine.id, value: roundValue(engine.runningH, 2) },
    { kind: 'engine_temp', ref: engine.id, value: sampleTempC(context, engine) },
  ]);
  return {
    serial: vessel.serial,
    ts: new Date(timestampMs).toISOString(),
    readings: [
      { kind: 'position', ...samplePosition(context) },
      ...tankReadings,
      ...engineReadings,
    ],
  };
}

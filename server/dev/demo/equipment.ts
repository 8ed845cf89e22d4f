import type { EngineProfile, TankProfile } from '../simulator/profile.js';

const MAIN_SERVICE_INTERVAL_H = 500;
const GENERATOR_SERVICE_INTERVAL_H = 1000;

/** Early enough that no voyage reaches the `service_due` warning. */
const SERVICE_LEAD_H = 130;

/** Twin engines never share the load equally. */
const TWIN_FLOW_FACTORS: Record<string, number> = { 'Main port': 0.965, 'Main starboard': 1.035 };

type EngineModel = {
  ratedKw: number;
  maxFlowLph: number;
  idleFlowLph: number;
  flowAt10KnLph: number;
};

export const SUPPLY_MAIN = { ratedKw: 1650, maxFlowLph: 400, idleFlowLph: 54, flowAt10KnLph: 166 };
export const TUG_MAIN = { ratedKw: 900, maxFlowLph: 220, idleFlowLph: 22, flowAt10KnLph: 137 };
export const TANKER_MAIN = { ratedKw: 2400, maxFlowLph: 560, idleFlowLph: 85, flowAt10KnLph: 240 };
export const FERRY_MAIN = { ratedKw: 1100, maxFlowLph: 260, idleFlowLph: 45, flowAt10KnLph: 85 };

export function createMainEngine(
  name: string,
  model: EngineModel,
  initialRunningH: number,
): EngineProfile {
  const flowFactor = TWIN_FLOW_FACTORS[name] ?? 1;
  return {
    settings: {
      name,
      rated_kw: model.ratedKw,
      max_flow_lph: model.maxFlowLph,
      service_interval_h: MAIN_SERVICE_INTERVAL_H,
    },
    kind: 'main',
    idleFlowLph: model.idleFlowLph * flowFactor,
    flowAt10KnLph: model.flowAt10KnLph * flowFactor,
    initialRunningH,
    serviceAfterH: MAIN_SERVICE_INTERVAL_H - SERVICE_LEAD_H,
  };
}

/** A generator at half load, which is `flowLph` at any speed. */
export function createGenerator(flowLph: number, initialRunningH: number): EngineProfile {
  return {
    settings: {
      name: 'Generator 1',
      rated_kw: flowLph * 7.5,
      max_flow_lph: flowLph * 2,
      service_interval_h: GENERATOR_SERVICE_INTERVAL_H,
    },
    kind: 'generator',
    idleFlowLph: flowLph,
    flowAt10KnLph: flowLph,
    initialRunningH,
    serviceAfterH: GENERATOR_SERVICE_INTERVAL_H - SERVICE_LEAD_H,
  };
}

export function createWingTanks(capacityM3: number): TankProfile[] {
  return ['1 Port', '1 Stbd'].map((name) => ({ name, capacity_m3: capacityM3 }));
}

import { sum } from 'd3-array';
import type { MemberSession } from '../../src/auth/sessions.js';
import type { EngineProfile, TankProfile, VesselProfile } from './profile.js';

export type EngineState = EngineProfile & {
  id: string;
  flowLph: number;
  runningH: number;
  lastServiceH: number;
};

/** Everything that the simulation needs to continue from `timestampMs`. It is stored as JSON. */
export type SimulatedVessel = Omit<VesselProfile, 'tanks' | 'engines'> & {
  id: string;
  deviceKey: string;
  /** The member in whose name the simulator records bunkerings, transfers and services. */
  operator: MemberSession;
  epochMs: number;
  timestampMs: number;
  tanks: (TankProfile & { id: string })[];
  engines: EngineState[];
  fuelM3: number;
  /** Positive while bunkering; negative during a transfer or a loss. */
  pumpRateM3H: number;
  bunkerSessionId: string | null;
};

export function convertPercentToM3(profile: VesselProfile, capacityPct: number): number {
  return (sum(profile.tanks, (tank) => tank.capacity_m3) * capacityPct) / 100;
}

import type { NewEngine, NewTank } from '../../src/equipment/schemas.js';
import type { Coordinate } from '../../src/readings/types.js';
import type { NewVessel } from '../../src/vessels/schemas.js';

type NumberRange = [min: number, max: number];

export type Incident = 'short_delivery' | 'level_drop' | 'fuel_loss' | 'overheating' | 'flow_spike';

export type TankProfile = NewTank & {
  /** A service tank stays at this level, because the storage tanks refill it continuously. */
  constantLevelM3?: number;
};

export type EngineProfile = {
  settings: NewEngine & { service_interval_h: number };
  /** A generator also runs in port. */
  kind: 'main' | 'generator';
  idleFlowLph: number;
  flowAt10KnLph: number;
  initialRunningH: number;
  /** The crew services the engine in the first layover after this many running hours. */
  serviceAfterH: number;
};

export type VesselProfile = {
  settings: NewVessel;
  serial: string;
  tanks: TankProfile[];
  engines: EngineProfile[];
  /** A voyage follows one route from the home port and back. */
  routes: Coordinate[][];
  /** Keep flow within one 2 kn band under a ratio of 1.5, or healthy engines raise `flow_spike`. */
  speedKn: NumberRange;
  destinationStayH: NumberRange;
  layoverH: NumberRange;
  /** The voyages of one charter share a layover length, which gives busy and quiet weeks. */
  voyagesPerCharter: number;
  /** Voyage 0 starts this long before the epoch, which is the time of seeding. */
  voyageElapsedH: number;
  /** By voyage index; earlier voyages have negative indices. */
  incidents?: Record<number, Incident>;
  initialFuelPct: number;
  bunkering: {
    port: string;
    supplier: string;
    reorderPct: number;
    targetPct: number;
    durationH: number;
  };
  /** Fuel pumped to a rig at each destination. */
  transfer?: { recipient: string; volumeM3: NumberRange };
  /** Hull fouling, which raises the main engines' flow in the weeks before the epoch. */
  foulingPct?: number;
  link: 'online' | 'stale' | 'offline';
};

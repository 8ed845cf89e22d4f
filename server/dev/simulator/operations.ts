import { recordTransfer } from '../../src/accounting/transfers/service.js';
import type { Database } from '../../src/db/database.js';
import { recordService } from '../../src/maintenance/serviceRecords.js';
import { MS_PER_HOUR } from '../../src/utils/time.js';
import { endBunkering, startBunkering } from './bunkering.js';
import { createRandomSource } from './random.js';
import { ignoreRefusal } from './refusals.js';
import { convertPercentToM3, type SimulatedVessel } from './state.js';
import type { Phase } from './voyages.js';

const LOSS_M3 = 3.2;
const MIN_FUEL_AFTER_TRANSFER_PCT = 25;

const SERVICE_DESCRIPTIONS = {
  main: 'Changed oil and filters, checked injectors and valve clearances',
  generator: 'Changed oil and filters, checked belts and coolant',
};

/** True when `enterPhase` may call a service, which needs the vessel's records to be stored. */
export function hasOperatorAction(vessel: SimulatedVessel, phase: Phase): boolean {
  const startsAction = ['bunkering', 'transferring', 'layover'].includes(phase.activity);
  return startsAction || vessel.bunkerSessionId !== null;
}

/** Ends the previous phase's pumping and starts the work of `phase`. */
export async function enterPhase(
  db: Database,
  previous: SimulatedVessel,
  phase: Phase,
): Promise<SimulatedVessel> {
  await endBunkering(db, previous);
  const vessel = { ...previous, pumpRateM3H: 0, bunkerSessionId: null };

  if (phase.incident === 'fuel_loss') return startDischarge(vessel, phase, LOSS_M3);
  if (phase.activity === 'bunkering') return startBunkering(db, vessel, phase);
  if (phase.activity === 'transferring') return startTransfer(db, vessel, phase);
  if (phase.activity === 'layover') return serviceDueEngines(db, vessel);
  return vessel;
}

function startDischarge(vessel: SimulatedVessel, phase: Phase, volumeM3: number): SimulatedVessel {
  return { ...vessel, pumpRateM3H: -volumeM3 / (phase.durationMs / MS_PER_HOUR) };
}

async function startTransfer(
  db: Database,
  vessel: SimulatedVessel,
  phase: Phase,
): Promise<SimulatedVessel> {
  if (!vessel.transfer) return vessel;
  const getRandom = createRandomSource(vessel.serial, 'transfer', phase.startMs - vessel.epochMs);
  const volumeM3 = Math.round(getRandom(...vessel.transfer.volumeM3));
  // The vessel may lack the fuel, because a user ended its bunkering early.
  if (vessel.fuelM3 - volumeM3 < convertPercentToM3(vessel, MIN_FUEL_AFTER_TRANSFER_PCT))
    return vessel;

  const transfer = {
    volume_m3: volumeM3,
    recipient: vessel.transfer.recipient,
    started_at: new Date(phase.startMs),
    ended_at: new Date(phase.endMs),
  };
  await recordTransfer(db, vessel.operator, vessel.id, transfer, transfer.started_at).catch(
    ignoreRefusal,
  );
  return startDischarge(vessel, phase, volumeM3);
}

async function serviceDueEngines(db: Database, vessel: SimulatedVessel): Promise<SimulatedVessel> {
  const dueEngines = vessel.engines.filter(
    (engine) => engine.runningH - engine.lastServiceH >= engine.serviceAfterH,
  );
  const now = new Date(vessel.timestampMs);
  for (const { id, kind } of dueEngines) {
    const service = { description: SERVICE_DESCRIPTIONS[kind] };
    await recordService(db, vessel.operator, id, service, now).catch(ignoreRefusal);
  }

  const engines = vessel.engines.map((engine) =>
    dueEngines.includes(engine) ? { ...engine, lastServiceH: engine.runningH } : engine,
  );
  return { ...vessel, engines };
}

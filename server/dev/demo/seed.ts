import type { MemberSession } from '../../src/auth/sessions.js';
import type { Database } from '../../src/db/database.js';
import { registerDevice } from '../../src/equipment/devices.js';
import { createEngine } from '../../src/equipment/engines.js';
import { createTank } from '../../src/equipment/tanks.js';
import { floorTimestamp } from '../../src/readings/timeRanges.js';
import { MS_PER_DAY } from '../../src/utils/time.js';
import { createVessel } from '../../src/vessels/service.js';
import { backfillFleet } from '../simulator/backfill.js';
import type { VesselProfile } from '../simulator/profile.js';
import { convertPercentToM3, type SimulatedVessel } from '../simulator/state.js';
import { saveSimulatedVessel } from '../simulator/store.js';
import { PHASE_RESOLUTION_MS } from '../simulator/voyages.js';
import {
  createDemoCompany,
  deleteDemoCompany,
  findDemoCompany,
  markDemoCompanySeeded,
} from './company.js';
import { DEMO_FLEET } from './fleet.js';
import { createDemoNotes } from './notes.js';
import { createDemoTables } from './tables.js';

const HISTORY_DURATION_MS = 12 * 7 * MS_PER_DAY;

/** Seeds the demo, or continues a seeded one up to `now`. An interrupted seed starts again. */
export async function prepareDemo(db: Database, now: Date): Promise<void> {
  await createDemoTables(db);
  const company = await findDemoCompany(db);
  if (company?.is_seeded) return backfillFleet(db, now);
  if (company) await deleteDemoCompany(db, company.id);

  const operator = await createDemoCompany(db);
  const epochMs = floorTimestamp(now.getTime(), PHASE_RESOLUTION_MS);
  for (const profile of DEMO_FLEET) {
    const vessel = await createDemoVessel(db, operator, profile, epochMs);
    await saveSimulatedVessel(db, vessel);
    await createDemoNotes(db, vessel);
  }
  await backfillFleet(db, now);
  await markDemoCompanySeeded(db);
}

/** Returns the vessel's state at the start of its history. */
async function createDemoVessel(
  db: Database,
  operator: MemberSession,
  profile: VesselProfile,
  epochMs: number,
): Promise<SimulatedVessel> {
  const companyId = operator.company.id;
  const { id } = await createVessel(db, companyId, profile.settings);
  const device = await registerDevice(db, companyId, id, profile.serial);
  const vessel: SimulatedVessel = {
    ...profile,
    id,
    deviceKey: device.device_key,
    operator,
    epochMs,
    timestampMs: epochMs - HISTORY_DURATION_MS,
    tanks: [],
    engines: [],
    fuelM3: convertPercentToM3(profile, profile.initialFuelPct),
    pumpRateM3H: 0,
    bunkerSessionId: null,
  };

  for (const tank of profile.tanks) {
    const row = await createTank(db, companyId, id, {
      name: tank.name,
      capacity_m3: tank.capacity_m3,
    });
    vessel.tanks.push({ ...tank, id: row.id });
  }
  for (const engine of profile.engines) {
    const runningH = engine.initialRunningH;
    const lastServiceH = runningH - (runningH % engine.serviceAfterH);
    const settings = { ...engine.settings, hours_at_last_service: lastServiceH };
    const row = await createEngine(db, companyId, id, settings);
    vessel.engines.push({ ...engine, id: row.id, flowLph: 0, runningH, lastServiceH });
  }
  return vessel;
}

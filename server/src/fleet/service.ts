import type { Company } from '../auth/schemas.js';
import type { Database } from '../db/database.js';
import { listDevices } from '../equipment/devices.js';
import { listEngines } from '../equipment/engines.js';
import { getVessel, listVessels } from '../vessels/queries.js';
import { loadFleetState } from './fleetState.js';
import { buildEngineGauge, listStaleSensors } from './gauges.js';
import type { Dashboard, Fleet } from './schemas.js';
import { buildTankGauges, buildVesselSummary, calculateFleetTotals } from './summaries.js';

export async function getFleet(db: Database, company: Company, now: Date): Promise<Fleet> {
  const vessels = await listVessels(db, company.id);
  const vesselIds = vessels.map((vessel) => vessel.id);
  const state = await loadFleetState(db, vesselIds, company.time_zone, now);
  const items = vessels.map((vessel) => buildVesselSummary(vessel, state, now));
  return { items, totals: calculateFleetTotals(items) };
}

export async function getDashboard(
  db: Database,
  company: Company,
  vesselId: string,
  now: Date,
): Promise<Dashboard> {
  const vessel = await getVessel(db, company.id, vesselId);
  const [state, engines, devices] = await Promise.all([
    loadFleetState(db, [vesselId], company.time_zone, now),
    listEngines(db, [vesselId]),
    listDevices(db, vesselId),
  ]);
  const dashboard = {
    ...buildVesselSummary(vessel, state, now),
    has_active_device: devices.some((device) => !device.revoked),
    tanks: buildTankGauges(vessel, state),
    engines: engines.map((engine) => buildEngineGauge(engine, state.getLatestSample)),
  };
  return { ...dashboard, stale_sensors: listStaleSensors(dashboard) };
}

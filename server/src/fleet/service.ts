import { group, sum } from 'd3-array';
import type { Database } from '../db/database.js';
import { listDevices } from '../equipment/devices.js';
import { listEngines } from '../equipment/engines.js';
import { listTanks } from '../equipment/tanks.js';
import { loadLatestSamples, type LatestSampleLookup } from '../readings/queries.js';
import { loadLatestPositions } from '../tracks/latestPositions.js';
import type { Position } from '../tracks/schemas.js';
import { calculatePercentage, convertToTonnes, roundQuantity } from '../utils/quantities.js';
import { calculateFuelStock } from '../vessels/fuelStock.js';
import { getVessel, listVessels, type VesselRow } from '../vessels/queries.js';
import { deriveStatus, isReceivingBacklog } from '../vessels/status.js';
import { buildEngineGauge, buildTankGauge } from './gauges.js';
import type { Dashboard, Fleet, TankGauge, VesselSummary } from './schemas.js';
import type { Tank } from '../equipment/schemas.js';

/** What the summaries of any number of vessels need, keyed by vessel id. */
type FleetState = {
  tanks: Map<string, Tank[]>;
  positions: Map<string, Position>;
  getLatestSample: LatestSampleLookup;
};

export async function getFleet(db: Database, companyId: string, now: Date): Promise<Fleet> {
  const vessels = await listVessels(db, companyId);
  const state = await loadFleetState(db, vessels);
  const items = vessels.map((vessel) => buildVesselSummary(vessel, state, now));
  return { items, totals: calculateFleetTotals(items) };
}

export async function getDashboard(
  db: Database,
  companyId: string,
  vesselId: string,
  now: Date,
): Promise<Dashboard> {
  const vessel = await getVessel(db, companyId, vesselId);
  const [state, engines, devices] = await Promise.all([
    loadFleetState(db, [vessel]),
    listEngines(db, [vesselId]),
    listDevices(db, vesselId),
  ]);
  return {
    ...buildVesselSummary(vessel, state, now),
    has_active_device: devices.some((device) => !device.revoked),
    tanks: buildTankGauges(vessel, state),
    engines: engines.map((engine) => buildEngineGauge(engine, state.getLatestSample)),
  };
}

async function loadFleetState(db: Database, vessels: VesselRow[]): Promise<FleetState> {
  const vesselIds = vessels.map((vessel) => vessel.id);
  const [tanks, positions, getLatestSample] = await Promise.all([
    listTanks(db, vesselIds),
    loadLatestPositions(db, vesselIds),
    loadLatestSamples(db, vesselIds),
  ]);
  return { tanks: group(tanks, (tank) => tank.vessel_id), positions, getLatestSample };
}

function buildTankGauges(vessel: VesselRow, state: FleetState): TankGauge[] {
  return (state.tanks.get(vessel.id) ?? []).map((tank) =>
    buildTankGauge(tank, state.getLatestSample),
  );
}

function buildVesselSummary(vessel: VesselRow, state: FleetState, now: Date): VesselSummary {
  const tanks = buildTankGauges(vessel, state);
  const stock = calculateFuelStock(tanks);
  return {
    ...vessel,
    status: deriveStatus(vessel.last_seen, now),
    is_receiving_backlog: isReceivingBacklog(vessel, now),
    fuel_m3: stock && stock.volumeM3,
    fuel_pct: stock && calculatePercentage(stock.volumeM3, stock.capacityM3),
    low_fuel_pct: stock && calculatePercentage(stock.lowLevelM3, stock.capacityM3),
    is_fuel_low: stock?.isLow ?? false,
    unreported_tank_count: tanks.filter((tank) => tank.level_m3 === null).length,
    position: state.positions.get(vessel.id) ?? null,
  };
}

function calculateFleetTotals(vessels: VesselSummary[]): Fleet['totals'] {
  if (vessels.every((vessel) => vessel.fuel_m3 === null)) return { fuel_m3: null, fuel_t: null };
  return {
    fuel_m3: roundQuantity(sum(vessels, (vessel) => vessel.fuel_m3)),
    fuel_t: roundQuantity(
      sum(vessels, (vessel) => convertToTonnes(vessel.fuel_m3 ?? 0, vessel.density_kg_m3)),
    ),
  };
}

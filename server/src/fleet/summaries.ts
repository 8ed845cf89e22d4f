import { sum } from 'd3-array';
import { calculateEndurance } from '../consumption/endurance.js';
import {
  calculatePercentage,
  convertToTonnes,
  LITRES_PER_M3,
  roundQuantity,
} from '../utils/quantities.js';
import { calculateFuelStock } from '../vessels/fuelStock.js';
import type { VesselRow } from '../vessels/queries.js';
import { deriveStatus, isReceivingBacklog } from '../vessels/status.js';
import type { FleetState } from './fleetState.js';
import { buildTankGauge } from './gauges.js';
import type { Fleet, TankGauge, VesselSummary } from './schemas.js';

export function buildTankGauges(vessel: VesselRow, state: FleetState): TankGauge[] {
  const tanks = state.tanks.get(vessel.id) ?? [];
  return tanks.map((tank) => buildTankGauge(tank, state.getLatestSample));
}

export function buildVesselSummary(vessel: VesselRow, state: FleetState, now: Date): VesselSummary {
  const tanks = buildTankGauges(vessel, state);
  const stock = calculateFuelStock(tanks);
  const consumption = state.getRecentConsumption(vessel);
  return {
    ...vessel,
    ...consumption,
    ...calculateEndurance(stock, consumption.mean_daily_fuel_l),
    status: deriveStatus(vessel.last_seen, now),
    is_receiving_backlog: isReceivingBacklog(vessel, now),
    fuel_m3: stock && stock.volumeM3,
    fuel_pct: stock && calculatePercentage(stock.volumeM3, stock.capacityM3),
    low_fuel_pct: stock && calculatePercentage(stock.lowLevelM3, stock.capacityM3),
    is_fuel_low: stock?.isLow ?? false,
    unreported_tank_count: tanks.filter((tank) => tank.level_m3 === null).length,
    position: state.positions.get(vessel.id) ?? null,
    open_alert_count: state.openAlertCounts.get(vessel.id) ?? 0,
    active_bunker_sessions: state.bunkerSessions.get(vessel.id) ?? [],
  };
}

export function calculateFleetTotals(vessels: VesselSummary[]): Fleet['totals'] {
  const stock = sumVolumes(vessels, (vessel) => vessel.fuel_m3);
  const usedToday = sumVolumes(vessels, ({ used_today_l: litres }) =>
    litres === null ? null : litres / LITRES_PER_M3,
  );
  return {
    fuel_m3: stock.m3,
    fuel_t: stock.t,
    used_today_m3: usedToday.m3,
    used_today_t: usedToday.t,
  };
}

/** Converts each vessel's volume with its own density. Both totals are null without any volume. */
function sumVolumes(
  vessels: VesselSummary[],
  getVolumeM3: (vessel: VesselSummary) => number | null,
): { m3: number | null; t: number | null } {
  if (vessels.every((vessel) => getVolumeM3(vessel) === null)) return { m3: null, t: null };

  const tonnes = sum(vessels, (vessel) =>
    convertToTonnes(getVolumeM3(vessel) ?? 0, vessel.density_kg_m3),
  );
  return { m3: roundQuantity(sum(vessels, getVolumeM3)), t: roundQuantity(tonnes) };
}

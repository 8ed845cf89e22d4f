import { group } from 'd3-array';
import { countOpenAlerts } from '../alerts/service.js';
import type { ActiveBunkerSession } from '../bunkering/schemas.js';
import { loadActiveBunkerSessions } from '../bunkering/summaries.js';
import {
  loadRecentConsumption,
  type RecentConsumptionLookup,
} from '../consumption/recentConsumption.js';
import type { Database } from '../db/database.js';
import type { Tank } from '../equipment/schemas.js';
import { listTanks } from '../equipment/tanks.js';
import { loadLatestSamples, type LatestSampleLookup } from '../readings/queries.js';
import { loadLatestPositions } from '../tracks/latestPositions.js';
import type { Position } from '../tracks/schemas.js';

/** What the summaries of some vessels need. The maps are keyed by vessel id. */
export type FleetState = {
  tanks: Map<string, Tank[]>;
  positions: Map<string, Position>;
  openAlertCounts: Map<string, number>;
  bunkerSessions: Map<string, ActiveBunkerSession[]>;
  getLatestSample: LatestSampleLookup;
  getRecentConsumption: RecentConsumptionLookup;
};

/** Takes the same number of queries for any number of vessels. */
export async function loadFleetState(
  db: Database,
  vesselIds: string[],
  timeZone: string,
  now: Date,
): Promise<FleetState> {
  const [
    allTanks,
    positions,
    openAlertCounts,
    bunkerSessions,
    getLatestSample,
    getRecentConsumption,
  ] = await Promise.all([
    listTanks(db, vesselIds),
    loadLatestPositions(db, vesselIds),
    countOpenAlerts(db, vesselIds),
    loadActiveBunkerSessions(db, vesselIds),
    loadLatestSamples(db, vesselIds),
    loadRecentConsumption(db, vesselIds, timeZone, now),
  ]);
  const tanks = group(allTanks, (tank) => tank.vessel_id);
  return {
    tanks,
    positions,
    openAlertCounts,
    bunkerSessions,
    getLatestSample,
    getRecentConsumption,
  };
}

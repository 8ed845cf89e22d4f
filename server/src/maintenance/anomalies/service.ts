import { sort } from 'd3-array';
import { listRecentAlerts } from '../../alerts/service.js';
import { loadEfficiencyDrift } from '../../consumption/efficiency/service.js';
import type { Database } from '../../db/database.js';
import type { Engine, Tank } from '../../equipment/schemas.js';
import { MS_PER_DAY } from '../../utils/time.js';
import type { VesselRow } from '../../vessels/queries.js';
import { detectEfficiencyDrift } from './efficiencyDrift.js';
import { summarizeEngineAlerts } from './engineAlerts.js';
import { detectHourCounterDecrease } from './hourCounterDecrease.js';
import { detectLevelDropToZero } from './levelDropToZero.js';
import {
  listSensorActivity,
  loadCandidateSteps,
  loadConstantLevels,
  loadConsumedFuelL,
} from './queries.js';
import type { Anomaly } from './schemas.js';
import { detectStaleSensor } from './staleSensor.js';
import { detectUnchangedLevel, findConstantTotalLevel } from './unchangedLevel.js';

const ANOMALY_WINDOW_MS = 7 * MS_PER_DAY;

/** Newest first. `db` must not be a transaction. */
export async function listAnomalies(
  db: Database,
  { vessel, tanks, engines }: { vessel: VesselRow; tanks: Tank[]; engines: Engine[] },
  now: Date,
): Promise<Anomaly[]> {
  const windowStart = new Date(now.getTime() - ANOMALY_WINDOW_MS);
  const engineIds = engines.map(({ id }) => id);
  const [alerts, sensors, steps, constantLevels, drift] = await Promise.all([
    listRecentAlerts(db, vessel.company_id, engineIds, windowStart),
    listSensorActivity(db, vessel.id),
    loadCandidateSteps(db, vessel.id, windowStart),
    loadConstantLevels(db, vessel.id, windowStart),
    loadEfficiencyDrift(db, vessel, now),
  ]);
  const constantTotal = findConstantTotalLevel(tanks, constantLevels);
  const consumedL = constantTotal ? await loadConsumedFuelL(db, vessel, constantTotal, now) : 0;

  const anomalies = [
    ...engines.flatMap((engine) => summarizeEngineAlerts(engine, alerts)),
    ...sensors.map((sensor) => detectStaleSensor(sensor, vessel.last_seen)),
    ...tanks.map((tank) => detectLevelDropToZero(tank, steps.get(tank.id) ?? [])),
    ...engines.map((engine) => detectHourCounterDecrease(engine, steps.get(engine.id) ?? [])),
    detectEfficiencyDrift(drift, vessel.last_seen),
    constantTotal && detectUnchangedLevel(tanks, constantTotal, consumedL),
  ].filter((anomaly) => anomaly !== null);
  return sort(anomalies, (anomaly) => -anomaly.occurred_at.getTime());
}

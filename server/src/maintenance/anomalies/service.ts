import { sort } from 'd3-array';
import { listRecentAlerts } from '../../alerts/service.js';
import type { Database } from '../../db/database.js';
import type { Engine, Tank } from '../../equipment/schemas.js';
import { MS_PER_DAY } from '../../utils/time.js';
import type { VesselRow } from '../../vessels/queries.js';
import { summarizeEngineAlerts } from './engineAlerts.js';
import { detectHourCounterDecrease } from './hourCounterDecrease.js';
import { detectLevelDropToZero } from './levelDropToZero.js';
import { listSensorActivity, loadCandidateSteps } from './queries.js';
import type { Anomaly } from './schemas.js';
import { detectStaleSensor } from './staleSensor.js';

const ANOMALY_WINDOW_MS = 7 * MS_PER_DAY;

/** Newest first. */
export async function listAnomalies(
  db: Database,
  { vessel, tanks, engines }: { vessel: VesselRow; tanks: Tank[]; engines: Engine[] },
  now: Date,
): Promise<Anomaly[]> {
  const windowStart = new Date(now.getTime() - ANOMALY_WINDOW_MS);
  const engineIds = engines.map(({ id }) => id);
  const [alerts, sensors, steps] = await Promise.all([
    listRecentAlerts(db, vessel.company_id, engineIds, windowStart),
    listSensorActivity(db, vessel.id),
    loadCandidateSteps(db, vessel.id, windowStart),
  ]);

  const anomalies = [
    ...engines.flatMap((engine) => summarizeEngineAlerts(engine, alerts)),
    ...sensors.map((sensor) => detectStaleSensor(sensor, vessel.last_seen)),
    ...tanks.map((tank) => detectLevelDropToZero(tank, steps.get(tank.id) ?? [])),
    ...engines.map((engine) => detectHourCounterDecrease(engine, steps.get(engine.id) ?? [])),
  ].filter((anomaly) => anomaly !== null);
  return sort(anomalies, (anomaly) => -anomaly.occurred_at.getTime());
}

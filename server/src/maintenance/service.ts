import type { Database } from '../db/database.js';
import { listEngines } from '../equipment/engines.js';
import { listTanks } from '../equipment/tanks.js';
import { getVessel } from '../vessels/queries.js';
import { listAnomalies } from './anomalies/service.js';
import { loadEngineSchedules } from './engineSchedules.js';
import type { Maintenance } from './schemas.js';

export async function getMaintenance(
  db: Database,
  companyId: string,
  vesselId: string,
  now: Date,
): Promise<Maintenance> {
  const vessel = await getVessel(db, companyId, vesselId);
  const [tanks, engines] = await Promise.all([
    listTanks(db, [vesselId]),
    listEngines(db, [vesselId]),
  ]);
  const [schedules, anomalies] = await Promise.all([
    loadEngineSchedules(db, vesselId, engines, now),
    listAnomalies(db, { vessel, tanks, engines }, now),
  ]);
  return { engines: schedules, anomalies, density_kg_m3: vessel.density_kg_m3 };
}

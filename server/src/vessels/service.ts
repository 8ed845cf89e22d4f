import type { Database } from '../db/database.js';
import { enqueueJob } from '../jobs/job.js';
import { purgeReadingsJob } from '../readings/purgeJob.js';
import { FUEL_PROPERTIES } from './fuelTypes.js';
import { lockVessel } from './queries.js';
import type { NewVessel, Vessel } from './schemas.js';

export function createVessel(db: Database, companyId: string, input: NewVessel): Promise<Vessel> {
  const density = input.density_kg_m3 ?? FUEL_PROPERTIES[input.fuel_type].defaultDensityKgM3;

  return db.transaction().execute(async (transaction) => {
    const vessel = await transaction
      .insertInto('vessels')
      .values({ ...input, company_id: companyId, density_kg_m3: density })
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('sensors')
      .values({ vessel_id: vessel.id, kind: 'position' })
      .execute();
    return vessel;
  });
}

/** A new `fuel_type` without `density_kg_m3` takes that fuel's default density. */
export function updateVessel(
  db: Database,
  companyId: string,
  vesselId: string,
  changes: Partial<NewVessel>,
): Promise<Vessel> {
  return db.transaction().execute(async (transaction) => {
    const vessel = await lockVessel(transaction, companyId, vesselId);
    const fuelType = changes.fuel_type ?? vessel.fuel_type;
    const impliedDensity =
      fuelType === vessel.fuel_type
        ? vessel.density_kg_m3
        : FUEL_PROPERTIES[fuelType].defaultDensityKgM3;

    return transaction
      .updateTable('vessels')
      .set({ ...changes, density_kg_m3: changes.density_kg_m3 ?? impliedDensity })
      .where('id', '=', vesselId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Deletes the vessel with its child rows and queues the purge of its readings. */
export async function deleteVessel(
  transaction: Database,
  companyId: string,
  vesselId: string,
): Promise<void> {
  await lockVessel(transaction, companyId, vesselId);
  const sensors = await transaction
    .selectFrom('sensors')
    .select('id')
    .where('vessel_id', '=', vesselId)
    .execute();
  await transaction.deleteFrom('vessels').where('id', '=', vesselId).execute();
  await enqueueJob(transaction, purgeReadingsJob, { sensorIds: sensors.map(({ id }) => id) });
}

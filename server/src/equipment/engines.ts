import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import type { Engines, SensorKind } from '../db/tables.js';
import { createNotFoundError } from '../http/problems.js';
import { lockVessel, selectVesselIds } from '../vessels/queries.js';
import type { NewEngine } from './schemas.js';

const ENGINE_SENSOR_KINDS: SensorKind[] = ['engine_flow', 'engine_hours', 'engine_temp'];

type EngineRow = Selectable<Engines>;

/** Omits removed engines. */
export function listEngines(db: Database, vesselIds: string[]): Promise<EngineRow[]> {
  return db
    .selectFrom('engines')
    .selectAll()
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('removed_at', 'is', null)
    .orderBy('created_at')
    .execute();
}

export function createEngine(
  db: Database,
  companyId: string,
  vesselId: string,
  input: NewEngine,
): Promise<EngineRow> {
  return db.transaction().execute(async (transaction) => {
    await lockVessel(transaction, companyId, vesselId);
    const engine = await transaction
      .insertInto('engines')
      .values({ ...input, vessel_id: vesselId })
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('sensors')
      .values(ENGINE_SENSOR_KINDS.map((kind) => ({ vessel_id: vesselId, kind, ref_id: engine.id })))
      .execute();
    return engine;
  });
}

export function updateEngine(
  db: Database,
  companyId: string,
  engineId: string,
  changes: Updateable<Engines>,
): Promise<EngineRow> {
  // Setting `id` keeps the statement valid when `changes` is empty.
  return db
    .updateTable('engines')
    .set({ ...changes, id: engineId })
    .where('id', '=', engineId)
    .where('vessel_id', 'in', selectVesselIds(db, companyId))
    .where('removed_at', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('engine', engineId));
}

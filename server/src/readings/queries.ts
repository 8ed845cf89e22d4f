import type { NotNull } from 'kysely';
import type { Database } from '../db/database.js';
import { toAnyOperand, toEpochMs } from '../db/expressions.js';
import type { SensorKind } from '../db/tables.js';
import type { Sample } from './types.js';

export type LatestSampleLookup = (kind: SensorKind, refId: string) => Sample | undefined;

/** Loads the newest sample of every tank and engine sensor of `vesselIds` in one query. */
export async function loadLatestSamples(
  db: Database,
  vesselIds: string[],
): Promise<LatestSampleLookup> {
  const rows = await db
    .selectFrom('latest_readings')
    .select(['kind', 'ref_id', 'value', toEpochMs('ts').as('timestampMs')])
    .where('vessel_id', '=', toAnyOperand(vesselIds))
    .where('value', 'is not', null)
    .$narrowType<{ value: NotNull }>()
    .execute();

  const samples = new Map(rows.map((row) => [`${row.kind}:${row.ref_id}`, row]));
  return (kind, refId) => samples.get(`${kind}:${refId}`);
}

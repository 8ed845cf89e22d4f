import type { NotNull } from 'kysely';
import type { Database } from '../db/database.js';
import { toEpochMs } from '../db/expressions.js';
import type { SensorKind } from '../db/tables.js';
import type { Sample } from '../readings/types.js';

/** Returns the newest reading of a tank's or engine's sensor, up to `notAfter` unless that is null. */
export function findLatestSample(
  db: Database,
  kind: SensorKind,
  refId: string,
  notAfter: Date | null,
): Promise<Sample | undefined> {
  const sensorId = db
    .selectFrom('sensors')
    .select('id')
    .where('ref_id', '=', refId)
    .where('kind', '=', kind);
  const query = db
    .selectFrom('readings')
    .select(['value', toEpochMs('ts').as('timestampMs')])
    .where('sensor_id', '=', sensorId)
    .orderBy('ts', 'desc')
    .limit(1)
    .$narrowType<{ value: NotNull }>();
  return (notAfter ? query.where('ts', '<=', notAfter) : query).executeTakeFirst();
}

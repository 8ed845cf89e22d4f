import { range as listSteps } from 'd3-array';
import { sql } from 'kysely';
import { BUCKET_MS } from '../../consumption/rollups/rollup.js';
import type { Database } from '../../db/database.js';
import { toAnyOperand } from '../../db/expressions.js';
import { prepareStatement } from '../../db/preparedStatements.js';
import { floorTimestamp, type TimeRange, type VesselRange } from '../../readings/timeRanges.js';
import type { Reading } from '../../readings/types.js';

/** Bounds the history that one evaluation loads. */
const MAX_BATCH_DURATION = '28 days';

/** The range that encloses some of a vessel's unchecked buckets, with their revisions. */
export type UncheckedBatch = VesselRange & { revisions: string[] };

/** The arguments are placeholders, so that ingestion can embed this in its own statement. */
export function buildMarkBucketsSql(vesselId: string, bucketStartsMs: string): string {
  return `INSERT INTO unchecked_buckets (vessel_id, start_at)
    SELECT ${vesselId}, to_timestamp(start_ms / 1000) FROM unnest(${bucketStartsMs}::float8[]) AS start_ms
    ON CONFLICT (vessel_id, start_at) DO UPDATE SET revision = DEFAULT`;
}

/** Returns the distinct start times of the buckets that hold a level or flow of `readings`. */
export function listAffectedBuckets(readings: Reading[]): number[] {
  const bucketStartsMs = readings
    .filter(({ sensor }) => sensor.kind === 'tank_level' || sensor.kind === 'engine_flow')
    .map((reading) => floorTimestamp(reading.timestampMs, BUCKET_MS));
  return [...new Set(bucketStartsMs)];
}

const upsertBuckets = prepareStatement('upsert_unchecked_buckets', buildMarkBucketsSql('$1', '$2'));

/** Queues `range` for loss detection. Ingestion does this for the readings that it stores. */
export async function markRangeUnchecked(
  db: Database,
  vesselId: string,
  { startMs, endMs }: TimeRange,
): Promise<void> {
  const bucketStartsMs = listSteps(floorTimestamp(startMs, BUCKET_MS), endMs, BUCKET_MS);
  await upsertBuckets(db, [vesselId, bucketStartsMs]);
}

/** Oldest first. A bucket is left out until the vessel has a reading at or after its end. */
export function listUncheckedBatches(db: Database): Promise<UncheckedBatch[]> {
  const startMs = sql<number>`date_part('epoch', start_at) * 1000`;
  const endMs = sql<number>`${startMs} + ${BUCKET_MS}`;
  return db
    .selectFrom('unchecked_buckets')
    .innerJoin('vessels', 'vessels.id', 'vessel_id')
    .select([
      'vessel_id as vesselId',
      sql<number>`min(${startMs})`.as('startMs'),
      sql<number>`max(${endMs})`.as('endMs'),
      sql<string[]>`array_agg(revision)`.as('revisions'),
    ])
    .where('last_seen', '>=', sql<Date>`to_timestamp((${endMs}) / 1000)`)
    .groupBy(['vessel_id', sql`date_bin(${MAX_BATCH_DURATION}, start_at, 'epoch')`])
    .orderBy('startMs')
    .execute();
}

/** Keeps the buckets that were marked again after `batch` was listed. */
export async function markBatchChecked(db: Database, batch: UncheckedBatch): Promise<void> {
  await db
    .deleteFrom('unchecked_buckets')
    .where('vessel_id', '=', batch.vesselId)
    .where('revision', '=', toAnyOperand(batch.revisions))
    .execute();
}

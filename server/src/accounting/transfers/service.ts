import { sum } from 'd3-array';
import { getDisplayName, type MemberSession } from '../../auth/sessions.js';
import type { Database } from '../../db/database.js';
import { fetchPage, type Page, type PageQuery } from '../../http/pagination.js';
import { createFieldError, createNotFoundError, ProblemError } from '../../http/problems.js';
import { MAX_CLOCK_LEAD_MS } from '../../ingest/timestamps.js';
import { MIN_REPORT_DATE } from '../../reports/schemas.js';
import { roundQuantity } from '../../utils/quantities.js';
import { MS_PER_HOUR } from '../../utils/time.js';
import { getVessel, lockVessel, selectVesselIds } from '../../vessels/queries.js';
import { markRangeUnchecked } from '../losses/uncheckedBuckets.js';
import { toTimeRange } from '../ranges.js';
import { MAX_TRANSFER_DURATION_H, type NewTransfer, type Transfer } from './schemas.js';

export async function listTransfers(
  db: Database,
  companyId: string,
  vesselId: string,
  pageQuery: PageQuery,
): Promise<Page<Transfer>> {
  await getVessel(db, companyId, vesselId);
  const query = db.selectFrom('transfers').selectAll().where('vessel_id', '=', vesselId);
  return fetchPage(query, { table: 'transfers', timeColumn: 'started_at' }, pageQuery);
}

export function recordTransfer(
  db: Database,
  { company, user }: Pick<MemberSession, 'company' | 'user'>,
  vesselId: string,
  input: NewTransfer,
  now: Date,
): Promise<Transfer> {
  const transfer = { ...input, volume_m3: roundQuantity(input.volume_m3) };
  return db.transaction().execute(async (transaction) => {
    await lockVessel(transaction, company.id, vesselId);
    assertValidTimes(transfer, now);
    await assertWithinCapacity(transaction, vesselId, transfer.volume_m3);
    await assertNotRecorded(transaction, vesselId, transfer);

    return transaction
      .insertInto('transfers')
      .values({
        ...transfer,
        vessel_id: vesselId,
        recorded_by: user.id,
        recorded_by_name: getDisplayName(user),
        recorded_at: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Also queues the transfer's time for loss detection, because its fuel is now unaccounted for. */
export function deleteTransfer(db: Database, companyId: string, transferId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const transfer = await transaction
      .selectFrom('transfers')
      .selectAll()
      .where('id', '=', transferId)
      .where('vessel_id', 'in', selectVesselIds(transaction, companyId))
      .executeTakeFirstOrThrow(() => createNotFoundError('transfer', transferId));
    await lockVessel(transaction, companyId, transfer.vessel_id);
    await transaction.deleteFrom('transfers').where('id', '=', transferId).execute();
    await markRangeUnchecked(transaction, transfer.vessel_id, toTimeRange(transfer));
  });
}

function assertValidTimes({ started_at, ended_at }: NewTransfer, now: Date): void {
  if (started_at.getTime() > now.getTime() + MAX_CLOCK_LEAD_MS) {
    const message = `Expected a time up to ${now.toISOString()}`;
    throw createFieldError('future_timestamp', 'started_at', message);
  }
  if (started_at < new Date(MIN_REPORT_DATE)) {
    throw createFieldError('invalid_value', 'started_at', `Expected ${MIN_REPORT_DATE} or later`);
  }
  if (ended_at <= started_at) {
    throw createFieldError('end_before_start', 'ended_at', 'Expected a time after started_at');
  }
  if (ended_at.getTime() - started_at.getTime() > MAX_TRANSFER_DURATION_H * MS_PER_HOUR) {
    const message = `Expected at most ${MAX_TRANSFER_DURATION_H} hours after started_at`;
    throw createFieldError('transfer_too_long', 'ended_at', message);
  }
}

/** Catches litres that were entered as m³. Removed tanks count, as the transfer may predate that. */
async function assertWithinCapacity(
  db: Database,
  vesselId: string,
  volumeM3: number,
): Promise<void> {
  const tanks = await db
    .selectFrom('tanks')
    .select('capacity_m3')
    .where('vessel_id', '=', vesselId)
    .execute();
  const capacityM3 = roundQuantity(sum(tanks, (tank) => tank.capacity_m3));
  if (tanks.length > 0 && volumeM3 > capacityM3) {
    const message = `${volumeM3} exceeds the tanks' total capacity_m3 (${capacityM3})`;
    throw createFieldError('transfer_exceeds_capacity', 'volume_m3', message);
  }
}

/** A retry after a lost response would otherwise count the fuel twice. */
async function assertNotRecorded(
  db: Database,
  vesselId: string,
  transfer: NewTransfer,
): Promise<void> {
  const duplicate = await db
    .selectFrom('transfers')
    .select('id')
    .where((builder) => builder.and({ ...transfer, vessel_id: vesselId }))
    .executeTakeFirst();
  if (duplicate) {
    const detail = `Transfer ${duplicate.id} has the same volume_m3, recipient and times`;
    throw new ProblemError(409, 'duplicate_transfer', detail);
  }
}

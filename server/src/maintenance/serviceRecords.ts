import { rearmServiceDue } from '../alerts/ruleState.js';
import { getDisplayName, type MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import { updateEngine } from '../equipment/engines.js';
import { findLatestSample } from '../equipment/samples.js';
import { createFieldError, createNotFoundError } from '../http/problems.js';
import { MAX_CLOCK_LEAD_MS } from '../ingest/timestamps.js';
import type { Sample } from '../readings/types.js';
import { MS_PER_HOUR } from '../utils/time.js';
import { lockVessel, selectVesselIds, type VesselRow } from '../vessels/queries.js';
import type { NewServiceRecord, ServiceRecord } from './schemas.js';
import { COUNTER_TOLERANCE_H } from './serviceProgress.js';

/** Newest first. */
export function listServiceRecords(db: Database, engineIds: string[]): Promise<ServiceRecord[]> {
  return db
    .selectFrom('service_records')
    .selectAll()
    .where('engine_id', '=', toAnyOperand(engineIds))
    .orderBy('performed_at', 'desc')
    .orderBy('created_at', 'desc')
    .execute();
}

/** Starts a new service cycle, unless the engine already has a later service on record. */
export function recordService(
  db: Database,
  { company, user }: MemberSession,
  engineId: string,
  input: NewServiceRecord,
  now: Date,
): Promise<ServiceRecord> {
  return db.transaction().execute(async (transaction) => {
    const vessel = await lockVesselOfEngine(transaction, company.id, engineId);
    const performedAt = resolveServiceTime(input, now);
    const counter = await findLatestSample(
      transaction,
      'engine_hours',
      engineId,
      input.performed_at ?? null,
    );

    const record = await transaction
      .insertInto('service_records')
      .values({
        engine_id: engineId,
        running_hours: resolveServiceHours(input, performedAt, counter),
        performed_at: performedAt,
        description: input.description || null,
        recorded_by: user.id,
        recorded_by_name: getDisplayName(user),
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    const [latestRecord] = await listServiceRecords(transaction, [engineId]);
    if (latestRecord?.id === record.id) {
      const changes = { hours_at_last_service: record.running_hours };
      await updateEngine(transaction, company.id, engineId, changes);
      await rearmServiceDue(transaction, vessel, engineId);
    }
    return record;
  });
}

async function lockVesselOfEngine(
  transaction: Database,
  companyId: string,
  engineId: string,
): Promise<VesselRow> {
  const engine = await transaction
    .selectFrom('engines')
    .select('vessel_id')
    .where('id', '=', engineId)
    .where('vessel_id', 'in', selectVesselIds(transaction, companyId))
    .where('removed_at', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('engine', engineId));
  return lockVessel(transaction, companyId, engine.vessel_id);
}

function resolveServiceTime(input: NewServiceRecord, now: Date): Date {
  const performedAt = input.performed_at ?? now;
  if (performedAt.getTime() - now.getTime() > MAX_CLOCK_LEAD_MS) {
    const message = `${performedAt.toISOString()} is in the future`;
    throw createFieldError('future_timestamp', 'performed_at', message);
  }
  return performedAt > now ? now : performedAt;
}

/** Rejects hours that the counter cannot have reached, since they would suppress `service_due`. */
function resolveServiceHours(
  input: NewServiceRecord,
  performedAt: Date,
  counter: Sample | undefined,
): number {
  const runningHours = input.running_hours ?? counter?.value;
  if (runningHours === undefined) {
    const message = 'Required, because the engine had reported no hours by performed_at';
    throw createFieldError('running_hours_required', 'running_hours', message);
  }
  if (!counter) return runningHours;

  const hoursSinceReading = (performedAt.getTime() - counter.timestampMs) / MS_PER_HOUR;
  if (runningHours > counter.value + hoursSinceReading + COUNTER_TOLERANCE_H) {
    const message = `${runningHours} exceeds the hour counter, which read ${counter.value}`;
    throw createFieldError('running_hours_above_counter', 'running_hours', message);
  }
  return runningHours;
}

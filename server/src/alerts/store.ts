import type { Database } from '../db/database.js';
import { enqueueJob } from '../jobs/job.js';
import { formatAlertMessage } from './messages.js';
import { dispatchAlertJob } from './notifications.js';
import type { AlertContent } from './schemas.js';

export type NewAlert = AlertContent & {
  vessel_id: string;
  ref_id: string | null;
  occurred_at: Date;
  /** These two are set when the alert starts with several merged episodes. */
  last_occurred_at?: Date;
  occurrence_count?: number;
};

/** Inserts the alert and queues its notifications. Both exist only if `transaction` commits. */
export async function raiseAlert(transaction: Database, alert: NewAlert, now: Date): Promise<void> {
  const { id } = await transaction
    .insertInto('alerts')
    .values({
      last_occurred_at: alert.occurred_at,
      ...alert,
      company_id: transaction
        .selectFrom('vessels')
        .select('company_id')
        .where('id', '=', alert.vessel_id),
      message: formatAlertMessage(alert),
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, dispatchAlertJob, { alertId: id });
}

/** Updates the alert of `kind` and `ref_id` without notifying. Returns false when none exists. */
export async function reviseAlert(
  transaction: Database,
  revision: AlertContent & { ref_id: string },
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('alerts')
    .set({ details: revision.details, message: formatAlertMessage(revision) })
    .where('ref_id', '=', revision.ref_id)
    .where('kind', '=', revision.kind)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Notifications that are still queued for the alert are not sent. */
export async function deleteAlert(
  transaction: Database,
  kind: AlertContent['kind'],
  refId: string,
): Promise<void> {
  await transaction
    .deleteFrom('alerts')
    .where('ref_id', '=', refId)
    .where('kind', '=', kind)
    .execute();
}

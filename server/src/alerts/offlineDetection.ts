import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import { lockVesselIfExists } from '../vessels/queries.js';
import { OFFLINE_AFTER_MS } from '../vessels/status.js';
import { evaluateOffline } from './rules/offline.js';
import { getRuleState, saveRuleState } from './ruleState.js';
import { raiseAlert } from './store.js';

/** Raises an alert for each vessel that is offline at `now` and has none for this outage. */
export async function raiseOfflineAlerts(db: Database, now: Date): Promise<void> {
  const candidates = await db
    .selectFrom('vessels')
    .select('id')
    .where('last_seen', '<', new Date(now.getTime() - OFFLINE_AFTER_MS))
    .where(sql`alert_rule_state -> 'offline'`, 'is', null)
    .execute();

  for (const { id } of candidates) {
    await db.transaction().execute((transaction) => raiseOfflineAlert(transaction, id, now));
  }
}

/** Evaluates under the lock, because a post or another process may have changed the vessel. */
async function raiseOfflineAlert(
  transaction: Database,
  vesselId: string,
  now: Date,
): Promise<void> {
  const vessel = await lockVesselIfExists(transaction, vesselId);
  if (!vessel?.last_seen) return;

  const ruleState = getRuleState(vessel);
  const { state, alert } = evaluateOffline(ruleState.offline, vessel.last_seen, now);
  if (!alert) return;

  const offlineSince = new Date(vessel.last_seen.getTime() + OFFLINE_AFTER_MS);
  await saveRuleState(transaction, vesselId, { ...ruleState, offline: state });
  await raiseAlert(
    transaction,
    { ...alert, vessel_id: vesselId, ref_id: null, occurred_at: offlineSince },
    now,
  );
}

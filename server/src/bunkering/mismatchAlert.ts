import { evaluateBunkerMismatch } from '../alerts/rules/bunkerMismatch.js';
import { raiseAlert, reviseAlert } from '../alerts/store.js';
import type { Database } from '../db/database.js';
import { calculateConversion } from './conversion.js';
import { calculateDeliveredM3 } from './levels.js';
import type { BunkerSessionRow } from './queries.js';
import { listSessionTanks } from './sessionTanks.js';

/**
 * Updates a completed session's alert to its stored figures, or raises the alert when the delivery
 * is short and has none. Requires the vessel's lock.
 */
export async function syncMismatchAlert(
  transaction: Database,
  session: BunkerSessionRow,
  now: Date,
): Promise<void> {
  if (session.status !== 'completed') return;

  const deliveredM3 = calculateDeliveredM3(await listSessionTanks(transaction, session.id));
  const mismatch = evaluateBunkerMismatch(session.declared_m3, deliveredM3);
  const alert = {
    kind: 'bunker_mismatch' as const,
    vessel_id: session.vessel_id,
    ref_id: session.id,
    occurred_at: session.ended_at ?? now,
    details: {
      port: session.port,
      declared_m3: session.declared_m3,
      delivered_m3: deliveredM3,
      mismatch_pct: mismatch.mismatch_pct,
      is_short_delivery: mismatch.is_short_delivery,
      tonnes_per_m3: calculateConversion(session).tonnes_per_m3,
    },
  };

  const hasAlert = await reviseAlert(transaction, alert);
  if (!hasAlert && mismatch.is_short_delivery) await raiseAlert(transaction, alert, now);
}

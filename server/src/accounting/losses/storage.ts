import { sum } from 'd3-array';
import { raiseAlert, reviseAlert } from '../../alerts/store.js';
import type { Database } from '../../db/database.js';
import { encloseRanges } from '../../readings/timeRanges.js';
import { roundQuantity } from '../../utils/quantities.js';
import type { Episode } from './episodes.js';
import { findPositionAt } from './queries.js';

/** Stores the episode and raises or revises its alert. Requires the vessel's lock. */
export async function saveEpisode(
  transaction: Database,
  vesselId: string,
  { storedLoss, decreases }: Episode,
  now: Date,
): Promise<void> {
  const { startMs, endMs } = encloseRanges(decreases);
  const lossM3 = sum(decreases, (decrease) => decrease.lossM3);
  const transferredM3 = sum(decreases, (decrease) => decrease.transferredM3);
  const values = {
    started_at: new Date(startMs),
    ended_at: new Date(endMs),
    outflow_m3: roundQuantity(lossM3 + transferredM3),
    tolerance_m3: roundQuantity(Math.min(...decreases.map((decrease) => decrease.toleranceM3))),
  };

  // A transfer hides the levels around it, so figures from before it was recorded are more precise.
  const isSameOutflow =
    storedLoss && Math.abs(storedLoss.outflow_m3 - values.outflow_m3) <= values.tolerance_m3;
  if (isSameOutflow && transferredM3 > 0) return;

  const { id } = await transaction
    .insertInto('fuel_losses')
    .values({ ...values, id: storedLoss?.id, vessel_id: vesselId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returning('id')
    .executeTakeFirstOrThrow();

  const position = await findPositionAt(transaction, vesselId, startMs);
  const alert = {
    kind: 'fuel_loss' as const,
    vessel_id: vesselId,
    ref_id: id,
    occurred_at: values.started_at,
    details: {
      loss_m3: roundQuantity(lossM3),
      started_at: values.started_at.toISOString(),
      ended_at: values.ended_at.toISOString(),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
    },
  };
  if (storedLoss) await reviseAlert(transaction, alert);
  else await raiseAlert(transaction, alert, now);
}

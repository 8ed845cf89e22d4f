import { sum } from 'd3-array';
import type { TimeRange } from '../../readings/timeRanges.js';
import { roundQuantity } from '../../utils/quantities.js';
import { calculateElapsedFraction, hasOverlap, mergeRanges } from '../ranges.js';
import type { FuelRecords } from '../records.js';
import { METER_ERROR_FRACTION } from '../tolerance.js';
import { padRecord } from './adjustedSeries.js';
import type { StoredLoss } from './queries.js';
import type { Explanation } from './schemas.js';

/**
 * Subtracts today's `records` from the loss's outflow. `nearbyLosses` includes `loss`; a transfer
 * that covers several of them is divided in proportion to their outflows.
 */
export function explainLoss(
  loss: StoredLoss,
  nearbyLosses: StoredLoss[],
  records: FuelRecords,
): Explanation {
  const transfers = records.transfers.filter((transfer) => coversLoss(transfer, loss));
  const transferredM3 = roundQuantity(
    sum(transfers, (transfer) => {
      const coveredLosses = nearbyLosses.filter((other) => coversLoss(transfer, other));
      return (
        (transfer.volume_m3 * loss.outflow_m3) / sum(coveredLosses, (other) => other.outflow_m3)
      );
    }),
  );
  const remainingM3 = Math.max(0, loss.outflow_m3 - transferredM3);

  // A level change during a bunker session is part of its received volume.
  const deliveries = records.deliveries.filter((delivery) => coversLoss(delivery, loss));
  const bunkeringFraction = sum(
    mergeRanges(deliveries.map(padRecord)),
    ({ startMs, endMs }) =>
      calculateElapsedFraction(loss, endMs) - calculateElapsedFraction(loss, startMs),
  );
  const bunkeringM3 = roundQuantity(remainingM3 * bunkeringFraction);

  const unexplainedM3 = roundQuantity(Math.max(0, remainingM3 - bunkeringM3));
  const toleranceM3 = Math.max(loss.tolerance_m3, METER_ERROR_FRACTION * transferredM3);
  const sessions = new Map(deliveries.map((delivery) => [delivery.sessionId, delivery]));
  return {
    transferred_m3: transferredM3,
    during_bunkering_m3: bunkeringM3,
    unexplained_m3: unexplainedM3,
    is_explained: unexplainedM3 < toleranceM3,
    transfers,
    bunker_sessions: [...sessions].map(([id, { port, sessionStartedAt }]) => ({
      id,
      port,
      started_at: sessionStartedAt,
    })),
  };
}

function coversLoss(record: TimeRange, loss: TimeRange): boolean {
  return hasOverlap(padRecord(record), loss);
}

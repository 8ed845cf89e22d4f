import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import { MAX_READING_GAP_MS } from '../readings/flow.js';
import type { TimeRange } from '../readings/timeRanges.js';
import { toTimeRange } from './ranges.js';
import type { Transfer } from './transfers/schemas.js';

/**
 * One tank's part in a bunker session. It starts when its start level was read, at most
 * MAX_READING_GAP_MS before the session. An active one has no end level and ends at Infinity.
 */
export type Delivery = TimeRange & {
  sessionId: string;
  sessionStartedAt: Date;
  port: string;
  tankId: string;
  startLevelM3: number;
  endLevelM3: number | null;
};

export type TimedTransfer = Transfer & TimeRange;

/** The movements of fuel on and off a vessel that its users recorded. */
export type FuelRecords = { deliveries: Delivery[]; transfers: TimedTransfer[] };

const DELIVERY_START_SQL = `greatest(
  least(started_at, start_level_ts), started_at - interval '${MAX_READING_GAP_MS} ms'
)`;

/** A leading gateway clock times the end level after the session's end. */
const DELIVERY_END_SQL = `coalesce(greatest(ended_at, end_level_ts), 'infinity')`;

const selectDeliveries = prepareStatement<Delivery>(
  'select_deliveries',
  `SELECT session_id AS "sessionId", started_at AS "sessionStartedAt", port, tank_id AS "tankId",
    start_level_m3 AS "startLevelM3", end_level_m3 AS "endLevelM3",
    round(date_part('epoch', ${DELIVERY_START_SQL}) * 1000) AS "startMs",
    round(date_part('epoch', ${DELIVERY_END_SQL}) * 1000) AS "endMs"
  FROM bunker_sessions JOIN bunker_session_tanks ON session_id = id
  WHERE vessel_id = $1 AND status != 'cancelled'
    AND ${DELIVERY_END_SQL} > $2 AND started_at < $3
  ORDER BY started_at`,
);

/** Loads the records that overlap `range`, oldest first, without cancelled bunker sessions. */
export async function loadFuelRecords(
  db: Database,
  vesselId: string,
  range: TimeRange,
): Promise<FuelRecords> {
  const [start, end] = [new Date(range.startMs), new Date(range.endMs)];
  const [deliveries, transfers] = await Promise.all([
    selectDeliveries(db, [vesselId, start, end]),
    db
      .selectFrom('transfers')
      .selectAll()
      .where('vessel_id', '=', vesselId)
      .where('ended_at', '>', start)
      .where('started_at', '<', end)
      .orderBy('started_at')
      .execute(),
  ]);
  return {
    deliveries,
    transfers: transfers.map((transfer) => ({ ...transfer, ...toTimeRange(transfer) })),
  };
}

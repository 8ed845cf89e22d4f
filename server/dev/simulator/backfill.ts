import { detectFuelLosses } from '../../src/accounting/losses/detection.js';
import { raiseOfflineAlerts } from '../../src/alerts/offlineDetection.js';
import { acknowledgeAlert } from '../../src/alerts/service.js';
import { refreshRollups } from '../../src/consumption/rollups/refresh.js';
import type { Database } from '../../src/db/database.js';
import { ingestRecords } from '../../src/ingest/service.js';
import { hashSecret } from '../../src/utils/secrets.js';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/utils/time.js';
import { advanceFleet } from './advance.js';
import { createRandomSource } from './random.js';
import type { SimulatedVessel } from './state.js';
import { listSimulatedVessels } from './store.js';

const MAX_OPEN_ALERT_AGE_MS = 3 * MS_PER_DAY;

/**
 * Ingests the history that the fleet lacks at `now`, as if each record had arrived on time. Call
 * it before the job worker starts, which would report the gap as an outage.
 */
export async function backfillFleet(db: Database, now: Date): Promise<void> {
  await advanceFleet(db, now, ({ deviceKey, timestampMs }, records) =>
    ingestRecords(
      { db, now: new Date(timestampMs), deviceKeyHash: hashSecret(deviceKey) },
      records,
    ),
  );

  const vessels = await listSimulatedVessels(db);
  const history = { startMs: 0, endMs: now.getTime() };
  await Promise.all([
    ...vessels.map((vessel) => refreshRollups(db, [vessel.id], history)),
    detectFuelLosses(db, now),
    raiseOfflineAlerts(db, now),
  ]);
  for (const vessel of vessels) await backdateAlerts(db, vessel, now);
}

/** Dates new alerts at their occurrence, cancels their notifications and acknowledges old ones. */
async function backdateAlerts(db: Database, vessel: SimulatedVessel, now: Date): Promise<void> {
  const alerts = await db
    .updateTable('alerts')
    .set((builder) => ({ created_at: builder.ref('occurred_at'), notifications_queued: true }))
    .where('vessel_id', '=', vessel.id)
    .where('notifications_queued', '=', false)
    .returning(['id', 'occurred_at'])
    .execute();

  for (const alert of alerts) {
    const occurredMs = alert.occurred_at.getTime();
    if (now.getTime() - occurredMs <= MAX_OPEN_ALERT_AGE_MS) continue;

    const getRandom = createRandomSource(vessel.serial, 'alert', occurredMs - vessel.epochMs);
    const acknowledgedAt = new Date(occurredMs + getRandom(5, 90) * MS_PER_MINUTE);
    await acknowledgeAlert(db, vessel.operator, alert.id, acknowledgedAt);
  }
}

import type { Database } from '../../src/db/database.js';
import { ProblemError } from '../../src/http/problems.js';
import { MAX_RECORDS_PER_BATCH } from '../../src/ingest/schemas.js';
import { floorTimestamp } from '../../src/readings/timeRanges.js';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/time.js';
import type { GatewayRecord } from './apiClient.js';
import { applySessionStatus } from './bunkering.js';
import { enterPhase, hasOperatorAction } from './operations.js';
import { simulatePhase } from './simulation.js';
import type { SimulatedVessel } from './state.js';
import { deleteSimulatedVessel, listSimulatedVessels, saveSimulatedVessel } from './store.js';
import { iteratePhases } from './voyages.js';

/** These keep a stale vessel's newest reading between 15 and 45 minutes old. */
const STALE_LINK_DELAY_MS = 15 * MS_PER_MINUTE;
const STALE_LINK_INTERVAL_MS = 30 * MS_PER_MINUTE;

/** An offline vessel's last reading is this long before the epoch. */
const OUTAGE_LEAD_MS = 5.5 * MS_PER_HOUR;

type RecordSender = (vessel: SimulatedVessel, records: GatewayRecord[]) => Promise<unknown>;

/** Continues every simulated vessel from its stored state up to `now`. */
export async function advanceFleet(
  db: Database,
  now: Date,
  sendRecords: RecordSender,
): Promise<void> {
  const vessels = await listSimulatedVessels(db);
  await Promise.all(
    vessels.map(async (vessel) => {
      try {
        await advanceVessel(db, vessel, getTransmissionEnd(vessel, now), sendRecords);
      } catch (error) {
        const isDeviceRevoked =
          error instanceof ProblemError && error.code === 'invalid_device_key';
        if (!isDeviceRevoked) throw error;
        await deleteSimulatedVessel(db, vessel.id);
      }
    }),
  );
}

/** Returns the time up to which the vessel's gateway has sent its records. */
function getTransmissionEnd({ link, epochMs }: SimulatedVessel, now: Date): number {
  if (link === 'online') return now.getTime();
  if (link === 'offline') return epochMs - OUTAGE_LEAD_MS;
  return floorTimestamp(now.getTime() - STALE_LINK_DELAY_MS, STALE_LINK_INTERVAL_MS);
}

async function advanceVessel(
  db: Database,
  storedVessel: SimulatedVessel,
  untilMs: number,
  sendRecords: RecordSender,
): Promise<void> {
  let vessel = await applySessionStatus(db, storedVessel);
  const pendingRecords: GatewayRecord[] = [];

  async function flushRecords(): Promise<void> {
    while (pendingRecords.length > 0) {
      await sendRecords(vessel, pendingRecords.splice(0, MAX_RECORDS_PER_BATCH));
    }
  }

  const phases = iteratePhases(vessel, vessel.epochMs, vessel.timestampMs);
  let phase = phases.next().value;
  for (const nextPhase of phases) {
    const result = simulatePhase(vessel, phase, nextPhase, untilMs);
    vessel = result.vessel;
    pendingRecords.push(...result.records);
    if (vessel.timestampMs < nextPhase.startMs) break;

    // Saving after an action keeps a restart from repeating it.
    const isCheckpoint = hasOperatorAction(vessel, nextPhase);
    if (isCheckpoint) await flushRecords();
    vessel = await enterPhase(db, vessel, nextPhase);
    if (isCheckpoint) await saveSimulatedVessel(db, vessel);
    phase = nextPhase;
  }
  await flushRecords();
  await saveSimulatedVessel(db, vessel);
}

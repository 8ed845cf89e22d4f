import { extent } from 'd3-array';
import type { GatewayReading } from '../../src/ingest/schemas.js';
import { postBatch, type ApiClient } from '../simulator/apiClient.js';
import type { Column } from './columns.js';
import type { Recording, Row } from './recording.js';
import {
  addMissingEquipment,
  findOrCreateVessel,
  replaceDevice,
  type ReplayVessel,
} from './vessel.js';

/** Keeps a batch of the widest records under the 5 MB limit. */
const BATCH_RECORD_COUNT = 250;

type ReplayOptions = {
  vesselName: string;
  /** Shifts every timestamp so that the recording ends at this time. */
  endTime?: Date;
  onProgress?: (postedRecordCount: number) => void;
};

export type ReplayResult = {
  storedCount: number;
  duplicateCount: number;
  /** The records that the server rejected and the readings that it skipped. */
  failures: { lineNumber: number | undefined; code: string }[];
};

/** Posts `recording` to the vessel named `vesselName`, which it creates and equips if necessary. */
export async function replayRecording(
  client: ApiClient,
  recording: Recording,
  { vesselName, endTime, onProgress }: ReplayOptions,
): Promise<ReplayResult> {
  const vessel = await findOrCreateVessel(client, vesselName);
  const shiftMs = endTime ? calculateShiftMs(recording, vessel, endTime) : 0;
  const equipmentIds = await addMissingEquipment(client, vessel.id, recording);
  const device = await replaceDevice(client, vessel.id);

  const result: ReplayResult = { storedCount: 0, duplicateCount: 0, failures: [] };
  for (let offset = 0; offset < recording.rows.length; offset += BATCH_RECORD_COUNT) {
    const rows = recording.rows.slice(offset, offset + BATCH_RECORD_COUNT);
    const records = rows.map((row) => ({
      serial: device.serial,
      ts: new Date(row.timestampMs + shiftMs).toISOString(),
      readings: buildReadings(row, recording.columns, equipmentIds),
    }));
    const batch = await postBatch(client.baseUrl, device.device_key, records);

    result.storedCount += batch.stored_count;
    result.duplicateCount += batch.duplicate_count;
    for (const failure of [...batch.rejected_records, ...batch.skipped_readings]) {
      result.failures.push({
        lineNumber: rows[failure.record_index]?.lineNumber,
        code: failure.code,
      });
    }
    onProgress?.(offset + rows.length);
  }
  return result;
}

/** Throws when the shifted readings would interleave with those that the vessel already has. */
function calculateShiftMs({ rows }: Recording, vessel: ReplayVessel, endTime: Date): number {
  const [firstMs = 0, lastMs = 0] = extent(rows, (row) => row.timestampMs);
  const shiftMs = endTime.getTime() - lastMs;
  if (vessel.last_seen && Date.parse(vessel.last_seen) >= firstMs + shiftMs) {
    throw new Error(
      `The shifted recording would overlap the readings of "${vessel.name}", which end at ` +
        `${vessel.last_seen}. Pass another name with --vessel, or delete that vessel.`,
    );
  }
  return shiftMs;
}

function buildReadings(
  { values }: Row,
  columns: Column[],
  equipmentIds: Map<string, string>,
): GatewayReading[] {
  const recordedColumns = columns.filter(({ name }) => name in values);
  const readings: GatewayReading[] = recordedColumns.flatMap(({ name, sensor }) =>
    sensor
      ? { kind: sensor.kind, ref: equipmentIds.get(sensor.equipmentName), value: values[name] }
      : [],
  );
  if (recordedColumns.some(({ sensor }) => !sensor)) {
    const { lat, lon, sog_kn, cog_deg } = values;
    readings.push({ kind: 'position', lat, lon, sog_kn, cog_deg });
  }
  return readings;
}

import { max } from 'd3-array';
import type { z } from 'zod';
import type { SensorKind } from '../../src/db/tables.js';
import type {
  Engine,
  equipmentSchema,
  RegisteredDevice,
  Tank,
} from '../../src/equipment/schemas.js';
import type { Vessel } from '../../src/vessels/schemas.js';
import { requestApi, type ApiClient } from '../simulator/apiClient.js';
import type { ColumnSensor } from './columns.js';
import type { Recording } from './recording.js';

const DEVICE_SERIAL = 'REPLAY';
const RATED_KW_PER_LPH = 4;
const CAPACITY_STEP_M3 = 10;
const MAX_FLOW_STEP_LPH = 100;

type Equipment = z.output<typeof equipmentSchema>;

export type ReplayVessel = Vessel & { last_seen?: string | null };

export async function findOrCreateVessel(client: ApiClient, name: string): Promise<ReplayVessel> {
  const { items } = await requestApi<{ items: ReplayVessel[] }>(client, 'GET', '/vessels');
  const existing = items.find((vessel) => vessel.name.toLowerCase() === name.trim().toLowerCase());
  return (
    existing ??
    requestApi(client, 'POST', '/vessels', { name, type: 'Recording', fuel_type: 'MGO' })
  );
}

/** Adds the tanks and engines that the vessel lacks. Returns all their ids by name. */
export async function addMissingEquipment(
  client: ApiClient,
  vesselId: string,
  recording: Recording,
): Promise<Map<string, string>> {
  const { tanks, engines } = await getEquipment(client, vesselId);
  const idsByName = new Map([...tanks, ...engines].map(({ name, id }) => [name, id]));
  for (const { sensor } of recording.columns) {
    if (!sensor || idsByName.has(sensor.equipmentName)) continue;
    const { name, id } = await addEquipment(client, vesselId, recording, sensor);
    idsByName.set(name, id);
  }
  return idsByName;
}

/** Sets the capacity or the flow limit to the next round value above the recorded peak. */
function addEquipment(
  client: ApiClient,
  vesselId: string,
  { columns, rows }: Recording,
  { kind, equipmentName: name }: ColumnSensor,
): Promise<Tank | Engine> {
  function calculateLimit(limitedKind: SensorKind, step: number): number {
    const column = columns.find(
      ({ sensor }) => sensor?.equipmentName === name && sensor.kind === limitedKind,
    );
    const peak = column && max(rows, (row) => row.values[column.name]);
    return (Math.floor(Math.max(peak ?? 0, 0) / step) + 1) * step;
  }

  if (kind === 'tank_level') {
    const tank = { name, capacity_m3: calculateLimit('tank_level', CAPACITY_STEP_M3) };
    return requestApi(client, 'POST', `/vessels/${vesselId}/tanks`, tank);
  }
  const maxFlowLph = calculateLimit('engine_flow', MAX_FLOW_STEP_LPH);
  const engine = { name, max_flow_lph: maxFlowLph, rated_kw: maxFlowLph * RATED_KW_PER_LPH };
  return requestApi(client, 'POST', `/vessels/${vesselId}/engines`, engine);
}

/** A key is shown only once, so each replay revokes the previous replay's device. */
export async function replaceDevice(
  client: ApiClient,
  vesselId: string,
): Promise<RegisteredDevice> {
  const { devices } = await getEquipment(client, vesselId);
  for (const { id, serial, revoked } of devices) {
    if (serial === DEVICE_SERIAL && !revoked)
      await requestApi(client, 'POST', `/devices/${id}/revoke`);
  }
  return requestApi(client, 'POST', `/vessels/${vesselId}/devices`, { serial: DEVICE_SERIAL });
}

function getEquipment(client: ApiClient, vesselId: string): Promise<Equipment> {
  return requestApi(client, 'GET', `/vessels/${vesselId}/equipment`);
}

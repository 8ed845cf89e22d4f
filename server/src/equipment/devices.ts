import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/problems.js';
import { generateSecret, hashSecret } from '../utils/secrets.js';
import { getVessel, selectVesselIds } from '../vessels/queries.js';
import type { Device, RegisteredDevice } from './schemas.js';

const DEVICE_COLUMNS = ['id', 'serial', 'revoked', 'last_post', 'last_error'] as const;

export function listDevices(db: Database, vesselId: string): Promise<Device[]> {
  return db
    .selectFrom('devices')
    .select(DEVICE_COLUMNS)
    .where('vessel_id', '=', vesselId)
    .orderBy('revoked')
    .orderBy('created_at')
    .$castTo<Device>()
    .execute();
}

export async function registerDevice(
  db: Database,
  companyId: string,
  vesselId: string,
  serial: string,
): Promise<RegisteredDevice> {
  await getVessel(db, companyId, vesselId);
  const deviceKey = generateSecret('dtk');
  const device = await db
    .insertInto('devices')
    .values({ vessel_id: vesselId, serial, key_hash: hashSecret(deviceKey) })
    .returning(DEVICE_COLUMNS)
    .$castTo<Device>()
    .executeTakeFirstOrThrow();
  return { ...device, device_key: deviceKey };
}

export function revokeDevice(db: Database, companyId: string, deviceId: string): Promise<Device> {
  return db
    .updateTable('devices')
    .set({ revoked: true })
    .where('id', '=', deviceId)
    .where('vessel_id', 'in', selectVesselIds(db, companyId))
    .returning(DEVICE_COLUMNS)
    .$castTo<Device>()
    .executeTakeFirstOrThrow(() => createNotFoundError('device', deviceId));
}

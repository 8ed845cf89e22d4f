import { clock, createClient, db } from './server.js';

export const buildLevel = (tank, value) => ({ kind: 'tank_level', ref: tank.id, value });
export const buildFlow = (engine, value) => ({ kind: 'engine_flow', ref: engine.id, value });
export const buildHours = (engine, value) => ({ kind: 'engine_hours', ref: engine.id, value });
export const buildTemperature = (engine, value) => ({ kind: 'engine_temp', ref: engine.id, value });
export const buildPosition = (fields = {}) => ({
  kind: 'position',
  lat: -6.104,
  lon: 106.88,
  ...fields,
});

export function buildRecord(vessel, readings, ts = clock.getTime().toISOString()) {
  return { serial: vessel.device.serial, ts, readings };
}

export function postAsGateway(vessel, path, body?) {
  return createClient().post(path).set('X-Device-Key', vessel.device.device_key).send(body);
}

export function postRecord(vessel, readings, ts?) {
  return postAsGateway(vessel, '/ingest', buildRecord(vessel, readings, ts));
}

export function postBatch(vessel, records) {
  return postAsGateway(vessel, '/ingest/batch', { records });
}

/** Advances the clock one minute and posts `readings` with the new time, as a live gateway does. */
export function postNextRecord(vessel, readings) {
  clock.advanceMinutes(1);
  return postRecord(vessel, readings).expect(202);
}

export function listStoredReadings(vessel) {
  return db
    .selectFrom('readings')
    .innerJoin('sensors', 'sensors.id', 'readings.sensor_id')
    .select(['kind', 'ts', 'value', 'lat', 'lon', 'sog_kn', 'cog_deg'])
    .where('vessel_id', '=', vessel.id)
    .orderBy('ts')
    .orderBy('sensor_id')
    .execute();
}

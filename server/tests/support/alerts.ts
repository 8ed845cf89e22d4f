import {
  buildFlow,
  buildHours,
  buildLevel,
  buildPosition,
  buildRecord,
  buildTemperature,
  postBatch,
  postNextRecord,
} from './gateway.js';
import { clock } from './server.js';

/** Returns the vessel's alerts, newest first: all of them, or those of `kind`. */
export async function listAlerts(vessel, kind?) {
  const response = await vessel.client
    .get('/alerts')
    .query({ vessel_id: vessel.id, limit: 200 })
    .expect(200);
  return response.body.items.filter((alert) => !kind || alert.kind === kind);
}

export async function acknowledgeNewestAlert(vessel) {
  const [alert] = await listAlerts(vessel);
  return (await vessel.client.post(`/alerts/${alert.id}/acknowledge`).expect(200)).body;
}

// Each of these posts one record a minute for the vessel's first tank or engine.
export const postLevels = (vessel, levels) =>
  postSeries(vessel, levels, (level) => [buildLevel(vessel.tank, level)]);
export const postFlows = (vessel, flows) =>
  postSeries(vessel, flows, (flow) => [buildFlow(vessel.engine, flow)]);
export const postHours = (vessel, counterValues) =>
  postSeries(vessel, counterValues, (hours) => [buildHours(vessel.engine, hours)]);
export const postTemperatures = (vessel, temperatures) =>
  postSeries(vessel, temperatures, (value) => [buildTemperature(vessel.engine, value)]);

async function postSeries(vessel, values, buildReadings) {
  for (const value of values) await postNextRecord(vessel, buildReadings(value));
}

/** Posts one batch with a record a minute, and advances the clock to the last record. */
export function postNextBatch(vessel, readingsPerRecord) {
  const records = readingsPerRecord.map((readings) => {
    clock.advanceMinutes(1);
    return buildRecord(vessel, readings);
  });
  return postBatch(vessel, records).expect(202);
}

export function postFlowsAtSpeed(vessel, speedKn, flows) {
  const position = buildPosition({ sog_kn: speedKn });
  return postNextBatch(
    vessel,
    flows.map((flow) => [buildFlow(vessel.engine, flow), position]),
  );
}

export async function getMaintenance(vessel) {
  return (await vessel.client.get(`${vessel.path}/maintenance`).expect(200)).body;
}

export async function listAnomalies(vessel) {
  return (await getMaintenance(vessel)).anomalies;
}

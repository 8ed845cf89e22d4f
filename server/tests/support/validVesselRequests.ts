import { randomUUID } from 'node:crypto';
import { toTimestamp } from './bunkering.js';
import { buildFlow, buildLevel, buildPosition, buildRecord } from './gateway.js';
import { createVesselResource } from './populatedCompany.js';
import { db } from './server.js';
import { createVessel } from './vessels.js';

const VESSEL = { name: 'Sea Tern', type: 'Tug', fuel_type: 'MGO' };
const TANK = { name: 'Day tank', capacity_m3: 20 };
const ENGINE = { name: 'Generator', rated_kw: 200, max_flow_lph: 60 };
const DEVICE = { serial: 'GW-0413' };
const REPORT_QUERY = { period: 'daily', date: '2025-03-02' };

const buildNote = (vessel) => ({ text: 'Check the injectors', engine_id: vessel.engine.id });

const buildTransfer = () => ({
  volume_m3: 1,
  recipient: `Barge ${randomUUID()}`,
  started_at: toTimestamp('09:30'),
  ended_at: toTimestamp('09:50'),
});

const buildSensorRecord = (vessel) =>
  buildRecord(vessel, [
    buildLevel(vessel.tank, 49),
    buildFlow(vessel.engine, 100),
    buildPosition({ sog_kn: 9.4, cog_deg: 271 }),
  ]);

function buildRequest({ id }, input = {}) {
  return { params: { id }, ...input };
}

/** A delivery into the second tank, whose earlier sessions are deleted so that none conflicts. */
async function prepareDelivery({ vessel, completedSession }) {
  await db
    .deleteFrom('bunker_sessions')
    .where('vessel_id', '=', vessel.id)
    .where('id', '<>', completedSession.id)
    .execute();
  return { tank_ids: [vessel.tanks[1].id], declared_m3: 100, port: 'Tanjung Priok' };
}

async function startDelivery(company) {
  return createVesselResource(company.vessel, 'bunker-sessions', await prepareDelivery(company));
}

async function buildPastDelivery(company) {
  const period = { started_at: toTimestamp('10:00'), ended_at: toTimestamp('10:30') };
  return buildRequest(company.vessel, { body: { ...(await prepareDelivery(company)), ...period } });
}

const createTank = (vessel) => createVesselResource(vessel, 'tanks', TANK);
const createEngine = (vessel) => createVesselResource(vessel, 'engines', ENGINE);
const createDevice = (vessel) => createVesselResource(vessel, 'devices', DEVICE);
const createNote = (vessel) => createVesselResource(vessel, 'notes', buildNote(vessel));
const createTransfer = (vessel) => createVesselResource(vessel, 'transfers', buildTransfer());

const DECLARED_TONNES = { declared_t: 85, density_15c_kg_m3: 860, fuel_temp_c: 30 };

export const vesselRequests = {
  ingestRecord: ({ vessel }) => ({ body: buildSensorRecord(vessel) }),
  ingestBatch: ({ vessel }) => ({ body: { records: [buildSensorRecord(vessel)] } }),

  getFleet: () => ({}),
  getDashboard: ({ vessel }) => buildRequest(vessel),
  getTrack: ({ vessel }) => buildRequest(vessel),
  createVessel: () => ({ body: VESSEL }),
  updateVessel: ({ vessel }) => buildRequest(vessel, { body: VESSEL }),
  deleteVessel: async ({ owner }) => buildRequest(await createVessel({ owner })),

  getEquipment: ({ vessel }) => buildRequest(vessel),
  createTank: ({ vessel }) => buildRequest(vessel, { body: TANK }),
  updateTank: async ({ vessel }) => buildRequest(await createTank(vessel), { body: TANK }),
  removeTank: async ({ vessel }) => buildRequest(await createTank(vessel)),
  createEngine: ({ vessel }) => buildRequest(vessel, { body: ENGINE }),
  updateEngine: ({ vessel }) => buildRequest(vessel.engine, { body: ENGINE }),
  removeEngine: async ({ vessel }) => buildRequest(await createEngine(vessel)),
  registerDevice: ({ vessel }) => buildRequest(vessel, { body: DEVICE }),
  revokeDevice: async ({ vessel }) => buildRequest(await createDevice(vessel)),

  listAlerts: ({ vessel }) => ({ query: { vessel_id: vessel.id } }),
  getAlert: ({ alert }) => buildRequest(alert),
  acknowledgeAlert: ({ alert }) => buildRequest(alert),

  getMaintenance: ({ vessel }) => buildRequest(vessel),
  recordService: ({ vessel }) => buildRequest(vessel.engine, { body: {} }),
  listNotes: ({ vessel }) => buildRequest(vessel),
  getNote: ({ note }) => buildRequest(note),
  createNote: ({ vessel }) => buildRequest(vessel, { body: buildNote(vessel) }),
  updateNote: ({ vessel, note }) => buildRequest(note, { body: buildNote(vessel) }),
  deleteNote: async ({ vessel }) => buildRequest(await createNote(vessel)),

  listBunkerSessions: ({ vessel }) => buildRequest(vessel),
  getBunkerSession: ({ completedSession }) => buildRequest(completedSession),
  previewBunkerSession: ({ vessel }) =>
    buildRequest(vessel, { body: { ...DECLARED_TONNES, tank_ids: [vessel.tank.id] } }),
  startBunkerSession: async (company) =>
    buildRequest(company.vessel, { body: await prepareDelivery(company) }),
  recordPastBunkerSession: buildPastDelivery,
  endBunkerSession: async (company) => buildRequest(await startDelivery(company), { body: {} }),
  cancelBunkerSession: async (company) => buildRequest(await startDelivery(company)),
  previewDeliveryNote: ({ completedSession }) =>
    buildRequest(completedSession, { body: DECLARED_TONNES }),
  updateDeliveryNote: ({ completedSession }) =>
    buildRequest(completedSession, { body: DECLARED_TONNES }),

  listTransfers: ({ vessel }) => buildRequest(vessel),
  recordTransfer: ({ vessel }) => buildRequest(vessel, { body: buildTransfer() }),
  deleteTransfer: async ({ vessel }) => buildRequest(await createTransfer(vessel)),
  getFuelLoss: ({ fuelLoss }) => buildRequest(fuelLoss),

  getConsumption: ({ vessel }) => buildRequest(vessel),
  getSpeedProfile: ({ vessel }) => buildRequest(vessel),
  getVesselReport: ({ vessel }) => buildRequest(vessel, { query: REPORT_QUERY }),
  exportVesselReport: ({ vessel }) => buildRequest(vessel, { query: REPORT_QUERY }),
  getFleetReport: () => ({ query: REPORT_QUERY }),
  exportFleetReport: () => ({ query: REPORT_QUERY }),
};

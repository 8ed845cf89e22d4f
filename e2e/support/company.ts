import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const PASSWORD = 'correct horse battery';

export const createUniqueEmail = () => `${randomUUID().slice(0, 8)}@company.example`;
export const getMinutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

export const buildLevel = (tank, value) => ({ kind: 'tank_level', ref: tank.id, value });
export const buildFlow = (engine, value) => ({ kind: 'engine_flow', ref: engine.id, value });
export const buildHours = (engine, value) => ({ kind: 'engine_hours', ref: engine.id, value });
export const buildTemperature = (engine, value) => ({ kind: 'engine_temp', ref: engine.id, value });
export const buildPosition = (fields = {}) => ({
  kind: 'position',
  lat: -5.8,
  lon: 106.84,
  sog_kn: 9.4,
  cog_deg: 271,
  ...fields,
});

/** Signs up a company on the real server and returns the means to set up its data as the owner. */
export async function createCompany(request, apiUrl) {
  const owner = { email: createUniqueEmail(), token: '' };

  async function sendRequest(method, path, data?) {
    const headers = { Authorization: `Bearer ${owner.token}` };
    const response = await request.fetch(apiUrl + path, { method, headers, data });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  async function addColleague(role, name?) {
    const email = createUniqueEmail();
    const { invite_code } = await sendRequest('POST', '/team/invites', { email, role });
    const { token } = await sendRequest('POST', '/auth/accept-invite', {
      invite_code,
      password: PASSWORD,
      name,
    });
    return { email, token };
  }

  /** `tanks` and `engines` hold overrides of a 300 m³ tank and a 400 L/h engine, one element each. */
  async function addVessel({ tanks = [{}], engines = [{}], ...fields } = {}) {
    const vessel = await sendRequest('POST', '/vessels', {
      name: 'Sea Tern',
      type: 'Offshore supply',
      fuel_type: 'MGO',
      ...fields,
    });
    const path = `/vessels/${vessel.id}`;
    const device = await sendRequest('POST', `${path}/devices`, { serial: 'GW-0412' });
    const equipment = { tanks: [], engines: [] };
    for (const tank of tanks) {
      equipment.tanks.push(
        await sendRequest('POST', `${path}/tanks`, { name: '1 Port', capacity_m3: 300, ...tank }),
      );
    }
    for (const engine of engines) {
      const body = { name: 'Main port', rated_kw: 1650, max_flow_lph: 400, ...engine };
      equipment.engines.push(await sendRequest('POST', `${path}/engines`, body));
    }

    const postAsGateway = (route, data) =>
      request.post(apiUrl + route, { headers: { 'X-Device-Key': device.device_key }, data });
    return {
      ...vessel,
      ...equipment,
      path,
      device,
      tank: equipment.tanks[0],
      engine: equipment.engines[0],
      postRecord: (readings, ts = getMinutesAgo(0)) =>
        postAsGateway('/ingest', { serial: device.serial, ts, readings }),
      /** Posts any number of `{ ts, readings }`. */
      async postHistory(history) {
        const records = history.map((record) => ({ serial: device.serial, ...record }));
        while (records.length > 0) {
          const response = await postAsGateway('/ingest/batch', {
            records: records.splice(0, 1000),
          });
          expect((await response.json()).rejected_records).toEqual([]);
        }
      },
    };
  }

  const signUp = {
    email: owner.email,
    password: PASSWORD,
    name: 'Fleet manager',
    company_name: 'Selat Marine',
    time_zone: 'Asia/Jakarta',
  };
  owner.token = (await sendRequest('POST', '/auth/signup', signUp)).token;
  return { owner, sendRequest, addColleague, addVessel };
}

import { createOwner } from './accounts.js';

/**
 * Creates a vessel with a device, by default in a new company, with one 300 m³ tank (`low_pct` 20)
 * and one engine (`max_flow_lph` 400). `tanks` and `engines` hold overrides, one element each.
 */
export async function createVessel({ owner, tanks = [{}], engines = [{}], ...fields } = {}) {
  owner ??= await createOwner();
  const { client } = owner;
  const createResource = async (path, body) =>
    (await client.post(path).send(body).expect(201)).body;

  const created = await createResource('/vessels', {
    name: 'Sea Tern',
    type: 'Offshore supply',
    fuel_type: 'MGO',
    ...fields,
  });
  const path = `/vessels/${created.id}`;
  const device = await createResource(`${path}/devices`, { serial: 'GW-0412' });
  const vessel = { ...created, path, owner, client, device, tanks: [], engines: [] };

  for (const [index, tank] of tanks.entries()) {
    const body = { name: `Tank ${index + 1}`, capacity_m3: 300, ...tank };
    vessel.tanks.push(await createResource(`${path}/tanks`, body));
  }
  for (const [index, engine] of engines.entries()) {
    const body = { name: `Engine ${index + 1}`, rated_kw: 1650, max_flow_lph: 400, ...engine };
    vessel.engines.push(await createResource(`${path}/engines`, body));
  }
  return { ...vessel, tank: vessel.tanks[0], engine: vessel.engines[0] };
}

export async function getDashboard(vessel) {
  return (await vessel.client.get(`${vessel.path}/dashboard`).expect(200)).body;
}

export async function getEquipment(vessel) {
  return (await vessel.client.get(`${vessel.path}/equipment`).expect(200)).body;
}

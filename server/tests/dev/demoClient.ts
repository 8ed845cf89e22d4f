import { DEMO_PASSWORD, DEMO_USERS } from '../../dev/demo/logins.js';
import { postDueRecords } from '../../dev/simulator/live.js';
import { clock, createClient, db } from '../support/server.js';
import { apiUrl } from './apiUrl.js';

/** Sends the demo owner's token after `signInOwner`. */
export const client = createClient();

export async function fetchToken(email) {
  const response = await createClient()
    .post('/auth/signin')
    .send({ email, password: DEMO_PASSWORD });
  return response.body.token;
}

export async function signInOwner() {
  client.auth(await fetchToken(DEMO_USERS.owner.email), { type: 'bearer' });
}

export async function getBody(path) {
  return (await client.get(path).expect(200)).body;
}

export async function getVessel(name) {
  return (await getBody('/vessels')).items.find((vessel) => vessel.name === name);
}

export async function getVesselResource(name, resource) {
  return getBody(`/vessels/${(await getVessel(name)).id}/${resource}`);
}

export async function listVesselNames(predicate) {
  return (await getBody('/vessels')).items.filter(predicate).map((vessel) => vessel.name);
}

export async function listAlerts(status) {
  const { items } = await getBody(`/alerts?status=${status}`);
  return items.map((alert) => `${alert.vessel_name}: ${alert.kind}`).sort();
}

export function simulateUntil(timestamp) {
  clock.setTime(timestamp);
  return postDueRecords(db, apiUrl, clock.getTime());
}

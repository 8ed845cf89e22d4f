import { expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { acknowledgeNewestAlert, listAlerts, postLevels } from '../support/alerts.js';
import { clock, db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

/** Raises one `low_fuel` alert per element of `lowLevels`. */
async function createVesselWithAlerts(lowLevels, owner?) {
  const vessel = await createVessel({ owner });
  await postLevels(
    vessel,
    lowLevels.flatMap((level) => [level, 150]),
  );
  const [alert] = await listAlerts(vessel);
  return { ...vessel, alertPath: `/alerts/${alert.id}` };
}

const getAlertPage = async ({ client }, query = {}) =>
  (await client.get('/alerts').query(query).expect(200)).body;
const listLevels = (page) => page.items.map(({ details }) => details.fuel_m3);

it('returns an alert with its vessel name and fuel density', async () => {
  const vessel = await createVesselWithAlerts([54]);

  const response = await vessel.client.get(vessel.alertPath).expect(200);

  expect(response.body).toEqual({
    id: expect.any(String),
    vessel_id: vessel.id,
    vessel_name: 'Sea Tern',
    density_kg_m3: 860,
    kind: 'low_fuel',
    ref_id: null,
    details: { fuel_m3: 54, fuel_pct: 18, low_pct: 20 },
    message: '54 m³ on board (18%), below the 20% limit.',
    occurred_at: '2025-03-02T12:01:00.000Z',
    last_occurred_at: '2025-03-02T12:01:00.000Z',
    occurrence_count: 1,
    created_at: '2025-03-02T12:01:00.000Z',
    status: 'open',
    ack_by: null,
    ack_by_name: null,
    ack_at: null,
  });
});

it('pages newest first', async () => {
  const vessel = await createVesselWithAlerts([51, 52, 53]);

  const firstPage = await getAlertPage(vessel, { limit: 2 });
  const lastPage = await getAlertPage(vessel, { limit: 2, cursor: firstPage.next_cursor });

  expect([listLevels(firstPage), listLevels(lastPage)]).toEqual([[53, 52], [51]]);
  expect(lastPage.next_cursor).toBeNull();
});

it.each([
  { status: 'open', expectedLevels: [51] },
  { status: 'acknowledged', expectedLevels: [52] },
])('filters by status $status', async ({ status, expectedLevels }) => {
  const vessel = await createVesselWithAlerts([51, 52]);
  await acknowledgeNewestAlert(vessel);

  expect(listLevels(await getAlertPage(vessel, { status }))).toEqual(expectedLevels);
});

it("counts the fleet's open alerts whatever the status filter", async () => {
  const owner = await createOwner();
  await createVesselWithAlerts([51, 52], owner);
  await createVesselWithAlerts([53], owner);
  await acknowledgeNewestAlert(await createVesselWithAlerts([54], owner));

  const page = await getAlertPage(owner, { status: 'acknowledged' });

  expect(page).toMatchObject({ open_count: 3, open_vessel_count: 2 });
});

it('limits the items and counts to vessel_id', async () => {
  const vessel = await createVesselWithAlerts([51]);
  await createVesselWithAlerts([52], vessel.owner);

  const page = await getAlertPage(vessel, { vessel_id: vessel.id });

  expect(page).toMatchObject({
    items: [{ vessel_id: vessel.id }],
    open_count: 1,
    open_vessel_count: 1,
  });
});

it('records who acknowledged and when', async () => {
  const vessel = await createVesselWithAlerts([55]);
  const operator = await createColleague(vessel.owner, 'member', { name: 'Operator' });

  const response = await operator.client.post(`${vessel.alertPath}/acknowledge`).expect(200);

  expect(response.body).toMatchObject({
    status: 'acknowledged',
    ack_by: operator.user_id,
    ack_by_name: 'Operator',
    ack_at: '2025-03-02T12:02:00.000Z',
  });
});

it('keeps the first acknowledgement', async () => {
  const vessel = await createVesselWithAlerts([55]);
  const operator = await createColleague(vessel.owner, 'member');
  const acknowledgedAlert = await acknowledgeNewestAlert(vessel);
  clock.advanceMinutes(5);

  const response = await operator.client.post(`${vessel.alertPath}/acknowledge`).expect(200);

  expect(response.body).toEqual(acknowledgedAlert);
});

it('keeps the name of a deleted user', async () => {
  const vessel = await createVesselWithAlerts([55]);
  const operator = await createColleague(vessel.owner, 'member', { name: 'Operator' });
  await operator.client.post(`${vessel.alertPath}/acknowledge`).expect(200);

  await db.deleteFrom('users').where('id', '=', operator.user_id).execute();

  expect(await listAlerts(vessel)).toMatchObject([{ ack_by_name: 'Operator' }]);
});

it('lets a viewer read an alert but not acknowledge it', async () => {
  const vessel = await createVesselWithAlerts([55]);
  const viewer = await createColleague(vessel.owner, 'viewer');

  await viewer.client.post(`${vessel.alertPath}/acknowledge`).expect(403);

  expect((await viewer.client.get(vessel.alertPath)).body.status).toBe('open');
});

it('hides alerts from another company', async () => {
  const vessel = await createVesselWithAlerts([55]);
  const otherOwner = await createOwner();

  await otherOwner.client.get(vessel.alertPath).expect(404);
  await otherOwner.client.get('/alerts').query({ vessel_id: vessel.id }).expect(404);
  expect(await getAlertPage(otherOwner)).toMatchObject({ items: [], open_count: 0 });
});

it('refuses an acknowledgement from another company', async () => {
  const vessel = await createVesselWithAlerts([55]);
  const otherOwner = await createOwner();

  await otherOwner.client.post(`${vessel.alertPath}/acknowledge`).expect(404);

  expect(await listAlerts(vessel)).toMatchObject([{ status: 'open' }]);
});

import { expect, it } from 'vitest';
import {
  createActiveSession,
  createVesselWithLevels,
  endSession,
  getSession,
  postNextLevels,
  requestStart,
} from '../support/bunkering.js';
import { db } from '../support/server.js';

const requestTankRemoval = (vessel) => vessel.client.delete(`/tanks/${vessel.tank.id}`);

it('refuses to remove a tank with an active session', async () => {
  const { vessel } = await createActiveSession();

  const response = await requestTankRemoval(vessel);

  expect(response.body).toMatchObject({ status: 409, code: 'tank_has_active_session' });
});

it('accepts either a start or the concurrent removal of its tank', async () => {
  const vessel = await createVesselWithLevels();

  const [start, removal] = await Promise.all([requestStart(vessel), requestTankRemoval(vessel)]);

  expect([start.status, removal.status]).toBeOneOf([
    [201, 409],
    [404, 204],
  ]);
});

it("keeps a removed tank's completed session", async () => {
  const { vessel, session } = await createActiveSession();
  await postNextLevels(vessel, 149);
  const result = await endSession(session);

  await requestTankRemoval(vessel).expect(204);

  expect(await getSession(session)).toEqual(result);
});

it('deletes the sessions of a deleted vessel', async () => {
  const { vessel, session } = await createActiveSession();

  await vessel.client.delete(vessel.path).expect(204);

  const query = db.selectFrom('bunker_sessions').select('id').where('id', '=', session.id);
  expect(await query.execute()).toEqual([]);
});

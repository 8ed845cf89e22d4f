import { describe, expect, it } from 'vitest';
import {
  cancelSession,
  createActiveSession,
  createVesselWithLevels,
  endSession,
  requestStart,
  startSession,
} from '../support/bunkering.js';
import { db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

it('starts at the current level', async () => {
  const { session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });

  expect(session).toMatchObject({
    status: 'active',
    started_at: '2025-03-02T12:00:00.000Z',
    start_level_m3: 50,
    declared_level_m3: 150,
    end_level_m3: null,
    delivered_m3: 0,
  });
});

it('refuses a tank that never reported a level', async () => {
  const response = await requestStart(await createVessel());

  expect(response.body).toMatchObject({ status: 409, code: 'tank_has_no_level' });
});

it('counts a tank once when tank_ids repeats it', async () => {
  const vessel = await createVesselWithLevels([50]);

  const session = await startSession(vessel, { tank_ids: [vessel.tank.id, vessel.tank.id] });

  expect(session.start_level_m3).toBe(50);
});

it.each([
  ['tank_ids', []],
  ['declared_m3', undefined],
  ['declared_m3', 0],
  ['declared_m3', 1e12],
  ['port', '  '],
  ['supplier', 'Selat\u0000Fuels'],
  ['density_15c_kg_m3', 0.9903],
])('rejects %s of %j', async (field, value) => {
  const response = await requestStart(await createVesselWithLevels(), { [field]: value });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: field }] });
});

describe('one active session per tank', () => {
  it('refuses a second session', async () => {
    const { vessel } = await createActiveSession();

    const response = await requestStart(vessel);

    expect(response.body).toMatchObject({ status: 409, code: 'tank_has_active_session' });
  });

  it('accepts one of two concurrent starts', async () => {
    const vessel = await createVesselWithLevels();

    const responses = await Promise.all([requestStart(vessel), requestStart(vessel)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('is enforced by the database', async () => {
    const { vessel, session } = await createActiveSession();
    await endSession(session);
    await startSession(vessel);

    const reactivation = db
      .updateTable('bunker_session_tanks')
      .set({ end_level_m3: null, end_level_ts: null })
      .where('session_id', '=', session.id)
      .execute();

    await expect(reactivation).rejects.toThrow('one_active_bunker_session_per_tank');
  });

  it('stores nothing when one of several tanks is bunkering', async () => {
    const vessel = await createVesselWithLevels([50, 50]);
    await startSession(vessel, { tank_ids: [vessel.tanks[1].id] });

    await requestStart(vessel).expect(409);

    const response = await vessel.client.get(`${vessel.path}/bunker-sessions`);
    expect(response.body.items).toMatchObject([{ tank_names: ['Tank 2'] }]);
  });

  it('accepts a session on another tank', async () => {
    const vessel = await createVesselWithLevels([50, 50]);
    await startSession(vessel, { tank_ids: [vessel.tanks[0].id] });

    expect((await requestStart(vessel, { tank_ids: [vessel.tanks[1].id] })).status).toBe(201);
  });

  it('accepts a new session after a cancellation', async () => {
    const { vessel, session } = await createActiveSession();

    await cancelSession(session);

    expect((await requestStart(vessel)).status).toBe(201);
  });
});

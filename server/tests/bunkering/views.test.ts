import { describe, expect, it } from 'vitest';
import { loadActiveBunkerSessions } from '../../src/bunkering/summaries.js';
import { createColleague, createOwner } from '../support/accounts.js';
import {
  createActiveSession,
  createVesselWithLevels,
  endSession,
  getSession,
  postNextLevels,
  startSession,
} from '../support/bunkering.js';
import { clock, db } from '../support/server.js';

describe('detail', () => {
  it('names the vessel and who started and ended the session', async () => {
    const owner = await createOwner({ name: 'Fleet manager' });
    const operator = await createColleague(owner, 'member', { name: 'Operator' });
    const session = await startSession(
      await createVesselWithLevels([50], { owner, imo: '9074729' }),
    );

    expect(await endSession({ ...session, client: operator.client })).toMatchObject({
      vessel_name: 'Sea Tern',
      vessel_imo: '9074729',
      started_by_name: 'Fleet manager',
      ended_by_name: 'Operator',
    });
  });

  it('shows the shortfall and the progress before the end', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });

    await postNextLevels(vessel, 52);

    expect(await getSession(session)).toMatchObject({
      shortfall_m3: 98,
      is_short_delivery: true,
      progress: { flow_rate_m3_h: 120, remaining_minutes: 49 },
    });
  });

  it('flags the tanks that are past 90%', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [200, 200] });

    await postNextLevels(vessel, 270, 270.3);

    expect((await getSession(session)).tanks).toMatchObject([
      { level_pct: 90, is_nearly_full: false },
      { level_pct: 90.1, is_nearly_full: true },
    ]);
  });

  it('flags a start level that was over 10 minutes old', async () => {
    const vessel = await createVesselWithLevels();
    clock.advanceMinutes(11);

    expect((await startSession(vessel)).tanks).toMatchObject([
      { start_level_ts: '2025-03-02T12:00:00.000Z', is_start_level_stale: true },
    ]);
  });

  it('flags a current level that is over 10 minutes old', async () => {
    const { session } = await createActiveSession();

    clock.advanceMinutes(11);

    expect((await getSession(session)).tanks).toMatchObject([
      { is_start_level_stale: false, is_level_stale: true },
    ]);
  });

  it('takes the age of an end level at the end', async () => {
    const { session } = await createActiveSession();
    await endSession(session);

    clock.advanceMinutes(60);

    expect((await getSession(session)).tanks).toMatchObject([{ is_level_stale: false }]);
  });

  it('shows a drop as a warning and on the curve', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50] });

    for (const level of [84, 81.2, 90]) await postNextLevels(vessel, level);

    expect(await getSession(session)).toMatchObject({
      warnings: [{ tank_id: vessel.tank.id, drop_m3: 2.8, ts: '2025-03-02T12:02:00.000Z' }],
      level_curve: [
        { level_m3: 50 },
        { level_m3: 84 },
        { level_m3: 81.2, is_drop: true },
        { level_m3: 90 },
      ],
    });
  });
});

describe('lists', () => {
  it("pages a vessel's sessions, newest first", async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50] });
    await postNextLevels(vessel, 149);
    await endSession(session);
    await startSession(vessel);
    const getPage = async (cursor?) =>
      (await vessel.client.get(`${vessel.path}/bunker-sessions`).query({ limit: 1, cursor })).body;

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.next_cursor);

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ status: 'active', delivered_m3: 0 }] },
      { items: [{ status: 'completed', delivered_m3: 99 }], next_cursor: null },
    ]);
  });

  it('maps vessels to their active sessions only', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50, 20] });
    await postNextLevels(vessel, 60, 22.5);
    const completed = await createActiveSession();
    await endSession(completed.session);

    const sessionsByVessel = await loadActiveBunkerSessions(db, [vessel.id, completed.vessel.id]);

    expect(Object.fromEntries(sessionsByVessel)).toEqual({
      [vessel.id]: [
        {
          id: session.id,
          port: 'Tanjung Priok',
          tank_ids: vessel.tanks.map((tank) => tank.id),
          declared_t: null,
          declared_m3: 100,
          delivered_m3: 12.5,
          tonnes_per_m3: 0.86,
        },
      ],
    });
  });
});

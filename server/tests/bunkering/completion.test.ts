import { describe, expect, it } from 'vitest';
import { cancelIdleBunkerSessionsJob } from '../../src/bunkering/jobs.js';
import { listAlerts } from '../support/alerts.js';
import {
  cancelSession,
  createActiveSession,
  createVesselWithLevels,
  endSession,
  getSession,
  postNextLevels,
  startSession,
} from '../support/bunkering.js';
import { clock, runScheduledJob } from '../support/server.js';

describe('end', () => {
  it('raises an alert when 99 of 100 m³ were delivered', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });
    await postNextLevels(vessel, 149);

    await endSession(session);

    expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([
      { ref_id: session.id, details: { declared_m3: 100, delivered_m3: 99, mismatch_pct: 1 } },
    ]);
  });

  it('returns the result', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });
    await postNextLevels(vessel, 149);

    expect(await endSession(session)).toMatchObject({
      status: 'completed',
      end_level_m3: 149,
      delivered_m3: 99,
      shortfall_m3: 1,
      mismatch_pct: 1,
      progress: null,
    });
  });

  it('raises no alert when two tanks receive 50 of 100 m³ each', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50, 80] });
    await postNextLevels(vessel, 100, 130);

    await endSession(session);

    expect(await listAlerts(vessel, 'bunker_mismatch')).toEqual([]);
  });

  it('raises no alert at exactly 0.5%', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [0.1], declared_m3: 20 });
    await postNextLevels(vessel, 20);

    await endSession(session);

    expect(await listAlerts(vessel, 'bunker_mismatch')).toEqual([]);
  });

  it('compares with a corrected declared volume', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });
    await postNextLevels(vessel, 140);

    const result = await endSession(session, { declared_m3: 90 });

    expect(result).toMatchObject({ declared_m3: 90, mismatch_pct: 0, is_revised: false });
  });

  it('keeps the result when the level changes afterwards', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50] });
    await postNextLevels(vessel, 149);
    const result = await endSession(session);

    await postNextLevels(vessel, 120);

    expect(await getSession(session)).toEqual(result);
  });

  it('accepts one of two concurrent ends', async () => {
    const { session } = await createActiveSession();
    const requestEnd = () => session.client.post(`${session.path}/end`);

    const responses = await Promise.all([requestEnd(), requestEnd()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('cancel', () => {
  it('keeps the delivered volume and gives no mismatch', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50] });
    await postNextLevels(vessel, 60);

    const result = await cancelSession(session);

    expect(result).toMatchObject({ status: 'cancelled', delivered_m3: 10, mismatch_pct: null });
  });

  it('raises no alert', async () => {
    const { vessel, session } = await createActiveSession();

    await cancelSession(session);

    expect(await listAlerts(vessel, 'bunker_mismatch')).toEqual([]);
  });

  it('refuses a completed session', async () => {
    const { session } = await createActiveSession();
    await endSession(session);

    const response = await session.client.post(`${session.path}/cancel`);

    expect(response.body).toMatchObject({ status: 409, code: 'session_not_active' });
  });
});

describe('automatic cancellation', () => {
  const MINUTES_PER_DAY = 24 * 60;

  it('cancels after 24 hours without a level', async () => {
    const { session } = await createActiveSession();
    clock.advanceMinutes(MINUTES_PER_DAY);

    await runScheduledJob(cancelIdleBunkerSessionsJob);

    expect(await getSession(session)).toMatchObject({ status: 'cancelled', ended_by_name: null });
  });

  it('counts from the newest level of any of the tanks', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50, 50] });
    await postNextLevels(vessel, 51);
    clock.advanceMinutes(MINUTES_PER_DAY - 1);

    await runScheduledJob(cancelIdleBunkerSessionsJob);

    expect((await getSession(session)).status).toBe('active');
  });

  it('counts from the start when the start level is older', async () => {
    const vessel = await createVesselWithLevels();
    clock.advanceMinutes(2 * MINUTES_PER_DAY);
    const session = await startSession(vessel);

    await runScheduledJob(cancelIdleBunkerSessionsJob);

    expect((await getSession(session)).status).toBe('active');
  });
});

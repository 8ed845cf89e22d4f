import { describe, expect, it, vi } from 'vitest';
import { reviseBunkerSessions } from '../../src/bunkering/revision.js';
import { listAlerts } from '../support/alerts.js';
import {
  cancelSession,
  endSessionAt,
  getSession,
  postLevelHistory,
  requestPastSession,
  startSession,
  toTimestamp,
} from '../support/bunkering.js';
import { buildLevel, postRecord } from '../support/gateway.js';
import { clock, db, dependencies } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

/** Starts a session of 100 m³ on the first of two tanks at 12:00, from 50 m³ at `levelTime`. */
async function startWithLevelAt(levelTime) {
  const vessel = await createVessel({ tanks: [{}, {}] });
  await postLevelHistory(vessel, { [levelTime]: 50 });
  return { vessel, session: await startSession(vessel, { tank_ids: [vessel.tank.id] }) };
}

/** Ends such a session at 13:00, with `endLevel` reported at 12:55. */
async function completeWithLevel(endLevel) {
  const { vessel, session } = await startWithLevelAt('12:00');
  clock.setTime(toTimestamp('12:55'));
  await postLevelHistory(vessel, { '12:55': endLevel });
  await endSessionAt(session, '13:00');
  return { vessel, session };
}

describe('start level', () => {
  it('is replaced when it was over 10 minutes old', async () => {
    const { vessel, session } = await startWithLevelAt('11:49');

    await postLevelHistory(vessel, { '11:55': 49, '11:59': 48, '12:01': 52 });

    expect(await getSession(session)).toMatchObject({ start_level_m3: 48, is_revised: true });
  });

  it('stays when it was 10 minutes old', async () => {
    const { vessel, session } = await startWithLevelAt('11:50');

    await postLevelHistory(vessel, { '11:59': 48 });

    expect(await getSession(session)).toMatchObject({ start_level_m3: 50, is_revised: false });
  });

  it.each([
    ['oldest', { '11:55': 49 }, { '11:59': 48 }],
    ['newest', { '11:59': 48 }, { '11:55': 49 }],
  ])('is the last of a backlog that arrives %s first', async (_order, firstPost, secondPost) => {
    const { vessel, session } = await startWithLevelAt('11:30');

    await postLevelHistory(vessel, firstPost);
    await postLevelHistory(vessel, secondPost);

    expect((await getSession(session)).start_level_m3).toBe(48);
  });

  it('is still replaced after an earlier bunkering was recorded', async () => {
    const { vessel, session } = await startWithLevelAt('11:30');
    await postLevelHistory(vessel, { '08:00': 20, '09:00': 55 });
    await requestPastSession(vessel, '08:00', '09:00', { tank_ids: [vessel.tank.id] }).expect(201);

    await postLevelHistory(vessel, { '11:59': 48 });

    expect((await getSession(session)).start_level_m3).toBe(48);
  });
});

describe('end level', () => {
  it.each([
    ['between it and the end', '12:58'],
    ['with its own timestamp', '12:55'],
  ])('is replaced by a reading %s', async (_description, time) => {
    const { vessel, session } = await completeWithLevel(145);

    await postLevelHistory(vessel, { [time]: 150 });

    expect(await getSession(session)).toMatchObject({ delivered_m3: 100, is_revised: true });
  });

  it('stays when the late reading is older', async () => {
    const { vessel, session } = await completeWithLevel(145);

    await postLevelHistory(vessel, { '12:54': 143 });

    expect(await getSession(session)).toMatchObject({ end_level_m3: 145, is_revised: false });
  });

  it("stays when the late reading is another tank's", async () => {
    const { vessel, session } = await completeWithLevel(145);

    await postRecord(vessel, [buildLevel(vessel.tanks[1], 10)], toTimestamp('12:58')).expect(202);

    expect((await getSession(session)).end_level_m3).toBe(145);
  });

  it('takes the time of an equal late reading without a revision', async () => {
    const { vessel, session } = await completeWithLevel(145);

    await postLevelHistory(vessel, { '12:58': 145 });

    expect(await getSession(session)).toMatchObject({
      is_revised: false,
      tanks: [{ level_ts: '2025-03-02T12:58:00.000Z' }],
    });
  });
});

describe('mismatch alert', () => {
  it('follows the revised figures', async () => {
    const { vessel } = await completeWithLevel(145);

    await postLevelHistory(vessel, { '12:58': 148 });

    expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([
      { details: { delivered_m3: 98, mismatch_pct: 2, is_short_delivery: true } },
    ]);
  });

  it('says so when the delivery is no longer short', async () => {
    const { vessel } = await completeWithLevel(145);

    await postLevelHistory(vessel, { '12:58': 150 });

    expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([
      { details: { is_short_delivery: false } },
    ]);
  });

  it('is raised when a revision reveals a shortfall', async () => {
    const { vessel } = await completeWithLevel(150);

    await postLevelHistory(vessel, { '12:58': 147 });

    expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([
      { occurred_at: '2025-03-02T13:00:00.000Z', details: { mismatch_pct: 3 } },
    ]);
  });
});

it('measures a session that ran entirely during an outage', async () => {
  const { vessel, session } = await startWithLevelAt('09:00');
  await endSessionAt(session, '13:00');

  await postLevelHistory(vessel, { '11:59': 45, '12:30': 95, '12:59': 145, '13:01': 144 });

  expect(await getSession(session)).toMatchObject({ start_level_m3: 45, end_level_m3: 145 });
});

it('leaves a cancelled session unchanged', async () => {
  const { vessel, session } = await startWithLevelAt('11:30');
  const cancelledSession = await cancelSession(session);

  await postLevelHistory(vessel, { '11:59': 48 });

  expect(await getSession(session)).toEqual(cancelledSession);
});

it('runs no query unless a tank level is timed up to the last bunker action', async () => {
  const connect = vi.spyOn(dependencies.pool, 'connect');
  const readings = [
    { sensor: { id: 1, kind: 'engine_flow' }, timestampMs: 999, value: 200 },
    { sensor: { id: 2, kind: 'tank_level' }, timestampMs: 1001, value: 50 },
  ];

  await reviseBunkerSessions(db, { lastBunkerActionMs: 1000 }, readings, clock.getTime());

  expect(connect).not.toHaveBeenCalled();
});

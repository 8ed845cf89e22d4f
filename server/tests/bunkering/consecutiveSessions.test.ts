import { describe, expect, it } from 'vitest';
import { listAlerts } from '../support/alerts.js';
import {
  cancelSession,
  createActiveSession,
  createVesselWithLevels,
  endSessionAt,
  getSession,
  postLevelHistory,
  requestPastSession,
  startSession,
  toTimestamp,
} from '../support/bunkering.js';
import { clock } from '../support/server.js';

function postLevelAt(vessel, time, level) {
  clock.setTime(toTimestamp(time));
  return postLevelHistory(vessel, { [time]: level });
}

function startSessionAt(vessel, time) {
  clock.setTime(toTimestamp(time));
  return startSession(vessel);
}

/** The first runs from 12:00 to 13:00 and the second starts at 13:03. Both take 145 m³ of 12:55. */
async function createConsecutiveSessions() {
  const { vessel, session: firstSession } = await createActiveSession({ startLevels: [50] });
  await postLevelAt(vessel, '12:55', 145);
  await endSessionAt(firstSession, '13:00');
  return { vessel, firstSession, secondSession: await startSessionAt(vessel, '13:03') };
}

it.each([
  ['between the end level and the end', '12:58'],
  ["with the end level's timestamp", '12:55'],
])('counts a late reading %s in the first session only', async (_description, time) => {
  const { vessel, firstSession, secondSession } = await createConsecutiveSessions();

  await postLevelHistory(vessel, { [time]: 150 });

  expect((await getSession(firstSession)).delivered_m3).toBe(100);
  expect(await getSession(secondSession)).toMatchObject({ delivered_m3: 0, is_revised: true });
});

it('raises the alert when the new start level makes the second delivery short', async () => {
  const { vessel, secondSession } = await createConsecutiveSessions();
  await postLevelAt(vessel, '13:59', 245);
  await endSessionAt(secondSession, '14:00');

  await postLevelHistory(vessel, { '12:58': 150 });

  const alerts = await listAlerts(vessel, 'bunker_mismatch');
  expect(alerts.find((alert) => alert.ref_id === secondSession.id).details.delivered_m3).toBe(95);
});

describe("the second session's fresh start level", () => {
  it("stays when the late reading is timed after the first session's end", async () => {
    const { vessel, secondSession } = await createConsecutiveSessions();

    await postLevelHistory(vessel, { '13:01': 150 });

    expect((await getSession(secondSession)).start_level_m3).toBe(145);
  });

  it('stays when it is newer than the late reading', async () => {
    const { vessel, session: firstSession } = await createActiveSession();
    await endSessionAt(firstSession, '13:00');
    await postLevelAt(vessel, '13:02', 151);
    const secondSession = await startSessionAt(vessel, '13:03');

    await postLevelHistory(vessel, { '12:58': 150 });

    expect((await getSession(secondSession)).start_level_m3).toBe(151);
  });

  it('stays when the first session was cancelled', async () => {
    const { vessel, session: firstSession } = await createActiveSession();
    await postLevelAt(vessel, '12:55', 145);
    clock.setTime(toTimestamp('13:00'));
    await cancelSession(firstSession);
    const secondSession = await startSessionAt(vessel, '13:03');

    await postLevelHistory(vessel, { '12:58': 150 });

    expect((await getSession(secondSession)).start_level_m3).toBe(145);
  });

  it('becomes the end level of a first session that is recorded afterwards', async () => {
    const vessel = await createVesselWithLevels([50]);
    await postLevelAt(vessel, '12:55', 145);
    const secondSession = await startSessionAt(vessel, '13:03');
    await postLevelHistory(vessel, { '12:58': 150 });

    await requestPastSession(vessel, '12:00', '13:00').expect(201);

    expect((await getSession(secondSession)).start_level_m3).toBe(150);
  });
});

import { describe, expect, it } from 'vitest';
import { listAlerts } from '../support/alerts.js';
import {
  postLevelHistory,
  postNextLevels,
  requestPastSession,
  startSession,
} from '../support/bunkering.js';
import { createVessel } from '../support/vessels.js';

async function createVesselWithHistory() {
  const vessel = await createVessel();
  await postLevelHistory(vessel, {
    '07:58': 50,
    '08:02': 53,
    '08:30': 100,
    '09:00': 148,
    '09:02': 147,
    '10:00': 146,
    '12:00': 145,
  });
  return vessel;
}

it('measures from the last reading up to each time', async () => {
  const response = await requestPastSession(await createVesselWithHistory(), '08:00', '09:00');

  expect(response.body).toMatchObject({
    status: 'completed',
    start_level_m3: 50,
    end_level_m3: 148,
    delivered_m3: 98,
    recorded_at: '2025-03-02T12:00:00.000Z',
  });
});

it('accepts a local time with an offset and no seconds', async () => {
  const vessel = await createVesselWithHistory();

  const response = await requestPastSession(vessel, '08:00', '09:00', {
    started_at: '2025-03-02T15:05+07:00',
  });

  expect(response.body.started_at).toBe('2025-03-02T08:05:00.000Z');
});

it('raises the mismatch alert at the end time', async () => {
  const vessel = await createVesselWithHistory();

  await requestPastSession(vessel, '08:00', '09:00').expect(201);

  expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([
    { occurred_at: '2025-03-02T09:00:00.000Z', details: { mismatch_pct: 2 } },
  ]);
});

it('deletes only its own mismatch alert when it is cancelled', async () => {
  const vessel = await createVesselWithHistory();
  const { body: wrongSession } = await requestPastSession(vessel, '08:00', '08:30');
  const { body: otherSession } = await requestPastSession(vessel, '08:30', '09:00');

  await vessel.client.post(`/bunker-sessions/${wrongSession.id}/cancel`).expect(200);

  expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([{ ref_id: otherSession.id }]);
});

it('is revised by a late reading', async () => {
  const vessel = await createVesselWithHistory();
  const { body: session } = await requestPastSession(vessel, '08:00', '08:40');

  await postLevelHistory(vessel, { '08:39': 115 });

  const response = await vessel.client.get(`/bunker-sessions/${session.id}`);
  expect(response.body).toMatchObject({ delivered_m3: 65, is_revised: true });
});

it.each([
  ['07:00', '09:00', 'no_level_at_time', 'started_at'],
  ['08:00', '08:46', 'no_level_at_time', 'ended_at'],
  ['08:31', '08:35', 'no_level_at_time', 'ended_at'],
  ['09:00', '09:00', 'end_before_start', 'ended_at'],
  ['10:00', '12:01', 'future_timestamp', 'ended_at'],
])('refuses %s to %s with %s for %s', async (startTime, endTime, code, path) => {
  const response = await requestPastSession(await createVesselWithHistory(), startTime, endTime);

  expect(response.body).toMatchObject({ status: 422, code, errors: [{ path }] });
});

it.each([
  ['2025-02-27T08:59:00Z', 'period_too_long'],
  ['2025-03-02T08:00:00', 'invalid_value'],
])('refuses started_at %s with %s', async (startedAt, code) => {
  const vessel = await createVesselWithHistory();

  const response = await requestPastSession(vessel, '08:00', '09:00', { started_at: startedAt });

  expect(response.body).toMatchObject({ status: 422, code });
});

describe('other sessions on the tank', () => {
  it('refuses an overlap with a completed one', async () => {
    const vessel = await createVesselWithHistory();
    await requestPastSession(vessel, '08:00', '09:00').expect(201);

    const response = await requestPastSession(vessel, '08:30', '10:00');

    expect(response.body).toMatchObject({ status: 409, code: 'session_overlap' });
  });

  it('refuses an overlap with an active one', async () => {
    const vessel = await createVesselWithHistory();
    await startSession(vessel);
    await postNextLevels(vessel, 146);

    const response = await requestPastSession(vessel, '10:00', '12:01');

    expect(response.body).toMatchObject({ status: 409, code: 'session_overlap' });
  });

  it('accepts a start at the end of another', async () => {
    const vessel = await createVesselWithHistory();
    await requestPastSession(vessel, '08:00', '08:30').expect(201);

    expect((await requestPastSession(vessel, '08:30', '09:00')).status).toBe(201);
  });

  it('accepts corrected times after the wrong entry is cancelled', async () => {
    const vessel = await createVesselWithHistory();
    const { body: wrongSession } = await requestPastSession(vessel, '08:00', '08:30');

    await vessel.client.post(`/bunker-sessions/${wrongSession.id}/cancel`).expect(200);

    expect((await requestPastSession(vessel, '08:00', '09:00')).status).toBe(201);
  });
});

import { expect, it } from 'vitest';
import {
  createActiveSession,
  endSessionAt,
  getSession,
  postLevelHistory,
  startSession,
  toTimestamp,
} from '../support/bunkering.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

it.each([
  ['one truncated timestamp', '12:00:00', '12:00:00'],
  ['one stale timestamp', '11:30', '11:30'],
  ['a stale level, then one truncated to before the start', '11:30', '12:00:00'],
  ['a clock that lags by seconds', '11:59:57', '11:59:58'],
  ['a clock that lags by minutes', '11:52', '11:53'],
  ['a clock that leads by seconds', '12:00:03', '12:00:04'],
  ['a clock that leads by minutes', '12:04:00', '12:04:30'],
])('measures 99 m³ from 50 to 149 with %s', async (_description, firstTime, secondTime) => {
  const vessel = await createVessel();
  await postLevelHistory(vessel, { [firstTime]: 50 });
  clock.setTime(toTimestamp('12:00:00.300'));
  const session = await startSession(vessel);
  await postLevelHistory(vessel, { [secondTime]: 149 });

  expect(await endSessionAt(session, '12:00:00.600')).toMatchObject({
    delivered_m3: 99,
    is_revised: false,
    level_curve: [{ level_m3: 50 }, { level_m3: 149 }],
  });
});

it('keeps the end level when a later reading is truncated to the second of the end', async () => {
  const { vessel, session } = await createActiveSession();
  await postLevelHistory(vessel, { '12:01:00': 149 });
  await endSessionAt(session, '12:01:00.600');

  await postLevelHistory(vessel, { '12:01:00': 120 });

  expect((await getSession(session)).end_level_m3).toBe(149);
});

it('replaces the end level with a reading timed a millisecond before the end', async () => {
  const { vessel, session } = await createActiveSession();
  await endSessionAt(session, '12:01:00.600');

  await postLevelHistory(vessel, { '12:01:00.599': 150 });

  expect((await getSession(session)).end_level_m3).toBe(150);
});

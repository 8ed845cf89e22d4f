import { expect, it } from 'vitest';
import { buildPosition, postRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel, getDashboard } from '../support/vessels.js';

it('is offline before the first reading', async () => {
  expect(await getDashboard(await createVessel())).toMatchObject({
    status: 'offline',
    last_seen: null,
  });
});

it.each([
  [10, 'online'],
  [11, 'stale'],
  [60, 'stale'],
  [61, 'offline'],
])('%i minutes after a reading is %s', async (minutes, status) => {
  const vessel = await createVessel();
  await postRecord(vessel, [buildPosition()]);

  clock.advanceMinutes(minutes);

  expect(await getDashboard(vessel)).toMatchObject({ status, is_receiving_backlog: false });
});

it('stays offline while older records arrive', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [buildPosition()], clock.getMinutesAgo(180));

  expect(await getDashboard(vessel)).toMatchObject({
    status: 'offline',
    is_receiving_backlog: true,
  });
});

it('caps last_seen at the time of receipt', async () => {
  const vessel = await createVessel();

  await postRecord(vessel, [buildPosition()], '2025-03-02T12:04:00Z');

  expect((await getDashboard(vessel)).last_seen).toBe('2025-03-02T12:00:00.000Z');
});

it('does not move last_seen back for a late record', async () => {
  const vessel = await createVessel();
  await postRecord(vessel, [buildPosition()], '2025-03-02T11:59:00Z');

  await postRecord(vessel, [buildPosition()], '2025-03-02T08:00:00Z');

  expect((await getDashboard(vessel)).last_seen).toBe('2025-03-02T11:59:00.000Z');
});

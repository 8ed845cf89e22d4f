import { beforeEach, expect, it } from 'vitest';
import { parseRecording } from '../../dev/replay/recording.js';
import { replayRecording } from '../../dev/replay/replay.js';
import { createOwner } from '../support/accounts.js';
import { clock } from '../support/server.js';
import { apiUrl } from './apiUrl.js';

const CSV = `ts,lat,lon,sog_kn,engine1_flow_lph,engine1_hours,tank1_level_m3
2023-02-17T08:00:00Z,-6.05,106.88,9.1,200,1200,150
2023-02-17T08:01:00Z,-6.048,106.88,9.4,212,,149.9`;

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

function replayCsv(csv, options = {}) {
  const client = { baseUrl: apiUrl, headers: { Authorization: `Bearer ${owner.token}` } };
  return replayRecording(client, parseRecording(csv), { vesselName: 'Recording', ...options });
}

async function getDashboard() {
  const fleet = await owner.client.get('/vessels');
  return (await owner.client.get(`/vessels/${fleet.body.items[0].id}/dashboard`)).body;
}

it('creates a vessel whose dashboard shows the last values', async () => {
  await replayCsv(CSV);

  expect(await getDashboard()).toMatchObject({
    position: { lat: -6.048, lon: 106.88, sog_kn: 9.4 },
    tanks: [{ name: 'Tank 1', capacity_m3: 160, level_m3: 149.9 }],
    engines: [{ name: 'Engine 1', max_flow_lph: 300, flow_lph: 212, running_hours: 1200 }],
  });
});

it('stores nothing on a second replay', async () => {
  await replayCsv(CSV);

  expect(await replayCsv(CSV)).toEqual({ storedCount: 0, duplicateCount: 7, failures: [] });
});

it('shifts the recording to end at endTime', async () => {
  await replayCsv(CSV, { endTime: new Date('2025-03-02T11:58:00Z') });

  expect((await getDashboard()).last_seen).toBe('2025-03-02T11:58:00.000Z');
});

it('refuses a shifted replay that overlaps stored readings', async () => {
  await replayCsv(CSV, { endTime: clock.getTime() });

  await expect(replayCsv(CSV, { endTime: clock.getTime() })).rejects.toThrow('would overlap');
});

it('reports the line of a rejected record', async () => {
  const { failures } = await replayCsv(`${CSV}\n2023-02-17T08:02:00Z,,,,,,-1`);

  expect(failures).toEqual([{ lineNumber: 4, code: 'level_out_of_range' }]);
});

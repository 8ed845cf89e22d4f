import { expect, it } from 'vitest';
import { timeZoneSchema } from '../../src/auth/schemas.js';
import { createOwner } from '../support/accounts.js';
import { clock } from '../support/server.js';

async function listTimeZones() {
  const { client } = await createOwner();
  return (await client.get('/time-zones').expect(200)).body.items;
}

async function findTimeZone(name) {
  return (await listTimeZones()).find((timeZone) => timeZone.name === name);
}

it.each([
  ['UTC', '2025-01-15', 0],
  ['Asia/Kolkata', '2025-01-15', 330],
  ['Asia/Kathmandu', '2025-01-15', 345],
  ['America/St_Johns', '2025-01-15', -210],
  ['Europe/Kyiv', '2025-01-15', 120],
  ['Europe/Kyiv', '2025-07-15', 180],
])('lists %s on %s with an offset of %i minutes', async (name, date, expectedOffset) => {
  clock.setTime(date);

  expect((await findTimeZone(name)).utc_offset_minutes).toBe(expectedOffset);
});

it.each([
  ['Asia/Kolkata', 'India Standard Time'],
  ['Asia/Makassar', 'Central Indonesia Time'],
  ['Asia/Urumqi', null],
])('lists %s with long_name %s', async (name, expectedLongName) => {
  expect((await findTimeZone(name)).long_name).toBe(expectedLongName);
});

it('orders the zones from west to east', async () => {
  const timeZones = await listTimeZones();

  expect([timeZones.at(0).name, timeZones.at(-1).name]).toEqual([
    'Pacific/Midway',
    'Pacific/Kiritimati',
  ]);
});

it('lists only names that are stored unchanged', async () => {
  const names = (await listTimeZones()).map(({ name }) => name);

  expect(names.filter((name) => timeZoneSchema.parse(name) !== name)).toEqual([]);
});

it.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['asia/jakarta', 'Asia/Jakarta'],
  ['Etc/UTC', 'UTC'],
])('stores %s as %s', async (timeZone, expectedName) => {
  expect((await createOwner({ time_zone: timeZone })).company.time_zone).toBe(expectedName);
});

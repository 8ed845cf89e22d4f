import { describe, expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import {
  createActiveSession,
  createVesselWithLevels,
  requestStart,
  toTimestamp,
} from '../support/bunkering.js';

const READ_ROUTES = [
  ['get', '/vessels/:vessel/bunker-sessions'],
  ['get', '/bunker-sessions/:session'],
];
const WRITE_ROUTES = [
  ['post', '/vessels/:vessel/bunker-sessions'],
  ['post', '/vessels/:vessel/bunker-sessions/preview'],
  ['post', '/vessels/:vessel/bunker-sessions/past'],
  ['patch', '/bunker-sessions/:session'],
  ['post', '/bunker-sessions/:session/preview'],
  ['post', '/bunker-sessions/:session/end'],
  ['post', '/bunker-sessions/:session/cancel'],
];

/** Sends a valid request as the user that `createUser` returns for the vessel's owner. */
async function getResponseStatus(createUser, method, pathTemplate) {
  const { vessel, session } = await createActiveSession();
  const { client } = await createUser(vessel.owner);
  const path = pathTemplate.replace(':vessel', vessel.id).replace(':session', session.id);
  const response = await client[method](path).send({
    tank_ids: [vessel.tank.id],
    declared_m3: 100,
    port: 'Merak',
    started_at: toTimestamp('08:00'),
    ended_at: toTimestamp('09:00'),
  });
  return response.status;
}

describe('a viewer', () => {
  const createViewer = (owner) => createColleague(owner, 'viewer');

  it.each(READ_ROUTES)('can %s %s', async (method, path) => {
    expect(await getResponseStatus(createViewer, method, path)).toBe(200);
  });

  it.each(WRITE_ROUTES)('cannot %s %s', async (method, path) => {
    expect(await getResponseStatus(createViewer, method, path)).toBe(403);
  });
});

it.each([...READ_ROUTES, ...WRITE_ROUTES])(
  'hides %s %s from another company',
  async (method, path) => {
    expect(await getResponseStatus(() => createOwner(), method, path)).toBe(404);
  },
);

it("refuses another vessel's tank", async () => {
  const vessel = await createVesselWithLevels();
  const otherVessel = await createVesselWithLevels([50], { owner: vessel.owner });

  expect((await requestStart(vessel, { tank_ids: [otherVessel.tank.id] })).status).toBe(404);
});

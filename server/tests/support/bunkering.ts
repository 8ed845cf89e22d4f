import { buildLevel, buildRecord, postBatch, postNextRecord, postRecord } from './gateway.js';
import { clock } from './server.js';
import { createVessel } from './vessels.js';

/** Returns the timestamp of `time`, such as `12:05` or `12:05:30.250`, on the test clock's day. */
export function toTimestamp(time) {
  return new Date(`2025-03-02T${time}Z`).toISOString();
}

function buildLevels(vessel, levels) {
  return levels.map((level, index) => buildLevel(vessel.tanks[index], level));
}

/** Advances the clock one minute and posts one level for each of the vessel's first tanks. */
export function postNextLevels(vessel, ...levels) {
  return postNextRecord(vessel, buildLevels(vessel, levels));
}

/** Posts `{ '11:50': 50, ... }` for the vessel's first tank in one batch. The clock stays. */
export function postLevelHistory(vessel, levelsByTime) {
  const records = Object.entries(levelsByTime).map(([time, level]) =>
    buildRecord(vessel, [buildLevel(vessel.tank, level)], toTimestamp(time)),
  );
  return postBatch(vessel, records).expect(202);
}

/** Declares 100 m³ into all of the vessel's tanks unless `fields` says otherwise. */
function buildSessionBody(vessel, fields) {
  return {
    tank_ids: vessel.tanks.map((tank) => tank.id),
    declared_m3: fields.declared_t ? undefined : 100,
    port: 'Tanjung Priok',
    ...fields,
  };
}

export function requestStart(vessel, fields = {}) {
  return vessel.client
    .post(`${vessel.path}/bunker-sessions`)
    .send(buildSessionBody(vessel, fields));
}

export function requestPastSession(vessel, startTime, endTime, fields = {}) {
  const period = { started_at: toTimestamp(startTime), ended_at: toTimestamp(endTime) };
  return vessel.client
    .post(`${vessel.path}/bunker-sessions/past`)
    .send(buildSessionBody(vessel, { ...period, ...fields }));
}

export async function startSession(vessel, fields = {}) {
  const { body } = await requestStart(vessel, fields).expect(201);
  return { ...body, path: `/bunker-sessions/${body.id}`, client: vessel.client };
}

/** Creates a vessel with one 300 m³ tank for each of `levels`, and reports those levels now. */
export async function createVesselWithLevels(levels = [50], fields = {}) {
  const vessel = await createVessel({ tanks: levels.map(() => ({})), engines: [], ...fields });
  await postRecord(vessel, buildLevels(vessel, levels)).expect(202);
  return vessel;
}

export async function createActiveSession({ startLevels = [50], ...fields } = {}) {
  const vessel = await createVesselWithLevels(startLevels);
  return { vessel, session: await startSession(vessel, fields) };
}

export async function getSession(session) {
  return (await session.client.get(session.path).expect(200)).body;
}

export async function endSession(session, corrections?) {
  return (await session.client.post(`${session.path}/end`).send(corrections).expect(200)).body;
}

export function endSessionAt(session, time) {
  clock.setTime(toTimestamp(time));
  return endSession(session);
}

export async function cancelSession(session) {
  return (await session.client.post(`${session.path}/cancel`).expect(200)).body;
}

export async function updateNote(session, changes) {
  return (await session.client.patch(session.path).send(changes).expect(200)).body;
}

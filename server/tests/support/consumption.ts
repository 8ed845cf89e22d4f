import { range } from 'd3-array';
import pg from 'pg';
import { vi } from 'vitest';
import { createOwner } from './accounts.js';
import { buildFlow, buildPosition, buildRecord, postBatch } from './gateway.js';
import { createVessel } from './vessels.js';

const MAX_BATCH_SIZE = 1000;
const NM_PER_DEGREE = (3440.065 * Math.PI) / 180;

export async function postRecords(vessel, records) {
  for (const startIndex of range(0, records.length, MAX_BATCH_SIZE)) {
    await postBatch(vessel, records.slice(startIndex, startIndex + MAX_BATCH_SIZE)).expect(202);
  }
}

/** A position `distanceNm` due north of a fixed origin. */
export function buildPositionAt(distanceNm, speedKn?) {
  return buildPosition({ lat: distanceNm / NM_PER_DEGREE, lon: 65, sog_kn: speedKn });
}

/**
 * Builds a record every `intervalMinutes` from `from` to `to`, both included. With `flowLph` it has
 * that flow for each of `engines`. With `speedKn` it has a position that moves north from `startNm`.
 */
export function buildHistory(vessel, options) {
  const { from, to, flowLph, speedKn } = options;
  const { intervalMinutes = 10, startNm = 0, engines = vessel.engines } = options;
  const durationMinutes = (Date.parse(to) - Date.parse(from)) / 60_000;

  return range(0, durationMinutes + intervalMinutes / 2, intervalMinutes).map((minute) => {
    const readings =
      flowLph === undefined ? [] : engines.map((engine) => buildFlow(engine, flowLph));
    if (speedKn !== undefined) {
      readings.push(buildPositionAt(startNm + (speedKn * minute) / 60, speedKn));
    }
    return buildRecord(
      vessel,
      readings,
      new Date(Date.parse(from) + minute * 60_000).toISOString(),
    );
  });
}

export function postHistory(vessel, options) {
  return postRecords(vessel, buildHistory(vessel, options));
}

export async function createVesselInZone(timeZone, fields = {}) {
  return createVessel({ owner: await createOwner({ time_zone: timeZone }), ...fields });
}

/** Creates a company whose vessels have each just posted the history of `historyOptions`. */
export async function createFleet(vesselCount, historyOptions) {
  const owner = await createOwner();
  const vessels = await Promise.all(range(vesselCount).map(() => createVessel({ owner })));
  await Promise.all(vessels.map((vessel) => postHistory(vessel, historyOptions)));
  return { owner, vessels };
}

export async function getConsumption(vessel, period = '24h') {
  return (await vessel.client.get(`${vessel.path}/consumption`).query({ period }).expect(200)).body;
}

export async function getReport(vessel, period, date?) {
  return (await vessel.client.get(`${vessel.path}/report`).query({ period, date }).expect(200))
    .body;
}

export async function getSummary(vessel, period, date?) {
  return (await getReport(vessel, period, date)).summary;
}

/** Returns the number of statements that `action` sends to PostgreSQL. */
export async function countQueries(action) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}

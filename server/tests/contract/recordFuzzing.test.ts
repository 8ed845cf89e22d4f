import { sum } from 'd3-array';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildRecord, postBatch } from '../support/gateway.js';
import { readOperations } from '../support/openApi.js';
import { createPopulatedCompany, runAllScheduledJobs } from '../support/populatedCompany.js';
import { clock } from '../support/server.js';
import { expectDocumentedSuccess } from '../support/validRequests.js';
import { RANDOM_REQUEST_COUNT } from './fuzzValues.js';

const MINUTES_PER_WEEK = 7 * 24 * 60;

/** Mostly values that ingestion accepts, so that they reach the rules and calculations. */
function createNumberArbitrary(min, max) {
  return fc.oneof(
    fc.constantFrom(min, max, 0, 5e-324),
    fc.integer({ min, max }),
    fc.double({ min, max, noNaN: true }),
  );
}

function createReadingArbitrary({ tanks, engine }) {
  const createValueArbitrary = (kind, { id }, min, max) =>
    createNumberArbitrary(min, max).map((value) => ({ kind, ref: id, value }));
  return fc.oneof(
    ...tanks.map((tank) => createValueArbitrary('tank_level', tank, 0, 315)),
    createValueArbitrary('engine_flow', engine, -1e6, 1e6),
    createValueArbitrary('engine_hours', engine, 0, 1e6),
    createValueArbitrary('engine_temp', engine, -273, 3000),
    fc.record({
      kind: fc.constant('position'),
      lat: createNumberArbitrary(-90, 90),
      lon: createNumberArbitrary(-180, 180),
      sog_kn: createNumberArbitrary(-1, 103),
      cog_deg: createNumberArbitrary(-1, 360),
    }),
    fc.record({ kind: fc.string({ unit: 'binary' }), value: fc.double() }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

function createBatchArbitrary(vessel) {
  const ageMinutes = fc.oneof(
    { weight: 4, arbitrary: createNumberArbitrary(-6, 180) },
    createNumberArbitrary(0, 5 * MINUTES_PER_WEEK),
  );
  const record = fc
    .tuple(fc.array(createReadingArbitrary(vessel), { minLength: 4 }), ageMinutes)
    .map(([readings, minutes]) => buildRecord(vessel, readings, clock.getMinutesAgo(minutes)));
  return fc.array(fc.oneof({ weight: 9, arbitrary: record }, fc.jsonValue({ maxDepth: 2 })), {
    minLength: 10,
  });
}

describe('after batches of random records in random order', () => {
  const responses = [];
  let company;

  beforeAll(async () => {
    company = await createPopulatedCompany();
    for (const records of fc.sample(createBatchArbitrary(company.vessel), RANDOM_REQUEST_COUNT)) {
      responses.push(await postBatch(company.vessel, records));
    }
  });

  it('each batch has got 202', () => {
    expect(responses.map(({ status }) => status)).toEqual(Array(RANDOM_REQUEST_COUNT).fill(202));
  });

  it('their usable readings are stored', () => {
    expect(sum(responses, ({ body }) => body.stored_count)).toBeGreaterThan(100);
  });

  it('every scheduled job succeeds', async () => {
    await expect(runAllScheduledJobs()).resolves.toBeUndefined();
  });

  it.each(readOperations)('$operationId succeeds as documented', (operation) =>
    expectDocumentedSuccess(operation, company),
  );
});

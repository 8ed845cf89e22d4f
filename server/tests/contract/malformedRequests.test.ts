import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { findContractViolation, operations, sendRequest } from '../support/openApi.js';
import { createPopulatedCompany } from '../support/populatedCompany.js';
import { createClient } from '../support/server.js';
import { buildValidRequest, createPermittedCaller } from '../support/validRequests.js';
import { DEEP_ARRAY, DEEP_OBJECT } from './fuzzValues.js';

const GZIP = { 'Content-Encoding': 'gzip' };

const MALFORMED_BODIES = {
  truncatedJson: { body: '{"name":' },
  binaryData: { body: Buffer.from([0x00, 0xff, 0xfe]) },
  deepArray: { body: DEEP_ARRAY },
  corruptGzip: { body: Buffer.from('{}'), headers: GZIP },
  gzipOverLimit: { body: gzipSync(`{"name":"${'x'.repeat(6_000_000)}"}`), headers: GZIP },
  unknownEncoding: { body: '{}', headers: { 'Content-Encoding': 'unknown' } },
  unknownCharset: { body: '{}', headers: { 'Content-Type': 'application/json; charset=utf-99' } },
};

let company;

beforeAll(async () => {
  company = await createPopulatedCompany();
});

/** Returns a function that sends the valid request with changes and returns the status. */
async function prepareSender(operation) {
  const request = await buildValidRequest(operation, company);
  const caller = await createPermittedCaller(operation, company);
  async function send(changes) {
    const response = await sendRequest(operation, { ...request, ...changes }, caller);
    expect(findContractViolation(operation, response)).toBeNull();
    return response.status;
  }
  return { request, send };
}

describe.each(operations.filter(({ inputSchemas }) => inputSchemas.body))(
  '$operationId',
  (operation) => {
    it('refuses malformed bodies', async () => {
      const { send } = await prepareSender(operation);
      const statuses = {};

      for (const [name, changes] of Object.entries(MALFORMED_BODIES)) {
        statuses[name] = await send(changes);
      }

      expect(statuses).toEqual({
        truncatedJson: 400,
        binaryData: 400,
        deepArray: 422,
        corruptGzip: 400,
        gzipOverLimit: 413,
        unknownEncoding: 400,
        unknownCharset: 400,
      });
    });

    it('ignores a deeply nested unknown field', async () => {
      const { request, send } = await prepareSender(operation);
      const body = JSON.stringify({ unknown: 0, ...request.body }).replace('0', DEEP_OBJECT);

      expect(await send({ body })).toBeLessThan(300);
    });
  },
);

it.each(operations.filter(({ inputSchemas }) => inputSchemas.params))(
  '$operationId refuses invalid percent-encoding in its path',
  async (operation) => {
    const { send } = await prepareSender(operation);
    const [name] = operation.inputSchemas.params.required;

    expect(await send({ params: { [name]: '%E0%A4' } })).toBe(400);
  },
);

it.each(operations.filter(({ inputSchemas }) => inputSchemas.query))(
  '$operationId handles repeated query parameters',
  async (operation) => {
    const { send } = await prepareSender(operation);
    const names = Object.keys(operation.inputSchemas.query.properties);
    const query = Object.fromEntries(names.map((name) => [name, ['1', '2']]));

    expect(await send({ query })).toBeLessThan(500);
  },
);

it.each([
  { 'Content-Length': '5000000' },
  { 'Content-Length': '5000', 'Content-Encoding': 'gzip' },
])('refuses an unknown device key without waiting for a body with %j', async (headers) => {
  const response = await createClient()
    .post('/ingest/batch')
    .set({ ...headers, 'X-Device-Key': 'dtk_unknown' });

  expect(response.status).toBe(401);
});

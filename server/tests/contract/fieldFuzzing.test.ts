import { beforeAll, describe, expect, it } from 'vitest';
import {
  findContractViolation,
  isDocumentedInput,
  operations,
  readOperations,
  sendRequest,
} from '../support/openApi.js';
import { createPopulatedCompany, runAllScheduledJobs } from '../support/populatedCompany.js';
import { db } from '../support/server.js';
import {
  buildValidRequest,
  createPermittedCaller,
  expectDocumentedSuccess,
} from '../support/validRequests.js';
import { RANDOM_REQUEST_COUNT } from './fuzzValues.js';
import {
  applyMutations,
  describeMutations,
  listEdgeMutations,
  sampleMutationLists,
} from './mutations.js';

let company;

beforeAll(async () => {
  company = await createPopulatedCompany();
});

function isDocumentedRequest(operation, { params, query, body }) {
  const inputs = { params, query: { ...query }, body: body && JSON.parse(body) };
  return Object.entries(operation.inputSchemas).every(
    ([location, schema]) => !schema || isDocumentedInput(operation, location, inputs[location]),
  );
}

/** Ingestion answers 202 when it refuses only some readings or records. */
function isRefusal({ clientError, body }) {
  return clientError || body.skipped_readings?.length > 0 || body.rejected_records?.length > 0;
}

function findFault(operation, request, response) {
  if (response.serverError) return `status ${response.status}`;
  if (!isRefusal(response) && !isDocumentedRequest(operation, request)) {
    return 'accepted a request that openapi.json forbids';
  }
  return findContractViolation(operation, response);
}

async function prepareCall(operation) {
  return {
    validRequest: await buildValidRequest(operation, company),
    caller: await createPermittedCaller(operation, company),
  };
}

/** Sends the valid request once with each list of mutations that `listMutations` derives from it. */
async function collectFaults(operation, listMutations) {
  const faults = [];
  let call = await prepareCall(operation);

  for (const mutations of listMutations(call.validRequest)) {
    const request = applyMutations(call.validRequest, mutations);
    const response = await sendRequest(operation, request, call.caller);
    const fault = findFault(operation, request, response);
    if (fault) faults.push(`${describeMutations(mutations)}: ${fault}`);

    if (response.body.code !== 'invalid_value') await db.deleteFrom('rate_limits').execute();
    // A successful write may have used up its resource or ended the caller's session.
    if (response.ok && operation.method !== 'get') call = await prepareCall(operation);
  }

  const { ok, status } = await sendRequest(operation, call.validRequest, call.caller);
  return ok ? faults : [...faults, `the valid request got status ${status}`];
}

const operationsWithInput = operations.filter(({ inputSchemas }) =>
  Object.values(inputSchemas).some(Boolean),
);

it.each(operationsWithInput)(
  '$operationId handles edge values in each field',
  async (operation) => {
    const faults = await collectFaults(operation, (request) =>
      listEdgeMutations(operation, request).map((mutation) => [mutation]),
    );

    expect(faults).toEqual([]);
  },
);

it.each(operations.filter(({ inputSchemas }) => inputSchemas.query ?? inputSchemas.body))(
  '$operationId handles random values in several fields',
  async (operation) => {
    const faults = await collectFaults(operation, (request) =>
      sampleMutationLists(operation, request, RANDOM_REQUEST_COUNT),
    );

    expect(faults).toEqual([]);
  },
);

describe('with the values that were accepted above', () => {
  it('every scheduled job succeeds', async () => {
    await expect(runAllScheduledJobs()).resolves.toBeUndefined();
  });

  it.each(readOperations)('$operationId succeeds as documented', (operation) =>
    expectDocumentedSuccess(operation, company),
  );
});

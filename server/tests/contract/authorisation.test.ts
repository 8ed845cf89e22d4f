import { beforeAll, expect, it } from 'vitest';
import { operations, sendRequest } from '../support/openApi.js';
import { createPopulatedCompany, createUser } from '../support/populatedCompany.js';
import { buildValidRequest, requestBuilders } from '../support/validRequests.js';
import { ACCESS_POLICIES, ALLOWED, CALLER_NAMES } from './accessPolicies.js';

const operationIds = operations.map(({ operationId }) => operationId).sort();

let company;
let otherCompany;

beforeAll(async () => {
  company = await createPopulatedCompany();
  otherCompany = await createPopulatedCompany();
});

// Each request gets a new user, because some operations end the session or delete the account.
const callerFactories = {
  anonymous: () => ({}),
  gateway: () => ({ deviceKey: company.vessel.device.device_key }),
  userWithoutCompany: () => createUser(),
  otherCompanyOwner: () => createUser(otherCompany, 'owner'),
  viewer: () => createUser(company, 'viewer'),
  operator: () => createUser(company, 'member'),
  owner: () => createUser(company, 'owner'),
};

function getExpectedOutcomes({ operationId }) {
  const policy = ACCESS_POLICIES[operationId];
  return Object.fromEntries(CALLER_NAMES.map((name, index) => [name, policy[index]]));
}

it('has an access policy for exactly the operations in openapi.json', () => {
  expect(Object.keys(ACCESS_POLICIES).sort()).toEqual(operationIds);
});

it('has a valid request for exactly the operations in openapi.json', () => {
  expect(Object.keys(requestBuilders).sort()).toEqual(operationIds);
});

it.each(operations)('$operationId admits only the callers of its policy', async (operation) => {
  const outcomes = {};

  for (const name of CALLER_NAMES) {
    const request = await buildValidRequest(operation, company);
    const response = await sendRequest(operation, request, await callerFactories[name]());
    outcomes[name] = response.ok ? ALLOWED : response.status;
  }

  expect(outcomes).toEqual(getExpectedOutcomes(operation));
});

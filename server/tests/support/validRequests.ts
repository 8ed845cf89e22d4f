import { expect } from 'vitest';
import { findContractViolation, sendRequest } from './openApi.js';
import { createUser } from './populatedCompany.js';
import { accountRequests } from './validAccountRequests.js';
import { vesselRequests } from './validVesselRequests.js';

/**
 * For each operationId, a function of a populated company that returns `{ params, query, body }`.
 * It creates whatever the request uses up, so each result succeeds once.
 */
export const requestBuilders = { ...accountRequests, ...vesselRequests };

export function buildValidRequest(operation, company) {
  return requestBuilders[operation.operationId](company);
}

/** Returns a new caller who may perform `operation` in `company`. */
export function createPermittedCaller({ operationId, path }, company) {
  if (path.startsWith('/ingest')) return { deviceKey: company.vessel.device.device_key };
  return operationId === 'createCompany' ? createUser() : createUser(company, 'owner');
}

export async function expectDocumentedSuccess(operation, company) {
  const request = await buildValidRequest(operation, company);
  const caller = await createPermittedCaller(operation, company);

  const response = await sendRequest(operation, request, caller);

  expect(response.status, response.text).toBeLessThan(300);
  expect(findContractViolation(operation, response)).toBeNull();
}

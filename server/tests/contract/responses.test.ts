import { beforeAll, describe, expect, it } from 'vitest';
import { routes } from '../../src/routes.js';
import {
  findContractViolation,
  operations,
  readOperations,
  sendRequest,
  writeOperations,
} from '../support/openApi.js';
import { createPopulatedCompany } from '../support/populatedCompany.js';
import { runWithDatabaseDown } from '../support/server.js';
import { buildValidRequest, expectDocumentedSuccess } from '../support/validRequests.js';
import { createVessel } from '../support/vessels.js';

let company;

beforeAll(async () => {
  company = await createPopulatedCompany();
});

it('documents exactly the routes that the server has', () => {
  const describeRoute = ({ method, path, operationId }) => `${method} ${path} ${operationId}`;

  expect(operations.map(describeRoute).sort()).toEqual(routes.map(describeRoute).sort());
});

// The writes come first, so that every list has items.
it.each([...writeOperations, ...readOperations])(
  '$operationId succeeds as documented',
  (operation) => expectDocumentedSuccess(operation, company),
);

describe('for a vessel without readings', () => {
  let vessel;

  beforeAll(async () => {
    vessel = await createVessel();
  });

  it.each(readOperations.filter(({ path }) => /^\/(vessels|fleet)/.test(path)))(
    '$operationId succeeds as documented',
    async (operation) => {
      const request = { params: { id: vessel.id } };

      const response = await sendRequest(operation, request, vessel.owner).expect(200);

      expect(findContractViolation(operation, response)).toBeNull();
    },
  );
});

describe('without the database', () => {
  const responses = new Map();

  beforeAll(async () => {
    const requests = new Map();
    for (const operation of operations) {
      requests.set(operation, await buildValidRequest(operation, company));
    }
    const caller = { token: company.owner.token, deviceKey: company.vessel.device.device_key };

    await runWithDatabaseDown(async () => {
      for (const [operation, request] of requests) {
        responses.set(operation, await sendRequest(operation, request, caller));
      }
    });
  });

  it.each(operations.filter(({ operationId }) => operationId !== 'getInvitePage'))(
    '$operationId fails with a documented 503',
    (operation) => {
      const response = responses.get(operation);

      expect(response.status).toBe(503);
      expect(findContractViolation(operation, response)).toBeNull();
    },
  );
});

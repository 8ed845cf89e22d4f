import { beforeAll, describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/emails.js';
import { buildLevel, listStoredReadings, postRecord } from '../support/gateway.js';
import { operations, readOperations, sendRequest, writeOperations } from '../support/openApi.js';
import { createPopulatedCompany } from '../support/populatedCompany.js';
import { db } from '../support/server.js';
import { createInvite } from '../support/team.js';
import { buildValidRequest } from '../support/validRequests.js';

let company;
let otherCompany;

beforeAll(async () => {
  company = await createPopulatedCompany();
  otherCompany = await createPopulatedCompany();
});

/** A refused request may count against the caller's own rate limit. */
async function dumpWithoutRateLimits() {
  await db.deleteFrom('rate_limits').execute();
  return dumpDatabase();
}

describe("a write with another company's id in its path", () => {
  const writes = writeOperations.filter(({ inputSchemas }) => inputSchemas.params);

  it.each(writes)('changes nothing in $operationId', async (operation) => {
    const request = await buildValidRequest(operation, otherCompany);
    const contentBefore = await dumpWithoutRateLimits();

    await sendRequest(operation, request, company.owner);

    expect(await dumpWithoutRateLimits()).toBe(contentBefore);
  });
});

describe("another company's id in a body or query", () => {
  const idFields = operations.flatMap((operation) =>
    ['query', 'body'].flatMap((location) =>
      Object.entries(operation.inputSchemas[location]?.properties ?? {})
        .filter(([, schema]) => JSON.stringify(schema).includes('"format":"uuid"'))
        .map(([name]) => ({ operation, location, name })),
    ),
  );

  it.each(idFields)(
    'is 404 as $name of $operation.operationId',
    async ({ operation, location, name }) => {
      const request = await buildValidRequest(operation, company);
      const ownValue = request[location][name];
      const foreignValue = (await buildValidRequest(operation, otherCompany))[location][name];
      request[location][name] = Array.isArray(ownValue)
        ? [...ownValue, ...foreignValue]
        : foreignValue;

      const response = await sendRequest(operation, request, company.owner);

      expect(response.status).toBe(404);
    },
  );

  it("stores nothing as a reading's ref", async () => {
    const readingsBefore = await listStoredReadings(otherCompany.vessel);

    await postRecord(company.vessel, [buildLevel(otherCompany.vessel.tank, 1)]).expect(422);

    expect(await listStoredReadings(otherCompany.vessel)).toEqual(readingsBefore);
  });
});

describe('a read without an id', () => {
  const reads = readOperations.filter(({ inputSchemas }) => !inputSchemas.params);
  let foreignValues;

  beforeAll(async () => {
    const { id, owner, vessel } = otherCompany;
    await owner.client.patch(vessel.path).send({ name: 'Storm Petrel' }).expect(200);
    const invite = await createInvite(owner);
    foreignValues = [id, owner.email, invite.email, vessel.id, 'Storm Petrel'];
  });

  it.each(reads)('shows nothing of another company in $operationId', async (operation) => {
    const { text } = await sendRequest(operation, {}, company.owner).expect(200);

    expect(foreignValues.filter((value) => text.includes(value))).toEqual([]);
  });
});

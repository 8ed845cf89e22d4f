import { beforeAll, describe, expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { createVessel } from '../support/vessels.js';

let vessel;
beforeAll(async () => {
  vessel = await createVessel();
});

describe.each(['consumption', 'speed-profile', 'report', 'report.csv'])('%s', (routeName) => {
  it('is open to a viewer', async () => {
    const { client } = await createColleague(vessel.owner, 'viewer');

    expect((await client.get(`${vessel.path}/${routeName}`)).status).toBe(200);
  });

  it('is 404 for another company', async () => {
    const { client } = await createOwner();

    expect((await client.get(`${vessel.path}/${routeName}`)).status).toBe(404);
  });
});

describe('an invalid query', () => {
  it.each([
    ['consumption?period=1y', 'period'],
    ['report?period=hourly', 'period'],
    ['report?date=2025-02-30', 'date'],
    ['report?date=02/03/2025', 'date'],
    ['report?date=2000-12-31', 'date'],
    ['report?date=2100-01-01', 'date'],
    ['report?date=2025-03-01&date=2025-03-02', 'date'],
    ['report.csv?delimiter=tab', 'delimiter'],
  ])('%s is 422 and names %s', async (request, parameterName) => {
    const response = await vessel.client.get(`${vessel.path}/${request}`);

    expect(response.body).toMatchObject({ status: 422, errors: [{ path: parameterName }] });
  });
});

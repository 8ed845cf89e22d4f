import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { createUserWithoutCompany, getAccount, repeatRequest } from '../support/team.js';

const COMPANY = { name: 'Selat Marine', time_zone: 'Asia/Jakarta' };

const createCompany = (user) => user.client.post('/company').send(COMPANY);
const updateCompany = (owner, changes) => owner.client.patch('/company').send(changes);

describe('creating a company', () => {
  it('makes a user without one its owner', async () => {
    const user = await createUserWithoutCompany();

    await createCompany(user).expect(201);

    expect(await getAccount(user.token)).toMatchObject({ role: 'owner', company: COMPANY });
  });

  it('refuses a user who has one', async () => {
    const response = await createCompany(await createOwner());

    expect(response.body).toMatchObject({ status: 409, code: 'already_in_company' });
  });

  it('succeeds once under concurrent requests', async () => {
    const user = await createUserWithoutCompany();

    expect(await repeatRequest(3, () => createCompany(user))).toEqual([201, 409, 409]);
  });
});

describe('changing a company', () => {
  it.each([
    [{ name: ' Sunda Tugs ' }, { name: 'Sunda Tugs', time_zone: 'Asia/Jakarta' }],
    [{ time_zone: 'Europe/Oslo' }, { name: 'Selat Marine', time_zone: 'Europe/Oslo' }],
    [{}, { name: 'Selat Marine', time_zone: 'Asia/Jakarta' }],
  ])('applies %j and keeps the rest', async (changes, expectedCompany) => {
    const owner = await createOwner({ company_name: 'Selat Marine', time_zone: 'Asia/Jakarta' });

    await updateCompany(owner, changes).expect(200);

    expect((await getAccount(owner.token)).company).toMatchObject(expectedCompany);
  });

  it.each([
    ['name', ' '],
    ['name', 'Selat\r\nMarine'],
    ['time_zone', 'Asia/Atlantis'],
    ['time_zone', ''],
  ])('rejects %s %j', async (field, value) => {
    const response = await updateCompany(await createOwner(), { [field]: value });

    expect(response.body).toMatchObject({ status: 422, errors: [{ path: field }] });
  });
});

import { expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { createUserWithoutCompany, getAccount } from '../support/team.js';

const updateAccount = (user, changes) => user.client.patch('/me').send(changes);

it('stores a trimmed name', async () => {
  const user = await createOwner();

  await updateAccount(user, { name: ' Chief engineer ' }).expect(200);

  expect((await getAccount(user.token)).name).toBe('Chief engineer');
});

it('clears the name with null', async () => {
  const user = await createOwner({ name: 'Fleet manager' });

  await updateAccount(user, { name: null }).expect(200);

  expect((await getAccount(user.token)).name).toBeNull();
});

it('returns the changed account', async () => {
  const changes = { name: 'Chief engineer', alert_emails_enabled: false };

  expect((await updateAccount(await createOwner(), changes)).body).toMatchObject(changes);
});

it('keeps omitted fields', async () => {
  const user = await createOwner({ name: 'Fleet manager' });

  const response = await updateAccount(user, {});

  expect(response.body).toMatchObject({ name: 'Fleet manager', alert_emails_enabled: true });
});

it('lets a viewer turn alert emails on', async () => {
  const viewer = await createColleague(await createOwner(), 'viewer');

  await updateAccount(viewer, { alert_emails_enabled: true }).expect(200);

  expect((await getAccount(viewer.token)).alert_emails_enabled).toBe(true);
});

it('ignores a role in the body', async () => {
  const viewer = await createColleague(await createOwner(), 'viewer');

  await updateAccount(viewer, { role: 'owner', alert_emails_enabled: true }).expect(200);

  expect((await getAccount(viewer.token)).role).toBe('viewer');
});

it('refuses the alert email setting without a company', async () => {
  const user = await createUserWithoutCompany();

  const response = await updateAccount(user, { alert_emails_enabled: true });

  expect(response.body).toMatchObject({ status: 403, code: 'no_company' });
});

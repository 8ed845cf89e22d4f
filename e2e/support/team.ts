import { expect } from '@playwright/test';
import { createUniqueEmail, PASSWORD } from './company';
import { fillFields, getButton } from './test';

export function createInvite(company, fields = {}) {
  const body = { email: createUniqueEmail(), role: 'member', ...fields };
  return company.sendRequest('POST', '/team/invites', body);
}

async function getMemberPath(company, { email }) {
  const { members } = await company.sendRequest('GET', '/team');
  return `/team/members/${members.find((member) => member.email === email).user_id}`;
}

export async function changeRole(company, user, role) {
  await company.sendRequest('PATCH', await getMemberPath(company, user), { role });
}

export async function removeMember(company, user) {
  await company.sendRequest('DELETE', await getMemberPath(company, user));
}

/** Returns the first match of `pattern` in the newest email to `recipient`. */
export async function waitForEmailMatch(request, apiUrl, recipient, pattern) {
  async function findMatch() {
    const headers = { Accept: 'application/json' };
    const { items } = await (await request.get(`${apiUrl}/dev/emails`, { headers })).json();
    return items.find(({ to }) => to === recipient)?.text.match(pattern)?.[0];
  }

  await expect.poll(findMatch).toBeDefined();
  return findMatch();
}

export async function submitSignIn(page, { email }, password = PASSWORD) {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
}

export function getSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

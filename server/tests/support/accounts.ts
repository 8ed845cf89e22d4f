import { randomUUID } from 'node:crypto';
import { createClient, db } from './server.js';

export const PASSWORD = 'correct horse battery';

export function createUniqueEmail() {
  return `${randomUUID()}@company.example`;
}

/** Signs up a new company. `client` sends the owner's token. */
export async function createOwner(fields = {}) {
  const signUp = await createClient()
    .post('/auth/signup')
    .send({ email: createUniqueEmail(), password: PASSWORD, ...fields })
    .expect(201);
  const client = createClient(signUp.body.token);
  const account = await client.get('/me').expect(200);
  return { ...account.body, token: signUp.body.token, client };
}

/** Adds a user with `role` to the company of `owner`. */
export async function createColleague(owner, role, fields = {}) {
  const user = await createOwner(fields);
  await db
    .updateTable('members')
    .set({ company_id: owner.company.id, role })
    .where('user_id', '=', user.user_id)
    .execute();
  return { ...user, role, company: owner.company };
}

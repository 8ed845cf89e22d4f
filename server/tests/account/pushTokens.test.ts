import { beforeEach, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { createClient, db } from '../support/server.js';
import { collectStatuses, signIn } from '../support/team.js';

const registerToken = (client, token) => client.put('/me/push-token').send({ push_token: token });

function listPushTokens() {
  return db
    .selectFrom('sessions')
    .select(['user_id', 'push_token'])
    .where('push_token', 'is not', null)
    .execute();
}

beforeEach(async () => {
  await db.deleteFrom('sessions').execute();
});

it("replaces the session's earlier token", async () => {
  const user = await createOwner();
  await registerToken(user.client, 'old-token').expect(204);

  await registerToken(user.client, 'new-token').expect(204);

  expect(await listPushTokens()).toEqual([{ user_id: user.user_id, push_token: 'new-token' }]);
});

it('moves a token to the session that registered it last', async () => {
  const [previousUser, nextUser] = [await createOwner(), await createOwner()];
  await registerToken(previousUser.client, 'phone').expect(204);

  await registerToken(nextUser.client, 'phone').expect(204);

  expect(await listPushTokens()).toEqual([{ user_id: nextUser.user_id, push_token: 'phone' }]);
});

it('accepts concurrent registrations of one token', async () => {
  const users = await Promise.all([createOwner(), createOwner(), createOwner()]);

  const requests = users.map(({ client }) => registerToken(client, 'phone'));

  expect(await collectStatuses(requests)).toEqual([204, 204, 204]);
});

it("deletes only the current session's token", async () => {
  const user = await createOwner();
  const tabletClient = createClient((await signIn(user.email)).body.token);
  await registerToken(user.client, 'phone').expect(204);
  await registerToken(tabletClient, 'tablet').expect(204);

  await user.client.delete('/me/push-token').expect(204);

  expect(await listPushTokens()).toMatchObject([{ push_token: 'tablet' }]);
});

it('deletes the token at sign-out', async () => {
  const { client } = await createOwner();
  await registerToken(client, 'phone').expect(204);

  await client.post('/auth/signout');

  expect(await listPushTokens()).toEqual([]);
});

it.each([
  ['is empty', ''],
  ['contains NUL', 'pho\0ne'],
  ['exceeds 2,048 characters', 'x'.repeat(2049)],
])('refuses a token that %s', async (_description, token) => {
  const { client } = await createOwner();

  expect((await registerToken(client, token)).status).toBe(422);
});

import { expect, it } from 'vitest';
import { createColleague, createOwner } from '../support/accounts.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const postNote = (vessel, fields = {}, { client } = vessel) =>
  client.post(`${vessel.path}/notes`).send({ text: 'Check the injectors', ...fields });
const createNote = async (vessel, fields?) => (await postNote(vessel, fields).expect(201)).body;
const updateNote = ({ client }, note, changes) => client.patch(`/notes/${note.id}`).send(changes);
const getNotePage = async (vessel, query = {}) =>
  (await vessel.client.get(`${vessel.path}/notes`).query(query).expect(200)).body;
const listTexts = (page) => page.items.map(({ text }) => text);

it('lets an operator add a note with an engine and a due date', async () => {
  const vessel = await createVessel();
  const operator = await createColleague(vessel.owner, 'member', { name: 'Operator' });
  const fields = { engine_id: vessel.engine.id, due_at: '2025-03-10T07:00:00+07:00' };

  const response = await postNote(vessel, fields, operator).expect(201);

  expect(response.body).toEqual({
    id: expect.any(String),
    vessel_id: vessel.id,
    engine_id: vessel.engine.id,
    engine_name: 'Engine 1',
    text: 'Check the injectors',
    due_at: '2025-03-10T00:00:00.000Z',
    done: false,
    created_by: operator.user_id,
    created_by_name: 'Operator',
    created_at: '2025-03-02T12:00:00.000Z',
  });
});

it('trims the text and normalises its line breaks', async () => {
  const note = await createNote(await createVessel(), { text: ' Order:\r\n\t2 × filter 🔧\n' });

  expect(note.text).toBe('Order:\n\t2 × filter 🔧');
});

it.each([
  { scenario: 'blank', path: 'text', value: ' \n ' },
  { scenario: 'over 2,000 characters', path: 'text', value: 'x'.repeat(2001) },
  { scenario: 'with NUL', path: 'text', value: 'a\u0000b' },
  { scenario: 'with an unpaired surrogate', path: 'text', value: 'a\ud83d' },
  { scenario: 'without an offset', path: 'due_at', value: '2025-03-10T07:00:00' },
  { scenario: 'on 30 February', path: 'due_at', value: '2025-02-30T00:00:00Z' },
  { scenario: 'in year 0', path: 'due_at', value: '0000-01-01T00:00:00Z' },
])('rejects $path $scenario', async ({ path, value }) => {
  const response = await postNote(await createVessel(), { [path]: value });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path }] });
});

it("refuses another vessel's engine", async () => {
  const vessel = await createVessel();
  const note = await createNote(vessel);
  const fields = { engine_id: (await createVessel({ owner: vessel.owner })).engine.id };

  expect((await postNote(vessel, fields)).status).toBe(404);
  expect((await updateNote(vessel, note, fields)).status).toBe(404);
});

it.each([
  { done: true },
  { text: 'Replace the injectors' },
  { engine_id: null, engine_name: null },
  { due_at: null },
  {},
])('changes only the fields in %o', async (changes) => {
  const vessel = await createVessel();
  const note = await createNote(vessel, {
    engine_id: vessel.engine.id,
    due_at: '2025-03-10T00:00:00Z',
  });

  await updateNote(vessel, note, changes).expect(200);

  expect((await getNotePage(vessel)).items).toEqual([{ ...note, ...changes }]);
});

it('reopens a completed note', async () => {
  const vessel = await createVessel();
  const note = await createNote(vessel);
  await updateNote(vessel, note, { done: true }).expect(200);

  expect((await updateNote(vessel, note, { done: false })).body.done).toBe(false);
});

it('keeps a note editable after its engine is removed', async () => {
  const vessel = await createVessel();
  const note = await createNote(vessel, { engine_id: vessel.engine.id });
  await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

  const response = await updateNote(vessel, note, {
    text: 'Sell spares',
    engine_id: note.engine_id,
  });

  expect(response.body).toMatchObject({ text: 'Sell spares', engine_name: 'Engine 1' });
});

it('deletes a note', async () => {
  const vessel = await createVessel();
  const note = await createNote(vessel);

  await vessel.client.delete(`/notes/${note.id}`).expect(204);

  expect((await getNotePage(vessel)).items).toEqual([]);
});

it('pages newest first', async () => {
  const vessel = await createVessel();
  for (const text of ['First', 'Second', 'Third']) {
    clock.advanceMinutes(1);
    await createNote(vessel, { text });
  }

  const firstPage = await getNotePage(vessel, { limit: 2 });
  const lastPage = await getNotePage(vessel, { limit: 2, cursor: firstPage.next_cursor });

  expect([listTexts(firstPage), listTexts(lastPage)]).toEqual([['Third', 'Second'], ['First']]);
});

it.each([
  { done: true, expectedTexts: ['Completed'] },
  { done: false, expectedTexts: ['Open'] },
])('filters by done=$done', async ({ done, expectedTexts }) => {
  const vessel = await createVessel();
  await createNote(vessel, { text: 'Open' });
  await updateNote(vessel, await createNote(vessel, { text: 'Completed' }), { done: true });

  expect(listTexts(await getNotePage(vessel, { done }))).toEqual(expectedTexts);
});

it.each([
  {
    user: 'a viewer',
    createUser: (owner) => createColleague(owner, 'viewer'),
    expectedStatuses: [200, 200, 403, 403, 403],
  },
  {
    user: 'another company',
    createUser: () => createOwner(),
    expectedStatuses: [404, 404, 404, 404, 404],
  },
])(
  'answers list, get, add, edit and delete by $user with $expectedStatuses',
  async ({ createUser, expectedStatuses }) => {
    const vessel = await createVessel();
    const note = await createNote(vessel);
    const user = await createUser(vessel.owner);

    const responses = await Promise.all([
      user.client.get(`${vessel.path}/notes`),
      user.client.get(`/notes/${note.id}`),
      postNote(vessel, {}, user),
      updateNote(user, note, { done: true }),
      user.client.delete(`/notes/${note.id}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
    expect((await getNotePage(vessel)).items).toEqual([note]);
  },
);

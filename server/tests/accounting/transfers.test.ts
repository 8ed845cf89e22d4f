import { describe, expect, it } from 'vitest';
import { createTug, recordTransfer, requestTransfer } from '../support/accounting.js';
import { createColleague, createOwner } from '../support/accounts.js';

describe('transfers', () => {
  const listTransfers = async (vessel, query = {}) =>
    (await vessel.client.get(`${vessel.path}/transfers`).query(query).expect(200)).body;

  it('stores a transfer with the operator who recorded it', async () => {
    const vessel = await createTug();
    const { client } = await createColleague(vessel.owner, 'member', { name: 'Chief engineer' });

    await recordTransfer({ ...vessel, client }, 24.6, 2, 3.5);

    expect((await listTransfers(vessel)).items).toMatchObject([
      {
        volume_m3: 24.6,
        recipient: 'Platform B',
        started_at: '2025-02-18T02:00:00.000Z',
        ended_at: '2025-02-18T03:30:00.000Z',
        recorded_by_name: 'Chief engineer',
      },
    ]);
  });

  it('pages by start time, newest first', async () => {
    const vessel = await createTug();
    for (const hour of [2, 3, 1]) await recordTransfer(vessel, hour, hour, hour + 1);

    const first = await listTransfers(vessel, { limit: 2 });
    const second = await listTransfers(vessel, { limit: 2, cursor: first.next_cursor });

    expect([...first.items, ...second.items].map((item) => item.volume_m3)).toEqual([3, 2, 1]);
  });

  it('deletes a transfer', async () => {
    const vessel = await createTug();
    const transfer = await recordTransfer(vessel, 5, 2, 3);

    await vessel.client.delete(`/transfers/${transfer.id}`).expect(204);

    expect((await listTransfers(vessel)).items).toEqual([]);
  });

  it('accepts the expected end of a running transfer', async () => {
    const response = await requestTransfer(await createTug(), 5, 299, 302);

    expect(response.status).toBe(201);
  });

  it.each([
    ['a start in the future', [5, 301, 302], 'future_timestamp', 'started_at'],
    ['an end at the start', [5, 2, 2], 'end_before_start', 'ended_at'],
    ['more than 24 hours', [5, 2, 26.5], 'transfer_too_long', 'ended_at'],
    ['more than the tanks hold', [121, 2, 3], 'transfer_exceeds_capacity', 'volume_m3'],
    ['a volume of 0', [0, 2, 3], 'invalid_value', 'volume_m3'],
    ['a blank recipient', [5, 2, 3, { recipient: ' ' }], 'invalid_value', 'recipient'],
    ['the year 0', [5, 2, 3, { started_at: '0000-01-01T00:00Z' }], 'invalid_value', 'started_at'],
  ])('rejects %s', async (_, transfer, code, path) => {
    const { body } = await requestTransfer(await createTug(), ...transfer).expect(422);

    expect(body).toMatchObject({ code, errors: [{ path }] });
  });

  it('stores a transfer that is sent twice at once only once', async () => {
    const vessel = await createTug();

    const responses = await Promise.all([1, 2].map(() => requestTransfer(vessel, 5, 2, 3)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['lets a viewer only read', (owner) => createColleague(owner, 'viewer'), [200, 403, 403]],
    ['is hidden from another company', () => createOwner(), [404, 404, 404]],
  ])('%s', async (_, createUser, expectedStatuses) => {
    const vessel = await createTug();
    const transfer = await recordTransfer(vessel, 5, 2, 3);
    const { client } = await createUser(vessel.owner);

    const responses = await Promise.all([
      client.get(`${vessel.path}/transfers`),
      requestTransfer({ ...vessel, client }, 5, 4, 5),
      client.delete(`/transfers/${transfer.id}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  });
});

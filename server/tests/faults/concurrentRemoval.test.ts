import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { runWithLock, startRequest, waitForBlockedQueries } from '../support/faults.js';
import { buildFlow, buildLevel, listStoredReadings, postRecord } from '../support/gateway.js';
import { clock, db, runQueuedJobs } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const CONNECTION_COUNT = 4;

/**
 * Posts two readings a record on several connections until each is refused, and starts
 * `removalRequest` after the eighth response. Returns the statuses of the posts.
 */
async function postDuringRemoval(vessel, removalRequest) {
  const readings = [buildLevel(vessel.tank, 55), buildFlow(vessel.engine, 450)];
  const statuses = [];

  async function postUntilRefused() {
    let status;
    do {
      clock.advanceMinutes(1);
      ({ status } = await postRecord(vessel, readings));
      statuses.push(status);
      if (statuses.length === 8) await removalRequest;
    } while (status === 202);
  }

  await Promise.all(range(CONNECTION_COUNT).map(postUntilRefused));
  return statuses;
}

describe('a vessel deleted during ingestion', () => {
  const buildDeletion = (vessel) => vessel.client.delete(vessel.path).expect(204);

  it('gives each post 202 or 401', async () => {
    const vessel = await createVessel();

    const statuses = await postDuringRemoval(vessel, buildDeletion(vessel));

    expect(new Set(statuses)).toEqual(new Set([202, 401]));
  });

  it('gives 401 to a post that waited for the deletion', async () => {
    const vessel = await createVessel();
    let responsePromise;

    await runWithLock(`DELETE FROM vessels WHERE id = '${vessel.id}'`, async () => {
      responsePromise = startRequest(postRecord(vessel, [buildLevel(vessel.tank, 55)]));
      await waitForBlockedQueries(1);
    });

    expect((await responsePromise).status).toBe(401);
  });

  it('leaves no reading after the purge', async () => {
    const vessel = await createVessel();
    await postDuringRemoval(vessel, buildDeletion(vessel));

    await runQueuedJobs();

    const orphanedReadings = db
      .selectFrom('readings')
      .selectAll()
      .where('sensor_id', 'not in', db.selectFrom('sensors').select('id'));
    expect(await orphanedReadings.execute()).toEqual([]);
  });
});

describe('a device revoked during ingestion', () => {
  const buildRevocation = (vessel) =>
    vessel.client.post(`/devices/${vessel.device.id}/revoke`).expect(200);

  it('gives each post 202 or 401', async () => {
    const vessel = await createVessel();

    const statuses = await postDuringRemoval(vessel, buildRevocation(vessel));

    expect(new Set(statuses)).toEqual(new Set([202, 401]));
  });

  it('stores exactly the records that got 202', async () => {
    const vessel = await createVessel();

    const statuses = await postDuringRemoval(vessel, buildRevocation(vessel));

    const acceptedCount = statuses.filter((status) => status === 202).length;
    expect(await listStoredReadings(vessel)).toHaveLength(2 * acceptedCount);
  });
});

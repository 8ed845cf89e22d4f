import { expect, it } from 'vitest';
import { runWithVesselLock, startRequest, waitForBlockedQueries } from '../support/faults.js';
import { buildLevel, buildRecord, postBatch, postRecord } from '../support/gateway.js';
import { createVessel, getEquipment } from '../support/vessels.js';

const postLevelBatch = (vessel) =>
  postBatch(vessel, [buildRecord(vessel, [buildLevel(vessel.tank, 150)])]);

/** Runs `action` while `batchCount` batches of another vessel wait, and returns their responses. */
async function runWithWaitingBatches(batchCount, action) {
  const lockedVessel = await createVessel();
  let requests;
  await runWithVesselLock(lockedVessel, async () => {
    requests = Array.from({ length: batchCount }, () => startRequest(postLevelBatch(lockedVessel)));
    await waitForBlockedQueries(2);
    await action();
  });
  return Promise.all(requests);
}

it('accepts every batch that had to wait', async () => {
  const responses = await runWithWaitingBatches(4, () => {});

  expect(responses.map((response) => response.status)).toEqual([202, 202, 202, 202]);
});

it('stores a single record while more batches wait than the pool has connections', async () => {
  const vessel = await createVessel();

  await runWithWaitingBatches(12, async () => {
    expect((await postRecord(vessel, [buildLevel(vessel.tank, 150)])).status).toBe(202);
  });
});

it('records no device error when a gateway disconnects while its batch waits', async () => {
  const vessel = await createVessel();

  await runWithWaitingBatches(2, () =>
    expect(postLevelBatch(vessel).timeout(200)).rejects.toThrow('Timeout'),
  );
  await postLevelBatch(vessel).expect(202);

  expect((await getEquipment(vessel)).devices[0].last_error).toBeNull();
});

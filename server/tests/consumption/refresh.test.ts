import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { refreshRollupsJob } from '../../src/consumption/jobs.js';
import {
  buildHistory,
  buildPositionAt,
  countQueries,
  getSummary,
  postHistory,
  postRecords,
} from '../support/consumption.js';
import { waitForBlockedQueries } from '../support/faults.js';
import { buildFlow, buildLevel, postRecord } from '../support/gateway.js';
import { db, runScheduledJob } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

const ONE_HOUR = { from: '2025-03-02T08:00Z', to: '2025-03-02T09:00Z', flowLph: 60 };

async function getFuelToday(vessel) {
  return (await getSummary(vessel, 'daily')).fuel_l;
}

function listDirtyRanges(vessel) {
  return db
    .selectFrom('dirty_ranges')
    .select(['first_ts', 'last_ts'])
    .where('vessel_id', '=', vessel.id)
    .orderBy('first_ts')
    .execute();
}

/** Runs `action` while the job has loaded its readings and waits to save the rollups. */
async function runDuringRefresh(action) {
  let refresh;
  await db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE vessel_rollups IN SHARE MODE`.execute(transaction);
    refresh = runScheduledJob(refreshRollupsJob);
    await waitForBlockedQueries(1);
    await action();
  });
  await refresh;
}

describe('dirty ranges', () => {
  it('leave out the days between an old and a current record of one batch', async () => {
    const vessel = await createVessel();
    const oldHour = { ...ONE_HOUR, from: '2024-01-05T08:00Z', to: '2024-01-05T09:00Z' };

    await postRecords(vessel, [
      ...buildHistory(vessel, oldHour),
      ...buildHistory(vessel, ONE_HOUR),
    ]);

    expect(await listDirtyRanges(vessel)).toEqual([
      { first_ts: new Date(oldHour.from), last_ts: new Date(oldHour.to) },
      { first_ts: new Date(ONE_HOUR.from), last_ts: new Date(ONE_HOUR.to) },
    ]);
  });

  it('are not written for a tank level', async () => {
    const vessel = await createVessel();

    await postRecord(vessel, [buildLevel(vessel.tank, 150)]).expect(202);

    expect(await listDirtyRanges(vessel)).toEqual([]);
  });
});

describe('a report that was already read', () => {
  it('gains a gap that a late reading closes', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...ONE_HOUR, intervalMinutes: 30 });
    await getFuelToday(vessel);

    await postRecord(vessel, [buildFlow(vessel.engine, 60)], '2025-03-02T08:15Z');

    expect(await getFuelToday(vessel)).toBe(30);
  });

  it('follows a replaced newest reading', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, ONE_HOUR);
    await getFuelToday(vessel);

    await postRecord(vessel, [buildFlow(vessel.engine, 180)], ONE_HOUR.to);

    expect(await getFuelToday(vessel)).toBe(70);
  });

  it('gains its share of a passage that ends days later', async () => {
    const vessel = await createVessel();
    await postRecord(vessel, [buildPositionAt(0)], '2025-02-20T00:00Z');
    await getSummary(vessel, 'daily', '2025-02-22');

    await postRecord(vessel, [buildPositionAt(1000)], '2025-03-02T00:00Z');

    expect((await getSummary(vessel, 'daily', '2025-02-22')).distance_nm).toBe(100);
  });

  it('loses that share when a late fix shows that the vessel left later', async () => {
    const vessel = await createVessel();
    await postRecord(vessel, [buildPositionAt(0)], '2025-02-20T00:00Z');
    await postRecord(vessel, [buildPositionAt(1000)], '2025-03-02T00:00Z');
    await getSummary(vessel, 'daily', '2025-02-22');

    await postRecord(vessel, [buildPositionAt(0)], '2025-02-26T00:00Z');

    expect((await getSummary(vessel, 'daily', '2025-02-22')).distance_nm).toBeNull();
  });
});

describe('refresh', () => {
  it('rebuilds a backlog that needs several transactions', async () => {
    const vessel = await createVessel({ engines: [{}, {}, {}, {}, {}, {}] });
    const threeDays = { from: '2025-02-25T00:00Z', to: '2025-02-28T00:00Z' };

    await postHistory(vessel, { ...threeDays, flowLph: 10, intervalMinutes: 1 });

    expect((await getSummary(vessel, 'weekly')).fuel_l).toBe(4320);
  });

  it('keeps for a later read the readings outside the period that was read', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, { ...ONE_HOUR, from: '2024-01-05T08:00Z', to: '2024-01-05T09:00Z' });

    await getFuelToday(vessel);

    expect((await getSummary(vessel, 'daily', '2024-01-05')).fuel_l).toBe(60);
  });

  it('by the job leaves no work for a read', async () => {
    const vessel = await createVessel();
    const queryCountWithoutReadings = await countQueries(() => getFuelToday(vessel));
    await postHistory(vessel, ONE_HOUR);

    await runScheduledJob(refreshRollupsJob);

    expect(await countQueries(() => getFuelToday(vessel))).toBe(queryCountWithoutReadings);
  });

  it('neither blocks nor loses a record that is posted meanwhile', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, ONE_HOUR);

    await runDuringRefresh(() =>
      postRecord(vessel, [buildFlow(vessel.engine, 60)], '2025-03-02T09:10Z').expect(202),
    );

    expect(await getFuelToday(vessel)).toBe(70);
  });

  it('is awaited by a report that is requested meanwhile', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, ONE_HOUR);
    let fuelToday;

    await runDuringRefresh(async () => {
      fuelToday = getFuelToday(vessel);
      // The job, the totals and the stock balance each wait.
      await waitForBlockedQueries(3);
    });

    expect(await fuelToday).toBe(60);
  });

  it('leaves no rollup of a vessel that is deleted meanwhile', async () => {
    const vessel = await createVessel();
    await postHistory(vessel, ONE_HOUR);
    let deletionStatus;

    await runDuringRefresh(async () => {
      deletionStatus = vessel.client.delete(vessel.path).then((response) => response.status);
      await waitForBlockedQueries(2);
    });

    expect(await deletionStatus).toBe(204);
    const rollups = db.selectFrom('vessel_rollups').selectAll().where('vessel_id', '=', vessel.id);
    expect(await rollups.execute()).toEqual([]);
  });
});

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import {
  listUncheckedBatches,
  markBatchChecked,
} from '../../src/accounting/losses/uncheckedBuckets.js';
import {
  createTug,
  createVesselWithLoss,
  detectLosses,
  getLevelsWithLoss,
  postTimeline,
} from '../support/accounting.js';
import { db } from '../support/server.js';

describe('unchecked buckets', () => {
  const listBatches = async (vessel) =>
    (await listUncheckedBatches(db)).filter(({ vesselId }) => vesselId === vessel.id);

  it('leave the job nothing to do after it has run', async () => {
    const { vessel } = await createVesselWithLoss();

    expect(await listBatches(vessel)).toEqual([]);
  });

  it('keep a bucket that received a reading during its evaluation', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { toHour: 1, getLevels: () => [80] });
    const [batch] = await listBatches(vessel);
    await postTimeline(vessel, { fromHour: 0.3, toHour: 0.3, getLevels: () => [80] });

    await markBatchChecked(db, batch);

    expect(await listBatches(vessel)).toMatchObject([{ startMs: Date.parse('2025-02-18T00:15Z') }]);
  });

  it('are evaluated although the evaluation of another vessel fails', async () => {
    const [failingVessel, vessel] = [await createTug(), await createTug()];
    await db.schema
      .alterTable('fuel_losses')
      .addCheckConstraint('failing_vessel', sql`vessel_id <> ${sql.lit(failingVessel.id)}`)
      .execute();
    await postTimeline(failingVessel, { getLevels: getLevelsWithLoss });
    await postTimeline(vessel, { fromHour: 1, getLevels: getLevelsWithLoss });

    await expect(detectLosses(vessel)).rejects.toThrow('failing_vessel');

    expect(await listBatches(vessel)).toEqual([]);
    await db.schema.alterTable('fuel_losses').dropConstraint('failing_vessel').execute();
  });
});

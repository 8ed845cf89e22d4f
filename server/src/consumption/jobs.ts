import { sql } from 'kysely';
import type { Job, ScheduledJob } from '../jobs/job.js';
import { refreshRollups } from './rollups/refresh.js';

const ALL_TIME = { startMs: -Infinity, endMs: Infinity };

/** Keeps the work that is left for a read small. */
export const refreshRollupsJob: ScheduledJob = {
  name: 'refresh_rollups',
  cronExpression: '* * * * *',
  async run({ db }) {
    const outdatedVesselIds = db
      .selectFrom('dirty_ranges')
      .select('vessel_id')
      .union(db.selectFrom('stale_windows').select('vessel_id'));
    const companies = await db
      .selectFrom('vessels')
      .select(sql<string[]>`array_agg(id)`.as('vesselIds'))
      .where('id', 'in', outdatedVesselIds)
      .groupBy('company_id')
      .execute();

    for (const { vesselIds } of companies) await refreshRollups(db, vesselIds, ALL_TIME);
  },
};

export const consumptionJobs: Job[] = [refreshRollupsJob];

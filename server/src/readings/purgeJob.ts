import { sql } from 'kysely';
import type { QueuedJob } from '../jobs/job.js';

const ROWS_PER_DELETE = 50_000;

/** Removes a deleted vessel's readings in short transactions. */
export const purgeReadingsJob: QueuedJob<{ sensorIds: number[] }> = {
  name: 'purge_readings',
  async run({ db }, { sensorIds }) {
    let deletedRowCount: number;
    do {
      const { numAffectedRows } = await sql`
        DELETE FROM readings WHERE ctid = ANY(ARRAY(
          SELECT ctid FROM readings WHERE sensor_id = ANY(${sensorIds}) LIMIT ${ROWS_PER_DELETE}
        ))
      `.execute(db);
      deletedRowCount = Number(numAffectedRows);
    } while (deletedRowCount === ROWS_PER_DELETE);
  },
};

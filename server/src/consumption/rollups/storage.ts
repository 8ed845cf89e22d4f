import type { Database } from '../../db/database.js';
import { prepareStatement } from '../../db/preparedStatements.js';
import type { RollupResolution } from '../../db/tables.js';
import { SUMMED_COLUMNS, type Rollup } from './rollup.js';

const VESSEL_COLUMNS = [
  ...SUMMED_COLUMNS,
  'distance_nm',
  'metered_engine_count',
  'metered_fuel_l',
  'metered_distance_nm',
];

const upsertRollups = prepareStatement(
  'upsert_rollups',
  `WITH saved_engine AS (
    INSERT INTO engine_rollups SELECT * FROM json_populate_recordset(NULL::engine_rollups, $1)
    ON CONFLICT (vessel_id, resolution, start_at, engine_id) DO UPDATE
    SET fuel_l = excluded.fuel_l, measured_ms = excluded.measured_ms, running_ms = excluded.running_ms
  )
  INSERT INTO vessel_rollups SELECT * FROM json_populate_recordset(NULL::vessel_rollups, $2)
  ON CONFLICT (vessel_id, resolution, start_at) DO UPDATE
  SET ${VESSEL_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`,
);

/** No row needs deleting, because a vessel's readings are never removed. */
export async function saveRollups(
  transaction: Database,
  resolution: RollupResolution,
  rollups: Rollup[],
): Promise<void> {
  const engineRows = [];
  const vesselRows = [];
  for (const { vesselId, startMs, engines, ...sums } of rollups) {
    const startAt = new Date(startMs).toISOString();
    vesselRows.push({ vessel_id: vesselId, resolution, start_at: startAt, ...sums });
    for (const engine of engines) {
      engineRows.push({ vessel_id: vesselId, resolution, start_at: startAt, ...engine });
    }
  }
  await upsertRollups(transaction, [JSON.stringify(engineRows), JSON.stringify(vesselRows)]);
}

import type { Database } from '../db/database.js';
import { prepareStatement } from '../db/preparedStatements.js';
import type { TankHistory } from './equipmentHistory.js';
import { GAUGE_ERROR_FRACTION } from './tolerance.js';

/** A tank that has read 0 for longer counts as empty, which bounds the scan. */
const MAX_FAILURE_DURATION = `interval '31 days'`;

/** A tank that is being emptied reaches 0 in a step of at most this many times its previous one. */
const MAX_STEP_RATIO = 2;

const selectLevelsBeforeZero = prepareStatement<{ levels: number[] }>(
  'select_levels_before_zero',
  `SELECT ARRAY(
    SELECT value FROM readings
    WHERE sensor_id = $1 AND ts <= (
      SELECT ts FROM readings
      WHERE sensor_id = $1 AND value > 0 AND ts <= zero_at AND ts > zero_at - ${MAX_FAILURE_DURATION}
      ORDER BY ts DESC LIMIT 1
    )
    ORDER BY ts DESC LIMIT 2
  ) AS levels
  FROM unnest($2::float8[]) WITH ORDINALITY AS parameter (zero_ms, time_index),
    to_timestamp(zero_ms / 1000) AS zero_at
  ORDER BY time_index`,
);

/** Returns those of `zeroTimesMs` at which `tank` read 0 because its sensor had failed. */
export async function filterSensorFailures(
  db: Database,
  tank: TankHistory,
  zeroTimesMs: number[],
): Promise<number[]> {
  if (zeroTimesMs.length === 0) return [];

  const rows = await selectLevelsBeforeZero(db, [tank.sensorId, zeroTimesMs]);
  return zeroTimesMs.filter((_, index) => {
    const [lastM3 = 0, previousM3 = lastM3] = rows[index]?.levels ?? [];
    const heldFuel = Math.min(lastM3, previousM3) > tank.capacityM3 * GAUGE_ERROR_FRACTION;
    return heldFuel && lastM3 > MAX_STEP_RATIO * (previousM3 - lastM3);
  });
}

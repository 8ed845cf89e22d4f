import type { VesselRange } from '../../readings/timeRanges.js';
import { MS_PER_MINUTE } from '../../utils/time.js';
import type { FlowIntegral } from '../flowIntegration.js';

/** Every time zone's midnight is a multiple of this. */
export const BUCKET_MS = 15 * MS_PER_MINUTE;

/** The columns of vessel_rollups that are never null and that add up over time. */
export const SUMMED_COLUMNS = [
  'moving_ms',
  'under_way_ms',
  'steady_ms',
  'stationary_ms',
  'stationary_l',
  'manoeuvring_ms',
  'manoeuvring_l',
  'transit_ms',
  'transit_l',
  'unknown_ms',
  'unknown_l',
] as const;

export type EngineRollup = FlowIntegral & { engine_id: string };

/** A vessel's unrounded sums over a range of whole buckets. */
export type Rollup = VesselRange &
  Record<(typeof SUMMED_COLUMNS)[number], number> & {
    distance_nm: number | null;
    /** `metered_fuel_l` and `metered_distance_nm` are from buckets with no gap in this many engines. */
    metered_engine_count: number;
    metered_fuel_l: number;
    metered_distance_nm: number;
    /** The engines that reported in the range. */
    engines: EngineRollup[];
  };

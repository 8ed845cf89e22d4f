import { group } from 'd3-array';
import type { Database } from '../db/database.js';
import { toAnyOperand } from '../db/expressions.js';
import { encloseRanges, type TimeRange } from '../readings/timeRanges.js';
import type { VesselRow } from '../vessels/queries.js';
import type { FlowIntegral } from './flowIntegration.js';
import { sumRollups } from './rollups/sums.js';
import { refreshRollups } from './rollups/refresh.js';
import type { Rollup } from './rollups/rollup.js';

export type VesselFuel = Pick<VesselRow, 'id' | 'fuel_type' | 'density_kg_m3'>;

type EngineFlowHistory = {
  id: string;
  vessel_id: string;
  name: string;
  first_flow_at: Date | null;
  removed_at: Date | null;
};

export type EngineTotals = EngineFlowHistory &
  FlowIntegral & {
    /** The time that full coverage would have measured; 0 for an engine that does not count. */
    expected_ms: number;
  };

/** The unrounded sums from which one vessel's figures for one period follow. */
export type PeriodTotals = {
  vessel: VesselFuel;
  rollup: Rollup;
  /** Every engine that the vessel has ever had. */
  engines: EngineTotals[];
};

type TotalsLookup = (vessel: VesselFuel, range: TimeRange) => PeriodTotals;

/**
 * Loads up-to-date totals of every vessel for every range, in a constant number of queries.
 * `ranges` start and end on bucket boundaries, and `db` must not be a transaction.
 */
export async function loadPeriodTotals(
  db: Database,
  vesselIds: string[],
  ranges: TimeRange[],
  now: Date,
): Promise<TotalsLookup> {
  await refreshRollups(db, vesselIds, encloseRanges(ranges));
  const vesselRanges = vesselIds.flatMap((vesselId) =>
    ranges.map(({ startMs, endMs }) => ({ vesselId, startMs, endMs })),
  );
  const [rollups, engines] = await Promise.all([
    sumRollups(db, vesselRanges),
    listEngineHistories(db, vesselIds),
  ]);
  const rollupsByKey = new Map(rollups.map((rollup) => [toKey(rollup.vesselId, rollup), rollup]));
  const enginesByVessel = group(engines, (engine) => engine.vessel_id);

  return (vessel, range) => {
    const key = toKey(vessel.id, range);
    const rollup = rollupsByKey.get(key);
    if (!rollup) throw new Error(`Vessel and range ${key} were not passed to loadPeriodTotals`);

    const histories = enginesByVessel.get(vessel.id) ?? [];
    return {
      vessel,
      rollup,
      engines: histories.map((engine) => buildEngineTotals(engine, rollup, now)),
    };
  };
}

function toKey(vesselId: string, { startMs, endMs }: TimeRange): string {
  return `${vesselId}@${startMs}-${endMs}`;
}

function listEngineHistories(db: Database, vesselIds: string[]): Promise<EngineFlowHistory[]> {
  return db
    .selectFrom('engines')
    .innerJoin('sensors', 'sensors.ref_id', 'engines.id')
    .select(['engines.id', 'engines.vessel_id', 'name', 'removed_at'])
    .select((builder) =>
      builder
        .selectFrom('readings')
        .select('ts')
        .whereRef('sensor_id', '=', 'sensors.id')
        .orderBy('ts')
        .limit(1)
        .as('first_flow_at'),
    )
    .where('engines.vessel_id', '=', toAnyOperand(vesselIds))
    .where('kind', '=', 'engine_flow')
    .orderBy('created_at')
    .execute();
}

function buildEngineTotals(engine: EngineFlowHistory, rollup: Rollup, now: Date): EngineTotals {
  const { startMs, endMs } = rollup;
  const hadReported = engine.first_flow_at !== null && engine.first_flow_at.getTime() < endMs;
  const wasRemoved = engine.removed_at !== null && engine.removed_at.getTime() <= startMs;
  const elapsedMs = Math.max(0, Math.min(endMs, now.getTime()) - startMs);
  const integral = rollup.engines.find(({ engine_id }) => engine_id === engine.id);
  return {
    fuel_l: integral?.fuel_l ?? 0,
    measured_ms: integral?.measured_ms ?? 0,
    running_ms: integral?.running_ms ?? 0,
    expected_ms: hadReported && !wasRemoved ? elapsedMs : 0,
    ...engine,
  };
}

import { least, sum } from 'd3-array';
import { getDurationMs, intersectRanges } from '../../readings/timeRanges.js';
import { calculatePercentage } from '../../utils/quantities.js';
import type { EngineHistory } from '../equipmentHistory.js';
import type { BalanceInput } from './movements.js';
import type { BalanceReason } from './schemas.js';
import type { TankStock } from './stock.js';

const MIN_COVERAGE_PCT = 99.5;

type EngineCoverage = { engine: EngineHistory; coveragePct: number };

/**
 * Flow is expected for the whole period, because an engine may have run before its first reading or
 * after its removal. Returns undefined when no engine was in service.
 */
export function findLowestCoverage(input: BalanceInput): EngineCoverage | undefined {
  const flows = input.getFlows(input.period);
  const engines = input.engines.filter((engine) => intersectRanges(engine, input.reportedRange));
  const coverages = engines.map((engine) => {
    const measuredMs = sum(flows, (flow) => (flow.engine_id === engine.id ? flow.measured_ms : 0));
    const coveragePct = calculatePercentage(measuredMs, getDurationMs(input.reportedRange));
    return { engine, coveragePct: Math.min(coveragePct, 100) };
  });
  return least(coverages, (coverage) => coverage.coveragePct);
}

/** Returns why no balance can be calculated, a missing sensor before missing readings. */
export function findMissingData(
  stocks: TankStock[],
  lowestCoverage: EngineCoverage | undefined,
): BalanceReason | null {
  if (stocks.length === 0) return { code: 'no_tank_levels', equipment_name: null };
  if (!lowestCoverage) return { code: 'no_flow_meter', equipment_name: null };

  const { engine, coveragePct } = lowestCoverage;
  if (engine.lastReadingMs === null) return { code: 'no_flow_meter', equipment_name: engine.name };

  const withoutStart = stocks.filter(({ start }) => !start.level);
  if (withoutStart.length > 0 || stocks.every(({ start }) => !start.isAtBoundary)) {
    return { code: 'missing_opening_level', equipment_name: getSoleTankName(withoutStart) };
  }
  const withoutEnd = stocks.filter(({ end }) => !end.level);
  if (withoutEnd.length > 0 || stocks.every(({ end }) => !end.isAtBoundary)) {
    return { code: 'missing_closing_level', equipment_name: getSoleTankName(withoutEnd) };
  }
  if (coveragePct < MIN_COVERAGE_PCT) {
    return { code: 'low_flow_coverage', equipment_name: engine.name };
  }
  return null;
}

function getSoleTankName([first, ...others]: TankStock[]): string | null {
  return first && others.length === 0 ? first.tank.name : null;
}

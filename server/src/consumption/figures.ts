import { greatest, sum } from 'd3-array';
import {
  calculatePercentage,
  convertToTonnes,
  LITRES_PER_M3,
  roundQuantity,
} from '../utils/quantities.js';
import { MS_PER_HOUR } from '../utils/time.js';
import { FUEL_PROPERTIES } from '../vessels/fuelTypes.js';
import type { FlowIntegral } from './flowIntegration.js';
import { OPERATING_MODES } from './operatingModes.js';
import type { Rollup } from './rollups/rollup.js';
import type { Figures, ModeTotal } from './schemas.js';
import type { EngineTotals, PeriodTotals, VesselFuel } from './totals.js';

const MIN_METERED_DISTANCE_NM = 0.1;

/** Returns the figures of one vessel's totals, or of several vessels' totals together. */
export function calculateFigures(totals: PeriodTotals[]): Figures {
  const engineFigures = calculateEngineFigures(totals.flatMap(({ engines }) => engines));
  const sumTonnes = (convertFuel: typeof calculateFuelTonnes): number | null => {
    if (engineFigures.fuel_l === null) return null;
    return roundQuantity(
      sum(totals, ({ vessel, engines }) => convertFuel(sumFuelL(engines), vessel)),
    );
  };
  return {
    ...engineFigures,
    ...calculateDistanceFigures(totals.map(({ rollup }) => rollup)),
    fuel_t: sumTonnes(calculateFuelTonnes),
    co2_t: sumTonnes(calculateCo2Tonnes),
  };
}

export function calculateEngineFigures(
  engines: EngineTotals[],
): Pick<Figures, 'fuel_l' | 'running_h' | 'coverage_pct'> {
  const fuelL = calculateMeasuredFuelL(engines);
  const expectedMs = sum(engines, (engine) => engine.expected_ms);
  const coveredMs = sum(engines, (engine) => Math.min(engine.measured_ms, engine.expected_ms));
  return {
    fuel_l: fuelL,
    running_h: fuelL === null ? null : toHours(sum(engines, (engine) => engine.running_ms)),
    coverage_pct: expectedMs > 0 ? calculatePercentage(coveredMs, expectedMs) : null,
  };
}

/** Returns null when no flow was measured. */
export function calculateMeasuredFuelL(engines: FlowIntegral[]): number | null {
  return engines.some((engine) => engine.measured_ms > 0) ? roundQuantity(sumFuelL(engines)) : null;
}

function calculateDistanceFigures(
  rollups: Rollup[],
): Pick<Figures, 'distance_nm' | 'under_way_h' | 'avg_sog' | 'l_per_nm'> {
  const positioned = rollups.filter((rollup) => rollup.distance_nm !== null);
  const hasPositions = positioned.length > 0;
  const distanceNm = sum(rollups, (rollup) => rollup.distance_nm);
  const movingH = sum(rollups, (rollup) => rollup.moving_ms) / MS_PER_HOUR;
  const meteredFuelL = sum(positioned, (rollup) => rollup.metered_fuel_l);
  const meteredDistanceNm = sum(positioned, (rollup) => rollup.metered_distance_nm);
  return {
    distance_nm: hasPositions ? roundQuantity(distanceNm) : null,
    under_way_h: hasPositions ? toHours(sum(rollups, (rollup) => rollup.under_way_ms)) : null,
    avg_sog: movingH > 0 ? roundQuantity(distanceNm / movingH) : null,
    l_per_nm:
      meteredDistanceNm >= MIN_METERED_DISTANCE_NM
        ? roundQuantity(meteredFuelL / meteredDistanceNm)
        : null,
  };
}

/** Returns every mode, or none when no flow was measured. */
export function listModeTotals({ rollup, engines }: PeriodTotals): ModeTotal[] {
  const fuelL = calculateMeasuredFuelL(engines);
  if (fuelL === null) return [];

  const modes = OPERATING_MODES.map((mode) => ({
    mode,
    duration_h: toHours(rollup[`${mode}_ms`]),
    fuel_l: roundQuantity(rollup[`${mode}_l`]),
  }));
  // The largest mode absorbs the rounding error, so that the litres add up exactly.
  const roundingErrorL = fuelL - sum(modes, (mode) => mode.fuel_l);
  const largestMode = greatest(modes, (mode) => mode.fuel_l);
  if (largestMode) largestMode.fuel_l = roundQuantity(largestMode.fuel_l + roundingErrorL);
  return modes;
}

export function calculateCo2Tonnes(fuelL: number, vessel: VesselFuel): number {
  const { co2TonnesPerFuelTonne } = FUEL_PROPERTIES[vessel.fuel_type];
  return calculateFuelTonnes(fuelL, vessel) * co2TonnesPerFuelTonne;
}

function calculateFuelTonnes(fuelL: number, vessel: VesselFuel): number {
  return convertToTonnes(fuelL / LITRES_PER_M3, vessel.density_kg_m3);
}

function sumFuelL(engines: FlowIntegral[]): number {
  return sum(engines, (engine) => engine.fuel_l);
}

function toHours(durationMs: number): number {
  return roundQuantity(durationMs / MS_PER_HOUR);
}

import type { FuelType } from '../db/tables.js';
import { convertToTonnes } from '../utils/quantities.js';

export const MIN_TABLE_DENSITY_KG_M3 = 788;
export const MAX_TABLE_DENSITY_KG_M3 = 1075;

/** Table 54B uses its fuel oil coefficients from this density, and its jet fuel ones below. */
const MIN_FUEL_OIL_DENSITY_KG_M3 = 839;
const REFERENCE_TEMP_C = 15;
const AIR_BUOYANCY_KG_M3 = 1.1;

export type DeliveredFuel = {
  fuel_type: FuelType;
  vessel_density_kg_m3: number;
  density_15c_kg_m3: number | null;
  fuel_temp_c: number | null;
};

type Conversion = { tonnes_per_m3: number; volume_correction_factor: number | null };

/** Uses ASTM D1250 table 54B when the delivery note allows it, otherwise the vessel's density. */
export function calculateConversion(fuel: DeliveredFuel): Conversion {
  const { density_15c_kg_m3: density, fuel_temp_c: tempC } = fuel;
  if (fuel.fuel_type === 'LNG' || density === null || tempC === null || !isTableDensity(density)) {
    return {
      tonnes_per_m3: convertToTonnes(1, fuel.vessel_density_kg_m3),
      volume_correction_factor: null,
    };
  }

  const correctionFactor = calculateVolumeCorrectionFactor(density, tempC);
  return {
    tonnes_per_m3: convertToTonnes(correctionFactor, density - AIR_BUOYANCY_KG_M3),
    volume_correction_factor: correctionFactor,
  };
}

export function isTableDensity(densityKgM3: number): boolean {
  return densityKgM3 >= MIN_TABLE_DENSITY_KG_M3 && densityKgM3 <= MAX_TABLE_DENSITY_KG_M3;
}

/** Returns the volume at 15 °C of 1 m³ measured at `tempC`. */
function calculateVolumeCorrectionFactor(densityKgM3: number, tempC: number): number {
  const expansionPerDegree =
    densityKgM3 >= MIN_FUEL_OIL_DENSITY_KG_M3
      ? 186.9696 / densityKgM3 ** 2 + 0.4862 / densityKgM3
      : 594.5418 / densityKgM3 ** 2;
  const expansion = expansionPerDegree * (tempC - REFERENCE_TEMP_C);
  return Math.exp(-expansion * (1 + 0.8 * expansion));
}

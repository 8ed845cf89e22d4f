import { createFieldError } from '../http/problems.js';
import { roundQuantity } from '../utils/quantities.js';
import type { Vessel } from '../vessels/schemas.js';
import {
  calculateConversion,
  isTableDensity,
  MAX_TABLE_DENSITY_KG_M3,
  MIN_TABLE_DENSITY_KG_M3,
  type DeliveredFuel,
} from './conversion.js';
import type { Declaration } from './requestSchemas.js';

type DeclaredQuantity = { declared_m3: number; declared_t: number | null };

/** Returns the fuel and quantity columns of a new session on `vessel`. */
export function createDeclaration(
  vessel: Vessel,
  input: Declaration,
): DeliveredFuel & DeclaredQuantity {
  const fuel = {
    fuel_type: vessel.fuel_type,
    vessel_density_kg_m3: vessel.density_kg_m3,
    density_15c_kg_m3: input.density_15c_kg_m3 ?? null,
    fuel_temp_c: input.fuel_temp_c ?? null,
  };
  return { ...fuel, ...resolveQuantity(fuel, input) };
}

/** Returns the quantity after `changes`. Declared tonnes stay until a new volume replaces them. */
export function recalculateQuantity(
  current: DeliveredFuel & DeclaredQuantity,
  changes: Declaration,
): DeclaredQuantity {
  const changed = { ...current, ...changes };
  const hasNewQuantity = changes.declared_t || changed.declared_m3 !== current.declared_m3;
  if (hasNewQuantity) return resolveQuantity(changed, changes);

  const { declared_m3, declared_t } = changed;
  return resolveQuantity(changed, declared_t ? { declared_t } : { declared_m3 });
}

function resolveQuantity(
  fuel: DeliveredFuel,
  { declared_m3, declared_t }: Declaration,
): DeclaredQuantity {
  if (declared_m3 && !declared_t) {
    return { declared_m3: roundQuantity(declared_m3), declared_t: null };
  }
  if (declared_t && !declared_m3) {
    assertTableApplies(fuel);
    const volumeM3 = declared_t / calculateConversion(fuel).tonnes_per_m3;
    return { declared_m3: roundQuantity(volumeM3), declared_t };
  }
  const message = 'Expected exactly one of declared_m3 and declared_t';
  throw createFieldError('invalid_value', 'declared_m3', message);
}

/** Dividing tonnes by the vessel's density instead would hide a shortfall of 2 to 3%. */
function assertTableApplies(fuel: DeliveredFuel): void {
  if (fuel.fuel_type === 'LNG') {
    const message = 'Table 54B does not apply to LNG; use declared_m3';
    throw createFieldError('tonnes_not_supported', 'declared_t', message);
  }
  if (fuel.density_15c_kg_m3 === null) {
    throw createFieldError('density_required', 'density_15c_kg_m3', 'Required with declared_t');
  }
  if (!isTableDensity(fuel.density_15c_kg_m3)) {
    const message = `Expected ${MIN_TABLE_DENSITY_KG_M3} to ${MAX_TABLE_DENSITY_KG_M3} with declared_t`;
    throw createFieldError('density_out_of_range', 'density_15c_kg_m3', message);
  }
  if (fuel.fuel_temp_c === null) {
    throw createFieldError('temperature_required', 'fuel_temp_c', 'Required with declared_t');
  }
}

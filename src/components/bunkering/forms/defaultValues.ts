import type { Schema } from '@/api/types';
import type { BunkerInput } from '@/hooks/bunkering/useBunkerForm';
import type { FieldSchemas } from '@/hooks/forms/useFieldSchemas';
import type { StockUnit } from '@/utils/format/quantityFormat';

/** Chooses the tank when only one has a level, and the user's unit unless the fuel is LNG. */
export function getVesselDefaults(
  vessel: Schema<'Dashboard'>,
  stockUnit: StockUnit,
): Partial<BunkerInput> {
  const tankIds = vessel.tanks.filter((tank) => tank.level_m3 !== null).map((tank) => tank.id);
  return {
    tank_ids: tankIds.length === 1 ? tankIds : [],
    unit: vessel.fuel_type === 'LNG' ? 'm3' : stockUnit,
  };
}

export function getSessionDefaults(
  session: Schema<'BunkerSession'>,
  { toNumberText }: FieldSchemas,
): Partial<BunkerInput> {
  return {
    tank_ids: session.tank_ids,
    port: session.port,
    unit: session.declared_t === null ? 'm3' : 't',
    declared_m3: toNumberText(session.declared_m3),
    declared_t: toNumberText(session.declared_t),
    density_15c_kg_m3: toNumberText(session.density_15c_kg_m3),
    fuel_temp_c: toNumberText(session.fuel_temp_c),
    supplier: session.supplier ?? '',
    note_number: session.note_number ?? '',
    sulphur_pct: toNumberText(session.sulphur_pct),
    sample_seal_number: session.sample_seal_number ?? '',
  };
}

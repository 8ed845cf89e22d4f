import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { parseNumberInput } from '@/utils/format/numberInput';
import { LITRES_PER_M3, type StockUnit } from '@/utils/format/quantityFormat';

const LIMITS = inputLimits.startBunkerSession;

export type DeclarationInput = {
  unit: StockUnit;
  declared_m3: string;
  declared_t: string;
  density_15c_kg_m3: string;
  fuel_temp_c: string;
};

export type Declaration = Omit<Schema<'BunkerPreviewRequest'>, 'tank_ids'>;

/** Reads the quantity in the chosen unit. An empty field gives null, which clears a stored value. */
export function useDeclarationSchema(): z.ZodType<Declaration, DeclarationInput> {
  const fields = useFieldSchemas();
  const { locale } = useFormatter();

  /** Many notes state the density in kg/L, such as 0.9903. */
  function convertToKgM3Text(text: string): string {
    const parsed = parseNumberInput(text, locale.numberInput);
    if ('error' in parsed) return text;

    const densityKgM3 = Number((parsed.value * LITRES_PER_M3).toFixed(3));
    const isKgPerLitre = densityKgM3 <= LIMITS.density_15c_kg_m3.maximum;
    return isKgPerLitre ? fields.toNumberText(densityKgM3) : text;
  }

  const densityText = z.string().transform(convertToKgM3Text);
  return z
    .discriminatedUnion('unit', [
      z.object({
        unit: z.literal('m3'),
        declared_m3: fields.number(LIMITS.declared_m3),
        declared_t: z.string().transform(() => null),
        density_15c_kg_m3: densityText.pipe(fields.optionalNumber(LIMITS.density_15c_kg_m3)),
        fuel_temp_c: fields.optionalNumber(LIMITS.fuel_temp_c),
      }),
      z.object({
        unit: z.literal('t'),
        declared_m3: z.string().transform(() => undefined),
        declared_t: fields.number(LIMITS.declared_t),
        density_15c_kg_m3: densityText.pipe(fields.number(LIMITS.density_15c_kg_m3)),
        fuel_temp_c: fields.number(LIMITS.fuel_temp_c),
      }),
    ])
    .transform(({ declared_m3, declared_t, density_15c_kg_m3 = null, fuel_temp_c = null }) => ({
      declared_m3,
      declared_t,
      density_15c_kg_m3,
      fuel_temp_c,
    }));
}

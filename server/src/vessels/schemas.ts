import { z } from 'zod';
import { idSchema, nameSchema } from '../http/schemas.js';

const fuelTypeSchema = z.enum(['MGO', 'HFO', 'VLSFO', 'LNG']).meta({ id: 'FuelType' });

const imoSchema = z
  .string()
  .overwrite((text) => text.replaceAll(/\s/g, '').replace(/^IMO[:-]?(?=\d)/i, ''))
  .refine((digits) => /^(\d{7})?$/.test(digits), 'Expected 7 digits')
  .transform((digits) => digits || null)
  .describe('7 digits; an IMO prefix and spaces are accepted. The check digit is not enforced.');

export const newVesselSchema = z
  .object({
    name: nameSchema,
    imo: imoSchema.nullish(),
    type: nameSchema,
    fuel_type: fuelTypeSchema,
    density_kg_m3: z.number().min(300).max(1200).optional(),
  })
  .meta({ id: 'NewVessel' });
export type NewVessel = z.output<typeof newVesselSchema>;

export const vesselSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    imo: z.string().nullable(),
    type: z.string(),
    fuel_type: fuelTypeSchema,
    density_kg_m3: z.number(),
  })
  .meta({ id: 'Vessel' });
export type Vessel = z.output<typeof vesselSchema>;

import { z } from 'zod';
import { idSchema, nameSchema, singleLineTextSchema } from '../http/schemas.js';
import { timestampInputSchema } from '../ingest/timestamps.js';

const quantitySchema = z.number().min(0.001).max(1_000_000);

const noteTextSchema = singleLineTextSchema.max(100).transform((text) => text || null);

const tankIdsSchema = z.array(idSchema).max(100);

const declarationSchema = z.object({
  declared_m3: quantitySchema.optional().describe('Give either this or declared_t'),
  declared_t: quantitySchema
    .nullish()
    .describe('Tonnes in air. Requires density_15c_kg_m3 and fuel_temp_c; not for LNG.'),
  density_15c_kg_m3: z.number().min(300).max(1200).nullish(),
  fuel_temp_c: z.number().min(-18).max(150).nullish(),
});
export type Declaration = z.output<typeof declarationSchema>;

const deliveryNoteSchema = declarationSchema.extend({
  port: nameSchema,
  supplier: noteTextSchema.nullish(),
  note_number: noteTextSchema.nullish(),
  sulphur_pct: z.number().min(0).max(10).nullish(),
  sample_seal_number: noteTextSchema.nullish(),
});

export const deliveryNoteChangesSchema = deliveryNoteSchema
  .partial()
  .meta({ id: 'DeliveryNoteChanges' });
export type DeliveryNoteChanges = z.output<typeof deliveryNoteChangesSchema>;

export const newBunkerSessionSchema = deliveryNoteSchema
  .extend({ tank_ids: tankIdsSchema.min(1) })
  .meta({ id: 'NewBunkerSession' });
export type NewBunkerSession = z.output<typeof newBunkerSessionSchema>;

export const pastBunkerSessionSchema = z
  .object({
    ...newBunkerSessionSchema.shape,
    started_at: timestampInputSchema,
    ended_at: timestampInputSchema,
  })
  .meta({ id: 'PastBunkerSession' });
export type PastBunkerSession = z.output<typeof pastBunkerSessionSchema>;

export const bunkerPreviewRequestSchema = declarationSchema
  .extend({ tank_ids: tankIdsSchema.optional() })
  .meta({ id: 'BunkerPreviewRequest' });
export type BunkerPreviewRequest = z.output<typeof bunkerPreviewRequestSchema>;

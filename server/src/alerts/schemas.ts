import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';

const lowFuelDetailsSchema = z.object({
  fuel_m3: z.number(),
  fuel_pct: z.number(),
  low_pct: z.number().describe("The tanks' low_pct, weighted by capacity"),
});

export const flowSpikeDetailsSchema = z
  .discriminatedUnion('condition', [
    z.object({
      condition: z.literal('maximum'),
      engine_name: z.string(),
      flow_lph: z.number(),
      max_flow_lph: z.number(),
    }),
    z.object({
      condition: z.literal('median'),
      engine_name: z.string(),
      flow_lph: z.number(),
      median_flow_lph: z.number().describe('7-day median in the speed band of sog_kn'),
      sog_kn: z.number(),
    }),
  ])
  .meta({ id: 'FlowSpikeDetails' });

const bunkerMismatchDetailsSchema = z.object({
  port: z.string(),
  declared_m3: z.number(),
  delivered_m3: z.number(),
  mismatch_pct: z.number().describe('Positive when less was delivered than declared'),
  is_short_delivery: z.boolean().describe('False once a revision brought it within tolerance'),
  tonnes_per_m3: z.number().describe("Converts this delivery's volumes"),
});

export const engineTempDetailsSchema = z
  .object({ engine_name: z.string(), temp_c: z.number(), max_temp_c: z.number() })
  .meta({ id: 'EngineTempDetails' });

const offlineDetailsSchema = z.object({ last_seen: z.iso.datetime() });

const serviceDueDetailsSchema = z.object({
  engine_name: z.string(),
  running_hours: z.number(),
  remaining_h: z.number().describe('Running hours until the service; negative when overdue'),
});

const fuelLossDetailsSchema = z.object({
  loss_m3: z.number(),
  started_at: z.iso.datetime(),
  ended_at: z.iso.datetime(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
});

const alertStatusSchema = z.enum(['open', 'acknowledged']).meta({ id: 'AlertStatus' });

const commonFields = {
  id: idSchema,
  vessel_id: idSchema,
  vessel_name: z.string(),
  density_kg_m3: z.number().describe("The vessel's fuel density, for showing volumes in tonnes"),
  ref_id: idSchema.nullable().describe('The engine, bunker session or fuel loss episode'),
  message: z.string().describe('details as an English sentence'),
  occurred_at: z.date().describe('Reading time of the first episode'),
  last_occurred_at: z.date().describe('Reading time of the latest merged episode'),
  occurrence_count: z.int(),
  created_at: z.date(),
  status: alertStatusSchema,
  ack_by: idSchema.nullable(),
  ack_by_name: z.string().nullable(),
  ack_at: z.date().nullable(),
};

export const alertSchema = z
  .discriminatedUnion('kind', [
    defineAlertVariant('LowFuelAlert', 'low_fuel', lowFuelDetailsSchema),
    defineAlertVariant('FlowSpikeAlert', 'flow_spike', flowSpikeDetailsSchema),
    defineAlertVariant('BunkerMismatchAlert', 'bunker_mismatch', bunkerMismatchDetailsSchema),
    defineAlertVariant('EngineTempAlert', 'engine_temp', engineTempDetailsSchema),
    defineAlertVariant('OfflineAlert', 'offline', offlineDetailsSchema),
    defineAlertVariant('ServiceDueAlert', 'service_due', serviceDueDetailsSchema),
    defineAlertVariant('FuelLossAlert', 'fuel_loss', fuelLossDetailsSchema),
  ])
  .meta({ id: 'Alert' });
export type Alert = z.output<typeof alertSchema>;

export type AlertDetails<Kind extends Alert['kind']> = Extract<Alert, { kind: Kind }>['details'];

/** A `kind` with its own `details`. */
export type AlertContent = {
  [Kind in Alert['kind']]: { kind: Kind; details: AlertDetails<Kind> };
}[Alert['kind']];

export const alertQuerySchema = pageQuerySchema.extend({
  status: alertStatusSchema.optional(),
  vessel_id: idSchema.optional(),
});
export type AlertQuery = z.output<typeof alertQuerySchema>;

export const alertPageSchema = createPageSchema(alertSchema)
  .extend({
    open_count: z.int().describe('Open alerts of the fleet, or of vessel_id, whatever status is'),
    open_vessel_count: z.int().describe('Vessels that have those open alerts'),
  })
  .meta({ id: 'AlertPage' });
export type AlertPage = z.output<typeof alertPageSchema>;

function defineAlertVariant<Kind extends string, Details extends z.ZodType>(
  schemaId: string,
  kind: Kind,
  details: Details,
): z.ZodObject<typeof commonFields & { kind: z.ZodLiteral<Kind>; details: Details }> {
  return z.object({ ...commonFields, kind: z.literal(kind), details }).meta({ id: schemaId });
}

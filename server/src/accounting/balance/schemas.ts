import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

const reasonSchema = z
  .object({
    code: z.enum([
      'no_tank_levels',
      'no_flow_meter',
      'missing_opening_level',
      'missing_closing_level',
      'low_flow_coverage',
      'level_sensor_failure',
    ]),
    equipment_name: z.string().nullable().describe('The tank or engine, if one is the cause'),
  })
  .meta({ id: 'StockBalanceReason' });
export type BalanceReason = z.output<typeof reasonSchema>;

export const stockBalanceSchema = z
  .object({
    status: z.enum(['balanced', 'loss', 'surplus', 'unknown']),
    reason: reasonSchema.nullable().describe('Why the status is unknown'),
    opening_m3: z.number().nullable(),
    received_m3: z.number().nullable(),
    consumed_m3: z.number().nullable(),
    transferred_m3: z.number(),
    tank_change_m3: z.number().describe('Fuel in tanks that were added, less that in removed ones'),
    closing_m3: z.number().nullable(),
    unexplained_m3: z.number().nullable().describe('Positive when fuel is missing'),
    tolerance_m3: z.number().nullable().describe('The largest difference that is balanced'),
    closing_at: z.date().describe('The end of the period, or its newest readings while it runs'),
    min_coverage_pct: z.number().nullable().describe('Of the engine with the least measured flow'),
    losses: z
      .array(z.object({ id: idSchema, started_at: z.date(), unexplained_m3: z.number() }))
      .describe('The fuel losses that overlap the period and that no record explains'),
  })
  .meta({ id: 'StockBalance' });
export type StockBalance = z.output<typeof stockBalanceSchema>;

import { z } from 'zod';
import { createPageSchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { vesselSchema } from '../vessels/schemas.js';

const conversionShape = {
  tonnes_per_m3: z.number().describe('Converts every volume of this delivery to tonnes'),
  volume_correction_factor: z
    .number()
    .nullable()
    .describe("From table 54B. Null when tonnes_per_m3 comes from the vessel's density."),
};

export const activeBunkerSessionSchema = z
  .object({
    id: idSchema,
    port: z.string(),
    tank_ids: z.array(idSchema),
    declared_m3: z.number(),
    declared_t: z.number().nullable().describe("The delivery note's tonnes as entered"),
    delivered_m3: z.number(),
    tonnes_per_m3: conversionShape.tonnes_per_m3,
  })
  .meta({ id: 'ActiveBunkerSession' });
export type ActiveBunkerSession = z.output<typeof activeBunkerSessionSchema>;

export const bunkerSessionSummarySchema = z
  .object({
    ...activeBunkerSessionSchema.shape,
    ...conversionShape,
    vessel_id: idSchema,
    status: z.enum(['active', 'completed', 'cancelled']).meta({ id: 'BunkerSessionStatus' }),
    tank_names: z.array(z.string()),
    supplier: z.string().nullable(),
    started_at: z.date(),
    ended_at: z.date().nullable().describe('Time of completion or cancellation'),
    shortfall_m3: z
      .number()
      .nullable()
      .describe('declared_m3 − delivered_m3: negative for an over-delivery, null when cancelled'),
    mismatch_pct: z.number().nullable().describe('shortfall_m3 as a percentage of declared_m3'),
    is_short_delivery: z.boolean().describe('Over 0.5% short; while active, if it ended now'),
    is_revised: z.boolean(),
    is_sulphur_over_limit: z.boolean(),
  })
  .meta({ id: 'BunkerSessionSummary' });
export type BunkerSessionSummary = z.output<typeof bunkerSessionSummarySchema>;

export const bunkerSessionPageSchema = createPageSchema(bunkerSessionSummarySchema).meta({
  id: 'BunkerSessionPage',
});

const bunkerTankSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    capacity_m3: z.number(),
    start_level_m3: z.number(),
    start_level_ts: z.date(),
    is_start_level_stale: z.boolean().describe('Over 10 minutes old at started_at'),
    level_m3: z.number().describe('The current level while active, afterwards the end level'),
    level_pct: z.number(),
    level_ts: z.date(),
    is_level_stale: z.boolean().describe('Over 10 minutes old now, or at ended_at'),
    is_nearly_full: z.boolean().describe('level_pct is over 90'),
    delivered_m3: z.number(),
  })
  .meta({ id: 'BunkerTank' });
export type BunkerTank = z.output<typeof bunkerTankSchema>;

const bunkerProgressSchema = z
  .object({
    delivered_pct: z.number().describe('delivered_m3 as a percentage of declared_m3'),
    flow_rate_m3_h: z.number().nullable().describe('Null without recent readings of every tank'),
    remaining_minutes: z.int().nullable().describe('Null while the level is not rising'),
    expected_fill_pct: z.number().describe('Of all the tanks at the end; over 100 does not fit'),
  })
  .meta({ id: 'BunkerProgress' });
export type BunkerProgress = z.output<typeof bunkerProgressSchema>;

const levelCurvePointSchema = z
  .object({
    ts: z.date(),
    level_m3: z.number(),
    follows_gap: z.boolean().describe('No reading exists for over 15 minutes before this point'),
    is_drop: z.boolean().describe('The lowest point of one of the warnings'),
  })
  .meta({ id: 'LevelCurvePoint' });
export type LevelCurvePoint = z.output<typeof levelCurvePointSchema>;

const levelDropSchema = z
  .object({
    tank_id: idSchema,
    tank_name: z.string(),
    drop_m3: z.number(),
    peak_ts: z.date().describe('Last reading at the highest level'),
    ts: z.date().describe('First reading at the lowest level'),
  })
  .meta({ id: 'LevelDrop' });
export type LevelDrop = z.output<typeof levelDropSchema>;

export const bunkerSessionSchema = z
  .object({
    ...bunkerSessionSummarySchema.shape,
    vessel_name: z.string(),
    vessel_imo: z.string().nullable(),
    fuel_type: vesselSchema.shape.fuel_type,
    started_by: idSchema,
    started_by_name: z.string(),
    ended_by_name: z.string().nullable().describe('Null after an automatic cancellation'),
    recorded_at: z.date().nullable().describe('Set for a past bunkering entered afterwards'),
    revised_at: z.date().nullable(),
    note_number: z.string().nullable(),
    density_15c_kg_m3: z.number().nullable(),
    fuel_temp_c: z.number().nullable(),
    sulphur_pct: z.number().nullable(),
    sample_seal_number: z.string().nullable(),
    start_level_m3: z.number(),
    level_m3: z.number().describe('The current level while active, afterwards the end level'),
    end_level_m3: z.number().nullable(),
    declared_level_m3: z.number().describe('start_level_m3 + declared_m3'),
    tanks: z.array(bunkerTankSchema),
    progress: bunkerProgressSchema.nullable().describe('Null unless active'),
    level_curve: z.array(levelCurvePointSchema).describe('Sum of the tanks, at most 300 points'),
    warnings: z.array(levelDropSchema).describe('The 20 largest drop episodes, oldest first'),
    warning_summary: z
      .object({ drop_count: z.int(), largest_drop: levelDropSchema })
      .nullable()
      .describe('All drop episodes as one group'),
  })
  .meta({ id: 'BunkerSession' });
export type BunkerSession = z.output<typeof bunkerSessionSchema>;

export const bunkerPreviewSchema = z
  .object({
    ...conversionShape,
    declared_m3: z.number(),
    fit: z
      .object({
        free_capacity_m3: z.number(),
        excess_m3: z.number().describe('The part of declared_m3 that does not fit, or 0'),
        expected_fill_pct: z.number(),
      })
      .nullable()
      .describe('Null without tank_ids, or when one of the tanks never reported a level'),
  })
  .meta({ id: 'BunkerPreview' });
export type BunkerPreview = z.output<typeof bunkerPreviewSchema>;

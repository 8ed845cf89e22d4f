import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { OPERATING_MODES } from './operatingModes.js';

const rollingPeriodSchema = z.enum(['6h', '24h', '7d', '30d']).meta({ id: 'ConsumptionPeriod' });
export type RollingPeriod = z.output<typeof rollingPeriodSchema>;

export const consumptionQuerySchema = z.object({ period: rollingPeriodSchema.default('24h') });

const figureSchema = z.number().nullable();

/** A figure is null when there is no data for it. */
export const figuresSchema = z.object({
  fuel_l: figureSchema,
  fuel_t: figureSchema,
  distance_nm: figureSchema,
  l_per_nm: figureSchema,
  avg_sog: figureSchema.describe('Mean speed in knots while the vessel moved'),
  running_h: figureSchema.describe('Summed over the engines'),
  under_way_h: figureSchema,
  co2_t: figureSchema,
  coverage_pct: figureSchema.describe('Share of the elapsed time with measured flow'),
});
export type Figures = z.output<typeof figuresSchema>;

const modeTotalSchema = z
  .object({
    mode: z.enum(OPERATING_MODES).meta({ id: 'OperatingMode' }),
    duration_h: z.number().describe("The vessel's hours, not summed over the engines"),
    fuel_l: z.number(),
  })
  .meta({ id: 'OperatingModeTotal' });
export type ModeTotal = z.output<typeof modeTotalSchema>;

export const operatingModesSchema = z
  .array(modeTotalSchema)
  .describe('All four modes, which add up to fuel_l; empty when fuel_l is null');

const flowPointSchema = z
  .object({
    ts: z.date().describe('Start of the interval'),
    flow_lph: figureSchema.describe('Mean measured flow; null in a gap'),
  })
  .meta({ id: 'FlowPoint' });
export type FlowPoint = z.output<typeof flowPointSchema>;

const engineConsumptionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    is_removed: z.boolean(),
    fuel_l: figureSchema,
    running_h: figureSchema,
    coverage_pct: figureSchema,
    points: z.array(flowPointSchema).describe('Every engine has the same timestamps'),
  })
  .meta({ id: 'EngineConsumption' });

export const consumptionSchema = z
  .object({
    period: rollingPeriodSchema,
    start_at: z.date(),
    end_at: z.date(),
    ...figuresSchema.shape,
    operating_modes: operatingModesSchema,
    interval_min: z.int().describe('Length of the interval that a point averages'),
    engines: z.array(engineConsumptionSchema),
  })
  .meta({ id: 'Consumption' });
export type Consumption = z.output<typeof consumptionSchema>;

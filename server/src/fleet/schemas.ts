import { z } from 'zod';
import { activeBunkerSessionSchema } from '../bunkering/schemas.js';
import { engineSchema, tankSchema } from '../equipment/schemas.js';
import { idSchema } from '../http/schemas.js';
import { sensorKindSchema } from '../readings/schemas.js';
import { positionSchema } from '../tracks/schemas.js';
import { vesselSchema } from '../vessels/schemas.js';
import { vesselStatusSchema } from '../vessels/status.js';

const vesselSummarySchema = z
  .object({
    ...vesselSchema.shape,
    status: vesselStatusSchema,
    last_seen: z.date().nullable(),
    is_receiving_backlog: z.boolean(),
    fuel_m3: z.number().nullable().describe('Total of the tanks that have reported'),
    fuel_pct: z.number().nullable().describe("Percentage of those tanks' capacity"),
    low_fuel_pct: z.number().nullable().describe('The low_fuel threshold on the same scale'),
    is_fuel_low: z.boolean(),
    unreported_tank_count: z.int().describe('Tanks that fuel_m3 omits'),
    position: positionSchema.nullable(),
    open_alert_count: z.int(),
    active_bunker_sessions: z.array(activeBunkerSessionSchema),
    used_today_l: z.number().nullable(),
    mean_daily_fuel_l: z.number().nullable().describe('Over the last 14 days'),
    endurance_days: z.number().nullable(),
    days_to_low_level: z.number().nullable(),
  })
  .meta({ id: 'VesselSummary' });
export type VesselSummary = z.output<typeof vesselSummarySchema>;

export const fleetSchema = z
  .object({
    items: z.array(vesselSummarySchema),
    totals: z.object({
      fuel_m3: z.number().nullable(),
      fuel_t: z.number().nullable(),
      used_today_m3: z.number().nullable(),
      used_today_t: z.number().nullable(),
    }),
  })
  .meta({ id: 'Fleet' });
export type Fleet = z.output<typeof fleetSchema>;

const tankGaugeSchema = z
  .object({
    ...tankSchema.shape,
    level_m3: z.number().nullable(),
    level_pct: z.number().nullable(),
    level_ts: z.date().nullable(),
    is_low: z.boolean(),
  })
  .meta({ id: 'TankGauge' });
export type TankGauge = z.output<typeof tankGaugeSchema>;

const engineGaugeSchema = z
  .object({
    ...engineSchema.shape,
    flow_lph: z.number().nullable(),
    flow_ts: z.date().nullable(),
    running_hours: z.number().nullable(),
    running_hours_ts: z.date().nullable(),
    temp_c: z.number().nullable(),
    temp_ts: z.date().nullable(),
    hours_to_service: z.number().nullable().describe('Negative when overdue'),
    is_service_due: z.boolean(),
  })
  .meta({ id: 'EngineGauge' });
export type EngineGauge = z.output<typeof engineGaugeSchema>;

export const dashboardSchema = z
  .object({
    ...vesselSummarySchema.shape,
    has_active_device: z.boolean(),
    tanks: z.array(tankGaugeSchema),
    engines: z.array(engineGaugeSchema),
    stale_sensors: z.array(
      z.object({ kind: sensorKindSchema, ref_id: idSchema.nullable(), ts: z.date() }),
    ),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.output<typeof dashboardSchema>;

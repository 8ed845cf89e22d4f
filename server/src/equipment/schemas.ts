import { z } from 'zod';
import { idSchema, nameSchema } from '../http/schemas.js';
import { deviceErrorSchema } from '../ingest/schemas.js';

export const newTankSchema = z
  .object({
    name: nameSchema,
    capacity_m3: z.number().min(0.01).max(100_000),
    low_pct: z.int().min(0).max(90).optional().describe('Default 20'),
  })
  .meta({ id: 'NewTank' });
export type NewTank = z.output<typeof newTankSchema>;

export const tankSchema = z
  .object({ id: idSchema, name: z.string(), capacity_m3: z.number(), low_pct: z.int() })
  .meta({ id: 'Tank' });
export type Tank = z.output<typeof tankSchema>;

export const runningHoursSchema = z.number().min(0).max(1_000_000);

export const newEngineSchema = z
  .object({
    name: nameSchema,
    rated_kw: z.int().min(1).max(200_000),
    max_flow_lph: z.number().min(1).max(100_000),
    max_temp_c: z.number().min(1).max(1000).optional().describe('Default 95'),
    service_interval_h: z.int().min(25).max(100_000).optional().describe('Default 500'),
    hours_at_last_service: runningHoursSchema
      .nullish()
      .describe('When null, the first hours reading sets it'),
  })
  .meta({ id: 'NewEngine' });
export type NewEngine = z.output<typeof newEngineSchema>;

export const engineSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    rated_kw: z.int(),
    max_flow_lph: z.number(),
    max_temp_c: z.number(),
    service_interval_h: z.int(),
    hours_at_last_service: z.number().nullable(),
  })
  .meta({ id: 'Engine' });
export type Engine = z.output<typeof engineSchema>;

export const newDeviceSchema = z.object({ serial: nameSchema });

export const deviceSchema = z
  .object({
    id: idSchema,
    serial: z.string(),
    revoked: z.boolean(),
    last_post: z.date().nullable().describe('Arrival time of the last post, accepted or not'),
    last_error: deviceErrorSchema.nullable(),
  })
  .meta({ id: 'Device' });
export type Device = z.output<typeof deviceSchema>;

export const registeredDeviceSchema = z
  .object({ ...deviceSchema.shape, device_key: z.string().describe('Returned only once') })
  .meta({ id: 'RegisteredDevice' });
export type RegisteredDevice = z.output<typeof registeredDeviceSchema>;

export const equipmentSchema = z
  .object({
    tanks: z.array(tankSchema),
    engines: z.array(engineSchema),
    devices: z.array(deviceSchema),
  })
  .meta({ id: 'Equipment' });

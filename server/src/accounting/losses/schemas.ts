import { z } from 'zod';
import { alertSchema } from '../../alerts/schemas.js';
import { idSchema } from '../../http/schemas.js';
import { transferSchema } from '../transfers/schemas.js';

const chartPointSchema = z
  .object({
    ts: z.date(),
    measured_m3: z.number(),
    expected_m3: z.number().describe('The stock that consumption and the records would leave'),
    follows_gap: z.boolean(),
  })
  .meta({ id: 'FuelLossPoint' });
export type ChartPoint = z.output<typeof chartPointSchema>;

const explanationSchema = z.object({
  transferred_m3: z.number().describe("This loss's share of transfers"),
  during_bunkering_m3: z.number().describe('The part of outflow_m3 within bunker_sessions'),
  unexplained_m3: z.number(),
  is_explained: z.boolean().describe('True when the records leave less than the tolerance'),
  transfers: z.array(transferSchema),
  bunker_sessions: z.array(z.object({ id: idSchema, port: z.string(), started_at: z.date() })),
});
export type Explanation = z.output<typeof explanationSchema>;

export const fuelLossSchema = z
  .object({
    id: idSchema,
    vessel_id: idSchema,
    started_at: z.date(),
    ended_at: z.date(),
    is_ongoing: z
      .boolean()
      .describe('True when the stock was still falling in the newest readings'),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    outflow_m3: z.number().describe('The decrease in stock beyond consumption'),
    tolerance_m3: z
      .number()
      .describe('The largest decrease that sensor error would have explained'),
    ...explanationSchema.shape,
    chart: z.array(chartPointSchema),
    alert: alertSchema,
  })
  .meta({ id: 'FuelLoss' });
export type FuelLoss = z.output<typeof fuelLossSchema>;

import { z } from 'zod';
import { engineTempDetailsSchema, flowSpikeDetailsSchema } from '../../alerts/schemas.js';
import { idSchema } from '../../http/schemas.js';

const recurrenceFields = {
  ref_id: idSchema.describe('The tank or engine'),
  equipment_name: z.string(),
  occurred_at: z.date().describe('Reading time of the latest occurrence'),
  occurrence_count: z.int(),
};

const flowSpikeAnomalySchema = z
  .object({
    kind: z.literal('flow_spike'),
    ...recurrenceFields,
    alert_id: idSchema,
    evidence: flowSpikeDetailsSchema,
  })
  .meta({ id: 'FlowSpikeAnomaly' });

const engineTempAnomalySchema = z
  .object({
    kind: z.literal('engine_temp'),
    ...recurrenceFields,
    alert_id: idSchema,
    evidence: engineTempDetailsSchema,
  })
  .meta({ id: 'EngineTempAnomaly' });

const staleSensorAnomalySchema = z
  .object({
    kind: z.literal('stale_sensor'),
    ref_id: idSchema.nullable().describe('The tank or engine; null for the GPS'),
    equipment_name: z.string().nullable(),
    occurred_at: z.date().describe("Time of the sensor's last reading"),
    evidence: z.object({
      sensor_kind: z.enum(['tank_level', 'engine_flow', 'engine_hours', 'engine_temp', 'position']),
      vessel_last_seen: z.date(),
    }),
  })
  .meta({ id: 'StaleSensorAnomaly' });

const levelDropToZeroAnomalySchema = z
  .object({
    kind: z.literal('level_drop_to_zero'),
    ...recurrenceFields,
    evidence: z.object({ previous_level_m3: z.number(), previous_ts: z.date() }),
  })
  .meta({ id: 'LevelDropToZeroAnomaly' });

const hourCounterDecreaseAnomalySchema = z
  .object({
    kind: z.literal('hour_counter_decrease'),
    ...recurrenceFields,
    evidence: z.object({
      running_hours: z.number(),
      previous_running_hours: z.number(),
      previous_ts: z.date(),
    }),
  })
  .meta({ id: 'HourCounterDecreaseAnomaly' });

export const anomalySchema = z
  .discriminatedUnion('kind', [
    flowSpikeAnomalySchema,
    engineTempAnomalySchema,
    staleSensorAnomalySchema,
    levelDropToZeroAnomalySchema,
    hourCounterDecreaseAnomalySchema,
  ])
  .meta({ id: 'Anomaly' });
export type Anomaly = z.output<typeof anomalySchema>;

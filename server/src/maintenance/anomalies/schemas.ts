import { z } from 'zod';
import { engineTempDetailsSchema, flowSpikeDetailsSchema } from '../../alerts/schemas.js';
import { idSchema } from '../../http/schemas.js';
import { sensorKindSchema } from '../../readings/schemas.js';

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
      sensor_kind: sensorKindSchema,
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

const efficiencyDriftAnomalySchema = z
  .object({
    kind: z.literal('efficiency_drift'),
    occurred_at: z.date().describe("Time of the vessel's newest reading"),
    evidence: z.object({
      change_pct: z.number(),
      recent_l_per_nm: z.number().describe('Over the last 14 days'),
      baseline_l_per_nm: z.number().describe('At the same speeds over the 60 days before'),
      recent_h: z.number().describe('Hours of steady running behind recent_l_per_nm'),
      baseline_h: z.number().describe('Hours of steady running in the 60 days before'),
    }),
  })
  .meta({ id: 'EfficiencyDriftAnomaly' });

const unchangedLevelAnomalySchema = z
  .object({
    kind: z.literal('unchanged_level'),
    occurred_at: z.date().describe('Time up to which every tank has reported'),
    evidence: z.object({
      level_m3: z.number().describe('Total of all tanks'),
      consumed_l: z.number().describe('In the whole 15-minute buckets since started_at'),
      started_at: z.date().describe('At most 7 days ago'),
      duration_h: z.number(),
    }),
  })
  .meta({ id: 'UnchangedLevelAnomaly' });

export const anomalySchema = z
  .discriminatedUnion('kind', [
    flowSpikeAnomalySchema,
    engineTempAnomalySchema,
    staleSensorAnomalySchema,
    levelDropToZeroAnomalySchema,
    hourCounterDecreaseAnomalySchema,
    efficiencyDriftAnomalySchema,
    unchangedLevelAnomalySchema,
  ])
  .meta({ id: 'Anomaly' });
export type Anomaly = z.output<typeof anomalySchema>;

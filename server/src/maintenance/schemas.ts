import { z } from 'zod';
import { engineSchema, runningHoursSchema } from '../equipment/schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { timestampInputSchema } from '../ingest/timestamps.js';
import { anomalySchema } from './anomalies/schemas.js';

const MAX_TEXT_LENGTH = 2000;
const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

const multilineTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .trim()
  .max(MAX_TEXT_LENGTH)
  .refine(
    (text) => !/(?![\n\t])[\p{Cc}\p{Cs}]/u.test(text),
    'Control characters other than line breaks and tabs are not allowed',
  );

const boundedTimestampSchema = timestampInputSchema.refine(
  (date) => date.getUTCFullYear() >= MIN_YEAR && date.getUTCFullYear() <= MAX_YEAR,
  `The year must be from ${MIN_YEAR} to ${MAX_YEAR}`,
);

export const newServiceRecordSchema = z
  .object({
    running_hours: runningHoursSchema
      .nullish()
      .describe('Default: the hour counter at performed_at'),
    performed_at: boundedTimestampSchema.nullish().describe('Not in the future. Default: now'),
    description: multilineTextSchema.nullish(),
  })
  .meta({ id: 'NewServiceRecord' });
export type NewServiceRecord = z.output<typeof newServiceRecordSchema>;

export const serviceRecordSchema = z
  .object({
    id: idSchema,
    engine_id: idSchema,
    running_hours: z.number(),
    performed_at: z.date(),
    description: z.string().nullable(),
    recorded_by: idSchema,
    recorded_by_name: z.string(),
  })
  .meta({ id: 'ServiceRecord' });
export type ServiceRecord = z.output<typeof serviceRecordSchema>;

export const serviceProgressSchema = z
  .object({
    elapsed_h: z.number().describe('Running hours since the last service'),
    remaining_h: z.number().describe('Negative when overdue'),
    progress_pct: z.number().describe('Over 100 when overdue'),
    next_service_hours: z.number().describe('Counter value at which the interval ends'),
    is_due: z.boolean().describe('True from 24 running hours before the interval ends'),
  })
  .meta({ id: 'ServiceProgress' });
export type ServiceProgress = z.output<typeof serviceProgressSchema>;

const engineMaintenanceSchema = z
  .object({
    ...engineSchema.shape,
    running_hours: z.number().nullable(),
    running_hours_ts: z.date().nullable(),
    service_progress: z
      .union([serviceProgressSchema, z.null()])
      .describe('Null without both counter values, or when the counter was reset'),
    hours_per_day: z.number().nullable().describe('Mean of the last 14 days'),
    expected_service_at: z.date().nullable().describe('Null when overdue, idle or unknown'),
    service_records: z.array(serviceRecordSchema).describe('Newest first'),
  })
  .meta({ id: 'EngineMaintenance' });
export type EngineMaintenance = z.output<typeof engineMaintenanceSchema>;

export const maintenanceSchema = z
  .object({
    engines: z.array(engineMaintenanceSchema),
    anomalies: z.array(anomalySchema).describe('Newest first'),
    density_kg_m3: z.number().describe("The vessel's fuel density, for showing volumes in tonnes"),
  })
  .meta({ id: 'Maintenance' });
export type Maintenance = z.output<typeof maintenanceSchema>;

export const newNoteSchema = z
  .object({
    text: multilineTextSchema.min(1),
    engine_id: idSchema.nullish(),
    due_at: boundedTimestampSchema.nullish(),
  })
  .meta({ id: 'NewNote' });
export type NewNote = z.output<typeof newNoteSchema>;

export const noteChangesSchema = z
  .object({ ...newNoteSchema.shape, done: z.boolean() })
  .partial()
  .meta({ id: 'NoteChanges' });
export type NoteChanges = z.output<typeof noteChangesSchema>;

export const noteSchema = z
  .object({
    id: idSchema,
    vessel_id: idSchema,
    engine_id: idSchema.nullable(),
    engine_name: z.string().nullable(),
    text: z.string(),
    due_at: z.date().nullable(),
    done: z.boolean(),
    created_by: idSchema,
    created_by_name: z.string(),
    created_at: z.date(),
  })
  .meta({ id: 'Note' });
export type Note = z.output<typeof noteSchema>;

export const noteQuerySchema = pageQuerySchema.extend({
  done: z
    .enum(['true', 'false'])
    .transform((done) => done === 'true')
    .optional(),
});
export type NoteQuery = z.output<typeof noteQuerySchema>;

export const notePageSchema = createPageSchema(noteSchema).meta({ id: 'NotePage' });

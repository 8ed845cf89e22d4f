import { z } from 'zod';

const MAX_READINGS_PER_RECORD = 200;
export const MAX_RECORDS_PER_BATCH = 1000;

/** Fields stay loose because an unusable reading is skipped instead of failing its record. */
export const gatewayReadingSchema = z
  .object({
    kind: z.string().describe('tank_level, engine_flow, engine_hours, engine_temp or position'),
    ref: z.string().nullish().describe('The id of the tank or engine'),
    value: z.number().nullish().describe('m³, L/h, hours or °C'),
    lat: z.number().nullish(),
    lon: z.number().nullish(),
    sog_kn: z.number().nullish(),
    cog_deg: z.number().nullish(),
  })
  .meta({ id: 'GatewayReading' });
export type GatewayReading = z.output<typeof gatewayReadingSchema>;

/** Each element of `readings` is validated separately, against `gatewayReadingSchema`. */
export const gatewayRecordSchema = z
  .object({
    serial: z.string().max(200),
    ts: z.string().max(64).describe('ISO 8601 with Z or an offset'),
    readings: z
      .array(z.unknown())
      .max(MAX_READINGS_PER_RECORD)
      .meta({ items: { $ref: '#/components/schemas/GatewayReading' } }),
  })
  .meta({ id: 'GatewayRecord' });

/** Each element of `records` is validated separately, so one cannot block the others. */
export const gatewayBatchSchema = z.object({
  records: z
    .array(z.unknown())
    .max(MAX_RECORDS_PER_BATCH)
    .meta({ items: { $ref: '#/components/schemas/GatewayRecord' } }),
});

const rejectionCodeSchema = z.enum([
  'invalid_value',
  'serial_mismatch',
  'invalid_timestamp',
  'future_timestamp',
  'expired_timestamp',
  'level_out_of_range',
  'no_usable_readings',
]);
export type RejectionCode = z.output<typeof rejectionCodeSchema>;

const skipCodeSchema = z.enum([
  'invalid_reading',
  'unknown_kind',
  'unknown_ref',
  'null_value',
  'value_out_of_range',
  'no_fix',
  'value_conflict',
]);
export type SkipCode = z.output<typeof skipCodeSchema>;

const readingCounts = { stored_count: z.int(), duplicate_count: z.int() };
const skippedReadingFields = { reading_index: z.int(), code: skipCodeSchema };

export const recordResultSchema = z.object({
  ...readingCounts,
  skipped_readings: z.array(z.object(skippedReadingFields)),
});

export const batchResultSchema = z.object({
  ...readingCounts,
  rejected_records: z.array(z.object({ record_index: z.int(), code: rejectionCodeSchema })),
  skipped_readings: z.array(z.object({ record_index: z.int(), ...skippedReadingFields })),
});

export const deviceErrorSchema = z
  .object({
    code: z.enum([
      ...rejectionCodeSchema.options,
      ...skipCodeSchema.options,
      'malformed_json',
      'body_too_large',
    ]),
    equipment_name: z.string().nullable().describe('The tank or engine concerned'),
    detail: z.string().describe('For the installer: the field and value at fault'),
    occurred_at: z.iso.datetime(),
  })
  .meta({ id: 'DeviceError' });
export type DeviceError = z.output<typeof deviceErrorSchema>;

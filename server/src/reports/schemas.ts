import { z } from 'zod';
import { stockBalanceSchema } from '../accounting/balance/schemas.js';
import { figuresSchema, operatingModesSchema } from '../consumption/schemas.js';
import { idSchema } from '../http/schemas.js';

export const MIN_REPORT_DATE = '2001-01-01';
const MAX_REPORT_DATE = '2099-12-31';

const reportPeriodSchema = z
  .enum(['daily', 'weekly', 'monthly', 'yearly'])
  .meta({ id: 'ReportPeriod' });
export type ReportPeriod = z.output<typeof reportPeriodSchema>;

export const reportQuerySchema = z.object({
  period: reportPeriodSchema.default('daily'),
  date: z.iso
    .date({ error: 'Expected a calendar date as YYYY-MM-DD', abort: true })
    .refine(
      (date) => date >= MIN_REPORT_DATE && date <= MAX_REPORT_DATE,
      `Expected a date from ${MIN_REPORT_DATE} to ${MAX_REPORT_DATE}`,
    )
    .optional()
    .describe("Any date in the period; by default today in the company's time zone"),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

export const csvQuerySchema = reportQuerySchema.extend({
  delimiter: z
    .enum(['comma', 'semicolon'])
    .default('comma')
    .describe('With semicolon, numbers have a decimal comma'),
});
export type CsvDelimiter = z.output<typeof csvQuerySchema>['delimiter'];

const periodDatesSchema = z.object({
  period: reportPeriodSchema,
  start: z.iso.date().describe('First day'),
  end: z.iso.date().describe('Last day'),
  is_in_progress: z.boolean(),
});
export type PeriodDates = z.output<typeof periodDatesSchema>;

const periodSummarySchema = periodDatesSchema
  .extend(figuresSchema.shape)
  .meta({ id: 'PeriodSummary' });
export type PeriodSummary = z.output<typeof periodSummarySchema>;

const reportSummarySchema = z
  .object({ vessel_id: idSchema, ...periodSummarySchema.shape })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.output<typeof reportSummarySchema>;

const comparisonSchema = z
  .object({
    basis: z
      .enum(['whole_period', 'same_elapsed_time'])
      .describe('A period in progress is compared with as much of the previous one'),
    previous_coverage_pct: z.number().nullable(),
    change_pct: figuresSchema
      .omit({ coverage_pct: true })
      .describe('Null where either figure is missing or the previous one is 0'),
  })
  .meta({ id: 'PeriodComparison' });
export type Comparison = z.output<typeof comparisonSchema>;

export const vesselReportSchema = z
  .object({
    time_zone: z.string(),
    vessel_name: z.string(),
    summary: reportSummarySchema,
    comparison: comparisonSchema,
    trend: z.array(reportSummarySchema).describe('Oldest first, ending with the selected period'),
    operating_modes: operatingModesSchema,
    stock_balance: stockBalanceSchema,
  })
  .meta({ id: 'VesselReport' });
export type VesselReport = z.output<typeof vesselReportSchema>;

const fleetReportItemSchema = z
  .object({ vessel_id: idSchema, name: z.string(), summary: reportSummarySchema })
  .meta({ id: 'FleetReportItem' });

export const fleetReportSchema = z
  .object({
    time_zone: z.string(),
    totals: periodSummarySchema,
    comparison: comparisonSchema,
    items: z.array(fleetReportItemSchema).describe('In name order'),
  })
  .meta({ id: 'FleetReport' });
export type FleetReport = z.output<typeof fleetReportSchema>;

import { stringify, type ColumnOption } from 'csv-stringify/sync';
import type { StockBalance } from '../accounting/balance/schemas.js';
import type {
  CsvDelimiter,
  FleetReport,
  PeriodSummary,
  ReportSummary,
  VesselReport,
} from './schemas.js';

type CsvRow = PeriodSummary & { vessel_id: string | null; vessel_name: string; time_zone: string };

type CsvFile = { fileName: string; content: string };

const COLUMNS: (keyof CsvRow)[] = [
  'vessel_id',
  'vessel_name',
  'period',
  'start',
  'end',
  'fuel_l',
  'distance_nm',
  'l_per_nm',
  'avg_sog',
  'running_h',
  'co2_t',
  'coverage_pct',
  'fuel_t',
  'under_way_h',
  'is_in_progress',
  'time_zone',
];

const BALANCE_COLUMNS: (keyof StockBalance | ColumnOption)[] = [
  'opening_m3',
  'received_m3',
  'consumed_m3',
  'transferred_m3',
  'tank_change_m3',
  'closing_m3',
  'unexplained_m3',
  'tolerance_m3',
  { key: 'status', header: 'balance_status' },
  { key: 'reason.code', header: 'balance_reason' },
];

const SEPARATORS: Record<CsvDelimiter, { field: string; decimal: string }> = {
  comma: { field: ',', decimal: '.' },
  semicolon: { field: ';', decimal: ',' },
};

const FLEET_NAME = 'All vessels';

/** The selected period, then the earlier periods of the trend, newest first. */
export function buildVesselCsv(
  report: VesselReport,
  trend: (ReportSummary & StockBalance)[],
  delimiter: CsvDelimiter,
): CsvFile {
  const { vessel_name, time_zone } = report;
  const rows = trend.toReversed().map((summary) => ({ ...summary, vessel_name, time_zone }));
  return {
    fileName: buildFileName(vessel_name, report.summary),
    content: formatCsv(rows, [...COLUMNS, ...BALANCE_COLUMNS], delimiter),
  };
}

/** One row per vessel, then the totals, which have no `vessel_id`. */
export function buildFleetCsv(report: FleetReport, delimiter: CsvDelimiter): CsvFile {
  const { items, totals, time_zone } = report;
  const rows = [
    ...items.map(({ name, summary }) => ({ ...summary, vessel_name: name, time_zone })),
    { ...totals, vessel_id: null, vessel_name: FLEET_NAME, time_zone },
  ];
  return {
    fileName: buildFileName(FLEET_NAME, totals),
    content: formatCsv(rows, COLUMNS, delimiter),
  };
}

function formatCsv(
  rows: CsvRow[],
  columns: (string | ColumnOption)[],
  delimiter: CsvDelimiter,
): string {
  const separators = SEPARATORS[delimiter];
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    delimiter: separators.field,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { number: (value) => String(value).replace('.', separators.decimal), boolean: String },
  });
}

/** Keeps only the letters and digits of `subjectName`, which every file system accepts. */
function buildFileName(subjectName: string, { period, start }: PeriodSummary): string {
  const words = subjectName.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, period, start].join('-')}.csv`;
}

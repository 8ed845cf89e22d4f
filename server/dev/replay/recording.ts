import { parse } from 'csv-parse/sync';
import { sort } from 'd3-array';
import { parseTimestampMs } from '../../src/ingest/timestamps.js';
import { parseColumns, type Column } from './columns.js';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;

type CsvLine = { lineNumber: number; cells: string[] };

/** `values` is keyed by column name and omits empty cells. */
export type Row = { lineNumber: number; timestampMs: number; values: Record<string, number> };

/** `rows` are in timestamp order. */
export type Recording = { columns: Column[]; rows: Row[] };

/** Throws an error that names the line and value of the first invalid or ambiguous cell. */
export function parseRecording(content: Buffer | string): Recording {
  const delimiter = /[,;]/.exec(content.toString())?.[0] ?? ',';
  const [header, ...lines] = splitLines(content, delimiter);
  if (!header) throw new Error('The file is empty');

  const columns = parseLine(header, ({ cells }) => parseColumns(cells));
  const hasDecimalCommas =
    delimiter === ';' && lines.some(({ cells }) => cells.some((cell) => /^[+-]?\d*,/.test(cell)));
  const decimalSeparator = hasDecimalCommas ? ',' : '.';
  const rows = lines
    .map((line) => parseLine(line, () => parseRow(line, columns, decimalSeparator)))
    .filter((row) => Object.keys(row.values).length > 0);
  if (rows.length === 0) throw new Error('The file has no readings');

  assertNoConflicts(rows);
  return { columns, rows: sort(rows, (row) => row.timestampMs) };
}

function splitLines(content: Buffer | string, delimiter: string): CsvLine[] {
  const lines: CsvLine[] = [];
  parse(content, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: (cells, info) => void lines.push({ lineNumber: info.lines, cells }),
  });
  return lines;
}

/** Adds the line number to an error that `parseCells` throws. */
function parseLine<Result>(line: CsvLine, parseCells: (line: CsvLine) => Result): Result {
  try {
    return parseCells(line);
  } catch (error) {
    throw new Error(`Line ${line.lineNumber}: ${(error as Error).message}`, { cause: error });
  }
}

function parseRow(
  { lineNumber, cells }: CsvLine,
  columns: Column[],
  decimalSeparator: string,
): Row {
  if (cells.length !== columns.length) {
    throw new Error(
      `expected ${columns.length} cells, found ${cells.length}: ${cells.join(' | ')}`,
    );
  }

  const row: Row = { lineNumber, timestampMs: 0, values: {} };
  for (const [index, { name }] of columns.entries()) {
    const cell = cells[index] ?? '';
    if (name === 'ts') row.timestampMs = parseTimestampCell(cell);
    else if (cell !== '') row.values[name] = parseNumberCell(name, cell, decimalSeparator);
  }

  const { lat, lon } = row.values;
  if (lat !== undefined && lon === undefined) throw new Error(`lat ${lat} has no lon`);
  if (lon !== undefined && lat === undefined) throw new Error(`lon ${lon} has no lat`);
  return row;
}

function parseTimestampCell(cell: string): number {
  const timestampMs = parseTimestampMs(cell);
  if (timestampMs !== null) return timestampMs;
  throw new Error(`ts "${cell}" is not ISO 8601 with Z or an offset, such as 2025-03-02T08:15:00Z`);
}

/** Rejects the other separator, which could be a thousands separator. */
function parseNumberCell(columnName: string, cell: string, decimalSeparator: string): number {
  const hasOtherSeparator = cell.includes(decimalSeparator === ',' ? '.' : ',');
  const text = cell.replace(decimalSeparator, '.');
  if (!hasOtherSeparator && NUMBER_PATTERN.test(text)) return Number(text);
  throw new Error(
    `${columnName} "${cell}" is not a number in this file's format, such as 1234${decimalSeparator}5`,
  );
}

/** The server would keep only the last of two values for one sensor and timestamp. */
function assertNoConflicts(rows: Row[]): void {
  const rowsByReadingKey = new Map<string, Row>();
  for (const row of rows) {
    for (const [name, value] of Object.entries(row.values)) {
      const key = `${name}@${row.timestampMs}`;
      const earlier = rowsByReadingKey.get(key) ?? row;
      if (earlier.values[name] !== value) {
        throw new Error(
          `Line ${row.lineNumber}: ${name} ${value} differs from ${earlier.values[name]} on line ${earlier.lineNumber}, which has the same ts`,
        );
      }
      rowsByReadingKey.set(key, earlier);
    }
  }
}

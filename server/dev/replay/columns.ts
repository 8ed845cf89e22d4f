import type { SensorKind } from '../../src/db/tables.js';

const RECORD_COLUMN_NAMES = ['ts', 'lat', 'lon', 'sog_kn', 'cog_deg'];

/** By column name, with N for the number of the engine or tank. */
const SENSOR_KINDS: Record<string, SensorKind> = {
  engineN_flow_lph: 'engine_flow',
  engineN_hours: 'engine_hours',
  engineN_temp_c: 'engine_temp',
  tankN_level_m3: 'tank_level',
};

export type ColumnSensor = { kind: SensorKind; equipmentName: string };

export type Column = { name: string; sensor?: ColumnSensor };

/** Ignores case, spaces and underscores. Throws for an unknown, repeated or missing column. */
export function parseColumns(headers: string[]): Column[] {
  const columns = headers.map(parseColumn);
  const names = columns.map((column) => column.name);
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) throw new Error(`column ${repeatedName} appears twice`);
  if (!names.includes('ts')) throw new Error('the header has no ts column');
  return columns;
}

function parseColumn(header: string): Column {
  const equipmentNumber = /\d+/.exec(header)?.[0] ?? '1';
  const templates = [...RECORD_COLUMN_NAMES, ...Object.keys(SENSOR_KINDS)];
  const template = templates.find(
    (candidate) => normalizeName(candidate.replace('N', equipmentNumber)) === normalizeName(header),
  );
  if (!template) throw new Error(`column "${header}" is not one of ${templates.join(', ')}`);

  const kind = SENSOR_KINDS[template];
  const equipmentName = `${kind === 'tank_level' ? 'Tank' : 'Engine'} ${equipmentNumber}`;
  return { name: template.replace('N', equipmentNumber), sensor: kind && { kind, equipmentName } };
}

function normalizeName(name: string): string {
  return name.toLowerCase().replaceAll(/[\s_]/g, '');
}

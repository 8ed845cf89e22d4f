// Values are JSON text, because JSON.stringify cannot produce 1e999 or very deep nesting.
import fc from 'fast-check';

/** Per operation. Set FUZZ_REQUEST_COUNT for a longer run. */
export const RANDOM_REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 10);

const NESTING_DEPTH = 15_000;

export const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
export const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;

const toJson = (value) => JSON.stringify(value);

/** Values that PostgreSQL or a calculation fails on unless validation refuses them. */
export const CORE_EDGE_VALUES = ['1e999', '"\\u0000"'];

const ANY_FIELD_VALUES = [...CORE_EDGE_VALUES, 'null', '{"toString":1}', DEEP_ARRAY];
const NUMBERS = [0, -1, 0.0004, 5e-324, 2 ** 31, 1e308, -1e308];
const TEXTS = ['', ' ', 'a\u0000b', 'a\ud800', 'a\r\nb', `'"\\%_;--<b>`, '__proto__'];
const IDS = ['1', "' OR 1=1 --", '00000000-0000-0000-0000-000000000000'];
const DATES = ['0000-01-01', '0099-01-01', '1969-12-31', '2025-02-30', '9999-12-31'];
const TIMESTAMPS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2025-03-02T10:00:00+99:99',
  '2025-03-02T10:00:00',
];
const CURSORS = ['0', '-1', '9'.repeat(13), '9'.repeat(20)].map((time) => `${time}_${IDS.at(-1)}`);

function listBoundaryValues({ minimum, maximum, maxLength }) {
  return [
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined ? [] : ['船'.repeat(maxLength), 'x'.repeat(maxLength + 1)]),
  ];
}

function listValuesByType({ type, format, enum: options }, name, validValue) {
  if (options) return [...options, 'constructor'];
  if (format === 'uuid') return IDS;
  if (format === 'date') return DATES;
  if (name === 'ts' || name.endsWith('_at')) return TIMESTAMPS;
  if (name === 'cursor') return CURSORS;

  const types = [type].flat();
  if (types.includes('string')) return [...TEXTS, 'x'.repeat(5000)];
  if (types.includes('number') || types.includes('integer')) return NUMBERS;
  return types.includes('array') ? [[], [validValue, validValue].flat()] : [];
}

/** Returns the values at and beyond the limits of a field's type. */
export function listEdgeValues({ schema, path, validValue }) {
  const values = (schema.anyOf ?? [schema]).flatMap((variant) => [
    ...listValuesByType(variant, path.at(-1), validValue),
    ...listBoundaryValues(variant),
  ]);
  return [...new Set([...ANY_FIELD_VALUES, ...values.map(toJson)])];
}

export const randomValueArbitrary = fc
  .oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.integer({ min: -10, max: 2000 }),
    fc.date(),
    fc.uuid(),
  )
  .map(toJson);

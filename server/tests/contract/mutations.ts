// A mutation is `{ path, json }`: the JSON text to put at a path such as ['body', 'tank_ids', '0'].
// Without `json` it removes the field.
import fc from 'fast-check';
import { CORE_EDGE_VALUES, listEdgeValues, randomValueArbitrary } from './fuzzValues.js';

/** Node answers a longer request line with 431 before the app sees it. */
const MAX_URL_VALUE_LENGTH = 1500;

/** Lists every documented top-level field, and the nested fields that the valid request has. */
function listFields(operation, request) {
  return Object.entries(operation.inputSchemas).flatMap(([location, inputSchema]) =>
    Object.entries(inputSchema?.properties ?? {}).flatMap(([name, schema]) =>
      listFieldTree(schema, [location, name], request[location]?.[name]),
    ),
  );
}

function listFieldTree(schema, path, validValue) {
  const children = typeof validValue === 'object' ? Object.entries(validValue) : [];
  return [
    { schema, path, validValue },
    ...children.flatMap(([key, child]) =>
      listFieldTree(schema.items ?? schema.properties[key], [...path, key], child),
    ),
  ];
}

const listedFieldKeys = new Set();

/** A field that repeats an earlier one's name and schema gets only CORE_EDGE_VALUES, to save time. */
export function listEdgeMutations(operation, request) {
  return listFields(operation, request).flatMap((field) => {
    const fieldKey = JSON.stringify([field.path.at(-1), field.schema]);
    const values = listedFieldKeys.has(fieldKey) ? CORE_EDGE_VALUES : listEdgeValues(field);
    listedFieldKeys.add(fieldKey);

    const removals = field.validValue === undefined ? [] : [{ path: field.path }];
    return [...removals, ...values.map((json) => ({ path: field.path, json }))];
  });
}

/** Returns `count` seeded lists of up to three mutations. */
export function sampleMutationLists(operation, request, count) {
  const mutationArbitraries = listFields(operation, request)
    .filter(({ validValue }) => typeof validValue !== 'object')
    .map((field) =>
      fc.record({
        path: fc.constant(field.path),
        json: fc.oneof(fc.constantFrom(...listEdgeValues(field)), randomValueArbitrary),
      }),
    );
  const listArbitrary = fc.array(fc.oneof(...mutationArbitraries), { minLength: 1, maxLength: 3 });
  return fc.sample(listArbitrary, count);
}

function toUrlValue(json) {
  const value = JSON.parse(json);
  return (typeof value === 'string' ? value : json).slice(0, MAX_URL_VALUE_LENGTH).toWellFormed();
}

/** Returns a copy of `request` with `mutations` applied and its body as JSON text. */
export function applyMutations(request, mutations) {
  const { params, query = {}, body } = structuredClone(request);

  for (const [index, { path, json }] of mutations.entries()) {
    const [location, name] = path;
    if (location === 'params') params[name] = encodeURIComponent(toUrlValue(json ?? '" "') || ' ');
    if (location === 'query') query[name] = json && toUrlValue(json);
    if (location === 'body') {
      const parent = path.slice(1, -1).reduce((node, key) => node[key], body);
      parent[path.at(-1)] = json && `placeholder:${index}`;
    }
  }

  const bodyText = JSON.stringify(body)?.replaceAll(
    /"placeholder:(\d+)"/g,
    (_match, index) => mutations[index].json,
  );
  return { params, query, body: bodyText, headers: { 'Content-Type': 'application/json' } };
}

export function describeMutations(mutations) {
  return mutations.map(({ path, json }) => `${path.join('.')} = ${json?.slice(0, 60)}`).join(', ');
}

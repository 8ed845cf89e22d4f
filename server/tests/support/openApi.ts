import { readFileSync } from 'node:fs';
import addFormats from 'ajv-formats';
import { Ajv2020 } from 'ajv/dist/2020.js';
import { createClient } from './server.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Returns a deep copy of `value` with `transform` applied to each node, parents first. */
function transformNodes(value, transform) {
  return JSON.parse(JSON.stringify(value, (_key, node) => transform(node)));
}

function resolveReference(node) {
  if (!node?.$ref) return node;
  const keys = node.$ref.split('/').slice(1);
  return resolveReference(keys.reduce((parent, key) => parent[key], document));
}

function forbidUndocumentedFields(node) {
  return node?.properties ? { additionalProperties: false, ...node } : node;
}

function toObjectSchema(parameters, location) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  if (selected.length === 0) return undefined;
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every operation in openapi.json. `inputSchemas` has the same keys as a request. */
export const operations = Object.entries(transformNodes(document.paths, resolveReference)).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      operationId: operation.operationId,
      method,
      path,
      inputSchemas: {
        params: toObjectSchema(operation.parameters, 'path'),
        query: toObjectSchema(operation.parameters, 'query'),
        body: operation.requestBody?.content['application/json'].schema,
      },
      responses: transformNodes(operation.responses, forbidUndocumentedFields),
    })),
);

export const readOperations = operations.filter(({ method }) => method === 'get');
export const writeOperations = operations.filter(({ method }) => method !== 'get');

/** `body` is an object, JSON text or a Buffer. `caller` has a `token`, a `deviceKey` or neither. */
export function sendRequest(operation, { params, query = {}, body, headers = {} }, caller) {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) => params[name]);
  const request = createClient(caller.token)[operation.method](path).query(query);
  if (caller.deviceKey) request.set('X-Device-Key', caller.deviceKey);
  return request.set(headers).send(body);
}

const ajv = addFormats(new Ajv2020({ allowUnionTypes: true }));
const coercingAjv = addFormats(new Ajv2020({ allowUnionTypes: true, coerceTypes: true }));

/** `location` is `params`, `query` or `body`. */
export function isDocumentedInput(operation, location, input) {
  const validator = location === 'body' ? ajv : coercingAjv;
  return validator.validate(operation.inputSchemas[location], input);
}

/** Returns how `response` departs from openapi.json, or null. */
export function findContractViolation(operation, response) {
  const documented = operation.responses[response.status >= 400 ? 'default' : response.status];
  if (!documented) return `status ${response.status} is undocumented`;
  if (!documented.content) return response.text ? 'the body is not empty' : null;

  const content = documented.content[response.type];
  if (!content) return `media type ${response.type} is undocumented`;

  const body = response.type.endsWith('json') ? response.body : response.text;
  return ajv.validate(content.schema, body) ? null : JSON.stringify(ajv.errors);
}

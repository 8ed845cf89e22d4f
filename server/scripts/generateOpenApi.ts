import { writeFile } from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import type { Access } from '../src/auth/access.js';
import { problemSchema } from '../src/http/problems.js';
import type { Route } from '../src/http/route.js';
import { gatewayReadingSchema } from '../src/ingest/schemas.js';
import { routes } from '../src/routes.js';

const ACCESS_DESCRIPTIONS: Record<Access, object> = {
  public: { security: [] },
  device: { security: [{ deviceKey: [] }] },
  user: { security: [{ sessionToken: [] }], description: 'For any signed-in user.' },
  viewer: { security: [{ sessionToken: [] }], description: 'For every role.' },
  member: { security: [{ sessionToken: [] }], description: 'For operators and owners.' },
  owner: { security: [{ sessionToken: [] }], description: 'For owners.' },
};

const componentSchemas = {};

/** Converts `schema` and moves the named schemas within it to `componentSchemas`. */
function describeSchema(schema: z.ZodType): unknown {
  // The wrapper makes a named root schema a reference too.
  const { properties, $defs } = z.toJSONSchema(z.object({ root: schema }), {
    io: 'input',
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema }) => {
      if (zodSchema instanceof z.ZodDate)
        Object.assign(jsonSchema, { type: 'string', format: 'date-time' });
    },
  });
  Object.assign(componentSchemas, $defs);
  return properties?.root;
}

function describeContent(mediaType: string, schema: z.ZodType): object {
  return { [mediaType]: { schema: describeSchema(schema) } };
}

function describeParameters(location: 'path' | 'query', schema?: z.ZodObject): object[] {
  return Object.entries<z.ZodType>(schema?.shape ?? {}).map(([name, field]) => ({
    name,
    in: location,
    required: !field.safeParse(undefined).success,
    schema: describeSchema(field),
  }));
}

function describeOperation({
  operationId,
  summary,
  access,
  params,
  query,
  body,
  response,
}: Route): object {
  const { status, content } = response;
  return {
    operationId,
    summary,
    ...ACCESS_DESCRIPTIONS[access],
    parameters: [...describeParameters('path', params), ...describeParameters('query', query)],
    requestBody: body && { required: true, content: describeContent('application/json', body) },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: content && describeContent(content.mediaType, content.schema),
      },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

const paths: Record<string, object> = {};
for (const route of routes) {
  paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
}
// Only referenced by name, from the record schema.
describeSchema(gatewayReadingSchema);

const document = {
  openapi: '3.1.0',
  info: { title: 'Daytank API', version: '1.0.0' },
  paths,
  components: {
    securitySchemes: {
      sessionToken: { type: 'http', scheme: 'bearer' },
      deviceKey: { type: 'apiKey', in: 'header', name: 'X-Device-Key' },
    },
    responses: {
      Failure: {
        description: 'Failure',
        content: describeContent('application/problem+json', problemSchema),
      },
    },
    schemas: componentSchemas,
  },
};
const json = JSON.stringify(document, null, 2).replaceAll('#/$defs/', '#/components/schemas/');
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);

import { writeFile } from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Access } from '../src/auth/access.js';
import { problemSchema } from '../src/http/problems.js';
import type { Route } from '../src/http/route.js';
import { gatewayReadingSchema } from '../src/ingest/schemas.js';
import { routes } from '../src/routes.js';

const ACCESS_DESCRIPTIONS: Record<Access, Pick<RouteConfig, 'description' | 'security'>> = {
  public: { security: [] },
  device: { security: [{ deviceKey: [] }] },
  user: { security: [{ sessionToken: [] }], description: 'For any signed-in user.' },
  viewer: { security: [{ sessionToken: [] }], description: 'For every role.' },
  member: { security: [{ sessionToken: [] }], description: 'For operators and owners.' },
  owner: { security: [{ sessionToken: [] }], description: 'For owners.' },
};

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body } = route;
  const { status, content } = route.response;
  return {
    operationId,
    summary,
    method,
    path,
    ...ACCESS_DESCRIPTIONS[route.access],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status] ?? '',
        content: content && { [content.mediaType]: { schema: content.schema } },
      },
      default: {
        description: 'Failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

/**
 * Lists the named schemas within `schema`, innermost first. The generator defines a component from
 * its first use, so one first met through `.nullable()` would be nullable everywhere.
 */
function listNamedSchemas(schema: z.ZodType): z.ZodType[] {
  const namedSchemas: z.ZodType[] = [];
  z.toJSONSchema(schema, {
    unrepresentable: 'any',
    override: ({ zodSchema }) => {
      if (zodSchema instanceof z.ZodType && zodSchema.meta()?.id) namedSchemas.push(zodSchema);
    },
  });
  return namedSchemas;
}

const responseSchemas = routes.flatMap((route) => route.response.content?.schema ?? []);
const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
registry.registerComponent('securitySchemes', 'deviceKey', {
  type: 'apiKey',
  in: 'header',
  name: 'X-Device-Key',
});
for (const route of routes) registry.registerPath(describeRoute(route));

const document = new OpenApiGeneratorV31([
  gatewayReadingSchema,
  ...responseSchemas.flatMap(listNamedSchemas),
  ...registry.definitions,
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Daytank API', version: '1.0.0' },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);

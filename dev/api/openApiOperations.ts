import { readFileSync } from 'node:fs';
import type { operations } from '@/api/schema';

export type OperationId = keyof operations;

type JsonSchema = {
  $ref?: string;
  anyOf?: JsonSchema[];
  type?: string | string[];
  properties?: Record<string, JsonSchema>;
};

type OperationObject = {
  operationId: OperationId;
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
  responses: Record<string, unknown>;
};

type OpenApiDocument = {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
};

type Operation = {
  operationId: OperationId;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  successStatus: number;
  bodyFields: Record<string, JsonSchema>;
};

export function listOperations(): Operation[] {
  const { paths, components }: OpenApiDocument = JSON.parse(
    readFileSync('server/openapi.json', 'utf8'),
  );

  function resolveSchema(schema?: JsonSchema): JsonSchema | undefined {
    return schema?.$ref
      ? components.schemas[schema.$ref.replace('#/components/schemas/', '')]
      : schema;
  }

  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { operationId, requestBody, responses }]) => ({
      operationId,
      method: method as Operation['method'],
      path,
      successStatus: Number(Object.keys(responses)[0]),
      bodyFields: resolveSchema(requestBody?.content['application/json'].schema)?.properties ?? {},
    })),
  );
}

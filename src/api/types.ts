import type { components, operations } from './schema';

/** A named schema of the server's OpenAPI file, such as `Schema<'Dashboard'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

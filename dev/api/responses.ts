import type { operations } from '@/api/schema';

type SuccessResponse<Id extends keyof operations> = operations[Id]['responses'][Exclude<
  keyof operations[Id]['responses'],
  'default'
>];

/** The success body of every operation in the OpenAPI file; null for a 204. */
export type Responses = {
  [Id in keyof operations]: SuccessResponse<Id> extends { content: infer Content }
    ? Content[keyof Content]
    : null;
};

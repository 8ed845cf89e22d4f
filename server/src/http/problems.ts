import { z } from 'zod';

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });

/** RFC 9457 problem document. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable identifier of the cause'),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.output<typeof problemSchema>;
type FieldError = z.output<typeof fieldErrorSchema>;

/** An expected failure, which the error handler sends as a problem document. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly options: { errors?: FieldError[]; retryAfterSeconds?: number } = {},
  ) {
    super(detail);
  }
}

/** Also for another company's resource, whose existence must stay hidden. */
export function createNotFoundError(resourceName: string, id: string): ProblemError {
  return new ProblemError(404, 'not_found', `No ${resourceName} has id ${id}`);
}

export function createDeviceKeyError(): ProblemError {
  return new ProblemError(401, 'invalid_device_key', 'X-Device-Key is unknown or revoked');
}

export function createFieldError(code: string, path: string, message: string): ProblemError {
  return new ProblemError(422, code, `${path}: ${message}`, { errors: [{ path, message }] });
}

const MAX_FIELD_ERROR_COUNT = 20;

export function createValidationError(error: z.ZodError): ProblemError {
  const errors = error.issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map((issue) => ({ path: z.core.toDotPath(issue.path), message: issue.message }));
  const detail = errors.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  return new ProblemError(422, 'invalid_value', detail, { errors });
}

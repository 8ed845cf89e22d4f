import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { DatabaseUnavailableError, isForeignKeyViolation } from '../db/errors.js';
import { ProblemError, type Problem } from './problems.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

export function rejectUnknownRoute(request: Request): never {
  throw new ProblemError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const { status, code, message, options } = toProblemError(error);
  // pino-http logs `err` with the request.
  if (status >= 500) response.err = error;
  if (options.retryAfterSeconds) response.set('Retry-After', String(options.retryAfterSeconds));

  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: options.errors,
  };
  response.status(status).type('application/problem+json').json(problem);
}

function toProblemError(error: Error): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ProblemError(503, 'database_unavailable', error.message, {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  if (isForeignKeyViolation(error)) {
    return new ProblemError(404, 'not_found', 'The resource was deleted during the request');
  }
  if (error instanceof URIError) {
    return new ProblemError(400, 'malformed_url', 'The path has invalid percent-encoding');
  }
  return new ProblemError(500, 'internal_error', 'The server failed to handle the request');
}

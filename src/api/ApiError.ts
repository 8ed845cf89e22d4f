import type { Schema } from './types';

/** `code` is the server's problem code, or `timeout` or `unreachable` when it did not answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly problem?: Schema<'Problem'>,
  ) {
    super(problem?.detail ?? `The request failed: ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'unreachable', 'database_unavailable');
}

/** The resource was deleted or the user's role changed, so cached data must no longer be shown. */
export function isAccessLost(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

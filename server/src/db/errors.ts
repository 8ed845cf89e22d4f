import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/**
 * SQLSTATE classes connection exception, insufficient resources and operator intervention, then
 * read-only transaction (a demoted primary), idle-in-transaction timeout and lock timeout.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03|55P03)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

/** A query error that PostgreSQL did not send comes from the connection. */
export function isAvailabilityFailure(queryError: unknown): boolean {
  if (!(queryError instanceof pg.DatabaseError)) return true;
  return UNAVAILABLE_SQLSTATE_PATTERN.test(queryError.code ?? '');
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

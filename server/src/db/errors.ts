import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

/** A query error that PostgreSQL did not send comes from the connection. */
export function isConnectionFailure(queryError: unknown): boolean {
  if (!(queryError instanceof pg.DatabaseError)) return true;
  return UNAVAILABLE_SQLSTATE_PATTERN.test(queryError.code ?? '');
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

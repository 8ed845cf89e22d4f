import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { DatabaseUnavailableError, isAvailabilityFailure } from './errors.js';
import { acquireClient, QUERY_TIMEOUT_MS } from './pool.js';
import { findStatementName } from './preparedStatements.js';
import type { DB } from './tables.js';

/** The connection pool or an open transaction. */
export type Database = Kysely<DB>;

/** Queries reject with `DatabaseUnavailableError` on a failed connection or `queryTimeoutMs`. */
export function createDatabase(pool: pg.Pool, queryTimeoutMs = QUERY_TIMEOUT_MS): Database {
  const dialect = new PostgresDialect({
    pool: {
      connect: async () => adaptClient(await acquireClient(pool), queryTimeoutMs),
      end: () => pool.end(),
    },
  });
  return new Kysely<DB>({ dialect });
}

function adaptClient(client: pg.PoolClient, queryTimeoutMs: number): PostgresPoolClient {
  let failure: DatabaseUnavailableError | undefined;

  async function executeQuery(text: string, values: unknown[]): Promise<unknown> {
    // A ROLLBACK would wait for a second timeout. Closing the connection has the same effect.
    if (failure) throw failure;

    const query = { name: findStatementName(text), text, values, query_timeout: queryTimeoutMs };
    try {
      return await client.query(query);
    } catch (error) {
      if (!isAvailabilityFailure(error)) throw error;
      failure = new DatabaseUnavailableError(error);
      throw failure;
    }
  }

  return {
    // The cast omits Kysely's cursor overload, which needs a `cursor` option that is not set.
    query: executeQuery as PostgresPoolClient['query'],
    // The pool closes a client that is released with an error.
    release: () => client.release(failure),
  };
}

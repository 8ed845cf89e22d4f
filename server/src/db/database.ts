import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { DatabaseUnavailableError, isConnectionFailure } from './errors.js';
import { findStatementName } from './preparedStatements.js';
import type { DB } from './tables.js';

/** The connection pool or an open transaction. */
export type Database = Kysely<DB>;

/** Queries reject with `DatabaseUnavailableError` when the connection is the cause. */
export function createDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({
    pool: { connect: () => acquireClient(pool), end: () => pool.end() },
  });
  return new Kysely<DB>({ dialect });
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });

  async function executeQuery(text: string, values: unknown[]): Promise<unknown> {
    try {
      return await client.query({ name: findStatementName(text), text, values });
    } catch (error) {
      throw isConnectionFailure(error) ? new DatabaseUnavailableError(error) : error;
    }
  }

  // The cast omits Kysely's cursor overload, which needs a `cursor` option that is not set.
  return { query: executeQuery as PostgresPoolClient['query'], release: () => client.release() };
}

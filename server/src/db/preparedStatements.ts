import { CompiledQuery } from 'kysely';
import type { Database } from './database.js';

const statementNamesByText = new Map<string, string>();

type PreparedStatement<Row> = (db: Database, parameters: unknown[]) => Promise<Row[]>;

/**
 * Declares SQL that each connection parses and plans once. Use it where planning outweighs
 * execution, as in ingestion; other queries use the type-checked query builder.
 */
export function prepareStatement<Row>(name: string, text: string): PreparedStatement<Row> {
  statementNamesByText.set(text, name);
  return async (db, parameters) => {
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(text, parameters));
    return rows;
  };
}

export function findStatementName(text: string): string | undefined {
  return statementNamesByText.get(text);
}

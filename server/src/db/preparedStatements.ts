import { CompiledQuery } from 'kysely';
import type { Database } from './database.js';

const PARAMETER_NAME_PATTERN = /(?<=\$)[a-z]\w*/g;

const statementNamesByText = new Map<string, string>();

type PreparedStatement<Row> = (db: Database, parameters: unknown[]) => Promise<Row[]>;

/**
 * Declares SQL that each connection parses and plans once. Use it where planning outweighs
 * execution, as in ingestion; other queries use the type-checked query builder.
 */
export function prepareStatement<Row>(name: string, text: string): PreparedStatement<Row> {
  statementNamesByText.set(text, name);
  return async (db, parameters) => {
    const { rows } = await db.executeQuery<Row>(
      CompiledQuery.raw(text, parameters.map(serializeNumberArray)),
    );
    return rows;
  };
}

/** Like `prepareStatement`, for `text` with placeholders such as `$vesselId` instead of `$1`. */
export function prepareNamedParameterStatement<Row>(
  name: string,
  text: string,
): (db: Database, parameters: Record<string, unknown>) => Promise<Row[]> {
  const keys = [...new Set(text.match(PARAMETER_NAME_PATTERN))];
  const positionalText = text.replace(PARAMETER_NAME_PATTERN, (key) => `${keys.indexOf(key) + 1}`);
  const executeStatement = prepareStatement<Row>(name, positionalText);

  return (db, parameters) => {
    const missingKey = keys.find((key) => !(key in parameters));
    if (missingKey) throw new Error(`Statement ${name} needs parameter ${missingKey}`);

    const values = keys.map((key) => parameters[key]);
    return executeStatement(db, values);
  };
}

/**
 * Wraps an array placeholder in a subquery. Otherwise a short array makes a custom plan look cheaper
 * than the cached one, and PostgreSQL plans the statement again on every execution.
 */
export function hideArrayLength(placeholder: string, elementType: string): string {
  return `(SELECT ${placeholder}::${elementType}[])::${elementType}[]`;
}

/** pg would quote and escape every element, which takes several times as long. */
function serializeNumberArray(parameter: unknown): unknown {
  const isNumberArray =
    Array.isArray(parameter) &&
    parameter.every((value) => value === null || Number.isFinite(value));
  return isNumberArray ? `{${JSON.stringify(parameter).slice(1, -1)}}` : parameter;
}

export function findStatementName(text: string): string | undefined {
  return statementNamesByText.get(text);
}

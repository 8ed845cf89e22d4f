import { sql, type RawBuilder } from 'kysely';

/** The right side of `= ANY(...)`, which unlike `IN` accepts an empty list. */
export function toAnyOperand<Value>(values: Value[]): RawBuilder<Value> {
  return sql<Value>`ANY(${values})`;
}

/** Selects a timestamp column as a number, which is much cheaper to parse than a Date. */
export function toEpochMs(columnName: string): RawBuilder<number> {
  return sql<number>`round(date_part('epoch', ${sql.ref(columnName)}) * 1000)`;
}

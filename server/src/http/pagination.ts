import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { idSchema } from './schemas.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** `<epoch milliseconds>_<id>` of the previous page's last row. */
const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), idSchema]))
  .transform(([epochMs, id]) => ({ time: new Date(Number(epochMs)), id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional().describe('next_cursor of the previous page'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; next_cursor: string | null };

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

/**
 * Returns one page of `query`, newest first. `timeColumn` of `table` must be selected and must be
 * written from a Date: the cursor cannot hold the microseconds of PostgreSQL's `now()`.
 */
export async function fetchPage<
  Tables,
  TableName extends keyof Tables,
  TimeColumn extends string,
  Row extends { id: string } & Record<TimeColumn, Date>,
>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { table, timeColumn }: { table: TableName & string; timeColumn: TimeColumn },
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(`${table}.${timeColumn}`);
  const id = sql.ref(`${table}.id`);
  const remainingRows = cursor
    ? query.where(sql<boolean>`(${time}, ${id}) < (${cursor.time}, ${cursor.id})`)
    : query;
  const rows = await remainingRows
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && rows.length > limit;
  return {
    items,
    next_cursor: hasNextPage ? `${lastItem[timeColumn].getTime()}_${lastItem.id}` : null,
  };
}

import { z } from 'zod';

const MAX_NAME_LENGTH = 100;

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text without line breaks, NUL or unpaired surrogates, which PostgreSQL rejects. */
export const singleLineTextSchema = z
  .string()
  .trim()
  .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Control characters are not allowed');

export const nameSchema = singleLineTextSchema.min(1).max(MAX_NAME_LENGTH);

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

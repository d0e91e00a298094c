import { z } from 'zod';

const MAX_CURSOR_LENGTH = 500;

export const pageQuerySchema = z.object({ cursor: z.string().max(MAX_CURSOR_LENGTH).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

import { z } from 'zod';
import { LIMITS } from '../catalog/limits.ts';
import { idSchema, timestampSchema } from './schemas.ts';

/** The sort key of the last row of a page that is ordered by a timestamp and an id. */
export interface Cursor {
  timestamp: string;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Default cursors, which let the first page use the same statement and index condition as later pages. */
export const DESCENDING_START_CURSOR: Cursor = { timestamp: 'infinity', id: NIL_UUID };
export const ASCENDING_START_CURSOR: Cursor = { timestamp: '-infinity', id: NIL_UUID };

const cursorSchema = z
  .string()
  .transform(text => text.split('_'))
  .pipe(z.tuple([timestampSchema, idSchema]))
  .transform(([timestamp, id]): Cursor => ({ timestamp, id }));

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.page.maxSize).default(LIMITS.page.defaultSize),
  cursor: cursorSchema.optional().describe('The `nextCursor` of the previous page.'),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` must be selected with `LIMIT limit + 1`; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => Cursor): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const { timestamp, id } = getCursor(lastItem);
  return { items, nextCursor: `${timestamp}_${id}` };
}

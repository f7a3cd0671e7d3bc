import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { allowNumericString } from './field-schemas.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;
const MAX_CURSOR_TIME_MS = Date.UTC(9999, 0);

/** The sort key of a page's last row. `rank` leads the key in lists that are ordered by a score or a count. */
export interface Cursor {
  rank: number;
  time: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .transform((encodedCursor) => Buffer.from(encodedCursor, 'base64url').toString().split(','))
  .pipe(
    z.tuple([
      z.coerce.number<string>().pipe(z.int32()),
      z.coerce.number<string>().int().min(0).max(MAX_CURSOR_TIME_MS),
      z.uuid(),
    ]),
  )
  .transform(([rank, timeMs, id]): Cursor => ({ rank, time: new Date(timeMs), id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: allowNumericString(z.int(`A page holds 1 to ${MAX_PAGE_SIZE} rows.`).min(1).max(MAX_PAGE_SIZE)).default(
    DEFAULT_PAGE_SIZE,
  ),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query limited to `limit + 1`; the extra row shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Omit<Cursor, 'rank'> & { rank?: number },
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) {
    return { items, nextCursor: null };
  }

  const { rank = 0, time, id } = getCursor(lastItem);
  return { items, nextCursor: Buffer.from([rank, time.getTime(), id].join(',')).toString('base64url') };
}

/** Selects the rows that follow `cursor` in a list that is ordered by `key`, descending. */
export function isAfterCursor(
  key: { rank?: SQLWrapper; time: SQLWrapper; id: SQLWrapper },
  cursor: Cursor | undefined,
): SQL | undefined {
  if (!cursor) {
    return undefined;
  }

  const time = cursor.time.toISOString();
  return key.rank
    ? sql`(${key.rank}, ${key.time}, ${key.id}) < (${cursor.rank}::integer, ${time}, ${cursor.id})`
    : sql`(${key.time}, ${key.id}) < (${time}, ${cursor.id})`;
}

/** Selects the rows that follow `cursor` in a list that is ordered by `key`, ascending. */
export function isNewerThanCursor(key: { time: SQLWrapper; id: SQLWrapper }, cursor: Cursor): SQL {
  return sql`(${key.time}, ${key.id}) > (${cursor.time.toISOString()}, ${cursor.id})`;
}

import * as z from 'zod';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
const MAX_PAGE = 1_000_000;

const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
  pageSize: pageSizeSchema,
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const cursorQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  pageSize: pageSizeSchema,
});
export type CursorQuery = z.infer<typeof cursorQuerySchema>;

export interface Page<Item> extends PageQuery {
  items: Item[];
  total: number;
}

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), page: z.int(), pageSize: z.int(), total: z.int() });
}

export function createCursorPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function getPageOffset({ page, pageSize }: PageQuery): number {
  return (page - 1) * pageSize;
}

export function createPage<Item>(query: PageQuery, items: Item[], total: number): Page<Item> {
  return { items, page: query.page, pageSize: query.pageSize, total };
}

/** One page of a list that is held in memory. */
export function slicePage<Item>(query: PageQuery, allItems: Item[]): Page<Item> {
  const offset = getPageOffset(query);
  return createPage(query, allItems.slice(offset, offset + query.pageSize), allItems.length);
}

/** `rows` holds more than `pageSize` rows exactly when there is a next page. */
export function createCursorPage<Row>(
  rows: Row[],
  pageSize: number,
  formatCursor: (row: Row) => string,
): CursorPage<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize), nextCursor: lastRow ? formatCursor(lastRow) : null };
}

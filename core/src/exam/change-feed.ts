import * as z from 'zod';

/** A cursor is `<sequence>.<token>` of the last row read. The token detects a restored database. */
export const changeFeedQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .optional(),
});
export type ChangeFeedQuery = z.infer<typeof changeFeedQuerySchema>;

export interface FeedPage<Item> {
  items: Item[];
  /** The cursor for the next request, now if `hasMore` and otherwise at the next sync. */
  nextCursor: string | null;
  hasMore: boolean;
  /** The server does not know the request's cursor, so this page starts from the beginning. */
  isReset: boolean;
}

export function createFeedPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
    hasMore: z.boolean(),
    isReset: z.boolean(),
  });
}

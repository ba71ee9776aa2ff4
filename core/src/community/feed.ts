import * as z from 'zod';
import { cursorQuerySchema } from '../common/paging';
import { DAY_MS } from '../common/time';
import type { Post } from './post';

export const HOT_HALF_LIFE_MS = DAY_MS;
const COMMENT_WEIGHT = 2;

export const feedQuerySchema = cursorQuerySchema.extend({
  sort: z.enum(['latest', 'hot']).default('latest'),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedSort = FeedQuery['sort'];

/**
 * Orders posts as (1 + likes + 2 × comments) / 2^(age / half-life) does. This is the logarithm of
 * that value without its term for the current time, so it changes only with the counts and can be
 * indexed.
 */
export function getHotScore(
  { likeCount, commentCount }: Pick<Post, 'likeCount' | 'commentCount'>,
  createdAtMs: number,
): number {
  const points = 1 + likeCount + COMMENT_WEIGHT * commentCount;
  return createdAtMs + Math.round(HOT_HALF_LIFE_MS * Math.log2(points));
}

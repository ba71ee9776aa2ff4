import * as z from 'zod';
import { authorSchema } from '../account/user';
import { pageQuerySchema } from '../common/paging';
import { contentIdSchema, createOptionalTextSchema } from '../common/schemas';
import { MAX_STARS } from './rating';

export const REVIEW_MAX_LENGTH = 1000;

export const reviewInputSchema = z.object({
  modelId: contentIdSchema,
  stars: z.int().min(1).max(MAX_STARS),
  text: createOptionalTextSchema(REVIEW_MAX_LENGTH),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewSchema = z.object({
  id: z.uuid(),
  modelId: z.string(),
  /** `userId` and `author` are null once the account has been deleted. */
  userId: z.uuid().nullable(),
  author: authorSchema.nullable(),
  stars: z.int(),
  text: z.string(),
  createdAt: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewWithModelSchema = reviewSchema.extend({
  model: z.object({
    name: z.string(),
    images: z.array(z.string()),
    en: z.object({ name: z.string() }),
  }),
});
export type ReviewWithModel = z.infer<typeof reviewWithModelSchema>;

export const reviewQuerySchema = pageQuerySchema.extend({ modelId: contentIdSchema });
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

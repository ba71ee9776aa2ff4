import * as z from 'zod';
import { authorSchema } from '../account/user';
import { cursorQuerySchema } from '../common/paging';
import { createTextSchema, dateTimeSchema } from '../common/schemas';

export const MAX_COMMENT_LENGTH = 500;

export const commentInputSchema = z.object({
  postId: z.uuid(),
  text: createTextSchema(1, MAX_COMMENT_LENGTH),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const commentSchema = commentInputSchema.extend({
  id: z.uuid(),
  userId: z.uuid().nullable(),
  author: authorSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentQuerySchema = cursorQuerySchema.extend({ postId: z.uuid() });
export type CommentQuery = z.infer<typeof commentQuerySchema>;

import * as z from 'zod';
import { authorSchema } from '../account/user';
import {
  contentIdSchema,
  createTextSchema,
  createUniqueListSchema,
  dateTimeSchema,
} from '../common/schemas';
import { modelTagSchema } from './model-tag';
import { imageUrlSchema } from './upload';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGES = 9;
export const MAX_POST_MODELS = 5;

const postContentSchema = z.object({
  text: createTextSchema(1, MAX_POST_LENGTH),
  images: createUniqueListSchema(imageUrlSchema, MAX_POST_IMAGES),
  modelIds: createUniqueListSchema(contentIdSchema, MAX_POST_MODELS),
});
export type PostContent = z.infer<typeof postContentSchema>;

export const postInputSchema = postContentSchema.extend({
  images: postContentSchema.shape.images.default([]),
  modelIds: postContentSchema.shape.modelIds.default([]),
});

export const postUpdateSchema = postContentSchema.partial();
export type PostUpdate = z.infer<typeof postUpdateSchema>;

export const likeStateSchema = z.object({ isLiked: z.boolean(), likeCount: z.int() });
export type LikeState = z.infer<typeof likeStateSchema>;

export const postSchema = z.object({
  id: z.uuid(),
  /** Null, like `author`, once the account is deleted. */
  userId: z.uuid().nullable(),
  author: authorSchema.nullable(),
  ...postContentSchema.shape,
  models: z.array(modelTagSchema),
  ...likeStateSchema.shape,
  commentCount: z.int(),
  /** `reported` awaits an editor; `hidden` is an upheld report. Neither is in the feeds. */
  status: z.enum(['visible', 'reported', 'hidden', 'deleted']),
  createdAt: dateTimeSchema,
  editedAt: dateTimeSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;
export type PostStatus = Post['status'];

export function hasSameContent(first: PostContent, second: PostContent): boolean {
  const serializeContent = ({ text, images, modelIds }: PostContent) =>
    JSON.stringify([text, images, modelIds]);
  return serializeContent(first) === serializeContent(second);
}

/** The state after one member sets their like to `isLiked`. Repeating it changes nothing. */
export function applyLike(state: LikeState, isLiked: boolean): LikeState {
  return { isLiked, likeCount: state.likeCount + Number(isLiked) - Number(state.isLiked) };
}

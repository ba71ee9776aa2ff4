import * as z from 'zod';
import { contentIdSchema, createTextSchema, dateTimeSchema } from '../common/schemas';

export const NICKNAME_MIN_LENGTH = 2;
export const NICKNAME_MAX_LENGTH = 20;
export const MAX_OWNED_MODELS = 20;
export const MAX_INTERESTS = 10;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  nickname: createTextSchema(NICKNAME_MIN_LENGTH, NICKNAME_MAX_LENGTH),
  /** True until the member replaces the nickname generated at first sign-in. */
  needsNickname: z.boolean(),
  avatarUrl: z.string().max(200).nullable(),
  role: z.enum(['member', 'editor']),
  city: createTextSchema(1, 40).nullable(),
  ownedModelIds: z.array(contentIdSchema).max(MAX_OWNED_MODELS),
  interests: z.array(createTextSchema(1, 30)).max(MAX_INTERESTS),
  shareLocation: z.boolean(),
  createdAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;
export type Role = User['role'];

export const profileUpdateSchema = userSchema.pick({ nickname: true }).partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** What others see of a member. Where the account was deleted, the author is null instead. */
export const authorSchema = userSchema.pick({ id: true, nickname: true, avatarUrl: true });
export type Author = z.infer<typeof authorSchema>;

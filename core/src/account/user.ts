import * as z from 'zod';
import { SCENARIOS } from '../catalog/scenarios';
import {
  contentIdSchema,
  createTextSchema,
  createUniqueListSchema,
  dateTimeSchema,
} from '../common/schemas';
import { imageUrlSchema } from '../community/upload';

const NICKNAME_MIN_LENGTH = 2;
export const NICKNAME_MAX_LENGTH = 20;
export const MAX_OWNED_MODELS = 20;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  nickname: createTextSchema(NICKNAME_MIN_LENGTH, NICKNAME_MAX_LENGTH),
  /** True until the member replaces the nickname generated at first sign-in. */
  needsNickname: z.boolean(),
  avatarUrl: imageUrlSchema.nullable(),
  role: z.enum(['member', 'editor']),
  /** The app stores a listed city's official name, and shows it in the reader's language. */
  city: createTextSchema(1, 40).nullable(),
  ownedModelIds: createUniqueListSchema(contentIdSchema, MAX_OWNED_MODELS),
  interests: createUniqueListSchema(z.enum(SCENARIOS), SCENARIOS.length),
  shareLocation: z.boolean(),
  createdAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;
export type Role = User['role'];

export const profileUpdateSchema = userSchema
  .pick({
    nickname: true,
    avatarUrl: true,
    city: true,
    ownedModelIds: true,
    interests: true,
    shareLocation: true,
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** What others see of a member. Where the account was deleted, the author is null instead. */
export const authorSchema = userSchema.pick({ id: true, nickname: true, avatarUrl: true });
export type Author = z.infer<typeof authorSchema>;

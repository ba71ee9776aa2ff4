import * as z from 'zod';
import { modelTagSchema } from '../community/model-tag';

export const profileSummarySchema = z.object({
  postCount: z.int(),
  receivedLikeCount: z.int(),
  ownedModels: z.array(modelTagSchema),
});
export type ProfileSummary = z.infer<typeof profileSummarySchema>;

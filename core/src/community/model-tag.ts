import * as z from 'zod';
import { contentIdSchema } from '../common/schemas';

/** A catalog model named by a post or a profile. */
export const modelTagSchema = z.object({
  id: contentIdSchema,
  name: z.object({ zh: z.string(), en: z.string() }),
});
export type ModelTag = z.infer<typeof modelTagSchema>;

import * as z from 'zod';
import { contentIdSchema } from '../common/schemas';
import { communityRefusals } from './refusals';

/** A catalog model named by a post or a profile. */
export const modelTagSchema = z.object({
  id: contentIdSchema,
  name: z.string(),
  en: z.object({ name: z.string() }),
});
export type ModelTag = z.infer<typeof modelTagSchema>;

/** The tags of `modelIds` in order, without those of models that have left the catalog. */
export function selectModelTags(modelIds: string[], knownTags: ModelTag[]): ModelTag[] {
  return modelIds.flatMap(id => knownTags.filter(tag => tag.id === id));
}

export function assertKnownModels(modelIds: string[], knownTags: ModelTag[]): void {
  const unknownId = modelIds.find(id => !knownTags.some(tag => tag.id === id));
  if (unknownId) throw communityRefusals.unknownModel(unknownId);
}

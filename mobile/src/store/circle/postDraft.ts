import type { ModelTag } from '@hoverbook/core/community/model-tag';
import type { Post, PostContent } from '@hoverbook/core/community/post';
import { getOwnerKey } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { createFormImages, type FormImage } from '../imageUploads';

interface DraftFields {
  text: string;
  images: FormImage[];
  models: ModelTag[];
}

export interface PostDraft extends DraftFields {
  /** Stored, so that publishing again after a restart cannot create a second post. */
  idempotencyKey: string;
}

/** A member has one draft for a new post, and one for each post being edited. */
export function getDraftKey(userId: string, postId = 'new'): string {
  return getOwnerKey(userId, `postDrafts/${postId}`);
}

export function createDraftFields(post: Post | undefined): DraftFields {
  if (!post) return { text: '', images: [], models: [] };
  return { text: post.text, images: createFormImages(post.images), models: post.models };
}

export function getDraftContent({ text, images, models }: DraftFields): PostContent {
  return {
    text: text.trim(),
    images: images.map(image => image.url),
    modelIds: models.map(model => model.id),
  };
}

export function readDraft(draftKey: string): AppThunk<Promise<PostDraft | undefined>> {
  return (_dispatch, _getState, { storage }) => storage.readValue<PostDraft>(draftKey);
}

export function removeDraft(draftKey: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) => storage.removeKeys([draftKey]);
}

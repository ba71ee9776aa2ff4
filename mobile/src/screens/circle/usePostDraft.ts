import { hasSameContent, type Post, postInputSchema } from '@hoverbook/core/community/post';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import {
  createDraftFields,
  getDraftContent,
  type PostDraft,
  removeDraft,
} from '../../store/circle/postDraft';
import { useAppDispatch } from '../../store/hooks';
import { saveValues } from '../../store/saveValues';

const textFormSchema = postInputSchema.pick({ text: true });

export interface PostDraftOptions {
  draftKey: string;
  /** The post being edited. */
  post: Post | undefined;
  storedDraft: PostDraft | undefined;
}

/** The composer's fields. Every change is written to storage. */
export function usePostDraft({ draftKey, post, storedDraft }: PostDraftOptions) {
  const dispatch = useAppDispatch();
  const originalFields = createDraftFields(post);
  const initialFields = storedDraft ?? originalFields;
  const form = useSchemaForm(textFormSchema, { text: initialFields.text });
  const text = useWatch({ control: form.control, name: 'text' });
  const [images, setImages] = useState(initialFields.images);
  const [models, setModels] = useState(initialFields.models);
  const [isSaved, setIsSaved] = useState(false);
  const [newIdempotencyKey] = useState(() => createUuid());

  const content = getDraftContent({ text, images, models });
  const hasChanges = !hasSameContent(content, getDraftContent(originalFields));
  // A restored draft that is then rewritten is a new post, and must not replace one already sent.
  const isRetry = storedDraft && hasSameContent(content, getDraftContent(storedDraft));
  const idempotencyKey = isRetry ? storedDraft.idempotencyKey : newIdempotencyKey;

  useEffect(() => {
    const draft: PostDraft = { text, images, models, idempotencyKey };
    if (hasChanges) void dispatch(saveValues({ [draftKey]: draft })).then(setIsSaved);
    else void dispatch(removeDraft(draftKey));
  }, [dispatch, draftKey, hasChanges, text, images, models, idempotencyKey]);

  return {
    form,
    images,
    setImages,
    models,
    setModels,
    content,
    hasChanges,
    isSaved,
    idempotencyKey,
  };
}

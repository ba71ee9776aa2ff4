import { MAX_POST_IMAGES, MAX_POST_LENGTH, MAX_POST_MODELS } from '@hoverbook/core/community/post';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/Button';
import { ModelTagsField } from '../../components/catalog/ModelTagsField';
import { FormTextField } from '../../components/form/FormTextField';
import { ImageUploadField } from '../../components/form/ImageUploadField';
import { useConfirmDiscard } from '../../components/form/useConfirmDiscard';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { circleStrings } from '../../i18n/circleStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { removeDraft } from '../../store/circle/postDraft';
import { publishPost, updatePost } from '../../store/circle/postThunks';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { hasPendingUploads } from '../../store/imageUploads';
import { type PostDraftOptions, usePostDraft } from './usePostDraft';

export function PostForm({ title, ...draftOptions }: PostDraftOptions & { title: string }) {
  const { post, draftKey } = draftOptions;
  const t = useStrings(circleStrings);
  const tCommon = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const isOnline = useIsOnline();
  const draft = usePostDraft(draftOptions);
  const isUploading = hasPendingUploads(draft.images);
  const { isSubmitting } = draft.form.formState;

  async function closeDraft() {
    await dispatch(removeDraft(draftKey));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function discardDraft() {
    if (await confirmDiscard()) await closeDraft();
  }

  const submitPost = draft.form.handleSubmit(async () => {
    try {
      if (post) await dispatch(updatePost(post.id, draft.content));
      else await dispatch(publishPost(draft.content, draft.idempotencyKey));
      toast.showSuccess(post ? tCommon('saved') : t('published'));
      await closeDraft();
    } catch (error) {
      toast.showError(error);
    }
  });

  const submitLabel = post ? tCommon('save') : t('publish');
  return (
    <Screen
      title={title}
      actions={
        draft.hasChanges && (
          <Row>
            {draft.isSaved && (
              <Text variant="caption" color="hint">
                {t('draftSaved')}
              </Text>
            )}
            <IconButton
              icon={Trash}
              color="secondary"
              label={t('discardDraft')}
              onPress={discardDraft}
            />
          </Row>
        )
      }
      footer={
        <Button
          label={isUploading ? t('waitingForPictures') : submitLabel}
          flex={1}
          disabled={!isOnline || isUploading}
          loading={isSubmitting}
          onPress={submitPost}
        />
      }
    >
      <ScrollContent>
        <Column gap="xl">
          <FormTextField
            control={draft.form.control}
            name="text"
            label={t('text')}
            placeholder={t('textPlaceholder')}
            characterLimit={MAX_POST_LENGTH}
            readOnly={isSubmitting}
            multiline
          />
          <ImageUploadField
            label={t('pictures')}
            images={draft.images}
            setImages={draft.setImages}
            maxCount={MAX_POST_IMAGES}
          />
          <ModelTagsField
            label={t('modelTags')}
            models={draft.models}
            onChange={draft.setModels}
            maxCount={MAX_POST_MODELS}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

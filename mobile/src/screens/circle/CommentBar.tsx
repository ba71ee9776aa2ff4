import { commentInputSchema, MAX_COMMENT_LENGTH } from '@hoverbook/core/community/comment';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Column } from '../../components/Layout';
import { useToast } from '../../components/useToast';
import { circleStrings } from '../../i18n/circleStrings';
import { describeError } from '../../i18n/describeError';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useRunAsMember } from '../../navigation/useRunAsMember';
import { useCreateCommentMutation } from '../../store/circle/commentApi';
import { useIsOnline } from '../../store/hooks';

const commentFormSchema = commentInputSchema.pick({ text: true });

export function CommentBar({ postId }: { postId: string }) {
  const t = useStrings(circleStrings);
  const language = useLanguage();
  const toast = useToast();
  const isOnline = useIsOnline();
  const runAsMember = useRunAsMember();
  const [createComment] = useCreateCommentMutation();
  const form = useSchemaForm(commentFormSchema, { text: '' });
  const hasText = useWatch({ control: form.control, name: 'text' }).trim() !== '';
  // Sending the same text again after a failure is a retry, and reuses its key.
  const unconfirmedRequestRef = useRef<{ text: string; idempotencyKey: string }>(null);
  useDiscardGuard(hasText);

  const submitComment = form.handleSubmit(async ({ text }) => {
    if (unconfirmedRequestRef.current?.text !== text) {
      unconfirmedRequestRef.current = { text, idempotencyKey: createUuid() };
    }
    const { error } = await createComment({ postId, ...unconfirmedRequestRef.current });
    if (error) return form.setError('text', { message: describeError(error, language) });
    unconfirmedRequestRef.current = null;
    form.reset();
    Keyboard.dismiss();
    toast.showSuccess(t('commentSent'));
  });

  const { isSubmitting } = form.formState;
  return (
    <Column flex>
      <FormTextField
        control={form.control}
        name="text"
        label={t('writeComment')}
        characterLimit={MAX_COMMENT_LENGTH}
        readOnly={isSubmitting}
        multiline
        compact
        trailing={
          <Button
            label={t('send')}
            compact
            disabled={!isOnline || !hasText}
            loading={isSubmitting}
            onPress={() => runAsMember(submitComment)}
          />
        }
      />
    </Column>
  );
}

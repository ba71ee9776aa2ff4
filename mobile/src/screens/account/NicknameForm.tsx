import { NICKNAME_MAX_LENGTH, userSchema } from '@hoverbook/core/account/user';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useToast } from '../../components/useToast';
import { accountStrings } from '../../i18n/accountStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { updateProfile } from '../../store/account/accountApi';
import { useAppDispatch } from '../../store/hooks';

const nicknameFormSchema = userSchema.pick({ nickname: true });

export function NicknameForm({ generatedNickname }: { generatedNickname: string }) {
  const t = useStrings(accountStrings);
  const tCommon = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const form = useSchemaForm(nicknameFormSchema, { nickname: generatedNickname });
  const submitNickname = form.handleSubmit(update =>
    dispatch(updateProfile(update)).catch(toast.showError),
  );

  return (
    <Card gap="lg">
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('nickname')}
        characterLimit={NICKNAME_MAX_LENGTH}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitNickname()}
      />
      <Button
        label={tCommon('done')}
        loading={form.formState.isSubmitting}
        onPress={submitNickname}
      />
    </Card>
  );
}

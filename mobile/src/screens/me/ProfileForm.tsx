import {
  MAX_OWNED_MODELS,
  NICKNAME_MAX_LENGTH,
  type User,
  userSchema,
} from '@hoverbook/core/account/user';
import { type ModelTag, modelTagSchema } from '@hoverbook/core/community/model-tag';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ModelTagsField } from '../../components/catalog/ModelTagsField';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { accountStrings } from '../../i18n/accountStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { updateProfile } from '../../store/account/accountApi';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { createFormImages, hasPendingUploads } from '../../store/imageUploads';
import { AvatarField } from './AvatarField';
import { CityField } from './CityField';
import { InterestsField } from './InterestsField';

const profileFormSchema = userSchema
  .pick({ nickname: true, city: true, interests: true })
  .extend({ models: modelTagSchema.array() });

interface ProfileFormProps {
  title: string;
  user: User;
  ownedModels: ModelTag[];
}

export function ProfileForm({ title, user, ownedModels }: ProfileFormProps) {
  const t = useStrings(meStrings);
  const tAccount = useStrings(accountStrings);
  const tCommon = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { nickname, city, interests } = user;
  const { control, formState, handleSubmit } = useSchemaForm(profileFormSchema, {
    nickname,
    city,
    interests,
    models: ownedModels,
  });
  const [avatarImages, setAvatarImages] = useState(
    createFormImages(user.avatarUrl ? [user.avatarUrl] : []),
  );
  const avatarUrl = avatarImages[0]?.url ?? null;
  const { leaveScreen } = useDiscardGuard(formState.isDirty || avatarUrl !== user.avatarUrl);

  const submitProfile = handleSubmit(async ({ models, ...fields }) => {
    try {
      await dispatch(
        updateProfile({ ...fields, avatarUrl, ownedModelIds: models.map(model => model.id) }),
      );
      toast.showSuccess(tCommon('saved'));
      leaveScreen();
    } catch (error) {
      toast.showError(error);
    }
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={tCommon('save')}
          flex={1}
          disabled={!isOnline || hasPendingUploads(avatarImages)}
          loading={formState.isSubmitting}
          onPress={submitProfile}
        />
      }
    >
      <ScrollContent>
        <Card gap="lg">
          <AvatarField nickname={nickname} images={avatarImages} setImages={setAvatarImages} />
          <FormTextField
            control={control}
            name="nickname"
            label={tAccount('nickname')}
            characterLimit={NICKNAME_MAX_LENGTH}
          />
          <Controller
            control={control}
            name="city"
            render={({ field }) => <CityField cityName={field.value} onChange={field.onChange} />}
          />
        </Card>
        <Card gap="lg">
          <Controller
            control={control}
            name="models"
            render={({ field }) => (
              <ModelTagsField
                label={t('ownedModels')}
                models={field.value}
                maxCount={MAX_OWNED_MODELS}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="interests"
            render={({ field }) => (
              <InterestsField interests={field.value} onChange={field.onChange} />
            )}
          />
        </Card>
        <Text variant="caption" color="hint" align="center">
          {t('profileVisibility')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

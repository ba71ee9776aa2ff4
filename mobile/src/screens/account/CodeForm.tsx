import { type LoginRequest, loginRequestSchema } from '@hoverbook/core/account/sign-in';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { accountStrings } from '../../i18n/accountStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { describeError } from '../../i18n/describeError';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { signIn, useRequestCodeMutation } from '../../store/account/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { useResendCountdown } from './useResendCountdown';

export function CodeForm() {
  const t = useStrings(accountStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = useSchemaForm(loginRequestSchema, { email: '', code: '' });
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const [lastDelivery, setLastDelivery] = useState<{ email: string; sentAtMs: number }>();

  // Correcting a mistyped address allows a new code at once.
  const email = form.watch('email');
  const delivery = lastDelivery?.email === email ? lastDelivery : undefined;
  const waitSeconds = useResendCountdown(delivery?.sentAtMs);

  async function sendCode() {
    if (waitSeconds > 0 || codeRequest.isLoading || !(await form.trigger('email'))) return;
    try {
      await requestCode({ email }).unwrap();
      setLastDelivery({ email, sentAtMs: device.getTimeMs() });
      form.clearErrors('code');
      form.setFocus('code');
    } catch (error) {
      form.setError('email', { message: describeError(error, language) });
    }
  }

  const submitCode = form.handleSubmit(async (request: LoginRequest) => {
    try {
      await dispatch(signIn(request));
    } catch (error) {
      form.setError('code', { message: describeError(error, language) });
    }
  });

  return (
    <>
      <Card gap="lg">
        <FormTextField
          control={form.control}
          name="email"
          label={t('email')}
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
        <FormTextField
          control={form.control}
          name="code"
          label={t('code')}
          placeholder={t('codePlaceholder')}
          hint={delivery && t('codeSent', { email })}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={form.formState.isSubmitting ? undefined : () => submitCode()}
          trailing={
            <Button
              label={waitSeconds > 0 ? t('resendIn', { count: waitSeconds }) : t('sendCode')}
              variant="tinted"
              compact
              disabled={waitSeconds > 0}
              loading={codeRequest.isLoading}
              onPress={sendCode}
            />
          }
        />
        <Button
          label={tCommon('signIn')}
          loading={form.formState.isSubmitting}
          onPress={submitCode}
        />
      </Card>
      <Column padding="sm" align="center">
        <Text variant="caption" color="hint" align="center">
          {t('consent')}
        </Text>
        <Button
          label={t('privacy')}
          variant="plain"
          compact
          onPress={() => navigation.navigate('Privacy')}
        />
      </Column>
    </>
  );
}

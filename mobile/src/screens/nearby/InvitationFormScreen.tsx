import { findCity, findCityByName } from '@hoverbook/core/geo/regions';
import {
  INVITATION_MESSAGE_MAX_LENGTH,
  INVITATION_THEMES,
} from '@hoverbook/core/nearby/invitation';
import type { PilotProfile } from '@hoverbook/core/nearby/pilot';
import Send from 'lucide-react-native/icons/send';
import { Controller } from 'react-hook-form';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { FormTextField } from '../../components/form/FormTextField';
import { Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { PinField } from '../../components/map/PinField';
import { MemberGate } from '../../components/MemberGate';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { useDevice } from '../../device/DeviceContext';
import { formatModelNames } from '../../i18n/formatPilot';
import { invitationStrings } from '../../i18n/invitationStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline, useUser } from '../../store/hooks';
import { useGetPilotQuery } from '../../store/nearby/pilotApi';
import { useInvitationForm } from './useInvitationForm';

interface InvitationFieldsProps {
  control: ReturnType<typeof useInvitationForm>['form']['control'];
  recipient: PilotProfile;
  cityCode: string | undefined;
}

function InvitationFields({ control, recipient, cityCode }: InvitationFieldsProps) {
  const t = useStrings(invitationStrings);
  const language = useLanguage();
  const device = useDevice();
  // The map opens on a city's centre: opening on the sender's position could disclose their home.
  const city = cityCode ? findCity(cityCode) : findCityByName(recipient.city ?? '');
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar nickname={recipient.nickname} avatarUrl={recipient.avatarUrl} />}
          title={recipient.nickname}
          subtitle={formatModelNames(recipient, language)}
        />
      </ListGroup>
      <Card gap="lg">
        <Controller
          control={control}
          name="meetAt"
          render={({ field, fieldState }) => (
            <DateField
              label={t('meetAt')}
              mode="datetime"
              minimumDate={new Date(device.getTimeMs())}
              value={new Date(field.value)}
              error={fieldState.error?.message}
              onChange={date => field.onChange(date.toISOString())}
            />
          )}
        />
        <Controller
          control={control}
          name="pin"
          render={({ field, fieldState }) => (
            <PinField
              label={t('pin')}
              hint={t('pinHint')}
              defaultCenter={city?.center}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="theme"
          render={({ field }) => (
            <Field label={t('theme')}>
              <Row gap="xs" wrap>
                {INVITATION_THEMES.map(theme => (
                  <Chip
                    key={theme}
                    label={t(theme)}

                    selected={field.value === theme}
                    onPress={() => field.onChange(theme)}
                  />
                ))}
              </Row>
            </Field>
          )}
        />
        <FormTextField
          control={control}
          name="message"
          label={t('message')}
          placeholder={t('messagePlaceholder')}
          characterLimit={INVITATION_MESSAGE_MAX_LENGTH}
          multiline
        />
      </Card>
    </>
  );
}

export default function InvitationFormScreen({ route }: ScreenProps<'InvitationForm'>) {
  const { toUserId, cityCode } = route.params;
  const t = useStrings(invitationStrings);
  const user = useUser();
  const isOnline = useIsOnline();
  const recipientQuery = useGetPilotQuery(toUserId, { skip: !user });
  const { form, submitForm } = useInvitationForm(toUserId);
  const { isSubmitting } = form.formState;

  const footer = recipientQuery.currentData && (
    <Button
      label={t('send')}
      icon={Send}
      flex={1}
      disabled={!isOnline}
      loading={isSubmitting}
      onPress={submitForm}
    />
  );

  // The form's state is outside the gate, so typed text survives signing in again.
  return (
    <MemberGate title={t('formTitle')}>
      {() => (
        <Screen title={t('formTitle')} footer={footer}>
          <ScrollContent>
            <QueryView query={recipientQuery}>
              {recipient => (
                <InvitationFields
                  control={form.control}
                  recipient={recipient}
                  cityCode={cityCode}
                />
              )}
            </QueryView>
          </ScrollContent>
        </Screen>
      )}
    </MemberGate>
  );
}

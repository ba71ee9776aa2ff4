import { createIssueOptions } from '@hoverbook/core/common/schemas';
import { coordinateSchema } from '@hoverbook/core/geo/coordinate';
import { invitationInputSchema } from '@hoverbook/core/nearby/invitation';
import { isMeetingInFuture } from '@hoverbook/core/nearby/invitation-rules';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid, v5 as createNameBasedUuid } from 'uuid';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { invitationStrings } from '../../i18n/invitationStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSendInvitationMutation } from '../../store/nearby/invitationApi';

const DEFAULT_MEETING_HOUR = 10;
const PIN_REQUIRED_TEXT = { zh: '请在地图上选择集合点', en: 'Choose a meeting spot on the map' };

function createFormSchema(getTimeMs: () => number) {
  return invitationInputSchema.pick({ theme: true, message: true }).extend({
    meetAt: invitationInputSchema.shape.meetAt.refine(
      meetAt => isMeetingInFuture(meetAt, getTimeMs()),
      createIssueOptions(nearbyRefusals.pastMeeting().text),
    ),
    pin: coordinateSchema
      .nullable()
      .refine(pin => pin !== null, createIssueOptions(PIN_REQUIRED_TEXT)),
  });
}

export function useInvitationForm(toUserId: string) {
  const t = useStrings(invitationStrings);
  const device = useDevice();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [sendInvitation] = useSendInvitationMutation();
  const [formId] = useState(() => createUuid());

  const tomorrow = dayjs(device.getTimeMs()).add(1, 'day').startOf('day');
  const form = useSchemaForm(createFormSchema(device.getTimeMs), {
    meetAt: tomorrow.hour(DEFAULT_MEETING_HOUR).toISOString(),
    pin: null,
    theme: 'city',
    message: '',
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const validateAndSend = form.handleSubmit(async ({ pin, ...values }) => {
    const data = { ...values, ...pin, toUserId };
    // A retry repeats the key, while an edited invitation gets a new one.
    const idempotencyKey = createNameBasedUuid(JSON.stringify(data), formId);
    const { error } = await sendInvitation({ data, idempotencyKey });
    if (error) return toast.showError(error);
    toast.showSuccess(t('sendSucceeded'));
    leaveScreen(() => navigation.replace('Invitations', { box: 'sent' }));
  });

  function submitForm() {
    // With the keyboard open, an error on one of the first fields would be scrolled out of view.
    Keyboard.dismiss();
    void validateAndSend();
  }

  return { form, submitForm };
}

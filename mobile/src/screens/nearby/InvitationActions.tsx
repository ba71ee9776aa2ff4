import type { Invitation } from '@hoverbook/core/nearby/invitation';
import { type InvitationAction, listAllowedActions } from '@hoverbook/core/nearby/invitation-rules';
import Navigation from 'lucide-react-native/icons/navigation';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useContactActions } from '../../components/map/useContactActions';
import { useConfirm } from '../../components/OverlayHost';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { invitationStrings } from '../../i18n/invitationStrings';
import { mapStrings } from '../../i18n/mapStrings';
import { useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';
import { useApplyInvitationActionMutation } from '../../store/nearby/invitationApi';

interface InvitationActionsProps {
  invitation: Invitation;
  memberId: string;
}

export function InvitationActions({ invitation, memberId }: InvitationActionsProps) {
  const { id, lat, lng } = invitation;
  const t = useStrings(invitationStrings);
  const tMap = useStrings(mapStrings);
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { navigateTo } = useContactActions();
  // The key ties the request's state to the invitation, since list rows are recycled.
  const [applyAction, { isLoading }] = useApplyInvitationActionMutation({ fixedCacheKey: id });

  const actions = listAllowedActions(invitation, memberId, device.getTimeMs());
  const isAccepted = invitation.status === 'accepted';
  if (actions.length === 0 && !isAccepted) return null;

  const confirmAction = (action: 'decline' | 'cancel') =>
    confirm({
      title: t(`${action}Title`),
      message: t('confirmMessage'),
      confirmLabel: t(`${action}Confirm`),
      cancelLabel: t('keep'),
      isDestructive: true,
    });

  async function runAction(action: InvitationAction) {
    if (action !== 'accept' && !(await confirmAction(action))) return;
    const { error } = await applyAction({ id, action });
    if (error) toast.showError(error);
  }

  return (
    <Row gap="sm" align="stretch">
      {actions.map(action => (
        <Button
          key={action}
          label={t(action)}
          variant={action === 'accept' ? 'primary' : 'secondary'}
          compact
          flex={1}
          disabled={!isOnline || isLoading}
          onPress={() => runAction(action)}
        />
      ))}
      {isAccepted && (
        <Button
          label={tMap('navigate')}
          icon={Navigation}
          compact
          flex={1}
          onPress={() => navigateTo({ lat, lng, name: t('destinationName') })}
        />
      )}
    </Row>
  );
}

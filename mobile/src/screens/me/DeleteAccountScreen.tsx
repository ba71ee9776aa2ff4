import type { User } from '@hoverbook/core/account/user';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { MemberGate } from '../../components/MemberGate';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/OverlayHost';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deleteAccount } from '../../store/account/deleteAccount';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';

function DeletionSummary({ user }: { user: User }) {
  const t = useStrings(meStrings);
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isDeleting = useAppSelector(state => state.session.isDeletingAccount);
  const warning = t('deleteWarning', { email: user.email });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: warning,
      confirmLabel: t('deleteForever'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteAccount(user.id));
    toast.showSuccess(t('accountDeleted'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('deleteAccount')}
      footer={
        <Button
          label={t('deleteAccount')}
          variant="danger"
          flex={1}
          disabled={!isOnline}
          loading={isDeleting}
          onPress={() => confirmDeletion().catch(toast.showError)}
        />
      }
    >
      <ScrollContent>
        <Notice tone="red" message={warning} />
        <Section title={t('deletedSection')}>
          <ListGroup>
            <ListRow icon={UserRound} tone="red" title={t('deletedProfile')} />
            <ListRow icon={GraduationCap} tone="red" title={t('deletedStudy')} />
            <ListRow icon={MapPin} tone="red" title={t('deletedNearby')} />
            <ListRow icon={Heart} tone="red" title={t('deletedActivity')} />
          </ListGroup>
        </Section>
        <Section title={t('anonymisedSection')}>
          <ListGroup>
            <ListRow
              icon={MessagesSquare}
              tone="grey"
              title={t('anonymisedContent')}
              subtitle={t('anonymisedHint')}
            />
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export default function DeleteAccountScreen() {
  const t = useStrings(meStrings);
  return (
    <MemberGate title={t('deleteAccount')}>{user => <DeletionSummary user={user} />}</MemberGate>
  );
}

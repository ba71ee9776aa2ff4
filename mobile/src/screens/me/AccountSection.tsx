import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/OverlayHost';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function AccountSection({ email }: { email: string }) {
  const t = useStrings(meStrings);
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOutTitle'),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
    });
    if (isConfirmed) await dispatch(signOut()).catch(toast.showError);
  }

  return (
    <Section title={t('accountSection')}>
      <ListGroup>
        <ListRow
          icon={LogOut}
          tone="grey"
          title={t('signOut')}
          subtitle={email}
          onPress={confirmSignOut}
        />
        <ListRow
          icon={UserX}
          title={t('deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Section>
  );
}

import type { Invitation, InvitationBox } from '@hoverbook/core/nearby/invitation';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { EmptyState } from '../../components/EmptyState';
import { MemberGate } from '../../components/MemberGate';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { invitationStrings } from '../../i18n/invitationStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useListInvitationsInfiniteQuery } from '../../store/nearby/invitationApi';
import { usePendingInvitationCount } from '../../store/nearby/usePendingInvitationCount';
import { useRefetchAtMeetingTime } from '../../store/nearby/useRefetchAtMeetingTime';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { InvitationCard } from './InvitationCard';

const getInvitationKey = (invitation: Invitation) => invitation.id;

function Inbox({ navigation, route, memberId }: ScreenProps<'Invitations'> & { memberId: string }) {
  const t = useStrings(invitationStrings);
  const box: InvitationBox = route.params?.box === 'sent' ? 'sent' : 'received';
  const pendingCount = usePendingInvitationCount();
  // A meeting spot is often needed where there is no signal.
  const query = useOfflineCopy(useListInvitationsInfiniteQuery(box, { refetchOnFocus: true }));
  useRefetchAtMeetingTime(query.currentData?.pages[0]?.items[0]);

  const boxOptions = [
    {
      value: 'received',
      label: pendingCount > 0 ? `${t('received')} (${pendingCount})` : t('received'),
    },
    { value: 'sent', label: t('sent') },
  ] as const;

  return (
    <PagedList
      query={query}
      getKey={getInvitationKey}
      renderItem={invitation => <InvitationCard invitation={invitation} memberId={memberId} />}
      header={
        <SegmentedControl
          options={boxOptions}
          value={box}
          onChange={value => navigation.setParams({ box: value })}
        />
      }
      empty={
        <EmptyState
          icon={box === 'received' ? Mail : Send}
          title={t(`${box}EmptyTitle`)}
          message={t(`${box}EmptyMessage`)}
          action={{
            label: t('findPilots'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Nearby' }),
          }}
        />
      }
    />
  );
}

export default function InvitationsScreen(props: ScreenProps<'Invitations'>) {
  const t = useStrings(invitationStrings);
  return (
    <MemberGate title={t('inboxTitle')}>
      {user => (
        <Screen title={t('inboxTitle')}>
          <Inbox {...props} memberId={user.id} />
        </Screen>
      )}
    </MemberGate>
  );
}

import type { Author } from '@hoverbook/core/account/user';
import Ban from 'lucide-react-native/icons/ban';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup, ListRow } from '../../components/ListRow';
import { MemberGate } from '../../components/MemberGate';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { blockStrings } from '../../i18n/blockStrings';
import { useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';
import {
  useListBlockedMembersInfiniteQuery,
  useUnblockMemberMutation,
} from '../../store/nearby/blockApi';

const getMemberKey = (member: Author) => member.id;

function BlockedMemberRow({ member: { id, nickname, avatarUrl } }: { member: Author }) {
  const t = useStrings(blockStrings);
  const toast = useToast();
  const isOnline = useIsOnline();
  const [unblockMember, { isLoading }] = useUnblockMemberMutation({ fixedCacheKey: id });

  async function handleUnblock() {
    const { error } = await unblockMember(id);
    if (error) toast.showError(error);
    else toast.showSuccess(t('unblocked', { nickname }));
  }

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar nickname={nickname} avatarUrl={avatarUrl} />}
        title={nickname}
        trailing={
          <Button
            label={t('unblock')}
            variant="tinted"
            compact
            disabled={!isOnline}
            loading={isLoading}
            onPress={handleUnblock}
          />
        }
      />
    </ListGroup>
  );
}

function BlockedMemberList() {
  const t = useStrings(blockStrings);
  return (
    <PagedList
      query={useListBlockedMembersInfiniteQuery()}
      getKey={getMemberKey}
      renderItem={member => <BlockedMemberRow member={member} />}
      empty={
        <EmptyState icon={Ban} tone="grey" title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}

export default function BlockedMembersScreen() {
  const t = useStrings(blockStrings);
  return (
    <MemberGate title={t('title')}>
      {() => (
        <Screen title={t('title')}>
          <BlockedMemberList />
        </Screen>
      )}
    </MemberGate>
  );
}

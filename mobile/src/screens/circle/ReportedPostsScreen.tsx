import {
  REPORT_THRESHOLD,
  type ReportedPost,
  type ReviewDecision,
} from '@hoverbook/core/community/report';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyState } from '../../components/EmptyState';
import { MemberGate } from '../../components/MemberGate';
import { useConfirm } from '../../components/OverlayHost';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { reportStrings } from '../../i18n/reportStrings';
import { useStrings } from '../../i18n/strings';
import {
  useListReportedPostsInfiniteQuery,
  useReviewPostMutation,
} from '../../store/circle/reportApi';
import { useIsOnline } from '../../store/hooks';
import { ReportedPostCard } from './ReportedPostCard';

const getPostKey = (post: ReportedPost) => post.id;

function ReviewQueue() {
  const t = useStrings(reportStrings);
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const query = useListReportedPostsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [reviewPost, { isLoading }] = useReviewPostMutation();

  const confirmUphold = () =>
    confirm({
      title: t('upholdTitle'),
      message: t('upholdMessage'),
      confirmLabel: t('uphold'),
      isDestructive: true,
    });

  async function sendDecision(id: string, decision: ReviewDecision) {
    if (decision === 'uphold' && !(await confirmUphold())) return;
    const { error } = await reviewPost({ id, decision });
    if (error) toast.showError(error);
    else toast.showSuccess(t(decision === 'uphold' ? 'upheld' : 'restored'));
  }

  return (
    <PagedList
      query={query}
      getKey={getPostKey}
      renderItem={post => (
        <ReportedPostCard
          post={post}
          disabled={!isOnline || isLoading || query.isFetching}
          onDecide={decision => sendDecision(post.id, decision)}
        />
      )}
      empty={
        <EmptyState
          icon={ShieldCheck}
          tone="green"
          title={t('emptyQueueTitle')}
          message={t('emptyQueueMessage', { count: REPORT_THRESHOLD })}
        />
      }
    />
  );
}

export default function ReportedPostsScreen() {
  const t = useStrings(reportStrings);
  return (
    <MemberGate title={t('queueTitle')}>
      {() => (
        <Screen title={t('queueTitle')}>
          <ReviewQueue />
        </Screen>
      )}
    </MemberGate>
  );
}

import type { Comment } from '@hoverbook/core/community/comment';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { circleStrings } from '../../i18n/circleStrings';
import { useStrings } from '../../i18n/strings';
import { useListCommentsInfiniteQuery } from '../../store/circle/commentApi';
import { space } from '../../theme/tokens';
import { Byline } from './Byline';
import { CommentCard } from './CommentCard';
import { ImageGrid } from './ImageGrid';
import { PostFooter } from './PostFooter';
import { LikeButton, type LikeButtonProps } from './ReactionButton';

const getCommentKey = (comment: Comment) => comment.id;

function ThreadHeader({ post, onChangeLike }: LikeButtonProps) {
  const t = useStrings(circleStrings);
  return (
    <Column gap="lg">
      {post.status === 'reported' && (
        <Notice tone="orange" title={t('reported')} message={t('reportedMessage')} />
      )}
      {post.status === 'hidden' && (
        <Notice tone="red" title={t('hidden')} message={t('hiddenMessage')} />
      )}
      <Card gap="md" style={styles.card}>
        <Byline item={post} />
        <Text variant="reading" selectable>
          {post.text}
        </Text>
        <ImageGrid urls={post.images} />
        <PostFooter models={post.models}>
          <LikeButton post={post} onChangeLike={onChangeLike} />
        </PostFooter>
      </Card>
      {post.commentCount > 0 && (
        <Text variant="heading" role="heading">
          {t('commentsWithCount', { count: post.commentCount })}
        </Text>
      )}
    </Column>
  );
}

/** A post above its comments, newest first. */
export function PostThread({
  post,
  onChangeLike,
  onRefresh,
}: LikeButtonProps & { onRefresh(): unknown }) {
  const t = useStrings(circleStrings);
  const query = useListCommentsInfiniteQuery(post.id, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh()]) }}
      getKey={getCommentKey}
      header={<ThreadHeader post={post} onChangeLike={onChangeLike} />}
      renderItem={comment => <CommentCard comment={comment} />}
      empty={
        <>
          {post.status === 'visible' && (
            <EmptyState
              icon={MessageCircle}
              title={t('noCommentsTitle')}
              message={t('noCommentsMessage')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });

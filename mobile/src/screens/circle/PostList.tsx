import { INVALID_CURSOR_CODE } from '@hoverbook/core/community/feed-cursor';
import type { Post } from '@hoverbook/core/community/post';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { circleStrings } from '../../i18n/circleStrings';
import { useStrings } from '../../i18n/strings';
import { isApiError } from '../../services/apiError';
import { type PostListName, useListPostsInfiniteQuery } from '../../store/circle/postApi';
import { useIsOnline } from '../../store/hooks';
import { PostCard } from './PostCard';
import { usePostActions } from './usePostActions';

const getPostKey = (post: Post) => post.id;

export function PostList({ listName, emptyTitle }: { listName: PostListName; emptyTitle: string }) {
  const t = useStrings(circleStrings);
  const isOnline = useIsOnline();
  const { composePost, changeLike } = usePostActions();
  const query = useListPostsInfiniteQuery(listName);
  const { error, refetch } = query;
  const hasCursorExpired = isApiError(error) && error.code === INVALID_CURSOR_CODE;

  useEffect(() => {
    if (hasCursorExpired) void refetch({ refetchCachedPages: false });
  }, [hasCursorExpired, refetch]);

  return (
    <PagedList
      query={{ ...query, refetch: () => refetch({ refetchCachedPages: false }) }}
      getKey={getPostKey}
      renderItem={post => <PostCard post={post} onChangeLike={changeLike} />}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={emptyTitle}
          message={t('emptyFeedMessage')}
          action={isOnline ? { label: t('newPost'), onPress: composePost } : undefined}
        />
      }
    />
  );
}

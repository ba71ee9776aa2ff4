import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { circleStrings } from '../../i18n/circleStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useRunAsMember } from '../../navigation/useRunAsMember';
import { isApiError } from '../../services/apiError';
import { useGetPostQuery } from '../../store/circle/postApi';
import { removeCachedPost, updateListedPost } from '../../store/circle/postCache';
import { useAppDispatch } from '../../store/hooks';
import { CommentBar } from './CommentBar';
import { PostMenu } from './PostMenu';
import { PostThread } from './PostThread';
import { usePostActions } from './usePostActions';

export default function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { id } = route.params;
  const t = useStrings(circleStrings);
  const tCommon = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const runAsMember = useRunAsMember();
  const { changeLike } = usePostActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useGetPostQuery(id, { refetchOnMountOrArgChange: true });
  const { error } = query;
  const isUnavailable = isApiError(error) && (error.status === 403 || error.status === 404);
  const post = isUnavailable ? undefined : query.currentData;
  // The bar stays mounted while the post reloads after a sign-in, so that its text is kept.
  const acceptsComments = post ? post.status === 'visible' : !isUnavailable;

  useEffect(() => {
    if (post) dispatch(updateListedPost(id, post));
    else if (isUnavailable) void dispatch(removeCachedPost(id));
  }, [dispatch, id, post, isUnavailable]);

  return (
    <Screen
      title={t('post')}
      actions={
        post && (
          <IconButton
            icon={Ellipsis}
            label={tCommon('more')}
            onPress={() => runAsMember(() => setIsMenuOpen(true))}
          />
        )
      }
      footer={acceptsComments && <CommentBar postId={id} />}
    >
      {post && <PostThread post={post} onChangeLike={changeLike} onRefresh={query.refetch} />}
      {post && isMenuOpen && <PostMenu post={post} onClose={() => setIsMenuOpen(false)} />}
      {isUnavailable && (
        <ScrollContent>
          <EmptyState
            icon={EyeOff}
            tone="grey"
            title={t('unavailableTitle')}
            message={t('unavailableMessage')}
            action={{
              label: t('backToCircle'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Circle' }),
            }}
          />
        </ScrollContent>
      )}
      {!post && !isUnavailable && (
        <ScrollContent>
          <QueryView query={query}>{() => null}</QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}

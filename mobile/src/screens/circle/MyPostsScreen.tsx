import { MemberGate } from '../../components/MemberGate';
import { Screen } from '../../components/Screen';
import { circleStrings } from '../../i18n/circleStrings';
import { useStrings } from '../../i18n/strings';
import { PostList } from './PostList';

export default function MyPostsScreen() {
  const t = useStrings(circleStrings);
  return (
    <MemberGate title={t('myPosts')}>
      {() => (
        <Screen title={t('myPosts')}>
          <PostList listName="own" emptyTitle={t('noOwnPostsTitle')} />
        </Screen>
      )}
    </MemberGate>
  );
}

import type { FeedSort } from '@hoverbook/core/community/feed';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { circleStrings } from '../../i18n/circleStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { selectLastPublishedPostId } from '../../store/circle/circleSlice';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { PostList } from './PostList';
import { usePostActions } from './usePostActions';

const FEED_SORTS: FeedSort[] = ['latest', 'hot'];

function Feed() {
  const t = useStrings(circleStrings);
  const [sort, setSort] = useState<FeedSort>('latest');
  const options = FEED_SORTS.map(value => ({ value, label: t(value) }));
  return (
    <>
      <View style={styles.sortControl}>
        <SegmentedControl<FeedSort> options={options} value={sort} onChange={setSort} />
      </View>
      <PostList key={sort} listName={sort} emptyTitle={t('emptyFeedTitle')} />
    </>
  );
}

export default function CircleScreen() {
  const t = useStrings(circleStrings);
  const tCommon = useStrings(commonStrings);
  const isOnline = useIsOnline();
  const { composePost } = usePostActions();
  const lastPublishedPostId = useAppSelector(selectLastPublishedPostId);
  return (
    <Screen
      title={tCommon('tabCircle')}
      isTab
      actions={
        <View style={styles.action}>
          <Button
            label={t('newPost')}
            icon={SquarePen}
            compact
            disabled={!isOnline}
            onPress={composePost}
          />
        </View>
      }
    >
      {/* The key returns the feed to the top of Latest, where the new post is. */}
      <Feed key={lastPublishedPostId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { paddingRight: space.sm },
  sortControl: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});

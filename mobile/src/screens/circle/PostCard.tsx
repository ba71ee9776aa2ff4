import type { Post } from '@hoverbook/core/community/post';
import { useRecyclingState } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { circleStrings } from '../../i18n/circleStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { size, space } from '../../theme/tokens';
import { Byline } from './Byline';
import { ImageGrid } from './ImageGrid';
import { PostFooter } from './PostFooter';
import { LikeButton, type LikeButtonProps, ReactionButton } from './ReactionButton';

const COLLAPSED_LINE_COUNT = 5;
// A Latin letter takes one column and a Chinese character two. Wide phones fit about 50 in a line.
const LINE_COLUMN_COUNT = 50;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\uffff]/g;

/** An estimate, because measuring the text would make a recycled row change height after it shows. */
function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .map(line => line.length + (line.match(WIDE_CHARACTER_PATTERN)?.length ?? 0))
    .reduce((sum, columnCount) => sum + Math.max(1, Math.ceil(columnCount / LINE_COLUMN_COUNT)), 0);
}

function CollapsibleText({ post, onPress }: { post: Post; onPress(): void }) {
  const t = useStrings(circleStrings);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [post.id]);
  const isLong = estimateLineCount(post.text) > COLLAPSED_LINE_COUNT;
  return (
    <Column>
      <Touchable onPress={onPress} style={styles.target}>
        <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {post.text}
        </Text>
      </Touchable>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.target}
        >
          <Text variant="footnote" color="accent" bold>
            {t(isExpanded ? 'showLess' : 'showMore')}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

export function PostCard({ post, onChangeLike }: LikeButtonProps) {
  const t = useStrings(circleStrings);
  const navigation = useAppNavigation();
  const openPost = () => navigation.navigate('Post', { id: post.id });
  return (
    <Card gap="sm" testID="post" style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Byline item={post} />
        {post.status === 'reported' && <Badge label={t('reported')} tone="orange" />}
        {post.status === 'hidden' && <Badge label={t('hidden')} tone="red" />}
      </Row>
      <CollapsibleText post={post} onPress={openPost} />
      <ImageGrid urls={post.images} />
      <PostFooter models={post.models}>
        <ReactionButton
          icon={MessageCircle}
          text={post.commentCount || t('comment')}
          label={t('commentsWithCount', { count: post.commentCount })}
          onPress={openPost}
        />
        <LikeButton post={post} onChangeLike={onChangeLike} />
      </PostFooter>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  target: { minHeight: size.touchTarget, justifyContent: 'center' },
});

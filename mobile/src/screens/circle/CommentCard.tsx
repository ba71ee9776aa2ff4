import type { Comment } from '@hoverbook/core/community/comment';
import { canDeleteComment } from '@hoverbook/core/community/post-access';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useConfirm } from '../../components/OverlayHost';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { circleStrings } from '../../i18n/circleStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { useDeleteCommentMutation } from '../../store/circle/commentApi';
import { useUser } from '../../store/hooks';
import { avatarSize, space } from '../../theme/tokens';
import { Byline } from './Byline';

export function CommentCard({ comment }: { comment: Comment }) {
  const t = useStrings(circleStrings);
  const tCommon = useStrings(commonStrings);
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteComment] = useDeleteCommentMutation();
  const user = useUser();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('deleteCommentTitle'),
      message: t('deleteCommentMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteComment(comment).unwrap().catch(toast.showError);
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Byline item={comment} compact />
        {user && canDeleteComment(comment, user) && (
          <IconButton
            icon={Trash}
            color="hint"
            label={t('deleteComment')}
            onPress={confirmDelete}
          />
        )}
      </Row>
      <Text selectable style={styles.text}>
        {comment.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingRight: space.sm, paddingBottom: space.md },
  text: { paddingLeft: avatarSize.sm + space.md, paddingRight: space.sm },
});

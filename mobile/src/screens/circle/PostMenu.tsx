import type { Post } from '@hoverbook/core/community/post';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/OverlayHost';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/useToast';
import { circleStrings } from '../../i18n/circleStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { reportStrings } from '../../i18n/reportStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deletePost } from '../../store/circle/postThunks';
import { useAppDispatch, useUser } from '../../store/hooks';
import { useBlockMember } from '../nearby/useBlockMember';
import { ReportSheet } from './ReportSheet';

interface PostMenuProps {
  post: Post;
  onClose(): void;
}

function AuthorActions({ post, onClose }: PostMenuProps) {
  const t = useStrings(circleStrings);
  const tCommon = useStrings(commonStrings);
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();

  function editPost() {
    onClose();
    navigation.navigate('Compose', { postId: post.id });
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('deletePostTitle'),
      message: t('deletePostMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deletePost(post.id));
    toast.showSuccess(t('postDeleted'));
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ListGroup>
      {post.status !== 'hidden' && (
        <ListRow icon={SquarePen} title={t('editPost')} onPress={editPost} />
      )}
      <ListRow
        icon={Trash}
        title={t('deletePost')}
        isDestructive
        onPress={() => confirmDelete().catch(toast.showError)}
      />
    </ListGroup>
  );
}

function ReaderActions({ post: { id, author }, onClose }: PostMenuProps) {
  const t = useStrings(circleStrings);
  const tReport = useStrings(reportStrings);
  const navigation = useAppNavigation();
  const blockMember = useBlockMember();
  const [isReporting, setIsReporting] = useState(false);

  async function blockAuthor() {
    if (!author || !(await blockMember(author))) return;
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Flag}
          tone="orange"
          title={tReport('report')}
          onPress={() => setIsReporting(true)}
        />
        {author && (
          <ListRow icon={Ban} title={t('blockAuthor')} isDestructive onPress={blockAuthor} />
        )}
      </ListGroup>
      {isReporting && <ReportSheet postId={id} onClose={onClose} />}
    </>
  );
}

export function PostMenu(props: PostMenuProps) {
  const t = useStrings(commonStrings);
  const isAuthor = props.post.userId === useUser()?.id;
  return (
    <Sheet title={t('more')} onClose={props.onClose}>
      {isAuthor ? <AuthorActions {...props} /> : <ReaderActions {...props} />}
    </Sheet>
  );
}

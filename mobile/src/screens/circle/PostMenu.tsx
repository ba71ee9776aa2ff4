import type { Post } from '@hoverbook/core/community/post';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useConfirmDiscard } from '../../components/form/useConfirmDiscard';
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
import { ReportForm, useReasonForm } from './ReportForm';

interface PostMenuProps {
  post: Post;
  onClose(): void;
}

function AuthorMenu({ post, onClose }: PostMenuProps) {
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
    <Sheet title={tCommon('more')} onClose={onClose}>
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
    </Sheet>
  );
}

function ReaderMenu({ post: { id, author }, onClose }: PostMenuProps) {
  const t = useStrings(circleStrings);
  const tCommon = useStrings(commonStrings);
  const tReport = useStrings(reportStrings);
  const navigation = useAppNavigation();
  const blockMember = useBlockMember();
  const confirmDiscard = useConfirmDiscard();
  const [isReporting, setIsReporting] = useState(false);
  const reasonForm = useReasonForm();
  const { isDirty } = reasonForm.formState;

  async function blockAuthor() {
    if (!author || !(await blockMember(author))) return;
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={isReporting ? tReport('report') : tCommon('more')} onClose={closeSheet}>
      {isReporting ? (
        <ReportForm postId={id} form={reasonForm} onSent={onClose} />
      ) : (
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
      )}
    </Sheet>
  );
}

export function PostMenu(props: PostMenuProps) {
  const isAuthor = props.post.userId === useUser()?.id;
  return isAuthor ? <AuthorMenu {...props} /> : <ReaderMenu {...props} />;
}

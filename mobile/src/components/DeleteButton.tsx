import Trash from 'lucide-react-native/icons/trash';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useIsOnline } from '../store/hooks';
import { IconButton } from './IconButton';
import { useConfirm } from './OverlayHost';
import { useToast } from './useToast';

interface DeleteButtonProps {
  confirmationTitle: string;
  onDelete(): Promise<void>;
}

export function DeleteButton({ confirmationTitle, onDelete }: DeleteButtonProps) {
  const t = useStrings(commonStrings);
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: confirmationTitle,
      message: t('cannotUndo'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete().catch(toast.showError);
  }

  return (
    <IconButton
      icon={Trash}
      color="secondary"
      label={t('delete')}
      disabled={!isOnline}
      onPress={confirmAndDelete}
    />
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '../../components/IconButton';
import { useConfirm } from '../../components/OverlayHost';
import { useToast } from '../../components/useToast';
import { commonStrings } from '../../i18n/commonStrings';
import { modelStrings } from '../../i18n/modelStrings';
import { useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';

interface DeleteButtonProps {
  confirmationTitle: string;
  onDelete(): Promise<void>;
}

export function DeleteButton({ confirmationTitle, onDelete }: DeleteButtonProps) {
  const t = useStrings(modelStrings);
  const tCommon = useStrings(commonStrings);
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: confirmationTitle,
      message: t('cannotUndo'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete().catch(toast.showError);
  }

  return (
    <IconButton
      icon={Trash}
      color="secondary"
      label={tCommon('delete')}
      disabled={!isOnline}
      onPress={confirmAndDelete}
    />
  );
}

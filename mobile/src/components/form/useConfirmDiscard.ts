import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { useConfirm } from '../OverlayHost';

export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useStrings(commonStrings);
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}

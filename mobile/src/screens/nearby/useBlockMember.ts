import type { Author } from '@hoverbook/core/account/user';
import { useConfirm } from '../../components/OverlayHost';
import { useToast } from '../../components/useToast';
import { blockStrings } from '../../i18n/blockStrings';
import { useStrings } from '../../i18n/strings';
import { useBlockMemberMutation } from '../../store/nearby/blockApi';

/** Returns a function that confirms, blocks `member`, and resolves to whether they were blocked. */
export function useBlockMember(): (member: Pick<Author, 'id' | 'nickname'>) => Promise<boolean> {
  const t = useStrings(blockStrings);
  const confirm = useConfirm();
  const toast = useToast();
  const [blockMember] = useBlockMemberMutation();

  return async ({ id, nickname }) => {
    const isConfirmed = await confirm({
      title: t('confirmTitle', { nickname }),
      message: t('confirmMessage'),
      confirmLabel: t('block'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const { error } = await blockMember(id);
    if (error) toast.showError(error);
    else toast.showSuccess(t('blocked', { nickname }));
    return !error;
  };
}

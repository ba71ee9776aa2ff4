import type { PaperDefinition } from '@hoverbook/core/exam/live-attempt';
import { useRef } from 'react';
import { useConfirm } from '../../../components/OverlayHost';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import { selectVisibleMock } from '../../../store/exam/mockSlice';
import { finishMock, startMock } from '../../../store/exam/mockThunks';
import { useAppStore } from '../../../store/hooks';

/** The returned function asks before it submits a running mock, and resolves to whether it started. */
export function useStartMock(): (definition: PaperDefinition) => Promise<boolean> {
  const t = useStrings(mockStrings);
  const store = useAppStore();
  const confirm = useConfirm();
  const isStartingRef = useRef(false);

  async function offerToFinishRunningMock() {
    const isConfirmed = await confirm({
      title: t('replaceTitle'),
      message: t(selectVisibleMock(store.getState()) ? 'replaceMessage' : 'replaceOtherMessage'),
      confirmLabel: t('replaceConfirm'),
    });
    if (isConfirmed) await store.dispatch(finishMock());
  }

  return async definition => {
    if (isStartingRef.current) return false;
    isStartingRef.current = true;
    if (store.getState().mock.running) await offerToFinishRunningMock();
    const canStart = !store.getState().mock.running;
    if (canStart) await store.dispatch(startMock(definition));
    isStartingRef.current = false;
    return canStart;
  };
}

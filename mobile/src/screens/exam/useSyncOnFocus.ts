import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { syncExamData } from '../../store/exam/syncThunks';
import { selectIsStudyReady } from '../../store/exam/examHooks';
import { useAppStore } from '../../store/hooks';

/** Syncs each time the screen gains focus, and returns the same action for pull-to-refresh. */
export function useSyncOnFocus(): () => Promise<boolean> {
  const store = useAppStore();
  const syncNow = useCallback(() => store.dispatch(syncExamData()), [store]);
  useFocusEffect(
    useCallback(() => {
      // The background service syncs by itself once loading has finished.
      if (selectIsStudyReady(store.getState())) void syncNow();
    }, [store, syncNow]),
  );
  return syncNow;
}

import type { Unsubscribe } from '../../device/Device';
import type { BackgroundService } from '../backgroundServices';
import type { RootState } from '../rootReducer';
import { observeStore } from '../subscriptions';

const selectIsNavigationReady = (state: RootState) => state.environment.isNavigationReady;

/** Loads and starts the exam service once the first screen has mounted, whichever screen it is. */
export const startDeferredExamService: BackgroundService = (store, services) => {
  let isStopped = false;
  let stopService: Unsubscribe | undefined;

  async function startWhenReady() {
    if (!selectIsNavigationReady(store.getState())) return;
    const { startExamService } = await import('./examService');
    if (!isStopped) stopService = startExamService(store, services);
  }

  const stopObserving = observeStore(store, selectIsNavigationReady, startWhenReady);
  void startWhenReady();
  return () => {
    isStopped = true;
    stopObserving();
    stopService?.();
  };
};

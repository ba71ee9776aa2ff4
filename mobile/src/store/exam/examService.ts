import { SECOND_MS } from '@hoverbook/core/common/time';
import type { BackgroundService } from '../backgroundServices';
import type { AppStore, AppThunk } from '../createAppStore';
import { selectIsForeground, selectIsOnline } from '../environmentSlice';
import { loadChecklist } from '../guides/checklistService';
import { reportError } from '../reportError';
import type { RootState } from '../rootReducer';
import { selectOwnerId } from '../sessionSlice';
import { combineSubscriptions, observeStore } from '../subscriptions';
import { restoreBank } from './bankThunks';
import { restoreMock, saveMockAccess, tickMock } from './mockThunks';
import { precomputeStudyOverview } from './studyOverview';
import { restoreStudyPreferences } from './studyPreferencesSlice';
import { restoreFailureChanged } from './studySlice';
import { loadStudyLog } from './studyThunks';
import { syncExamData, syncStudyLog } from './syncThunks';

// Answers upload in batches, so that a class behind one address stays within the rate limit.
const SYNC_INTERVAL_MS = 15 * SECOND_MS;

const selectCanSync = (state: RootState) => selectIsOnline(state) && selectIsForeground(state);

/** Loads what the exam screens need. It uses no network, and is safe to repeat after a failure. */
export function restoreExamData(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(restoreFailureChanged(false));
    try {
      await Promise.all([
        dispatch(restoreStudyPreferences()),
        dispatch(restoreBank()),
        dispatch(loadStudyLog()),
        dispatch(restoreMock()),
      ]);
      dispatch(precomputeStudyOverview());
    } catch (error) {
      dispatch(restoreFailureChanged(true));
      void dispatch(reportError(error));
    }
  };
}

/** Repeats every read that the exam and study screens need, then syncs. */
export function retryExamRestore(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(restoreExamData());
    if (!getState().study.hasRestoreFailed)
      await dispatch(loadChecklist(selectOwnerId(getState())));
    await dispatch(syncExamData());
  };
}

/** Follows a sign-in or a sign-out. */
export function switchStudyOwner(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(saveMockAccess());
    return dispatch(restoreExamData());
  };
}

function startMockClock(store: AppStore) {
  function tickInForeground() {
    if (selectIsForeground(store.getState())) void store.dispatch(tickMock());
  }
  const timer = setInterval(tickInForeground, SECOND_MS);
  return combineSubscriptions(
    () => clearInterval(timer),
    observeStore(store, selectIsForeground, tickInForeground),
  );
}

/** Keeps the bank and the log current and the mock's clock running, whichever tab is open. */
export const startExamService: BackgroundService = store => {
  let hasSyncFailed = false;

  async function syncAll() {
    hasSyncFailed = !(await store.dispatch(syncExamData()));
  }

  function syncPendingWork() {
    const state = store.getState();
    if (!selectCanSync(state)) return;
    if (hasSyncFailed) void syncAll();
    else if (state.study.pendingCount > 0) void store.dispatch(syncStudyLog());
  }

  async function switchOwner() {
    await store.dispatch(switchStudyOwner());
    await syncAll();
  }

  void store.dispatch(restoreExamData()).then(syncAll);
  const syncTimer = setInterval(syncPendingWork, SYNC_INTERVAL_MS);
  return combineSubscriptions(
    () => clearInterval(syncTimer),
    startMockClock(store),
    observeStore(store, selectOwnerId, switchOwner),
    observeStore(store, selectCanSync, canSync => canSync && syncAll()),
    observeStore(store, state => state.mock.lastFinished, syncPendingWork),
  );
};

import { resolveLanguage } from '@hoverbook/core/common/language';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { BackgroundService } from './backgroundServices';
import { environmentChanged, selectIsForeground, selectIsOnline } from './environmentSlice';
import { combineSubscriptions, observeStore } from './subscriptions';

const HEALTH_CHECK_INTERVAL_MS = 4000;

/** Keeps the store's view of the network, the server and the app's visibility current. */
export const startEnvironmentService: BackgroundService = (store, { device, http }) => {
  const healthTimer = setInterval(() => {
    const { isConnected, isForeground, isServerReachable } = store.getState().environment;
    // The HTTP client records the outcome in the store.
    if (isConnected && isForeground && !isServerReachable) http.head('/health').catch(() => null);
  }, HEALTH_CHECK_INTERVAL_MS);

  return combineSubscriptions(
    () => clearInterval(healthTimer),
    device.subscribeToConnectivity(isConnected =>
      store.dispatch(environmentChanged({ isConnected, isServerReachable: true })),
    ),
    device.subscribeToAppState(isForeground => {
      const systemLanguage = resolveLanguage(device.getLocale());
      store.dispatch(environmentChanged({ isForeground, systemLanguage }));
    }),
    setupListeners(store.dispatch, (dispatch, actions) =>
      combineSubscriptions(
        observeStore(store, selectIsOnline, isOnline =>
          dispatch(isOnline ? actions.onOnline() : actions.onOffline()),
        ),
        observeStore(store, selectIsForeground, isForeground =>
          dispatch(isForeground ? actions.onFocus() : actions.onFocusLost()),
        ),
      ),
    ),
  );
};

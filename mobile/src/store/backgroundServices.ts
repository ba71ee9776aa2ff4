import type { Unsubscribe } from '../device/Device';
import type { Services } from '../services/Services';
import { api } from './api';
import { startCompareTrayService } from './catalog/compareTrayService';
import type { AppStore } from './createAppStore';
import { startDiagnosticsService } from './diagnosticsService';
import { startEnvironmentService } from './environmentService';
import { startChecklistService } from './guides/checklistService';
import { startDeferredExamService } from './exam/deferredExamService';
import { startProfileService } from './profileService';
import { startRealtimeService } from './realtimeService';
import { combineSubscriptions } from './subscriptions';

/** Work that runs for the life of the app, whichever screen is open. Returns how to stop it. */
export type BackgroundService = (store: AppStore, services: Services) => Unsubscribe;

const BACKGROUND_SERVICES: BackgroundService[] = [
  // They start after the session and the preferences are restored.
  startDiagnosticsService,
  startChecklistService,
  startCompareTrayService,
  startEnvironmentService,
  startDeferredExamService,
  startProfileService,
  startRealtimeService,
];

export function startBackgroundServices(store: AppStore): Unsubscribe {
  return store.dispatch((_dispatch, _getState, services) =>
    combineSubscriptions(
      ...BACKGROUND_SERVICES.map(startService => startService(store, services)),
      // Clears the timers that expire unused responses.
      () => store.dispatch(api.util.resetApiState()),
    ),
  );
}

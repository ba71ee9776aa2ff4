import type { BackgroundService } from './backgroundServices';
import { reportError } from './reportError';

/** Reports errors thrown outside rendering. `CrashBoundary` reports the others. */
export const startDiagnosticsService: BackgroundService = (store, { device }) =>
  device.subscribeToUncaughtErrors(error => store.dispatch(reportError(error)));

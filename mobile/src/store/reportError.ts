import type { DiagnosticReport } from '@hoverbook/core/account/diagnostics';
import { Platform } from 'react-native';
import type { AppThunk } from './createAppStore';

const MAX_STACK_LENGTH = 4000;

/** Sends an uncaught error to the backend's log, unless the user has turned diagnostics off. */
export function reportError(error: unknown): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { device, http }) => {
    if (!getState().preferences.sendsDiagnostics) return;
    const stack = (error instanceof Error && error.stack) || String(error);
    const report: DiagnosticReport = {
      version: device.appVersion,
      platform: Platform.OS,
      stack: stack.slice(0, MAX_STACK_LENGTH),
    };
    await http.post('/diagnostics', report).catch(() => null);
  };
}

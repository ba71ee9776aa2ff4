import type { UncaughtErrorListener, Unsubscribe } from '../Device';

const REPORT_TIMEOUT_MS = 2000;

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(rejectionId: number, error: unknown): void;
    }): void;
  };
}

/** React Native tracks unhandled rejections in debug builds only, and bypasses ErrorUtils. */
function forwardUnhandledRejections(): void {
  (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => ErrorUtils.getGlobalHandler()(error, false),
  });
}

export function subscribeToUncaughtErrors(listener: UncaughtErrorListener): Unsubscribe {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // The default handler terminates a release build on a fatal error, so the listener goes first.
    const timeout = new Promise<void>(resolve => setTimeout(resolve, REPORT_TIMEOUT_MS));
    await Promise.race([listener(error), timeout]);
    defaultHandler(error, isFatal);
  });
  forwardUnhandledRejections();
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../../mobile/package.json';
import type { Device, Unsubscribe } from '../../../mobile/src/device/Device';
import { openSocket } from '../../../mobile/src/device/native/socket';
import { BrowserDatePicker } from './BrowserDatePicker';
import { appendFormFile, pickFile, pickImages, resizeImage, shareFile } from './browserFiles';
import { openUrl, shareText } from './browserLinks';
import { browserPositioning } from './browserPositioning';

const TOKEN_KEY = 'hoverbook-token';

function subscribeToEvents(eventNames: string[], listener: (event: Event) => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

export const browserDevice: Device = {
  apiUrl: import.meta.env.API_URL,
  appVersion: version,
  safeAreaMetrics: null,
  getLocale: () => navigator.language,
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),

  // In a browser this store is IndexedDB; the default export's localStorage cannot hold the bank.
  storage: createAsyncStorage('hoverbook'),
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },

  positioning: browserPositioning,
  map: { tileRootUrl: '/map-tiles', NativeSurface: null },

  subscribeToAppState: listener =>
    subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
  subscribeToConnectivity(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
  },
  subscribeToUncaughtErrors: listener =>
    subscribeToEvents(['error', 'unhandledrejection'], event => {
      if (event instanceof ErrorEvent) void listener(event.error ?? event.message);
      if (event instanceof PromiseRejectionEvent) void listener(event.reason);
    }),
  openSocket,

  // A desktop browser has no haptic engine.
  triggerHaptic: () => undefined,
  copyText: text => void navigator.clipboard.writeText(text),
  openUrl,
  shareText,
  shareFile,

  pickImages,
  resizeImage,
  pickFile,
  appendFormFile,

  DatePicker: BrowserDatePicker,
};

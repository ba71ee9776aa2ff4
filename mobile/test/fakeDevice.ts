import { type Device, MAX_KEYS_PER_STORAGE_CALL } from '../src/device/Device';
import { createFakeSocket } from './fakeSocket';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

export const countBytes = (values: Iterable<string>) =>
  [...values].reduce((total, value) => total + Buffer.byteLength(value), 0);

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEYS_PER_STORAGE_CALL) throw new Error('too many SQL variables');
}

/** In-memory storage with Android's limits. Lower `capacityBytes` to simulate a full phone. */
export function createFakeStorage() {
  const storage = {
    entries: new Map<string, string>(),
    capacityBytes: Infinity,
    getAllKeys: async () => [...storage.entries.keys()],
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, storage.entries.get(key) ?? null]));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => storage.entries.delete(key));
    },
    async setMany(values: Record<string, string>) {
      assertKeyCount(Object.keys(values));
      if (Object.values(values).some(value => countBytes([value]) > ANDROID_MAX_ROW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      const entries = new Map([...storage.entries, ...Object.entries(values)]);
      if (
        storage.capacityBytes < Infinity &&
        countBytes(entries.values()) > storage.capacityBytes
      ) {
        throw new Error('database or disk is full');
      }
      storage.entries = entries;
    },
  };
  return storage;
}

function createSignal(initialValue: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
    setValue(value: boolean) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** A phone for tests. Starting the app twice with the same one is a restart. */
export function createFakeDevice(apiUrl: string, overrides: Partial<Device> = {}) {
  const connectivity = createSignal(true);
  const appState = createSignal(true);
  const socket = createFakeSocket();
  let token = null;
  let uncaughtErrorListener = null;
  let elapsedMs = 0;

  return {
    apiUrl,
    appVersion: '1.0.0',
    safeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    getLocale: () => 'en-GB',
    getTimeMs: () => Date.now() + elapsedMs,
    getMonotonicTimeMs: () => process.uptime() * 1000 + elapsedMs,
    storage: createFakeStorage(),
    tokenStore: {
      readToken: async () => token,
      writeToken: async value => void (token = value),
      clearToken: async () => void (token = null),
    },
    positioning: {
      getPosition: jest.fn(async () => ({
        status: 'found',
        coordinate: { lat: 22.5567, lng: 114.0316 },
        accuracyMeters: 20,
      })),
      openSettings: jest.fn(async () => {}),
    },
    map: { tileRootUrl: 'asset:/map-tiles', NativeSurface: null },
    subscribeToAppState: appState.subscribe,
    subscribeToConnectivity: connectivity.subscribe,
    subscribeToUncaughtErrors(listener) {
      uncaughtErrorListener = listener;
      return () => void (uncaughtErrorListener = null);
    },
    openSocket: socket.openSocket,
    triggerHaptic: jest.fn(),
    copyText: jest.fn(),
    openUrl: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    pickImages: async () => [],
    resizeImage: async image => image,
    pickFile: async () => null,
    appendFormFile: async (form, fieldName, file) =>
      form.append(fieldName, new Blob([file.uri]), file.name),
    DatePicker: () => null,

    socket,
    setConnected: connectivity.setValue,
    setForeground: appState.setValue,
    emitUncaughtError: (error: unknown) => uncaughtErrorListener(error),
    /** Time passes: both clocks advance. */
    advanceTime: (durationMs: number) => void (elapsedMs += durationMs),
    ...overrides,
  };
}

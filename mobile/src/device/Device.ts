import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import type { MapSupport } from './mapSurface';
import type { Positioning } from './positioning';

export type Unsubscribe = () => void;

/** The promise settles when the error has been reported. It must not reject. */
export type UncaughtErrorListener = (error: unknown) => Promise<void>;

/** Each key is an SQL variable, and SQLite before Android 12 allows 999 in a statement. */
export const MAX_KEYS_PER_STORAGE_CALL = 999;

/** `setMany` is atomic: it writes every entry or none. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface SocketListener {
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number | undefined): void;
}

export type HapticKind = 'selection' | 'success' | 'error';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
}

export interface FileContent {
  name: string;
  mimeType: string;
  base64: string;
}

/** The picker opens when it mounts, and calls exactly one of the two callbacks. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that only a phone has. Each entry point hands its own to `<App>`. */
export interface Device {
  apiUrl: string;
  appVersion: string;
  safeAreaMetrics: Metrics | null;
  getLocale(): string;

  /** Wall-clock time, which the user can change. */
  getTimeMs(): number;
  /** Never decreases while the app runs. It may pause while the phone sleeps. */
  getMonotonicTimeMs(): number;

  storage: KeyValueStorage;
  tokenStore: TokenStore;

  positioning: Positioning;
  map: MapSupport;

  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Also reports the current state soon after subscribing. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Errors that no error boundary sees: those of event handlers, timers and promises. */
  subscribeToUncaughtErrors(listener: UncaughtErrorListener): Unsubscribe;

  /** Opens a WebSocket. The returned function closes it without calling `listener`. */
  openSocket(url: string, protocols: string[], listener: SocketListener): Unsubscribe;

  triggerHaptic(kind: HapticKind): void;
  copyText(text: string): void;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** The share methods also resolve when the user cancels. */
  shareText(title: string, message: string): Promise<void>;
  shareFile(file: FileContent): Promise<void>;

  /** Resolves to an empty list when the user cancels. */
  pickImages(maxCount: number): Promise<LocalFile[]>;
  /** Returns an upright JPEG whose longest side is at most `maxSidePx`. Never enlarges. */
  resizeImage(image: LocalFile, maxSidePx: number): Promise<LocalFile>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<LocalFile | null>;
  appendFormFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;

  DatePicker: ComponentType<DatePickerProps>;
}

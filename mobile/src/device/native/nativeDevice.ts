import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import type { Device } from '../Device';
import { subscribeToAppState } from './appState';
import { subscribeToConnectivity } from './connectivity';
import { appendFormFile, pickFile } from './files';
import { triggerHaptic } from './haptics';
import { pickImages, resizeImage } from './images';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeMap } from './nativeMap';
import { nativePositioning } from './nativePositioning';
import { getApiUrl } from './settings';
import { shareFile, shareText } from './sharing';
import { openSocket } from './socket';
import { tokenStore } from './tokenStore';
import { subscribeToUncaughtErrors } from './uncaughtErrors';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

export const nativeDevice: Device = {
  apiUrl: getApiUrl(),
  appVersion: version,
  safeAreaMetrics: initialWindowMetrics,
  getLocale: () => getLocales()[0]?.languageTag ?? 'zh-CN',
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),

  storage: createAsyncStorage('hoverbook'),
  tokenStore,

  positioning: nativePositioning,
  map: nativeMap,

  subscribeToAppState,
  subscribeToConnectivity,
  subscribeToUncaughtErrors,
  openSocket,

  triggerHaptic,
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
  shareText,
  shareFile,

  pickImages,
  resizeImage,
  pickFile,
  appendFormFile,

  DatePicker: NativeDatePicker,
};

import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { hasGmsSync } from 'react-native-device-info';
import type { MapSupport } from '../mapSurface';
import { NativeMapSurface } from './NativeMapSurface';

const isAndroid = Platform.OS === 'android';

// On Android, react-native-maps is Google Maps, which needs both a key and Play services.
const canRunNativeMap = !isAndroid || (Boolean(Config.GOOGLE_MAPS_API_KEY) && hasGmsSync());

export const nativeMap: MapSupport = {
  tileRootUrl: isAndroid ? 'asset:/map-tiles' : encodeURI(`file://${MainBundlePath}/map-tiles`),
  NativeSurface: canRunNativeMap ? NativeMapSurface : null,
  approvalNumber: Config.MAP_APPROVAL_NUMBER,
};

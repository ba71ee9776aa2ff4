import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import type { Positioning, PositionResult } from '../positioning';

const TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

Geolocation.setRNConfiguration({
  // On Android the library would prompt again on every call after an approximate grant.
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The platform's own provider, because most phones in China have no Play services.
  locationProvider: 'android',
});

function readPosition(enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          coordinate: { lat: coords.latitude, lng: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout' }),
      { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

async function readAndroidPosition(): Promise<PositionResult> {
  if (!(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
    const grants = await PermissionsAndroid.requestMultiple([
      ACCESS_COARSE_LOCATION,
      ACCESS_FINE_LOCATION,
    ]);
    if (grants[ACCESS_COARSE_LOCATION] !== 'granted') return { status: 'denied' };
  }
  const networkResult = await readPosition(false);
  // The network provider gives no position without a connection, but GPS does.
  const canUseGps = await PermissionsAndroid.check(ACCESS_FINE_LOCATION);
  return networkResult.status === 'timeout' && canUseGps ? readPosition(true) : networkResult;
}

export const nativePositioning: Positioning = {
  async getPosition() {
    // Checked first, because iOS reports location that is turned off as a denied permission.
    if (!(await isLocationEnabled())) return { status: 'disabled' };
    return Platform.OS === 'android' ? readAndroidPosition() : readPosition(false);
  },

  openSettings: failure =>
    Platform.OS === 'android' && failure === 'disabled'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};

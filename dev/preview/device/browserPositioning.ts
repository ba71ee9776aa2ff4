import type { Positioning, PositionResult } from '../../../mobile/src/device/positioning';
import { POSITION_STORAGE_KEY, SIMULATED_POSITIONS } from '../../simulated-positions';
import { showExternalApp } from './browserLinks';

const TIMEOUT_MS = 15_000;

function getBrowserPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          coordinate: { lat: coords.latitude, lng: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      error => {
        if (error.code === error.PERMISSION_DENIED) resolve({ status: 'denied' });
        else resolve({ status: error.code === error.TIMEOUT ? 'timeout' : 'disabled' });
      },
      { timeout: TIMEOUT_MS },
    );
  });
}

/** The position chosen beside the preview, or else the browser's own. */
export const browserPositioning: Positioning = {
  getPosition: async () =>
    SIMULATED_POSITIONS[localStorage.getItem(POSITION_STORAGE_KEY) ?? ''] ?? getBrowserPosition(),
  openSettings: async () => showExternalApp('app-settings:'),
};

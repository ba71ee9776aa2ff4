import type { PositionResult } from '../mobile/src/device/positioning';

/** The localStorage key that holds a key of SIMULATED_POSITIONS. */
export const POSITION_STORAGE_KEY = 'hoverbook-position';

function createPosition(lat: number, lng: number, accuracyMeters = 20): PositionResult {
  return { status: 'found', coordinate: { lat, lng }, accuracyMeters };
}

export const SIMULATED_POSITIONS: Record<string, PositionResult> = {
  Shenzhen: createPosition(22.5567, 114.0316),
  Beijing: createPosition(39.9342, 116.4174),
  Shanghai: createPosition(31.2404, 121.4437),
  Chengdu: createPosition(30.6398, 104.0833),
  Hangzhou: createPosition(30.2641, 120.1751),
  'Shenzhen, approximate': createPosition(22.56, 114.02, 3000),
  'Permission denied': { status: 'denied' },
  'Location off': { status: 'disabled' },
  Timeout: { status: 'timeout' },
};

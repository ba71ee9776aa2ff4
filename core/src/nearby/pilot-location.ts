import { DAY_MS } from '../common/time';
import { getCell, getCellCenter } from '../geo/cells';
import { CHINA_BOUNDS, type Coordinate, isInsideBox } from '../geo/coordinate';
import { findNearestCity } from '../geo/regions';

export const LOCATION_LIFETIME_MS = 7 * DAY_MS;
const DISTANCE_STEP_KM = 0.5;

/** All that is kept of a position. `lat` and `lng` are the centre of the cell. */
export interface PilotLocation extends Coordinate {
  geohash6: string;
  /** Null abroad. */
  cityCode: string | null;
}

/** Every field depends on the cell alone, so the result reveals nothing finer about `position`. */
export function createPilotLocation(position: Coordinate): PilotLocation {
  const geohash6 = getCell(position);
  const center = getCellCenter(geohash6);
  const cityCode = isInsideBox(center, CHINA_BOUNDS) ? findNearestCity(center).code : null;
  return { ...center, geohash6, cityCode };
}

export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM;
}

import { EARTH_RADIUS_KM } from '@hoverbook/core/geo/distance';

/** SQL expressions for degrees: column names or placeholders, never request text. */
interface CoordinateSql {
  lat: string;
  lng: string;
}

/** The haversine distance in kilometres as SQL; the counterpart of `getDistanceKm`. */
export function createDistanceSql(from: CoordinateSql, to: CoordinateSql): string {
  return `${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2 +
    cos(radians(${from.lat})) * cos(radians(${to.lat})) *
    sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2)))`;
}

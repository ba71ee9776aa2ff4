import { toDegrees, toRadians } from '../common/angles';
import type { BoundingBox, Coordinate } from './coordinate';

export const EARTH_RADIUS_KM = 6371.0088;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The item whose `center` is nearest to `coordinate`. `items` must not be empty. */
export function findNearest<Item extends { center: Coordinate }>(
  items: readonly Item[],
  coordinate: Coordinate,
): Item {
  return items
    .map(item => ({ item, distanceKm: getDistanceKm(coordinate, item.center) }))
    .reduce((nearest, other) => (other.distanceKm < nearest.distanceKm ? other : nearest)).item;
}

/** The point `distanceKm` from `start`, at a bearing in degrees clockwise from north. */
export function offsetCoordinate(
  start: Coordinate,
  distanceKm: number,
  bearingDegrees: number,
): Coordinate {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const startLat = toRadians(start.lat);
  const lat = Math.asin(
    Math.sin(startLat) * Math.cos(angle) + Math.cos(startLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lngChange = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(startLat),
    Math.cos(angle) - Math.sin(startLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lng: start.lng + toDegrees(lngChange) };
}

// About 10 cm, so that rounding never leaves a point at exactly `radiusKm` outside the box.
const BOX_MARGIN_DEGREES = 1e-6;

/**
 * A box that contains every point within `radiusKm` of `center`, for use as an index condition.
 * A circle that reaches a pole or the antimeridian gets all longitudes.
 */
export function getBoundingBox(center: Coordinate, radiusKm: number): BoundingBox {
  const latRadius = toDegrees(radiusKm / EARTH_RADIUS_KM) + BOX_MARGIN_DEGREES;
  const south = Math.max(-90, center.lat - latRadius);
  const north = Math.min(90, center.lat + latRadius);
  const allLongitudes = { south, north, west: -180, east: 180 };
  if (south === -90 || north === 90) return allLongitudes;

  const lngRadius = toDegrees(
    Math.asin(Math.sin(toRadians(latRadius)) / Math.cos(toRadians(center.lat))),
  );
  const west = center.lng - lngRadius;
  const east = center.lng + lngRadius;
  return west < -180 || east > 180 ? allLongitudes : { south, north, west, east };
}

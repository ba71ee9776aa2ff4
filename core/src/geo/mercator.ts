import { toDegrees, toRadians } from '../common/angles';
import { clampNumber } from '../common/numbers';
import type { BoundingBox, Coordinate } from './coordinate';

export interface Point {
  x: number;
  y: number;
}

/** A tile of the XYZ scheme: `x` grows eastward and `y` southward. */
export interface TileAddress extends Point {
  zoom: number;
}

const MAX_LATITUDE = 85.0511;

/** Web Mercator on a square of side `worldSize`, with the origin at its north-west corner. */
export function projectCoordinate({ lat, lng }: Coordinate, worldSize: number): Point {
  const clampedLat = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE);
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, worldSize: number): Coordinate {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** The tiles at `zoom` that overlap `box`. */
export function listTiles(box: BoundingBox, zoom: number): TileAddress[] {
  const northWest = projectCoordinate({ lat: box.north, lng: box.west }, 2 ** zoom);
  const southEast = projectCoordinate({ lat: box.south, lng: box.east }, 2 ** zoom);
  const tiles: TileAddress[] = [];
  for (let x = Math.floor(northWest.x); x < southEast.x; x++) {
    for (let y = Math.floor(northWest.y); y < southEast.y; y++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

import { toRadians } from '../common/angles';
import { clampNumber } from '../common/numbers';
import type { BoundingBox, Coordinate } from './coordinate';
import { EARTH_RADIUS_KM, getDistanceKm } from './distance';
import { type Point, projectCoordinate, unprojectPoint } from './mercator';
import { MIN_RASTER_ZOOM, TILE_SET_BOUNDS } from './tile-set';

export const MIN_ZOOM = MIN_RASTER_ZOOM;
export const MAX_ZOOM = 14;

/** The side of a tile, in points, at its own zoom. */
export const TILE_POINTS = 256;

export interface Camera {
  center: Coordinate;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

/** A circle that a map opens on. */
export interface MapArea {
  center: Coordinate;
  radiusKm: number;
}

const getWorldSize = (zoom: number) => TILE_POINTS * 2 ** zoom;

export function getKmPerPoint({ center, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(center.lat))) / getWorldSize(zoom);
}

/** Converts between coordinates and points measured from the viewport's top left corner. */
export function createProjection({ center, zoom, width, height }: Viewport) {
  const worldSize = getWorldSize(zoom);
  const centerPoint = projectCoordinate(center, worldSize);
  const left = centerPoint.x - width / 2;
  const top = centerPoint.y - height / 2;
  return {
    getPoint(coordinate: Coordinate): Point {
      const { x, y } = projectCoordinate(coordinate, worldSize);
      return { x: x - left, y: y - top };
    },
    getCoordinate: ({ x, y }: Point) => unprojectPoint({ x: x + left, y: y + top }, worldSize),
  };
}

export function getVisibleBox(viewport: Viewport): BoundingBox {
  const { getCoordinate } = createProjection(viewport);
  const northWest = getCoordinate({ x: 0, y: 0 });
  const southEast = getCoordinate({ x: viewport.width, y: viewport.height });
  return { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
}

/** The nearest camera that has a supported zoom and shows nothing outside the tile set. */
export function clampCamera(camera: Camera, { width, height }: Size): Camera {
  const zoom = clampNumber(camera.zoom, MIN_ZOOM, MAX_ZOOM);
  const worldSize = getWorldSize(zoom);
  const { north, west, south, east } = TILE_SET_BOUNDS;
  const min = projectCoordinate({ lat: north, lng: west }, worldSize);
  const max = projectCoordinate({ lat: south, lng: east }, worldSize);
  const { x, y } = projectCoordinate(camera.center, worldSize);
  const centerPoint = {
    x: clampNumber(x, min.x + width / 2, max.x - width / 2),
    y: clampNumber(y, min.y + height / 2, max.y - height / 2),
  };
  return { center: unprojectPoint(centerPoint, worldSize), zoom };
}

/** Zooms by `zoomChange`, and moves what was at the point `from` to the point `to`. */
export function moveCamera(viewport: Viewport, from: Point, to: Point, zoomChange: number): Camera {
  const zoom = clampNumber(viewport.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const anchor = createProjection(viewport).getCoordinate(from);
  const center = createProjection({ ...viewport, center: anchor, zoom }).getCoordinate({
    x: viewport.width - to.x,
    y: viewport.height - to.y,
  });
  return clampCamera({ center, zoom }, viewport);
}

// Leaves room for the pins on the edge of an area.
const FITTED_SHARE = 0.84;

/** Fits `area` into the part of the viewport above its lowest `coveredHeight` points. */
export function fitCamera({ center, radiusKm }: MapArea, size: Size, coveredHeight = 0): Camera {
  const clearHeight = Math.max(size.height - coveredHeight, size.height / 2);
  const kmPerPoint = (2 * radiusKm) / (FITTED_SHARE * Math.min(size.width, clearHeight));
  const zoom = Math.log2(getKmPerPoint({ center, zoom: 0 }) / kmPerPoint);
  const x = size.width / 2;
  return moveCamera(
    { ...size, center, zoom },
    { x, y: size.height / 2 },
    { x, y: clearHeight / 2 },
    0,
  );
}

/** An area that contains all of `coordinates`, which must not be empty. */
export function getEnclosingArea(coordinates: Coordinate[], minRadiusKm: number): MapArea {
  const getMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const center = {
    lat: getMidpoint(coordinates.map(({ lat }) => lat)),
    lng: getMidpoint(coordinates.map(({ lng }) => lng)),
  };
  const distancesKm = coordinates.map(coordinate => getDistanceKm(center, coordinate));
  return { center, radiusKm: Math.max(minRadiusKm, ...distancesKm) };
}

/** The largest distance of the series 1, 2, 5, 10… that is at most `maxKm`. */
export function getRoundDistanceKm(maxKm: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxKm));
  return ([5, 2].find(factor => factor * magnitude <= maxKm) ?? 1) * magnitude;
}

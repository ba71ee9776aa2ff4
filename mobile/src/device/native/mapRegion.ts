import {
  type Camera,
  createProjection,
  getVisibleBox,
  TILE_POINTS,
  type Viewport,
} from '@hoverbook/core/geo/camera';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import type { LatLng, Region } from 'react-native-maps';

// A native map adjusts the region that it is given slightly, and then reports the adjusted one.
const MAX_ADJUSTMENT_POINTS = 2;
const MAX_ZOOM_ADJUSTMENT = 0.05;

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function convertToRegion(viewport: Viewport): Region {
  const { south, west, north, east } = getVisibleBox(viewport);
  return {
    ...convertToLatLng(viewport.center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToCamera(region: Region, width: number): Camera {
  const worldSize = (360 / region.longitudeDelta) * width;
  return { center: convertToCoordinate(region), zoom: Math.log2(worldSize / TILE_POINTS) };
}

export function isSameCamera(viewport: Viewport, camera: Camera): boolean {
  const { x, y } = createProjection(viewport).getPoint(camera.center);
  return (
    Math.hypot(x - viewport.width / 2, y - viewport.height / 2) <= MAX_ADJUSTMENT_POINTS &&
    Math.abs(camera.zoom - viewport.zoom) <= MAX_ZOOM_ADJUSTMENT
  );
}

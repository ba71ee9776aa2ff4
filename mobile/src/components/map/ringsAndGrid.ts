import {
  createProjection,
  getKmPerPoint,
  getRoundDistanceKm,
  getVisibleBox,
  type Viewport,
} from '@hoverbook/core/geo/camera';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { offsetCoordinate } from '@hoverbook/core/geo/distance';
import { listTiles, unprojectPoint } from '@hoverbook/core/geo/mercator';
import { VECTOR_ZOOM } from '@hoverbook/core/geo/tile-set';

export interface MapRings {
  center: Coordinate;
  /** By default, three round distances that suit the zoom. */
  radiiKm?: readonly number[];
}

export interface Ring {
  radiusKm: number;
  outline: Coordinate[];
  /** Where the ring's label may go, in order of preference. */
  labelCoordinates: Coordinate[];
}

const RING_SEGMENT_COUNT = 120;
const LABEL_BEARING_OFFSETS = [0, 20, -20, 40, -40, 60, -60, 180];
const MIN_RING_RADIUS_POINTS = 32;
const MAX_RING_STEP_POINTS = 110;

/** The rings that are large enough to carry a label at this zoom. */
export function createRings(viewport: Viewport, { center, radiiKm }: MapRings): Ring[] {
  const kmPerPoint = getKmPerPoint({ center, zoom: viewport.zoom });
  const stepKm = getRoundDistanceKm(MAX_RING_STEP_POINTS * kmPerPoint);
  // Labels go on the side of the center that has more of the viewport.
  const isBelowMiddle = createProjection(viewport).getPoint(center).y > viewport.height / 2 + 1;
  return (radiiKm ?? [stepKm, 2 * stepKm, 3 * stepKm])
    .filter(radiusKm => radiusKm / kmPerPoint >= MIN_RING_RADIUS_POINTS)
    .map(radiusKm => ({
      radiusKm,
      outline: Array.from({ length: RING_SEGMENT_COUNT }, (_, index) =>
        offsetCoordinate(center, radiusKm, (index * 360) / RING_SEGMENT_COUNT),
      ),
      labelCoordinates: LABEL_BEARING_OFFSETS.map(offset =>
        offsetCoordinate(center, radiusKm, (isBelowMiddle ? 0 : 180) + offset),
      ),
    }));
}

/** Square grid lines, which show movement and scale where the map has no water or names. */
export function createGridLines(viewport: Viewport): Coordinate[][] {
  if (viewport.zoom < VECTOR_ZOOM) return [];
  const box = getVisibleBox(viewport);
  const gridZoom = Math.round(viewport.zoom) + 2;
  const corners = listTiles(box, gridZoom).map(tile => unprojectPoint(tile, 2 ** gridZoom));
  const lats = [...new Set(corners.map(({ lat }) => lat))];
  const lngs = [...new Set(corners.map(({ lng }) => lng))];
  return [
    ...lats.map(lat => [box.west, box.east].map(lng => ({ lat, lng }))),
    ...lngs.map(lng => [box.south, box.north].map(lat => ({ lat, lng }))),
  ];
}

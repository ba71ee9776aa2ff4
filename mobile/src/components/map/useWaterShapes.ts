import { decode } from '@googlemaps/polyline-codec';
import { createProjection, getVisibleBox, type Viewport } from '@hoverbook/core/geo/camera';
import { listTiles } from '@hoverbook/core/geo/mercator';
import {
  getVectorTileKey,
  VECTOR_LAYERS,
  VECTOR_PRECISION,
  VECTOR_ZOOM,
  type VectorTile,
} from '@hoverbook/core/geo/tile-set';
import { useMemo } from 'react';
import vectorTileData from '../../../assets/map/vector-tiles.json';
import type { MapShape } from '../../device/mapSurface';
import { mapSize } from '../../theme/tokens';
import { useMapColors } from './useMapColors';

const VECTOR_TILES: Record<string, VectorTile> = vectorTileData;

const MIN_SHAPE_POINTS = 3;

function decodeOutline(encodedLine: string) {
  const coordinates = decode(encodedLine, VECTOR_PRECISION).map(([lat, lng]) => ({ lat, lng }));
  const lats = coordinates.map(({ lat }) => lat);
  const lngs = coordinates.map(({ lng }) => lng);
  return {
    coordinates,
    northWest: { lat: Math.max(...lats), lng: Math.min(...lngs) },
    southEast: { lat: Math.min(...lats), lng: Math.max(...lngs) },
  };
}

function decodeTiles(tileKeys: string[]) {
  return VECTOR_LAYERS.flatMap(layer =>
    tileKeys.flatMap(tileKey =>
      (VECTOR_TILES[tileKey]?.[layer] ?? []).map((encodedLine, index) => ({
        key: `${tileKey}/${layer}/${index}`,
        layer,
        ...decodeOutline(encodedLine),
      })),
    ),
  );
}

/** The coasts, lakes and rivers in `viewport`. Below VECTOR_ZOOM the raster tiles show them. */
export function useWaterShapes(viewport: Viewport): MapShape[] {
  const { land, water } = useMapColors();
  const tiles = viewport.zoom < VECTOR_ZOOM ? [] : listTiles(getVisibleBox(viewport), VECTOR_ZOOM);
  // A string, so that useMemo compares the keys by value.
  const joinedTileKeys = tiles.map(getVectorTileKey).join();
  const outlines = useMemo(() => decodeTiles(joinedTileKeys.split(',')), [joinedTileKeys]);

  const { getPoint } = createProjection(viewport);
  const layerStyles = {
    sea: { fillColor: water },
    land: { fillColor: land },
    lakes: { fillColor: water },
    lakeIslands: { fillColor: land },
    rivers: { stroke: { color: water, width: mapSize.river + (viewport.zoom - VECTOR_ZOOM) / 2 } },
  };
  return outlines
    .filter(({ northWest, southEast }) => {
      const min = getPoint(northWest);
      const max = getPoint(southEast);
      const isInView = max.x > 0 && max.y > 0 && min.x < viewport.width && min.y < viewport.height;
      return isInView && Math.max(max.x - min.x, max.y - min.y) >= MIN_SHAPE_POINTS;
    })
    .map(({ key, layer, coordinates }) => ({ key, coordinates, ...layerStyles[layer] }));
}

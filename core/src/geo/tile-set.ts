// The format of the bundled map: tools/map writes it and the app reads it.
import type { BoundingBox, Coordinate } from './coordinate';
import type { TileAddress } from './mercator';

export const TILE_SET_BOUNDS: BoundingBox = { south: 3, west: 70.4, north: 55.7, east: 137.8 };

/** Beijing, for a map that has nothing else to show. */
export const DEFAULT_MAP_CENTER: Coordinate = { lat: 39.907, lng: 116.397 };

export function clipToTileSet({ south, west, north, east }: BoundingBox): BoundingBox {
  return {
    south: Math.max(south, TILE_SET_BOUNDS.south),
    west: Math.max(west, TILE_SET_BOUNDS.west),
    north: Math.min(north, TILE_SET_BOUNDS.north),
    east: Math.min(east, TILE_SET_BOUNDS.east),
  };
}

export const MIN_RASTER_ZOOM = 5;
export const MAX_RASTER_ZOOM = 7;
export const RASTER_TILE_PIXELS = 512;

/** From this zoom on, water is drawn from vector tiles, which stay sharp when enlarged. */
export const VECTOR_ZOOM = 8;

/** Decimal places of the encoded polylines in a vector tile. */
export const VECTOR_PRECISION = 4;

/** In drawing order. A tile with no coast has neither `sea` nor `land`: the background is land. */
export const VECTOR_LAYERS = ['sea', 'land', 'lakes', 'lakeIslands', 'rivers'] as const;
export type VectorLayer = (typeof VECTOR_LAYERS)[number];

export type VectorTile = Partial<Record<VectorLayer, string[]>>;

export const getVectorTileKey = ({ x, y }: TileAddress) => `${x}/${y}`;

export type LabelRow = [zh: string, en: string, lat: number, lng: number];

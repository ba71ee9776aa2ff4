import polyline from '@googlemaps/polyline-codec';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { getBoundingBox } from '@hoverbook/core/geo/distance';
import { listTiles, type TileAddress, unprojectPoint } from '@hoverbook/core/geo/mercator';
import {
  getVectorTileKey,
  TILE_SET_BOUNDS,
  VECTOR_LAYERS,
  VECTOR_PRECISION,
  VECTOR_ZOOM,
  type VectorLayer,
  type VectorTile,
} from '@hoverbook/core/geo/tile-set';
import type { FeatureCollection } from 'geojson';
import GeoJsonTiles from 'geojson-vt';

type Line = [x: number, y: number][];

// A tile is EXTENT units wide, and a unit is about 30 m.
const EXTENT = 4096;
const BUFFER = 16;
const FINE_TOLERANCE = 2;
const COARSE_TOLERANCE = 24;
const FINE_RADIUS_KM = 40;

// The sea overlaps its neighbours to hide seams, but by less than the land that is drawn over it.
const SEA_START = -BUFFER / 2;
const SEA_END = EXTENT + BUFFER / 2;
const SEA_RING: Line = [
  [SEA_START, SEA_START],
  [SEA_END, SEA_START],
  [SEA_END, SEA_END],
  [SEA_START, SEA_END],
];

/** A ring that was clipped on every side keeps only points on the edge of the buffer. */
function coversTile(ring: Line): boolean {
  const isOnEdge = (value: number) => value === -BUFFER || value === EXTENT + BUFFER;
  const corners = new Set(ring.filter(point => point.every(isOnEdge)).map(String));
  return corners.size === 4 && ring.every(point => point.some(isOnEdge));
}

function encodeLine(line: Line, tile: TileAddress): string {
  const coordinates = line.map(([x, y]) =>
    unprojectPoint({ x: tile.x + x / EXTENT, y: tile.y + y / EXTENT }, 2 ** tile.zoom),
  );
  return polyline.encode(coordinates, VECTOR_PRECISION);
}

function createVectorTile(tileIndex: GeoJsonTiles, tile: TileAddress): VectorTile {
  const features = tileIndex.getTile(tile.zoom, tile.x, tile.y)?.features ?? [];
  const listLines = (layer: VectorLayer): Line[] =>
    layer === 'sea'
      ? [SEA_RING]
      : features.flatMap(feature =>
          feature.type !== 1 && feature.tags?.layer === layer ? feature.geometry : [],
        );
  const isInland = listLines('land').some(coversTile);
  const vectorTile: VectorTile = {};
  for (const layer of VECTOR_LAYERS) {
    if (isInland && (layer === 'sea' || layer === 'land')) continue;
    const lines = listLines(layer);
    if (lines.length > 0) vectorTile[layer] = lines.map(line => encodeLine(line, tile));
  }
  return vectorTile;
}

/** The non-empty vector tiles by "x/y". Those far from all `settlements` are simplified more. */
export function createVectorTiles(shorelines: FeatureCollection, settlements: Coordinate[]) {
  const createIndex = (tolerance: number) =>
    new GeoJsonTiles(shorelines, { extent: EXTENT, buffer: BUFFER, tolerance });
  const fineIndex = createIndex(FINE_TOLERANCE);
  const coarseIndex = createIndex(COARSE_TOLERANCE);
  const fineTileKeys = new Set(
    settlements
      .flatMap(settlement => listTiles(getBoundingBox(settlement, FINE_RADIUS_KM), VECTOR_ZOOM))
      .map(getVectorTileKey),
  );

  const vectorTiles: Record<string, VectorTile> = {};
  for (const tile of listTiles(TILE_SET_BOUNDS, VECTOR_ZOOM)) {
    const key = getVectorTileKey(tile);
    const vectorTile = createVectorTile(fineTileKeys.has(key) ? fineIndex : coarseIndex, tile);
    if (Object.keys(vectorTile).length > 0) vectorTiles[key] = vectorTile;
  }
  return vectorTiles;
}

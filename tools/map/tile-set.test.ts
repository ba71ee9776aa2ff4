import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import polyline from '@googlemaps/polyline-codec';
import { listTiles, projectCoordinate } from '@hoverbook/core/geo/mercator';
import {
  MAX_RASTER_ZOOM,
  RASTER_TILE_PIXELS,
  TILE_SET_BOUNDS,
  VECTOR_PRECISION,
  VECTOR_ZOOM,
} from '@hoverbook/core/geo/tile-set';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import vectorTiles from '../../mobile/assets/map/vector-tiles.json';

const MAP_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets/map');

const getTilePath = ({ zoom, x, y }) => `${MAP_DIRECTORY}/raster/map-tiles/${zoom}/${x}/${y}.png`;

const KNOWN_POINTS = [
  { name: 'central Beijing', lat: 39.91, lng: 116.4, isWater: false },
  { name: 'central Shenzhen', lat: 22.56, lng: 114.06, isWater: false },
  { name: 'Hainan Island', lat: 19, lng: 109.7, isWater: false },
  { name: 'the Yellow Sea', lat: 35, lng: 123, isWater: true },
  { name: 'Qinghai Lake', lat: 36.9, lng: 100.3, isWater: true },
];

test('the bundled map is at most 10 MB', () => {
  const totalBytes = readdirSync(MAP_DIRECTORY, { recursive: true })
    .map(name => statSync(path.join(MAP_DIRECTORY, name)).size)
    .reduce((total, sizeBytes) => total + sizeBytes);
  expect(totalBytes).toBeLessThanOrEqual(10_000_000);
});

test.each([5, 6, 7])('zoom %d has every raster tile within the bounds', zoom => {
  const tilePaths = listTiles(TILE_SET_BOUNDS, zoom).map(getTilePath);
  expect(tilePaths.filter(tilePath => !existsSync(tilePath))).toEqual([]);
});

test.each(KNOWN_POINTS)('the raster tiles classify $name as land or water', async point => {
  const { x, y } = projectCoordinate(point, 2 ** MAX_RASTER_ZOOM);
  const tilePath = getTilePath({ zoom: MAX_RASTER_ZOOM, x: Math.floor(x), y: Math.floor(y) });
  const alphas = await sharp(tilePath).ensureAlpha().extractChannel('alpha').raw().toBuffer();
  const [column, row] = [x, y].map(value => Math.floor((value % 1) * RASTER_TILE_PIXELS));
  expect(alphas[row * RASTER_TILE_PIXELS + column] > 0).toBe(point.isWater);
});

test.each(KNOWN_POINTS)('the vector tiles classify $name as land or water', point => {
  const { x, y } = projectCoordinate(point, 2 ** VECTOR_ZOOM);
  const tile = vectorTiles[`${Math.floor(x)}/${Math.floor(y)}`];
  const context = createCanvas(1, 1).getContext('2d');
  const isInLayer = layer =>
    (tile[layer] ?? [])
      .map(line => new Path2D(`M${polyline.decode(line, VECTOR_PRECISION).join('L')}Z`))
      .some(outline => context.isPointInPath(outline, point.lat, point.lng));
  expect(isInLayer('lakes') || (isInLayer('sea') && !isInLayer('land'))).toBe(point.isWater);
});

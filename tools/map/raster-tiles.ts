import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { listTiles } from '@hoverbook/core/geo/mercator';
import {
  MAX_RASTER_ZOOM,
  MIN_RASTER_ZOOM,
  RASTER_TILE_PIXELS,
  TILE_SET_BOUNDS,
} from '@hoverbook/core/geo/tile-set';
import { createCanvas } from '@napi-rs/canvas';
import GeoJsonTiles, { type LegacyFeature } from 'geojson-vt';
import type { FeatureCollection } from 'geojson';
import sharp from 'sharp';
import { MAP_COLORS, RASTER_WATER_COLOR } from '../../mobile/src/theme/mapColors';

const TILE_DIMENSIONS = { width: RASTER_TILE_PIXELS, height: RASTER_TILE_PIXELS };

/** RGBA pixels that are white where there is water and black where there is land. */
function drawWaterMask(features: LegacyFeature[], zoom: number): Uint8ClampedArray {
  const context = createCanvas(RASTER_TILE_PIXELS, RASTER_TILE_PIXELS).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, RASTER_TILE_PIXELS, RASTER_TILE_PIXELS);
  context.strokeStyle = 'white';
  context.lineJoin = 'round';
  for (const feature of features) {
    if (feature.type === 1) continue;
    context.beginPath();
    for (const line of feature.geometry) {
      line.forEach(([x, y], index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
    }
    if (feature.tags?.layer === 'rivers') {
      context.lineWidth = (feature.tags.isMajor ? 2 : 0.8) + (zoom - MIN_RASTER_ZOOM) * 0.4;
      context.stroke();
    } else {
      context.fillStyle = feature.tags?.layer === 'lakes' ? 'white' : 'black';
      context.fill();
    }
  }
  return context.getImageData(0, 0, RASTER_TILE_PIXELS, RASTER_TILE_PIXELS).data;
}

// Few enough levels for an exact palette, so that neighbouring tiles have the same colours.
const ALPHA_LEVEL_COUNT = 7;

async function writeWaterTile(mask: Uint8ClampedArray, filePath: string): Promise<void> {
  const { red, green, blue, alpha } = RASTER_WATER_COLOR;
  const pixels = Buffer.alloc(mask.length, Buffer.from([red, green, blue, 0]));
  for (let offset = 0; offset < mask.length; offset += 4) {
    const level = Math.round(((mask[offset] ?? 0) / 255) * ALPHA_LEVEL_COUNT);
    pixels[offset + 3] = Math.round((level / ALPHA_LEVEL_COUNT) * alpha * 255);
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  await sharp(pixels, { raw: { ...TILE_DIMENSIONS, channels: 4 } })
    .png({ colours: 16, dither: 0 })
    .toFile(filePath);
}

/** Writes translucent water tiles, which serve both themes, and one land tile for each theme. */
export async function writeRasterTiles(shorelines: FeatureCollection, outputDirectory: string) {
  await rm(outputDirectory, { recursive: true, force: true });
  const options = { extent: RASTER_TILE_PIXELS, buffer: 8, tolerance: 0.5 };
  const tileIndex = new GeoJsonTiles(shorelines, options);
  for (let zoom = MIN_RASTER_ZOOM; zoom <= MAX_RASTER_ZOOM; zoom++) {
    for (const { x, y } of listTiles(TILE_SET_BOUNDS, zoom)) {
      const mask = drawWaterMask(tileIndex.getTile(zoom, x, y)?.features ?? [], zoom);
      await writeWaterTile(mask, path.join(outputDirectory, `${zoom}/${x}/${y}.png`));
    }
  }
  for (const [scheme, { land }] of Object.entries(MAP_COLORS)) {
    await sharp({ create: { ...TILE_DIMENSIONS, channels: 3, background: land } })
      .png({ palette: true })
      .toFile(path.join(outputDirectory, `land-${scheme}.png`));
  }
}

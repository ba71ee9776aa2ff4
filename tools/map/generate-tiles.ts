// Writes the bundled map. Needs GMT with full-resolution GSHHG (Debian: gmt, gmt-gshhg-full).
import { fileURLToPath } from 'node:url';
import { readSettlements } from './gazetteer';
import { createLabels } from './labels';
import { writeRasterTiles } from './raster-tiles';
import { readShorelines } from './shorelines';
import { createVectorTiles } from './vector-tiles';
import { writeJsonFile } from './write-json-file';

const OUTPUT_URL = new URL('../../mobile/assets/map/', import.meta.url);

const shorelines = readShorelines();
const settlements = readSettlements();

await writeRasterTiles(shorelines, fileURLToPath(new URL('raster/map-tiles', OUTPUT_URL)));
await writeJsonFile(
  new URL('vector-tiles.json', OUTPUT_URL),
  createVectorTiles(shorelines, settlements),
);
await writeJsonFile(new URL('labels.json', OUTPUT_URL), createLabels(settlements));

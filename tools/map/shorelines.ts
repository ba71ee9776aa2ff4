import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import type { VectorLayer } from '@hoverbook/core/geo/tile-set';
import type { Feature, FeatureCollection, Position } from 'geojson';

// Wider than the tile set, so that the edges where shapes are cut and closed are never drawn.
const REGION_OPTION = '-R60/150/0/60';
const NORTHERN_CORNERS = [
  [150, 60],
  [60, 60],
];

// GSHHG's river classes 1 to 4 are permanent rivers, and 8 to 10 are canals.
const RIVER_CLASSES = [1, 2, 3, 4, 8, 9, 10];

function runGmt(parameters: string[], input?: string): string {
  return execFileSync('gmt', [...parameters, '--GMT_HISTORY=false'], {
    input,
    cwd: tmpdir(),
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
}

/** GSHHG stores its lines cut into bins, which `gmt connect` joins again. */
function readLines(featureOption: string): Position[][] {
  const segments = runGmt(['coast', REGION_OPTION, '-Df', '-M', featureOption]);
  return runGmt(['connect', '-T0.0001'], segments)
    .split(/^>.*\n/m)
    .map(segment => segment.split('\n').filter(row => /^\d/.test(row)))
    .filter(rows => rows.length > 1)
    .map(rows => rows.map(row => row.split('\t').map(Number)));
}

function readPolygons(layer: VectorLayer, shoreLevel: number): Feature[] {
  return readLines(`-W${shoreLevel}/`).map(line => {
    // Asia's coast enters at the region's west edge and leaves at its east edge.
    const isContinent = line[0]?.[0] === 60 && line.at(-1)?.[0] === 150;
    const ring = [...line, ...(isContinent ? NORTHERN_CORNERS : []), ...line.slice(0, 1)];
    return {
      type: 'Feature',
      properties: { layer },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
}

function readRivers(riverClass: number): Feature[] {
  return readLines(`-I${riverClass}`).map(coordinates => ({
    type: 'Feature',
    properties: { layer: 'rivers', isMajor: riverClass <= 2 },
    geometry: { type: 'LineString', coordinates },
  }));
}

/** GSHHG's shores and rivers at full resolution, in drawing order. Borders are never read. */
export function readShorelines(): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...readPolygons('land', 1),
      ...readPolygons('lakes', 2),
      ...readPolygons('lakeIslands', 3),
      ...RIVER_CLASSES.flatMap(readRivers),
    ],
  };
}

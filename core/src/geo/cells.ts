import geohash from 'ngeohash';
import * as z from 'zod';
import type { Coordinate } from './coordinate';

const CELL_PRECISION = 6;

/** A geohash6 cell, at most 1.2 km by 0.6 km. */
export const cellSchema = z.string().regex(/^[0-9b-hjkmnp-z]{6}$/);

export function getCell({ lat, lng }: Coordinate): string {
  return geohash.encode(lat, lng, CELL_PRECISION);
}

export function getCellCenter(cell: string): Coordinate {
  const { latitude, longitude } = geohash.decode(cell);
  return { lat: latitude, lng: longitude };
}

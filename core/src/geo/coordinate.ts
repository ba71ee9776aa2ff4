import * as z from 'zod';

/** Degrees in WGS-84, unless a `Datum` beside the value says otherwise. */
export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const CHINA_BOUNDS: BoundingBox = { south: 3, west: 73, north: 54, east: 135.5 };

export function isInsideBox({ lat, lng }: Coordinate, box: BoundingBox): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}

/** Rounds to six decimals, about 10 cm. */
export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Latitude first, to about a metre: "22.54310, 114.05790". */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

import { createCanvasContext } from '../canvas';
import type { Size } from '../formats';

export type BackdropColors = [center: string, edge: string];

/** A mid-light blue-grey: white and black aircraft both stand out, on light and dark cards. */
export const CATALOG_BACKDROP: BackdropColors = ['#dde4ed', '#b0bdcf'];

export function drawBackdrop(
  { width, height }: Size,
  [center, edge]: BackdropColors,
): HTMLCanvasElement {
  const context = createCanvasContext(width, height);
  const [x, y] = [width / 2, height * 0.58];
  const gradient = context.createRadialGradient(x, y, 0, x, y, width * 0.72);
  gradient.addColorStop(0.08, center);
  gradient.addColorStop(1, edge);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  return context.canvas;
}

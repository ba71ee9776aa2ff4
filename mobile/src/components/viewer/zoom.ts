import { clampNumber } from '@hoverbook/core/common/numbers';

const MAX_SCALE = 4;

interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** `x` and `y` translate the picture after it is scaled about the viewport's center. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function getCentroid(points: Point[], axis: keyof Point): number {
  return points.reduce((sum, point) => sum + point[axis], 0) / points.length;
}

/** The distance between the first two points. One point gives 1, which leaves the scale unchanged. */
function getSpan([first, second]: Point[]): number {
  return first && second ? Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) : 1;
}

/** Keeps the point under the fingers there as they move, without uncovering the viewport's edge. */
export function applyTouchMove(zoom: Zoom, from: Point[], to: Point[], viewport: Viewport): Zoom {
  if (from.length !== to.length || to.length === 0) return zoom;
  const scale = clampNumber((zoom.scale * getSpan(to)) / getSpan(from), 1, MAX_SCALE);

  function getOffset(axis: keyof Point, viewportLength: number): number {
    const center = viewportLength / 2;
    const anchor = (getCentroid(from, axis) - center - zoom[axis]) / zoom.scale;
    const maxOffset = center * (scale - 1);
    return clampNumber(getCentroid(to, axis) - center - anchor * scale, -maxOffset, maxOffset);
  }

  return { scale, x: getOffset('x', viewport.width), y: getOffset('y', viewport.height) };
}

import { toRadians } from '@hoverbook/core/common/angles';

/** In SVG coordinates, with `degrees` clockwise from the top. */
export function getPolarPoint(radius: number, degrees: number) {
  const radians = toRadians(degrees);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** A sector that points up from the origin and spans `halfAngleDegrees` on each side. */
export function createSectorPath(radius: number, halfAngleDegrees: number): string {
  const { x, y } = getPolarPoint(radius, halfAngleDegrees);
  return `M0 0L${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}Z`;
}

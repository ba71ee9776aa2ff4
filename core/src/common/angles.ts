/** Maps any angle to the range from 0 (inclusive) to 360 (exclusive). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Three digits, as pilots write it: 045°. */
export function formatBearing(degrees: number): string {
  return `${String(normalizeDegrees(Math.round(degrees))).padStart(3, '0')}°`;
}

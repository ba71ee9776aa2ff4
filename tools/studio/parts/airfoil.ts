import { Vector2 } from 'three';
import { divideRange } from './hull';
import { FULL_TURN } from './primitives';

/** A cambered airfoil of unit chord, counter-clockwise, with its leading edge at x = 0.5. */
export function createAirfoil(thickness: number): Vector2[] {
  return divideRange([0, FULL_TURN], 24)
    .slice(1)
    .map(angle => {
      const x = Math.cos(angle) / 2;
      const camber = (0.25 - x * x) * 0.2;
      return new Vector2(x, camber + Math.sin(angle) * thickness * (0.45 + 0.6 * x));
    });
}

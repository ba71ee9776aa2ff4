import type { Group } from 'three';
import { BLACK_PLASTIC, createGloss, createPlastic, RUBBER, STEEL } from './materials';
import {
  createBentTube,
  createBox,
  createGroup,
  createPair,
  createRod,
  createSeries,
  interpolatePoint,
  type Point,
  setPose,
} from './primitives';

/** A shrink-wrapped pack with straps and power leads, centred on `position`. */
export function createStrappedBattery(size: Point, labelColor: string, position: Point): Group {
  const [width, height, length] = size;
  const createLead = (side: number) => {
    const x = side * 0.014;
    const corners: Point[] = [
      [x, height * 0.25, -length * 0.48],
      [x, height * 0.35, -length * 0.5 - 0.12],
      [x, -height * 0.5, -length * 0.5 - 0.08],
    ];
    return createBentTube(corners, 0.011, createPlastic(side > 0 ? '#d8322b' : '#17181b'));
  };
  const battery = createGroup(
    createBox(size, height * 0.16, createGloss('#1d1f24')),
    createBox(
      [width + 0.004, height + 0.004, length * 0.76],
      height * 0.16,
      createGloss(labelColor),
    ),
    createBox([width + 0.008, height * 0.3, length * 0.24], 0.002, createPlastic('#f1f2f4')),
    createPair(end =>
      createBox([width + 0.02, height + 0.024, length * 0.14], 0.02, RUBBER, [
        0,
        -0.002,
        end * length * 0.22,
      ]),
    ),
    createPair(createLead),
    createBox([0.062, 0.05, 0.034], 0.008, createPlastic('#f2c21b'), [
      0,
      -height * 0.55,
      -length * 0.5 - 0.08,
    ]),
  );
  return setPose(battery, position);
}

export function createAntenna(base: Point, tip: Point, color: string): Group {
  return createGroup(
    createRod(base, tip, 0.008, RUBBER),
    createRod(base, interpolatePoint(base, tip, 0.3), 0.017, createPlastic(color)),
    createRod(interpolatePoint(base, tip, 0.8), tip, 0.026, createPlastic(color)),
  );
}

/** Stacked circuit boards, `size` wide, standing on `position`. */
export function createBoardStack(size: number, boardCount: number, position: Point): Group {
  const stack = createSeries(boardCount, index =>
    createGroup(
      createBox([size, 0.01, size], 0.004, createGloss('#14407a'), [0, index * 0.036, 0]),
      createBox([size * 0.4, 0.014, size * 0.4], 0.002, BLACK_PLASTIC, [
        0,
        index * 0.036 + 0.01,
        0,
      ]),
      createBox([size * 1.01, 0.014, size * 0.22], 0.004, STEEL, [
        0,
        index * 0.036 + 0.009,
        size * 0.3,
      ]),
    ),
  );
  return setPose(stack, position);
}

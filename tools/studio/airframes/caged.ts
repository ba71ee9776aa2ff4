import type { Group } from 'three';
import { CAMERAS, createCamera } from '../parts/gimbal';
import { BLACK_GLASS, createLamp, createMetal, createPlastic, GUNMETAL } from '../parts/materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createPair,
  createPlate,
  createRod,
  createRoundedRectangle,
  createSeries,
  type Point,
  setPose,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

export interface CagedDesign {
  color: string;
  cageColor: string;
  accentColor: string;
  cameraWidth: number;
}

const CAGE_SIZE = 0.6;
const ROTOR = {
  radius: 0.26,
  motorRadius: 0.045,
  bladeCount: 3,
  chordRatio: 0.3,
  color: '#6a6f78',
};

function createCage(color: string, position: Point): Group {
  const material = createPlastic(color);
  const outline = createRoundedRectangle([CAGE_SIZE, CAGE_SIZE], 0.12);
  outline.holes.push(createRoundedRectangle([CAGE_SIZE - 0.03, CAGE_SIZE - 0.03], 0.11));
  const halfSize = CAGE_SIZE / 2 - 0.005;
  const mesh = createSeries(6, index => {
    const offset = (index - 2.5) * 0.082;
    return createGroup(
      createRod([-halfSize, 0.095, offset], [halfSize, 0.095, offset], 0.005, material),
      createRod([offset, -0.01, -halfSize], [offset, -0.01, halfSize], 0.005, material),
    );
  });
  const posts = createPair(side =>
    createPair(end =>
      createGroup(
        createBox([0.024, 0.1, 0.05], 0.008, material, [side * halfSize, 0.04, end * 0.14]),
        createBox([0.05, 0.1, 0.024], 0.008, material, [side * 0.14, 0.04, end * halfSize]),
      ),
    ),
  );
  const cage = createGroup(
    createPlate(outline, 0.03, material, [0, 0.09, 0]),
    createPlate(outline, 0.03, material, [0, -0.005, 0]),
    createRod([0, 0.095, -halfSize], [0, 0.095, halfSize], 0.008, material),
    mesh,
    posts,
  );
  return createGroup(setPose(cage, position), createRotor(ROTOR, position));
}

/** A follow-me camera whose two cages fold around its spine like a book. */
export function createCagedAirframe({
  color,
  cageColor,
  accentColor,
  cameraWidth,
}: CagedDesign): Group {
  return createGroup(
    createBox([0.28, 0.19, 1.2], 0.05, createPlastic(color), [0, 0.05, 0]),
    createBox([0.18, 0.012, 0.26], 0.006, BLACK_GLASS, [0, 0.143, 0.24]),
    createBox([0.09, 0.004, 0.02], 0.002, createLamp('#8fe8ff'), [0, 0.149, 0.24]),
    createCylinder(0.05, 0.016, createMetal(accentColor), [0, 0.146, -0.02]),
    createBox([0.22, 0.02, 0.42], 0.01, createPlastic(cageColor), [0, 0.141, -0.33]),
    createCamera({ ...CAMERAS.single, trimColor: accentColor }, cameraWidth, [0, 0.05, 0.62]),
    createPair(side =>
      createRod([side * 0.145, 0.1, -0.4], [side * 0.145, 0.1, 0.4], 0.018, GUNMETAL),
    ),
    createPair(side => createPair(end => createCage(cageColor, [side * 0.45, 0, end * 0.295]))),
  );
}

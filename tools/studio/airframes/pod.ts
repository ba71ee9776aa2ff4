import type { Group } from 'three';
import { CAMERAS, createCamera } from '../parts/gimbal';
import { createStrut, Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import { BLACK_PLASTIC, createGloss, createLamp, createPlastic, RUBBER } from '../parts/materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createPair,
  createRod,
  interpolatePoint,
  type Point,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

const BODY_SECTIONS: Section[] = [
  [-0.4, 0.13, 0, 0.3],
  [-0.2, 0.19, -0.06, 0.44],
  [0.08, 0.21, -0.06, 0.47],
  [0.3, 0.18, -0.02, 0.38],
  [0.44, 0.13, 0.02, 0.28],
];
const ROTOR = {
  radius: 0.36,
  motorRadius: 0.066,
  bladeCount: 3,
  chordRatio: 0.27,
  color: '#565a62',
};
const SHELL = createPlastic('#5b5f66');

function createArm(side: number, end: number): Group {
  const [x, y, z] = [side * 0.56, 0.1, end * 0.42];
  const root: Point = [side * 0.14, y, end * 0.14];
  const tip: Point = [x, y, z];
  const lightStrip = createRod(
    interpolatePoint(root, tip, 0.35),
    interpolatePoint(root, tip, 0.8),
    0.008,
    createLamp('#4fe3ff'),
  );
  lightStrip.position.y += 0.032;
  return createGroup(
    createStrut(root, tip, [0.14, 0.08], 0.6, SHELL),
    lightStrip,
    createCylinder(0.072, 0.055, SHELL, tip),
    createStrut(tip, [x, -0.1, z * 1.05], [0.06, 0.08], 0.4, SHELL),
    createRotor(ROTOR, [x, y + 0.028, z]),
  );
}

/** A ready-made FPV aircraft with a tall, helmet-shaped canopy. */
export function createPodAirframe(): Group {
  const hull = new Hull(BODY_SECTIONS, SHELL, { roundness: 1, endRadius: 0.07 });
  hull.addPanel([-0.24, 0.42], [-0.45, 0.45], createGloss('#14171d'));
  hull.addVents([-0.05, 0.16], [0.5, 0.57], 5, RUBBER);
  return createGroup(
    hull.group,
    createCamera(CAMERAS.ball, 0.18, [0, 0.19, 0.41]),
    createPair(side => createLens(0.018, [side * 0.06, 0.07, 0.432])),
    createBox([0.24, 0.26, 0.3], 0.04, BLACK_PLASTIC, [0, 0.06, -0.34]),
    createPair(side => createPair(end => createArm(side, end))),
  );
}

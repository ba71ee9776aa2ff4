import type { Group } from 'three';
import { CAMERAS, createHangingGimbal } from '../parts/gimbal';
import { createStrut, Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import {
  BLACK_GLASS,
  BLACK_PLASTIC,
  CARBON_TUBE,
  createLamp,
  createPlastic,
  GUNMETAL,
  RUBBER,
} from '../parts/materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createPair,
  createRod,
  createSphere,
  type Point,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

export interface CinemaDesign {
  color: string;
  /** The height of the booms, which rise in flight to clear the camera's view. */
  boomHeight: number;
  cameraWidth: number;
  tipColor: string;
}

const BODY_SECTIONS: Section[] = [
  [-0.62, 0.05, 0.12, 0.22],
  [-0.4, 0.15, -0.02, 0.28],
  [-0.05, 0.18, -0.06, 0.32],
  [0.25, 0.16, 0, 0.27],
  [0.5, 0.13, 0.02, 0.19],
  [0.64, 0.09, 0.02, 0.13],
];

function createBoom({ boomHeight: y, tipColor, color }: CinemaDesign, side: number): Group {
  const x = side * 0.68;
  const createMotorPod = (end: number) => {
    const z = end * 0.56;
    const foot: Point = [x * 1.07, y - 0.42, z * 1.1];
    return createGroup(
      createCylinder(0.066, 0.1, createPlastic(color), [x, y, z]),
      createCylinder(0.067, 0.014, createLamp(end > 0 ? '#ff5a4d' : '#4be38b'), [x, y - 0.02, z]),
      createStrut([x, y, z], foot, [0.06, 0.075], 0.4, BLACK_PLASTIC),
      createSphere(0.02, RUBBER, foot),
      createRotor(
        { radius: 0.48, motorRadius: 0.06, chordRatio: 0.19, tipColor, motorColor: '#6a6d73' },
        [x, y + 0.05, z],
      ),
    );
  };
  return createGroup(
    createRod([side * 0.1, 0.1, 0], [x, y, 0], 0.036, CARBON_TUBE),
    createRod([side * 0.1, 0.03, 0.05], [x, y - 0.05, 0.05], 0.011, GUNMETAL),
    createRod([side * 0.17, 0.11, -0.09], [side * 0.17, 0.11, 0.09], 0.06, GUNMETAL),
    createRod([x, y, -0.56], [x, y, 0.56], 0.031, CARBON_TUBE),
    createBox([0.095, 0.11, 0.18], 0.035, BLACK_PLASTIC, [x, y - 0.008, 0]),
    createPair(createMotorPod),
  );
}

export function createCinemaAirframe(design: CinemaDesign): Group {
  const hull = new Hull(BODY_SECTIONS, createPlastic(design.color), { roundness: 0.65 });
  hull.addPanelPair([-0.58, 0.6], [0.52, 1], BLACK_PLASTIC);
  hull.addPanel([0.47, 0.635], [-0.52, 0.52], BLACK_GLASS);
  hull.addPanelPair([-0.46, -0.12], [0.14, 0.46], BLACK_PLASTIC);
  hull.addVents([0.16, 0.34], [0.26, 0.35], 6, RUBBER);
  return createGroup(
    hull.group,
    createLens(0.03, [0, 0.075, 0.642]),
    createHangingGimbal({ ...CAMERAS.barrel, trimColor: design.tipColor }, design.cameraWidth, [
      0,
      0.02 - design.cameraWidth * 1.2,
      0.54,
    ]),
    createPair(side => createBoom(design, side)),
  );
}

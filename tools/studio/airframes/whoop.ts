import type { Group } from 'three';
import { createDuct } from '../parts/duct';
import { createAntenna, createBoardStack, createStrappedBattery } from '../parts/fpv-gear';
import { CAMERAS, createCamera } from '../parts/gimbal';
import { Hull, type Section } from '../parts/hull';
import {
  CARBON_PLATE,
  createGloss,
  createPlastic,
  createTranslucent,
  GUNMETAL,
  RUBBER,
  STEEL,
} from '../parts/materials';
import {
  createBox,
  createExtrusion,
  createGroup,
  createPair,
  createPlate,
  createRing,
  createRod,
  createRoundedRectangle,
  type Point,
  QUARTER_TURN,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

export interface WhoopDesign {
  /** A `tiny` whoop has a moulded canopy; a `cine` whoop has a carbon deck and an HD camera. */
  size: 'tiny' | 'cine';
  ductColor: string;
  bumperColor?: string;
  accentColor: string;
  propellerColor: string;
  hasTopBattery?: boolean;
}

const DUCT_RADIUS = 0.29;
const MOTOR_OFFSET = 0.345;

function createCanopy(color: string): Group {
  const sections: Section[] = [
    [-0.24, 0.04, 0.08, 0.14],
    [-0.05, 0.12, 0.07, 0.29],
    [0.1, 0.12, 0.07, 0.34],
    [0.19, 0.1, 0.09, 0.3],
  ];
  const hull = new Hull(sections, createGloss(color), { roundness: 0.8 });
  hull.addVents([-0.06, 0.06], [0.42, 0.54], 3, RUBBER);
  return createGroup(
    hull.group,
    createCamera(CAMERAS.barrel, 0.15, [0, 0.21, 0.15]).rotateX(-0.3),
    createRod([0, 0.14, -0.18], [0, 0.44, -0.34], 0.007, RUBBER),
  );
}

function createDeck(accentColor: string): Group {
  return createGroup(
    createPlate(createRoundedRectangle([0.22, 0.86], 0.06), 0.018, CARBON_PLATE, [0, 0.15, 0]),
    createBox([0.2, 0.09, 0.24], 0.015, GUNMETAL, [0, 0.2, -0.05]),
    createCamera(CAMERAS.single, 0.18, [0, 0.25, 0.38]).rotateX(-0.15),
    createPair(side =>
      createExtrusion(
        createRoundedRectangle([0.22, 0.18], 0.07),
        0.024,
        createPlastic(accentColor),
        [side * 0.108, 0.24, 0.33],
      ).rotateY(QUARTER_TURN),
    ),
    createPair(side =>
      createAntenna([side * 0.05, 0.15, -0.38], [side * 0.12, 0.44, -0.54], accentColor),
    ),
  );
}

export function createWhoopAirframe(design: WhoopDesign): Group {
  const isTiny = design.size === 'tiny';
  const material = isTiny ? createTranslucent(design.ductColor) : createPlastic(design.ductColor);
  const rotor = {
    radius: DUCT_RADIUS * 0.95,
    motorRadius: 0.058,
    bladeCount: 3,
    chordRatio: 0.42,
    color: design.propellerColor,
    motorColor: design.accentColor,
    isTranslucent: true,
  };
  const createCorner = (side: number, end: number) => {
    const [x, z] = [side * MOTOR_OFFSET, end * MOTOR_OFFSET * 0.93];
    const position: Point = [x, 0, z];
    const corner = createGroup(
      createDuct(DUCT_RADIUS, isTiny ? 0.08 : 0.14, material, position),
      createRod([0, -0.015, 0], [x, -0.015, z], 0.016, material),
      createRotor(rotor, position),
    );
    if (design.bumperColor)
      corner.add(
        createRing(DUCT_RADIUS + 0.022, 0.014, createPlastic(design.bumperColor), [x, 0.06, z]),
      );
    return corner;
  };
  return createGroup(
    createPair(side => createPair(end => createCorner(side, end))),
    createBoardStack(0.22, 2, [0, 0.03, 0]),
    isTiny ? createCanopy(design.accentColor) : createDeck(design.accentColor),
    design.hasTopBattery
      ? createStrappedBattery([0.2, 0.16, 0.42], design.accentColor, [0, 0.32, -0.06])
      : createBox([0.13, 0.08, 0.7], 0.02, STEEL, [0, -0.06, 0]),
  );
}

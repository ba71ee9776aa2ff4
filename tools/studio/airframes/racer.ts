import type { Group } from 'three';
import { createAntenna, createBoardStack, createStrappedBattery } from '../parts/fpv-gear';
import { CAMERAS, createCamera } from '../parts/gimbal';
import { Hull, type Section } from '../parts/hull';
import {
  BLACK_GLASS,
  BLACK_PLASTIC,
  CARBON_PLATE,
  createGloss,
  createLamp,
  createMetal,
  createPlastic,
} from '../parts/materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createPair,
  createPlate,
  createRoundedRectangle,
  createSeries,
  type Point2,
  setPose,
} from '../parts/primitives';
import { createInvertedRotor, createRotor, type RotorDesign } from '../parts/rotor';

export interface RacerDesign {
  accentColor: string;
  propellerColor: string;
  /** `[x, z]` of the motors on one side. */
  frontMotor: Point2;
  rearMotor: Point2;
  load: 'sidePanels' | 'actionCamera' | 'raceCanopy' | 'cinemaCamera';
  isCoaxial?: boolean;
}

const DECK_Y = 0.14;

function createArm(design: RacerDesign, [motorX, z]: Point2, side: number): Group {
  const x = side * motorX;
  const rotor: RotorDesign = {
    radius: 0.35,
    motorRadius: 0.068,
    bladeCount: 3,
    chordRatio: 0.29,
    color: design.propellerColor,
    motorColor: '#6a6d73',
    isTranslucent: true,
  };
  const outline = createRoundedRectangle([0.07, Math.hypot(x, z) + 0.1], 0.03);
  const arm = createGroup(
    createPlate(outline, 0.032, CARBON_PLATE, [x / 2, 0, z / 2]).rotateY(Math.atan2(x, z)),
    createCylinder(0.082, 0.042, createPlastic(design.accentColor), [x, 0, z]),
    createRotor(rotor, [x, 0.022, z]),
  );
  if (design.isCoaxial) arm.add(createInvertedRotor(rotor, [x, -0.022, z], 1));
  return arm;
}

function createFrame({ accentColor, load }: RacerDesign): Group {
  const length = load === 'raceCanopy' ? 0.52 : 0.8;
  const outline = createRoundedRectangle([0.21, length], 0.05);
  const createStandoff = (side: number, index: number) =>
    createCylinder(0.013, DECK_Y + 0.03, createMetal(accentColor), [
      side * 0.085,
      DECK_Y / 2,
      (index / 3 - 0.5) * (length - 0.08),
    ]);
  return createGroup(
    createPlate(outline, 0.02, CARBON_PLATE, [0, 0.015, 0]),
    createPlate(outline, 0.016, CARBON_PLATE, [0, DECK_Y, 0]),
    createPair(side => createSeries(4, index => createStandoff(side, index))),
    createBoardStack(0.17, 3, [0, 0.04, 0]),
    createCamera(CAMERAS.barrel, 0.115, [0, 0.078, length / 2 - 0.02]).rotateX(-0.25),
    createPair(side =>
      createBox([0.022, 0.13, 0.15], 0.01, createPlastic(accentColor), [
        side * 0.078,
        0.076,
        length / 2 - 0.03,
      ]),
    ),
    createPair(side =>
      createAntenna(
        [side * 0.04, 0.1, 0.03 - length / 2],
        [side * 0.15, 0.36, -0.2 - length / 2],
        accentColor,
      ),
    ),
  );
}

function createRaceCanopy(color: string): Group {
  const sections: Section[] = [
    [-0.3, 0.03, 0.1, 0.17],
    [-0.1, 0.11, 0.06, 0.27],
    [0.12, 0.12, 0.06, 0.27],
    [0.3, 0.08, 0.14, 0.19],
  ];
  const hull = new Hull(sections, createGloss(color), { roundness: 0.4, endRadius: 0.015 });
  hull.addPanel([-0.28, 0.28], [-0.08, 0.08], createGloss('#f4f5f7'));
  hull.addVents([-0.05, 0.1], [0.3, 0.46], 4, BLACK_PLASTIC);
  return hull.group;
}

function createLoad({ load, accentColor }: RacerDesign): Group {
  switch (load) {
    case 'sidePanels':
      return createGroup(
        createStrappedBattery([0.2, 0.19, 0.42], accentColor, [0, DECK_Y + 0.11, -0.04]),
        createBox([0.215, 0.11, 0.56], 0.03, BLACK_GLASS, [0, 0.078, -0.02]),
        createBox([0.222, 0.014, 0.46], 0.004, createLamp('#4fe3ff'), [0, 0.085, -0.02]),
      );
    case 'actionCamera': {
      const actionCamera = createGroup(
        createBox([0.32, 0.24, 0.14], 0.04, createPlastic(accentColor)),
        createBox([0.28, 0.2, 0.15], 0.025, BLACK_PLASTIC),
        createBox([0.11, 0.11, 0.156], 0.01, BLACK_GLASS, [-0.07, 0.02, 0]),
        createCamera(CAMERAS.single, 0.135, [0.072, 0.036, 0.06]),
      );
      return createGroup(
        createStrappedBattery([0.19, 0.18, 0.38], '#474c56', [0, DECK_Y + 0.1, -0.13]),
        setPose(actionCamera, [0, DECK_Y + 0.13, 0.25], [-0.3, 0, 0]),
      );
    }
    case 'raceCanopy':
      return createGroup(
        createRaceCanopy(accentColor),
        createStrappedBattery([0.19, 0.15, 0.4], '#474c56', [0, -0.1, 0]),
      );
    case 'cinemaCamera':
      return createGroup(
        createPlate(createRoundedRectangle([0.34, 0.5], 0.05), 0.018, CARBON_PLATE, [
          0,
          DECK_Y + 0.03,
          0.06,
        ]),
        createCamera({ ...CAMERAS.barrel, trimColor: accentColor }, 0.3, [0, DECK_Y + 0.18, 0.13]),
        createBox([0.25, 0.22, 0.2], 0.03, BLACK_PLASTIC, [0, DECK_Y + 0.16, -0.06]),
        createBox([0.06, 0.04, 0.3], 0.012, createMetal(accentColor), [0, DECK_Y + 0.33, 0.06]),
        createStrappedBattery([0.26, 0.17, 0.56], '#474c56', [0, -0.11, 0]),
      );
  }
}

export function createRacerAirframe(design: RacerDesign): Group {
  return createGroup(
    createFrame(design),
    createLoad(design),
    createPair(side => createArm(design, design.frontMotor, side)),
    createPair(side => createArm(design, design.rearMotor, side)),
  );
}

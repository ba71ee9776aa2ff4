import type { Group } from 'three';
import { Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import {
  BLACK_GLASS,
  BLACK_PLASTIC,
  createGloss,
  createLamp,
  createPlastic,
  GUNMETAL,
  RUBBER,
  STEEL,
} from '../parts/materials';
import {
  createBentTube,
  createBox,
  createCylinder,
  createGroup,
  createLathe,
  createPair,
  createRod,
  createSeries,
  createSphere,
  type Point,
  setPose,
} from '../parts/primitives';
import {
  createHoopLegs,
  createTubeArms,
  getMotorPosition,
  type TubeArmsDesign,
} from '../parts/tube-frame';

interface HeavyLiftDesign {
  color: string;
  accentColor: string;
  arms: TubeArmsDesign;
}

export interface SprayerDesign extends HeavyLiftDesign {
  tankWidth: number;
  tankDepth: number;
  /** How far the tank's neck stands above the deck. */
  neckHeight: number;
}

export interface CargoDesign extends HeavyLiftDesign {
  load: 'case' | 'winch';
}

const BODY_SECTIONS: Section[] = [
  [-0.46, 0.2, -0.07, 0.07],
  [-0.3, 0.28, -0.08, 0.09],
  [0.2, 0.28, -0.08, 0.11],
  [0.34, 0.23, -0.09, 0.14],
  [0.58, 0.14, -0.08, 0.04],
];
const TANK = createPlastic('#f6f5ee');

function createPlatform({ color, accentColor, arms }: HeavyLiftDesign): Group {
  const hull = new Hull(BODY_SECTIONS, createGloss(color), { roundness: 0.5 });
  hull.addPanelPair([-0.44, 0.56], [0.54, 1], BLACK_PLASTIC);
  hull.addPanelPair([0.24, 0.54], [0.24, 0.31], createGloss(accentColor));
  hull.addVents([0.38, 0.48], [0, 0.11], 4, RUBBER);
  return createGroup(
    hull.group,
    createBox([0.22, 0.06, 0.03], 0.014, BLACK_GLASS, [0, -0.02, 0.572]),
    createLens(0.02, [0, -0.02, 0.588]),
    createPair(side =>
      createBox([0.05, 0.026, 0.01], 0.004, createLamp('#fffbe8'), [side * 0.07, -0.02, 0.586]),
    ),
    createTubeArms(arms),
  );
}

function createPlugInBattery(position: Point): Group {
  const handle: Point[] = [
    [-0.07, 0.1, 0],
    [-0.07, 0.18, 0],
    [0.07, 0.18, 0],
    [0.07, 0.1, 0],
  ];
  const battery = createGroup(
    createBox([0.22, 0.24, 0.2], 0.025, createPlastic('#3b3e45')),
    createSeries(4, index =>
      createBox([0.228, 0.01, 0.208], 0.004, RUBBER, [0, index * 0.035 - 0.04, 0]),
    ),
    createBox([0.08, 0.006, 0.014], 0.002, createLamp('#52f09a'), [0, 0.12, 0.06]),
    createBentTube(handle, 0.012, BLACK_PLASTIC),
  );
  return setPose(battery, position);
}

function createNozzle([motorX, motorY, motorZ]: Point, color: string): Group {
  const nozzle = createGroup(
    createRod([0, 0, 0], [0, -0.3, 0], 0.013, BLACK_PLASTIC),
    createCylinder(0.036, 0.1, BLACK_PLASTIC, [0, -0.3, 0]),
    createLathe(
      [
        [0, 0],
        [0.062, 0],
        [0.062, 0.012],
        [0.03, 0.04],
      ],
      createPlastic(color),
      [0, -0.385, 0],
    ),
  );
  return setPose(nozzle, [motorX, motorY, motorZ]);
}

function createTank({ tankWidth, tankDepth, neckHeight, accentColor }: SprayerDesign): Group {
  const halfWidth = tankWidth / 2;
  const sections: Section[] = [
    [-0.34, halfWidth * 0.85, -tankDepth * 0.7, -0.05],
    [-0.12, halfWidth, -tankDepth, -0.02],
    [0.2, halfWidth, -tankDepth, -0.02],
    [0.42, halfWidth * 0.82, -tankDepth * 0.74, -0.08],
  ];
  const hull = new Hull(sections, TANK, { endRadius: 0.07 });
  hull.addVents([-0.16, 0.2], [0.43, 0.6], 4, createPlastic('#dcdcd2'));
  return createGroup(
    hull.group,
    createBox([tankWidth * 0.66, neckHeight * 2, 0.36], 0.07, TANK, [0, 0.09, 0.04]),
    createCylinder(0.085, 0.06, createPlastic(accentColor), [0, neckHeight + 0.11, 0.05]),
    createBox([0.14, 0.03, 0.026], 0.01, createPlastic(accentColor), [0, neckHeight + 0.148, 0.05]),
    createPair(side => createCylinder(0.05, 0.09, GUNMETAL, [side * 0.08, -tankDepth - 0.02, 0])),
  );
}

export function createSprayerAirframe(design: SprayerDesign): Group {
  const { arms, accentColor } = design;
  return createGroup(
    createPlatform(design),
    createTank(design),
    createPlugInBattery([0, design.neckHeight - 0.02, -0.27]),
    createPair(side => createCylinder(0.032, 0.12, TANK, [side * 0.19, 0.15, 0.28])),
    createHoopLegs(design.tankDepth + 0.12, design.tankWidth / 2 + 0.13),
    createSeries(arms.count, index => createNozzle(getMotorPosition(arms, index), accentColor)),
  );
}

function createCargoCase(accentColor: string): Group {
  const shell = createPlastic('#c9cdd3');
  return createGroup(
    createBox([0.6, 0.42, 0.8], 0.04, shell, [0, -0.37, 0.03]),
    createBox([0.63, 0.07, 0.83], 0.025, createPlastic('#3b3e45'), [0, -0.19, 0.03]),
    createSeries(3, index =>
      createBox([0.616, 0.022, 0.816], 0.01, shell, [0, -0.32 - index * 0.09, 0.03]),
    ),
    createPair(side =>
      createBox([0.055, 0.45, 0.84], 0.02, createPlastic(accentColor), [side * 0.17, -0.365, 0.03]),
    ),
    createPair(side => createBox([0.07, 0.07, 0.02], 0.008, STEEL, [side * 0.17, -0.27, 0.452])),
  );
}

function createWinch(accentColor: string): Group {
  const hook: Point[] = [
    [0, -0.52, 0.2],
    [0, -0.58, 0.2],
    [-0.06, -0.63, 0.2],
    [0, -0.7, 0.2],
    [0.06, -0.62, 0.2],
  ];
  return createGroup(
    createBox([0.36, 0.16, 0.44], 0.04, BLACK_PLASTIC, [0, -0.15, 0.06]),
    createRod([-0.11, -0.23, 0.2], [0.11, -0.23, 0.2], 0.075, STEEL),
    createPair(side =>
      createRod(
        [side * 0.11, -0.23, 0.2],
        [side * 0.135, -0.23, 0.2],
        0.11,
        createPlastic(accentColor),
      ),
    ),
    createRod([0, -0.25, 0.2], [0, -0.46, 0.2], 0.007, RUBBER),
    createSphere(0.07, createGloss(accentColor), [0, -0.48, 0.2]),
    createBentTube(hook, 0.015, STEEL),
  );
}

export function createCargoAirframe(design: CargoDesign): Group {
  const parachutePod = createCylinder(0.11, 0.14, createPlastic(design.color), [0, 0.16, 0.14]);
  return createGroup(
    createPlatform(design),
    parachutePod,
    createCylinder(0.09, 0.02, createPlastic(design.accentColor), [0, 0.235, 0.14]),
    createPair(side => createPlugInBattery([side * 0.12, 0.14, -0.16])),
    createHoopLegs(0.72, 0.44),
    design.load === 'case' ? createCargoCase(design.accentColor) : createWinch(design.accentColor),
  );
}

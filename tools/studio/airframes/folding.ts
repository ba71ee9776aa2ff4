import type { Group } from 'three';
import { type CameraDesign, createGimbal } from '../parts/gimbal';
import { createStrut, Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import {
  BLACK_GLASS,
  createGloss,
  createLamp,
  createPlastic,
  GUNMETAL,
  RUBBER,
  scaleColor,
} from '../parts/materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createLathe,
  createPair,
  createSphere,
  type Point,
  QUARTER_TURN,
  setPose,
} from '../parts/primitives';
import { createInvertedRotor, createRotor, type RotorDesign } from '../parts/rotor';

/** Widths and heights are fractions of the body's own; the body is one unit long. */
// prettier-ignore
const BODY_SHAPES = {
  hammerhead: [[-0.5, 0.72, 0.2, 0.8], [-0.36, 0.92, 0.02, 0.96], [-0.05, 1, 0, 1.04], [0.2, 0.92, 0.04, 1], [0.31, 0.84, 0.56, 0.96], [0.42, 0.92, 0.6, 0.92], [0.5, 0.66, 0.62, 0.85]],
  wedge: [[-0.5, 0.8, 0.14, 0.88], [-0.36, 0.96, 0, 1], [0.05, 1, 0, 1.02], [0.2, 1, 0.04, 0.98], [0.3, 0.96, 0.52, 0.94], [0.5, 0.72, 0.56, 0.82]],
  teardrop: [[-0.5, 0.55, 0.24, 0.66], [-0.32, 0.86, 0.04, 0.92], [0.02, 1.04, 0, 1.1], [0.2, 1.02, 0.04, 1.1], [0.31, 0.96, 0.54, 1.05], [0.42, 0.88, 0.58, 0.98], [0.5, 0.66, 0.6, 0.86]],
  block: [[-0.5, 0.9, 0.08, 0.94], [-0.4, 1, 0, 1], [0.2, 1, 0, 1], [0.29, 0.98, 0.55, 1], [0.44, 0.96, 0.58, 0.97], [0.5, 0.8, 0.6, 0.9]],
  slender: [[-0.62, 0.6, 0.3, 0.85], [-0.4, 1, 0.05, 1.05], [-0.1, 0.92, 0, 0.98], [0.14, 0.72, 0.1, 0.85], [0.28, 1.05, 0, 1.1], [0.42, 1.05, 0.1, 1.1]],
} satisfies Record<string, Section[]>;

type Accessory = 'lidar' | 'rtk' | 'beacon' | 'rtkPair' | 'panoramicHead';

export interface FoldingDesign {
  shape: keyof typeof BODY_SHAPES;
  width: number;
  height: number;
  roundness: number;
  color: string;
  bellyColor?: string;
  deckColor?: string;
  armColor?: string;
  /** Where the forward vision sensors sit; `slots` are blank vents. */
  sensors: 'none' | 'slots' | 'front' | 'corner' | 'raised';
  camera?: CameraDesign;
  cameraWidth: number;
  /** Puts the gimbal ahead of the nose instead of under it. */
  hasNoseGimbal?: boolean;
  hasInvertedFrontRotors?: boolean;
  /** The sideways distance from the centre line to a front motor. */
  armSpan: number;
  legs: 'none' | 'front' | 'all';
  rotor?: Partial<RotorDesign>;
  accessories?: Accessory[];
}

function createBody(design: FoldingDesign): Group {
  const { width, height, color, roundness } = design;
  const sections = BODY_SHAPES[design.shape].map(([z, halfWidth, bottom, top]): Section => [
    z,
    (halfWidth * width) / 2,
    bottom * height,
    top * height,
  ]);
  const hull = new Hull(sections, createPlastic(color), { roundness });
  const seam = createPlastic(scaleColor(color, 0.25));
  hull.addPanelPair(
    [-0.48, 0.48],
    [0.54, 1],
    createPlastic(design.bellyColor ?? scaleColor(color, 0.62)),
  );
  hull.addPanelPair([-0.48, 0.48], [0.535, 0.543], seam, 2);
  hull.addPanel(
    [-0.46, 0.27],
    [-0.16, 0.16],
    createPlastic(design.deckColor ?? scaleColor(color, 0.88)),
  );
  hull.addPanelPair([-0.46, 0.27], [0.155, 0.166], seam, 2);
  hull.addPanel([0.27, 0.274], [-0.54, 0.54], seam, 2);
  hull.addPanel([-0.24, -0.236], [-0.54, 0.54], seam, 2);
  hull.addVents([-0.16, 0], [0.44, 0.51], 7, RUBBER);
  hull.attachPart(createGroup(createCylinder(0.026, 0.01, seam).rotateX(QUARTER_TURN)), -0.39, 0);
  for (const profilePosition of [-0.075, -0.035, 0.01, 0.05]) {
    hull.addPanel(
      [-0.33, -0.32],
      [profilePosition, profilePosition + 0.025],
      createLamp('#52f09a'),
      3,
    );
  }
  if (design.sensors === 'corner') {
    for (const profilePosition of [-0.1, 0.1])
      hull.attachPart(createLens(0.018), -0.17, profilePosition);
  }
  return hull.group;
}

function createVisionSensor({ sensors, width, height, color }: FoldingDesign, side: number): Group {
  const createPod = (radius: number) =>
    createGroup(
      createBox(
        [radius * 2.9, radius * 2.8, 0.13],
        radius * 1.1,
        createPlastic(color),
        [0, 0, -0.06],
      ),
      createLens(radius, [0, 0, 0.004]),
    );
  switch (sensors) {
    case 'none':
      return createGroup();
    case 'slots':
      return createGroup(
        createBox([0.07, 0.026, 0.03], 0.012, BLACK_GLASS, [
          side * width * 0.2,
          height * 0.7,
          0.488,
        ]),
      );
    case 'front':
      return setPose(createPod(0.021), [side * width * 0.26, height * 0.72, 0.5]);
    case 'corner':
      return setPose(
        createPod(0.027),
        [side * width * 0.42, height * 0.77, 0.485],
        [0, side * 0.65, 0],
      );
    case 'raised':
      return setPose(
        createPod(0.037),
        [side * width * 0.37, height * 0.84, 0.5],
        [-0.2, side * 0.35, 0],
      );
  }
}

function createArm(design: FoldingDesign, root: Point, tip: Point, isFront: boolean): Group {
  const material = createPlastic(design.armColor ?? design.color);
  const rotor = { radius: design.armSpan * 0.7, motorRadius: 0.052, ...design.rotor };
  const [x, y, z] = tip;
  const isInverted = isFront && design.hasInvertedFrontRotors;
  const arm = createGroup(
    createStrut(root, tip, [0.085, 0.088], 0.66, material),
    createCylinder(0.052, 0.1, material, root),
    createCylinder(0.026, 0.106, GUNMETAL, root),
    createCylinder(0.058, 0.064, material, tip),
    createBox([0.05, 0.016, 0.04], 0.008, createLamp(x > 0 ? '#ff5a4d' : '#4be38b'), [
      x * 1.055,
      y - 0.014,
      z,
    ]),
    isInverted
      ? createInvertedRotor(rotor, [x, y - 0.032, z])
      : createRotor(rotor, [x, y + 0.032, z]),
  );
  if (design.legs === 'all' || (isFront && design.legs === 'front')) {
    const foot: Point = [x * 1.02, -0.07, z * 1.04];
    arm.add(
      createStrut(tip, foot, [0.06, 0.08], 0.45, material),
      createSphere(0.018, RUBBER, foot),
    );
  }
  return arm;
}

function createAccessory(accessory: Accessory, { width, height, color }: FoldingDesign): Group {
  const shell = createPlastic(color);
  switch (accessory) {
    case 'lidar':
      return createGroup(
        createBox([width * 0.36, 0.046, 0.05], 0.016, BLACK_GLASS, [0, height * 0.76, 0.482]),
      );
    case 'rtk':
      return createGroup(
        createBox([0.17, 0.05, 0.2], 0.02, shell, [0, height * 1.04, 0.04]),
        createLathe(
          [
            [0.07, 0],
            [0.06, 0.14],
            [0.055, 0.16],
            [0.04, 0.172],
            [0, 0.175],
          ],
          shell,
          [0, height * 1.04, 0.04],
        ),
        createCylinder(0.071, 0.012, RUBBER, [0, height * 1.04 + 0.04, 0.04]),
      );
    case 'rtkPair':
      return createPair(side =>
        createCylinder(0.055, 0.07, shell, [side * width * 0.22, height, 0.16]),
      );
    case 'beacon':
      return createGroup(createSphere(0.032, createGloss('#f4f6f8'), [0, height * 0.98, -0.27]));
    case 'panoramicHead':
      return createGroup(
        createBox([0.2, height * 1.25, 0.22], 0.07, shell, [0, height * 0.5, 0.43]),
        createBox([0.11, height * 0.95, 0.04], 0.02, BLACK_GLASS, [0, height * 0.5, 0.526]),
        createPair(end => createLens(0.028, [0, height * (0.5 + end * 0.27), 0.546])),
        createPair(end =>
          createCylinder(0.078, 0.03, GUNMETAL, [0, height * (0.5 + end * 0.61), 0.43]),
        ),
        createPair(end =>
          createSphere(0.068, createGloss('#0b1430'), [0, height * (0.5 + end * 0.58), 0.43]),
        ),
      );
  }
}

export function createFoldingAirframe(design: FoldingDesign): Group {
  const { width, height, armSpan, camera, cameraWidth, accessories = [] } = design;
  const airframe = createGroup(
    createBody(design),
    createPair(side => createVisionSensor(design, side)),
    createPair(side =>
      createArm(
        design,
        [side * width * 0.46, height * 0.62, 0.17],
        [side * armSpan, height * 0.66, 0.4],
        true,
      ),
    ),
    createPair(side =>
      createArm(
        design,
        [side * width * 0.4, height * 0.28, -0.3],
        [side * armSpan * 0.9, height * 0.42, -0.6],
        false,
      ),
    ),
    ...accessories.map(accessory => createAccessory(accessory, design)),
  );
  if (camera) {
    const position: Point = design.hasNoseGimbal
      ? [0, height * 0.46, 0.54]
      : [0, height * 0.6 - (cameraWidth * camera.height) / 2 - 0.008, 0.53 - cameraWidth * 0.35];
    airframe.add(createGimbal(camera, cameraWidth, position));
  }
  return airframe;
}

import { type Group, MathUtils, Mesh, Vector3 } from 'three';
import { LoftGeometry } from 'three/addons/geometries/LoftGeometry.js';
import { CAMERAS, createGimbal } from '../parts/gimbal';
import { divideRange } from '../parts/hull';
import { createLens } from '../parts/lens';
import { createGloss, createLamp, createPlastic } from '../parts/materials';
import {
  createBentTube,
  createBox,
  createCylinder,
  createGroup,
  createLathe,
  createPair,
  FULL_TURN,
  type Point,
  QUARTER_TURN,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

export interface ShellDesign {
  hasRtk: boolean;
}

const SHELL_COLOR = '#e9eaeb';
const SHELL = createGloss(SHELL_COLOR);
const MOTOR_OFFSET = 0.5;
const MOTOR_DISTANCE = MOTOR_OFFSET * Math.SQRT2;
const ROTOR = { radius: 0.44, motorRadius: 0.058, color: SHELL_COLOR, motorColor: '#c5c9cf' };

/** Two opposite arms as one smooth moulding that swells into the body. */
function createArmPair(side: number): Mesh {
  const rings = divideRange([-MOTOR_DISTANCE, MOTOR_DISTANCE], 60).map(z => {
    const blendFactor = Math.exp(-((z / 0.3) ** 2));
    const halfWidth = MathUtils.lerp(0.048, 0.2, blendFactor);
    const halfHeight = MathUtils.lerp(0.038, 0.11, blendFactor);
    return divideRange([0, FULL_TURN], 40)
      .slice(1)
      .map(
        angle =>
          new Vector3(
            Math.cos(angle) * halfWidth,
            Math.sin(angle) * halfHeight + 0.04 * (1 - blendFactor),
            z,
          ),
      );
  });
  return new Mesh(new LoftGeometry(rings), SHELL).rotateY((side * QUARTER_TURN) / 2);
}

function createMotorPod(side: number, end: number): Group {
  const [x, z] = [side * MOTOR_OFFSET, end * MOTOR_OFFSET];
  return createGroup(
    createCylinder(0.068, 0.085, SHELL, [x, 0.04, z]),
    createCylinder(0.056, 0.03, createLamp(end > 0 ? '#ff5a4d' : '#4be38b'), [x, -0.008, z]),
    createRotor(ROTOR, [x, 0.082, z]),
  );
}

function createSkid(side: number): Group {
  const corners: Point[] = [
    [side * 0.13, -0.08, 0.15],
    [side * 0.28, -0.5, 0.25],
    [side * 0.28, -0.5, -0.25],
    [side * 0.13, -0.08, -0.15],
  ];
  return createGroup(
    createBentTube(corners, 0.022, SHELL),
    createLens(0.018, [side * 0.085, -0.12, 0.232]),
  );
}

/** A one-piece white shell on fixed skids. */
export function createShellAirframe({ hasRtk }: ShellDesign): Group {
  const dome = createLathe(
    divideRange([-QUARTER_TURN, QUARTER_TURN], 24).map(angle => [
      Math.cos(angle) * 0.235,
      Math.sin(angle) * 0.135,
    ]),
    SHELL,
  );
  dome.scale.z = 1.22;
  const airframe = createGroup(
    dome,
    createPair(createArmPair),
    createBox([0.31, 0.19, 0.47], 0.07, SHELL, [0, -0.1, 0]),
    createBox([0.24, 0.06, 0.36], 0.03, createPlastic('#9da2aa'), [0, -0.2, 0]),
    createPair(side => createPair(end => createMotorPod(side, end))),
    createPair(createSkid),
    createGimbal(
      { ...CAMERAS.barrel, color: '#d5d8dc', trimColor: '#c5c9cf' },
      0.18,
      [0, -0.305, 0.16],
    ),
  );
  if (hasRtk) {
    airframe.add(
      createLathe(
        [
          [0.1, 0],
          [0.085, 0.05],
          [0.078, 0.15],
          [0.06, 0.18],
          [0, 0.19],
        ],
        SHELL,
        [0, 0.1, 0],
      ),
      createCylinder(0.087, 0.014, createPlastic('#6f737a'), [0, 0.165, 0]),
    );
  }
  return airframe;
}

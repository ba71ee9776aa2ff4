import { type Group, Mesh, TorusGeometry } from 'three';
import { createStrut, Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import {
  BLACK_PLASTIC,
  createGloss,
  createLamp,
  createMetal,
  createTranslucent,
  RUBBER,
  STEEL,
} from '../parts/materials';
import {
  createBentTube,
  createBox,
  createCylinder,
  createGroup,
  createPair,
  createPlate,
  createRod,
  createRoundedRectangle,
  createSeries,
  createSphere,
  type Point,
  QUARTER_TURN,
  setPose,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

const MOTOR_OFFSET = 0.42;
const ROTOR = { radius: 0.31, motorRadius: 0.042, chordRatio: 0.26, motorColor: '#c5c9cf' };

function createCorners(createCorner: (x: number, z: number) => Group): Group {
  return createPair(side =>
    createPair(end => createCorner(side * MOTOR_OFFSET, end * MOTOR_OFFSET)),
  );
}

/** An arc around the outer side of the propeller at `x`, `z`. */
function createGuard(x: number, z: number): Group {
  const radius = 0.36;
  const arcAngle = 2.2;
  const arc = new TorusGeometry(radius, 0.012, 8, 40, arcAngle)
    .rotateZ(QUARTER_TURN - arcAngle / 2)
    .rotateX(QUARTER_TURN);
  const stays = createSeries(3, index => {
    const angle = ((index - 1) * arcAngle) / 2;
    const [rimX, rimZ] = [Math.sin(angle) * radius, Math.cos(angle) * radius];
    return createBentTube(
      [
        [0, -0.16, 0],
        [rimX, -0.12, rimZ],
        [rimX, 0.005, rimZ],
      ],
      0.01,
      BLACK_PLASTIC,
    );
  });
  return setPose(
    createGroup(new Mesh(arc, BLACK_PLASTIC), stays),
    [x, 0.15, z],
    [0, Math.atan2(x, z), 0],
  );
}

/** A classroom drone with a white cover, brushed motors and clip-on guards. */
export function createClassroomAirframe(): Group {
  const sections: Section[] = [
    [-0.34, 0.14, -0.07, 0.11],
    [-0.15, 0.18, -0.09, 0.15],
    [0.2, 0.18, -0.09, 0.16],
    [0.38, 0.14, -0.07, 0.11],
  ];
  const hull = new Hull(sections, BLACK_PLASTIC, { roundness: 0.7 });
  hull.addPanel([-0.2, 0.372], [-0.45, 0.45], createGloss('#f3f4f5'));
  hull.addVents([-0.08, 0.08], [0.49, 0.57], 5, RUBBER);
  return createGroup(
    hull.group,
    createLens(0.036, [0, 0.015, 0.382]),
    createSphere(0.011, createLamp('#52f09a'), [0.075, 0.015, 0.378]),
    createCorners((x, z) =>
      createGroup(
        createStrut([x * 0.2, 0, z * 0.3], [x, 0, z], [0.08, 0.05], 0.7, BLACK_PLASTIC),
        createCylinder(0.052, 0.19, BLACK_PLASTIC, [x, 0, z]),
        createCylinder(0.028, 0.07, RUBBER, [x, -0.12, z]),
        createRotor(ROTOR, [x, 0.095, z]),
        createGuard(x, z),
      ),
    ),
  );
}

/** A research drone whose circuit board is its frame. */
export function createCircuitBoardAirframe(): Group {
  const board = createGloss('#14171a');
  const gold = createMetal('#e0b354');
  const mount = createTranslucent('#eef2f5');
  const createPin = (side: number, index: number) => {
    const z = (index - 4.5) * 0.03;
    return createRod([side * 0.15, 0, z], [side * 0.15, 0.19, z], 0.006, gold);
  };
  const createCorner = (x: number, z: number) => {
    const leg: Point[] = [
      [x, -0.04, z],
      [x * 1.12, -0.22, z * 1.12],
      [x * 0.74, -0.01, z * 0.74],
    ];
    return createGroup(
      createPlate(createRoundedRectangle([0.06, 0.56], 0.02), 0.02, board, [
        x / 2,
        0,
        z / 2,
      ]).rotateY(Math.atan2(x, z)),
      createRod([x * 0.4, 0.012, z * 0.4], [x * 0.9, 0.012, z * 0.9], 0.005, gold),
      createCylinder(0.056, 0.12, mount, [x, 0, z]),
      createCylinder(0.043, 0.2, STEEL, [x, 0.04, z]),
      createBentTube(leg, 0.013, mount),
      createRotor(ROTOR, [x, 0.12, z]),
      createSphere(0.014, createLamp(z > 0 ? '#ff5a4d' : '#4f9bff'), [x * 0.42, 0.018, z * 0.44]),
    );
  };
  return createGroup(
    createPlate(createRoundedRectangle([0.38, 0.44], 0.06), 0.022, board),
    createBox([0.24, 0.09, 0.36], 0.025, STEEL, [0, 0.075, 0]),
    createBox([0.244, 0.094, 0.07], 0.02, createGloss('#e3a51c'), [0, 0.075, 0.15]),
    createPlate(
      createRoundedRectangle([0.35, 0.2], 0.03),
      0.014,
      createGloss('#17603c'),
      [0, 0.135, -0.02],
    ),
    createBox([0.08, 0.014, 0.08], 0.003, BLACK_PLASTIC, [0, 0.148, -0.02]),
    createPair(side => createSeries(10, index => createPin(side, index))),
    createCorners(createCorner),
  );
}

import type { Group } from 'three';
import { BLACK_PLASTIC, CARBON_TUBE, createMetal, GUNMETAL, RUBBER } from './materials';
import {
  createBentTube,
  createCylinder,
  createGroup,
  createPair,
  createRod,
  createSeries,
  createSphere,
  FULL_TURN,
  interpolatePoint,
  type Point,
} from './primitives';
import { createInvertedRotor, createRotor, type RotorDesign } from './rotor';

export interface TubeArmsDesign {
  count: number;
  /** From the centre of the aircraft to a motor. */
  length: number;
  tubeRadius: number;
  /** The height of the motors above the arm roots. */
  rise: number;
  mount: 'upright' | 'inverted' | 'coaxial';
  clampColor: string;
  rotor: RotorDesign;
}

export function getMotorPosition({ count, length, rise }: TubeArmsDesign, index: number): Point {
  const angle = ((index + 0.5) / count) * FULL_TURN;
  return [Math.sin(angle) * length, rise, Math.cos(angle) * length];
}

/** Carbon arms that radiate from the origin, with folding joints and rotors. */
export function createTubeArms(design: TubeArmsDesign): Group {
  const { tubeRadius, rotor, mount } = design;
  return createSeries(design.count, index => {
    const tip = getMotorPosition(design, index);
    const [x, y, z] = tip;
    const getArmPoint = (fraction: number) => interpolatePoint([0, 0, 0], tip, fraction);
    const podHeight = tubeRadius * 2.6;
    const arm = createGroup(
      createRod(getArmPoint(0.1), tip, tubeRadius, CARBON_TUBE),
      createRod(getArmPoint(0.1), getArmPoint(0.44), tubeRadius * 1.35, BLACK_PLASTIC),
      createRod(
        getArmPoint(0.39),
        getArmPoint(0.425),
        tubeRadius * 1.52,
        createMetal(design.clampColor),
      ),
      createRod(getArmPoint(0.86), tip, tubeRadius * 1.22, BLACK_PLASTIC),
      createCylinder(rotor.motorRadius * 1.04, podHeight, BLACK_PLASTIC, tip),
    );
    if (mount !== 'inverted') arm.add(createRotor(rotor, [x, y + podHeight / 2, z]));
    if (mount !== 'upright')
      arm.add(
        createInvertedRotor(rotor, [x, y - podHeight / 2, z], mount === 'coaxial' ? -0.7 : 0),
      );
    return arm;
  });
}

/** Two T-shaped legs that reach `height` below the origin. */
export function createSkids(height: number): Group {
  return createPair(side => {
    const x = side * (0.14 + height * 0.36);
    const hip: Point = [side * 0.12, -0.04, 0];
    const ankle: Point = [x, -height, 0];
    return createGroup(
      createRod(hip, ankle, 0.021, CARBON_TUBE),
      createRod(hip, interpolatePoint(hip, ankle, 0.32), 0.031, BLACK_PLASTIC),
      createRod(interpolatePoint(hip, ankle, 0.86), ankle, 0.028, BLACK_PLASTIC),
      createRod([x, -height, -0.38], [x, -height, 0.38], 0.017, CARBON_TUBE),
      createPair(end =>
        createRod([x, -height, end * 0.25], [x, -height, end * 0.39], 0.028, RUBBER),
      ),
    );
  });
}

/** Two braced hoops that stand around a tank or a cargo case. */
export function createHoopLegs(height: number, halfWidth: number): Group {
  return createPair(side => {
    const getHip = (end: number): Point => [side * (halfWidth - 0.14), -0.03, end * 0.28];
    const getFoot = (end: number): Point => [side * halfWidth, -height, end * 0.42];
    const getKnee = (end: number) => interpolatePoint(getHip(end), getFoot(end), 0.55);
    return createGroup(
      createBentTube([getHip(1), getFoot(1), getFoot(-1), getHip(-1)], 0.02, GUNMETAL),
      createPair(end => createRod(getHip(end), [0, -0.03, end * 0.28], 0.022, GUNMETAL)),
      createPair(end => createSphere(0.032, BLACK_PLASTIC, getHip(end))),
      createRod(getKnee(1), getKnee(-1), 0.013, CARBON_TUBE),
      createPair(end =>
        createRod(
          [side * halfWidth, -height, end * 0.14],
          [side * halfWidth, -height, end * 0.26],
          0.03,
          RUBBER,
        ),
      ),
    );
  });
}

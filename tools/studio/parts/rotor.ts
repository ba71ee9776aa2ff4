import { type Group, type Material, MathUtils, Mesh, Vector2, Vector3 } from 'three';
import { LoftGeometry } from 'three/addons/geometries/LoftGeometry.js';
import { createAirfoil } from './airfoil';
import { divideRange, type Range } from './hull';
import { COPPER, createMetal, createPlastic, createTranslucent, RUBBER, STEEL } from './materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createRadialArray,
  type Point,
  QUARTER_TURN,
  setPose,
} from './primitives';

export interface RotorDesign {
  radius: number;
  motorRadius: number;
  bladeCount?: number;
  /** The widest chord as a fraction of `radius`. */
  chordRatio?: number;
  color?: string;
  tipColor?: string;
  motorColor?: string;
  isTranslucent?: boolean;
}

const BLADE_AIRFOIL = createAirfoil(0.09);
const TIP_START = 0.87;
const WIDEST_SPAN = 0.3;

/** The chord at `span` (0 at the root, 1 at the tip) as a fraction of the widest chord. */
function getChordScale(span: number): number {
  const rootFlare = MathUtils.lerp(0.34, 1, MathUtils.smoothstep(span, 0.02, WIDEST_SPAN));
  const taper = 1 - 0.52 * MathUtils.smoothstep(span, WIDEST_SPAN - 0.05, 1.1);
  const tipRounding = Math.sqrt(1.02 - span ** 24);
  return rootFlare * taper * tipRounding;
}

function createBladeSegment(
  { radius, chordRatio = 0.22 }: RotorDesign,
  spanRange: Range,
  material: Material,
) {
  const sections = divideRange(spanRange, 20).map(span => {
    const chord = radius * chordRatio * getChordScale(span);
    const twist = MathUtils.lerp(0.52, 0.14, span) * MathUtils.smoothstep(span, -0.05, 0.2);
    const sweep = radius * (0.035 * Math.sin(span * Math.PI) - 0.07 * span ** 6);
    const rise = radius * 0.035 * span ** 2;
    return BLADE_AIRFOIL.map(point => {
      const { x, y } = point.clone().multiplyScalar(chord).rotateAround(new Vector2(), twist);
      return new Vector3(x + sweep, y + rise, radius * MathUtils.lerp(0.04, 1, span));
    });
  });
  return new Mesh(new LoftGeometry(sections, { capEnd: true }), material);
}

function createPropeller(design: RotorDesign): Group {
  const { motorRadius, bladeCount = 2, color = '#383a3e', tipColor = color } = design;
  const createMaterial = design.isTranslucent ? createTranslucent : createPlastic;
  const blade = createGroup(
    createBladeSegment(design, [0, TIP_START], createMaterial(color)),
    createBladeSegment(design, [TIP_START, 1], createMaterial(tipColor)),
    createCylinder(motorRadius * 0.15, motorRadius * 0.5, STEEL, [0, 0, motorRadius * 0.52]),
  );
  return createGroup(
    createRadialArray(bladeCount, blade),
    createCylinder(motorRadius * 0.78, motorRadius * 0.38, createMaterial(color)),
    createCylinder(motorRadius * 0.24, motorRadius * 0.7, STEEL),
  );
}

function createMotor({ motorRadius: radius, motorColor = '#8b8e94' }: RotorDesign): Group {
  const bell = createMetal(motorColor);
  const rib = createBox([radius * 0.3, radius * 0.3, radius * 0.14], 0, bell, [
    0,
    radius * 0.2,
    radius * 0.9,
  ]);
  return createGroup(
    createCylinder(radius, radius * 0.12, RUBBER, [0, radius * 0.04, 0]),
    createCylinder(radius * 0.84, radius * 0.4, COPPER, [0, radius * 0.2, 0]),
    createRadialArray(9, rib),
    createCylinder(radius, radius * 0.66, bell, [0, radius * 0.57, 0]),
  );
}

/** A motor and propeller standing on `position`. Diagonal pairs spin the same way. */
export function createRotor(design: RotorDesign, position: Point, angleOffset = 0): Group {
  const [x, , z] = position;
  // Blades lie roughly across their arm, which keeps the outline compact and the body in view.
  const angle = Math.atan2(x, z) + QUARTER_TURN + 0.14 + angleOffset;
  const propeller = setPose(
    createPropeller(design),
    [0, design.motorRadius * 1.12, 0],
    [0, angle, 0],
  );
  propeller.scale.x = x * z > 0 ? 1 : -1;
  return setPose(createGroup(createMotor(design), propeller), position);
}

/** A rotor that hangs below `position`. */
export function createInvertedRotor(design: RotorDesign, position: Point, angleOffset = 0): Group {
  const rotor = createRotor(design, position, angleOffset);
  rotor.scale.y = -1;
  return rotor;
}

import { type Group, type Material, MathUtils, Mesh, Vector3 } from 'three';
import { LoftGeometry } from 'three/addons/geometries/LoftGeometry.js';
import { createAirfoil } from '../parts/airfoil';
import { CAMERAS, createCamera } from '../parts/gimbal';
import { createStrut, divideRange, Hull, type Range, type Section } from '../parts/hull';
import { BLACK_PLASTIC, CARBON_TUBE, createGloss, STEEL } from '../parts/materials';
import {
  createBox,
  createGroup,
  createPair,
  createRod,
  type Point,
  QUARTER_TURN,
  setPose,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

export interface VtolDesign {
  accentColor: string;
  halfSpan: number;
  tail: 'T' | 'V';
  hasTurret: boolean;
}

const SKIN = createGloss('#ececed');
const WING_AIRFOIL = createAirfoil(0.12);
const STRIPE_START = 0.8;
const LIFT_ROTOR = { radius: 0.24, motorRadius: 0.036, chordRatio: 0.18 };
const FUSELAGE_SECTIONS: Section[] = [
  [-0.92, 0.028, 0.02, 0.08],
  [-0.42, 0.05, -0.02, 0.09],
  [-0.14, 0.125, -0.14, 0.12],
  [0.3, 0.135, -0.16, 0.13],
  [0.56, 0.105, -0.14, 0.07],
  [0.74, 0.04, -0.09, -0.01],
];

/** A tapered wing panel that extends along +x, with a coloured tip. */
function createWingPanel(span: number, rootChord: number, tipMaterial: Material): Group {
  const createSegment = (range: Range, material: Material) => {
    const sections = divideRange(range, 16).map(fraction => {
      const chord =
        rootChord * MathUtils.lerp(1, 0.6, fraction ** 1.6) * Math.sqrt(1.1 - fraction ** 30);
      const sweep = rootChord * 0.22 * fraction ** 2;
      const rise = span * 0.05 * fraction ** 14;
      return WING_AIRFOIL.map(
        ({ x, y }) => new Vector3(fraction * span, y * chord + rise, x * chord - sweep),
      ).reverse();
    });
    return new Mesh(new LoftGeometry(sections, { capEnd: true }), material);
  };
  return createGroup(
    createSegment([0, STRIPE_START], SKIN),
    createSegment([STRIPE_START, 1], tipMaterial),
  );
}

function createWing(
  halfSpan: number,
  chord: number,
  dihedral: number,
  accent: Material,
  root: Point,
): Group {
  return createPair(side => {
    const panel = setPose(createWingPanel(halfSpan, chord, accent), root, [0, 0, side * dihedral]);
    panel.scale.x = side;
    return panel;
  });
}

function createTail(tail: VtolDesign['tail'], accent: Material): Group {
  const root: Point = [0, 0.05, -0.8];
  if (tail === 'V') return createWing(0.42, 0.19, 0.7, accent, root);
  return createGroup(
    setPose(createWingPanel(0.3, 0.22, SKIN), root, [0, 0, QUARTER_TURN]),
    createWing(0.34, 0.16, 0, accent, [0, 0.34, -0.84]),
  );
}

function createLiftBoom(side: number): Group {
  const x = side * 0.46;
  return createGroup(
    createRod([x, 0.075, -0.42], [x, 0.075, 0.58], 0.019, CARBON_TUBE),
    createBox([0.06, 0.065, 0.46], 0.028, SKIN, [x, 0.085, 0.08]),
    ...[-0.42, 0.58].flatMap(z => [
      createBox([0.075, 0.05, 0.12], 0.024, SKIN, [x, 0.075, z]),
      createRotor(LIFT_ROTOR, [x, 0.1, z]),
    ]),
  );
}

export function createVtolAirframe({ accentColor, halfSpan, tail, hasTurret }: VtolDesign): Group {
  const accent = createGloss(accentColor);
  const fuselage = new Hull(FUSELAGE_SECTIONS, SKIN, { roundness: 1, endRadius: 0.04 });
  fuselage.addPanel([0.33, 0.58], [-0.24, 0.24], createGloss('#2a2f38'));
  fuselage.addPanelPair([-0.6, 0.66], [0.46, 0.53], accent);
  const airframe = createGroup(
    fuselage.group,
    createWing(halfSpan, 0.3, 0.025, accent, [0, 0.1, 0.1]),
    createTail(tail, accent),
    createPair(createLiftBoom),
    createRotor({ ...LIFT_ROTOR, radius: 0.19, motorRadius: 0.03 }, [0, 0.05, -0.92]).rotateX(
      -QUARTER_TURN,
    ),
    createRod([0, -0.05, 0.72], [0, -0.05, 0.84], 0.005, STEEL),
    ...[-0.08, 0.32].map(z =>
      createPair(side =>
        createStrut(
          [side * 0.06, -0.1, z],
          [side * 0.17, -0.29, z],
          [0.05, 0.02],
          0.6,
          BLACK_PLASTIC,
        ),
      ),
    ),
  );
  if (hasTurret) airframe.add(createCamera(CAMERAS.tripleBall, 0.13, [0, -0.19, 0.53]));
  return airframe;
}

import type { Group, Material } from 'three';
import { createDuct } from '../parts/duct';
import { CAMERAS, createCamera } from '../parts/gimbal';
import { createStrut, Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import {
  BLACK_GLASS,
  BLACK_PLASTIC,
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
  createPair,
  createRadialArray,
  createRing,
  createRod,
  createSeries,
  createSphere,
  type Point,
  setPose,
} from '../parts/primitives';
import { createRotor } from '../parts/rotor';

export interface DuctedDesign {
  color: string;
  ductColor: string;
  width: number;
  height: number;
  ductHeight: number;
  /** The guard over each propeller. */
  grille: 'none' | 'bars' | 'spokes' | 'rings';
  bladeCount: number;
  nose: 'camera' | 'cameraAndSensor' | 'panoramic';
  hasAntennas?: boolean;
}

const DUCT_RADIUS = 0.29;

function createGrille(style: DuctedDesign['grille'], material: Material): Group {
  const createSpoke = (radius: number, spokeMaterial: Material) =>
    createRod([0.03, 0.035, 0], [0, 0, DUCT_RADIUS + 0.015], radius, spokeMaterial);
  const hub = createCylinder(0.055, 0.02, material, [0, 0.035, 0]);
  switch (style) {
    case 'none':
      return createGroup();
    case 'spokes':
      return createGroup(hub, createRadialArray(22, createSpoke(0.0026, BLACK_PLASTIC)));
    case 'rings':
      return createGroup(
        hub,
        createRadialArray(8, createSpoke(0.006, material)),
        createRing(0.19, 0.006, material, [0, 0.014, 0]),
      );
    case 'bars':
      return createSeries(6, index => {
        const z = (index - 2.5) * 0.09;
        const x = Math.sqrt((DUCT_RADIUS + 0.02) ** 2 - z * z);
        return createRod([-x, 0, z], [x, 0, z], 0.007, material);
      });
  }
}

function createBody({ color, width, height }: DuctedDesign): Group {
  const sections: Section[] = [
    [-0.52, width * 0.38, 0.02, height * 0.75],
    [-0.36, width * 0.48, -0.03, height * 0.95],
    [0.12, width * 0.5, -0.03, height],
    [0.34, width * 0.52, -0.02, height * 0.98],
    [0.52, width * 0.46, 0, height * 0.86],
  ];
  const hull = new Hull(sections, createPlastic(color), { roundness: 0.75, endRadius: 0.05 });
  hull.addPanel([-0.46, 0.06], [-0.26, 0.26], createPlastic(scaleColor(color, 0.68)));
  hull.addPanel([0.06, 0.066], [-0.6, 0.6], RUBBER, 2);
  hull.addVents([0.14, 0.28], [0.27, 0.35], 5, RUBBER);
  hull.addVents([-0.38, -0.28], [0, 0.04], 4, createLamp('#52f09a'));
  return hull.group;
}

function createNose({ nose, color, width, height }: DuctedDesign): Group {
  const y = height * 0.45;
  const recess = createBox([width * 0.78, height * 0.68, 0.06], 0.03, RUBBER, [0, y, 0.5]);
  switch (nose) {
    case 'camera':
      return createGroup(
        recess,
        createCamera(CAMERAS.single, width * 0.58, [0, y, 0.53]),
        createPair(side =>
          createBox([0.03, height * 0.7, 0.18], 0.015, createPlastic(color), [
            side * width * 0.39,
            y,
            0.51,
          ]),
        ),
      );
    case 'cameraAndSensor':
      return createGroup(
        createBox([width * 0.66, height * 0.2, 0.08], 0.02, BLACK_GLASS, [0, height * 0.69, 0.492]),
        createCamera(CAMERAS.single, width * 0.52, [0, height * 0.26, 0.53]),
      );
    case 'panoramic':
      return createGroup(
        createBox([width * 0.72, height * 1.05, 0.24], 0.06, BLACK_PLASTIC, [0, y, 0.56]),
        createCylinder(0.092, 0.03, GUNMETAL, [0, height * 0.98, 0.56]),
        createPair(end =>
          createSphere(0.08, createGloss('#0b1430'), [0, y + end * height * 0.48, 0.56]),
        ),
        createPair(side => createLens(0.024, [side * 0.045, y, 0.68])),
      );
  }
}

export function createDuctedAirframe(design: DuctedDesign): Group {
  const { width, height, ductHeight, bladeCount } = design;
  const material = createPlastic(design.ductColor);
  const rotor = { radius: DUCT_RADIUS * 0.95, motorRadius: 0.052, bladeCount, chordRatio: 0.32 };
  const createCorner = (side: number, end: number) => {
    const [x, z] = [side * (DUCT_RADIUS + width * 0.4), end * (DUCT_RADIUS + 0.025) - 0.03];
    const position: Point = [x, 0, z];
    return createGroup(
      createDuct(DUCT_RADIUS, ductHeight, material, position),
      createStrut([0, -0.01, z * 0.4], [x, -0.015, z], [0.08, 0.04], 0.7, material),
      createRotor(rotor, position),
      setPose(createGrille(design.grille, material), [x, 0.068 + ductHeight / 2, z]),
    );
  };
  const airframe = createGroup(
    createBody(design),
    createNose(design),
    createPair(side => createPair(end => createCorner(side, end))),
  );
  if (design.hasAntennas) {
    airframe.add(
      createPair(side =>
        createRod(
          [side * 0.07, height * 0.6, -0.48],
          [side * 0.12, height + 0.14, -0.56],
          0.014,
          BLACK_PLASTIC,
        ),
      ),
    );
  }
  return airframe;
}

import type { Group } from 'three';
import { createBoardStack, createStrappedBattery } from '../parts/fpv-gear';
import { type CameraDesign, createHangingGimbal } from '../parts/gimbal';
import { Hull, type Section } from '../parts/hull';
import { createLens } from '../parts/lens';
import {
  BLACK_GLASS,
  BLACK_PLASTIC,
  CARBON_PLATE,
  CARBON_TUBE,
  createGloss,
  createMetal,
  createPlastic,
  RUBBER,
  scaleColor,
} from '../parts/materials';
import {
  createBox,
  createCylinder,
  createGroup,
  createPair,
  createPlate,
  createRadialArray,
  createRod,
  createRoundedRectangle,
  type Point,
} from '../parts/primitives';
import { createSkids, createTubeArms, type TubeArmsDesign } from '../parts/tube-frame';

export interface IndustrialDesign {
  body: keyof typeof BODY_BUILDERS;
  color: string;
  arms: TubeArmsDesign;
  legHeight: number;
  payload?: { camera: CameraDesign; width: number; position: Point };
  hasLidarTurret?: boolean;
}

function createSealedBody(color: string): Group {
  const sections: Section[] = [
    [-0.36, 0.18, -0.11, 0.12],
    [-0.22, 0.22, -0.14, 0.16],
    [0.22, 0.22, -0.14, 0.16],
    [0.4, 0.17, -0.06, 0.12],
  ];
  const hull = new Hull(sections, createPlastic(color), { roundness: 0.4 });
  hull.addPanel([-0.2, 0.24], [-0.16, 0.16], createPlastic(scaleColor(color, 0.6)));
  hull.addVents([0.02, 0.16], [0.26, 0.35], 6, RUBBER);
  for (const profilePosition of [-0.1, 0.1])
    hull.attachPart(createLens(0.018), 0.3, profilePosition);
  return createGroup(
    hull.group,
    createBox([0.26, 0.08, 0.03], 0.014, BLACK_GLASS, [0, 0.035, 0.392]),
    ...[-0.09, 0, 0.09].map(x => createLens(0.022, [x, 0.035, 0.408])),
    createPair(side =>
      createBox([0.15, 0.16, 0.42], 0.025, BLACK_PLASTIC, [side * 0.16, -0.12, -0.16]),
    ),
    createCylinder(0.028, 0.04, createGloss('#f4f6f8'), [0, 0.17, -0.12]),
  );
}

function createStreamlinedBody(color: string): Group {
  const sections: Section[] = [
    [-0.38, 0.12, -0.06, 0.07],
    [-0.18, 0.25, -0.1, 0.16],
    [0.12, 0.26, -0.1, 0.18],
    [0.3, 0.18, -0.08, 0.12],
    [0.43, 0.09, -0.06, 0.04],
  ];
  const hull = new Hull(sections, createGloss(color), { roundness: 1 });
  hull.addPanelPair([-0.36, 0.41], [0.56, 1], BLACK_PLASTIC);
  hull.addVents([-0.2, -0.06], [0.06, 0.18], 4, RUBBER);
  return createGroup(
    hull.group,
    createPair(side => createLens(0.02, [side * 0.035, -0.01, 0.43])),
  );
}

function createRingBody(color: string): Group {
  return createGroup(
    createCylinder(0.3, 0.11, BLACK_PLASTIC),
    createPair(end =>
      createPlate(createRoundedRectangle([0.66, 0.66], 0.24), 0.018, CARBON_PLATE, [
        0,
        end * 0.064,
        0,
      ]),
    ),
    createRadialArray(12, createCylinder(0.012, 0.16, createMetal(color), [0.315, 0, 0])),
    createPair(side =>
      createStrappedBattery([0.17, 0.13, 0.38], '#474c56', [side * 0.105, 0.145, 0]),
    ),
  );
}

function createKitBody(color: string): Group {
  return createGroup(
    createPair(end =>
      createPlate(createRoundedRectangle([0.48, 0.48], 0.1), 0.014, CARBON_PLATE, [
        0,
        end * 0.046,
        0,
      ]),
    ),
    createBox([0.15, 0.06, 0.26], 0.014, createPlastic('#d9dce1'), [0, 0.085, 0.04]),
    createBox([0.11, 0.02, 0.11], 0.006, createMetal(color), [0, 0.12, 0.06]),
    createBoardStack(0.2, 2, [0, -0.12, 0.3]),
    createPair(side =>
      createRod([side * 0.09, -0.13, -0.38], [side * 0.09, -0.13, 0.42], 0.014, CARBON_TUBE),
    ),
    createStrappedBattery([0.17, 0.12, 0.42], color, [0, -0.21, -0.02]),
    createRod([0, 0.05, -0.19], [0, 0.42, -0.19], 0.009, CARBON_TUBE),
    createCylinder(0.085, 0.045, BLACK_PLASTIC, [0, 0.43, -0.19]),
  );
}

const BODY_BUILDERS = {
  sealed: createSealedBody,
  streamlined: createStreamlinedBody,
  ring: createRingBody,
  kit: createKitBody,
};

export function createIndustrialAirframe(design: IndustrialDesign): Group {
  const { color, payload } = design;
  const airframe = createGroup(
    BODY_BUILDERS[design.body](color),
    createTubeArms(design.arms),
    createSkids(design.legHeight),
  );
  if (payload) airframe.add(createHangingGimbal(payload.camera, payload.width, payload.position));
  if (design.hasLidarTurret) {
    airframe.add(
      createCylinder(0.1, 0.07, createPlastic(color), [0, 0.19, 0.08]),
      createCylinder(0.082, 0.08, createGloss('#0d2a3a'), [0, 0.26, 0.08]),
      createCylinder(0.09, 0.026, createPlastic(color), [0, 0.31, 0.08]),
    );
  }
  return airframe;
}

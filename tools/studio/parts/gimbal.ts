import type { Group } from 'three';
import { createLens } from './lens';
import { BLACK_GLASS, BLACK_PLASTIC, createMetal, createPlastic, GUNMETAL } from './materials';
import {
  createBox,
  createCylinder,
  createExtrusion,
  createGroup,
  createPair,
  createRoundedRectangle,
  createSphere,
  type Point,
  QUARTER_TURN,
  setPose,
} from './primitives';

/** Lengths are fractions of the housing's width. */
export interface CameraDesign {
  shape: 'box' | 'ball' | 'barrel';
  height: number;
  lenses: [x: number, y: number, radius: number][];
  color?: string;
  trimColor?: string;
}

// prettier-ignore
export const CAMERAS = {
  compact: { shape: 'box', height: 0.92, lenses: [[0, 0, 0.24]] },
  single: { shape: 'box', height: 0.88, lenses: [[0, 0, 0.31]] },
  wide: { shape: 'box', height: 0.72, lenses: [[0, 0, 0.25]] },
  dual: { shape: 'box', height: 1.1, lenses: [[0, -0.17, 0.27], [0, 0.3, 0.13]] },
  twin: { shape: 'box', height: 1.18, lenses: [[0, -0.24, 0.23], [0, 0.27, 0.19]] },
  sideBySide: { shape: 'box', height: 0.66, lenses: [[-0.2, 0, 0.19], [0.23, 0, 0.15]] },
  triple: { shape: 'box', height: 1.05, lenses: [[0, -0.18, 0.25], [-0.2, 0.26, 0.14], [0.2, 0.26, 0.14]] },
  multiSensor: { shape: 'box', height: 0.86, lenses: [[-0.19, 0.12, 0.2], [0.24, 0.18, 0.12], [0.22, -0.17, 0.15], [-0.27, -0.24, 0.07], [-0.08, -0.24, 0.07]] },
  ball: { shape: 'ball', height: 1, lenses: [[0, 0, 0.28]] },
  tripleBall: { shape: 'ball', height: 1, lenses: [[0, -0.14, 0.19], [-0.16, 0.18, 0.115], [0.16, 0.18, 0.115]] },
  barrel: { shape: 'barrel', height: 0.9, lenses: [[0, 0, 0.31]] },
} satisfies Record<string, CameraDesign>;

const FACE_Z = { box: 0.47, ball: 0.5, barrel: 0.82 };

function createHousing({
  shape,
  height,
  color = '#46484d',
  trimColor = '#8b8e94',
}: CameraDesign): Group {
  const shell = createPlastic(color);
  const trim = createMetal(trimColor);
  switch (shape) {
    case 'box':
      return createGroup(
        createBox([1, height, 0.85], 0.2, shell),
        createExtrusion(
          createRoundedRectangle([0.98, height - 0.02], 0.2),
          0.2,
          trim,
          [0, 0, 0.35],
        ),
        createExtrusion(
          createRoundedRectangle([0.89, height - 0.11], 0.16),
          0.04,
          BLACK_GLASS,
          [0, 0, 0.45],
        ),
      );
    case 'ball':
      return createGroup(
        createSphere(0.54, shell, [0, 0, -0.05]),
        createCylinder(0.45, 0.32, trim, [0, 0, 0.32]).rotateX(QUARTER_TURN),
        createCylinder(0.395, 0.04, BLACK_GLASS, [0, 0, 0.48]).rotateX(QUARTER_TURN),
      );
    case 'barrel':
      return createGroup(
        createBox([1, height, 0.7], 0.16, shell),
        createCylinder(0.39, 0.52, BLACK_PLASTIC, [0, 0, 0.56]).rotateX(QUARTER_TURN),
        createCylinder(0.42, 0.1, GUNMETAL, [0, 0, 0.4]).rotateX(QUARTER_TURN),
        createCylinder(0.405, 0.07, trim, [0, 0, 0.68]).rotateX(QUARTER_TURN),
      );
  }
}

/** A fixed camera of the given `width`, centred on `position`. */
export function createCamera(design: CameraDesign, width: number, position: Point): Group {
  const lenses = design.lenses.map(([x, y, radius]) =>
    createLens(radius, [x, y, FACE_Z[design.shape]]),
  );
  const camera = setPose(createGroup(createHousing(design), ...lenses), position);
  camera.scale.setScalar(width);
  return camera;
}

/** A camera in a yoke whose yaw motor is hidden in the aircraft's body. */
export function createGimbal(design: CameraDesign, width: number, position: Point): Group {
  const pitchArms = createPair(side =>
    createGroup(
      createCylinder(0.25, 0.16, BLACK_PLASTIC, [side * 0.57, 0, 0]).rotateZ(QUARTER_TURN),
      createCylinder(0.16, 0.04, GUNMETAL, [side * 0.65, 0, 0]).rotateZ(QUARTER_TURN),
      createBox([0.11, 0.28, 0.7], 0.05, BLACK_PLASTIC, [side * 0.58, 0, -0.33]),
    ),
  );
  return createCamera(design, width, position).add(
    pitchArms,
    createBox([1.26, 0.28, 0.13], 0.05, BLACK_PLASTIC, [0, 0, -0.64]),
  );
}

/** A gimbal hung from an exposed yaw motor and damper plate. */
export function createHangingGimbal(design: CameraDesign, width: number, position: Point): Group {
  const dampers = createPair(side =>
    createPair(end => createSphere(0.11, BLACK_PLASTIC, [side * 0.36, 1.1, end * 0.3 - 0.25])),
  );
  return createGimbal(design, width, position).add(
    createBox([0.34, 0.8, 0.16], 0.06, BLACK_PLASTIC, [0, 0.26, -0.72]),
    createBox([0.34, 0.1, 0.6], 0.04, BLACK_PLASTIC, [0, 0.62, -0.5]),
    createCylinder(0.3, 0.36, GUNMETAL, [0, 0.8, -0.25]),
    createBox([1, 0.06, 0.9], 0.03, BLACK_PLASTIC, [0, 1, -0.25]),
    dampers,
    createBox([1, 0.06, 1.5], 0.03, BLACK_PLASTIC, [0, 1.2, -0.55]),
  );
}

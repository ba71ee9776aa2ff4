import {
  BoxGeometry,
  type BufferGeometry,
  ConeGeometry,
  CylinderGeometry,
  MathUtils,
  SphereGeometry,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { divideRange, type Range } from '../parts/hull';
import { FULL_TURN, type Point, type Point2, QUARTER_TURN } from '../parts/primitives';

/** An object on the terrain. The y of `position` is its height above the ground. */
export interface Prop {
  shape: keyof typeof PROP_GEOMETRIES;
  position: Point;
  size: Point;
  color: string;
  rotation?: Point;
}

const WHITE = '#f2f2f0';

/** Restarts three's seeded generator, so that a scene is the same on every run. */
function createRangeSampler(seed: number) {
  MathUtils.seededRandom(seed);
  return (min: number, max: number) => MathUtils.lerp(min, max, MathUtils.seededRandom());
}

function createCrownGeometry(): BufferGeometry {
  const getRandom = createRangeSampler(1);
  const clumps = divideRange([0, 1], 11).map((fraction, index) => {
    const spread = 0.38 * Math.sqrt(fraction);
    return new SphereGeometry(getRandom(0.15, 0.25), 6, 4)
      .translate(spread, 0.72 - 0.5 * fraction, 0)
      .rotateY(index * 2.4);
  });
  return mergeGeometries(clumps);
}

/** Each is one unit in size and stands on its origin. */
export const PROP_GEOMETRIES = {
  tree: createCrownGeometry(),
  building: new BoxGeometry().translate(0, 0.5, 0),
  box: new BoxGeometry().translate(0, 0.5, 0),
  cone: new CylinderGeometry(0.1, 0.5, 1, 16).translate(0, 0.5, 0),
  pole: new CylinderGeometry(0.3, 0.5, 1, 12).translate(0, 0.5, 0),
  pyramid: new ConeGeometry(Math.SQRT1_2, 1, 4).rotateY(QUARTER_TURN / 2).translate(0, 0.5, 0),
  ellipsoid: new SphereGeometry(0.5),
};

interface Woodland {
  count: number;
  xRange: Range;
  zRange: Range;
  crownSize: number;
  colors?: string[];
}

/** Scatters trees evenly; the terrain's isPropSite decides which of them show. */
export function scatterTrees({
  count,
  xRange,
  zRange,
  crownSize,
  colors = ['#2f5a28', '#44722c', '#628535'],
}: Woodland): Prop[] {
  const getRandom = createRangeSampler(count);
  return colors.flatMap(color =>
    Array.from({ length: count / colors.length }, (): Prop => {
      const size = crownSize * getRandom(0.6, 1.3);
      return {
        shape: 'tree',
        position: [getRandom(...xRange), 0, getRandom(...zRange)],
        size: [size, size * getRandom(0.9, 1.3), size],
        rotation: [0, getRandom(0, FULL_TURN), 0],
        color,
      };
    }),
  );
}

/** Four lots to each 120 m block, with the towers rising toward the centre of town. */
export function createCityBlocks(): Prop[] {
  const getRandom = createRangeSampler(8);
  const createBuilding = (x: number, z: number): Prop[] => {
    const centerWeight = Math.exp(-((Math.hypot(x + 800, z + 1500) / 620) ** 2));
    const height = getRandom(14, 52) + (50 + 330 * centerWeight) * getRandom(0, 1) ** 4;
    const [width, depth] = [getRandom(26, 44), getRandom(26, 44)];
    const color = getRandom(0, 1) > 0.5 ? '#56627a' : '#77737a';
    return [
      { shape: 'building', position: [x, 0, z], size: [width, height, depth], color },
      {
        shape: 'building',
        position: [x, height, z],
        size: [width * 0.6, height * 0.12, depth * 0.6],
        color,
      },
    ];
  };
  return divideRange([-5010, 810], 97).flatMap(x =>
    divideRange([-210, -5610], 90).flatMap(z => createBuilding(x, z)),
  );
}

export function createWindTurbine([x, z]: Point2): Prop[] {
  const hubHeight = 85;
  const blades = [0, 1, 2].map((index): Prop => ({
    shape: 'cone',
    position: [x, hubHeight, z + 5],
    size: [4, 46, 1.4],
    // Adding x gives each turbine its own blade angle.
    rotation: [0, 0, x + (index / 3) * FULL_TURN],
    color: WHITE,
  }));
  return [
    { shape: 'pole', position: [x, -1, z], size: [5, hubHeight, 5], color: WHITE },
    { shape: 'ellipsoid', position: [x, hubHeight, z], size: [5, 5, 15], color: WHITE },
    ...blades,
  ];
}

export function createBoat([x, z]: Point2, length: number, heading: number): Prop[] {
  const pose: Pick<Prop, 'position' | 'rotation'> = {
    position: [x, 0, z],
    rotation: [0, heading, 0],
  };
  return [
    { ...pose, shape: 'ellipsoid', size: [length * 0.3, length * 0.16, length], color: WHITE },
    {
      ...pose,
      shape: 'box',
      size: [length * 0.18, length * 0.16, length * 0.32],
      color: '#d9542b',
    },
  ];
}

export function createCar([x, z]: Point2, heading: number): Prop[] {
  const pose: Pick<Prop, 'shape' | 'position' | 'rotation'> = {
    shape: 'box',
    position: [x, 0, z],
    rotation: [0, heading, 0],
  };
  return [
    { ...pose, size: [1.9, 1, 4.6], color: WHITE },
    { ...pose, size: [1.7, 1.4, 2.8], color: '#1b222c' },
    { ...pose, size: [1.6, 1.5, 1.6], color: WHITE },
  ];
}

function createTrafficCone([x, z]: Point2): Prop[] {
  const color = '#f2501b';
  return [
    { shape: 'box', position: [x, 0, z], size: [0.66, 0.06, 0.66], color },
    { shape: 'cone', position: [x, 0, z], size: [0.52, 1, 0.52], color },
    { shape: 'pole', position: [x, 0.42, z], size: [0.38, 0.26, 0.38], color: WHITE },
  ];
}

function createGazebo([x, z]: Point2, color: string): Prop[] {
  const offsets = [-1.4, 1.4];
  const legs = offsets.flatMap(xOffset =>
    offsets.map((zOffset): Prop => ({
      shape: 'box',
      position: [x + xOffset, 0, z + zOffset],
      size: [0.07, 2.1, 0.07],
      color: WHITE,
    })),
  );
  return [
    { shape: 'pyramid', position: [x, 2.3, z], size: [3, 0.9, 3], color },
    { shape: 'box', position: [x, 2.05, z], size: [3, 0.25, 3], color },
    ...legs,
  ];
}

/** The seven cones that mark the figure 8, and two shelters for the pilots. */
export function createTrainingEquipment(): Prop[] {
  // prettier-ignore
  const coneSites: Point2[] = [[-12, 0], [-6, -6], [-6, 6], [0, 0], [6, -6], [6, 6], [12, 0]];
  return [
    ...coneSites.flatMap(createTrafficCone),
    ...createGazebo([-8.5, 14], '#1f5fc4'),
    ...createGazebo([-5, 14], '#d8322b'),
  ];
}

import type { Point, Point2 } from '../parts/primitives';
import {
  createBoat,
  createCar,
  createCityBlocks,
  createTrainingEquipment,
  createWindTurbine,
  type Prop,
  scatterTrees,
} from './props';

interface Light {
  sunColor: string;
  sunIntensity: number;
  horizonColor: string;
  zenithColor: string;
}

export interface AerialScene {
  orientation: 'landscape' | 'portrait';
  cameraPosition: Point;
  /** Below the horizon. */
  pitchDegrees: number;
  /** Left of the -z axis. */
  headingDegrees?: number;
  /** Azimuth right of the -z axis, and elevation. */
  sunDegrees: Point2;
  light: Light;
  /** The distance in metres at which haze hides about two thirds of the ground's colour. */
  visibility: number;
  mistHeight?: number;
  /** The distance in metres to the far edge of the ground mesh. */
  groundDepth: number;
  createProps?: () => Prop[];
}

// prettier-ignore
const LIGHTS = {
  sunrise: { sunColor: '#ffab5c', sunIntensity: 4, horizonColor: '#f7c9a8', zenithColor: '#5878ad' },
  sunset: { sunColor: '#ff9440', sunIntensity: 5, horizonColor: '#f5b67f', zenithColor: '#64789f' },
  golden: { sunColor: '#ffd9a3', sunIntensity: 4.6, horizonColor: '#f0dcc2', zenithColor: '#6590c7' },
  day: { sunColor: '#fff1dc', sunIntensity: 2.3, horizonColor: '#d3e3f0', zenithColor: '#4f8ad6' },
  alpine: { sunColor: '#ffcf9e', sunIntensity: 4, horizonColor: '#c6dbf2', zenithColor: '#3572c4' },
  dusk: { sunColor: '#ff6a33', sunIntensity: 3, horizonColor: '#d98a78', zenithColor: '#27407f' },
} satisfies Record<string, Light>;

const AUTUMN_COLORS = ['#d9861c', '#e3b02a', '#b8441c', '#c9661a', '#6f7d2a', '#2f5230'];

// prettier-ignore
const TURBINE_SITES: Point2[] = [[135, -430], [-170, -640], [260, -860], [-20, -1080], [-520, -1250], [560, -1450], [190, -1750], [-380, -2050], [900, -2300], [-1000, -2500]];

/** Each key names a shader in `terrains/`. */
const AERIAL_SCENES: Record<string, AerialScene> = {
  'misty-ridges-at-sunrise': {
    orientation: 'landscape',
    cameraPosition: [0, 950, -1650],
    pitchDegrees: 9,
    sunDegrees: [14, 4],
    light: LIGHTS.sunrise,
    visibility: 9500,
    mistHeight: 85,
    groundDepth: 26_000,
  },
  'snow-peaks': {
    orientation: 'landscape',
    cameraPosition: [0, 1650, 0],
    pitchDegrees: 5,
    sunDegrees: [-100, 12],
    light: LIGHTS.alpine,
    visibility: 32_000,
    mistHeight: 200,
    groundDepth: 50_000,
  },
  'desert-dunes': {
    orientation: 'landscape',
    cameraPosition: [0, 170, 0],
    pitchDegrees: 15,
    sunDegrees: [-92, 15],
    light: LIGHTS.alpine,
    visibility: 6000,
    groundDepth: 14_000,
  },
  'rice-terraces': {
    orientation: 'portrait',
    cameraPosition: [0, 185, -50],
    pitchDegrees: 35,
    sunDegrees: [-40, 20],
    light: LIGHTS.golden,
    visibility: 2200,
    groundDepth: 3500,
    createProps: () =>
      scatterTrees({ count: 6000, xRange: [-280, 280], zRange: [-800, -60], crownSize: 8 }),
  },
  'tea-hills': {
    orientation: 'landscape',
    cameraPosition: [0, 115, 0],
    pitchDegrees: 28,
    sunDegrees: [55, 19],
    light: LIGHTS.golden,
    visibility: 1300,
    mistHeight: 9,
    groundDepth: 1800,
    createProps: () =>
      scatterTrees({ count: 6000, xRange: [-330, 330], zRange: [-600, -40], crownSize: 7 }),
  },
  'river-bend': {
    orientation: 'landscape',
    cameraPosition: [0, 620, 0],
    pitchDegrees: 28,
    sunDegrees: [-70, 25],
    light: LIGHTS.golden,
    visibility: 7000,
    groundDepth: 8000,
    createProps: () => createBoat([60, -630], 30, 1.8),
  },
  'karst-peaks-at-sunset': {
    orientation: 'landscape',
    cameraPosition: [0, 290, 0],
    pitchDegrees: 10,
    sunDegrees: [12, 6],
    light: LIGHTS.sunset,
    visibility: 3600,
    groundDepth: 13_000,
  },
  'island-lake': {
    orientation: 'landscape',
    cameraPosition: [0, 420, 0],
    pitchDegrees: 15,
    sunDegrees: [75, 36],
    light: LIGHTS.day,
    visibility: 9000,
    groundDepth: 16_000,
  },
  'turquoise-coast': {
    orientation: 'portrait',
    cameraPosition: [0, 200, 0],
    pitchDegrees: 90,
    sunDegrees: [60, 42],
    light: LIGHTS.day,
    visibility: 20_000,
    groundDepth: 130,
    createProps: () => [
      ...scatterTrees({ count: 900, xRange: [-10, 100], zRange: [-90, 120], crownSize: 8 }),
      ...createBoat([-42, -32], 9, 0.6),
      ...createBoat([-24, -66], 7, 1),
    ],
  },
  'fields-from-above': {
    orientation: 'portrait',
    cameraPosition: [0, 400, 0],
    pitchDegrees: 90,
    sunDegrees: [-60, 24],
    light: LIGHTS.golden,
    visibility: 20_000,
    groundDepth: 260,
    createProps: () =>
      scatterTrees({ count: 4500, xRange: [-180, 180], zRange: [-230, 230], crownSize: 8 }),
  },
  'salt-ponds': {
    orientation: 'portrait',
    cameraPosition: [8, 230, 12],
    pitchDegrees: 90,
    sunDegrees: [40, 50],
    light: LIGHTS.day,
    visibility: 20_000,
    groundDepth: 150,
    createProps: () => createCar([1.6, 0], -0.4),
  },
  'autumn-forest-road': {
    orientation: 'portrait',
    cameraPosition: [0, 170, 0],
    pitchDegrees: 90,
    sunDegrees: [-25, 46],
    light: LIGHTS.day,
    visibility: 20_000,
    groundDepth: 110,
    createProps: () => [
      ...scatterTrees({
        count: 1800,
        xRange: [-78, 78],
        zRange: [-100, 100],
        crownSize: 7.5,
        colors: AUTUMN_COLORS,
      }),
      ...createCar([2.4, 0], 0.71),
    ],
  },
  'grassland-wind-farm': {
    orientation: 'landscape',
    cameraPosition: [0, 230, 0],
    pitchDegrees: 8,
    sunDegrees: [-105, 15],
    light: LIGHTS.alpine,
    visibility: 6000,
    groundDepth: 18_000,
    createProps: () => [
      ...TURBINE_SITES.flatMap(createWindTurbine),
      ...scatterTrees({ count: 6000, xRange: [-700, 700], zRange: [-1400, -250], crownSize: 11 }),
    ],
  },
  'rapeseed-in-bloom': {
    orientation: 'portrait',
    cameraPosition: [0, 260, -220],
    pitchDegrees: 18,
    sunDegrees: [60, 16],
    light: LIGHTS.golden,
    visibility: 3800,
    groundDepth: 13_000,
    createProps: () =>
      scatterTrees({ count: 4500, xRange: [-350, 350], zRange: [-900, -180], crownSize: 8 }),
  },
  'city-at-dusk': {
    orientation: 'landscape',
    cameraPosition: [0, 340, 0],
    pitchDegrees: 9,
    headingDegrees: 27,
    sunDegrees: [-42, 1],
    light: LIGHTS.dusk,
    visibility: 6500,
    groundDepth: 14_000,
    createProps: createCityBlocks,
  },
  'training-field-figure-eight': {
    orientation: 'landscape',
    cameraPosition: [7, 25, 28],
    pitchDegrees: 41,
    headingDegrees: 15,
    sunDegrees: [-75, 27],
    light: LIGHTS.golden,
    visibility: 2000,
    groundDepth: 110,
    createProps: () => [
      ...createTrainingEquipment(),
      ...scatterTrees({ count: 600, xRange: [-65, 45], zRange: [-60, 0], crownSize: 5 }),
    ],
  },
};

export function getAerialScene(sceneId: string): AerialScene {
  const scene = AERIAL_SCENES[sceneId];
  if (!scene) throw new Error(`No entry in AERIAL_SCENES for sceneId "${sceneId}"`);
  return scene;
}

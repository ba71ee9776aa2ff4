import type { FoldingDesign } from '../airframes/folding';
import { CAMERAS } from '../parts/gimbal';

const ORANGE_TIPS = { tipColor: '#f07f22' };
const AUTEL_ORANGE = '#f2600f';
const CHARCOAL = '#2c2e33';

// prettier-ignore
const BASES = {
  mavic: { shape: 'hammerhead', width: 0.4, height: 0.28, roundness: 0.5, color: '#63676d', sensors: 'corner', cameraWidth: 0.2, armSpan: 0.66, legs: 'front', rotor: ORANGE_TIPS },
  air: { shape: 'teardrop', width: 0.4, height: 0.28, roundness: 0.7, color: '#8e9298', sensors: 'corner', cameraWidth: 0.17, armSpan: 0.63, legs: 'front', rotor: ORANGE_TIPS },
  mini: { shape: 'teardrop', width: 0.44, height: 0.29, roundness: 0.8, color: '#cfd1d3', sensors: 'raised', cameraWidth: 0.18, armSpan: 0.62, legs: 'front', rotor: ORANGE_TIPS },
  classic: { shape: 'wedge', width: 0.4, height: 0.27, roundness: 0.38, color: '#d3d5d7', sensors: 'slots', cameraWidth: 0.15, armSpan: 0.6, legs: 'front' },
  enterprise: { shape: 'block', width: 0.42, height: 0.32, roundness: 0.42, color: '#8b8f95', sensors: 'corner', cameraWidth: 0.27, armSpan: 0.7, legs: 'front', rotor: ORANGE_TIPS },
} satisfies Record<string, FoldingDesign>;
const { mavic, air, mini, classic, enterprise } = BASES;

// prettier-ignore
export const FOLDING_DESIGNS: Record<string, FoldingDesign> = {
  'dji-mavic-4-pro': { ...mavic, shape: 'teardrop', width: 0.43, roundness: 0.75, color: '#585c63', camera: CAMERAS.tripleBall, cameraWidth: 0.27, hasNoseGimbal: true },
  'dji-mavic-3-pro': { ...mavic, camera: CAMERAS.triple, cameraWidth: 0.235 },
  'dji-mavic-3-classic': { ...mavic, camera: CAMERAS.single },
  'dji-mavic-3': { ...mavic, camera: CAMERAS.dual },
  'dji-mavic-3e': { ...mavic, camera: CAMERAS.dual, accessories: ['rtk', 'beacon'] },
  'dji-mavic-3m': { ...mavic, camera: CAMERAS.multiSensor, cameraWidth: 0.24, accessories: ['rtk', 'beacon'] },
  'dji-mavic-2-pro': { ...classic, color: '#74787e', roundness: 0.55, sensors: 'front', camera: CAMERAS.single, cameraWidth: 0.19, armSpan: 0.66, rotor: { tipColor: '#c5c9cf' } },
  'dji-air-3s': { ...air, camera: CAMERAS.twin, cameraWidth: 0.19, accessories: ['lidar'] },
  'dji-air-3': { ...air, color: '#7f8389', camera: CAMERAS.twin },
  'dji-air-2s': { ...classic, color: '#92969b', sensors: 'raised', camera: CAMERAS.wide, cameraWidth: 0.2 },
  'dji-mavic-air-2': { ...classic, color: '#85898f', sensors: 'front', camera: CAMERAS.compact, cameraWidth: 0.16 },
  'dji-mini-5-pro': { ...mini, color: '#a9adb2', camera: CAMERAS.single, cameraWidth: 0.22, accessories: ['lidar'] },
  'dji-mini-4-pro': { ...mini, camera: CAMERAS.single },
  'dji-mini-3-pro': { ...mini, camera: CAMERAS.compact, legs: 'none' },
  'dji-mini-3': { ...mini, sensors: 'slots', camera: CAMERAS.compact },
  'dji-mini-4k': { ...classic, width: 0.43, camera: CAMERAS.compact, rotor: ORANGE_TIPS },
  'dji-mini-2': { ...classic, width: 0.43, color: '#c6c8cb', camera: CAMERAS.compact, rotor: { ...ORANGE_TIPS, motorColor: '#c5c9cf' } },
  'dji-lito-x1': { ...mini, shape: 'hammerhead', color: '#b9bdc2', sensors: 'corner', camera: CAMERAS.single, accessories: ['lidar'] },
  'dji-lito-1': { ...mini, shape: 'hammerhead', color: '#dadcde', sensors: 'corner', camera: CAMERAS.compact, cameraWidth: 0.16 },
  'dji-matrice-4t': { ...enterprise, shape: 'hammerhead', color: '#9da1a6', camera: CAMERAS.multiSensor, accessories: ['rtk', 'beacon'] },
  'dji-matrice-5t': { ...enterprise, color: '#7b8087', camera: CAMERAS.multiSensor, cameraWidth: 0.29, legs: 'all', accessories: ['rtkPair', 'lidar', 'beacon'] },
  'dji-matrice-30t': { ...enterprise, height: 0.36, color: '#4f535a', armColor: CHARCOAL, sensors: 'front', camera: CAMERAS.multiSensor, armSpan: 0.82, legs: 'all', rotor: { radius: 0.5 }, accessories: ['rtkPair', 'beacon'] },
  'autel-evo-nano-plus': { ...classic, shape: 'teardrop', roundness: 0.8, color: AUTEL_ORANGE, sensors: 'front', camera: CAMERAS.compact },
  'autel-evo-lite-plus': { ...air, color: AUTEL_ORANGE, armColor: CHARCOAL, sensors: 'front', camera: { ...CAMERAS.ball, trimColor: '#b3261e' }, cameraWidth: 0.2, rotor: {} },
  'autel-evo-ii-dual-640t-v3': { ...enterprise, shape: 'wedge', color: AUTEL_ORANGE, armColor: CHARCOAL, bellyColor: CHARCOAL, sensors: 'front', camera: CAMERAS.sideBySide, rotor: { tipColor: '#f3f4f5' } },
  'autel-evo-max-4t': { ...enterprise, color: '#a5a9ad', deckColor: '#4a4e55', armColor: '#4a4e55', sensors: 'front', camera: CAMERAS.multiSensor, legs: 'all', accessories: ['beacon'] },
  'fimi-mini-3': { ...classic, shape: 'teardrop', roundness: 0.6, color: '#e6e7e9', deckColor: '#f08a3c', camera: CAMERAS.single },
  'fimi-x8-se-2020': { ...classic, width: 0.36, roundness: 0.9, color: '#f1f2f3', sensors: 'none', camera: CAMERAS.barrel, cameraWidth: 0.14, armSpan: 0.68 },
  'hubsan-zino-mini-pro': { ...classic, color: '#70767f', roundness: 0.6, sensors: 'front', camera: CAMERAS.single, rotor: { motorColor: '#c5c9cf' } },
  'hubsan-zino-2': { ...classic, shape: 'block', width: 0.37, height: 0.25, color: '#f1f2f3', bellyColor: CHARCOAL, sensors: 'none', camera: CAMERAS.barrel, armSpan: 0.68, accessories: ['lidar'] },
  'potensic-atom': { ...classic, width: 0.37, height: 0.25, roundness: 0.6, color: '#b6babf', camera: CAMERAS.compact },
  'potensic-atom-3': { ...classic, shape: 'hammerhead', roundness: 0.65, color: '#c3c6ca', deckColor: '#8b8f95', camera: { ...CAMERAS.single, trimColor: '#b3261e' }, cameraWidth: 0.19 },
  'antigravity-a1': { ...mini, shape: 'wedge', width: 0.38, color: '#eceded', deckColor: CHARCOAL, sensors: 'none', accessories: ['panoramicHead'] },
  'parrot-anafi': { ...classic, shape: 'slender', width: 0.25, height: 0.19, roundness: 0.95, color: '#3b3e44', sensors: 'none', camera: CAMERAS.barrel, hasNoseGimbal: true, armSpan: 0.52, legs: 'all' },
  'parrot-anafi-usa': { ...classic, shape: 'slender', width: 0.28, height: 0.21, roundness: 0.8, color: '#b4b8ba', armColor: '#55595f', sensors: 'none', camera: CAMERAS.triple, cameraWidth: 0.2, hasNoseGimbal: true, armSpan: 0.55, legs: 'all' },
  'skydio-2': { ...classic, shape: 'block', width: 0.34, height: 0.18, color: '#26282d', deckColor: '#1f6fe0', sensors: 'corner', camera: CAMERAS.compact, hasNoseGimbal: true, hasInvertedFrontRotors: true, legs: 'none', rotor: { tipColor: '#1f6fe0' } },
  'skydio-x10': { ...enterprise, width: 0.36, height: 0.26, color: '#c3c6ca', deckColor: CHARCOAL, armColor: CHARCOAL, camera: CAMERAS.multiSensor, cameraWidth: 0.25, hasNoseGimbal: true, legs: 'all', rotor: { bladeCount: 3, radius: 0.42, tipColor: '#1f6fe0' } },
  'yuneec-mantis-g': { ...classic, shape: 'teardrop', width: 0.38, height: 0.23, color: '#292b30', sensors: 'none', camera: { ...CAMERAS.ball, trimColor: '#b3261e' }, hasNoseGimbal: true },
};

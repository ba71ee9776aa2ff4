import type { CinemaDesign } from '../airframes/cinema';
import type { CargoDesign, SprayerDesign } from '../airframes/heavy-lift';
import type { IndustrialDesign } from '../airframes/industrial';
import type { ShellDesign } from '../airframes/shell';
import type { VtolDesign } from '../airframes/vtol';
import { CAMERAS } from '../parts/gimbal';
import type { TubeArmsDesign } from '../parts/tube-frame';

const ROTOR = { radius: 0.5, motorRadius: 0.07, chordRatio: 0.18, motorColor: '#6a6d73' };
const SMALL_ROTOR = { ...ROTOR, radius: 0.32, motorRadius: 0.05 };
const ARMS: TubeArmsDesign = {
  count: 4,
  length: 0.9,
  tubeRadius: 0.027,
  rise: 0.04,
  mount: 'upright',
  clampColor: '#8b8f95',
  rotor: ROTOR,
};
const HEAVY_ARMS: TubeArmsDesign = {
  ...ARMS,
  length: 1.05,
  tubeRadius: 0.036,
  rise: 0.1,
  rotor: { ...ROTOR, radius: 0.56, motorRadius: 0.08 },
};
const COAXIAL_ARMS: TubeArmsDesign = { ...HEAVY_ARMS, mount: 'coaxial' };
const XAG_RED = '#d61f26';

export const CINEMA_DESIGNS: Record<string, CinemaDesign> = {
  'dji-inspire-3': { color: '#43464c', boomHeight: 0.36, cameraWidth: 0.23, tipColor: '#f07f22' },
  'dji-inspire-2': { color: '#a4a8ae', boomHeight: 0.02, cameraWidth: 0.18, tipColor: '#c5c9cf' },
};

export const SHELL_DESIGNS: Record<string, ShellDesign> = {
  'dji-phantom-4-pro-v2-0': { hasRtk: false },
  'dji-phantom-4-rtk': { hasRtk: true },
};

// prettier-ignore
export const INDUSTRIAL_DESIGNS: Record<string, IndustrialDesign> = {
  'dji-matrice-350-rtk': { body: 'sealed', color: '#44474d', legHeight: 0.62, arms: { ...ARMS, mount: 'inverted', rise: 0.14, clampColor: '#c8281f' }, payload: { camera: CAMERAS.multiSensor, width: 0.22, position: [0, -0.35, 0.42] } },
  'dji-matrice-400': { body: 'sealed', color: '#777c84', legHeight: 0.66, arms: { ...ARMS, tubeRadius: 0.032, rotor: { ...ROTOR, tipColor: '#f07f22' } }, payload: { camera: CAMERAS.multiSensor, width: 0.24, position: [0, -0.37, 0.42] }, hasLidarTurret: true },
  'yuneec-h520e': { body: 'streamlined', color: '#f4610c', legHeight: 0.6, arms: { ...ARMS, count: 6, length: 0.76, tubeRadius: 0.021, rotor: SMALL_ROTOR }, payload: { camera: CAMERAS.ball, width: 0.21, position: [0, -0.35, 0.2] } },
  'freefly-alta-x': { body: 'ring', color: '#2f93f5', legHeight: 0.72, arms: { ...HEAVY_ARMS, rise: 0, clampColor: '#2f93f5' }, payload: { camera: { ...CAMERAS.barrel, trimColor: '#c8281f' }, width: 0.31, position: [0, -0.45, 0.16] } },
  'holybro-x500-v2': { body: 'kit', color: '#1f7be8', legHeight: 0.6, arms: { ...ARMS, length: 0.78, rise: 0, tubeRadius: 0.024, clampColor: '#1f7be8', rotor: { ...SMALL_ROTOR, radius: 0.39, color: '#e6e7e9' } } },
};

// prettier-ignore
export const SPRAYER_DESIGNS: Record<string, SprayerDesign> = {
  'dji-agras-t100': { color: '#4a4e55', accentColor: '#f07f22', arms: COAXIAL_ARMS, tankWidth: 0.76, tankDepth: 0.66, neckHeight: 0.22 },
  'dji-agras-t50': { color: '#6b6f76', accentColor: '#1fa85b', arms: COAXIAL_ARMS, tankWidth: 0.62, tankDepth: 0.56, neckHeight: 0.19 },
  'dji-agras-t25': { color: '#6b6f76', accentColor: '#1fa85b', arms: { ...HEAVY_ARMS, length: 0.98 }, tankWidth: 0.52, tankDepth: 0.48, neckHeight: 0.15 },
  'dji-agras-mg-1s': { color: '#eceded', accentColor: '#2f7fd0', arms: { ...ARMS, count: 8, length: 1.05, rotor: { ...SMALL_ROTOR, radius: 0.36 } }, tankWidth: 0.52, tankDepth: 0.46, neckHeight: 0.04 },
  'xag-p150-max': { color: XAG_RED, accentColor: '#2c2e33', arms: { ...HEAVY_ARMS, clampColor: XAG_RED, rotor: { ...HEAVY_ARMS.rotor, radius: 0.62, motorColor: XAG_RED } }, tankWidth: 0.74, tankDepth: 0.62, neckHeight: 0.18 },
  'xag-p100-pro': { color: XAG_RED, accentColor: XAG_RED, arms: { ...HEAVY_ARMS, rise: 0.03 }, tankWidth: 0.62, tankDepth: 0.54, neckHeight: 0.07 },
};

// prettier-ignore
export const CARGO_DESIGNS: Record<string, CargoDesign> = {
  'dji-flycart-30': { color: '#55595f', accentColor: '#f07f22', arms: COAXIAL_ARMS, load: 'case' },
  'dji-flycart-100': { color: '#3f4248', accentColor: '#f2b616', arms: { ...COAXIAL_ARMS, tubeRadius: 0.042 }, load: 'winch' },
};

export const VTOL_DESIGNS: Record<string, VtolDesign> = {
  'jouav-cw-15': { accentColor: '#1f5fc4', halfSpan: 1.35, tail: 'T', hasTurret: true },
  'jouav-cw-007': { accentColor: '#e8481c', halfSpan: 1.15, tail: 'V', hasTurret: false },
};

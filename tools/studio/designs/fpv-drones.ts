import type { CagedDesign } from '../airframes/caged';
import type { DuctedDesign } from '../airframes/ducted';
import type { RacerDesign } from '../airframes/racer';
import type { WhoopDesign } from '../airframes/whoop';

// prettier-ignore
export const DUCTED_DESIGNS: Record<string, DuctedDesign> = {
  'dji-flip': { color: '#d8dadc', ductColor: '#cfd1d3', width: 0.32, height: 0.32, ductHeight: 0.045, grille: 'spokes', bladeCount: 2, nose: 'cameraAndSensor' },
  'dji-neo': { color: '#dcdee0', ductColor: '#d3d5d7', width: 0.28, height: 0.2, ductHeight: 0.11, grille: 'bars', bladeCount: 3, nose: 'camera' },
  'dji-neo-2': { color: '#bfc3c7', ductColor: '#8e9298', width: 0.3, height: 0.24, ductHeight: 0.09, grille: 'rings', bladeCount: 3, nose: 'cameraAndSensor', hasAntennas: true },
  'dji-avata-360': { color: '#6b6f76', ductColor: '#4c5057', width: 0.31, height: 0.23, ductHeight: 0.1, grille: 'none', bladeCount: 4, nose: 'panoramic' },
  'dji-avata-2': { color: '#62666d', ductColor: '#55595f', width: 0.32, height: 0.26, ductHeight: 0.11, grille: 'none', bladeCount: 3, nose: 'camera' },
  'dji-avata': { color: '#45484e', ductColor: '#2a2c31', width: 0.33, height: 0.42, ductHeight: 0.16, grille: 'none', bladeCount: 5, nose: 'camera' },
};

// prettier-ignore
export const CAGED_DESIGNS: Record<string, CagedDesign> = {
  'hoverair-x1-pro': { color: '#777c84', cageColor: '#34373c', accentColor: '#c5c9cf', cameraWidth: 0.16 },
  'hoverair-x1-promax': { color: '#2c2e33', cageColor: '#222428', accentColor: '#e39a3b', cameraWidth: 0.19 },
};

// prettier-ignore
export const RACER_DESIGNS: Record<string, RacerDesign> = {
  'iflight-nazgul-evoque-f5-v3-o4': { accentColor: '#f2b616', propellerColor: '#19b5d8', frontMotor: [0.52, 0.38], rearMotor: [0.48, -0.42], load: 'sidePanels' },
  'iflight-mach-r5-sport': { accentColor: '#e0283c', propellerColor: '#f0384e', frontMotor: [0.41, 0.45], rearMotor: [0.41, -0.45], load: 'raceCanopy' },
  'iflight-taurus-x8-v3-o4': { accentColor: '#c8281f', propellerColor: '#3b3e45', frontMotor: [0.6, 0.42], rearMotor: [0.55, -0.48], load: 'cinemaCamera', isCoaxial: true },
  'geprc-mark5-o4-pro-dc': { accentColor: '#f2661b', propellerColor: '#f58a2e', frontMotor: [0.57, 0.3], rearMotor: [0.44, -0.48], load: 'actionCamera' },
};

// prettier-ignore
export const WHOOP_DESIGNS: Record<string, WhoopDesign> = {
  'betafpv-air65': { size: 'tiny', ductColor: '#eef2f5', accentColor: '#1f7be8', propellerColor: '#2f93f5' },
  'betafpv-pavo20-pro': { size: 'cine', ductColor: '#2f7fd0', accentColor: '#2c2e33', propellerColor: '#8b95a3' },
  'geprc-cinelog30-v3-o4-pro': { size: 'cine', ductColor: '#26282d', bumperColor: '#14b89a', accentColor: '#14b89a', propellerColor: '#69727f', hasTopBattery: true },
};

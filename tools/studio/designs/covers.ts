import type { BackdropColors } from '../stage/backdrop';

/** Up to three aircraft on a coloured floor. The first stands in front. */
export interface LineUpCover {
  modelIds: string[];
  backdrop: BackdropColors;
}

/** One aircraft in flight over an aerial scene. */
export interface FlightCover {
  modelId: string;
  sceneId: string;
  heading: 'left' | 'right';
}

/** Keyed by article id. */
// prettier-ignore
export const COVER_DESIGNS: Record<string, LineUpCover | FlightCover> = {
  'mini-air-or-mavic': { modelIds: ['dji-air-3s', 'dji-mini-5-pro', 'dji-mavic-4-pro'], backdrop: ['#dcebfb', '#6fa0dc'] },
  'first-fpv-drone': { modelIds: ['iflight-nazgul-evoque-f5-v3-o4', 'betafpv-air65', 'geprc-cinelog30-v3-o4-pro'], backdrop: ['#e6defa', '#8a78cf'] },
  'palm-drones-compared': { modelIds: ['dji-neo-2', 'dji-flip', 'hoverair-x1-promax'], backdrop: ['#fbd9bd', '#e8875a'] },
  'thermal-drones-compared': { modelIds: ['dji-matrice-4t', 'autel-evo-max-4t', 'dji-matrice-30t'], backdrop: ['#d3efe9', '#3f9a94'] },
  'lito-series-launch': { modelIds: ['dji-lito-x1', 'dji-lito-1'], backdrop: ['#fbe9b0', '#e5ac33'] },
  'panoramic-drones-arrive': { modelIds: ['antigravity-a1', 'dji-avata-360'], backdrop: ['#a9d3ee', '#23629e'] },
  'matrice-5t-first-figures': { modelIds: ['dji-matrice-5t'], backdrop: ['#7896c4', '#101d3a'] },
  'weight-classes-and-licences': { modelIds: ['dji-mini-4-pro', 'dji-matrice-400', 'dji-flycart-30'], backdrop: ['#e2f0d5', '#7fae72'] },
  'registration-and-remote-id': { modelId: 'dji-neo', sceneId: 'city-at-dusk', heading: 'left' },
  'revised-laws-of-2026': { modelId: 'dji-air-3s', sceneId: 'misty-ridges-at-sunrise', heading: 'right' },
  'mini-4-pro-by-the-figures': { modelId: 'dji-mini-4-pro', sceneId: 'island-lake', heading: 'left' },
  'choosing-a-sprayer': { modelId: 'dji-agras-t50', sceneId: 'rapeseed-in-bloom', heading: 'right' },
  'flycart-30-by-the-figures': { modelId: 'dji-flycart-30', sceneId: 'snow-peaks', heading: 'left' },
  'cw-15-by-the-figures': { modelId: 'jouav-cw-15', sceneId: 'river-bend', heading: 'right' },
};

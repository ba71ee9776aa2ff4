/** One more price report gives this model a median. */
export const MODEL_WITH_TWO_REPORTS = 'dji-air-3s';

/** Most viewed first. */
export const POPULAR_MODEL_IDS = [
  'dji-mini-5-pro',
  'dji-mavic-4-pro',
  'antigravity-a1',
  'dji-air-3s',
  'dji-neo-2',
  'dji-mini-4-pro',
  'dji-avata-2',
  'hoverair-x1-promax',
  'dji-flip',
  'dji-agras-t100',
];

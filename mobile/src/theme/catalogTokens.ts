export const MODEL_PICTURE_RATIO = 4 / 3;
export const COVER_PICTURE_RATIO = 16 / 9;

export const thumbnailWidth = { sm: 64, md: 80, lg: 104, card: 196, row: '31%' } as const;

export const catalogSize = { rankMedal: 24, countBadge: 18, brandInitial: 84 } as const;

/** The width that a column of scenario labels needs, by language. */
export const scenarioColumnWidth = { zh: 56, en: 68 } as const;

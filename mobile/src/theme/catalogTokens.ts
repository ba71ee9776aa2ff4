export const MODEL_PICTURE_RATIO = 4 / 3;

export const thumbnailWidth = { xs: 48, sm: 64, md: 88, lg: 112 } as const;

export const GRAMS_PER_KILOGRAM = 1000;
export const KMH_PER_METRE_PER_SECOND = 3.6;

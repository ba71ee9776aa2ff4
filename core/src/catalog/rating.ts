export const MAX_STARS = 5;
export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** `starCounts` holds the number of reviews with 1 to 5 stars. */
export function summarizeRating(starCounts: number[]) {
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const starTotal = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingCount, ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount };
}

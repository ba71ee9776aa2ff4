import { subtractDays } from '../common/time';

const MAX_NEW_AGE_DAYS = 90;

/** A `releaseDate` that is a year or a month counts from its first day. */
export function getReleaseStartDate(releaseDate: string): string {
  if (/^\d{4}$/.test(releaseDate)) return `${releaseDate}-01-01`;
  if (/^\d{4}-\d{2}$/.test(releaseDate)) return `${releaseDate}-01`;
  return releaseDate;
}

export function isNewRelease(releaseDate: string | null, today: string): boolean {
  if (releaseDate === null) return false;
  const startDate = getReleaseStartDate(releaseDate);
  return startDate <= today && startDate >= subtractDays(today, MAX_NEW_AGE_DAYS);
}

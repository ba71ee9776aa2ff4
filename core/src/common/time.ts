export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Shanghai has no daylight saving time.
const CHINA_UTC_OFFSET_MS = 8 * HOUR_MS;

/** The calendar date in Asia/Shanghai, as YYYY-MM-DD. Every daily rule uses this day. */
export function getChinaDate(timeMs: number): string {
  return new Date(timeMs + CHINA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** The instant at which the YYYY-MM-DD `date` starts in Asia/Shanghai. */
export function getChinaDayStartMs(date: string): number {
  return Date.parse(date) - CHINA_UTC_OFFSET_MS;
}

/** `date` and the result are YYYY-MM-DD. */
export function subtractDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) - dayCount * DAY_MS).toISOString().slice(0, 10);
}

import { DAY_MS } from '../common/time';

/** `date` and the result are YYYY-MM-DD. */
export function subtractDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) - dayCount * DAY_MS).toISOString().slice(0, 10);
}

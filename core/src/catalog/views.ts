import { subtractDays } from '../common/time';

export const VIEW_WINDOW_DAYS = 30;

/** The earliest date that `views30d` includes. The window includes `today`. */
export function getViewWindowStart(today: string): string {
  return subtractDays(today, VIEW_WINDOW_DAYS - 1);
}

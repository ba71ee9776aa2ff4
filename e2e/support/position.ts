import type { Page } from '@playwright/test';
import { POSITION_STORAGE_KEY } from '../../dev/simulated-positions';

/** From the next page load, the phone answers with this key of SIMULATED_POSITIONS. */
export async function simulatePosition(page: Page, name: string) {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [POSITION_STORAGE_KEY, name],
  );
}

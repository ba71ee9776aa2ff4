import { getCategoryName, type LicenceCategory } from '@hoverbook/core/exam/categories';
import type { Page } from '@playwright/test';
import { findButton } from './app';

export const findRow = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Chooses `category` and opens its guides from the Exam tab. */
export async function openGuides(page: Page, category: LicenceCategory) {
  await page.goto(`/exam?category=${category}`);
  await findButton(page, getCategoryName(category).en).waitFor();
  await findRow(page, /^Practical guides/).click();
}

export async function advancePhases(page: Page, phaseCount: number) {
  for (let index = 0; index < phaseCount; index++) await findButton(page, 'Next phase').click();
}

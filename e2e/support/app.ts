import { expect, type Page } from '@playwright/test';
import { findLatestCode, runSql } from './stack';

/** Screens beneath the top one stay in the page, so text is matched only where it is visible. */
export const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const findInput = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const findHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function chooseOption(page: Page, fieldLabel: string, optionName: string) {
  await findButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

/** Clicks the button that opens the file chooser, and picks `files` in it. */
export async function chooseFiles(page: Page, buttonName: string | RegExp, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Completes the sign-in form, which must be open, with the code from the mail inbox. */
export async function submitSignInForm(page: Page, email: string) {
  // An earlier sign-in by the same address would impose the resend delay.
  await runSql('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await findButton(page, 'Send code').click();
  await expect(findText(page, `Sent to ${email}`)).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await findLatestCode(email));
  await findButton(page, 'Sign in').click();
  await expect(findText(page, 'Sign in to Hoverbook')).toBeHidden();
}

/** Signs in to an existing account: a test login, or one from `createMember`. */
export async function signIn(page: Page, { email }: { email: string }) {
  await page.goto('/sign-in');
  await submitSignInForm(page, email);
}

/** Turns the network off, once the preview has all the code that a phone has in its bundle. */
export async function goOffline(page: Page) {
  await page.locator('html[data-screens-loaded]').waitFor({ state: 'attached' });
  await page.context().setOffline(true);
}

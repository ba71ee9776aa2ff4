import { createEmail } from '../backend/test/api-client';
import { findButton, findText, goOffline, signIn, submitSignInForm } from './support/app';
import { createMember } from './support/stack';
import { expect, test } from './support/test';

test('a first sign-in by mailed code asks for a nickname', async ({ page }) => {
  await page.goto('/me');
  await findButton(page, 'Sign in').click();
  await submitSignInForm(page, createEmail());
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Ridge Flyer');
  await findButton(page, 'Done').click();

  await expect(findText(page, 'Ridge Flyer')).toBeVisible();
});

test('a member stays signed in after a restart', async ({ page }) => {
  await signIn(page, await createMember({ nickname: 'Night Owl' }));
  await page.goto('/me');

  await expect(findText(page, 'Night Owl')).toBeVisible();
});

test('the offline banner follows the network', async ({ page }) => {
  await page.goto('/me');
  await goOffline(page);
  await expect(findText(page, 'You are offline')).toBeVisible();

  await page.context().setOffline(false);
  await expect(findText(page, 'You are offline')).toBeHidden();
});

import { TEST_LOGINS } from '../../dev/test-logins';
import { findButton, findText, signIn } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/test';

test('member', async ({ page }) => {
  await signIn(page, TEST_LOGINS[0]);
  await page.goto('/me');
  await findButton(page, 'Edit profile').waitFor();
  await captureScreen(page, 'me-member', { height: 1500 });
  await findButton(page, 'Edit profile').click();
  await findText(page, 'Interests').waitFor();
  await captureScreen(page, 'me-profile');
  await page.goto('/me/delete-account');
  await findText(page, 'Kept without your name').waitFor();
  await captureScreen(page, 'me-delete-account');
});

test('privacy and about', async ({ page }) => {
  await page.goto('/privacy');
  await findText(page, 'What we collect').waitFor();
  await captureScreen(page, 'me-privacy', { height: 1200 });
  await page.goto('/about');
  await findText(page, 'Credits').waitFor();
  await captureScreen(page, 'me-about', { height: 1400 });
});

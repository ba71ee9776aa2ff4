import { findButton, findText, openTab, signIn, submitSignInForm } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { createMember, runSql } from '../support/stack';
import { test } from '../support/test';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Me');
  await captureScreen(page, 'account-visitor');
  await findButton(page, 'Sign in').click();
  await findText(page, 'Sign in to Hoverbook').waitFor();
  await findButton(page, 'Sign in').click();
  await captureScreen(page, 'account-sign-in');
  await submitSignInForm(page, 'new-pilot@example.test');
  await captureScreen(page, 'account-nickname');
});

test('expired session', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await runSql('DELETE FROM sessions WHERE user_id = $1', [member.id]);
  await page.goto('/me');
  await findText(page, 'You have been signed out').waitFor();
  await captureScreen(page, 'account-expired');
});

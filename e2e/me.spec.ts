import { createImage } from '../backend/test/upload-image';
import { chooseFiles, findButton, findText, signIn } from './support/app';
import { createMember } from './support/stack';
import { expect, test } from './support/test';

test('a member edits every field of the profile', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.goto('/me');
  await findButton(page, 'Edit profile').click();
  const buffer = await createImage().png().toBuffer();
  await chooseFiles(page, 'Change picture', { name: 'me.png', mimeType: 'image/png', buffer });
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Night Owl');
  await findButton(page, 'City: Choose').click();
  await page.getByRole('dialog').locator('input').fill('chengdu');
  await findText(page, /^Chengdu$/).click();
  await findButton(page, 'Add a model').click();
  await page.getByRole('dialog').locator('input').fill('Air 3S');
  await page.getByRole('checkbox', { name: 'DJI Air 3S' }).click();
  await findButton(page, /^Done/).click();
  await page.getByRole('checkbox', { name: 'Film' }).click();
  await findButton(page, 'Save').click();

  await expect(findText(page, 'Night Owl')).toBeVisible();
  expect((await member.get('/me')).body).toMatchObject({
    avatarUrl: expect.stringMatching(/^\/media\//),
    city: '成都市',
    ownedModelIds: ['dji-air-3s'],
    interests: ['film'],
  });
});

test('deleting the account returns to visitor mode without a sign-in prompt', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.goto('/me');
  await findButton(page, 'Delete account').click();
  await expect(findText(page, 'Kept without your name')).toBeVisible();
  await findButton(page, 'Delete account').click();
  await findButton(page, 'Delete forever').click();

  await expect(findText(page, 'Hello, pilot')).toBeVisible();
  await expect(findText(page, 'You have been signed out')).toBeHidden();
  expect((await member.get('/me')).status).toBe(401);
});

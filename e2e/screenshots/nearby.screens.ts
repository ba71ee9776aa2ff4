import { TEST_LOGINS } from '../../dev/test-logins';
import { findButton, findText, goOffline, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { simulatePosition } from '../support/position';
import { createMember } from '../support/stack';
import { test } from '../support/test';

test('visitor and empty states', async ({ page }) => {
  await page.goto('/nearby');
  await findText(page, 'Find someone to fly with').waitFor();
  await captureScreen(page, 'nearby-visitor');

  const member = await createMember();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 36.06, longitude: 103.83 });
  await signIn(page, member);
  await openTab(page, 'Nearby');
  await findButton(page, 'Use my location').click();
  await findText(page, 'Try a larger radius').waitFor();
  await captureScreen(page, 'nearby-empty');

  await member.put(
    `/blocks/${(await createMember({ nickname: '每天都要飞满二十块电池的周末航拍爱好者' })).id}`,
  );
  await page.goto('/blocked');
  await findButton(page, 'Unblock').waitFor();
  await captureScreen(page, 'nearby-blocked');
});

test.describe('with demo data', () => {
  test.skip(process.env.DEMO_DATA === 'off');

  test('city list', async ({ page }) => {
    await simulatePosition(page, 'Permission denied');
    await signIn(page, await createMember());
    await openTab(page, 'Nearby');
    await findButton(page, 'Shenzhen').waitFor();
    await captureScreen(page, 'nearby-first-use');
    await findButton(page, 'Use my location').click();
    await findText(page, 'Location is not allowed').waitFor();
    await captureScreen(page, 'nearby-denied');
  });

  test('pilots and the invitation form', async ({ page }) => {
    await simulatePosition(page, 'Shenzhen');
    await signIn(page, TEST_LOGINS[1]);
    await openTab(page, 'Nearby');
    await findButton(page, 'Use my location').click();
    await findText(page, 'Seen in the last 7 days').waitFor();
    await captureScreen(page, 'nearby-list');

    await page.getByRole('radio', { name: '5 km' }).click();
    await findButton(page, 'Show map').click();
    await findButton(page, '南山飞友').click();
    await captureScreen(page, 'nearby-map');

    await findButton(page, /南山飞友.*km/).click();
    await findText(page, 'Interests').waitFor();
    await captureScreen(page, 'nearby-pilot');

    await findButton(page, 'Invite to fly').click();
    await findButton(page, 'Send invitation').click();
    await captureScreen(page, 'nearby-invitation-form');
  });

  test('inbox', async ({ page }) => {
    await signIn(page, TEST_LOGINS[0]);
    await page.goto('/invitations');
    await findText(page, 'Accepted').waitFor();
    await captureScreen(page, 'nearby-inbox');

    await findButton(page, /View map/)
      .first()
      .click();
    await captureScreen(page, 'nearby-meeting-spot');
    await findButton(page, 'Close').click();

    await page.getByRole('radio', { name: 'Sent' }).click();
    await findText(page, 'Declined').waitFor();
    await goOffline(page);
    await captureScreen(page, 'nearby-sent-offline');
  });
});

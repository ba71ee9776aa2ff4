import { getCell } from '@hoverbook/core/geo/cells';
import { SIMULATED_POSITIONS } from '../dev/simulated-positions';
import { findButton, findText, openTab, signIn } from './support/app';
import { simulatePosition } from './support/position';
import { createMember, runSql } from './support/stack';
import { expect, test } from './support/test';

async function createPilotIn(positionName: string, nickname: string) {
  const pilot = await createMember({ nickname });
  await pilot.patch('/me', { shareLocation: true });
  await pilot.put('/location', SIMULATED_POSITIONS[positionName].coordinate);
  return pilot;
}

async function searchAsNewMember(page, positionName: string) {
  const member = await createMember();
  await simulatePosition(page, positionName);
  await signIn(page, member);
  await openTab(page, 'Nearby');
  await findButton(page, 'Use my location').click();
  return member;
}

test('acceptance 8: with location denied, Nearby explains and lists the pilots of the city', async ({
  page,
}) => {
  await searchAsNewMember(page, 'Permission denied');

  await expect(findText(page, 'Distances need your location')).toBeVisible();
  await expect(findButton(page, 'Shenzhen')).toBeVisible();
  await expect(findButton(page, /DJI/).first()).toBeVisible();
  await expect(findButton(page, /\d km/)).toHaveCount(0);
});

test('acceptance 9: an invitation arrives as pending, and its acceptance reaches the sender', async ({
  page,
  secondPage,
}) => {
  const recipient = await createPilotIn('Beijing', 'Invited pilot');
  await signIn(secondPage, recipient);
  await secondPage.goto('/invitations');
  await expect(findText(secondPage, 'No invitations yet')).toBeVisible();

  await searchAsNewMember(page, 'Beijing');
  await findButton(page, /Invited pilot/).click();
  await findButton(page, 'Invite to fly').click();
  await findButton(page, 'Meeting spot: Choose').click();
  await findButton(page, 'Use this spot').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('North gate at ten');
  await findButton(page, 'Send invitation').click();
  await expect(findText(page, 'Pending')).toBeVisible();

  await expect(findText(secondPage, 'North gate at ten')).toBeVisible();
  await expect(findText(secondPage, 'Pending')).toBeVisible();
  await findButton(secondPage, 'Accept').click();

  await expect(findText(page, 'Accepted')).toBeVisible();
  await expect(findButton(page, 'Navigate')).toBeVisible();
});

test("the sharing switch stores the member's cell, and deletes it again", async ({ page }) => {
  const member = await searchAsNewMember(page, 'Hangzhou');
  const readStoredCells = () =>
    runSql('SELECT geohash6 FROM pilot_locations WHERE user_id = $1', [member.id]);

  await page.getByRole('switch', { name: 'Share my location' }).click();
  await expect
    .poll(readStoredCells)
    .toEqual([{ geohash6: getCell(SIMULATED_POSITIONS.Hangzhou.coordinate) }]);
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await expect.poll(readStoredCells).toEqual([]);
});

test('a blocked pilot leaves the list, and returns after being unblocked', async ({ page }) => {
  await createPilotIn('Chengdu', 'Noisy pilot');
  await searchAsNewMember(page, 'Chengdu');
  await findButton(page, /Noisy pilot/).click();
  await findButton(page, 'Block').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(findText(page, 'Seen in the last 7 days')).toBeVisible();
  await expect(findButton(page, /Noisy pilot/)).toHaveCount(0);

  await page.goto('/blocked');
  await findButton(page, 'Unblock').click();
  await expect(findText(page, 'You have not blocked anyone')).toBeVisible();
  await page.goto('/nearby');
  await expect(findButton(page, /Noisy pilot/)).toBeVisible();
});

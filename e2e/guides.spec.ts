import { findButton, findHeading, goOffline, signIn } from './support/app';
import { createMember } from './support/stack';
import { advancePhases, findRow, openGuides } from './support/study';
import { expect, test } from './support/test';

const findImage = (page, name) => page.getByRole('img', { name });
const findTailInItem = page => page.getByRole('checkbox', { name: 'I hold tail-in' });

test('a checked item counts in the list of guides', async ({ page }) => {
  await page.goto('/guides');
  await findRow(page, /^Take-off and hover/).click();
  await findTailInItem(page).click();
  await findButton(page, 'Back').click();

  await expect(findRow(page, /^Take-off and hover/)).toContainText('Checklist 1/4');
});

test("a visitor's checklist is kept through sign-in and a restart", async ({ page }) => {
  await page.goto('/guides/hover');
  await findTailInItem(page).check();
  await signIn(page, await createMember());
  await page.goto('/guides/hover');

  await expect(findTailInItem(page)).toBeChecked();
});

test("one licence's checklist does not count for another", async ({ page }) => {
  await page.goto('/guides/hover');
  await findTailInItem(page).check();
  await openGuides(page, 'multirotor-bvlos');

  await expect(findRow(page, /^Take-off and hover/)).toContainText('Checklist 0/4');
});

test('a guide opens offline with its figure', async ({ page }) => {
  await page.goto('/guides');
  await findRow(page, /^Spot landing/).waitFor();
  await goOffline(page);
  await findRow(page, /^Spot landing/).click();

  await expect(findImage(page, /Ground effect/)).toBeVisible();
});

test("a link to another licence's guide leads to one's own guides", async ({ page }) => {
  await page.goto('/guides/instructor-oral');
  await findButton(page, 'Show my guides').click();

  await expect(findRow(page, /^Take-off and hover/)).toBeVisible();
});

test('dragging the slider moves the figure-8 to that phase', async ({ page }) => {
  await page.goto('/guides/figure-eight');
  const slider = page.getByRole('slider');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });

  await expect(findHeading(page, 'Back to the centre')).toBeVisible();
});

test('playback runs to the end and stops', async ({ page }) => {
  await page.goto('/guides/yaw');
  await advancePhases(page, 4);
  await findButton(page, 'Play').click();

  await expect(findButton(page, 'Next phase')).toBeDisabled();
  await expect(findButton(page, 'Play')).toBeVisible();
});

test('mode 1 moves pitch to the left stick', async ({ page }) => {
  await page.goto('/guides/figure-eight');
  await advancePhases(page, 1);
  await page.getByRole('radio', { name: 'Mode 1' }).click();

  await expect(findImage(page, 'Left stick: Pitch forward, Yaw left')).toBeVisible();
});

test('the yaw can be shown anticlockwise', async ({ page }) => {
  await page.goto('/guides/yaw');
  await advancePhases(page, 1);
  await page.getByRole('radio', { name: 'Anticlockwise' }).click();

  await expect(findImage(page, 'Top view, heading 270°')).toBeVisible();
});

test('instructors see the figure-8 flown backwards', async ({ page }) => {
  await openGuides(page, 'multirotor-instructor');
  await findRow(page, /^Backward figure-8/).click();
  await advancePhases(page, 1);

  await expect(findImage(page, 'Right stick: Pitch back, Roll left')).toBeVisible();
});

test('helicopter instructors are told not to hold the stick in manual mode', async ({ page }) => {
  await openGuides(page, 'helicopter-instructor');
  await findRow(page, /^Backward figure-8/).click();

  await expect(page.getByText('Pitch and roll here show the tilt to keep')).toBeVisible();
});

import { mkdir } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP_PX = 12;
const LAYOUT_DELAY_MS = 300;
const CAPTURE_TIMEOUT_MS = 60_000;

const DEFAULT_VARIANT = { colorScheme: 'light', locale: 'en-GB', width: 390 };
const VARIANTS = [
  { colorScheme: 'light', locale: 'zh-CN', width: 390, checksAccessibility: true },
  { colorScheme: 'dark', locale: 'en-GB', width: 390, checksAccessibility: true },
  { colorScheme: 'light', locale: 'en-GB', width: 320 },
  { colorScheme: 'dark', locale: 'zh-CN', width: 320 },
];

async function applyVariant(page: Page, { colorScheme, locale, width }, height: number) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  // The app reads the system language each time it comes to the foreground.
  await page.evaluate(value => {
    Object.defineProperty(navigator, 'language', { value, configurable: true });
    window.dispatchEvent(new Event('visibilitychange'));
    return document.fonts.ready;
  }, locale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/**
 * Writes screenshots/NAME.png: the current screen in both themes, languages and widths, side by
 * side. It also checks the screen with axe. A larger `height` shows more of a long screen.
 */
export async function captureScreen(page: Page, name: string, { height = 844 } = {}) {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const images = [];
  let left = 0;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, height);
    images.push({ input: await page.screenshot(), left, top: 0 });
    left += variant.width + GAP_PX;
    if (variant.checksAccessibility) {
      expect.soft(await findSeriousViolations(page), `${name}, ${variant.colorScheme}`).toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT, 844);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left - GAP_PX, height, channels: 3, background: 'grey' } })
    .composite(images)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

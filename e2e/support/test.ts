import { test as baseTest, expect, type Page } from '@playwright/test';
import { getStack } from './stack';

function collectErrors(page: Page, errors: string[]) {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    // Chromium itself logs every refused or offline request.
    const isRequestLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
  });
}

/** Every test also fails on an uncaught exception or a console error. */
export const test = baseTest.extend<{ secondPage: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  baseURL: ({}, provide) => provide(getStack().previewUrl),

  async page({ page }, provide) {
    const errors = [];
    collectErrors(page, errors);
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A second phone, with storage of its own. */
  async secondPage({ browser }, provide) {
    const page = await browser.newPage();
    const errors = [];
    collectErrors(page, errors);
    await provide(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

export { expect };

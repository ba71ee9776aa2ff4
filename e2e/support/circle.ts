import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

/** Tests share one feed, so each post's text is unique. */
export const createPostText = () => `Flight ${randomUUID().slice(0, 8)}`;

export const findPosts = (page: Page) => page.getByTestId('post').filter({ visible: true });

export const findPost = (page: Page, text: string) => findPosts(page).filter({ hasText: text });

export async function openFeed(page: Page) {
  await page.goto('/circle');
  await expect(findPosts(page).first()).toBeVisible();
}

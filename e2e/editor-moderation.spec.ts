import { randomUUID } from 'node:crypto';
import { findButton, findText } from './support/app';
import { createName, openSearchResult, test } from './support/editor';
import { createMember } from './support/stack';
import { expect } from './support/test';

test('a resolved question leaves the queue', async ({ page, editor }) => {
  const { id: questionId, stem } = await editor.addRecord('questions', { stem: createName() });
  await editor.post('/question-reports', {
    id: randomUUID(),
    questionId,
    revision: 1,
    reason: 'typo',
    text: '',
  });
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto('/editor/reported-questions');
  const card = page.getByTestId('reported-question').filter({ hasText: stem });
  await findButton(card, 'Resolve').click();
  await expect(card).toBeHidden();
});

test('an editor removes a false price report', async ({ page, editor }) => {
  const model = await editor.addRecord('models', { name: createName() });
  const member = await createMember();
  await member.post('/purchase-prices', {
    modelId: model.id,
    priceCny: 1511,
    purchasedOn: '2026-01-01',
  });
  await page.goto('/editor/price-reports');
  await findButton(page, 'Choose a model').click();
  await openSearchResult(page.getByRole('dialog'), model.name);
  await expect(findButton(page, 'Delete')).toHaveCount(1);
  await findButton(page, 'Delete').click();
  await findButton(page.getByRole('dialog'), 'Delete').click();
  await expect(findText(page, 'No price reports')).toBeVisible();
});

test('an editor removes a member’s review', async ({ page, editor }) => {
  const { id: modelId } = await editor.addRecord('models');
  const member = await createMember();
  await member.post('/reviews', { modelId, stars: 1, text: 'Buy followers' });
  await page.goto(`/models/${modelId}/reviews`);
  await findButton(page, 'Delete').click();
  await findButton(page.getByRole('dialog'), 'Delete').click();
  await expect(findText(page, 'Buy followers')).toBeHidden();
});

test('an editor removes a member’s comment', async ({ page }) => {
  const member = await createMember();
  const { body: post } = await member.post('/posts', { text: createName() });
  await member.post('/comments', { postId: post.id, text: 'Buy followers' });
  await page.goto(`/posts/${post.id}`);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await findButton(page.getByRole('dialog'), 'Delete').click();
  await expect(findText(page, 'Buy followers')).toBeHidden();
});

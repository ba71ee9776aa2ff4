import { createPost, reportPost } from '../../backend/test/community';
import { chooseFiles, findButton, findText, goOffline, signIn } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { findPosts, openFeed } from '../support/circle';
import { createMember } from '../support/stack';
import { test } from '../support/test';

const getPicturePath = (name: string) => `dev/demo/pictures/${name}.webp`;

test('feeds, viewer and post', async ({ page }) => {
  await signIn(page, await createMember());
  await openFeed(page);
  await captureScreen(page, 'circle-latest', { height: 1700 });
  await findButton(page, 'Picture 2').first().click();
  await captureScreen(page, 'circle-viewer');
  await findButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Hot' }).click();
  await findPosts(page).first().waitFor();
  await captureScreen(page, 'circle-hot');

  await openFeed(page);
  await findButton(page, '4 comments').click();
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Lovely light.');
  await findButton(page, 'Send').click();
  await findButton(page, 'Delete comment').waitFor();
  await captureScreen(page, 'circle-post', { height: 1000 });
  await findButton(page, 'More').click();
  await findButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'False information' }).click();
  await captureScreen(page, 'circle-report');
});

test('compose', async ({ page }) => {
  await signIn(page, await createMember());
  await page.goto('/me/posts');
  await findText(page, 'You have not posted yet').waitFor();
  await captureScreen(page, 'circle-my-posts-empty');
  await findButton(page, 'New post').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('周末去了趟茶山，雾散得刚刚好。');
  await chooseFiles(
    page,
    'Add pictures',
    ['tea-hills', 'rice-terraces', 'river-bend'].map(getPicturePath),
  );
  await findButton(page, 'Add a model').click();
  await page.getByRole('checkbox').first().click();
  await findButton(page, /^Done/).click();
  await findButton(page, 'Publish').waitFor();
  await goOffline(page);
  await chooseFiles(page, 'Add pictures', getPicturePath('snow-peaks'));
  await findButton(page, 'Retry picture 4').waitFor();
  await captureScreen(page, 'circle-compose-offline');
  await page.context().setOffline(false);
  await findButton(page, 'Retry picture 4').click();
  await findButton(page, 'Publish').waitFor();
  await captureScreen(page, 'circle-compose');
});

test('moderation', async ({ page }) => {
  const editor = await createMember({ role: 'editor', nickname: 'A very long nickname' });
  const post = await createPost(editor, { text: 'Took it up to 900 m right beside the airport.' });
  await reportPost(await Promise.all([1, 2, 3].map(() => createMember())), post, 'unsafeFlight');
  await editor.patch(`/posts/${post.id}`, { text: 'A quiet flight in the park.' });
  await signIn(page, editor);
  await page.goto('/editor/reported-posts');
  await findText(page, 'Text when reported').waitFor();
  await captureScreen(page, 'circle-reported-posts');
  await page.goto(`/posts/${post.id}`);
  await findText(page, 'In review').waitFor();
  await captureScreen(page, 'circle-post-in-review');
});

import sharp from 'sharp';
import { createPost, reportPost } from '../backend/test/community';
import { createImage, uploadImage } from '../backend/test/upload-image';
import {
  chooseFiles,
  findButton,
  findText,
  goOffline,
  openTab,
  signIn,
  submitSignInForm,
} from './support/app';
import { createPostText, findPost, findPosts, openFeed } from './support/circle';
import { createMember, getStack, runSql } from './support/stack';
import { expect, test } from './support/test';

const findTextField = page => page.getByRole('textbox', { name: 'Text' });
const createOtherPost = async (content = {}) =>
  createPost(await createMember(), { text: createPostText(), ...content });

test('acceptance 7: offline, Circle compose is disabled under a banner', async ({ page }) => {
  await signIn(page, await createMember());
  await openFeed(page);
  await findButton(page, 'New post').click();
  await findTextField(page).fill('Written in a tunnel');
  await goOffline(page);

  await expect(findText(page, 'You are offline')).toBeVisible();
  await expect(findButton(page, 'Publish')).toBeDisabled();
  await findButton(page, 'Back').click();
  await expect(findButton(page, 'New post')).toBeDisabled();
});

test('acceptance 10: a post reported by three members moves from the feed to the queue', async ({
  page,
  secondPage: editorPage,
}) => {
  const post = await createOtherPost();
  await reportPost([await createMember(), await createMember()], post);
  await signIn(page, await createMember());
  await page.goto(`/posts/${post.id}`);
  await findButton(page, 'More').click();
  await findButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'Illegal or dangerous flying' }).click();
  await findButton(page, 'Send report').click();

  await findButton(page, 'Back to the Circle').click();
  await expect(findPosts(page).first()).toBeVisible();
  await expect(findPost(page, post.text)).toBeHidden();
  await signIn(editorPage, await createMember({ role: 'editor' }));
  await editorPage.goto('/editor/reported-posts');
  const queuedPost = editorPage.getByTestId('reported-post').filter({ hasText: post.text });
  await expect(queuedPost).toContainText('3 reports');
  await expect(queuedPost).toContainText('Illegal or dangerous flying');
});

test('acceptance 12: a post that is created, edited and deleted is in neither list', async ({
  page,
}) => {
  const [text, editedText] = [createPostText(), createPostText()];
  await signIn(page, await createMember());
  await openFeed(page);
  await findButton(page, 'New post').click();
  await findTextField(page).fill(text);
  await findButton(page, 'Publish').click();

  await findButton(page, text).click();
  await findButton(page, 'More').click();
  await findButton(page, 'Edit post').click();
  await findTextField(page).fill(editedText);
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Just now · Edited')).toBeVisible();
  await findButton(page, 'Back').click();

  await findButton(page, editedText).click();
  await findButton(page, 'More').click();
  await findButton(page, 'Delete post').click();
  await findButton(page, 'Delete').click();
  await expect(findPosts(page).first()).toBeVisible();
  await expect(findPost(page, editedText)).toBeHidden();
  await openTab(page, 'Me');
  await findButton(page, /^My posts/).click();
  await expect(findText(page, 'You have not posted yet')).toBeVisible();
});

test('an author sees that an editor took the post down', async ({
  page,
  secondPage: authorPage,
}) => {
  const author = await createMember();
  const post = await createPost(author, { text: createPostText() });
  await reportPost(await Promise.all([createMember(), createMember(), createMember()]), post);
  await signIn(page, await createMember({ role: 'editor' }));
  await page.goto('/editor/reported-posts');
  const queuedPost = page.getByTestId('reported-post').filter({ hasText: post.text });
  await queuedPost.getByRole('button', { name: 'Take down' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take down' }).click();
  await expect(queuedPost).toBeHidden();

  await signIn(authorPage, author);
  await authorPage.goto('/me/posts');
  await expect(findPost(authorPage, post.text)).toContainText('Taken down');
});

test("a visitor's like is applied after sign-in", async ({ page }) => {
  const { email } = await createMember();
  await page.goto(`/posts/${(await createOtherPost()).id}`);
  await findButton(page, 'Like, 0').click();
  await submitSignInForm(page, email);
  await expect(findButton(page, 'Unlike, 1')).toBeVisible();
});

test("a visitor's comment is sent after sign-in", async ({ page }) => {
  const { email } = await createMember();
  await page.goto(`/posts/${(await createOtherPost()).id}`);
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Lovely light');
  await findButton(page, 'Send').click();
  await submitSignInForm(page, email);
  await expect(findText(page, '1 comment')).toBeVisible();
  await expect(findText(page, 'Lovely light')).toBeVisible();
});

test('a member deletes their own comment', async ({ page }) => {
  const [member, post] = [await createMember(), await createOtherPost()];
  await member.post('/comments', { postId: post.id, text: 'Lovely light' });
  await signIn(page, member);
  await page.goto(`/posts/${post.id}`);
  await findButton(page, 'Delete comment').click();
  await findButton(page, 'Delete').click();
  await expect(findText(page, 'No comments yet')).toBeVisible();
});

test('a model tag opens the model', async ({ page }) => {
  await page.goto(`/posts/${(await createOtherPost({ modelIds: ['dji-air-3'] })).id}`);
  await findButton(page, 'DJI Air 3').click();
  await expect(page).toHaveURL(/models\/dji-air-3$/);
});

test('the viewer opens at the tapped picture and pages from it', async ({ page }) => {
  const author = await createMember();
  const images = await Promise.all([1, 2, 3].map(() => uploadImage(author)));
  await page.goto(`/posts/${(await createPost(author, { images })).id}`);
  await findButton(page, 'Picture 2').click();
  await expect(page.getByRole('img', { name: 'Picture 2' })).toBeInViewport({ ratio: 0.9 });
  await findButton(page, 'Next picture').click();
  await expect(page.getByRole('img', { name: 'Picture 3' })).toBeInViewport({ ratio: 0.9 });
});

test('the viewer fits its picture to the phone frame in a wide window', async ({ page }) => {
  const author = await createMember();
  const post = await createPost(author, { images: [await uploadImage(author)] });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`/posts/${post.id}`);
  await findButton(page, 'Picture 1').click();
  await expect(page.getByRole('img', { name: 'Picture 1' })).toHaveCSS('width', '390px');
});

test('a pinch zooms the picture in the viewer', async ({ page }) => {
  const author = await createMember();
  const post = await createPost(author, { images: [await uploadImage(author)] });
  await page.goto(`/posts/${post.id}`);
  await findButton(page, 'Picture 1').click();
  await expect(findButton(page, 'Zoom in')).toBeVisible();

  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offset: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [195 - offset, 195 + offset].map((x, id) => ({ id, x, y: 420 })),
    });
  await sendTouches('touchStart', 20);
  for (const offset of [40, 60, 80]) await sendTouches('touchMove', offset);
  await expect(findButton(page, 'Zoom out')).toBeVisible();
});

test('a posted sideways photo is upright, at 1600 px, without GPS (scenario 23)', async ({
  page,
}) => {
  const buffer = await createImage(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 32/1 35/1' } })
    .jpeg()
    .toBuffer();
  const member = await createMember();
  await signIn(page, member);
  await page.goto('/circle/compose');
  await findTextField(page).fill(createPostText());
  await chooseFiles(page, 'Add pictures', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(findButton(page, 'Remove picture 1')).toBeVisible();
  await findButton(page, 'Publish').click();
  await expect(findText(page, /^Published$/)).toBeVisible();

  const [post] = (await member.get('/me/posts')).body.items;
  const response = await fetch(getStack().apiUrl + post.images[0]);
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600 });
});

test("no recycled row shows the first post's like or expansion (scenario 21)", async ({ page }) => {
  test.slow();
  const member = await createMember();
  // Old posts, which leave the top of the shared feed to the other tests.
  await runSql(
    `INSERT INTO posts (id, user_id, text, created_at)
     SELECT gen_random_uuid(), $1, 'Row ' || number || repeat(E'.\\nline', 7), date '2020-01-01' - number
     FROM generate_series(0, 100) AS number`,
    [member.id],
  );
  await signIn(page, member);
  await page.goto('/me/posts');
  const firstPost = findPost(page, 'Row 0.');
  await firstPost.getByRole('button', { name: 'Like, 0' }).click();
  await firstPost.getByRole('button', { name: 'Show more' }).click();
  const changedButtonName = /^(Unlike|Show less)/;
  await expect(firstPost.getByRole('button', { name: changedButtonName })).toHaveCount(2);

  const otherPosts = findPosts(page).filter({ hasNotText: 'Row 0.' });
  while (!(await findPost(page, 'Row 100.').isVisible())) {
    await page.mouse.wheel(0, 800);
    expect(await otherPosts.getByRole('button', { name: changedButtonName }).count()).toBe(0);
  }
  expect(await findPosts(page).count()).toBeLessThan(30);
});

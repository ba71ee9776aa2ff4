import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPost } from '../../test/community';
import { startTestServer } from '../../test/test-server';
import { uploadImage } from '../../test/upload-image';

let server;
let author;

beforeAll(async () => {
  server = await startTestServer();
  author = await server.signInMember();
});
afterAll(() => server.close());

const getStatuses = urls => Promise.all(urls.map(async url => (await author.get(url)).status));

test('deleting a post removes its pictures and thumbnails', async () => {
  const url = await uploadImage(author);
  const post = await createPost(author, { images: [url] });
  await author.delete(`/posts/${post.id}`);
  expect(await getStatuses([url, getThumbnailUrl(url)])).toEqual([404, 404]);
});

test('an edit removes only the pictures that it drops', async () => {
  const images = [await uploadImage(author), await uploadImage(author)];
  const post = await createPost(author, { images });
  await author.patch(`/posts/${post.id}`, { images: [images[1]] });
  expect(await getStatuses(images)).toEqual([404, 200]);
});

test('a refused post leaves its valid uploads usable', async () => {
  const url = await uploadImage(author);
  await author.post('/posts', { text: 'Two', images: [url, '/media/absent.webp'] });
  expect((await createPost(author, { images: [url] })).images).toEqual([url]);
});

import { DAY_MS, MINUTE_MS } from '@hoverbook/core/common/time';
import { HOT_SNAPSHOT_LIFETIME_MS } from '@hoverbook/core/community/feed-cursor';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createPost, listAllIds, signInMembers } from '../../test/community';
import { startTestServer } from '../../test/test-server';
import { FeedService } from './feed.service';
import { savePostCounts } from './hot-scores';

const HOT_PATH = '/posts?sort=hot&pageSize=2';

let server;
let author;
let reader;
/** Six posts, newest first. */
let posts;
let postIds;

beforeAll(async () => {
  server = await startTestServer();
  [author, reader] = await signInMembers(server, 2);
});
beforeEach(async () => {
  await server.dataSource.query('DELETE FROM posts');
  posts = [];
  for (let count = 0; count < 6; count++) {
    server.clock.advanceTime(MINUTE_MS);
    posts.unshift(await createPost(author));
  }
  postIds = posts.map(post => post.id);
});
afterAll(() => server.close());

const deleteExpiredScores = () => server.application.get(FeedService).deleteExpiredScores();

async function listRemainingHotIds(firstPage) {
  const { body } = await reader.get(`/posts?sort=hot&cursor=${firstPage.nextCursor}`);
  return body.items.map(post => post.id);
}

test.each(['latest', 'hot'])('%s pages neither repeat nor skip while others post', async sort => {
  const path = `/posts?sort=${sort}&pageSize=2`;
  expect(await listAllIds(reader, path, () => createPost(author))).toEqual(postIds);
});

test.each(['latest', 'hot'])('%s pages list posts with equal sort keys once each', async sort => {
  await server.dataSource.query(
    `UPDATE posts SET created_at = '2027-01-01'; UPDATE hot_scores SET score = 1`,
  );
  const ids = await listAllIds(reader, `/posts?sort=${sort}&pageSize=2`);
  expect(ids.sort()).toEqual(postIds.sort());
});

test('hot pages do not skip a post that likes lift above the cursor', async () => {
  const likeOldestPost = () => reader.put(`/posts/${postIds.at(-1)}/like`);
  expect(await listAllIds(reader, HOT_PATH, likeOldestPost)).toEqual(postIds);
});

test('hot pages do not repeat a post that an unlike drops below the cursor', async () => {
  const likePath = `/posts/${postIds.at(-1)}/like`;
  await reader.put(likePath);
  const ids = await listAllIds(reader, HOT_PATH, () => reader.delete(likePath));
  expect(ids).toEqual([postIds.at(-1), ...postIds.slice(0, -1)]);
});

test('hot pages ignore a like that began before the first page and committed after it', async () => {
  const oldestPost = { ...posts.at(-1), createdAt: new Date(posts.at(-1).createdAt) };
  const firstPage = await server.dataSource.transaction(async manager => {
    await savePostCounts(manager, { ...oldestPost, likeCount: 1 }, server.clock.getDate());
    return (await reader.get(HOT_PATH)).body;
  });
  expect(await listRemainingHotIds(firstPage)).toEqual(postIds.slice(2));
});

test('a hot cursor keeps its order through the periodic cleanup', async () => {
  const { body: firstPage } = await reader.get(HOT_PATH);
  await reader.put(`/posts/${postIds.at(-1)}/like`);
  server.clock.advanceTime(HOT_SNAPSHOT_LIFETIME_MS - 10 * MINUTE_MS);
  await deleteExpiredScores();
  expect(await listRemainingHotIds(firstPage)).toEqual(postIds.slice(2));
});

test('an expired hot cursor is refused', async () => {
  const { body: firstPage } = await reader.get(HOT_PATH);
  server.clock.advanceTime(HOT_SNAPSHOT_LIFETIME_MS + MINUTE_MS);
  const { status, body } = await reader.get(`${HOT_PATH}&cursor=${firstPage.nextCursor}`);
  expect([status, body.code]).toEqual([400, 'invalid_cursor']);
});

test('the cleanup leaves one score for each post', async () => {
  await reader.put(`/posts/${postIds[0]}/like`);
  server.clock.advanceTime(2 * DAY_MS);
  await deleteExpiredScores();
  expect(await server.dataSource.query('SELECT FROM hot_scores')).toHaveLength(posts.length);
});

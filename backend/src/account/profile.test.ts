import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createPost } from '../../test/community';
import { seedCatalog } from '../../test/seed-catalog';
import { startTestServer } from '../../test/test-server';
import { uploadImage } from '../../test/upload-image';

let server;
let member;

beforeAll(async () => {
  server = await startTestServer();
  await seedCatalog(server);
});
beforeEach(async () => {
  member = await server.signInMember();
});
afterAll(() => server.close());

test('a replaced avatar is removed', async () => {
  const avatarUrl = await uploadImage(member);
  await member.patch('/me', { avatarUrl });
  await member.patch('/me', { avatarUrl: await uploadImage(member) });
  expect((await member.get(avatarUrl)).status).toBe(404);
});

test('an update that omits the avatar keeps its file', async () => {
  const avatarUrl = await uploadImage(member);
  await member.patch('/me', { avatarUrl });
  await member.patch('/me', { city: '深圳市' });
  expect((await member.get(avatarUrl)).status).toBe(200);
});

test('turning sharing off deletes the stored location', async () => {
  const listLocations = () =>
    server.dataSource.query('SELECT FROM pilot_locations WHERE user_id = $1', [member.id]);
  await member.patch('/me', { shareLocation: true });
  await member.put('/location', { lat: 22.54, lng: 114.05 });
  expect(await listLocations()).toHaveLength(1);
  await member.patch('/me', { shareLocation: false });
  expect(await listLocations()).toHaveLength(0);
});

test('a model that leaves the catalog is no longer named by a profile or a post', async () => {
  const modelIds = ['xag-p150', 'dji-air-3'];
  await member.patch('/me', { ownedModelIds: modelIds });
  const post = await createPost(member, { modelIds });
  await server.dataSource.query(`DELETE FROM models WHERE id = 'xag-p150'`);

  expect((await member.get('/me/summary')).body.ownedModels).toMatchObject([{ id: 'dji-air-3' }]);
  expect((await member.get(`/posts/${post.id}`)).body.modelIds).toEqual(['dji-air-3']);
});

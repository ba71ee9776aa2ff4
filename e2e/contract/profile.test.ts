import { beforeEach, expect, test } from 'vitest';
import { createPost } from '../../backend/test/community';
import { seedCatalog } from '../../backend/test/seed-catalog';
import { uploadImage } from '../../backend/test/upload-image';
import { describeContract } from './servers';

function defineTests({ signInMember }) {
  let member;

  beforeEach(async () => {
    member = await signInMember();
  });

  test('every profile field is saved', async () => {
    const profile = {
      avatarUrl: await uploadImage(member),
      city: '深圳市',
      ownedModelIds: ['dji-air-3'],
      interests: ['film'],
      shareLocation: true,
    };
    await member.patch('/me', profile);
    expect((await member.get('/me')).body).toMatchObject(profile);
  });

  test.each([
    { avatarUrl: 'https://example.test/face.jpg' },
    { ownedModelIds: ['no-such-model'] },
    { interests: ['knitting'] },
  ])('the update %j is refused', async update => {
    expect((await member.patch('/me', update)).status).toBe(400);
  });

  test('the summary counts posts and received likes, and names the owned models', async () => {
    const [post] = [await createPost(member), await createPost(member)];
    await (await signInMember()).put(`/posts/${post.id}/like`);
    await member.patch('/me', { ownedModelIds: ['dji-air-3', 'dji-air-3'] });
    expect((await member.get('/me/summary')).body).toEqual({
      postCount: 2,
      receivedLikeCount: 1,
      ownedModels: [{ id: 'dji-air-3', name: '大疆 Air 3', en: { name: 'DJI Air 3' } }],
    });
  });

  test('deleting the account revokes its token', async () => {
    await member.delete('/me');
    expect((await member.get('/me')).status).toBe(401);
  });

  test("a deleted member's comment stays without an author, and their like goes", async () => {
    const author = await signInMember();
    const { id: postId } = await createPost(author);
    await member.put(`/posts/${postId}/like`);
    await member.post('/comments', { postId, text: 'Nice' });
    await member.delete('/me');

    const { body } = await author.get(`/comments?postId=${postId}`);
    expect(body.items).toMatchObject([{ text: 'Nice', userId: null, author: null }]);
    expect((await author.get(`/posts/${postId}`)).body.likeCount).toBe(0);
  });
}

describeContract('profile', defineTests, { seedBackend: seedCatalog });

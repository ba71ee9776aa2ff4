import { commentSchema } from '@hoverbook/core/community/comment';
import { postSchema } from '@hoverbook/core/community/post';
import { beforeEach, expect, test } from 'vitest';
import { createPost, listAllIds } from '../../backend/test/community';
import { seedCatalog } from '../../backend/test/seed-catalog';
import { uploadImage } from '../../backend/test/upload-image';
import { describeContract } from './servers';

function defineTests({ createVisitor, signInMember }) {
  let author;
  let reader;
  let post;
  let postPath;

  beforeEach(async () => {
    [author, reader] = await Promise.all([signInMember(), signInMember()]);
    post = await createPost(author);
    postPath = `/posts/${post.id}`;
  });

  const addComment = (member, text = 'Nice') => member.post('/comments', { postId: post.id, text });

  test("a visitor reads a post with its pictures, models and author's public profile", async () => {
    const content = { images: [await uploadImage(author)], modelIds: ['xag-p150', 'dji-air-3'] };
    const { id } = await createPost(author, content);
    const { body } = await createVisitor().get(`/posts/${id}`);
    expect(postSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      ...content,
      author: { id: author.id },
      models: [{ name: '极飞 P150' }, { en: { name: 'DJI Air 3' } }],
    });
  });

  test('a visitor cannot post', async () => {
    expect((await createVisitor().post('/posts', { text: 'Hello' })).status).toBe(401);
  });

  test.each([
    [2000, 201],
    [2001, 400],
  ])('a post of %i emoji gives %i (scenario 28)', async (count, status) => {
    expect((await author.post('/posts', { text: '🚁'.repeat(count) })).status).toBe(status);
  });

  test.each([
    ['only full-width spaces', { text: '\u3000\u3000' }],
    ['ten pictures', { images: Array.from({ length: 10 }, (_, index) => `/media/${index}.webp`) }],
    ['a picture on another site', { images: ['https://example.test/photo.jpg'] }],
    ['an unknown model', { modelIds: ['no-such-model'] }],
  ])('a post with %s is refused', async (_name, content) => {
    expect((await author.post('/posts', { text: 'Hello', ...content })).status).toBe(400);
  });

  test("a post cannot use another member's upload", async () => {
    const { body } = await author.patch(postPath, { images: [await uploadImage(reader)] });
    expect(body.code).toBe('upload_unavailable');
  });

  test('a retried create returns the same post', async () => {
    const sendPost = () => author.post('/posts', { text: 'Once' }, { 'idempotency-key': 'once' });
    expect((await sendPost()).body).toEqual((await sendPost()).body);
  });

  test('a late retry does not publish a deleted post again', async () => {
    const sendPost = () => author.post('/posts', { text: 'Once' }, { 'idempotency-key': 'once' });
    await author.delete(`/posts/${(await sendPost()).body.id}`);
    await sendPost();
    expect(await listAllIds(author, '/me/posts?')).toEqual([post.id]);
  });

  test('an edit changes only the fields that it names', async () => {
    await author.patch(postPath, { modelIds: ['dji-air-3'] });
    const { body } = await author.patch(postPath, { text: 'Second flight' });
    expect(body).toMatchObject({
      text: 'Second flight',
      modelIds: ['dji-air-3'],
      editedAt: expect.any(String),
    });
  });

  test.each(['patch', 'delete'])('only the author can %s a post', async method => {
    expect((await reader[method](postPath, { text: 'Mine now' })).status).toBe(403);
  });

  test.each(['/posts?sort=latest', '/posts?sort=hot', '/me/posts?'])(
    'a deleted post leaves %s',
    async path => {
      await author.delete(postPath);
      expect(await listAllIds(author, path)).not.toContain(post.id);
    },
  );

  test('a like lifts a post above a newer one in the hot feed', async () => {
    const expectedIds = [post.id, (await createPost(author)).id];
    await reader.put(`${postPath}/like`);
    const ids = await listAllIds(reader, '/posts?sort=hot&pageSize=7');
    expect(ids.filter(id => expectedIds.includes(id))).toEqual(expectedIds);
  });

  test.each(['latest', 'hot'])('a malformed %s cursor is refused', async sort => {
    expect((await reader.get(`/posts?sort=${sort}&cursor=1_2`)).body.code).toBe('invalid_cursor');
  });

  test('a repeated like counts once, and shows as liked only to its member', async () => {
    await reader.put(`${postPath}/like`);
    expect((await reader.put(`${postPath}/like`)).body).toEqual({ isLiked: true, likeCount: 1 });
    expect((await author.get(postPath)).body).toMatchObject({ isLiked: false, likeCount: 1 });
  });

  test('an unlike without a like changes nothing', async () => {
    expect((await reader.delete(`${postPath}/like`)).body).toEqual({
      isLiked: false,
      likeCount: 0,
    });
  });

  test('comments are paged newest first', async () => {
    const first = commentSchema.strict().parse((await addComment(reader)).body);
    const { body: second } = await addComment(author);
    const ids = await listAllIds(createVisitor(), `/comments?postId=${post.id}&pageSize=1`);
    expect(ids).toEqual([second.id, first.id]);
  });

  test('a comment of 501 characters is refused', async () => {
    const { body } = await addComment(reader, '飞'.repeat(501));
    expect(body.message).toBe('text: Use at most 500 characters');
  });

  test("deleting one's own comment lowers the count", async () => {
    const [{ body: comment }] = [await addComment(reader), await addComment(reader)];
    await reader.delete(`/comments/${comment.id}`);
    expect((await reader.get(postPath)).body.commentCount).toBe(1);
  });

  test("nobody deletes another member's comment", async () => {
    const { body: comment } = await addComment(reader);
    expect((await author.delete(`/comments/${comment.id}`)).status).toBe(403);
  });

  test.each(['latest', 'hot'])('a block hides each member from the other in %s', async sort => {
    const readerPost = await createPost(reader);
    await reader.put(`/blocks/${author.id}`);
    expect(await listAllIds(reader, `/posts?sort=${sort}`)).not.toContain(post.id);
    expect(await listAllIds(author, `/posts?sort=${sort}`)).not.toContain(readerPost.id);
  });

  test('a blocked member cannot open, like or comment on the post', async () => {
    await author.put(`/blocks/${reader.id}`);
    const responses = [
      await reader.get(postPath),
      await reader.put(`${postPath}/like`),
      await addComment(reader),
    ];
    expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
  });

  test("a blocked member cannot list the post's comments", async () => {
    await author.put(`/blocks/${reader.id}`);
    expect((await reader.get(`/comments?postId=${post.id}`)).status).toBe(403);
  });

  test("a blocked member's earlier comments are hidden", async () => {
    await addComment(reader);
    await author.put(`/blocks/${reader.id}`);
    expect(await listAllIds(author, `/comments?postId=${post.id}`)).toEqual([]);
  });
}

describeContract('circle', defineTests, { seedBackend: seedCatalog });

import { reportedPostSchema } from '@hoverbook/core/community/report';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createPost, listAllIds, reportPost, signInMembers } from '../../backend/test/community';
import { describeContract } from './servers';

describeContract('post reports', server => {
  let author;
  let reporters;
  let editor;
  let post;
  let postPath;

  beforeAll(async () => {
    [author, ...reporters] = await signInMembers(server, 4);
    editor = await server.signInEditor();
  });
  beforeEach(async () => {
    post = await createPost(author);
    postPath = `/posts/${post.id}`;
  });

  const getStatus = async () => (await author.get(postPath)).body.status;

  async function findQueuedPost() {
    const { body } = await editor.get('/reported-posts?pageSize=100');
    return body.items.find(item => item.id === post.id);
  }

  async function reportAndReview(decision: string) {
    await reportPost(reporters, post);
    await editor.post(`${postPath}/${decision}`);
  }

  test('three reports by two members leave the post visible', async () => {
    await reportPost([reporters[0], reporters[0], reporters[1]], post);
    expect(await getStatus()).toBe('visible');
  });

  test('the author cannot report the post', async () => {
    const [{ body }] = await reportPost([author], post);
    expect(body.code).toBe('own_post_report');
  });

  test.each(['latest', 'hot'])("three members' reports take the post out of %s", async sort => {
    await reportPost(reporters, post);
    expect(await listAllIds(server.createVisitor(), `/posts?sort=${sort}`)).not.toContain(post.id);
  });

  test('only the author and editors can open a reported post', async () => {
    await reportPost(reporters, post);
    const clients = [author, editor, reporters[0], server.createVisitor()];
    const responses = await Promise.all(clients.map(client => client.get(postPath)));
    expect(responses.map(response => response.status)).toEqual([200, 200, 404, 404]);
  });

  test('the queue keeps the reasons and the text as reported after an edit', async () => {
    await reportPost(reporters, post, 'A scam');
    await author.patch(postPath, { text: 'Harmless now' });
    expect(reportedPostSchema.strict().parse(await findQueuedPost())).toMatchObject({
      text: 'Harmless now',
      reports: reporters.map(() => ({ reason: 'A scam', reportedText: post.text })),
    });
  });

  test('a member can neither read the queue nor decide', async () => {
    await reportPost(reporters, post);
    const responses = [
      await author.get('/reported-posts'),
      await author.post(`${postPath}/restore`),
      await author.post(`${postPath}/uphold`),
    ];
    expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
  });

  test.each([
    ['restore', 'visible'],
    ['uphold', 'hidden'],
  ])('%s takes the post out of the queue as %s', async (decision, status) => {
    await reportAndReview(decision);
    expect([await getStatus(), await findQueuedPost()]).toEqual([status, undefined]);
  });

  test('dismissed reports no longer count toward the three', async () => {
    await reportAndReview('restore');
    await reportPost([editor], post);
    expect(await getStatus()).toBe('visible');
  });

  test('the same member cannot report a restored post that is unchanged', async () => {
    await reportAndReview('restore');
    await author.patch(postPath, { text: post.text });
    const [{ status, body }] = await reportPost(reporters, post);
    expect([status, body.code]).toEqual([409, 'report_dismissed']);
  });

  test('the same members can report a restored post once it is edited', async () => {
    await reportAndReview('restore');
    await author.patch(postPath, { text: 'Worse now' });
    await reportPost(reporters, post);
    expect(await getStatus()).toBe('reported');
  });

  test('a post that was taken down cannot be edited', async () => {
    await reportAndReview('uphold');
    expect((await author.patch(postPath, { text: 'Back again' })).body.code).toBe('post_hidden');
  });

  test('deleting a reported post takes it out of the queue', async () => {
    await reportPost(reporters, post);
    await author.delete(postPath);
    expect(await findQueuedPost()).toBeUndefined();
  });
});

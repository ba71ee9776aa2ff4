import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createPost, reportPost, signInMembers } from '../../test/community';
import { startTestServer } from '../../test/test-server';
import { connectTestSocket } from '../../test/test-socket';
import { uploadImage } from '../../test/upload-image';

let server;
let author;
let members;
let post;

beforeAll(async () => {
  server = await startTestServer();
  [author, ...members] = await signInMembers(server, 13);
});
beforeEach(async () => {
  post = await createPost(author);
});
afterAll(() => server.close());

const getPost = async () => (await author.get(`/posts/${post.id}`)).body;
const listStatuses = responses => [...new Set(responses.map(response => response.status))];

/** Each of `senders` sends the request twice, all at once. */
const sendTwice = (senders, sendRequest) => Promise.all([...senders, ...senders].map(sendRequest));

test('concurrent repeated likes count once for each member', async () => {
  await sendTwice(members, member => member.put(`/posts/${post.id}/like`));
  expect((await getPost()).likeCount).toBe(members.length);
});

test('the like count matches the rows after racing likes and unlikes', async () => {
  const path = `/posts/${post.id}/like`;
  await sendTwice(members, member => Promise.all([member.put(path), member.delete(path)]));
  const rows = await server.dataSource.query('SELECT FROM likes WHERE post_id = $1', [post.id]);
  expect((await getPost()).likeCount).toBe(rows.length);
});

test('concurrent retried comments count once each', async () => {
  const headers = { 'idempotency-key': post.id };
  await sendTwice(members, member =>
    member.post('/comments', { postId: post.id, text: 'Nice' }, headers),
  );
  expect((await getPost()).commentCount).toBe(members.length);
});

test('a comment deleted twice at once lowers the count by one', async () => {
  const [{ body: comment }] = await sendTwice([author], () =>
    author.post('/comments', { postId: post.id, text: 'Nice' }),
  );
  await sendTwice([author], () => author.delete(`/comments/${comment.id}`));
  expect((await getPost()).commentCount).toBe(1);
});

test('concurrent retries of a create with a picture all return one post', async () => {
  const member = await server.signInMember();
  const content = { text: 'Once', images: [await uploadImage(member)] };
  const responses = await sendTwice([member, member], () =>
    member.post('/posts', content, { 'idempotency-key': 'once' }),
  );
  expect(listStatuses(responses)).toEqual([201]);
  expect((await member.get('/me/posts')).body.items).toHaveLength(1);
});

test('concurrent repeated reports are kept once for each member', async () => {
  await reportPost([...members, ...members], post);
  const { body } = await (await server.signInEditor()).get('/reported-posts');
  expect(body.items.find(item => item.id === post.id).reports).toHaveLength(members.length);
});

test('concurrent reports send post.hidden once', async () => {
  const { socket, readFrame } = await connectTestSocket(server.url, members[0].token);
  const nextPost = await createPost(author);
  await reportPost(members, post);
  await reportPost(members, nextPost);
  expect([await readFrame(), await readFrame()]).toEqual(
    [post, nextPost].map(({ id }) => ({ event: 'post.hidden', data: { id } })),
  );
  socket.close();
});

test('of two editors who decide at once, one gets 409', async () => {
  await reportPost(members, post);
  const editors = [await server.signInEditor(), await server.signInEditor()];
  const responses = await Promise.all([
    editors[0].post(`/posts/${post.id}/restore`),
    editors[1].post(`/posts/${post.id}/uphold`),
  ]);
  expect(listStatuses(responses).sort()).toEqual([200, 409]);
});

test("members who liked each other's posts can delete their accounts at once", async () => {
  const membersToDelete = await signInMembers(server, 4);
  const posts = [post, ...(await Promise.all(membersToDelete.map(member => createPost(member))))];
  for (const { id } of posts)
    await sendTwice(membersToDelete, member => member.put(`/posts/${id}/like`));

  const responses = await Promise.all(membersToDelete.map(member => member.delete('/me')));
  expect(listStatuses(responses)).toEqual([204]);
  expect((await getPost()).likeCount).toBe(0);
});

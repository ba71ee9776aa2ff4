import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPost, reportPost, signInMembers } from '../../test/community';
import { startTestServer } from '../../test/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('reporting a post that awaits review does not disclose its text', async () => {
  const [author, reader, ...reporters] = await signInMembers(server, 5);
  const post = await createPost(author);
  await reportPost(reporters, post);

  const [{ status, body }] = await reportPost([reader], post);
  expect(status).toBe(201);
  expect(JSON.stringify(body)).not.toContain(post.text);
});

test('reporting a post does not disclose its text to a blocked member', async () => {
  const [author, blockedMember] = await signInMembers(server, 2);
  await author.put(`/blocks/${blockedMember.id}`);
  const post = await createPost(author);

  const [{ status, body }] = await reportPost([blockedMember], post);
  expect(status).toBe(201);
  expect(JSON.stringify(body)).not.toContain(post.text);
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { createPost, signInMembers } from '../../test/community';
import { acquireLock, waitForBlockedQueries } from '../../test/database-locks';
import { startTestServer } from '../../test/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Holds `lockSql` until each request in turn has blocked, and returns the response statuses. */
async function interleaveRequests(lockSql, requests) {
  const releaseLock = await acquireLock(server.dataSource, lockSql);
  const responses = [];
  for (const sendRequest of requests) {
    responses.push(sendRequest());
    await waitForBlockedQueries(server.dataSource, responses.length);
  }
  await releaseLock();
  return (await Promise.all(responses)).map(({ status }) => status);
}

test('an account deletion does not deadlock with an invitation that it is sending', async () => {
  const [sender, recipient] = await signInMembers(server, 2);
  const sendInvitation = () => sender.post('/invitations', createInvitationInput(recipient.id));
  await sendInvitation();

  const statuses = await interleaveRequests('SELECT FROM daily_quotas FOR UPDATE', [
    sendInvitation,
    () => sender.delete('/me'),
  ]);

  // The deletion may remove the invitation before the first request reads it back.
  expect(statuses).toEqual([expect.toBeOneOf([201, 404]), 204]);
});

test('an account deletion does not deadlock with an editor who removes its comment', async () => {
  const editor = await server.signInEditor();
  const member = await server.signInMember();
  const post = await createPost(editor);
  const { body: comment } = await member.post('/comments', { postId: post.id, text: 'Buy now' });

  const statuses = await interleaveRequests('SELECT FROM hot_score_counter FOR UPDATE', [
    () => member.delete('/me'),
    () => editor.delete(`/comments/${comment.id}`),
  ]);

  expect(statuses).toEqual([204, 204]);
});

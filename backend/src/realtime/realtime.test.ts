import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createInvitationInput } from '../../../core/test/nearby-factories';
import { startTestServer } from '../../test/test-server';
import { connectTestSocket, openTestSocket } from '../../test/test-socket';
import { SessionService } from '../account/session.service';
import { publishNotification } from './notifications';
import { SocketRegistry } from './socket-registry';

const POST_HIDDEN = { event: 'post.hidden', data: { id: 'post-1' } } as const;

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function connectMember() {
  const member = await server.signInMember();
  return { ...member, ...(await connectTestSocket(server.url, member.token)) };
}

async function connectSecondDevice(member) {
  const token = await server.application.get(SessionService).createSession(member.id);
  return connectTestSocket(server.url, token);
}

async function sendInvitation(sender, recipient) {
  return (await sender.post('/invitations', createInvitationInput(recipient.id))).body.id;
}

const broadcastPostHidden = () =>
  publishNotification(server.dataSource.manager, {
    kind: 'event',
    event: POST_HIDDEN,
    userIds: 'all',
  });

test('a socket with a valid token is told that it is ready', async () => {
  const { token } = await server.signInMember();
  expect(await openTestSocket(server.url, token).readFrame()).toEqual({ event: 'ready' });
});

test('a socket with an unknown token is closed as unauthorized', async () => {
  expect(await openTestSocket(server.url, 'unknown').closeCode).toBe(
    SOCKET_CLOSE_CODES.unauthorized,
  );
});

test('a token in the URL does not authenticate', async () => {
  const { token } = await server.signInMember();
  const client = openTestSocket(server.url, undefined, `?token=${token}`);
  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('invitation.created reaches every device of the recipient', async () => {
  const recipient = await connectMember();
  const secondDevice = await connectSecondDevice(recipient);
  const id = await sendInvitation(await server.signInMember(), recipient);

  const expected = { event: 'invitation.created', data: { id } };
  expect([await recipient.readFrame(), await secondDevice.readFrame()]).toEqual([
    expected,
    expected,
  ]);
});

test.each([
  ['an answer', (recipient, id) => recipient.post(`/invitations/${id}/accept`)],
  ['a block', (recipient, _id, sender) => recipient.put(`/blocks/${sender.id}`)],
])('invitation.updated tells the sender of %s', async (_, updateInvitation) => {
  const [sender, recipient] = [await connectMember(), await server.signInMember()];
  const id = await sendInvitation(sender, recipient);
  await sender.readFrame();

  await updateInvitation(recipient, id, sender);
  expect(await sender.readFrame()).toEqual({ event: 'invitation.updated', data: { id } });
});

test("a third member receives post.hidden but not others' invitations", async () => {
  const thirdMember = await connectMember();
  await sendInvitation(await server.signInMember(), await server.signInMember());
  await broadcastPostHidden();
  expect(await thirdMember.readFrame()).toEqual(POST_HIDDEN);
});

test("logout closes that session's socket and leaves the other device connected", async () => {
  const member = await connectMember();
  const secondDevice = await connectSecondDevice(member);
  await member.post('/auth/logout');
  await broadcastPostHidden();

  expect(await member.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  expect(await secondDevice.readFrame()).toEqual(POST_HIDDEN);
});

test("deleting an account closes the member's sockets", async () => {
  const member = await connectMember();
  await publishNotification(server.dataSource.manager, {
    kind: 'accountDeleted',
    userId: member.id,
  });
  expect(await member.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('a socket that does not answer a ping is dropped', async () => {
  const member = await connectMember();
  const registry = server.application.get(SocketRegistry);
  registry.pingSockets();
  registry.pingSockets();
  expect(await member.closeCode).toBe(1006);
});

test('an oversized message closes the socket', async () => {
  const member = await connectMember();
  member.socket.send('x'.repeat(2000));
  expect(await member.closeCode).toBe(1009);
});

test('after the database connection is lost, clients reconnect and receive events again', async () => {
  const member = await connectMember();
  await server.dataSource.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'hoverbook-listener'`,
  );
  expect(await member.closeCode).toBe(SOCKET_CLOSE_CODES.serverError);

  const reconnected = await connectTestSocket(server.url, member.token);
  await broadcastPostHidden();
  expect(await reconnected.readFrame()).toEqual(POST_HIDDEN);
});

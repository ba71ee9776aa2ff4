import { SOCKET_CLOSE_CODES } from '@hoverbook/core/common/realtime';
import { DAY_MS } from '@hoverbook/core/common/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createInvitationInput } from '../../core/test/nearby-factories';
import { createFakeDevice } from './fakeDevice';
import { pressButton, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

let server;
let device;
let member;
let otherPilot;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
  member = (await storeSession(server, device)).user;
  otherPilot = server.createSession('owl@example.test', { nickname: 'Owl' }).user;
});
afterEach(() => server.close());

const receiveInvitation = (overrides = {}) =>
  server.addInvitation(otherPilot.id, createInvitationInput(member.id, overrides));
const listSentInvitations = () =>
  server.nearby.invitations.filter(({ fromUserId }) => fromUserId === member.id);
const findTabBadge = (count: number) => screen.findByLabelText(`Nearby, ${count} to answer`);
const getMessageInput = () => screen.getByLabelText('Message (optional)');

async function openInbox() {
  await renderApp(device);
  fireEvent.press(await screen.findByLabelText(/^Nearby/));
  await pressButton(/^Invitations/);
}

async function openFormAndChoosePin() {
  receiveInvitation();
  await openInbox();
  await pressButton(/Owl/);
  await pressButton('Invite to fly');
  await pressButton('Meeting spot: Choose');
  await pressButton('Use this spot');
}

test.each([
  [
    'invitation.created',
    id => device.socket.emitFrame({ event: 'invitation.created', data: { id } }),
  ],
  ['a reconnect', () => device.socket.emitFrame({ event: 'ready' })],
  ['a return to the foreground', () => [false, true].forEach(device.setForeground)],
])('the tab badge counts a new invitation after %s', async (_, triggerRefetch) => {
  receiveInvitation();
  await renderApp(device);
  await findTabBadge(1);
  const { id } = receiveInvitation();
  act(() => triggerRefetch(id));
  expect(await findTabBadge(2)).toBeVisible();
});

test('the socket is open only in the foreground', async () => {
  await renderApp(device);
  act(() => device.setForeground(false));
  expect(device.socket.listOpenConnections()).toHaveLength(0);
  act(() => device.setForeground(true));
  expect(device.socket.listOpenConnections()).toHaveLength(1);
});

test('a socket closed for a revoked token signs the member out', async () => {
  await renderApp(device);
  server.sessions.clear();
  act(() => device.socket.closeFromServer(SOCKET_CLOSE_CODES.unauthorized));
  expect(await screen.findByText('You have been signed out')).toBeVisible();
});

test('accepting an invitation that was just cancelled explains why and shows its state', async () => {
  const invitation = receiveInvitation();
  await openInbox();
  await screen.findByText('Pending');
  invitation.status = 'cancelled';
  await pressButton('Accept');
  expect(await screen.findByText(/already been answered, cancelled/)).toBeOnTheScreen();
  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('declining takes effect after confirmation', async () => {
  receiveInvitation();
  await openInbox();
  await pressButton('Decline');
  await pressButton('Yes, decline');
  expect(await screen.findByText('Declined')).toBeVisible();
});

test('offline, an accepted invitation can be navigated to but not cancelled', async () => {
  receiveInvitation({ status: 'accepted' });
  await openInbox();
  await screen.findByText('Accepted');
  act(() => device.setConnected(false));
  await pressButton('Navigate');
  expect(device.openUrl).toHaveBeenCalledWith(expect.stringContaining('113.99'));
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('pinyin can be typed past the limit to make the 200th character (scenario 28)', async () => {
  const firstCharacters = '🚁'.repeat(199);
  await openFormAndChoosePin();
  expect(getMessageInput()).not.toHaveProp('maxLength');
  fireEvent.changeText(getMessageInput(), `${firstCharacters}huang`);
  await screen.findByText('204/200');
  fireEvent.changeText(getMessageInput(), `${firstCharacters}黄`);
  await screen.findByText('200/200');

  await pressButton('Send invitation');
  await screen.findByText('Pending');
  expect(listSentInvitations()).toMatchObject([{ message: `${firstCharacters}黄` }]);
});

test('a message over the limit is refused beside the field (scenario 28)', async () => {
  await openFormAndChoosePin();
  fireEvent.changeText(getMessageInput(), '飞'.repeat(201));
  await pressButton('Send invitation');
  expect(await screen.findByText('Use at most 200 characters')).toBeVisible();
});

test('a time that passed while the form was open is refused beside the field', async () => {
  await openFormAndChoosePin();
  device.advanceTime(2 * DAY_MS);
  await pressButton('Send invitation');
  expect(await screen.findByText('Choose a time in the future')).toBeVisible();
});

test("a refusal shows the server's message and keeps the typed text", async () => {
  server.nearby.quotaCounts.set(`invitation ${member.id}`, 10);
  await openFormAndChoosePin();
  fireEvent.changeText(getMessageInput(), 'See you there');
  await pressButton('Send invitation');
  expect(await screen.findByText(/You can send 10 invitations a day/)).toBeOnTheScreen();
  expect(getMessageInput()).toHaveDisplayValue('See you there');
});

test('sending again after a lost response creates one invitation', async () => {
  await openFormAndChoosePin();
  server.network.chooseFault = () => 'dropResponse';
  await pressButton('Send invitation');
  await screen.findByText('Check your network and try again');

  server.network.chooseFault = () => undefined;
  act(() => device.setConnected(true));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Send invitation' })).toBeEnabled(),
  );
  await pressButton('Send invitation');
  await screen.findByText('Pending');
  expect(listSentInvitations()).toHaveLength(1);
});

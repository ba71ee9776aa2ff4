import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  renderAppFromLink,
  storeSession,
} from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

async function goBackAndDiscard() {
  await pressButton('Back');
  await pressButton('Discard');
}

test("a review saved after its form was closed leaves the model's page open", async () => {
  await storeSession(server, device);
  renderAppFromLink(device, 'models/dji-air-3');
  await pressButton('Write a review');
  await pressElement(await screen.findByLabelText('5 stars'));
  const resumeRequests = server.network.pauseRequests('POST /reviews');
  await pressButton('Save');
  await goBackAndDiscard();
  resumeRequests();
  await screen.findByText('Saved');

  expect(screen.getByText('Find a dealer')).toBeVisible();
});

test("an invitation sent after its form was closed leaves the pilot's page open", async () => {
  await storeSession(server, device);
  renderAppFromLink(device, `pilots/${server.createSession('owl@example.test').user.id}`);
  await pressButton('Invite to fly');
  await pressButton('Meeting spot: Choose');
  await pressButton('Use this spot');
  const resumeRequests = server.network.pauseRequests('POST /invitations');
  await pressButton('Send invitation');
  await goBackAndDiscard();
  resumeRequests();
  await screen.findByText('Invitation sent');

  expect(screen.getByRole('button', { name: 'Block' })).toBeVisible();
});

test("a block that completes after the pilot's page was closed does not close another screen", async () => {
  await storeSession(server, device);
  const pilot = server.createSession('owl@example.test', { nickname: 'Owl' }).user;
  renderAppFromLink(device, `pilots/${pilot.id}`);
  const resumeRequests = server.network.pauseRequests(`PUT /blocks/${pilot.id}`);
  await pressButton('Block');
  await pressElement(screen.getAllByText('Block').at(-1));
  await pressButton('Back');
  await pressButton('See all: Rankings');
  await screen.findByText('All time');
  resumeRequests();
  await screen.findByText(/Owl/);

  expect(screen.getByText('All time')).toBeVisible();
});

test('a sign-in that completes beneath the privacy page closes when that page does', async () => {
  server.createSession('pilot@example.test', { needsNickname: false });
  renderAppFromLink(device, 'sign-in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'pilot@example.test');
  await pressButton('Send code');
  await screen.findByText(/Sent to/);
  fireEvent.changeText(
    screen.getByLabelText('Code'),
    server.inbox.findLatestCode('pilot@example.test'),
  );
  const resumeRequests = server.network.pauseRequests('POST /auth/login');
  await pressButton('Sign in');
  await pressButton(/privacy/i);
  resumeRequests();
  await waitFor(() => expect(device.socket.listOpenConnections()).toHaveLength(1));
  await screen.findByRole('switch');
  await pressButton('Back');

  expect(await screen.findByText('New releases')).toBeVisible();
});

test("pressing the keyboard's Send key twice requests one code", async () => {
  renderAppFromLink(device, 'sign-in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'pilot@example.test');
  const pressSendKey = () =>
    act(async () => void fireEvent(screen.getByLabelText('E-mail'), 'submitEditing'));
  const resumeRequests = server.network.pauseRequests('POST /auth/code');
  await pressSendKey();
  await pressSendKey();
  resumeRequests();
  await screen.findByText(/Sent to/);

  expect(server.network.requests.filter(line => line === 'POST /auth/code')).toHaveLength(1);
});

test('a double tap opens one confirmation dialog', async () => {
  await renderApp(device);
  await openTab('Me');
  const row = await screen.findByRole('button', { name: 'Clear search history' });
  await pressElement(row);
  await pressElement(row);
  await pressButton('Cancel');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { getOwnerKey } from '../src/services/storageKeys';
import { createFakeDevice } from './fakeDevice';
import {
  chooseOption,
  openTab,
  pressButton,
  pressElement,
  renderApp,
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

async function openMeAsMember(profile = {}) {
  const { user } = await storeSession(server, device, 'pilot@example.test', profile);
  await renderApp(device);
  await openTab('Me');
  await screen.findByText(user.nickname);
  return user;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await screen.findByText('Kept without your name');
  await pressButton('Delete account');
  await pressButton('Delete forever');
}

test.each([
  ['member', 0],
  ['editor', 1],
])('the role %s has %i entries for the editor area', async (role, expectedCount) => {
  await openMeAsMember({ role });
  expect(screen.queryAllByText('Editor area')).toHaveLength(expectedCount);
});

test('choosing a language changes the app at once', async () => {
  await openMeAsMember();
  await pressButton(/Language/);
  await chooseOption('简体中文');
  expect(await screen.findByText('设置')).toBeVisible();
});

test('a failed profile save shows the reason and keeps what was typed', async () => {
  await openMeAsMember();
  server.network.chooseFault = line => (line === 'PATCH /me' ? 'unavailable' : undefined);
  await pressButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('Nickname'), 'Night Owl');
  await pressButton('Save');
  expect(await screen.findByText(/service is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Night Owl');
});

test('the profile form keeps its text when the session expires during the save', async () => {
  await openMeAsMember();
  await pressButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('Nickname'), 'Night Owl');
  server.sessions.clear();
  await pressButton('Save');
  await pressButton('Later');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Night Owl');
});

test('clearing the search history also clears it on the server', async () => {
  const user = await openMeAsMember();
  server.catalog.searchHistories.set(user.id, ['mini']);
  await pressButton('Clear search history');
  await pressButton('Clear');
  await screen.findByText('Search history cleared');
  expect(server.catalog.searchHistories.get(user.id) ?? []).toEqual([]);
});

test('signing out erases the token', async () => {
  await openMeAsMember();
  await pressButton(/pilot@example.test/);
  await screen.findByText('Sign out?');
  await pressElement(screen.getAllByText('Sign out').at(-1));
  await screen.findByText('Hello, pilot');
  expect(await device.tokenStore.readToken()).toBeNull();
});

test("a deletion whose response is lost still erases the member's data from the phone", async () => {
  const user = await openMeAsMember();
  await device.storage.setMany({ [getOwnerKey(user.id, 'postDrafts/new')]: '{}' });
  server.network.chooseFault = line => (line === 'DELETE /me' ? 'dropResponse' : undefined);
  await confirmDeletion();
  await screen.findByText('Your account was deleted');
  expect(JSON.stringify([...device.storage.entries])).not.toContain(user.id);
  expect(screen.queryByText('You have been signed out')).toBeNull();
});

test('a refused deletion leaves the member signed in', async () => {
  await openMeAsMember();
  server.network.chooseFault = line => (line === 'DELETE /me' ? 'unavailable' : undefined);
  await confirmDeletion();
  await screen.findByText(/service is unavailable/);
  expect(await device.tokenStore.readToken()).not.toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from './fakeDevice';
import { openTab, pressButton, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

test("a refused code shows the server's message beside the field", async () => {
  await renderApp(device);
  await openTab('Me');
  await pressButton('Sign in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'pilot@example.test');
  fireEvent.changeText(screen.getByLabelText('Code'), '123456');
  await pressButton('Sign in');

  expect(await screen.findByText('That code is no longer valid. Ask for a new one')).toBeVisible();
});

test("a field's error is announced to screen readers", async () => {
  await renderApp(device);
  await openTab('Me');
  await pressButton('Sign in');
  await pressButton('Send code');
  const errorText = (await screen.findByRole('alert')).props.children;

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(errorText);
});

test('a 401 clears the token and offers to sign in', async () => {
  await storeSession(server, device);
  server.sessions.clear();
  await renderApp(device);

  expect(await screen.findByText('You have been signed out')).toBeVisible();
  expect(await device.tokenStore.readToken()).toBeNull();
});

test('a token left in the keychain by an uninstall is discarded (scenario 29)', async () => {
  await storeSession(server, device);
  device.storage.entries.clear();
  await renderApp(device);
  await openTab('Me');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await device.tokenStore.readToken()).toBeNull();
});

test('a member whose server is unreachable stays signed in, under the offline banner', async () => {
  await storeSession(server, device, 'pilot@example.test', { nickname: 'Night Owl' });
  server.network.chooseFault = () => 'dropRequest';
  await renderApp(device);
  await openTab('Me');

  expect(await screen.findByText('You are offline')).toBeVisible();
  expect(await screen.findByText('Night Owl')).toBeVisible();
});

test('the language follows the system after a return to the foreground', async () => {
  await renderApp(device);
  device.getLocale = () => 'zh-Hans-CN';
  act(() => device.setForeground(true));

  expect(await screen.findByLabelText('我的')).toBeVisible();
});

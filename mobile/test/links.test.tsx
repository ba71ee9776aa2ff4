import { screen } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { pressButton, renderAppFromLink, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

test.each([
  'models/deleted',
  'models/deleted/reviews',
  'articles/deleted',
  'places/truncated',
  'pilots/truncated',
])('the link %s says that its page is not available', async path => {
  await storeSession(server, device);
  renderAppFromLink(device, path);

  expect(await screen.findByText('This is not available')).toBeVisible();
});

test('a page that is not available leads back to the catalog', async () => {
  renderAppFromLink(device, 'models/deleted');
  await pressButton('Go back');

  expect(await screen.findByText('New releases')).toBeVisible();
});

test('a model list link with an unknown sort uses the default one', async () => {
  renderAppFromLink(device, 'models?sort=unknown');

  expect(await screen.findByRole('radio', { name: 'Popular' })).toBeChecked();
});

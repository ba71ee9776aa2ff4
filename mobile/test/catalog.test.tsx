import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createArticleInput } from '../../core/test/catalog-factories';
import { createFakeDevice } from './fakeDevice';
import { pressButton, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

async function openModel(name) {
  fireEvent.press((await screen.findAllByText(name))[0]);
  await screen.findByText('Find a dealer');
}

async function openArticle(bodyMarkdown) {
  server.catalog.articles = [
    createArticleInput('sample', { title: 'Sample article', bodyMarkdown }),
  ];
  await renderApp(device);
  fireEvent.press(await screen.findByText('Sample article'));
}

const waitForStoredKey = name =>
  waitFor(() => expect([...device.storage.entries.keys()].join()).toContain(name));

test('the home screen makes no request for a single model', async () => {
  await renderApp(device);
  await screen.findByText('A pocket camera');

  expect(server.network.requests.filter(request => request.includes('/models'))).toEqual([
    'GET /models',
    'GET /models',
  ]);
});

test('a failed home screen loads after a retry', async () => {
  server.network.chooseFault = () => 'unavailable';
  await renderApp(device);
  await screen.findByText('This did not load');
  server.network.chooseFault = () => undefined;
  await pressButton('Try again');

  expect(await screen.findByText('New releases')).toBeVisible();
});

test('a favourite that was never opened on this phone opens offline after a restart', async () => {
  const { user } = await storeSession(server, device);
  server.catalog.favourites.push({ userId: user.id, modelId: 'dji-air-3' });
  const firstRun = await renderApp(device);
  await waitForStoredKey('listFavourites');
  await waitForStoredKey('releaseDate');
  firstRun.unmount();

  server.network.chooseFault = () => 'dropRequest';
  await renderApp(device);
  await openModel('DJI Air 3');

  expect(screen.getAllByText('46 min')[0]).toBeVisible();
});

test('the heart adds a favourite', async () => {
  await storeSession(server, device);
  await renderApp(device);
  await openModel('DJI Air 3');
  await pressButton('Add to favourites');

  await waitFor(() => expect(server.catalog.favourites).toMatchObject([{ modelId: 'dji-air-3' }]));
  expect(await screen.findByLabelText('Remove from favourites')).toBeVisible();
});

test("a deleted review leaves the model's page", async () => {
  const { user } = await storeSession(server, device);
  const review = { id: 'own', userId: user.id, modelId: 'dji-air-3', stars: 2, text: 'Too loud' };
  server.catalog.reviews.push({ ...review, createdAt: '2026-06-01T00:00:00.000Z' });
  await renderApp(device);
  await openModel('DJI Air 3');
  fireEvent.press(await screen.findByLabelText('Delete'));
  fireEvent.press(await screen.findByText('Delete'));

  await waitFor(() => expect(screen.queryByText('Too loud')).not.toBeOnTheScreen());
});

test('Compare drops a model that has been deleted', async () => {
  await renderApp(device);
  await openModel('DJI Air 3');
  await pressButton('Add to compare');
  server.catalog.models = [];
  await pressButton('Compare (1)');

  await waitFor(() => expect(device.storage.entries.get('device/compareTray')).toBe('[]'));
});

test('sharing a model sends its name, price and link', async () => {
  await renderApp(device);
  await openModel('DJI Air 3');
  await pressButton('Share');

  expect(device.shareText).toHaveBeenCalledWith(
    'DJI Air 3',
    'DJI Air 3\n¥6,988\n720 g · 46 min · 21 m/s\nhoverbook://models/dji-air-3',
  );
});

test('a model without a retail price takes no price report', async () => {
  await renderApp(device);
  await openModel('XAG P150');

  expect(screen.queryByText('I bought it at…')).toBeNull();
});

test('a review keeps its text when the session expires during the save', async () => {
  await storeSession(server, device);
  await renderApp(device);
  await openModel('DJI Air 3');
  await pressButton('Write a review');
  fireEvent.changeText(
    await screen.findByLabelText('Your experience (optional)'),
    'Steady in wind',
  );
  fireEvent.press(screen.getByLabelText('5 stars'));
  server.sessions.clear();
  await pressButton('Save');
  await screen.findByText('You have been signed out');
  await pressButton('Later');

  expect(screen.getByDisplayValue('Steady in wind')).toBeVisible();
});

test("a search longer than the API's limit shows the empty state", async () => {
  await renderApp(device);
  await pressButton('Search drones');
  fireEvent.changeText(await screen.findByPlaceholderText('Search drones'), 'x'.repeat(300));

  expect(await screen.findByText('No models found')).toBeVisible();
});

test('raw HTML in an article stays text', async () => {
  await openArticle('<script>alert(1)</script>');

  expect(await screen.findByText('<script>alert(1)</script>')).toBeVisible();
});

test('only the web links of an article open', async () => {
  await openArticle('[call](tel:000) and [site](https://example.test/)');
  fireEvent.press(await screen.findByText('call'));
  fireEvent.press(screen.getByText('site'));

  expect(device.openUrl.mock.calls).toEqual([['https://example.test/']]);
});

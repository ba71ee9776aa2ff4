import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { openTab, pressButton, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const PHOTOS = ['one.jpg', 'two.jpg'].map(name => ({
  uri: `file:///photos/${name}`,
  name,
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
}));

let server;
let device;

async function openComposer() {
  await renderApp(device);
  await openTab('Circle');
  fireEvent.press((await screen.findAllByRole('button', { name: 'New post' }))[0]);
  return screen.findByLabelText('Text');
}

function restartApp() {
  screen.unmount();
  return openComposer();
}

const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText('Text'), text);

async function publishPost() {
  await pressButton('Publish');
  await screen.findByText('Published');
}

async function publishWithLostResponse() {
  server.network.chooseFault = line => (line === 'POST /posts' ? 'dropResponse' : undefined);
  await pressButton('Publish');
  await screen.findByText('Check your network and try again');
  server.network.chooseFault = () => undefined;
  act(() => device.setConnected(true));
}

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url, {
    pickImages: async () => PHOTOS,
    resizeImage: jest.fn(async image => image),
  });
  await storeSession(server, device);
  await openComposer();
  typeText('Dawn patrol');
  await screen.findByText('Draft saved');
});
afterEach(() => server.close());

test('each picture is resized to 1600 px before it is uploaded', async () => {
  await pressButton('Add pictures');
  await screen.findByLabelText('Picture 2');
  await publishPost();
  expect(device.resizeImage.mock.calls).toEqual(PHOTOS.map(photo => [photo, 1600]));
});

test('a failed picture is retried without uploading the others again', async () => {
  const countUploads = () =>
    server.network.requests.filter(line => line === 'POST /uploads').length;
  server.network.chooseFault = line =>
    line === 'POST /uploads' && countUploads() === 2 ? 'unavailable' : undefined;
  await pressButton('Add pictures');
  await pressButton('Retry picture 2');
  await publishPost();
  expect([server.circle.posts[0].images.length, countUploads()]).toEqual([2, 3]);
});

test('a draft keeps its text, pictures and models through a restart', async () => {
  await pressButton('Add pictures');
  await pressButton('Add a model');
  fireEvent.press(await screen.findByLabelText('DJI Air 3'));
  await restartApp();
  await publishPost();
  expect(server.circle.posts).toMatchObject([
    { text: 'Dawn patrol', images: PHOTOS.map(() => expect.any(String)), modelIds: ['dji-air-3'] },
  ]);
});

test("another member does not get the first one's draft", async () => {
  await act(() => storeSession(server, device, 'second@example.test'));
  expect(await restartApp()).toHaveDisplayValue('');
});

test('publishing clears the draft', async () => {
  await publishPost();
  expect(await restartApp()).toHaveDisplayValue('');
});

test('publishing again after a lost response and a restart makes one post', async () => {
  await publishWithLostResponse();
  await restartApp();
  await publishPost();
  expect(server.circle.posts).toHaveLength(1);
});

test('a correction made after a lost response reaches the one post', async () => {
  await publishWithLostResponse();
  typeText('Dusk patrol');
  await publishPost();
  expect(server.circle.posts).toMatchObject([{ text: 'Dusk patrol' }]);
});

test('rewriting a restored draft does not overwrite the post whose response was lost', async () => {
  await publishWithLostResponse();
  await restartApp();
  typeText('Another day');
  await publishPost();
  expect(server.circle.posts).toMatchObject([{ text: 'Another day' }, { text: 'Dawn patrol' }]);
});

test('pinyin can run past the limit before it becomes the last character (scenario 28)', async () => {
  const prefix = '🚁'.repeat(1999);
  typeText(`${prefix}huang`);
  expect(screen.getByText('2004/2000')).toBeVisible();
  expect(screen.getByLabelText('Text')).not.toHaveProp('maxLength');
  typeText(`${prefix}黄`);
  await publishPost();
  expect(server.circle.posts).toMatchObject([{ text: `${prefix}黄` }]);
});

test('text over the limit gets an error beside the field', async () => {
  typeText('飞'.repeat(2001));
  await pressButton('Publish');
  expect(await screen.findByText('Use at most 2000 characters')).toBeVisible();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { openTab, pressButton, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const POST_TEXT = 'Sunrise over the bay';

let server;
let device;
let post;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
  const { user: author } = server.createSession('author@example.test');
  post = server.circle.addPost({ userId: author.id, text: POST_TEXT });
  await storeSession(server, device);
  await renderApp(device);
  await openTab('Circle');
  await screen.findByText(POST_TEXT);
});
afterEach(() => server.close());

async function sendComment(text: string) {
  await pressButton(POST_TEXT);
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), text);
  await pressButton('Send');
}

test('a like shows before the server has answered', async () => {
  fireEvent.press(screen.getByLabelText('Like, 0'));
  expect(screen.getByLabelText('Unlike, 1')).toBeVisible();
  await waitFor(() => expect(post.likerIds.size).toBe(1));
});

test('a like that fails is undone, with the reason', async () => {
  server.network.chooseFault = line => (line.endsWith('/like') ? 'unavailable' : undefined);
  await pressButton('Like, 0');
  expect(await screen.findByText(/service is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Like, 0')).toBeVisible();
});

test('quick taps send only the first and the last choice, in order', async () => {
  for (const label of ['Like, 0', 'Unlike, 1', 'Like, 0', 'Unlike, 1']) {
    fireEvent.press(screen.getByLabelText(label));
  }
  const expectedRequests = [`PUT /posts/${post.id}/like`, `DELETE /posts/${post.id}/like`];
  await waitFor(() =>
    expect(server.network.requests.filter(line => line.endsWith('/like'))).toEqual(
      expectedRequests,
    ),
  );
});

test('post.hidden takes the post out of the open feed', async () => {
  act(() => device.socket.emitFrame({ event: 'post.hidden', data: { id: post.id } }));
  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test('the feed shows the new comment count after going back', async () => {
  await sendComment('Lovely light');
  await screen.findByText('1 comment');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: '1 comment' })).toBeVisible();
});

test('a comment sent again after a lost response is stored once', async () => {
  server.network.chooseFault = line => (line === 'POST /comments' ? 'dropResponse' : undefined);
  await sendComment('Lovely light');
  await screen.findByText('Check your network and try again');
  server.network.chooseFault = () => undefined;
  act(() => device.setConnected(true));
  await pressButton('Send');

  await screen.findByText('Comment sent');
  expect(server.circle.comments).toHaveLength(1);
});

test('leaving with an unsent comment asks first', async () => {
  await pressButton(POST_TEXT);
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Half a thought');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test("blocking the author returns to a feed without the author's posts", async () => {
  await pressButton(POST_TEXT);
  await pressButton('More');
  await pressButton('Block the author');
  await pressButton('Block');
  expect(await screen.findByText('No posts yet')).toBeVisible();
});

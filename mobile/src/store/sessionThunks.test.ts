import { waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../test/fakeDevice';
import { startInMemoryServer } from '../../test/server/inMemoryServer';
import { createAppStore } from './createAppStore';
import { signOut, startSession } from './sessionThunks';

let server;

beforeEach(async () => {
  server = await startInMemoryServer();
});
afterEach(() => server.close());

test('signing out revokes the token on the server', async () => {
  const store = createAppStore(createFakeDevice(server.url));
  await store.dispatch(startSession(server.createSession('pilot@example.test')));
  await store.dispatch(signOut());

  await waitFor(() => expect(server.sessions.size).toBe(0));
});

import { createFakeDevice } from '../../../test/fakeDevice';
import { startInMemoryServer } from '../../../test/server/inMemoryServer';
import { createAppStore } from '../createAppStore';
import { clearSession, startSession } from '../sessionThunks';
import {
  addSearchQuery,
  clearSearchHistory,
  readSearchHistory,
  syncSearchHistory,
} from './searchHistory';

let server;

beforeEach(async () => {
  server = await startInMemoryServer();
});
afterEach(() => server.close());

const createVisitorStore = () => createAppStore(createFakeDevice(server.url));

async function createMemberStore() {
  const store = createVisitorStore();
  await store.dispatch(startSession(server.createSession('pilot@example.test')));
  return store;
}

async function syncAndRead(store) {
  await store.dispatch(syncSearchHistory());
  return store.dispatch(readSearchHistory());
}

async function submitQuery(store, query) {
  await store.dispatch(addSearchQuery(query));
  return syncAndRead(store);
}

test("a visitor's queries stay on the phone", async () => {
  const store = createVisitorStore();
  await submitQuery(store, 'mini');

  expect(await submitQuery(store, ' air ')).toEqual(['air', 'mini']);
  expect(server.network.requests).toEqual([]);
});

test.each(['  ', 'a'.repeat(61)])('the invalid query "%s" is not saved', async query => {
  expect(await submitQuery(createVisitorStore(), query)).toEqual([]);
});

test("a query made offline later reaches the member's other phone", async () => {
  const [store, otherStore] = [await createMemberStore(), await createMemberStore()];
  server.network.chooseFault = () => 'dropRequest';
  await submitQuery(store, 'mini');
  server.network.chooseFault = () => undefined;
  await syncAndRead(store);

  expect(await syncAndRead(otherStore)).toEqual(['mini']);
});

test('clearing on one phone clears the other at its next sync', async () => {
  const [store, otherStore] = [await createMemberStore(), await createMemberStore()];
  await submitQuery(store, 'mini');
  await otherStore.dispatch(clearSearchHistory());

  expect(await syncAndRead(store)).toEqual([]);
});

test('a failed clear is reported and keeps the history', async () => {
  const store = await createMemberStore();
  await submitQuery(store, 'mini');
  server.network.chooseFault = () => 'unavailable';

  await expect(store.dispatch(clearSearchHistory())).rejects.toMatchObject({ status: 503 });
  expect(await store.dispatch(readSearchHistory())).toEqual(['mini']);
});

test("a member's queries are hidden after sign-out", async () => {
  const store = await createMemberStore();
  await submitQuery(store, 'mini');
  await store.dispatch(clearSession());

  expect(await store.dispatch(readSearchHistory())).toEqual([]);
});

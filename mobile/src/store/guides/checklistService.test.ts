import { waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createAppStore } from '../createAppStore';
import { signedIn, signedOut } from '../sessionSlice';
import { startChecklistService, toggleChecklistItem } from './checklistService';
import { selectCheckedKeys, selectIsChecklistLoaded } from './checklistSlice';

let device;
let store;

const getCheckedKeys = () => selectCheckedKeys(store.getState());
const toggleItem = itemKey => store.dispatch(toggleChecklistItem(itemKey));
const waitUntilLoaded = () =>
  waitFor(() => expect(selectIsChecklistLoaded(store.getState())).toBe(true));

async function startStore() {
  store = createAppStore(device);
  store.dispatch((_dispatch, _getState, services) => startChecklistService(store, services));
  await waitUntilLoaded();
}

async function signIn(userId) {
  store.dispatch(signedIn({ token: 'token', user: { id: userId } }));
  await waitUntilLoaded();
}

async function signOut() {
  store.dispatch(signedOut({ needsSignInPrompt: false }));
  await waitUntilLoaded();
}

beforeEach(async () => {
  device = createFakeDevice('https://api.example.test');
  await startStore();
});

test('checked items are restored after a restart', async () => {
  await toggleItem('hover');
  await startStore();
  expect(getCheckedKeys()).toEqual(['hover']);
});

test('an unchecked item stays unchecked after a restart', async () => {
  await toggleItem('hover');
  await toggleItem('hover');
  await startStore();
  expect(getCheckedKeys()).toEqual([]);
});

test("signing in adds the visitor's items to the account's", async () => {
  await signIn('first');
  await toggleItem('hover');
  await signOut();
  await toggleItem('yaw');
  await signIn('first');
  expect(getCheckedKeys()).toEqual(['hover', 'yaw']);
});

test("the visitor's items reach only the first account that signs in", async () => {
  await toggleItem('hover');
  await signIn('first');
  await signOut();
  await signIn('second');
  expect(getCheckedKeys()).toEqual([]);
});

test("an account's items are hidden as soon as it signs out", async () => {
  await signIn('first');
  await toggleItem('hover');
  store.dispatch(signedOut({ needsSignInPrompt: false }));
  expect(getCheckedKeys()).toEqual([]);
});

test('an item that could not be saved is included in the next save', async () => {
  device.storage.capacityBytes = 0;
  await toggleItem('hover');
  device.storage.capacityBytes = Infinity;
  await toggleItem('yaw');
  await startStore();
  expect(getCheckedKeys()).toEqual(['hover', 'yaw']);
});

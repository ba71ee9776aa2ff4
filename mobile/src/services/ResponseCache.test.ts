import { createFakeStorage } from '../../test/fakeDevice';
import { JsonStorage } from './JsonStorage';
import { ResponseCache } from './ResponseCache';
import { getCacheKey, getOwnerKey } from './storageKeys';

const LARGE_RESPONSE = 'x'.repeat(450_000);
const getPageKey = index => getCacheKey('visitor', `page-${index}`);

let deviceStorage;
let storage;
let cache;

beforeEach(() => {
  deviceStorage = createFakeStorage();
  storage = new JsonStorage(deviceStorage);
  cache = new ResponseCache(storage);
});

test('the oldest response is evicted when the cache passes its size limit', async () => {
  for (let index = 0; index < 9; index++)
    await cache.writeResponse(getPageKey(index), LARGE_RESPONSE);

  expect(await cache.readResponse(getPageKey(0))).toBeUndefined();
  expect(await cache.readResponse(getPageKey(1))).toBe(LARGE_RESPONSE);
});

test("on a full phone, cached responses are evicted to save the user's own data", async () => {
  deviceStorage.capacityBytes = 500_000;
  await cache.writeResponse(getPageKey(0), LARGE_RESPONSE);
  const ownerKey = getOwnerKey('visitor', 'draft');

  await storage.writeValues({ [ownerKey]: LARGE_RESPONSE });

  expect(await storage.listKeys('')).toEqual([ownerKey]);
});

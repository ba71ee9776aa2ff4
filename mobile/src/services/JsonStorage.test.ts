import { createFakeStorage } from '../../test/fakeDevice';
import { JsonStorage } from './JsonStorage';

const VALUES = Array.from({ length: 2500 }, (_, index) => index);
const KEYS = VALUES.map(value => `log/${value}`);

function createFilledStorage() {
  const storage = createFakeStorage();
  storage.entries = new Map(KEYS.map((key, index) => [key, String(index)]));
  return new JsonStorage(storage);
}

test('reads more keys than one native call accepts', async () => {
  expect(await createFilledStorage().readValues(KEYS)).toEqual(VALUES);
});

test('removes more keys than one native call accepts', async () => {
  const storage = createFilledStorage();

  await storage.removeByPrefix('log/');

  expect(await storage.listKeys('log/')).toEqual([]);
});

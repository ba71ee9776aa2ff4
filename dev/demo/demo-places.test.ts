import { expect, test } from 'vitest';
import { createDemoPlaces } from './demo-places';

const places = createDemoPlaces();

test('there are at least 200 demo places', () => {
  expect(places.length).toBeGreaterThanOrEqual(200);
});

test.each(['dealer', 'repair', 'school'])('each of the 31 mainland provinces has a %s', kind => {
  const provinces = places.filter(place => place.kind === kind).map(place => place.province);
  expect(new Set(provinces).size).toBe(31);
});

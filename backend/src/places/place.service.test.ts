import { randomUUID } from 'node:crypto';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { CITIES } from '@hoverbook/core/geo/regions';
import { placeInputSchema } from '@hoverbook/core/places/place-input';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { PlaceEntity } from './place.entity';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.dataSource.query('DELETE FROM places'));
afterAll(() => server.close());

function createPlace(changes = {}) {
  const fields = { kind: 'dealer', name: randomUUID(), phone: '000-0000', address: '示例路 1 号' };
  const location = { city: '哈尔滨', lat: 46, lng: 126 };
  return { id: randomUUID(), ...placeInputSchema.parse({ ...fields, ...location, ...changes }) };
}

const insertPlaces = places => server.dataSource.manager.insert(PlaceEntity, places);

async function listPlaces(parameters) {
  const { body } = await server.createVisitor().get(`/places?${new URLSearchParams(parameters)}`);
  return body;
}

test('a place that is more degrees away but fewer kilometres away comes first', async () => {
  await insertPlaces([
    createPlace({ name: 'North, 111 km', lat: 47 }),
    createPlace({ name: 'East, 100 km', lng: 127.3 }),
  ]);
  const { items } = await listPlaces({ lat: 46, lng: 126, pageSize: 1 });
  expect(items.map(place => place.name)).toEqual(['East, 100 km']);
});

test('any page from any origin matches a full haversine sort', async () => {
  const places = CITIES.map(city => createPlace({ city: city.code, ...city.center }));
  await insertPlaces(places);
  const createDegrees = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
  const origins = fc.oneof(
    fc.record({ lat: createDegrees(18, 53), lng: createDegrees(74, 135) }),
    fc.record({ lat: createDegrees(-90, 90), lng: createDegrees(-180, 180) }),
  );
  await fc.assert(
    fc.asyncProperty(origins, fc.integer({ min: 1, max: 20 }), async (origin, page) => {
      const expectedDistances = places
        .map(place => getDistanceKm(origin, place))
        .sort((first, second) => first - second)
        .slice((page - 1) * 20, page * 20);
      const { items } = await listPlaces({ ...origin, page });
      expect(items.map(place => place.distanceKm)).toEqual(
        expectedDistances.map(distanceKm => expect.closeTo(distanceKm, 6)),
      );
    }),
  );
});

test('places at the same coordinates each appear on exactly one page', async () => {
  const places = Array.from({ length: 9 }, () => createPlace());
  await insertPlaces(places);
  const pages = await Promise.all(
    [1, 2, 3].map(page => listPlaces({ lat: 46, lng: 126, page, pageSize: 3 })),
  );
  expect(pages.flatMap(({ items }) => items.map(place => place.id))).toEqual(
    places.map(place => place.id).sort(),
  );
});

test('an origin that is almost zero degrees does not underflow', async () => {
  await insertPlaces([createPlace()]);
  expect((await listPlaces({ lat: 5e-324, lng: 5e-324 })).items).toHaveLength(1);
});

test('totals follow a change of brand', async () => {
  const place = createPlace({ brandIds: ['dji'] });
  await insertPlaces([place, createPlace({ brandIds: ['dji', 'xag'] })]);
  await server.dataSource.manager.update(PlaceEntity, place.id, { brandIds: ['xag'] });
  expect((await listPlaces({ brandId: 'dji' })).total).toBe(1);
  expect((await listPlaces({ brandId: 'xag' })).total).toBe(2);
});

test('totals follow a deletion', async () => {
  const place = createPlace();
  await insertPlaces([place, createPlace({ kind: 'repair' })]);
  await server.dataSource.manager.delete(PlaceEntity, place.id);
  expect((await listPlaces({})).total).toBe(1);
});

test('totals stay exact when places change kind concurrently', async () => {
  const dealers = Array.from({ length: 12 }, () => createPlace());
  const schools = Array.from({ length: 8 }, () => createPlace({ kind: 'school' }));
  await insertPlaces([...dealers, ...schools]);
  const swapKind = ({ id, kind }) =>
    server.dataSource.manager.update(PlaceEntity, id, {
      kind: kind === 'dealer' ? 'school' : 'dealer',
    });
  await Promise.all([...schools, ...dealers].map(swapKind));
  expect((await listPlaces({ kind: 'school' })).total).toBe(12);
});

test('the origin of a search is not logged', async () => {
  await listPlaces({ lat: 22.54317, lng: 114.05791 });
  expect(server.logLines.join('')).not.toMatch(/22\.54317|114\.05791/);
});
